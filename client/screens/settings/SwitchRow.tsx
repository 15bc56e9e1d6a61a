import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touch } from "@/components/Touch";
import type { IconName } from "@/constants/statuses";

type SwitchRowProps = {
  icon: IconName;
  title: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

/** A setting that is on or off. The whole row is its target. */
export function SwitchRow({
  on,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <Touch
      role="switch"
      aria-label={row.title}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <Row
        {...row}
        trailing={
          <Icon
            name={on ? "toggle-right" : "toggle-left"}
            size={36}
            tone={on ? "accent" : "muted"}
          />
        }
      />
    </Touch>
  );
}

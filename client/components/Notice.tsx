import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/palettes";
import type { IconName } from "@/constants/statuses";
import { space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";
import { Panel } from "./Panel";

type NoticeProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  children?: ReactNode;
};

/** Something the user should know, with any buttons below it. */
export function Notice({
  icon,
  tone,
  title,
  body,
  children,
}: NoticeProps): ReactElement {
  return (
    <Panel role={tone === "error" ? "alert" : undefined}>
      <View style={styles.line}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Label variant="row" tone={tone}>
            {title}
          </Label>
          {body ? (
            <Label variant="small" tone="muted">
              {body}
            </Label>
          ) : null}
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});

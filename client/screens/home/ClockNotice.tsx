import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useClockWarning } from "@/hooks/useSyncStatus";
import { wording } from "@/constants/wording";

export function ClockNotice(): ReactElement | null {
  const warning = useClockWarning();
  return warning ? (
    <Notice
      icon="clock"
      tone="warning"
      title={wording.home.clock.title}
      body={warning}
    />
  ) : null;
}

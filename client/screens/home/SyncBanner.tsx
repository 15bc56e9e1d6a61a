import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { wording } from "@/constants/wording";

export function SyncBanner(): ReactElement {
  const { queues, lastSync, progress } = useSyncStatus();
  const { total, failed } = queues;
  const waiting =
    total > 0
      ? ({ icon: "arrow-up-circle", tone: "draft" } as const)
      : ({ icon: "cloud", tone: "synced" } as const);
  const look =
    failed > 0
      ? ({ icon: "alert-triangle", tone: "warning" } as const)
      : waiting;
  const body = [failed > 0 && wording.home.needAttention(failed), lastSync]
    .filter(Boolean)
    .join(" · ");
  return (
    <Notice {...look} title={wording.home.unsynced(total)} body={body}>
      {progress && (
        <ProgressBar
          label={wording.sync.stages[progress.stage]}
          {...progress}
        />
      )}
    </Notice>
  );
}

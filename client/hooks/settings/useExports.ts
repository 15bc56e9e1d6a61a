import { useState } from "react";

import type { RescueFile } from "@shared/rules/rescue";

import { useRecord, useSession } from "@/hooks/useSession";
import { exportLog, exportUnsent, unsentFiles } from "@/lib/actions/exports";
import { inBackground } from "@/lib/actions/trouble";
import { SYNC_LOG } from "@/lib/storage/account-records";
import { useSyncState } from "@/lib/stores/sync-state";
import { describeError } from "@/lib/sync/describe-error";

export interface Exports {
  runs: number;
  unsent: number;
  /** Set while the list of files is open. */
  files: RescueFile[] | null;
  error: string | null;
  shareLog(): void;
  listFiles(): void;
  shareFile(file: RescueFile): void;
  closeFiles(): void;
}

export function useExports(): Exports {
  const session = useSession();
  const [files, setFiles] = useState<RescueFile[] | null>(null);
  const [error, setError] = useState<string | null>(null);
  return {
    runs: useRecord(SYNC_LOG).length,
    unsent: useSyncState((state) => state.queues.total),
    files,
    error,
    shareLog: () => inBackground(exportLog(session)),
    listFiles: () => setFiles(unsentFiles(session)),
    shareFile(file) {
      setError(null);
      exportUnsent(session, file).catch((cause: unknown) =>
        setError(describeError(cause)),
      );
    },
    closeFiles: () => setFiles(null),
  };
}

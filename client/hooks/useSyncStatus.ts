import { formatMoment } from "@shared/rules/days";
import { clockFault } from "@shared/rules/server-time";

import { signOut } from "@/lib/actions/session";
import { refreshMetadata, syncAll } from "@/lib/actions/sync";
import { inBackground } from "@/lib/actions/trouble";
import { now } from "@/lib/device/clock";
import { CLOCKS, LAST_SYNC } from "@/lib/storage/account-records";
import { type SyncState, useSyncState } from "@/lib/stores/sync-state";
import { wording } from "@/constants/wording";

import { useRecord } from "./useSession";

export const accountActions = {
  syncAll: (): void => inBackground(syncAll()),
  refreshMetadata: (): void => inBackground(refreshMetadata()),
  signOut: (): void => inBackground(signOut()),
};

export function useSyncStatus(): SyncState & { lastSync: string } {
  const last = useRecord(LAST_SYNC);
  return {
    ...useSyncState(),
    lastSync: last
      ? wording.home.lastSync(formatMoment(last))
      : wording.home.neverSynced,
  };
}

/** What is wrong with the phone's clock, if anything. */
export function useClockWarning(): string | null {
  const clocks = useRecord(CLOCKS);
  const fault = clockFault(now(), clocks);
  const { reset, skewed } = wording.home.clock;
  return (
    fault &&
    (fault === "reset"
      ? reset(formatMoment(new Date(clocks.server).toISOString()))
      : skewed)
  );
}

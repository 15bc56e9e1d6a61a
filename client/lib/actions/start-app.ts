import { wording } from "@/constants/wording";
import { host } from "@/lib/device/host";
import { watchConnection } from "@/lib/device/network";
import {
  ACCOUNTS,
  LAST_ACCOUNT,
  openDeviceStore,
} from "@/lib/storage/device-store";
import { keyValueStore } from "@/lib/storage/key-value";
import { mirror } from "@/lib/storage/mirror";
import { useSessionState } from "@/lib/stores/session";
import { useSyncState } from "@/lib/stores/sync-state";
import { describeError, Refusal } from "@/lib/sync/describe-error";

import { beginSession, openStoreOf } from "./session";
import { inBackground } from "./trouble";

async function openStorage(): Promise<void> {
  if (!host.canHash) throw new Refusal(wording.signIn.pageNeedsHttps);
  await host.claimStorage(() =>
    useSessionState.setState({ startup: { state: "otherTab" } }),
  );
  const device = await openDeviceStore(keyValueStore, mirror);
  useSessionState.setState({ device });

  const last = device.records.get(LAST_ACCOUNT);
  const account = last?.signedIn
    ? device.records.get(ACCOUNTS)[last.id]
    : undefined;
  if (!account) return;
  try {
    const store = await openStoreOf(account.id);
    const setup = await store.metadata.load();
    if (setup) await beginSession(account, store, setup);
  } catch (error) {
    // One account's fault must not lock out the others; signing in online renews its metadata.
    useSessionState.setState({ trouble: describeError(error) });
  }
}

/** Opens the device's storage and the last session. Returns how to stop watching the network. */
export function startApp(): () => void {
  openStorage().then(
    () => {
      useSessionState.setState({ startup: null });
      if (useSyncState.getState().online) inBackground(host.keepOffline());
    },
    (error: unknown) =>
      useSessionState.setState({
        startup: { state: "failed", message: describeError(error) },
      }),
  );
  return watchConnection((online) => useSyncState.setState({ online }));
}

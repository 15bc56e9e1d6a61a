import { buildCatalog } from "@shared/rules/catalog";

import { passwordKeeper } from "@/lib/device/password-keeper";
import {
  type AccountStore,
  openAccountStore,
} from "@/lib/storage/account-store";
import { type Account, LAST_ACCOUNT } from "@/lib/storage/device-store";
import type { Setup } from "@/lib/storage/metadata-store";
import { countQueues } from "@/lib/stores/queue";
import {
  currentDevice,
  type Session,
  useSessionState,
} from "@/lib/stores/session";
import { IDLE_SYNC, useSyncState } from "@/lib/stores/sync-state";

import { startAutoSync } from "./auto-sync";
import { adoptEventDrafts } from "./events/event-drafts";
import { adoptFormDrafts } from "./form-entry";
import { rememberNames } from "./remember-names";
import { stopSyncing } from "./sync";
import { reportTrouble } from "./trouble";

let stopWatching: (() => void)[] = [];

export function openStoreOf(accountId: string): Promise<AccountStore> {
  return openAccountStore(currentDevice().disk, accountId, reportTrouble);
}

/** Makes this account the one on screen. */
export async function beginSession(
  account: Account,
  store: AccountStore,
  { metadata, ...setup }: Setup,
): Promise<void> {
  const session: Session = {
    account,
    store,
    ...setup,
    catalog: buildCatalog(metadata),
  };
  // A full disk must not keep the user from their data; the drafts then stay drafts.
  await Promise.all([
    adoptFormDrafts(session),
    adoptEventDrafts(session),
  ]).catch(reportTrouble);
  const recount = (): void =>
    useSyncState.setState({ queues: countQueues(store) });
  useSyncState.setState(IDLE_SYNC);
  recount();
  useSessionState.setState({ session });
  stopWatching = [
    store.sheets.subscribe(recount),
    store.eventPages.subscribe(recount),
    startAutoSync(store),
  ];
}

/** Stops all work for the account on screen. Its data stays. */
export async function endSession(): Promise<void> {
  for (const stop of stopWatching.splice(0)) stop();
  await stopSyncing();
}

export async function signOut(): Promise<void> {
  const { session } = useSessionState.getState();
  if (!session) return;
  const { id } = session.account;
  try {
    await Promise.all([
      passwordKeeper.erase(id),
      currentDevice().records.set(LAST_ACCOUNT, { id, signedIn: false }),
      rememberNames(session),
    ]);
  } finally {
    // Even on a full disk, the next person must not find this account open.
    await endSession();
    useSessionState.setState({ session: null, trouble: null });
  }
}

import { buildCatalog } from "@shared/rules/catalog";
import { unique } from "@shared/rules/collections";

import { wording } from "@/constants/wording";
import { Interruption } from "@/lib/api/faults";
import { createHttpApi } from "@/lib/api/http-api";
import { fetchProfile } from "@/lib/api/metadata-api";
import type { ServerApi } from "@/lib/api/server-api";
import { now } from "@/lib/device/clock";
import { isConnected } from "@/lib/device/network";
import { passwordKeeper } from "@/lib/device/password-keeper";
import { type Session, useSessionState } from "@/lib/stores/session";
import { type SyncProgress, useSyncState } from "@/lib/stores/sync-state";
import { describeError, Refusal } from "@/lib/sync/describe-error";
import { refreshSetup } from "@/lib/sync/refresh-setup";
import { runSync, type SyncPlan } from "@/lib/sync/run-sync";

import { checkOnline } from "./online-sign-in";
import { rememberNames } from "./remember-names";

/** One run goes at a time. What is asked for meanwhile is merged into the next. */

interface Wish extends SyncPlan {
  metadata?: boolean;
  /** Nobody tapped for it, so it must not ask for the password. */
  quiet?: boolean;
}

let waiting: Wish | null = null;
let heldForPassword: Wish | null = null;
let running: { done: Promise<void>; abort: AbortController } | null = null;

function merge(a: Wish | null, b: Wish): Wish {
  if (!a) return b;
  return {
    upload:
      a.upload === "all" || b.upload === "all"
        ? "all"
        : unique([...a.upload, ...b.upload]),
    download: a.download || b.download,
    metadata: a.metadata || b.metadata,
    quiet: a.quiet && b.quiet,
  };
}

const showProgress = (progress: SyncProgress | null): void =>
  useSyncState.setState({ progress });

function holdForPassword(wish: Wish, password: "refused" | "missing"): void {
  heldForPassword = merge(heldForPassword, wish);
  useSyncState.setState(({ askingPassword }) => ({
    password,
    askingPassword: askingPassword || !wish.quiet,
  }));
}

async function renewMetadata(
  api: ServerApi,
  session: Session,
): Promise<Session> {
  const profile = await fetchProfile(api);
  if (profile.id !== session.account.userId)
    throw new Refusal(wording.signIn.otherUser);
  await rememberNames(session);
  const { metadata, ...setup } = await refreshSetup(
    api,
    session.store,
    profile,
    (done, total) => showProgress({ stage: "metadata", done, total }),
  );
  const renewed = { ...session, ...setup, catalog: buildCatalog(metadata) };
  useSessionState.setState({ session: renewed });
  return renewed;
}

async function carryOut(wish: Wish, signal: AbortSignal): Promise<void> {
  const { session } = useSessionState.getState();
  const online = await isConnected();
  useSyncState.setState({ online, problem: null });
  if (!session || !online) return;
  const password = await passwordKeeper.get(session.account.id);
  // A refused password is never tried again unasked: the server may lock the account.
  const refused = useSyncState.getState().password === "refused";
  if (refused || password === null)
    return holdForPassword(wish, refused ? "refused" : "missing");

  showProgress({ stage: "connect", done: 0, total: 1 });
  const api = createHttpApi({ ...session.account, password }, signal);
  try {
    const current = wish.metadata ? await renewMetadata(api, session) : session;
    const shouldYield = (): boolean => {
      if (waiting) waiting.download = true;
      return waiting !== null;
    };
    const { error } = await runSync(
      { ...current, api, now, onProgress: showProgress, shouldYield },
      wish,
    );
    if (error !== undefined) throw error;
  } catch (error) {
    if (signal.aborted) return;
    if (error instanceof Interruption && error.reason === "unauthorized")
      holdForPassword(wish, "refused");
    else useSyncState.setState({ problem: describeError(error) });
  }
}

async function drain(signal: AbortSignal): Promise<void> {
  try {
    while (waiting && !signal.aborted) {
      const wish = waiting;
      waiting = null;
      await carryOut(wish, signal);
    }
  } finally {
    running = null;
    showProgress(null);
  }
}

/** Resolves when the runs have ended. How they went is in the sync state and on the items. */
export function requestSync(wish: Wish): Promise<void> {
  waiting = merge(waiting, wish);
  if (!running) {
    const abort = new AbortController();
    running = { abort, done: drain(abort.signal) };
  }
  return running.done;
}

export const syncAll = (): Promise<void> =>
  requestSync({ upload: "all", download: true });

export const retryItems = (ids: string[]): Promise<void> =>
  requestSync({ upload: ids, download: false });

export const downloadOnly = (): Promise<void> =>
  requestSync({ upload: [], download: true });

export const refreshMetadata = (): Promise<void> =>
  requestSync({ upload: [], download: true, metadata: true });

export async function stopSyncing(): Promise<void> {
  waiting = null;
  running?.abort.abort();
  await running?.done;
  waiting = null;
  heldForPassword = null;
}

/** Signs in online from within a session, then lets the sync that needed it go ahead. */
export async function renewPassword(
  { account }: Session,
  password: string,
): Promise<{ synced: Promise<void> }> {
  const confirmed = await checkOnline({ ...account, password });
  if (confirmed.account.id !== account.id)
    throw new Refusal(wording.signIn.otherUser);
  await passwordKeeper.set(account.id, password);
  useSyncState.setState({ password: null, askingPassword: false });
  const wish = heldForPassword;
  heldForPassword = null;
  return { synced: wish ? requestSync(wish) : Promise.resolve() };
}

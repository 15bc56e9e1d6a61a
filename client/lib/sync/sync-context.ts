import pLimit from "p-limit";

import type { Failure, Verdict } from "@shared/models/delivery";
import type { Profile } from "@shared/models/metadata";
import type { Catalog } from "@shared/rules/catalog";
import type { MergeContext } from "@shared/rules/sheet-sync";

import { wording } from "@/constants/wording";
import { BadReply, Interruption } from "@/lib/api/faults";
import type { ServerApi } from "@/lib/api/server-api";
import type { AccountStore } from "@/lib/storage/account-store";
import type { SyncProgress } from "@/lib/stores/sync-state";

/** All that a run may touch. It is fixed at the start, so a change of account cannot redirect it. */
export interface SyncTarget {
  api: ServerApi;
  store: AccountStore;
  catalog: Catalog;
  profile: Profile;
  timeZone: string;
  /** The phone's clock, in milliseconds. */
  now(): number;
  onProgress(progress: SyncProgress): void;
  /** Is the user waiting for an upload? A download then stops at the end of its slice. */
  shouldYield(): boolean;
}

export interface SyncContext extends SyncTarget {
  /** The server's clock, in milliseconds. */
  serverNow(): number;
  /** Ids of the queue items to send; `null` for all. */
  only: ReadonlySet<string> | null;
  /** Downloads that the server refused. The run goes on without them. */
  refusals: BadReply[];
}

export function mergeContext({
  catalog,
  profile,
  serverNow,
}: SyncContext): MergeContext {
  return {
    catalog,
    username: profile.username,
    now: new Date(serverNow()).toISOString(),
  };
}

export function failureOf(
  verdict: Extract<Verdict, { outcome: "rejected" | "unknown" }>,
): Failure {
  return verdict.outcome === "rejected"
    ? { kind: "refused", message: verdict.message, code: verdict.code }
    : { kind: "unknown", message: wording.faults.doubts[verdict.doubt] };
}

/** What to record on items whose request ended in this error; `null` leaves them as they are. */
export function failureFrom(error: unknown): Failure | null {
  if (error instanceof BadReply) return failureOf(error.verdict);
  if (
    error instanceof Interruption &&
    (error.reason === "timeout" || error.reason === "unreachable")
  ) {
    return {
      kind: "unknown",
      message: wording.faults.interruptions[error.reason],
    };
  }
  return null;
}

/**
 * Works through the items four at a time, to hide a slow link's round trips. After an error no
 * more are started, and it is thrown once those under way have ended.
 */
export async function inLanes<Item>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const lane = pLimit(4);
  const errors: unknown[] = [];
  await Promise.all(
    Array.from(items, (item) =>
      lane(async () => {
        if (errors.length === 0)
          await work(item).catch((error: unknown) => errors.push(error));
      }),
    ),
  );
  if (errors.length > 0) throw errors[0];
}

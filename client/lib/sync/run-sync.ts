import { instantOf } from "@shared/rules/server-time";

import { wording } from "@/constants/wording";
import { Interruption } from "@/lib/api/faults";
import { fetchSystem } from "@/lib/api/metadata-api";
import {
  CLOCKS,
  LAST_SYNC,
  SYNC_LOG,
  type SyncLogEntry,
} from "@/lib/storage/account-records";
import { countQueues } from "@/lib/stores/queue";

import { causeOf } from "./describe-error";
import { downloadForms } from "./download-forms";
import { downloadEvents, failUnsentEvents, uploadEvents } from "./events";
import { collectOutboxes, failOutboxes } from "./form-outbox";
import { failureFrom, type SyncContext, type SyncTarget } from "./sync-context";
import { uploadForms } from "./upload-forms";

const LOG_LENGTH = 200;

export interface SyncPlan {
  /** `"all"`, or the ids of queue items. With none, the run only downloads. */
  upload: "all" | string[];
  download: boolean;
}

export interface SyncResult {
  result: SyncLogEntry["result"];
  /** What ended the run, or else the first download that the server refused. */
  error?: unknown;
}

async function exchange(
  target: SyncTarget,
  plan: SyncPlan,
): Promise<SyncContext> {
  const { api, store, now } = target;
  const only = plan.upload === "all" ? null : new Set(plan.upload);
  try {
    // One request goes first and alone: a server may lock an account after a few 401s.
    const system = await fetchSystem(api);
    const clocks = {
      server: instantOf(system.serverDate, system.serverTimeZoneId),
      phone: now(),
    };
    const started = performance.now();
    await store.records.set(CLOCKS, clocks);
    const serverNow = (): number =>
      clocks.server + Math.floor(performance.now() - started);
    const context: SyncContext = { ...target, only, serverNow, refusals: [] };
    await uploadForms(context);
    await uploadEvents(context);
    return context;
  } catch (error) {
    const failure =
      error instanceof Interruption &&
      error.reason === "timeout" &&
      failureFrom(error);
    if (failure) {
      await failOutboxes(store, collectOutboxes(store, only), failure);
      await failUnsentEvents(store, only, failure);
    }
    throw error;
  }
}

/** One whole run: upload, then download. It reports what went wrong, and writes the log. */
export async function runSync(
  target: SyncTarget,
  plan: SyncPlan,
): Promise<SyncResult> {
  const { store } = target;
  const stamp = (): string => new Date(target.now()).toISOString();
  const startedAt = stamp();
  const before = countQueues(store);
  let outcome: SyncResult;
  try {
    const open: SyncLogEntry = {
      startedAt,
      finishedAt: null,
      result: "failed",
      detail: wording.sync.log.unfinished,
    };
    await store.records.update(SYNC_LOG, (log) =>
      [open, ...log].slice(0, LOG_LENGTH),
    );
    const context = await exchange(target, plan);
    if (plan.download && (await downloadForms(context))) {
      await downloadEvents(context);
      // After a garbled reply the phone is not up to date. A refusal may stand for good.
      if (
        context.refusals.every(({ verdict }) => verdict.outcome === "rejected")
      )
        await store.records.set(
          LAST_SYNC,
          new Date(context.serverNow()).toISOString(),
        );
    }
    const [error] = context.refusals;
    const failedToSend =
      plan.upload === "all" || plan.upload.length > 0
        ? countQueues(store).failed
        : 0;
    outcome = { result: error || failedToSend > 0 ? "partial" : "ok", error };
  } catch (error) {
    outcome = {
      result: countQueues(store).total < before.total ? "partial" : "failed",
      error,
    };
  }

  const after = countQueues(store);
  const cause = outcome.error === undefined ? null : causeOf(outcome.error);
  const detail = wording.sync.log.detail(
    before.total,
    after.total,
    after.failed,
    cause,
  );
  await store.records.update(SYNC_LOG, (log) => [
    { startedAt, finishedAt: stamp(), result: outcome.result, detail },
    ...(log[0]?.finishedAt === null && log[0].startedAt === startedAt
      ? log.slice(1)
      : log),
  ]);
  return outcome;
}

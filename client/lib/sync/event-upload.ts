import type { Verdict } from "@shared/models/delivery";
import type { EventRecord, HeldEvent } from "@shared/models/event";
import { halves } from "@shared/rules/collections";
import { contentOf, isOnServer } from "@shared/rules/events/event-page";
import {
  acknowledge,
  isSendable,
  noteAnswer,
  noteSending,
  reconcile,
  withPending,
} from "@shared/rules/events/event-sync";
import { faultyElement } from "@shared/rules/events/event-verdicts";
import { wallClock } from "@shared/rules/server-time";

import { fetchEvent, sendEvents, uploadOf } from "@/lib/api/events-api";
import { BadReply, Interruption } from "@/lib/api/faults";

import { changeEvents, unsentEvents } from "./event-outbox";
import {
  failureFrom,
  failureOf,
  inLanes,
  type SyncContext,
} from "./sync-context";

const DELETED_ON_SERVER = "E1082";
const MUST_REOPEN = "E1326";

/** One stored page's events go up together, so each reply is recorded in one write. */
interface Batch {
  context: SyncContext;
  page: string;
  /** The server's copy of each event that is cleared for sending; `null` if it has none. */
  held: Map<string, HeldEvent | null>;
}

const UNACCOUNTED: Verdict = { outcome: "unknown", doubt: "unaccounted" };

/** Reads the server's copies: this finds other people's edits, and settles lost replies. */
async function check(
  { context, page, held }: Batch,
  ids: string[],
): Promise<void> {
  const { api, store, timeZone, serverNow } = context;
  const { events } = await store.eventPages.read(page);
  const unsent = events.filter(({ id }) => ids.includes(id));
  try {
    await inLanes(unsent, async (event) => {
      const isNew = isOnServer(event) === "no" && !event.late;
      try {
        held.set(
          event.id,
          isNew ? null : await fetchEvent(api, event.id, timeZone),
        );
      } catch (error) {
        const failure = failureFrom(error);
        const kind = failure?.kind === "refused" ? "unchecked" : "unknown";
        if (failure)
          await changeEvents(store, page, [event.id], (now) =>
            withPending(now, { failure: { ...failure, kind } }),
          );
        if (!(error instanceof BadReply)) throw error;
      }
    });
  } finally {
    await changeEvents(store, page, [...held.keys()], (event) =>
      reconcile(event, held.get(event.id) ?? null, serverNow()),
    );
  }
}

function settle(
  context: SyncContext,
  event: EventRecord,
  sent: EventRecord,
  verdict: Verdict,
): EventRecord {
  const answered =
    verdict.outcome === "unknown" ? event : noteAnswer(event, sent);
  if (verdict.outcome === "resend") return answered;
  if (verdict.outcome === "acknowledged")
    return acknowledge(answered, contentOf(sent), context.serverNow());
  const failure = failureOf(verdict);
  if (failure.code === DELETED_ON_SERVER)
    return { ...withPending(answered, { failure }), removed: true };
  if (event.pending?.edit !== sent.pending?.edit) return answered;
  const element = faultyElement(context.catalog, sent.values, failure.message);
  return withPending(answered, { failure: { ...failure, element } });
}

/** Notes the sending, sends each event as `shape` gives it, and stores what the reply means. */
async function deliver(
  { context, page, held }: Batch,
  ids: string[],
  shape = (event: EventRecord): EventRecord => event,
): Promise<Map<string, Verdict>> {
  const { api, store, timeZone } = context;
  const sent = new Map<string, EventRecord>();
  await changeEvents(store, page, ids, (event) => {
    if (!isSendable(event)) return event;
    const version = shape(event);
    sent.set(event.id, version);
    return noteSending(event, contentOf(version));
  });
  const sentIds = [...sent.keys()];
  if (sentIds.length === 0) return new Map();

  const now = wallClock(context.serverNow(), timeZone);
  const uploads = [...sent.values()].map((event) =>
    uploadOf(event, held.get(event.id) ?? null, now),
  );
  const verdicts = await sendEvents(api, uploads).catch(
    async (error: unknown) => {
      const failure = failureFrom(error);
      const turnedAway =
        error instanceof Interruption && error.reason === "unauthorized";
      await changeEvents(store, page, sentIds, (event) => {
        if (turnedAway) return noteAnswer(event, sent.get(event.id) ?? event);
        return failure ? withPending(event, { failure }) : event;
      });
      throw error;
    },
  );
  const results = new Map(
    sentIds.map((id, at) => [id, verdicts[at] ?? UNACCOUNTED]),
  );
  await changeEvents(store, page, sentIds, (event) =>
    settle(
      context,
      event,
      sent.get(event.id) ?? event,
      results.get(event.id) ?? UNACCOUNTED,
    ),
  );
  return results;
}

/** Sends until each event is accounted for, so that one refused event holds back no other. */
async function send(batch: Batch, ids: string[]): Promise<void> {
  const results = await deliver(batch, ids);
  const idsWhere = (test: (verdict: Verdict) => boolean): string[] =>
    [...results].filter(([, verdict]) => test(verdict)).map(([id]) => id);

  const again = idsWhere(
    (verdict) =>
      verdict.outcome === "resend" ||
      (verdict.outcome === "unknown" && verdict.doubt === "unaccounted"),
  );
  if (results.size > 1 && again.length > 0)
    for (const some of again.length < results.size ? [again] : halves(again))
      await send(batch, some);

  // From 2.43.1, a stage can refuse changes to a completed event until it has been reopened.
  for (const id of idsWhere(
    (verdict) => verdict.outcome === "rejected" && verdict.code === MUST_REOPEN,
  )) {
    const reopened = await deliver(batch, [id], (event) => ({
      ...event,
      ...batch.held.get(id)?.content,
      status: "ACTIVE",
    }));
    if (reopened.get(id)?.outcome === "acknowledged")
      await deliver(batch, [id]);
  }
}

export async function uploadEvents(context: SyncContext): Promise<void> {
  const pages = unsentEvents(context.store, context.only);
  for (const [done, [page, ids]] of pages.entries()) {
    context.onProgress({ stage: "upload", done, total: pages.length });
    const batch: Batch = { context, page, held: new Map() };
    await check(batch, ids);
    await send(
      batch,
      ids.filter((id) => batch.held.has(id)),
    );
  }
}

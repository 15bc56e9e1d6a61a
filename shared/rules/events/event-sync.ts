import type {
  EventContent,
  EventRecord,
  HeldEvent,
  PendingEvent,
} from "../../models/event";
import { contentOf, isSameContent } from "./event-page";

/** How each answer from the server changes a stored event. `now` is the server's time. */

/** How long after we gave up on a request a proxy or a busy server might still carry it out. */
const LATE_ARRIVAL_MS = 3_600_000;

const isAmong = (
  content: EventContent,
  versions: EventContent[] = [],
): boolean => versions.some((version) => isSameContent(version, content));

export function withPending(
  event: EventRecord,
  change: Partial<PendingEvent>,
): EventRecord {
  return event.pending
    ? { ...event, pending: { ...event.pending, ...change } }
    : event;
}

export function isSendable({ pending }: EventRecord): boolean {
  return !!pending && !pending.conflict && !pending.needs?.length;
}

/** Stops waiting for the unanswered versions, but remembers them in case one lands late. */
function retireSendings(event: EventRecord, now: number): EventRecord {
  const unanswered = event.pending?.inTransit ?? [];
  if (unanswered.length === 0) return event;
  const earlier =
    event.late && Date.parse(event.late.until) > now ? event.late.versions : [];
  const late = {
    versions: [
      ...earlier,
      ...unanswered.filter((each) => !isAmong(each, earlier)),
    ],
    until: new Date(now + LATE_ARRIVAL_MS).toISOString(),
  };
  return { ...withPending(event, { inTransit: [] }), late };
}

export function noteSending(
  event: EventRecord,
  sent: EventContent,
): EventRecord {
  return withPending(event, {
    inTransit: [...(event.pending?.inTransit ?? []), sent],
  });
}

/** The request that carried `sent` was answered, so it cannot land later. */
export function noteAnswer(
  event: EventRecord,
  sent: EventContent,
): EventRecord {
  const inTransit = event.pending?.inTransit ?? [];
  const at = inTransit
    .map((each) => isSameContent(each, sent))
    .lastIndexOf(true);
  return withPending(event, {
    inTransit: inTransit.filter((_, index) => index !== at),
  });
}

/** The server holds `version`, which came from this phone. A newer edit stays queued. */
export function acknowledge(
  event: EventRecord,
  version: EventContent,
  now: number,
): EventRecord {
  const retired = retireSendings(event, now);
  return isSameContent(event, version)
    ? { ...retired, pending: undefined }
    : withPending(retired, { base: version, conflict: undefined });
}

export function recordOf({
  id,
  program,
  stage,
  content,
  completion,
}: HeldEvent): EventRecord {
  return { id, program, stage, ...content, completion };
}

/** Takes in the server's copy, or with `null` that it has none. Unsent answers never change. */
export function reconcile(
  event: EventRecord,
  held: HeldEvent | null,
  now: number,
): EventRecord {
  if (!held) return event.pending?.base ? event : retireSendings(event, now);
  if (held.deleted) return event.removed ? event : { ...event, removed: true };
  const { pending, late } = event;
  const { content, by, at } = held;
  const landedLate =
    !!late &&
    isAmong(content, late.versions) &&
    Date.parse(at ?? late.until) <= Date.parse(late.until);

  if (!pending) {
    if (isSameContent(event, content)) return event;
    if (!landedLate) return { ...event, ...recordOf(held), late: undefined };
    // Every edit counts from 1, so no reply is taken for this one by mistake.
    return {
      ...event,
      pending: {
        edit: 0,
        at: new Date(now).toISOString(),
        base: content,
        inTransit: [],
      },
    };
  }
  const isOurs =
    landedLate ||
    isAmong(content, [event, pending.base ?? event, ...pending.inTransit]);
  return isOurs
    ? acknowledge(event, content, now)
    : withPending(event, { conflict: { theirs: content, by, at } });
}

export function keepMyEvent(event: EventRecord): EventRecord {
  const theirs = event.pending?.conflict?.theirs;
  return theirs
    ? withPending(event, {
        base: theirs,
        conflict: undefined,
        failure: undefined,
      })
    : event;
}

/** The server's version as last seen, if the unsent change can be given up for it. */
export function serverVersionOf({ pending }: EventRecord): EventContent | null {
  if (pending?.conflict) return pending.conflict.theirs;
  return pending?.failure?.kind === "refused" && pending.inTransit.length === 0
    ? pending.base
    : null;
}

export function takeServerEvent(event: EventRecord): EventRecord {
  const theirs = serverVersionOf(event);
  if (!theirs) return event;
  const { id, program, stage, removed } = event;
  return { id, program, stage, removed, ...contentOf(theirs) };
}

/** DHIS2 never takes a deleted event's id again. */
export function asNewEvent(
  event: EventRecord,
  id: string,
  edit: number,
  at: string,
): EventRecord {
  const pending = {
    edit,
    at,
    base: null,
    inTransit: [],
    needs: event.pending?.needs,
  };
  return { ...event, id, removed: undefined, late: undefined, pending };
}

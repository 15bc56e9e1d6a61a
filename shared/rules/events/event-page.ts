import type { EventContent, EventPage, EventRecord } from "../../models/event";
import { isEmpty } from "../collections";

export const EMPTY_PAGE: EventPage = { edits: 0, events: [] };

const EVENTS_PER_PAGE = 50;

/** Every edit rewrites its page, so pages are kept small. */
const PAGE_CHARACTERS = 64_000;

export function isPageFull({ events }: EventPage): boolean {
  return (
    events.length >= EVENTS_PER_PAGE ||
    JSON.stringify(events).length >= PAGE_CHARACTERS
  );
}

/** Does the page hold nothing that exists only on this phone? */
export function isPageSettled({ events }: EventPage): boolean {
  return events.every(
    ({ pending, form }) => !pending && isEmpty(form?.drafts ?? {}),
  );
}

export function contentOf({
  unit,
  attribute,
  date,
  status,
  values,
}: EventContent): EventContent {
  return { unit, attribute, date, status, values };
}

export function isSameContent(a: EventContent, b: EventContent): boolean {
  const elements = Object.keys(a.values);
  return (
    a.unit === b.unit &&
    a.attribute === b.attribute &&
    a.date === b.date &&
    a.status === b.status &&
    elements.length === Object.keys(b.values).length &&
    elements.every((element) => a.values[element] === b.values[element])
  );
}

/** Replaces one event of a page, or takes it out when `change` gives `null`. */
export function changeEvent(
  page: EventPage,
  id: string,
  change: (event: EventRecord) => EventRecord | null,
): EventPage {
  const before = page.events.find((event) => event.id === id);
  const after = before && change(before);
  if (after === before) return page;
  return {
    ...page,
    events: page.events.flatMap((event) =>
      event === before ? (after ?? []) : event,
    ),
  };
}

/** Applies the user's change to one event, and queues the event if its content is now different. */
export function editEvent(
  page: EventPage,
  id: string,
  at: string,
  change: (event: EventRecord) => EventRecord,
): EventPage {
  const edit = page.edits + 1;
  const next = changeEvent(page, id, (before) => {
    const after = change(before);
    if (isSameContent(before, after)) return after;
    const {
      base = contentOf(before),
      inTransit = [],
      conflict,
      needs,
    } = after.pending ?? {};
    return {
      ...after,
      pending: { edit, at, base, inTransit, conflict, needs },
    };
  });
  return next === page ? page : { ...next, edits: edit };
}

/** Adds an event that was made on this phone. */
export function addEvent(
  page: EventPage,
  event: EventRecord,
  at: string,
): EventPage {
  const edit = page.edits + 1;
  const pending = {
    edit,
    at,
    base: null,
    inTransit: [],
    needs: event.pending?.needs,
  };
  return { edits: edit, events: [...page.events, { ...event, pending }] };
}

/** Whether the server has the event in any version. `maybe` lasts until a sync settles it. */
export function isOnServer({ pending }: EventRecord): "yes" | "no" | "maybe" {
  if (!pending || pending.base) return "yes";
  return pending.inTransit.length > 0 ? "maybe" : "no";
}

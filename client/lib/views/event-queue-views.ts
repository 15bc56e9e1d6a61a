import type {
  EventContent,
  EventPage,
  EventRecord,
} from "@shared/models/event";
import { type Catalog, fieldOf, nameOf } from "@shared/rules/catalog";
import { unique } from "@shared/rules/collections";
import { formatDay, formatMoment } from "@shared/rules/days";
import { serverVersionOf } from "@shared/rules/events/event-sync";

import { wording } from "@/constants/wording";

import { describeFailure } from "./queue-views";

const words = wording.eventSync;

export interface QueuedEvent {
  page: string;
  id: string;
  program: string;
  place: string;
  title: string;
  state: "removed" | "conflict" | "failed" | "held" | "waiting";
  message: string;
  /** The data element that the message is about. */
  field?: string;
  differences: string[];
  canYield: boolean;
}

function answerText(catalog: Catalog, id: string, value?: string): string {
  const element = catalog.dataElements.get(id);
  const option =
    element &&
    fieldOf(catalog, element).options?.find(({ code }) => code === value);
  return option?.displayName ?? value ?? words.blank;
}

function differences(
  catalog: Catalog,
  mine: EventContent,
  theirs: EventContent,
): string[] {
  const row = (
    label: string,
    text: (side: EventContent) => string,
  ): string[] =>
    text(mine) === text(theirs)
      ? []
      : [words.difference(label, text(mine), text(theirs))];
  return [
    ...row(words.parts.date, ({ date }) => formatDay(date)),
    ...row(words.parts.unit, ({ unit }) => nameOf(catalog, unit)),
    ...row(words.parts.attribute, ({ attribute }) =>
      nameOf(catalog, attribute),
    ),
    ...row(words.parts.status, ({ status }) => words.statuses[status]),
    ...unique([
      ...Object.keys(mine.values),
      ...Object.keys(theirs.values),
    ]).flatMap((id) =>
      row(nameOf(catalog, id), ({ values }) =>
        answerText(catalog, id, values[id]),
      ),
    ),
  ];
}

function standing(
  catalog: Catalog,
  { pending, removed }: EventRecord,
): Pick<QueuedEvent, "state" | "message" | "field"> {
  const { conflict, failure, needs = [] } = pending ?? {};
  if (removed) return { state: "removed", message: words.removed };
  if (conflict)
    return {
      state: "conflict",
      message: wording.sync.changedBy(
        conflict.by,
        conflict.at && formatMoment(conflict.at),
      ),
    };
  if (needs.length > 0)
    return {
      state: "held",
      message: words.needs(needs.map(({ message }) => message).join(" ")),
      field: needs[0]?.element,
    };
  return failure
    ? {
        state: "failed",
        message: describeFailure(catalog, failure),
        field: failure.element,
      }
    : { state: "waiting", message: words.waiting };
}

function lineOf(
  catalog: Catalog,
  page: string,
  event: EventRecord,
): QueuedEvent {
  const { id, program, values, pending } = event;
  const stage = catalog.programs
    .get(program)
    ?.programStages.find((each) => each.id === event.stage);
  const listed = (stage?.programStageDataElements ?? [])
    .filter(
      ({ displayInReports, dataElement }) =>
        displayInReports && values[dataElement],
    )
    .map(({ dataElement }) =>
      answerText(catalog, dataElement, values[dataElement]),
    );
  return {
    page,
    id,
    program,
    place: `${nameOf(catalog, event.unit)} · ${formatDay(event.date)}`,
    title: [nameOf(catalog, program), ...listed.slice(0, 2)].join(" · "),
    ...standing(catalog, event),
    differences: pending?.conflict
      ? differences(catalog, event, pending.conflict.theirs)
      : [],
    canYield: serverVersionOf(event) !== null,
  };
}

/** The unsent events, with those that need the user first. */
export function queuedEvents(
  catalog: Catalog,
  pages: ReadonlyMap<string, EventPage>,
): QueuedEvent[] {
  const lines = [...pages].flatMap(([page, { events }]) =>
    events
      .filter(({ pending }) => pending)
      .map((event) => lineOf(catalog, page, event)),
  );
  return [
    ...lines.filter(({ state }) => state !== "waiting"),
    ...lines.filter(({ state }) => state === "waiting"),
  ];
}

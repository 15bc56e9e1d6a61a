import type { Card } from "@shared/models/chart";
import type { EventPage } from "@shared/models/event";
import {
  type CountedEvent,
  type Facts,
  operandsOf,
} from "@shared/rules/aggregation/series";
import { unique } from "@shared/rules/collections";
import { FAR_FUTURE } from "@shared/rules/coverage";

import { COMPLETIONS } from "@/lib/storage/completion-summary";
import {
  EVENT_COVERAGE,
  isEventRangeDownloaded,
} from "@/lib/storage/event-coverage";
import type { Summary } from "@/lib/storage/summaries";
import type { Session } from "@/lib/stores/session";

import { readPeriods, readValueFacts } from "./element-figures";

/** Filters and comparisons reach into any period, and so need no further reading. */
const ALL_TIME = { start: "1000-01-01", end: FAR_FUTURE };

function eventSummary(
  board: string,
  elements: string[],
): Summary<EventPage, CountedEvent[]> {
  return {
    name: `counts-${board}`,
    version: elements.join(),
    of: ({ events }) =>
      events
        .filter(({ removed }) => !removed)
        .map(({ id, unit, date, pending, values }) => ({
          id,
          unit,
          date,
          unsent: pending !== undefined,
          answers: Object.fromEntries(
            elements.map((each) => [each, values[each]]),
          ),
        })),
  };
}

/** All that a board's cards are computed from. */
export async function readFacts(
  session: Pick<Session, "store" | "catalog">,
  board: string,
  cards: Card[],
): Promise<Facts> {
  const { catalog, store } = session;
  const eventCoverage = store.records.get(EVENT_COVERAGE);
  const series = cards.flatMap((card) => card.series);
  const elements = series
    .flatMap((each) => operandsOf(catalog, each))
    .map(({ element }) => element);
  const values = await readValueFacts(session, board, elements, ALL_TIME);
  const completions = await readPeriods(session, COMPLETIONS, () => true);

  const counts = series.filter((each) => each.kind === "events");
  const summary = eventSummary(
    board,
    unique(counts.map(({ answer }) => answer?.element)).sort(),
  );
  const events = new Map<string, CountedEvent[]>();
  for (const program of unique(counts.map(({ id }) => id)))
    events.set(
      program,
      Object.values(await store.eventSummaries.read(summary, program)).flat(),
    );
  return {
    ...values,
    completions,
    events,
    hasEvents: (program, unit, from) =>
      isEventRangeDownloaded(eventCoverage, program, unit, from),
  };
}

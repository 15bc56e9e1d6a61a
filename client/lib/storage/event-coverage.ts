import type { Day } from "@shared/rules/days";

import { defineRecord } from "./records";

/** How much of one program's events, at some units, has been downloaded. */
export interface EventArea {
  program: string;
  units: string[];
  /** Every event dated this day or later is on the phone. */
  from: Day;
  /** The server's time when the last finished download began, in milliseconds. */
  cursor: number;
}

export interface EventCoverage {
  areas: EventArea[];
}

export const EVENT_COVERAGE = defineRecord<EventCoverage>("downloadedEvents", {
  areas: [],
});

/** Outside what has been downloaded, no event on the phone does not mean none on the server. */
export function isEventRangeDownloaded(
  { areas }: EventCoverage,
  program: string,
  unitId: string,
  fromDay: Day,
): boolean {
  return areas.some(
    (area) =>
      area.program === program &&
      area.from <= fromDay &&
      area.units.includes(unitId),
  );
}

import type { DataValueRow, Registration } from "../models/data-exchange";
import type { EventRecord, PendingEvent } from "../models/event";
import type { PendingValue, Place, Sheet } from "../models/sheet";
import { formAt, splitCellKey } from "./sheet";

/** Unsent work as DHIS2 import files, for a phone that cannot sync. */

export type RescueKind =
  "values" | "completeness" | "events" | "disputedValues" | "disputedEvents";

export interface RescueFile {
  kind: RescueKind;
  count: number;
  body: object;
}

function isDisputed(pending: PendingValue | PendingEvent): boolean {
  const isIncomplete = "needs" in pending && Boolean(pending.needs?.length);
  return (
    isIncomplete ||
    Boolean(pending.conflict) ||
    pending.failure?.kind === "refused"
  );
}

function valueRows(
  [place, sheet]: [Place, Sheet],
  disputed: boolean,
): DataValueRow[] {
  return Object.entries(sheet.pending)
    .filter(([, pending]) => isDisputed(pending) === disputed)
    .map(([key, { base }]) => {
      const { element, combo, attribute } = splitCellKey(key);
      const value = sheet.values[key];
      const sent = sheet.inTransit[key]?.find((each) => each.value !== null);
      return {
        dataElement: element,
        period: place.period,
        orgUnit: place.unit,
        categoryOptionCombo: combo,
        attributeOptionCombo: attribute,
        // DHIS2 2.41 and 2.42 can fail on a deletion that carries no value.
        ...(value === undefined
          ? { value: base ?? sent?.value ?? "", deleted: true }
          : { value }),
      };
    });
}

function registrationRows([place, sheet]: [Place, Sheet]): Registration[] {
  return Object.entries(sheet.completions)
    .filter(([, { pending }]) => pending)
    .map(([key, { completed, date }]) => {
      const { dataSet, period, unit, attribute } = formAt(place, key);
      return {
        dataSet,
        period,
        organisationUnit: unit,
        attributeOptionCombo: attribute,
        completed,
        date: date || undefined,
      };
    });
}

function eventRow(event: EventRecord): object {
  const { values, pending } = event;
  const earlier = [pending?.base, ...(pending?.inTransit ?? [])];
  const elements = new Set(
    [event, ...earlier].flatMap((each) => Object.keys(each?.values ?? {})),
  );
  return {
    event: event.id,
    program: event.program,
    programStage: event.stage,
    orgUnit: event.unit,
    attributeOptionCombo: event.attribute,
    occurredAt: event.date,
    status: event.status,
    completedAt: event.completion?.at,
    // An answer that is only left out would stay on the server.
    dataValues: [...elements].map((id) => ({
      dataElement: id,
      value: values[id] ?? null,
    })),
  };
}

/**
 * Changes that are in conflict, or that the server refuses, get files of their own: an import
 * overwrites without asking, and one bad row can fail a whole file.
 */
export function rescueFiles(
  sheets: [Place, Sheet][],
  events: EventRecord[],
): RescueFile[] {
  const file = (
    kind: RescueKind,
    list: string,
    rows: object[],
  ): RescueFile => ({
    kind,
    count: rows.length,
    body: { [list]: rows },
  });
  const values = (disputed: boolean): object[] =>
    sheets.flatMap((each) => valueRows(each, disputed));
  const unsentEvents = (disputed: boolean): object[] =>
    events
      .filter(({ pending }) => pending && isDisputed(pending) === disputed)
      .map(eventRow);
  return [
    file("values", "dataValues", values(false)),
    file(
      "completeness",
      "completeDataSetRegistrations",
      sheets.flatMap(registrationRows),
    ),
    file("events", "events", unsentEvents(false)),
    file("disputedValues", "dataValues", values(true)),
    file("disputedEvents", "events", unsentEvents(true)),
  ].filter(({ count }) => count > 0);
}

import type { DataSet, OrgUnit } from "../models/form-metadata";
import type { Span } from "./combos";
import { type Day, shiftDays } from "./days";
import { type Period, shiftPeriod } from "./periods";

/** Whether a period takes edits today and, if not, why. */
export type PeriodAccess =
  | { state: "open"; locksOn?: Day }
  | { state: "future"; opensOn: Day }
  | { state: "locked"; since: Day }
  | { state: "notAnInputPeriod" };

function inputWindow(
  { dataInputPeriods }: DataSet,
  period: Period,
  today: Day,
): PeriodAccess {
  if (dataInputPeriods.length === 0) return { state: "open" };
  const windows = dataInputPeriods
    .filter((window) => window.period === period.id)
    .map(({ openingDate, closingDate }): PeriodAccess => {
      const locksOn = closingDate && shiftDays(closingDate, 1);
      if (openingDate && today < openingDate)
        return { state: "future", opensOn: openingDate };
      return locksOn && today >= locksOn
        ? { state: "locked", since: locksOn }
        : { state: "open", locksOn };
    });
  return (
    windows.find(({ state }) => state === "open") ??
    windows[0] ?? { state: "notAnInputPeriod" }
  );
}

/** `today` is the server's. `editsExpired` is the authority `F_EDIT_EXPIRED`. */
export function periodAccess(
  dataSet: DataSet,
  period: Period,
  today: Day,
  editsExpired: boolean,
): PeriodAccess {
  if (period.end >= today) {
    // With no open future periods, a period opens when the next one starts.
    const opensOn = shiftPeriod(
      period,
      1 - Math.min(dataSet.openFuturePeriods, 1000),
    ).start;
    if (today < opensOn) return { state: "future", opensOn };
  }
  const window = inputWindow(dataSet, period, today);
  if (window.state !== "open" || dataSet.expiryDays <= 0 || editsExpired)
    return window;
  const expires = shiftDays(period.end, Math.floor(dataSet.expiryDays) + 1);
  if (today >= expires) return { state: "locked", since: expires };
  return {
    state: "open",
    locksOn:
      window.locksOn && window.locksOn < expires ? window.locksOn : expires,
  };
}

/** A unit reports a period only if it was open for the whole of it. */
export function isUnitOpen(
  { openingDate, closedDate }: OrgUnit,
  { start, end }: Span,
): boolean {
  return (
    (!openingDate || openingDate <= start) && (!closedDate || closedDate >= end)
  );
}

/** The days that an attribute combo must cover, after the data set's periods of grace. */
export function attributeSpan(dataSet: DataSet, period: Period): Span {
  return {
    start: period.start,
    end: shiftPeriod(period, -dataSet.openPeriodsAfterCoEndDate).end,
  };
}

import type { Range } from "../../models/chart";
import type { Span } from "../combos";
import { type Day, shiftDays, shiftMonths } from "../days";
import {
  parsePeriod,
  type Period,
  periodContaining,
  periodsTouching,
  type PeriodType,
  shiftPeriod,
} from "../periods";

const TYPES = new Map<string, PeriodType>([
  ["DAY", "Daily"],
  ["WEEK", "Weekly"],
  ["BIWEEK", "BiWeekly"],
  ["MONTH", "Monthly"],
  ["BIMONTH", "BiMonthly"],
  ["QUARTER", "Quarterly"],
  ["SIXMONTH", "SixMonthly"],
  ["YEAR", "Yearly"],
]);

/** Reads a period id or a relative period, spelled `LAST_12_MONTHS` or `last12Months`. `null` if unknown. */
export function resolvePeriods(name: string, today: Day): Period[] | null {
  const fixed = parsePeriod(name);
  if (fixed) return [fixed];
  const plain = name
    .replaceAll("_", "")
    .toUpperCase()
    .replace("TODAY", "THISDAY")
    .replace("YESTERDAY", "LASTDAY");
  const [, parts, when, count, unit = ""] =
    /^(?:([A-Z]+)S)?(THIS|LAST)(\d*)([A-Z]+?)S?$/.exec(plain) ?? [];
  const type = TYPES.get(unit);
  if (!type) return null;
  const now = periodContaining(type, today);
  const last = when === "THIS" ? now : shiftPeriod(now, -1);
  const first = shiftPeriod(last, 1 - Number(count || 1));
  const partType = parts ? TYPES.get(parts) : type;
  if (!partType) return null;
  const periods = periodsTouching(partType, first.start, last.end);
  return parts
    ? periods.filter(({ id }) => id.startsWith(last.start.slice(0, 4)))
    : periods;
}

/** A rolling range is whole months before this one, and then the running period. */
export function periodsOfRange(range: Range, today: Day): Period[] {
  if ("from" in range)
    return periodsTouching(range.grain, range.from, range.to);
  const from = shiftMonths(
    periodContaining("Monthly", today).start,
    -range.months,
  );
  return periodsTouching(range.grain, from, today);
}

/** The days of these periods, oldest first, or `null` unless each follows the one before. */
export function spanOf(periods: Period[]): Span | null {
  const [first, last] = [periods[0], periods.at(-1)];
  if (!first || !last || first === last) return first ?? null;
  const joined = periods
    .slice(1)
    .every(({ start }, at) => shiftDays(start, -1) === periods[at]?.end);
  return joined ? { start: first.start, end: last.end } : null;
}

export const isPeriod = (span: Span): span is Period => "id" in span;

export const spanId = (span: Span): string =>
  isPeriod(span) ? span.id : `${span.start}/${span.end}`;

export function spanFromId(id: string): Span {
  const [start = "", end = ""] = id.split("/");
  return parsePeriod(id) ?? { start, end };
}

/** The periods to compare one with. A year's previous period is also its year before. */
export function earlierThan(span: Span): {
  previous?: Period;
  yearBefore?: Period;
} {
  if (!isPeriod(span)) return {};
  const previous = shiftPeriod(span, -1);
  const yearBefore = parsePeriod(
    `${Number(span.id.slice(0, 4)) - 1}${span.id.slice(4)}`,
  );
  return {
    previous,
    yearBefore:
      yearBefore && yearBefore.id !== previous.id ? yearBefore : undefined,
  };
}

import { perObject } from "../collections";
import type { Span } from "../combos";
import { daysBetween, shiftDays } from "../days";
import { type Period, periodsTouching, type PeriodType } from "../periods";

/** Which stored periods count towards a span of days. */

export const lengthOf = perObject(
  ({ start, end }: Span): number => daysBetween(start, end) + 1,
);

const middleOf = perObject((period: Period) =>
  shiftDays(period.start, Math.floor((lengthOf(period) - 1) / 2)),
);

export function overlaps(a: Span, b: Span): boolean {
  return a.start <= b.end && b.start <= a.end;
}

export function daysShared(period: Period, span: Span): number {
  if (period.start >= span.start && period.end <= span.end)
    return lengthOf(period);
  return lengthOf({
    start: period.start > span.start ? period.start : span.start,
    end: period.end < span.end ? period.end : span.end,
  });
}

/** A week belongs to the month that holds most of it; any other period has to lie wholly inside. */
export function belongsTo(period: Period, span: Span): boolean {
  if (!overlaps(period, span)) return false;
  if (period.start >= span.start && period.end <= span.end) return true;
  if (!period.type.includes("Weekly")) return false;
  const middle = middleOf(period);
  return (
    lengthOf(period) <= lengthOf(span) &&
    middle >= span.start &&
    middle <= span.end
  );
}

/** As `belongsTo`, but a longer period serves each part of itself, as a year's population does. */
export function serves(period: Period, span: Span): boolean {
  if (belongsTo(period, span)) return true;
  if (!overlaps(period, span)) return false;
  return !period.type.includes("Weekly") || lengthOf(period) > lengthOf(span);
}

const touching = perObject((_: Span) => new Map<PeriodType, Period[]>());

export function periodsOver(type: PeriodType, span: Span): Period[] {
  const known = touching(span);
  const periods =
    known.get(type) ?? periodsTouching(type, span.start, span.end);
  known.set(type, periods);
  return periods;
}

import { groupBy } from "../collections";
import type { Span } from "../combos";
import type { Period } from "../periods";
import { belongsTo, daysShared, serves } from "./time";

/** DHIS2's aggregation types. */

export interface Reading {
  /** The unit and combos: readings with one `line` differ only in time. */
  line: string;
  period: Period;
  number: number;
}

export interface Method {
  /** Does a value of this period count towards the span? */
  takes(period: Period, span: Span): boolean;
  /** Takes values from before the span too. */
  looksBack?: true;
  /** Called with at least one reading. */
  combine(readings: Reading[], span: Span): number;
}

type Reduce = (numbers: number[]) => number;

const sum: Reduce = (numbers) => numbers.reduce((a, b) => a + b, 0);
const mean: Reduce = (numbers) => sum(numbers) / numbers.length;
const least: Reduce = (numbers) => numbers.reduce((a, b) => Math.min(a, b));
const most: Reduce = (numbers) => numbers.reduce((a, b) => Math.max(a, b));

const ofAll =
  (reduce: Reduce): Method["combine"] =>
  (readings) =>
    reduce(readings.map(({ number }) => number));

/** First over time within each line, then across the lines. */
const byLine =
  (overTime: Method["combine"], across: Reduce): Method["combine"] =>
  (readings, span) =>
    across(
      [...groupBy(readings, ({ line }) => line).values()].map((line) =>
        overTime(line, span),
      ),
    );

const latest: Method["combine"] = (readings) =>
  readings.reduce((a, b) =>
    b.period.end + b.period.start > a.period.end + a.period.start ? b : a,
  ).number;

/** A period with no value is a gap, so it does not pull the mean towards 0. */
const meanByDays: Method["combine"] = (readings, span) =>
  sum(readings.map(({ number, period }) => number * daysShared(period, span))) /
  sum(readings.map(({ period }) => daysShared(period, span)));

const within = (combine: Method["combine"]): Method => ({
  takes: belongsTo,
  combine,
});

const lastKnown = (across: Reduce): Method => ({
  takes: (period, span) => period.end <= span.end || belongsTo(period, span),
  looksBack: true,
  combine: byLine(latest, across),
});

const METHODS = new Map<string, Method>([
  ["SUM", within(ofAll(sum))],
  ["COUNT", within((readings) => readings.length)],
  ["MIN", within(ofAll(least))],
  ["MAX", within(ofAll(most))],
  ["MIN_SUM_ORG_UNIT", within(byLine(ofAll(least), sum))],
  ["MAX_SUM_ORG_UNIT", within(byLine(ofAll(most), sum))],
  ["AVERAGE", { takes: serves, combine: ofAll(mean) }],
  ["AVERAGE_SUM_ORG_UNIT", { takes: serves, combine: byLine(meanByDays, sum) }],
  ["LAST", lastKnown(sum)],
  ["LAST_AVERAGE_ORG_UNIT", lastKnown(mean)],
  ["LAST_IN_PERIOD", within(byLine(latest, sum))],
  ["LAST_IN_PERIOD_AVERAGE_ORG_UNIT", within(byLine(latest, mean))],
]);

/** `undefined` for a type that the phone cannot compute. */
export function methodNamed(aggregationType: string): Method | undefined {
  return METHODS.get(aggregationType === "DEFAULT" ? "SUM" : aggregationType);
}

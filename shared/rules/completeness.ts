import type { OrgUnit } from "../models/form-metadata";
import type { Completion, Sheet } from "../models/sheet";
import type { Catalog, PeriodicDataSet } from "./catalog";
import { perObject } from "./collections";
import { appliesTo, type OptionCombo, optionCombosOf } from "./combos";
import { type Day, shiftDays } from "./days";
import type { ReportMetric } from "./formula";
import { isUnitOpen } from "./period-access";
import type { Period } from "./periods";
import { formKey } from "./sheet";

/** Which reports are expected, and how many of them came, and came on time. */

const deadlines = perObject(({ timelyDays }: PeriodicDataSet) =>
  perObject(({ end }: Period) => shiftDays(end, Math.floor(timelyDays))),
);

/** The last day on which a completion is on time. Being late locks nothing. */
export function deadlineOf(dataSet: PeriodicDataSet, period: Period): Day {
  return deadlines(dataSet)(period);
}

/** A completion whose day is not known does not count as on time. */
export function isOnTime({ date }: Completion, deadline: Day): boolean {
  return date !== "" && date <= deadline;
}

/**
 * One report is expected for each attribute combo that applies at the unit, if the unit itself has
 * the data set and was open throughout the period. The user's own right to write plays no part.
 */
export function expectedAttributes(
  catalog: Catalog,
  dataSet: PeriodicDataSet,
  unit: OrgUnit,
  period: Period,
): OptionCombo[] {
  const { dataInputPeriods, categoryCombo, id } = dataSet;
  const combo = catalog.categoryCombos.get(categoryCombo);
  const takesInput =
    dataInputPeriods.length === 0 ||
    dataInputPeriods.some((window) => window.period === period.id);
  if (!combo || !takesInput) return [];
  if (!unit.dataSets.includes(id) || !isUnitOpen(unit, period)) return [];
  return optionCombosOf(combo).filter((each) => appliesTo(each, unit, period));
}

export interface ReportCount {
  expected: number;
  /** Only expected reports count, so this never passes `expected`. */
  completed: number;
  onTime: number;
  /** Expected reports whose completion or reopening the server does not have yet. */
  unsent: number;
}

export const NO_REPORTS: ReportCount = {
  expected: 0,
  completed: 0,
  onTime: 0,
  unsent: 0,
};

export function addCounts(a: ReportCount, b: ReportCount): ReportCount {
  return {
    expected: a.expected + b.expected,
    completed: a.completed + b.completed,
    onTime: a.onTime + b.onTime,
    unsent: a.unsent + b.unsent,
  };
}

/**
 * The reports of these units, and not of those below them, in one period of the data set's own type.
 * `completions` is that period's, by unit id.
 */
export function countReports(
  catalog: Catalog,
  dataSet: PeriodicDataSet,
  units: Iterable<OrgUnit>,
  period: Period,
  completions: Readonly<Record<string, Sheet["completions"] | undefined>>,
): ReportCount {
  const deadline = deadlineOf(dataSet, period);
  const count = { ...NO_REPORTS };
  for (const unit of units) {
    for (const { id } of expectedAttributes(catalog, dataSet, unit, period)) {
      const key = formKey({ dataSet: dataSet.id, attribute: id });
      const completion = completions[unit.id]?.[key];
      count.expected += 1;
      if (completion?.pending) count.unsent += 1;
      if (!completion?.completed) continue;
      count.completed += 1;
      if (isOnTime(completion, deadline)) count.onTime += 1;
    }
  }
  return count;
}

/** One of DHIS2's reporting figures. A rate is a percentage, and `null` when nothing is expected. */
export function reportFigure(
  { expected, completed, onTime }: ReportCount,
  metric: ReportMetric,
): number | null {
  const rate = (count: number): number | null =>
    expected === 0 ? null : (count * 100) / expected;
  const figures: Record<ReportMetric, number | null> = {
    REPORTING_RATE: rate(completed),
    REPORTING_RATE_ON_TIME: rate(onTime),
    ACTUAL_REPORTS: completed,
    ACTUAL_REPORTS_ON_TIME: onTime,
    EXPECTED_REPORTS: expected,
  };
  return figures[metric];
}

import type { OrgUnit } from "../models/form-metadata";
import type { Profile } from "../models/metadata";
import { hasAuthority, type PeriodicDataSet } from "./catalog";
import { type Day, shiftMonths } from "./days";
import { isUnitOpen, periodAccess, type PeriodAccess } from "./period-access";
import { isYearLong, type Period, periodsTouching } from "./periods";

export type FormAccess = PeriodAccess | { state: "viewOnly" | "notAssigned" };

/** Whether this user may edit a form today and, if not, why. */
export function formAccess(
  dataSet: PeriodicDataSet,
  unit: OrgUnit | undefined,
  period: Period,
  user: Profile,
  today: Day,
): FormAccess {
  if (!unit?.dataSets.includes(dataSet.id)) return { state: "notAssigned" };
  if (!dataSet.access) return { state: "viewOnly" };
  if (!isUnitOpen(unit, period)) return { state: "notAnInputPeriod" };
  return periodAccess(
    dataSet,
    period,
    today,
    hasAuthority(user, "F_EDIT_EXPIRED"),
  );
}

/** The periods that a picker lists, newest first. One that starts after today is never among them. */
export function listedPeriods(
  { periodType, dataInputPeriods }: PeriodicDataSet,
  unit: OrgUnit,
  today: Day,
): Period[] {
  const longer = isYearLong(periodType) ? 20 : 10;
  const years = periodType === "Daily" ? 2 : longer;
  const inputPeriods = new Set(dataInputPeriods.map(({ period }) => period));
  return periodsTouching(periodType, shiftMonths(today, -12 * years), today)
    .filter(
      (period) =>
        isUnitOpen(unit, period) &&
        (inputPeriods.size === 0 || inputPeriods.has(period.id)),
    )
    .reverse();
}

import type { Profile } from "../models/metadata";
import type { FormRef } from "../models/sheet";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "./catalog";
import { offeredAttributes } from "./combos";
import { deadlineOf, expectedAttributes } from "./completeness";
import { type Day, daysBetween } from "./days";
import { formAccess } from "./form-access";
import {
  type Period,
  periodContaining,
  periodOf,
  shiftPeriod,
} from "./periods";
import { formKey, queueId } from "./sheet";

/** What a user's own facility has still to report. */

const PERIODS_BACK = 3;

export interface DueForm {
  form: FormRef;
  dataSet: PeriodicDataSet;
  reopened: boolean;
  /** 0 on the last day that is on time, and negative after it. */
  daysLeft: number;
  /** Absent if it never locks. */
  daysToLock?: number;
}

export const formId = (form: FormRef): string => queueId(form, formKey(form));

/** The latest periods that have ended, oldest first, leaving out the `skip` newest. */
export function endedPeriods(
  { periodType }: PeriodicDataSet,
  today: Day,
  count: number,
  skip = 0,
): Period[] {
  const first = shiftPeriod(periodContaining(periodType, today), -count - skip);
  return Array.from({ length: count }, (_, at) => shiftPeriod(first, at));
}

function expectedLately(
  catalog: Catalog,
  profile: Profile,
  today: Day,
): FormRef[] {
  return profile.organisationUnits
    .flatMap((id) => catalog.organisationUnits.get(id) ?? [])
    .flatMap((unit) =>
      unit.dataSets.flatMap((id) => {
        const dataSet = catalog.dataSets.get(id);
        const combo = catalog.categoryCombos.get(dataSet?.categoryCombo ?? "");
        if (!isPeriodic(dataSet) || !combo) return [];
        return endedPeriods(dataSet, today, PERIODS_BACK).flatMap((period) => {
          const offered = offeredAttributes(combo, unit, period);
          return expectedAttributes(catalog, dataSet, unit, period)
            .filter((each) => offered.includes(each))
            .map((each) => ({
              dataSet: id,
              unit: unit.id,
              period: period.id,
              attribute: each.id,
            }));
        });
      }),
    );
}

/** Reopened forms, then those that can still be on time, then the late; each nearest its deadline first. */
function byUrgency(a: DueForm, b: DueForm): number {
  return (
    Number(b.reopened) - Number(a.reopened) ||
    Number(a.daysLeft < 0) - Number(b.daysLeft < 0) ||
    Math.abs(a.daysLeft) - Math.abs(b.daysLeft)
  );
}

/** The recent and the reopened forms that the user can edit today, whether completed or not. */
export function formsToReport(
  catalog: Catalog,
  profile: Profile,
  reopened: FormRef[],
  today: Day,
): DueForm[] {
  const reopenedIds = new Set(reopened.map(formId));
  const others = expectedLately(catalog, profile, today).filter(
    (form) => !reopenedIds.has(formId(form)),
  );
  return [...reopened, ...others]
    .flatMap((form): DueForm | [] => {
      const dataSet = catalog.dataSets.get(form.dataSet);
      if (!isPeriodic(dataSet)) return [];
      const period = periodOf(form.period);
      const unit = catalog.organisationUnits.get(form.unit);
      const access = formAccess(dataSet, unit, period, profile, today);
      if (access.state !== "open") return [];
      return {
        form,
        dataSet,
        reopened: reopenedIds.has(formId(form)),
        daysLeft: daysBetween(today, deadlineOf(dataSet, period)),
        daysToLock: access.locksOn
          ? daysBetween(today, access.locksOn)
          : undefined,
      };
    })
    .sort(byUrgency);
}

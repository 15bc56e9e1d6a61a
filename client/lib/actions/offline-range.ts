import type { PeriodicDataSet } from "@shared/rules/catalog";
import { want } from "@shared/rules/coverage";
import type { Day } from "@shared/rules/days";

import { COVERAGE } from "@/lib/storage/account-records";
import type { Session } from "@/lib/stores/session";

import { downloadOnly } from "./sync";

/** Downloads these units and data sets from a day onwards, and keeps them up to date from now on. */
export async function fetchRange(
  { store }: Session,
  units: string[],
  dataSets: PeriodicDataSet[],
  from: Day,
): Promise<void> {
  await store.records.update(COVERAGE, (coverage) =>
    want(coverage, units, dataSets, () => from),
  );
  await downloadOnly();
}

/** For a user with too many units to keep them all: the part of the tree to keep offline. */
export async function chooseScope(
  { store }: Session,
  unit: string,
): Promise<void> {
  await store.records.update(COVERAGE, (coverage) => ({
    ...coverage,
    scope: [unit],
  }));
  await downloadOnly();
}

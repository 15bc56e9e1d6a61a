import { NO_COVERAGE, want } from "@shared/rules/coverage";
import { shiftMonths } from "@shared/rules/days";
import { assignedDataSets } from "@shared/rules/units";

/** Facts for the aggregation rules: these data values, with the last five years downloaded. */
export function factsOf(catalog, today, dataValues) {
  const values = new Map();
  for (const {
    period,
    orgUnit,
    dataElement,
    categoryOptionCombo,
    attributeOptionCombo,
    value,
  } of dataValues) {
    if (!values.has(period)) values.set(period, {});
    const digest = (values.get(period)[orgUnit] ??= {});
    (digest[dataElement] ??= []).push([
      categoryOptionCombo,
      attributeOptionCombo,
      Number(value),
      0,
    ]);
  }
  const coverage = want(
    NO_COVERAGE,
    [...catalog.organisationUnits.keys()],
    assignedDataSets(catalog),
    () => shiftMonths(today, -60),
  );
  for (const area of coverage.areas)
    for (const reach of Object.values(area.reach)) reach.from = reach.wanted;
  return {
    catalog,
    coverage,
    values,
    completions: new Map(),
    events: new Map(),
    hasEvents: () => true,
  };
}

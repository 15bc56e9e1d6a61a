import type { Area, Coverage } from "../models/coverage";
import type { DataSet, OrgUnit } from "../models/form-metadata";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "./catalog";
import { chunk, groupBy, perObject } from "./collections";
import { type Day, shiftDays, shiftMonths } from "./days";
import { formLayout } from "./form-layout";
import {
  isPeriodType,
  isYearLong,
  type Period,
  periodContaining,
  type PeriodType,
  shiftPeriod,
} from "./periods";
import { fingerprint } from "./text";
import { assignedDataSets, subtree } from "./units";

/** Plans what to download next, and answers what has been downloaded. */

export const MAX_OFFLINE_UNITS = 300;

/** A request names its units, and servers take about 8 kB of address and headers. */
const UNITS_PER_AREA = 100;

/** About 200 kB compressed if every cell is filled: 4 s of the 30 on a slow link. */
const CELLS_PER_REQUEST = 20_000;

/** Values can be entered for future periods, and have to be here when those periods start. */
export const FAR_FUTURE: Day = "2099-12-31";

export const NO_COVERAGE: Coverage = { scope: null, areas: [] };

/** The units to keep offline, or `null` while a user with too many has not chosen. */
export function offlineUnits(
  { scope }: Coverage,
  catalog: Catalog,
): OrgUnit[] | null {
  if (catalog.organisationUnits.size <= MAX_OFFLINE_UNITS)
    return [...catalog.organisationUnits.values()];
  const chosen = scope ? subtree(catalog, scope) : [];
  return chosen.length > 0 ? chosen : null;
}

const signatureOf = perObject(({ periodType, dataSetElements }: DataSet) =>
  fingerprint(
    [
      periodType,
      ...dataSetElements.map(({ dataElement }) => dataElement).sort(),
    ].join(),
  ),
);

const areasByUnit = perObject((coverage: Coverage) =>
  groupBy(
    coverage.areas.flatMap((area) =>
      area.units.map((unit) => ({ unit, area })),
    ),
    ({ unit }) => unit,
  ),
);

function areaOf(
  coverage: Coverage,
  unit: string,
  dataSet: DataSet,
): Area | undefined {
  return areasByUnit(coverage)
    .get(unit)
    ?.find(({ area }) => area.dataSets[dataSet.id] === signatureOf(dataSet))
    ?.area;
}

/** Outside what has been downloaded, no value on the phone does not mean none on the server. */
export function isDownloaded(
  coverage: Coverage,
  dataSet: DataSet,
  unit: string,
  period: Pick<Period, "start">,
): boolean {
  const from = areaOf(coverage, unit, dataSet)?.reach[dataSet.periodType]?.from;
  return from != null && from <= period.start;
}

/** Asks that these units and data sets be downloaded back to the day given for each period type. */
export function want(
  coverage: Coverage,
  units: string[],
  dataSets: PeriodicDataSet[],
  since: (type: PeriodType) => Day,
): Coverage {
  const lacking = (unit: string): PeriodicDataSet[] =>
    dataSets.filter((dataSet) => !areaOf(coverage, unit, dataSet));
  const areas = [...coverage.areas];
  for (const group of groupBy(units, (unit) =>
    lacking(unit)
      .map(({ id }) => id)
      .join(),
  ).values()) {
    const missing = lacking(group[0] ?? "");
    for (const some of missing.length > 0 ? chunk(group, UNITS_PER_AREA) : []) {
      areas.push({
        id: Math.max(0, ...areas.map(({ id }) => id)) + 1,
        units: some,
        dataSets: Object.fromEntries(
          missing.map((dataSet) => [dataSet.id, signatureOf(dataSet)]),
        ),
        reach: {},
        cursor: null,
        strain: 0,
      });
    }
  }
  const asked = new Set(units);
  const deepen = (area: Area): Area => {
    if (!area.units.some((unit) => asked.has(unit))) return area;
    const reach = { ...area.reach };
    for (const { periodType } of dataSets.filter(
      ({ id }) => id in area.dataSets,
    )) {
      const wanted = periodContaining(periodType, since(periodType)).start;
      const known = reach[periodType];
      if (!known || wanted < known.wanted)
        reach[periodType] = { from: known?.from ?? null, wanted };
    }
    return { ...area, reach };
  };
  return { ...coverage, areas: areas.map(deepen) };
}

/** Fits the plan to today's metadata: 24 months of each form, and 5 years of yearly ones. */
export function replan(
  coverage: Coverage,
  catalog: Catalog,
  today: Day,
): Coverage {
  const areas = coverage.areas.flatMap((area) => {
    const units = area.units.filter((unit) =>
      catalog.organisationUnits.has(unit),
    );
    const dataSets = Object.entries(area.dataSets).filter(([id, signature]) => {
      const dataSet = catalog.dataSets.get(id);
      return dataSet && signatureOf(dataSet) === signature;
    });
    const types = dataSets.map(([id]) => catalog.dataSets.get(id)?.periodType);
    const reach = Object.fromEntries(
      Object.entries(area.reach).filter(([type]) => types.includes(type)),
    );
    return units.length > 0 && dataSets.length > 0
      ? [{ ...area, units, reach, dataSets: Object.fromEntries(dataSets) }]
      : [];
  });
  const units = (offlineUnits(coverage, catalog) ?? []).map(({ id }) => id);
  return want(
    { ...coverage, areas },
    units,
    assignedDataSets(catalog),
    (type) => shiftMonths(today, isYearLong(type) ? -60 : -24),
  );
}

/** What one step of the download covers: the periods that lie wholly within `start`..`end`. */
export interface Slice {
  area: Area;
  dataSets: PeriodicDataSet[];
  /** The area's units, in groups small enough for one request each. */
  unitGroups: string[][];
  start: Day;
  end: Day;
}

function dataSetsOf(area: Area, catalog: Catalog): PeriodicDataSet[] {
  return Object.keys(area.dataSets)
    .map((id) => catalog.dataSets.get(id))
    .filter(isPeriodic);
}

/** How many periods of these data sets fit one request; below 1, the units have to be split. */
function periodsPerRequest(
  area: Area,
  dataSets: DataSet[],
  catalog: Catalog,
): number {
  let cells = 1;
  for (const dataSet of dataSets) {
    const reporting = area.units.filter((unit) =>
      catalog.organisationUnits.get(unit)?.dataSets.includes(dataSet.id),
    );
    cells += reporting.length * formLayout(catalog, dataSet).inputs.size;
  }
  return CELLS_PER_REQUEST / 2 ** area.strain / cells;
}

const split = ({ units }: Area, share: number): string[][] =>
  chunk(units, Math.max(1, Math.floor(units.length * Math.min(share, 1))));

/** The slices still to download, newest first. */
export function backlog(
  coverage: Coverage,
  catalog: Catalog,
  today: Day,
): Slice[] {
  const slices: Slice[] = [];
  for (const area of coverage.areas) {
    for (const [type, { from, wanted }] of Object.entries(area.reach)) {
      if (!isPeriodType(type) || (from !== null && from <= wanted)) continue;
      const dataSets = dataSetsOf(area, catalog).filter(
        ({ periodType }) => periodType === type,
      );
      const fits = periodsPerRequest(area, dataSets, catalog);
      const unitGroups = split(area, fits);
      for (let reached = from; reached === null || reached > wanted;) {
        const newest = periodContaining(
          type,
          reached === null ? today : shiftDays(reached, -1),
        );
        let oldest = newest;
        for (let taken = 2; taken <= fits && oldest.start > wanted; taken += 1)
          oldest = shiftPeriod(oldest, -1);
        slices.push({
          area,
          dataSets,
          unitGroups,
          start: oldest.start,
          end: reached === null ? FAR_FUTURE : newest.end,
        });
        reached = oldest.start;
      }
    }
  }
  return slices.sort((a, b) => (a.end > b.end ? -1 : Number(a.end < b.end)));
}

/** All that an area has downloaded, for fetching what changed in the `days` since. */
export function downloadedSlice(
  area: Area,
  catalog: Catalog,
  days: number,
): Slice | null {
  const [start] = Object.values(area.reach)
    .flatMap(({ from }) => from ?? [])
    .sort();
  if (!start) return null;
  const dataSets = dataSetsOf(area, catalog);
  // Facilities fill in a month's forms over about ten days.
  const changedPeriods = Math.max(days / 10, 1 / 64);
  const unitGroups = split(
    area,
    periodsPerRequest(area, dataSets, catalog) / changedPeriods,
  );
  return { area, dataSets, unitGroups, start, end: FAR_FUTURE };
}

export function changeArea(
  coverage: Coverage,
  id: number,
  change: (area: Area) => Area,
): Coverage {
  return {
    ...coverage,
    areas: coverage.areas.map((area) => (area.id === id ? change(area) : area)),
  };
}

/** Records a slice of the backlog as downloaded, at the server's time `at`. */
export function withSlice(
  area: Area,
  { dataSets, start }: Slice,
  at: number,
): Area {
  const reach = { ...area.reach };
  for (const { periodType } of dataSets)
    reach[periodType] = {
      wanted: reach[periodType]?.wanted ?? start,
      from: start,
    };
  return { ...area, reach, cursor: area.cursor ?? at };
}

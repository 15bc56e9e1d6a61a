import type { Coverage } from "../models/coverage";
import type { OrgUnit } from "../models/form-metadata";
import type { FormKey, FormRef, Sheet } from "../models/sheet";
import type { Catalog, PeriodicDataSet } from "./catalog";
import {
  addCounts,
  countReports,
  deadlineOf,
  expectedAttributes,
  isOnTime,
  NO_REPORTS,
  type ReportCount,
} from "./completeness";
import { isDownloaded } from "./coverage";
import type { Period } from "./periods";
import { formKey } from "./sheet";
import { childrenOf } from "./units";

/** One data set's reports, as units by periods. */

export type ReportState =
  "onTime" | "late" | "started" | "missing" | "notExpected" | "notDownloaded";

/** One period's completions, and the forms that hold a value, by unit id. */
export interface PeriodProgress {
  completions: Record<string, Sheet["completions"]>;
  started: Record<string, FormKey[]>;
}

export interface ExpectedReport {
  form: FormRef;
  state: ReportState;
}

export interface GridCell {
  period: Period;
  /** On a total, only `notDownloaded` and `notExpected` mean anything: there is then no rate. */
  state: ReportState;
  count: ReportCount;
  /** One for each attribute combo; none on a total. */
  reports: ExpectedReport[];
}

export interface GridRow {
  unit: OrgUnit;
  /** A total is of the unit and all below it. */
  kind: "total" | "unit";
  cells: GridCell[];
}

export interface GridSource {
  catalog: Catalog;
  coverage: Coverage;
  dataSet: PeriodicDataSet;
  periods: Period[];
  progress: ReadonlyMap<string, PeriodProgress>;
}

export const isOutstanding = ({ state }: { state: ReportState }): boolean =>
  state === "missing" || state === "started";

function combined(parts: { state: ReportState }[]): ReportState {
  const states = new Set(parts.map(({ state }) => state));
  states.delete("notExpected");
  if (states.has("notDownloaded")) return "notDownloaded";
  if (states.size <= 1) return [...states][0] ?? "notExpected";
  return parts.some(isOutstanding) ? "started" : "late";
}

function unitCell(
  { catalog, coverage, dataSet, progress }: GridSource,
  unit: OrgUnit,
  period: Period,
  deadline: string,
): GridCell {
  const { completions = {}, started = {} } = progress.get(period.id) ?? {};
  function stateOf(key: FormKey): ReportState {
    const completion = completions[unit.id]?.[key];
    if (completion?.completed)
      return isOnTime(completion, deadline) ? "onTime" : "late";
    if (!isDownloaded(coverage, dataSet, unit.id, period))
      return "notDownloaded";
    return started[unit.id]?.includes(key) ? "started" : "missing";
  }
  const reports = expectedAttributes(catalog, dataSet, unit, period).map(
    ({ id }) => {
      const form = {
        dataSet: dataSet.id,
        attribute: id,
        unit: unit.id,
        period: period.id,
      };
      return { form, state: stateOf(formKey(form)) };
    },
  );
  return {
    period,
    reports,
    state: combined(reports),
    count: countReports(catalog, dataSet, [unit], period, completions),
  };
}

/** Each unit's total, then its own reports, then its children's. Branches that report nothing are left out. */
export function completenessGrid(
  source: GridSource,
  roots: OrgUnit[],
): GridRow[] {
  const { catalog, dataSet, periods } = source;
  const columns = periods.map((period) => ({
    period,
    deadline: deadlineOf(dataSet, period),
  }));

  function rowsOf(unit: OrgUnit): GridRow[] {
    const own: GridRow[] = unit.dataSets.includes(dataSet.id)
      ? [
          {
            unit,
            kind: "unit",
            cells: columns.map(({ period, deadline }) =>
              unitCell(source, unit, period, deadline),
            ),
          },
        ]
      : [];
    const branches = childrenOf(catalog, unit.id)
      .map(rowsOf)
      .filter((rows) => rows.length > 0);
    if (branches.length === 0) return own;
    // Facilities come before sub-districts, so that each lies under the total that it belongs to.
    const below = [
      ...branches.filter((rows) => rows.length === 1),
      ...branches.filter((rows) => rows.length > 1),
    ];
    const parts = [...own, ...below.flatMap((rows) => rows[0] ?? [])];
    const cells = periods.map((period, at): GridCell => {
      const column = parts.flatMap((row) => row.cells[at] ?? []);
      return {
        period,
        reports: [],
        state: combined(column),
        count: column.map(({ count }) => count).reduce(addCounts, NO_REPORTS),
      };
    });
    return [{ unit, kind: "total", cells }, ...own, ...below.flat()];
  }
  return roots.flatMap(rowsOf);
}

/** The units that owe a report, under their totals. */
export function onlyOutstanding(rows: GridRow[]): GridRow[] {
  const owing = rows.filter(({ cells }) =>
    cells.some(({ reports }) => reports.some(isOutstanding)),
  );
  const kept = new Set(owing);
  return rows.filter((row) =>
    row.kind === "total"
      ? owing.some(({ unit }) => unit.path.startsWith(row.unit.path))
      : kept.has(row),
  );
}

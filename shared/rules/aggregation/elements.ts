import type { Catalog, PeriodicDataSet } from "../catalog";
import { groupBy, perObject } from "../collections";
import type { Span } from "../combos";
import { isDownloaded } from "../coverage";
import { type Period, parsePeriod } from "../periods";
import { assignedDataSets } from "../units";
import { isNumericType } from "../value-types";
import {
  combineDownloaded,
  type Downloaded,
  type Figure,
  unitsUnder,
  type ValueFacts,
} from "./facts";
import { type Method, methodNamed, type Reading } from "./methods";
import { periodsOver } from "./time";

/** An element, over all its combos and attribute combos unless one is named. */
export interface Operand {
  element: string;
  combo?: string;
  attribute?: string;
}

/** Some units with all below them, over some days. A `Period` is a span. */
export interface Scope {
  units: readonly string[];
  span: Span;
}

const holders = perObject((catalog: Catalog) =>
  groupBy(
    assignedDataSets(catalog).flatMap((dataSet) =>
      dataSet.dataSetElements.map(({ dataElement }) => ({
        dataElement,
        dataSet,
      })),
    ),
    ({ dataElement }) => dataElement,
  ),
);

/** The user's data sets that collect an element. */
export function dataSetsHolding(
  catalog: Catalog,
  element: string,
): PeriodicDataSet[] {
  return (holders(catalog).get(element) ?? []).map(({ dataSet }) => dataSet);
}

/** Why the phone can have no figure for an element. */
export type ElementProblem = "notOnPhone" | "notNumeric" | "aggregationType";

export function elementProblem(
  catalog: Catalog,
  id: string,
): ElementProblem | null {
  const element = catalog.dataElements.get(id);
  if (!element || !holders(catalog).has(id)) return "notOnPhone";
  const { valueType, aggregationType } = element;
  const isYesNo = valueType === "BOOLEAN" || valueType === "TRUE_ONLY";
  if (!isNumericType(valueType) && !isYesNo) return "notNumeric";
  return methodNamed(aggregationType) ? null : "aggregationType";
}

export function methodOf(catalog: Catalog, id: string): Method | undefined {
  const element = catalog.dataElements.get(id);
  return element && !elementProblem(catalog, id)
    ? methodNamed(element.aggregationType)
    : undefined;
}

/** Whether these data sets are on the phone, at each unit in scope that reports them. */
export function downloadedFor(
  { catalog, coverage }: Pick<ValueFacts, "catalog" | "coverage">,
  dataSets: PeriodicDataSet[],
  { units, span }: Scope,
  takes: Method["takes"],
): Downloaded {
  const parts = new Set<Downloaded>();
  for (const dataSet of dataSets) {
    const periods = periodsOver(dataSet.periodType, span).filter((period) =>
      takes(period, span),
    );
    const ends = [...periods.slice(0, 1), ...periods.slice(1).slice(-1)];
    for (const unit of unitsUnder(catalog, units)) {
      if (!unit.dataSets.includes(dataSet.id)) continue;
      for (const period of ends)
        parts.add(
          isDownloaded(coverage, dataSet, unit.id, period) ? "all" : "none",
        );
    }
  }
  return combineDownloaded(parts);
}

/** A stored value that counts towards a figure; with no number, one that was deleted. */
export interface Source {
  period: Period;
  unit: string;
  combo: string;
  attribute: string;
  number: number | null;
  unsent: boolean;
}

export function sourcesOf(
  { catalog, values }: ValueFacts,
  operand: Operand,
  { units, span }: Scope,
): Source[] {
  const method = methodOf(catalog, operand.element);
  const inScope = unitsUnder(catalog, units);
  const sources: Source[] = [];
  for (const [id, byUnit] of values) {
    const period = parsePeriod(id);
    if (!period || !method?.takes(period, span)) continue;
    for (const { id: unit } of inScope) {
      const cells = byUnit[unit]?.[operand.element] ?? [];
      for (const [combo, attribute, number, flag] of cells) {
        if (operand.combo && operand.combo !== combo) continue;
        if (operand.attribute && operand.attribute !== attribute) continue;
        const unsent = flag === 1;
        sources.push({ period, unit, combo, attribute, number, unsent });
      }
    }
  }
  return sources;
}

/** An element rolled up over units and time by its aggregation type. */
export function elementFigure(
  facts: ValueFacts,
  operand: Operand,
  scope: Scope,
): Figure {
  const method = methodOf(facts.catalog, operand.element);
  if (!method) return { value: null, downloaded: "none", unsent: [] };
  const readings: Reading[] = [];
  const unsent: string[] = [];
  for (const source of sourcesOf(facts, operand, scope)) {
    const { period, unit, combo, attribute, number } = source;
    const line = `${unit}.${combo}.${attribute}`;
    if (number !== null) readings.push({ line, period, number });
    if (source.unsent) unsent.push(`${period.id}.${operand.element}.${line}`);
  }
  const dataSets = dataSetsHolding(facts.catalog, operand.element);
  return {
    value: readings.length > 0 ? method.combine(readings, scope.span) : null,
    downloaded: downloadedFor(facts, dataSets, scope, method.takes),
    unsent,
  };
}

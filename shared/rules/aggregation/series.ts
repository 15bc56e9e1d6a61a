import type { Series } from "../../models/chart";
import type { Indicator } from "../../models/chart-metadata";
import type { Sheet } from "../../models/sheet";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "../catalog";
import { perObject, unique } from "../collections";
import {
  addCounts,
  countReports,
  NO_REPORTS,
  type ReportCount,
  reportFigure,
} from "../completeness";
import { isDownloaded } from "../coverage";
import type { Day } from "../days";
import {
  evaluateFormula,
  type Formula,
  isReportMetric,
  parseFormula,
  type Reference,
} from "../formula";
import { downloadedFor, elementFigure, type Scope } from "./elements";
import {
  combineDownloaded,
  type Figure,
  unitsUnder,
  type ValueFacts,
} from "./facts";
import { belongsTo, lengthOf, periodsOver } from "./time";

export interface CountedEvent {
  id: string;
  unit: string;
  date: Day;
  unsent: boolean;
  /** Only the answers that some series splits by. */
  answers: Record<string, string | undefined>;
}

export interface Facts extends ValueFacts {
  /** By period id, then unit id. */
  completions: ReadonlyMap<string, Record<string, Sheet["completions"]>>;
  /** By program id. */
  events: ReadonlyMap<string, CountedEvent[]>;
  hasEvents(program: string, unit: string, from: Day): boolean;
}

export interface SeriesFigure extends Figure {
  ratio?: { numerator: number | null; denominator: number | null };
}

const UNKNOWN: Figure = { value: null, downloaded: "none", unsent: [] };

export const formulasOf = perObject(
  (indicator: Indicator): [Formula, Formula] => [
    parseFormula(indicator.numerator),
    parseFormula(indicator.denominator),
  ],
);

/** Counts only what was downloaded, so that an unknown report is never taken for a missing one. */
export function reportsIn(
  facts: Facts,
  dataSet: PeriodicDataSet,
  { units, span }: Scope,
): ReportCount {
  const { catalog, coverage, completions } = facts;
  return periodsOver(dataSet.periodType, span)
    .filter((period) => belongsTo(period, span))
    .map((period) => {
      const known = unitsUnder(catalog, units).filter(({ id }) =>
        isDownloaded(coverage, dataSet, id, period),
      );
      return countReports(
        catalog,
        dataSet,
        known,
        period,
        completions.get(period.id) ?? {},
      );
    })
    .reduce(addCounts, NO_REPORTS);
}

function reportsFigure(
  facts: Facts,
  id: string,
  metric: string,
  scope: Scope,
): SeriesFigure {
  const dataSet = facts.catalog.dataSets.get(id);
  if (!isPeriodic(dataSet) || !isReportMetric(metric)) return UNKNOWN;
  const count = reportsIn(facts, dataSet, scope);
  const numerator = metric.endsWith("ON_TIME") ? count.onTime : count.completed;
  const place = `${id}.${scope.units.join()}.${scope.span.start}`;
  return {
    value: count.expected > 0 ? reportFigure(count, metric) : null,
    downloaded: downloadedFor(facts, [dataSet], scope, belongsTo),
    unsent: Array.from({ length: count.unsent }, (_, at) => `${place}.${at}`),
    ratio: metric.includes("RATE")
      ? { numerator, denominator: count.expected }
      : undefined,
  };
}

/** Each side is rolled up first, then divided. A rate of half-downloaded sides would be wrong, so it is a gap. */
function indicatorFigure(facts: Facts, id: string, scope: Scope): SeriesFigure {
  const indicator = facts.catalog.indicators.get(id);
  if (!indicator) return UNKNOWN;
  const days = lengthOf(scope.span);
  const parts: Figure[] = [];
  const lookup = (reference: Reference): number | null => {
    if (reference.kind === "days") return days;
    if (reference.kind === "constant")
      return facts.catalog.constants.get(reference.id)?.value ?? null;
    const part =
      reference.kind === "value"
        ? elementFigure(facts, reference, scope)
        : reportsFigure(facts, reference.dataSet, reference.metric, scope);
    parts.push(part);
    return part.value;
  };
  const [numerator = null, denominator = null] = formulasOf(indicator).map(
    (formula) => evaluateFormula(formula, lookup),
  );
  const downloaded = combineDownloaded(parts.map((part) => part.downloaded));
  const factor =
    (indicator.indicatorType?.factor ?? 1) *
    (indicator.annualized ? 365 / days : 1);
  return {
    value:
      downloaded === "all" && numerator !== null && denominator
        ? (numerator * factor) / denominator
        : null,
    downloaded,
    unsent: unique(parts.flatMap(({ unsent }) => unsent)),
    ratio: { numerator, denominator },
  };
}

/** With no event at all there is a gap; with none of the chosen answer, 0. */
function eventsFigure(
  facts: Facts,
  { id, answer }: Extract<Series, { kind: "events" }>,
  { units, span }: Scope,
): Figure {
  const inScope = unitsUnder(facts.catalog, units);
  const ids = new Set(inScope.map((unit) => unit.id));
  const all = (facts.events.get(id) ?? []).filter(
    ({ unit, date }) => date >= span.start && date <= span.end && ids.has(unit),
  );
  const counted = answer
    ? all.filter(({ answers }) => answers[answer.element] === answer.code)
    : all;
  return {
    value: all.length > 0 ? counted.length : null,
    downloaded: combineDownloaded(
      inScope
        .filter((unit) => unit.programs.includes(id))
        .map((unit) =>
          facts.hasEvents(id, unit.id, span.start) ? "all" : "none",
        ),
    ),
    unsent: counted.filter(({ unsent }) => unsent).map((event) => event.id),
  };
}

export function seriesFigure(
  facts: Facts,
  series: Series,
  scope: Scope,
): SeriesFigure {
  switch (series.kind) {
    case "element":
      return elementFigure(
        facts,
        { element: series.id, combo: series.combo },
        scope,
      );
    case "indicator":
      return indicatorFigure(facts, series.id, scope);
    case "reports":
      return reportsFigure(facts, series.id, series.metric, scope);
    case "events":
      return eventsFigure(facts, series, scope);
  }
}

/** The values that a series reads; of an indicator, those in its first `sides` formulas. */
export function operandsOf(
  catalog: Catalog,
  series: Series,
  sides = 2,
): Extract<Reference, { kind: "value" }>[] {
  if (series.kind === "element")
    return [{ kind: "value", element: series.id, combo: series.combo }];
  const indicator =
    series.kind === "indicator" && catalog.indicators.get(series.id);
  return (indicator ? formulasOf(indicator).slice(0, sides) : [])
    .flatMap(({ references }) => references)
    .filter((reference) => reference.kind === "value");
}

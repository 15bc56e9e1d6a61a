import type { Card, Filters, Lack, Series } from "../../models/chart";
import {
  dataSetsHolding,
  elementProblem,
  type Scope,
} from "../aggregation/elements";
import { combineDownloaded } from "../aggregation/facts";
import {
  type Facts,
  formulasOf,
  operandsOf,
  reportsIn,
  type SeriesFigure,
  seriesFigure,
} from "../aggregation/series";
import {
  type Catalog,
  isPeriodic,
  nameOf,
  type PeriodicDataSet,
} from "../catalog";
import { unique } from "../collections";
import { addCounts, NO_REPORTS, type ReportCount } from "../completeness";
import type { Span } from "../combos";
import { type Day, shiftDays } from "../days";
import { periodContaining } from "../periods";
import { childUnits, topUnits } from "./boards";
import { periodsOfRange, resolvePeriods, spanOf } from "./ranges";

export interface Point extends Scope {
  /** Its place among the card's series. */
  series: number;
  figure: SeriesFigure;
}

export interface CardFigures {
  /** The units and days that the whole card covers. */
  scope: Scope;
  /** One row for each place on the axis, and in it one point for each line. */
  rows: Point[][];
  reports: ReportCount;
  unsent: number;
}

function lacksOf(catalog: Catalog, series: Series): Lack[] {
  const kinds = {
    element: "dataElements",
    indicator: "indicators",
    reports: "dataSets",
    events: "programs",
  } as const;
  if (!catalog[kinds[series.kind]].has(series.id))
    return [{ kind: "notOnPhone", what: series.id }];
  const indicator =
    series.kind === "indicator" && catalog.indicators.get(series.id);
  const formulas = indicator ? formulasOf(indicator) : [];
  return [
    ...formulas
      .flatMap(({ unsupported }) => unsupported)
      .map((what): Lack => ({ kind: "formula", what })),
    ...unique(
      operandsOf(catalog, series).map(({ element }) => element),
    ).flatMap((id) => {
      const kind = elementProblem(catalog, id);
      return kind
        ? {
            kind,
            what:
              catalog.dataElements.has(id) || !indicator
                ? nameOf(catalog, id)
                : indicator.displayName,
          }
        : [];
    }),
  ];
}

/** The forms that a series is reported on; for an indicator, those of its numerator. */
export function dataSetsBehind(
  catalog: Catalog,
  series: Series,
): PeriodicDataSet[] {
  if (series.kind === "reports")
    return [catalog.dataSets.get(series.id)].filter(isPeriodic);
  return unique(
    operandsOf(catalog, series, 1).flatMap(({ element }) =>
      dataSetsHolding(catalog, element),
    ),
  );
}

function unitsFor(catalog: Catalog, card: Card, { unit }: Filters): string[] {
  const chosen =
    unit && catalog.organisationUnits.has(unit) ? [unit] : undefined;
  if (!chosen && card.units) return card.units;
  const roots = chosen ?? topUnits(catalog);
  const compares =
    card.splitUnits && (card.over === "units" || (card.units?.length ?? 0) > 1);
  const children =
    compares && roots.length === 1 ? childUnits(catalog, roots) : [];
  return children.length > 0 ? children : roots;
}

/** A gap stays a gap, and a total that follows an incomplete one is incomplete too. */
function accumulate(rows: Point[][]): Point[][] {
  return rows.map((row, at) =>
    row.map((point, line) => {
      const sofar = rows
        .slice(0, at + 1)
        .flatMap((each) => each[line]?.figure ?? []);
      const total = sofar.reduce((sum, { value }) => sum + (value ?? 0), 0);
      const figure = {
        value: point.figure.value === null ? null : total,
        downloaded: combineDownloaded(
          sofar.map(({ downloaded }) => downloaded),
        ),
        unsent: sofar.flatMap(({ unsent }) => unsent),
      };
      return { ...point, figure };
    }),
  );
}

/** The reports that were due by today. */
function reportsBehind(
  facts: Facts,
  card: Card,
  { units, span }: Scope,
  today: Day,
): ReportCount {
  return unique(
    card.series.flatMap((series) => dataSetsBehind(facts.catalog, series)),
  )
    .map((dataSet) => {
      const due = shiftDays(
        periodContaining(dataSet.periodType, today).start,
        -1,
      );
      return reportsIn(facts, dataSet, {
        units,
        span: { start: span.start, end: span.end < due ? span.end : due },
      });
    })
    .reduce(addCounts, NO_REPORTS);
}

/** A card's figures under the filters, or what keeps the phone from computing them. */
export function computeCard(
  facts: Facts,
  card: Card,
  filters: Filters,
  today: Day,
): CardFigures | { lacks: Lack[] } {
  const { catalog } = facts;
  const lacks = [
    ...(card.lacks ?? []),
    ...card.series.flatMap((series) => lacksOf(catalog, series)),
  ];
  const asked = filters.range
    ? periodsOfRange(filters.range, today)
    : card.periods.flatMap((what) => {
        const resolved = resolvePeriods(what, today);
        if (!resolved) lacks.push({ kind: "periods", what });
        return resolved ?? [];
      });
  const periods = [
    ...new Map(asked.map((period) => [period.id, period])).values(),
  ]
    .filter(({ start }) => !card.splitPeriods || start <= today)
    .sort((a, b) => (a.start < b.start ? -1 : Number(a.start > b.start)));
  const together = spanOf(periods);
  const spans: Span[] = card.splitPeriods
    ? periods
    : together
      ? [together]
      : [];
  const units = unitsFor(catalog, card, filters);
  if (units.length === 0) lacks.push({ kind: "units" });
  if (spans.length === 0 && lacks.length === 0) lacks.push({ kind: "periods" });
  if (lacks.length > 0) return { lacks };

  const groups = card.splitUnits ? units.map((unit) => [unit]) : [units];
  const grid: Scope[][] =
    card.over === "periods"
      ? spans.map((span) => groups.map((group) => ({ units: group, span })))
      : groups.map((group) => spans.map((span) => ({ units: group, span })));
  const rows = grid.map((scopes) =>
    card.series.flatMap((each, series) =>
      scopes.map((scope) => ({
        ...scope,
        series,
        figure: seriesFigure(facts, each, scope),
      })),
    ),
  );
  const end =
    spans
      .map((span) => span.end)
      .sort()
      .at(-1) ?? today;
  const scope = {
    units,
    span: together ?? { start: spans[0]?.start ?? today, end },
  };
  return {
    scope,
    rows: card.cumulative ? accumulate(rows) : rows,
    reports: reportsBehind(facts, card, scope, today),
    unsent: new Set(rows.flat().flatMap(({ figure }) => figure.unsent)).size,
  };
}

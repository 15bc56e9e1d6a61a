import type { Board, Card, ChartType, Lack, Series } from "../../models/chart";
import type { Visualization } from "../../models/chart-metadata";
import { elementProblem } from "../aggregation/elements";
import type { Catalog } from "../catalog";
import { perObject, unique } from "../collections";
import { formLayout } from "../form-layout";
import { isYearLong } from "../periods";
import { sortByName } from "../text";
import {
  assignedDataSets,
  childrenOf,
  isWithin,
  lineage,
  subtree,
  unitsReporting,
} from "../units";

/** Turns the server's dashboards, or failing those the user's forms, into cards. */

export const topUnits = (catalog: Catalog): string[] =>
  childrenOf(catalog, null).map(({ id }) => id);

export const childUnits = (
  catalog: Catalog,
  units: readonly string[],
): string[] =>
  units.flatMap((unit) => childrenOf(catalog, unit).map(({ id }) => id));

function seriesOf(
  item: Visualization["dataDimensionItems"][number],
): Series | undefined {
  const {
    dataElement,
    indicator,
    dataElementOperand: operand,
    reportingRate,
  } = item;
  if (dataElement) return { kind: "element", id: dataElement };
  if (indicator) return { kind: "indicator", id: indicator };
  if (operand?.dataElement)
    return {
      kind: "element",
      id: operand.dataElement,
      combo: operand.categoryOptionCombo,
    };
  const [id, metric = "REPORTING_RATE"] =
    (reportingRate?.dimensionItem ?? reportingRate?.id)?.split(".") ?? [];
  return id ? { kind: "reports", id, metric } : undefined;
}

/** A unit above the user's tree stands for the part of it that the user has. */
function unitsOf(catalog: Catalog, chart: Visualization): string[] {
  const tops = topUnits(catalog);
  const children = childUnits(catalog, tops);
  const named = unique([
    ...(chart.userOrganisationUnit ? tops : []),
    ...(chart.userOrganisationUnitChildren
      ? children.length > 0
        ? children
        : tops
      : []),
    ...(chart.userOrganisationUnitGrandChildren
      ? childUnits(catalog, children)
      : []),
    ...chart.organisationUnits.flatMap((id) =>
      catalog.organisationUnits.has(id)
        ? id
        : childrenOf(catalog, null)
            .filter((top) => isWithin(top, id))
            .map((top) => top.id),
    ),
  ]);
  const bounds =
    named.length + chart.organisationUnits.length > 0 ? named : tops;
  const levels = chart.organisationUnitLevels;
  if (levels.length === 0) return bounds;
  const atLevel = subtree(catalog, bounds).filter((unit) =>
    levels.includes(lineage(unit).length),
  );
  return atLevel.length > 0 ? sortByName(atLevel).map(({ id }) => id) : bounds;
}

function typeOf({ type }: Visualization): ChartType {
  if (/^(STACKED_)?(COLUMN|BAR)$/.test(type)) return "bar";
  return /^(LINE|AREA|STACKED_AREA)$/.test(type) ? "line" : "table";
}

export function cardOf(catalog: Catalog, chart: Visualization): Card {
  const {
    rowDimensions: rows,
    columnDimensions: columns,
    filterDimensions: filters,
    dataDimensionItems: items,
  } = chart;
  const splitPeriods = !filters.includes("pe");
  const overUnits =
    !splitPeriods || (rows.includes("ou") && !rows.includes("pe"));
  const isForeign = [...rows, ...columns, ...filters].some(
    (name) => !["dx", "pe", "ou"].includes(name),
  );
  const byGroups =
    chart.organisationUnitGroupSetDimensions ||
    chart.dataElementGroupSetDimensions ||
    chart.itemOrganisationUnitGroups;
  const checks: [boolean, Lack][] = [
    [chart.percentStackedValues, { kind: "percentStacking" }],
    [byGroups, { kind: "groups" }],
    [
      chart.categoryDimensions ||
        chart.categoryOptionGroupSetDimensions ||
        (isForeign && !byGroups),
      { kind: "categories" },
    ],
    [chart.type.startsWith("YEAR_OVER_YEAR"), { kind: "yearOverYear" }],
    [filters.includes("dx") && items.length > 1, { kind: "summedSeries" }],
    [chart.cumulativeValues && overUnits, { kind: "cumulative" }],
    [
      chart.aggregationType !== "DEFAULT",
      { kind: "aggregationType", what: chart.aggregationType },
    ],
    ...items.map((item): [boolean, Lack] => [
      !seriesOf(item),
      { kind: "itemType", what: item.dataDimensionItemType },
    ]),
  ];
  const relative = Object.keys(chart.relativePeriods).filter(
    (name) => chart.relativePeriods[name] === true,
  );
  return {
    id: chart.id,
    title: chart.displayName,
    type: typeOf(chart),
    series: items.flatMap((item) => seriesOf(item) ?? []),
    over: overUnits ? "units" : "periods",
    periods:
      chart.rawPeriods.length > 0
        ? chart.rawPeriods
        : [...relative, ...chart.periods],
    units: unitsOf(catalog, chart),
    splitUnits: rows.includes("ou") || columns.includes("ou"),
    splitPeriods,
    cumulative: chart.cumulativeValues,
    lacks: checks.filter(([applies]) => applies).map(([, lack]) => lack),
  };
}

export const serverBoards = perObject((catalog: Catalog): Board[] =>
  sortByName(catalog.dashboards.values())
    .map(({ id, displayName, dashboardItems }) => {
      const placed = [...dashboardItems].sort((a, b) => a.y - b.y || a.x - b.x);
      const charts = unique(
        placed.map((item) =>
          catalog.visualizations.get(item.visualization ?? ""),
        ),
      );
      return {
        id,
        title: displayName,
        cards: charts.map((chart) => cardOf(catalog, chart)),
      };
    })
    .filter(({ cards }) => cards.length > 0),
);

function periodsSuiting(periodType: string): string[] {
  if (periodType.includes("Weekly")) return ["LAST_12_WEEKS", "THIS_WEEK"];
  if (periodType === "Quarterly") return ["LAST_4_QUARTERS", "THIS_QUARTER"];
  if (periodType === "Monthly" || periodType === "Daily")
    return ["LAST_12_MONTHS", "THIS_MONTH"];
  return ["LAST_3_YEARS", "THIS_YEAR"];
}

/** A card of the user's own, over periods that suit how its data is collected. */
export function ownCard(
  card: Pick<Card, "id" | "title" | "type" | "series" | "over">,
  periodType = "Monthly",
): Card {
  const splitUnits = card.over === "units";
  return {
    ...card,
    periods: periodsSuiting(periodType),
    splitUnits,
    splitPeriods: !splitUnits,
  };
}

/** One card for each form, with its first figures, and one for each program. */
export const suggestedCards = perObject((catalog: Catalog): Card[] => {
  const card = (
    id: string,
    title: string,
    series: Series[],
    periodType?: string,
  ): Card =>
    ownCard({ id, title, series, type: "bar", over: "periods" }, periodType);
  const forms = assignedDataSets(catalog)
    .filter(
      ({ periodType }) => periodType === "Yearly" || !isYearLong(periodType),
    )
    .map((dataSet) => {
      const elements = unique(
        [...formLayout(catalog, dataSet).inputs.keys()].map(
          (operand) => operand.split(".")[0],
        ),
      );
      const series = elements
        .filter((id) => !elementProblem(catalog, id))
        .slice(0, 3)
        .map((id): Series => ({ kind: "element", id }));
      return card(dataSet.id, dataSet.displayName, series, dataSet.periodType);
    });
  const programs = sortByName(catalog.programs.values())
    .filter(({ id }) => unitsReporting(catalog, id).length > 0)
    .map(({ id, displayName }) =>
      card(id, displayName, [{ kind: "events", id }]),
    );
  return [...forms, ...programs].filter(({ series }) => series.length > 0);
});

import type { Card, Series } from "@shared/models/chart";
import type { Scope } from "@shared/rules/aggregation/elements";
import {
  type Facts,
  type SeriesFigure,
  seriesFigure,
} from "@shared/rules/aggregation/series";
import { type Catalog, fieldOf, nameOf } from "@shared/rules/catalog";
import type { CardFigures, Point } from "@shared/rules/charts/figures";
import { earlierThan, isPeriod } from "@shared/rules/charts/ranges";
import { unique } from "@shared/rules/collections";
import type { Span } from "@shared/rules/combos";
import type { CsvCell } from "@shared/rules/csv";
import {
  dateToDay,
  type Day,
  formatDay,
  formatDayMonth,
  monthName,
} from "@shared/rules/days";
import { isReportMetric } from "@shared/rules/formula";
import { periodName } from "@shared/rules/periods";
import { formatNumber } from "@shared/rules/text";

import type { ChartData } from "@/constants/series-looks";
import { wording } from "@/constants/wording";

const words = wording.dashboard;

export function seriesName(catalog: Catalog, series: Series): string {
  const name = nameOf(catalog, series.id);
  if (series.kind === "indicator")
    return catalog.indicators.get(series.id)?.displayName ?? name;
  if (series.kind === "element")
    return series.combo ? `${name}, ${nameOf(catalog, series.combo)}` : name;
  if (series.kind === "reports")
    return `${name}, ${isReportMetric(series.metric) ? words.metrics[series.metric] : series.metric}`;
  const element = catalog.dataElements.get(series.answer?.element ?? "");
  if (!series.answer || !element) return words.events(name);
  const { label, options } = fieldOf(catalog, element);
  const { code } = series.answer;
  return `${label}: ${options?.find((option) => option.code === code)?.displayName ?? words.answers[code] ?? code}`;
}

export const spanName = (span: Span): string =>
  isPeriod(span)
    ? periodName(span)
    : `${formatDay(span.start)} – ${formatDay(span.end)}`;

export const unitsName = (
  catalog: Catalog,
  units: readonly string[],
): string =>
  units.length > 4
    ? words.units(units.length)
    : units.map((id) => nameOf(catalog, id)).join(", ");

function shortName(span: Span): string {
  if (!isPeriod(span) || span.type === "Daily" || span.type.includes("Weekly"))
    return formatDayMonth(span.start);
  if (span.type === "Yearly") return span.id;
  const part =
    span.type === "Quarterly"
      ? span.id.slice(4)
      : monthName(span.start).slice(0, 3);
  return `${part} ${span.start.slice(0, 4)}`;
}

function decimalsOf(catalog: Catalog, series?: Series): number {
  if (series?.kind === "indicator")
    return catalog.indicators.get(series.id)?.decimals ?? 1;
  return series?.kind === "reports" ? 1 : 2;
}

const marksOf = ({ downloaded, unsent }: SeriesFigure): string[] => [
  ...(downloaded === "all" ? [] : [words.partly]),
  ...(unsent.length > 0 ? [words.unsent] : []),
];

/** `104 (unsent)`, `No data`, `Not downloaded`. */
export function figureText(
  catalog: Catalog,
  series: Series | undefined,
  figure: SeriesFigure,
): string {
  if (figure.value === null)
    return figure.downloaded === "all" ? words.gap : words.notDownloaded;
  const marks = marksOf(figure).join(", ");
  return (
    formatNumber(figure.value, decimalsOf(catalog, series)) +
    (marks && ` (${marks})`)
  );
}

/** A figure's parts, and its change from the period before and from a year before. */
export function figureDetails(
  facts: Facts,
  series: Series,
  scope: Scope,
): string[] {
  const { value, ratio, downloaded } = seriesFigure(facts, series, scope);
  if (downloaded !== "all") return [];
  const text = (number: number | null): string =>
    number === null ? "–" : formatNumber(number, 2);
  const changes = unique(Object.values(earlierThan(scope.span))).flatMap(
    (span) => {
      if (value === null) return [];
      const before = seriesFigure(facts, series, { units: scope.units, span });
      if (before.value === null || before.downloaded !== "all")
        return words.noComparison(periodName(span));
      const amount = formatNumber(
        Math.abs(value - before.value),
        decimalsOf(facts.catalog, series),
      );
      return words.change(
        `${value < before.value ? "−" : "+"}${amount}`,
        periodName(span),
      );
    },
  );
  return [
    ...(ratio
      ? [words.ratio(text(ratio.numerator), text(ratio.denominator))]
      : []),
    ...changes,
  ];
}

export function chartData(
  catalog: Catalog,
  card: Card,
  { rows }: CardFigures,
  today: Day,
): ChartData {
  const overTime = card.over === "periods";
  const [first = []] = rows;
  const across = ({ units, span }: Point): string =>
    overTime ? unitsName(catalog, units) : spanName(span);
  const lines = first.map((point) => {
    const series = card.series[point.series];
    const name = series ? seriesName(catalog, series) : "";
    if (first.length === card.series.length) return name;
    return card.series.length === 1
      ? across(point)
      : `${name}, ${across(point)}`;
  });
  const columns = rows.flatMap((row) => {
    const [head] = row;
    if (!head) return [];
    const name = overTime
      ? spanName(head.span)
      : unitsName(catalog, head.units);
    return {
      name,
      short: overTime ? shortName(head.span) : name,
      running: overTime && head.span.end >= today,
      incomplete: row.some(({ figure }) => figure.downloaded !== "all"),
      cells: row.map(({ series, figure }) => {
        const spoken = figureText(catalog, card.series[series], figure);
        return {
          value: figure.value,
          spoken,
          text: spoken === words.gap ? "–" : spoken,
        };
      }),
    };
  });
  return { lines, columns };
}

/** `32 of 40 reported · synced 3 Mar · 2 unsent`. */
export function basisOf(
  { reports, unsent }: CardFigures,
  lastSync: string | null,
): string {
  return [
    reports.expected > 0 && words.reported(reports.completed, reports.expected),
    lastSync
      ? words.synced(formatDayMonth(dateToDay(new Date(lastSync))))
      : words.neverSynced,
    unsent > 0 && words.unsentCount(unsent),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function csvRows(
  card: Card,
  { lines, columns }: ChartData,
): CsvCell[][] {
  return [
    [
      card.over === "periods" ? words.period : words.unit,
      ...lines,
      words.notes,
    ],
    ...columns.map(({ name, cells, running, incomplete }) => [
      name,
      ...cells.map(({ value }) =>
        value === null ? null : Number(value.toFixed(4)),
      ),
      [running && words.running, incomplete && words.downloadKey.slice(2)]
        .filter(Boolean)
        .join("; "),
    ]),
  ];
}

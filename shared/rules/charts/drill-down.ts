import type { Series } from "../../models/chart";
import type { FormRef } from "../../models/sheet";
import {
  dataSetsHolding,
  type Scope,
  sourcesOf,
} from "../aggregation/elements";
import {
  type Facts,
  operandsOf,
  type SeriesFigure,
  seriesFigure,
} from "../aggregation/series";
import { belongsTo, periodsOver } from "../aggregation/time";
import { unique } from "../collections";
import { expectedAttributes } from "../completeness";
import { childUnits } from "./boards";
import { dataSetsBehind } from "./figures";

export interface Part {
  id: string;
  figure: SeriesFigure;
}

const ranked = (parts: Part[]): Part[] =>
  parts.sort(
    (a, b) =>
      (b.figure.value ?? -Number.MAX_VALUE) -
      (a.figure.value ?? -Number.MAX_VALUE),
  );

/** The units that make up a figure, highest first and gaps last. */
export function unitParts(
  facts: Facts,
  series: Series,
  { units, span }: Scope,
): Part[] {
  const ids = units.length > 1 ? units : childUnits(facts.catalog, units);
  return ranked(
    ids.map((id) => ({
      id,
      figure: seriesFigure(facts, series, { units: [id], span }),
    })),
  );
}

/** An element's figure by combo, when it has more than one. */
export function comboParts(facts: Facts, series: Series, scope: Scope): Part[] {
  if (series.kind !== "element" || series.combo) return [];
  const combos = unique(
    sourcesOf(facts, { element: series.id }, scope).map(({ combo }) => combo),
  );
  if (combos.length < 2) return [];
  return ranked(
    combos.map((id) => ({
      id,
      figure: seriesFigure(facts, { ...series, combo: id }, scope),
    })),
  );
}

/** The forms of the unit itself that a figure comes from, newest first, each with a cell to go to. */
export function sourceForms(
  facts: Facts,
  series: Series,
  scope: Scope,
): { form: FormRef; cell?: string }[] {
  const { catalog } = facts;
  const unit = catalog.organisationUnits.get(scope.units.join());
  if (!unit) return [];
  const expected = (
    series.kind === "reports" ? dataSetsBehind(catalog, series) : []
  ).flatMap((dataSet) =>
    periodsOver(dataSet.periodType, scope.span)
      .filter((period) => belongsTo(period, scope.span))
      .flatMap((period) =>
        expectedAttributes(catalog, dataSet, unit, period).map(({ id }) => ({
          form: {
            dataSet: dataSet.id,
            unit: unit.id,
            period: period.id,
            attribute: id,
          },
        })),
      ),
  );
  const filled = operandsOf(catalog, series).flatMap((operand) =>
    sourcesOf(facts, operand, scope).flatMap(
      ({ unit: at, period, combo, attribute }) => {
        const dataSet = dataSetsHolding(catalog, operand.element).find(
          ({ id, periodType }) =>
            periodType === period.type && unit.dataSets.includes(id),
        );
        if (at !== unit.id || !dataSet) return [];
        return {
          form: { dataSet: dataSet.id, unit: at, period: period.id, attribute },
          cell: `${operand.element}.${combo}.${attribute}`,
        };
      },
    ),
  );
  const forms = new Map(
    [...expected, ...filled]
      .reverse()
      .map((source) => [Object.values(source.form).join(), source]),
  );
  return [...forms.values()].sort((a, b) =>
    b.form.period.localeCompare(a.form.period),
  );
}

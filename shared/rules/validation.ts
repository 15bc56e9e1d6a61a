import type { ValidationRule } from "../models/form-metadata";
import type { FormRef, Sheet } from "../models/sheet";
import type { Catalog, PeriodicDataSet } from "./catalog";
import { groupBy, perObject, unique } from "./collections";
import { daysBetween } from "./days";
import {
  evaluateFormula,
  type Lookup,
  parseFormula,
  type Reference,
} from "./formula";
import { periodOf } from "./periods";
import { splitCellKey } from "./sheet";
import { lineage } from "./units";

/** The server's validation rules, run on one form. */

type Side = number | null;

const comparing =
  (holds: (left: number, right: number) => boolean) =>
  (left: Side, right: Side): boolean =>
    left === null || right === null || holds(left, right);

const OPERATORS = {
  equal_to: comparing((left, right) => left === right),
  not_equal_to: comparing((left, right) => left !== right),
  greater_than: comparing((left, right) => left > right),
  greater_than_or_equal_to: comparing((left, right) => left >= right),
  less_than: comparing((left, right) => left < right),
  less_than_or_equal_to: comparing((left, right) => left <= right),
  compulsory_pair: (left: Side, right: Side) =>
    (left === null) === (right === null),
  exclusive_pair: (left: Side, right: Side) => left === null || right === null,
};

export type Operator = keyof typeof OPERATORS;

const isOperator = (name: string): name is Operator =>
  Object.hasOwn(OPERATORS, name);

export type ValueReference = Extract<Reference, { kind: "value" }>;

/** A rule that failed or could not be run. `reads` are its values, the left side's first. */
export type Finding = { rule: ValidationRule; reads: ValueReference[] } & (
  | { outcome: "failed"; operator: Operator; left: Side; right: Side }
  /** `parts` are as the rule writes them. */
  | { outcome: "unsupported"; parts: string[] }
  /** The phone does not hold the server's values of these elements. */
  | { outcome: "lacksData"; elements: string[] }
);

export interface FormUnderCheck {
  catalog: Catalog;
  dataSet: PeriodicDataSet;
  form: FormRef;
  sheet: Pick<Sheet, "values">;
  /** Does the sheet hold the server's values of this element, which is in another form? */
  holds(element: string): boolean;
}

const parsed = perObject(({ leftSide, rightSide }: ValidationRule) => {
  const [left, right] = [
    parseFormula(leftSide.expression),
    parseFormula(rightSide.expression),
  ];
  return { left, right, references: [...left.references, ...right.references] };
});

/** Yes counts as 1 and no as 0. So that a pair rule sees it, any other text counts as 1. */
function figureOf(value: string): number {
  if (value === "false") return 0;
  return Number.isFinite(Number(value)) ? Number(value) : 1;
}

function lookupIn({ catalog, form, sheet }: FormUnderCheck): Lookup {
  const { start, end } = periodOf(form.period);
  const cells = groupBy(
    Object.entries(sheet.values).map(([key, value]) => ({
      ...splitCellKey(key),
      value,
    })),
    ({ element }) => element,
  );
  return (reference) => {
    if (reference.kind === "days") return daysBetween(start, end) + 1;
    if (reference.kind === "constant")
      return catalog.constants.get(reference.id)?.value ?? null;
    if (reference.kind === "reports") return null;
    const found = (cells.get(reference.element) ?? []).filter(
      ({ combo, attribute }) =>
        combo === (reference.combo ?? combo) &&
        attribute === (reference.attribute ?? form.attribute),
    );
    return found.length > 0
      ? found.reduce((sum, { value }) => sum + figureOf(value), 0)
      : null;
  };
}

function unsupportedIn(catalog: Catalog, rule: ValidationRule): string[] {
  const { left, right, references } = parsed(rule);
  return unique([
    ...left.unsupported,
    ...right.unsupported,
    ...references.map((each) => {
      if (each.kind === "reports") return `R{${each.dataSet}.${each.metric}}`;
      return each.kind === "constant" && !catalog.constants.has(each.id)
        ? `C{${each.id}}`
        : undefined;
    }),
  ]);
}

function appliesHere(
  rule: ValidationRule,
  { catalog, dataSet, form }: FormUnderCheck,
): boolean {
  const unit = catalog.organisationUnits.get(form.unit);
  const levels = rule.organisationUnitLevels;
  return (
    !rule.skipFormValidation &&
    (rule.periodType ?? dataSet.periodType) === dataSet.periodType &&
    (levels.length === 0 || levels.includes(unit ? lineage(unit).length : 0))
  );
}

export function checkRules(subject: FormUnderCheck): Finding[] {
  const { catalog, dataSet, holds } = subject;
  const inForm = new Set(
    dataSet.dataSetElements.map(({ dataElement }) => dataElement),
  );
  const lookup = lookupIn(subject);

  return [...catalog.validationRules.values()].flatMap((rule): Finding | [] => {
    if (!appliesHere(rule, subject)) return [];
    const formulas = parsed(rule);
    const reads = formulas.references.filter((each) => each.kind === "value");
    const read = unique(reads.map(({ element }) => element));
    if (!read.some((element) => inForm.has(element))) return [];

    const { operator } = rule;
    const parts = unsupportedIn(catalog, rule);
    if (!isOperator(operator))
      return {
        rule,
        reads,
        outcome: "unsupported",
        parts: [operator, ...parts],
      };
    if (parts.length > 0) return { rule, reads, outcome: "unsupported", parts };
    const elements = read.filter((each) => !inForm.has(each) && !holds(each));
    if (elements.length > 0)
      return { rule, reads, outcome: "lacksData", elements };

    function side(name: "left" | "right"): Side {
      const written = rule[`${name}Side`].missingValueStrategy;
      // A pair rule asks whether a side was filled in, so a blank side must stay blank.
      const strategy =
        operator.endsWith("_pair") && written === "NEVER_SKIP"
          ? undefined
          : written;
      const value = evaluateFormula(formulas[name], lookup, strategy);
      // Rounded, so that 0.1 + 0.2 equals 0.3.
      return value === null ? null : Number(value.toPrecision(14));
    }
    const [left, right] = [side("left"), side("right")];
    return OPERATORS[operator](left, right)
      ? []
      : { rule, reads, outcome: "failed", operator, left, right };
  });
}

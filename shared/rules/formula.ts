import jsep from "jsep";

import { unique } from "./collections";

/** DHIS2's expressions, as validation rules and indicators write them. They are parsed, never run. */

const METRICS = [
  "REPORTING_RATE",
  "REPORTING_RATE_ON_TIME",
  "ACTUAL_REPORTS",
  "ACTUAL_REPORTS_ON_TIME",
  "EXPECTED_REPORTS",
] as const;

export type ReportMetric = (typeof METRICS)[number];

export function isReportMetric(name: string): name is ReportMetric {
  return METRICS.some((metric) => metric === name);
}

export type Reference =
  /** `#{de}`, `#{de.coc}` or `#{de.coc.aoc}`. An absent combo or attribute means all of them. */
  | { kind: "value"; element: string; combo?: string; attribute?: string }
  /** `C{id}`. */
  | { kind: "constant"; id: string }
  /** `[days]`: the length of the period. */
  | { kind: "days" }
  /** `R{dataSet.METRIC}`. */
  | { kind: "reports"; dataSet: string; metric: ReportMetric };

/** The figure behind a reference, or `null` if there is none. */
export type Lookup = (reference: Reference) => number | null;

/** Reads a reference; a missing figure counts as 0 unless the formula is asking whether it is there. */
type Read = (reference: Reference, keepNull: boolean) => number | null;
type Term = (read: Read) => number | null;

export interface Formula {
  /** Each reference once, in the order written. */
  references: Reference[];
  /** The parts that cannot be computed, as written. With any, the formula has no value. */
  unsupported: string[];
  term: Term;
}

const ID = /^[A-Za-z][A-Za-z0-9]{10}$/;
const ITEM = /[#A-Za-z]*\{[^{}]*\}|\[[A-Za-z]+\]/g;

function readReference(text: string): Reference | null {
  if (text === "[days]") return { kind: "days" };
  const [, prefix, body = ""] = /^(.*)\{(.*)\}$/.exec(text) ?? [];
  const [id = "", ...rest] = body.split(".");
  if (!ID.test(id)) return null;
  if (prefix === "C" && rest.length === 0) return { kind: "constant", id };
  const metric = rest.join(".");
  if (prefix === "R" && isReportMetric(metric))
    return { kind: "reports", dataSet: id, metric };
  const parts = rest.map((part) => (part === "*" ? undefined : part));
  const valid = parts.every((part) => part === undefined || ID.test(part));
  return prefix === "#" && valid && parts.length <= 2
    ? { kind: "value", element: id, combo: parts[0], attribute: parts[1] }
    : null;
}

const BINARY = new Map<string, (a: number, b: number) => number | boolean>([
  ["+", (a, b) => a + b],
  ["-", (a, b) => a - b],
  ["*", (a, b) => a * b],
  ["/", (a, b) => a / b],
  ["%", (a, b) => a % b],
  ["**", (a, b) => a ** b],
  ["<", (a, b) => a < b],
  ["<=", (a, b) => a <= b],
  [">", (a, b) => a > b],
  [">=", (a, b) => a >= b],
  ["==", (a, b) => a === b],
  ["!=", (a, b) => a !== b],
  ["&&", (a, b) => a !== 0 && b !== 0],
  ["||", (a, b) => a !== 0 || b !== 0],
]);

const UNARY = new Map<string, (a: number) => number>([
  ["+", (a) => a],
  ["-", (a) => -a],
  ["!", (a) => Number(a === 0)],
]);

interface Builtin {
  /** The fewest and the most arguments. */
  takes: [number, number];
  seesNull?: true;
  apply(terms: Term[], read: Read): number | null;
}

const ofNumbers =
  (compute: (...numbers: number[]) => number): Builtin["apply"] =>
  (terms, read) => {
    const numbers = terms.map((term) => term(read));
    return numbers.every((number) => number !== null)
      ? compute(...numbers)
      : null;
  };

const isPresent = (wanted: boolean): Builtin => ({
  takes: [1, 1],
  seesNull: true,
  apply: ([term], read) => Number((term?.(read) !== null) === wanted),
});

const BUILTINS = new Map<string, Builtin>(
  Object.entries({
    if: {
      takes: [3, 3],
      apply: ([test, yes, no], read) => {
        const verdict = test?.(read) ?? null;
        return verdict === null ? null : ((verdict ? yes : no)?.(read) ?? null);
      },
    },
    isNull: isPresent(false),
    isNotNull: isPresent(true),
    firstNonNull: {
      takes: [1, Infinity],
      seesNull: true,
      apply: (terms, read) =>
        terms.map((term) => term(read)).find((each) => each !== null) ?? null,
    },
    greatest: { takes: [1, Infinity], apply: ofNumbers(Math.max) },
    least: { takes: [1, Infinity], apply: ofNumbers(Math.min) },
    log10: { takes: [1, 1], apply: ofNumbers(Math.log10) },
    log: {
      takes: [1, 2],
      apply: ofNumbers((of, base = Math.E) => Math.log(of) / Math.log(base)),
    },
  } satisfies Record<string, Builtin>),
);

const NOTHING: Term = () => null;

export function parseFormula(source: string): Formula {
  const written = unique(source.match(ITEM) ?? []);
  const items = new Map(
    written.map((text, index) => [`$${index}`, readReference(text)]),
  );
  const unsupported = written.filter((text) => !readReference(text));

  function refuse(part: string): Term {
    unsupported.push(part);
    return NOTHING;
  }

  function call({ callee, arguments: given }: jsep.CallExpression): Term {
    const { type, name, property } = callee;
    if (type === "MemberExpression")
      return refuse(`.${(property as jsep.Identifier).name}()`);
    const builtin = BUILTINS.get(String(name));
    if (!builtin) return refuse(type === "Identifier" ? `${name}()` : source);
    if (given.length < builtin.takes[0] || given.length > builtin.takes[1])
      return refuse(`${name}()`);
    const terms = given.map((each) => compile(each, builtin.seesNull));
    return (read) => builtin.apply(terms, read);
  }

  function compile(expression: jsep.Expression, keepNull = false): Term {
    const node = expression as jsep.CoreExpression;
    switch (node.type) {
      case "Literal": {
        const { value } = node;
        if (typeof value === "string") return refuse(node.raw);
        return () => (value === null ? null : Number(value));
      }
      case "Identifier": {
        const reference = items.get(node.name);
        if (reference === undefined) return refuse(node.name);
        return reference ? (read) => read(reference, keepNull) : NOTHING;
      }
      case "UnaryExpression": {
        const operate = UNARY.get(node.operator);
        if (!operate) return refuse(node.operator);
        const terms = [compile(node.argument, keepNull)];
        return (read) => ofNumbers(operate)(terms, read);
      }
      case "BinaryExpression": {
        const operate = BINARY.get(node.operator);
        if (!operate) return refuse(node.operator);
        // DHIS2 reads -2^2 as -4, and jsep's tree does not tell it from (-2)^2.
        if (node.operator === "**" && node.left.type === "UnaryExpression")
          return refuse("^");
        const terms = [node.left, node.right].map((side) =>
          compile(side, keepNull),
        );
        const apply = ofNumbers((a, b) => Number(operate(a, b)));
        return (read) => apply(terms, read);
      }
      case "CallExpression":
        return call(node);
      default:
        return refuse(source);
    }
  }

  const plain = source
    .replace(ITEM, (text) => ` $${written.indexOf(text)} `)
    .replace(/\band\b/g, "&&")
    .replace(/\bor\b/g, "||")
    .replace(/\bnot\b/g, "!")
    .replaceAll("^", "**");
  let term: Term;
  try {
    term = source.includes("$") ? refuse("$") : compile(jsep(plain));
  } catch {
    term = refuse(source);
  }
  return {
    references: [...items.values()].filter((item) => item !== null),
    unsupported: unique(unsupported),
    term,
  };
}

/**
 * The formula's value. It is `null` when the strategy (one of DHIS2's missing-value strategies) skips
 * it, a part is unsupported, a constant is unknown, or the result is no number, as in 1 / 0.
 */
export function evaluateFormula(
  { term, unsupported }: Formula,
  lookup: Lookup,
  strategy = "SKIP_IF_ALL_VALUES_MISSING",
): number | null {
  if (unsupported.length > 0) return null;
  let [found, missing] = [0, 0];
  const value = term((reference, keepNull) => {
    const figure = lookup(reference);
    if (keepNull || reference.kind === "constant" || reference.kind === "days")
      return figure;
    if (figure === null) missing += 1;
    else found += 1;
    return figure ?? 0;
  });
  const skipped =
    missing > 0 &&
    strategy !== "NEVER_SKIP" &&
    (found === 0 || strategy === "SKIP_IF_ANY_VALUE_MISSING");
  return skipped || !Number.isFinite(value) ? null : value;
}

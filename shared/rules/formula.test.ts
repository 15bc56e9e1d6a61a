import { evaluateFormula, type Lookup, parseFormula } from "./formula";

const A = "#{elementAAAA}";
const GONE = "#{elementGONE}";

const lookup: Lookup = (reference) => {
  if (reference.kind === "days") return 30;
  if (reference.kind === "reports") return 50;
  if (reference.kind === "constant")
    return reference.id === "constantTWO" ? 2 : null;
  if (reference.element !== "elementAAAA") return null;
  return reference.combo ? 4 : 10;
};

const valueOf = (source: string, strategy?: string) =>
  evaluateFormula(parseFormula(source), lookup, strategy);

test.each([
  [`${A} - #{elementAAAA.comboAAAAAA} * C{constantTWO}`, 2],
  ["#{elementAAAA.*} / [days] * 3", 1],
  ["R{dataSetAAAA.REPORTING_RATE} / 100", 0.5],
  ["1 + 2 * 3 ^ 2", 19],
  [`if(${A} > 5 and not (${A} == 7), 1, 2)`, 1],
  [`if(isNull(${GONE}), 7, 8)`, 7],
  [`firstNonNull(${GONE}, ${A})`, 10],
  [`greatest(${A}, 12) + least(1, 2) + log10(100)`, 15],
  [`${A} / 0`, null],
  [`${A} * C{constantXXX}`, null],
])("%s is %s", (source, value) => expect(valueOf(source)).toBe(value));

test.each([
  ["NEVER_SKIP", 10, 0],
  ["SKIP_IF_ALL_VALUES_MISSING", 10, null],
  ["SKIP_IF_ANY_VALUE_MISSING", null, null],
])("%s with some and with all values missing", (strategy, some, all) => {
  expect(valueOf(`${A} + ${GONE}`, strategy)).toBe(some);
  expect(valueOf(`${GONE} * C{constantTWO}`, strategy)).toBe(all);
});

test("lists each reference once", () => {
  expect(
    parseFormula(`${A}+${A}+#{elementAAAA.*.partnerAAAA}+[days]`).references,
  ).toEqual([
    { kind: "value", element: "elementAAAA" },
    { kind: "value", element: "elementAAAA", attribute: "partnerAAAA" },
    { kind: "days" },
  ]);
});

test.each([
  [
    `${A} + OUG{groupAAAAAA} + I{indicatorAA}`,
    ["OUG{groupAAAAAA}", "I{indicatorAA}"],
  ],
  [`${A}.periodOffset(-1) + stddev(${A})`, [".periodOffset()", "stddev()"]],
  ["constructor('return 1')", ["constructor()"]],
  ["1 +", ["1 +"]],
  ["", [""]],
])("names what it cannot compute in %s", (source, parts) => {
  expect(parseFormula(source).unsupported).toEqual(parts);
  expect(valueOf(source, "NEVER_SKIP")).toBeNull();
});

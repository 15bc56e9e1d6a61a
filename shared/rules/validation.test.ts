import { checkRules } from "./validation";

const [A, B, OTHER] = ["elementAAAA", "elementBBBB", "elementElse"];

function check(
  operator,
  values,
  { strategy = "SKIP_IF_ALL_VALUES_MISSING", left = `#{${A}}`, ...rest } = {},
) {
  const rule = {
    id: "rule",
    operator,
    periodType: "Monthly",
    organisationUnitLevels: [],
    leftSide: { expression: left, missingValueStrategy: strategy },
    rightSide: { expression: `#{${B}}`, missingValueStrategy: strategy },
    ...rest,
  };
  return checkRules({
    catalog: {
      validationRules: new Map([["rule", rule]]),
      constants: new Map(),
      organisationUnits: new Map([["unit", { path: "/top/unit" }]]),
    },
    dataSet: {
      periodType: "Monthly",
      dataSetElements: [{ dataElement: A }, { dataElement: B }],
    },
    form: { period: "202602", unit: "unit", attribute: "mine" },
    sheet: { values },
    holds: () => false,
  });
}

const sides = (a, b) => ({
  ...(a === null ? {} : { [`${A}.x.mine`]: String(a) }),
  ...(b === null ? {} : { [`${B}.x.mine`]: String(b) }),
});
const passes = (...given) => check(...given).length === 0;

test.each([
  ["equal_to", [false, true, false]],
  ["not_equal_to", [true, false, true]],
  ["greater_than", [false, false, true]],
  ["greater_than_or_equal_to", [false, true, true]],
  ["less_than", [true, false, false]],
  ["less_than_or_equal_to", [true, true, false]],
])("%s, with 4, 5 and 6 against 5", (operator, verdicts) => {
  expect([4, 5, 6].map((a) => passes(operator, sides(a, 5)))).toEqual(verdicts);
});

test.each([
  ["compulsory_pair", [true, false, false, true]],
  ["exclusive_pair", [true, true, true, false]],
])("%s, with neither, either and both", (operator, verdicts) => {
  const forms = [
    sides(null, null),
    sides(0, null),
    sides(null, 1),
    sides(0, 1),
  ];
  for (const strategy of ["NEVER_SKIP", "SKIP_IF_ALL_VALUES_MISSING"])
    expect(
      forms.map((values) => passes(operator, values, { strategy })),
    ).toEqual(verdicts);
});

test.each([
  ["NEVER_SKIP", [false, false]],
  ["SKIP_IF_ALL_VALUES_MISSING", [false, true]],
  ["SKIP_IF_ANY_VALUE_MISSING", [true, true]],
])("%s, with part and all of a side missing", (strategy, verdicts) => {
  const left = `#{${A}} + #{${A}.comboAbsent}`;
  expect(
    [1, null].map((a) => passes("equal_to", sides(a, 5), { strategy, left })),
  ).toEqual(verdicts);
});

test("adds an element's combos exactly, and leaves out other partners", () => {
  const values = {
    ...sides(0.1, 0.3),
    [`${A}.y.mine`]: "0.2",
    [`${A}.x.theirs`]: "9",
  };
  expect(check("not_equal_to", values)).toMatchObject([
    { outcome: "failed", left: 0.3, right: 0.3 },
  ]);
});

test.each([
  { skipFormValidation: true },
  { periodType: "Weekly" },
  { organisationUnitLevels: [1] },
])("a rule with %j does not apply", (rest) =>
  expect(check("equal_to", sides(1, 2), rest)).toEqual([]),
);

test("a rule that cannot be run is named, never passed", () => {
  expect(
    check("equal_to", sides(1, 1), {
      left: "C{constantXXX} * OUG{groupAAAAAA}",
    }),
  ).toMatchObject([
    { outcome: "unsupported", parts: ["OUG{groupAAAAAA}", "C{constantXXX}"] },
  ]);
  expect(check("equal_to", sides(1, 1), { left: `#{${OTHER}}` })).toMatchObject(
    [{ outcome: "lacksData", elements: [OTHER] }],
  );
});

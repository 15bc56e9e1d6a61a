import fc from "fast-check";

import { METADATA_KINDS } from "@shared/models/metadata";
import { digestSheet } from "@shared/rules/aggregation/facts";
import { seriesFigure } from "@shared/rules/aggregation/series";
import { belongsTo } from "@shared/rules/aggregation/time";
import { buildCatalog } from "@shared/rules/catalog";
import { computeCard } from "@shared/rules/charts/figures";
import { resolvePeriods } from "@shared/rules/charts/ranges";
import { periodOf } from "@shared/rules/periods";
import { EMPTY_SHEET } from "@shared/rules/sheet";

import { readElementFigures } from "@/lib/charts/element-figures";
import { Summaries } from "@/lib/storage/summaries";

import { factsOf } from "./support/facts";

const TYPES = {
  Cases000001: "SUM",
  Stock000001: "LAST",
  People00001: "AVERAGE_SUM_ORG_UNIT",
};
const MONTHS = ["202511", "202512", "202601", "202602", "202603", "202604"];
const unitId = (at) => `Unit000000${at}`;

/** `parents[n]` is the parent of unit n + 1. */
function catalogOf(parents) {
  const paths = [`/${unitId(0)}`];
  parents.forEach((parent, at) =>
    paths.push(`${paths[parent % (at + 1)]}/${unitId(at + 1)}`),
  );
  const raw = {
    organisationUnits: paths.map((path, at) => ({
      id: unitId(at),
      path,
      dataSets: [{ id: "Form0000001" }],
    })),
    dataElements: Object.entries(TYPES).map(([id, aggregationType]) => ({
      id,
      aggregationType,
      valueType: "INTEGER",
      categoryCombo: { id: "c" },
    })),
    dataSets: [
      {
        id: "Form0000001",
        periodType: "Monthly",
        categoryCombo: { id: "c" },
        dataSetElements: Object.keys(TYPES).map((id) => ({
          dataElement: { id },
        })),
      },
    ],
    indicators: [
      {
        id: "Coverage001",
        numerator: "#{Cases000001}",
        denominator: "#{People00001}",
        annualized: true,
        indicatorType: { factor: 100 },
      },
    ],
  };
  return buildCatalog(
    Object.fromEntries(
      Object.entries(METADATA_KINDS).map(([kind, { schema }]) => [
        kind,
        (raw[kind] ?? []).map((item) => schema.parse(item)),
      ]),
    ),
  );
}

test("a yearly population serves a month's rate, and a district's rate is a ratio of sums", () => {
  const row = (unit, period, dataElement, value) => ({
    orgUnit: unitId(unit),
    period,
    dataElement,
    value,
  });
  const facts = factsOf(catalogOf([0, 0]), "2026-04-10", [
    row(1, "2026", "People00001", "1000"),
    row(2, "2026", "People00001", "2650"),
    row(1, "202601", "Cases000001", "30"),
    row(2, "202601", "Cases000001", "1"),
  ]);
  const rate = (period) =>
    seriesFigure(
      facts,
      { kind: "indicator", id: "Coverage001" },
      { units: [unitId(0)], span: periodOf(period) },
    );
  expect(rate("202601").value).toBeCloseTo(10);
  expect(rate("202601").ratio).toEqual({ numerator: 31, denominator: 3650 });
  expect(rate("202602")).toMatchObject({ value: null, downloaded: "all" });
  expect(rate("202001")).toMatchObject({ value: null, downloaded: "none" });
});

test("events are counted by day and unit, and an answer that nobody gave is 0", () => {
  const event = (id, unit, date, result) => ({
    id,
    unit: unitId(unit),
    date,
    unsent: id === "b",
    answers: { result },
  });
  const facts = {
    ...factsOf(catalogOf([0, 0]), "2026-04-10", []),
    events: new Map([
      [
        "program",
        [
          event("a", 1, "2026-01-31", "POS"),
          event("b", 2, "2026-01-01", "NEG"),
          event("c", 1, "2026-02-01", "NEG"),
        ],
      ],
    ]),
  };
  const count = (unit, period, code) =>
    seriesFigure(
      facts,
      {
        kind: "events",
        id: "program",
        answer: code && { element: "result", code },
      },
      { units: [unitId(unit)], span: periodOf(period) },
    );
  expect(count(0, "202601")).toMatchObject({ value: 2, unsent: ["b"] });
  expect(count(0, "202601", "POS").value).toBe(1);
  expect(count(1, "202601", "NEG").value).toBe(0);
  expect(count(0, "202603").value).toBeNull();
});

test("a cumulative card keeps its gaps, and counts a unit within another once", () => {
  const row = (period, value) => ({
    orgUnit: unitId(1),
    dataElement: "Cases000001",
    period,
    value,
  });
  const facts = factsOf(catalogOf([0]), "2026-04-10", [
    row("202601", "4"),
    row("202603", "5"),
  ]);
  const card = {
    series: [{ kind: "element", id: "Cases000001" }],
    over: "periods",
    periods: ["LAST_3_MONTHS"],
    units: [unitId(0), unitId(1)],
    splitUnits: false,
    splitPeriods: true,
    cumulative: true,
  };
  const { rows } = computeCard(facts, card, {}, "2026-04-10");
  expect(rows.map(([{ figure }]) => figure.value)).toEqual([4, null, 9]);
});

test("a week counts in the one month that holds most of it", () => {
  expect(
    MONTHS.filter((month) => belongsTo(periodOf("2026W1"), periodOf(month))),
  ).toEqual(["202601"]);
  expect(
    MONTHS.filter((month) => belongsTo(periodOf("2026W9"), periodOf(month))),
  ).toEqual(["202602"]);
});

test.each([
  ["LAST_3_MONTHS", "202601 202602 202603"],
  ["last2SixMonths", "2025S1 2025S2"],
  ["QUARTERS_LAST_YEAR", "2025Q1 2025Q2 2025Q3 2025Q4"],
  ["thisYear", "2026"],
  ["THIS_FINANCIAL_YEAR", undefined],
])("the relative period %s", (name, ids) => {
  expect(
    resolvePeriods(name, "2026-04-10")
      ?.map(({ id }) => id)
      .join(" "),
  ).toBe(ids);
});

test("drafts and removed values are in no digest", () => {
  const sheet = {
    ...EMPTY_SHEET,
    removed: { "e.c.a": "4" },
    drafts: { "e.d.a": { text: "5" } },
  };
  expect(digestSheet(sheet, new Set(["e"]))).toBeUndefined();
});

/** The real summary cache, over sheets in memory. */
function storeInMemory() {
  const [sheets, stored, listeners] = [new Map(), new Map(), []];
  const documents = {
    summaryKeys: new Map(),
    doubtful: new Map(),
    disk: {
      inTurn: (work) => work(),
      get: async (keys) => keys.map((key) => stored.get(key)),
      set: async (key, text) => stored.set(key, text),
    },
    keyOf: (_, name) => name,
    subscribe: (listener) => listeners.push(listener),
    groupNames: () => [
      ...new Set([...sheets.keys()].map((name) => name.split("/")[0])),
    ],
    members: (group) =>
      [...sheets.keys()]
        .filter((name) => name.startsWith(`${group}/`))
        .map((name) => name.split("/")[1]),
    scan: async (names, visit) =>
      names.forEach((name) => visit(sheets.get(name), name)),
  };
  return {
    sheets: documents,
    sheetSummaries: new Summaries(documents, (error) => {
      throw error;
    }),
    records: { get: ({ initial }) => initial },
    write(name, key, value) {
      const { [key]: _old, ...values } = sheets.get(name)?.values ?? {};
      if (value !== null) values[key] = String(value);
      sheets.set(name, { ...EMPTY_SHEET, values });
      documents.summaryKeys.delete(name.split("/")[0]);
      listeners.forEach((listener) => listener(name));
    },
  };
}

const DAYS = {
  202511: 30,
  202512: 31,
  202601: 31,
  202602: 28,
  202603: 31,
  202604: 30,
};
const SPANS = {
  202512: ["202512"],
  202602: ["202602"],
  "2026Q1": MONTHS.slice(2, 5),
  2026: MONTHS.slice(2),
};

function naive(rows, element, months) {
  const type = TYPES[element];
  const lines = {};
  for (const row of rows) {
    const counts =
      type === "LAST" ? row.month <= months.at(-1) : months.includes(row.month);
    if (row.element === element && row.value !== null && counts)
      (lines[row.unit + row.combo] ??= []).push(row);
  }
  const add = (list, of) => list.reduce((total, each) => total + of(each), 0);
  if (Object.keys(lines).length === 0) return null;
  return add(Object.values(lines), (line) => {
    if (type === "SUM") return add(line, ({ value }) => value);
    if (type === "LAST") return line.sort((a, b) => b.month - a.month)[0].value;
    return (
      add(line, ({ value, month }) => value * DAYS[month]) /
      add(line, ({ month }) => DAYS[month])
    );
  });
}

test("cached figures match a naive calculation after every edit", async () => {
  const step = fc.record({
    unit: fc.nat(5),
    month: fc.constantFrom(...MONTHS),
    element: fc.constantFrom(...Object.keys(TYPES)),
    combo: fc.constantFrom("a", "b"),
    value: fc.option(fc.integer({ min: -5, max: 500 })),
    root: fc.nat(3),
    span: fc.constantFrom(...Object.keys(SPANS)),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(5), { minLength: 5, maxLength: 5 }),
      fc.array(step, { maxLength: 60, size: "max" }),
      async (parents, steps) => {
        const [catalog, store, rows] = [
          catalogOf(parents),
          storeInMemory(),
          new Map(),
        ];
        const isUnder = (unit, root) =>
          unit === root ||
          (unit > 0 && isUnder(parents[unit - 1] % unit, root));
        for (const each of steps) {
          const { unit, month, element, combo, value, root, span } = each;
          store.write(
            `${month}/${unitId(unit)}`,
            `${element}.${combo}.x`,
            value,
          );
          rows.set([unit, month, element, combo].join(), each);
          const operands = Object.keys(TYPES).map((id) => ({ element: id }));
          const figures = await readElementFigures(
            { catalog, store },
            {
              owner: "test",
              operands,
              unit: unitId(root),
              period: periodOf(span),
            },
          );
          const below = [...rows.values()].filter((row) =>
            isUnder(row.unit, root),
          );
          const expected = Object.keys(TYPES).map((id) =>
            naive(below, id, SPANS[span]),
          );
          expect(figures.map((figure) => figure.value)).toEqual(
            expected.map((number) =>
              number === null ? null : expect.closeTo(number, 6),
            ),
          );
        }
      },
    ),
  );
});

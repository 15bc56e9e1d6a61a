import fc from "fast-check";

import { METADATA_KINDS, type Metadata } from "../../models/metadata";
import type { FormRef, Sheet } from "../../models/sheet";
import { buildCatalog, type Catalog } from "../catalog";
import { shiftDays } from "../days";
import { periodContaining, type PeriodType } from "../periods";
import { deliveryOf, EMPTY_SHEET } from "../sheet";
import { enterValue } from "../sheet-edits";
import { mergeValues, settle } from "../sheet-sync";
import { fitsOneSms, smsSize } from "./alphabet";
import { composeSms, type SmsPlan } from "./compose";
import { readGatewayNumber, smsLink } from "./gateway";
import { markTexted, noteTexting } from "./marking";
import { readSms } from "./read";

interface Setup {
  codes: string[];
  compulsory?: number;
  periodType?: PeriodType;
  separator?: string;
  method?: string;
  rival?: string;
}

function catalogOf(setup: Setup): Catalog {
  const ids = setup.codes.map((_, at) => ({ id: `e${at}` }));
  const categoryCombo = { id: "default" };
  const wire: Record<string, unknown[]> = {
    dataElements: ids.map(({ id }) => ({
      id,
      displayName: id,
      valueType: "TEXT",
      categoryCombo,
    })),
    categoryCombos: [
      {
        id: "default",
        isDefault: true,
        categories: [{ id: "c", categoryOptions: [{ id: "o" }] }],
        categoryOptionCombos: [{ id: "d", categoryOptions: [{ id: "o" }] }],
      },
    ],
    dataSets: [
      {
        id: "set",
        periodType: setup.periodType ?? "Monthly",
        categoryCombo,
        access: { data: { write: true } },
        dataSetElements: ids.map((dataElement) => ({ dataElement })),
      },
    ],
    organisationUnits: [{ id: "u", path: "/u", dataSets: [{ id: "set" }] }],
    smsCommands: [
      { id: "rival", name: setup.rival ?? "STOCK" },
      {
        id: "anc",
        name: "ANC",
        dataset: { id: "set" },
        separator: setup.separator,
        completenessMethod: setup.method,
        smsCodes: setup.codes.map((code, at) => ({
          code,
          compulsory: at < (setup.compulsory ?? 0),
          dataElement: ids[at],
          optionId: { id: "d" },
        })),
      },
    ],
  };
  return buildCatalog(
    Object.fromEntries(
      Object.entries(METADATA_KINDS).map(([kind, { schema }]) => [
        kind,
        (wire[kind] ?? []).map((item) => schema.parse(item)),
      ]),
    ) as Metadata,
  );
}

const TODAY = "2027-01-06";
const NOW = `${TODAY}T08:00:00.000Z`;
const FORM: FormRef = {
  dataSet: "set",
  unit: "u",
  period: "202612",
  attribute: "d",
};
const keyAt = (at: number): string => `e${at}.d.d`;
const enter = (sheet: Sheet, value: string | null, at: number): Sheet =>
  enterValue(sheet, keyAt(at), {
    value,
    dataSet: "set",
    over: sheet.values[keyAt(at)] ?? null,
    at: NOW,
  });
const sheetOf = (values: (string | null)[]): Sheet =>
  values.reduce(enter, EMPTY_SHEET);
const plan = (
  setup: Setup,
  sheet: Sheet,
  form = FORM,
  units = ["u"],
): SmsPlan => composeSms(catalogOf(setup), form, sheet, units, TODAY);
const TWO = { codes: ["a.m", "a.f"] };

test("any form arrives with the same values, period and unit, or is refused first", () => {
  const number = fc.integer({ min: -5, max: 99999 }).map(String);
  const value = fc.oneof(
    { arbitrary: number, weight: 12 },
    fc.string({ minLength: 1, maxLength: 170, size: "max" }),
    fc.string({ minLength: 1, unit: "grapheme" }),
    fc.constantFrom(null, "a|b", " x", "x=y", "a b", "1\n2"),
  );
  const code = fc.oneof(
    { arbitrary: fc.stringMatching(/^[a-z]{1,3}(\.[mf])?$/), weight: 20 },
    fc.string({ maxLength: 3 }),
  );
  let split = 0;
  fc.assert(
    fc.property(
      fc.record({
        cells: fc.array(fc.tuple(code, value), { maxLength: 200, size: "max" }),
        compulsory: fc.nat(2),
        separator: fc.constantFrom(undefined, undefined, ":", ".", "ab"),
        periodType: fc.constantFrom<PeriodType>(
          "Daily",
          "Weekly",
          "BiWeekly",
          "Monthly",
          "Quarterly",
          "Yearly",
          "FinancialJuly",
        ),
        rival: fc.constantFrom("STOCK", "STOCK", "STOCK", "finance"),
        day: fc.nat(1500),
        back: fc.nat(420),
        delay: fc.nat(7),
      }),
      ({ cells, day, back, delay, ...setup }) => {
        const catalog = catalogOf({
          ...setup,
          codes: cells.map(([each]) => each),
        });
        const today = shiftDays("2026-01-01", day);
        const period = periodContaining(
          setup.periodType,
          shiftDays(today, -back),
        ).id;
        const sheet = sheetOf(cells.map(([, each]) => each));
        const { refusal, parts, leftOut } = composeSms(
          catalog,
          { ...FORM, period },
          sheet,
          ["u"],
          today,
        );
        expect(parts.length === 0).toBe(refusal !== null);
        if (refusal) return;
        if (parts.length > 9) split += 1;
        const arrived: Record<string, string> = {};
        for (const part of parts) {
          expect(fitsOneSms(part.text)).toBe(true);
          const read = readSms(
            catalog,
            part.text,
            ["u"],
            shiftDays(today, delay),
          );
          if ("fault" in read) throw new Error(read.fault);
          expect([read.dataSet.id, read.period.id, read.unit]).toEqual([
            "set",
            period,
            "u",
          ]);
          const values = Object.fromEntries(
            read.values.map((each) => [`${each.element}.d.d`, each.value]),
          );
          expect(values).toEqual(
            Object.fromEntries(
              part.values.map((each) => [each.key, each.value]),
            ),
          );
          Object.assign(arrived, values);
        }
        const expected = { ...sheet.values };
        for (const { name } of leftOut) delete expected[`${name}.d.d`];
        expect(arrived).toEqual(expected);
      },
    ),
    { numRuns: 300 },
  );
  expect(split).toBeGreaterThan(0);
});

test.each([
  ["ANC 202612 a.m=1", "202608", ["1"]],
  ["ANC 2026W5 a.m=1", "202602", ["1"]],
  ["anc 0101 1/2 a.m=1|a.f=2", "202701", ["1", "2"]],
  ["1/2 ANC 0111 a.m=1", "202612", ["1"]],
  ["ANC 2902 a.m=1|a.f=", "202603", ["1"]],
  ["ANC 0112 a.m=1|a.f=2 (1/2)", "202612", ["1", "2 (1/2)"]],
])("reads %s as DHIS2 does", (text, id, values) => {
  expect(readSms(catalogOf(TWO), text, ["u"], TODAY)).toMatchObject({
    period: { id },
    values: values.map((value) => ({ value })),
  });
});

test("builds the command and says whether it completes the form", () => {
  expect(plan(TWO, sheetOf(["1", "2"]))).toMatchObject({
    parts: [{ text: "ANC 3112 a.m=1|a.f=2" }],
    completes: true,
  });
  const all = { ...TWO, method: "ALL_DATAVALUE" };
  expect(plan(all, sheetOf(["1"])).completes).toBe(false);
  expect(plan(all, sheetOf(["1", "2"])).completes).toBe(true);
});

test("refuses what the server would misfile or reject", () => {
  const sheet = sheetOf([null, "2"]);
  expect(
    [
      plan(TWO, sheet, { ...FORM, period: "202601" }),
      plan(TWO, sheet, FORM, ["u", "v"]),
      plan(TWO, sheet, FORM, ["district"]),
      plan({ ...TWO, rival: "FINANCE" }, sheet),
      plan({ ...TWO, compulsory: 1 }, sheet),
      plan(TWO, EMPTY_SHEET),
    ].map(({ refusal }) => refusal),
  ).toEqual([
    "otherPeriod",
    "severalUnits",
    "otherUnit",
    "unclearCommand",
    "compulsory",
    "nothingUnsent",
  ]);
});

test("marks only what the message held, and texts only the rest next time", () => {
  const [part] = plan(TWO, sheetOf(["1", "2"])).parts;
  const sheet = markTexted(sheetOf(["1", "3"]), part!);
  expect(Object.values(sheet.pending).map(deliveryOf)).toEqual([
    "smsSent",
    "dirty",
  ]);
  expect(plan(TWO, sheet).parts[0]?.text).toBe("ANC 3112 a.f=3");
});

test("an SMS that arrives after a synced correction queues the correction again", () => {
  const key = keyAt(0);
  const [part] = plan(TWO, sheetOf(["12"])).parts;
  const corrected = enter(
    noteTexting(sheetOf(["12"]), FORM, part!, true, NOW),
    "21",
    0,
  );
  const synced = settle(corrected, [
    [{ key, edit: corrected.edits, value: "21" }, null],
  ]);
  const at = "2027-01-12T08:00:00.000Z";
  const after = mergeValues(synced, [[key, { value: "12", by: "clerk", at }]], {
    catalog: catalogOf(TWO),
    username: "clerk",
    now: at,
  });
  expect([after.values[key], deliveryOf(after.pending[key])]).toEqual([
    "21",
    "dirty",
  ]);
});

test("counts in the SMS alphabet", () => {
  expect(smsSize("a|é")).toEqual({ used: 4, limit: 160 });
  expect(smsSize("a|ê")).toEqual({ used: 3, limit: 70 });
});

test("reads gateway numbers and links to each platform's composer", () => {
  expect(
    ["+232 (76) 123-456", " ", "12", "12a45", "--"].map(readGatewayNumber),
  ).toEqual(["+23276123456", "", null, null, null]);
  expect(smsLink("android", "+1234", "A a=1|b=&")).toBe(
    "sms:+1234?body=A%20a%3D1%7Cb%3D%26",
  );
  expect(smsLink("ios", "+1234", "A")).toBe("sms:+1234&body=A");
});

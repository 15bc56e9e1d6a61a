import { buildCatalog } from "@shared/rules/catalog";
import { isDownloaded } from "@shared/rules/coverage";
import { periodOf } from "@shared/rules/periods";
import { formKey } from "@shared/rules/sheet";

import { COVERAGE, LAST_SYNC } from "@/lib/storage/account-records";

import {
  CARE,
  clinicMetadata,
  keyOf,
  MEMBERS,
  STOCK,
  UNIT,
} from "./support/clinic";
import { GET_VALUES, requestsTo, timeOut } from "./support/links";
import { DOWNLOAD, EVERYTHING, onRoute, Phone } from "./support/phone";
import { cellId, SimulatedDhis2 } from "./support/simulated-dhis2";

const names = (prefix: string, length: number) =>
  Array.from({ length }, (_, at) => prefix + at);

describe.each(["2.42", "2.43"] as const)("downloading from %s", (dialect) => {
  let server: SimulatedDhis2;
  let phone: Phone;
  beforeEach(async () => {
    server = new SimulatedDhis2(dialect);
    server.enter(CARE, "visits", "8");
    phone = await new Phone(server).start();
  });

  const holds = (period: string) =>
    isDownloaded(
      phone.store.records.get(COVERAGE),
      phone.catalog.dataSets.get("care"),
      UNIT,
      periodOf(period),
    );
  const starts = () =>
    requestsTo(phone, GET_VALUES)
      .filter(({ query }) => !query.lastUpdated)
      .map(({ query }) => query.startDate);

  /** 3,000 cells a month, so that a request holds six months. */
  function growDistrict() {
    server.members = { care: ["visits", ...names("element", 99)] };
    const units = [UNIT, ...names("unit", 29)];
    phone.catalog = buildCatalog(clinicMetadata(server.members, units));
  }

  test("a form filled in elsewhere arrives, each partner's apart", async () => {
    server.enter({ ...CARE, attribute: "partner" }, "visits", "3");
    server.sign(CARE, true);
    await phone.sync();
    const { values, completions } = await phone.sheet(CARE);
    expect(values).toEqual({
      [keyOf("visits")]: "8",
      [keyOf("visits", "partner")]: "3",
    });
    expect(completions).toEqual({
      [formKey(CARE)]: { completed: true, date: "2026-03-01", by: "web" },
    });
  });

  test("24 months come in slices, newest first, and resume after a break", async () => {
    growDistrict();
    let gets = 0;
    await phone.sync(
      onRoute(GET_VALUES, (_, deliver) => (gets++ < 2 ? deliver() : timeOut())),
    );
    expect(starts()).toEqual(["2025-10-01", "2025-04-01", "2024-10-01"]);
    await phone.start();
    expect(["202504", "202503"].map(holds)).toEqual([true, false]);
    await phone.sync();
    // After a timeout the slices are half as long.
    expect(starts().slice(0, 2)).toEqual(["2025-01-01", "2024-10-01"]);
    expect(["202403", "202402"].map(holds)).toEqual([true, false]);
  });

  test("a download that gives way to an upload does not count as a finished sync", async () => {
    growDistrict();
    const shouldYield = () => starts().length > 0;
    await phone.sync(undefined, EVERYTHING, { shouldYield });
    expect(starts()).toHaveLength(1);
    expect(phone.store.records.get(LAST_SYNC)).toBeNull();
  });

  test("later syncs fetch only what changed", async () => {
    server.now += 86_400_000;
    await phone.sync();
    server.enter(CARE, "births", "2");
    const replies = [];
    await phone.sync((_, deliver) => {
      replies.push(deliver());
      return replies.at(-1);
    });
    expect(replies.flatMap(({ body }) => body.dataValues ?? [])).toMatchObject([
      { value: "2" },
    ]);
    expect(await phone.cell(CARE, "births")).toEqual({ value: "2" });
  });

  test("what the server removed is set aside, and a reopened form reopens", async () => {
    server.sign(CARE, true);
    await phone.sync();
    server.enter(CARE, "visits", null);
    server.sign(CARE, false);
    await phone.sync();
    const { values, removed, completions } = await phone.sheet(CARE);
    expect([values, completions]).toEqual([{}, {}]);
    expect(removed).toEqual({ [keyOf("visits")]: "8" });
  });

  test("a completion taken in just before a kill still goes when the form is reopened", async () => {
    await phone.sync();
    await phone.sync();
    server.sign(CARE, true);
    phone.store.sheets.subscribe(() => (phone.hardware.killed = true));
    await expect(phone.sync()).rejects.toThrow("killed");
    server.sign(CARE, false);
    await (await phone.start()).sync();
    expect((await phone.sheet(CARE)).completions).toEqual({});
  });

  test("unsent work is never touched", async () => {
    await phone.enter(CARE, "visits", "12");
    await phone.enter(CARE, "births", "2");
    await phone.sign(CARE, true);
    await phone.sync(undefined, DOWNLOAD);
    expect(Object.values((await phone.sheet(CARE)).values)).toEqual([
      "12",
      "2",
    ]);
    expect(phone.unsent).toBe(3);
  });

  test("unsent work outlives its form, and is still sent", async () => {
    await phone.enter(STOCK, "doses", "40");
    phone.catalog = buildCatalog(clinicMetadata({ care: MEMBERS.care }));
    await phone.sync(undefined, DOWNLOAD);
    expect(phone.unsent).toBe(1);
    await phone.sync();
    expect(server.valueOf(cellId(STOCK, "doses"))).toBe("40");
  });

  test.each(['{"dataValues":[{"dataEl', { message: "Please wait" }])(
    "the reply %j is not taken for an empty server",
    async (body) => {
      await phone.sync(onRoute(GET_VALUES, () => ({ status: 200, body })));
      expect(holds("202602")).toBe(false);
      expect(phone.store.records.get(LAST_SYNC)).toBeNull();
    },
  );
});

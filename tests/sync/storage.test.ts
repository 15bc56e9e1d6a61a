import { keepDraft } from "@shared/rules/sheet-edits";

import { LAST_SYNC } from "@/lib/storage/account-records";
import { COMPLETIONS } from "@/lib/storage/completion-summary";
import { FORMAT_VERSION } from "@/lib/storage/device-store";
import { describeError } from "@/lib/sync/describe-error";
import { wording } from "@/constants/wording";

import { CARE, keyOf } from "./support/clinic";
import type { Hardware } from "./support/hardware";
import { Phone } from "./support/phone";
import { SimulatedDhis2 } from "./support/simulated-dhis2";

const SHEET = "ama/d/s/202602/clinic";
let phone: Phone;
let hardware: Hardware;

const visits = async () => (await phone.cell(CARE, "visits")).value;

beforeEach(async () => {
  phone = await new Phone(new SimulatedDhis2()).start();
  ({ hardware } = phone);
  await phone.enter(CARE, "visits", "12");
});

test("a wipe loses no unsent work, and synced work is downloaded again", async () => {
  const january = { ...CARE, period: "202601" };
  await phone.sync();
  expect(hardware.files.size).toBe(0);
  await phone.enter(january, "visits", "5");
  phone.server.now += 86_400_000;
  hardware.wipe();
  expect((await phone.start()).unsent).toBe(1);
  await phone.sync();
  expect(await visits()).toBe("12");
  expect(await phone.cell(january, "visits")).toEqual({ value: "5" });
});

test("a full disk refuses the save, keeps the last one, and still opens", async () => {
  hardware.fault = { kind: "full", after: 0 };
  const error = await phone.enter(CARE, "visits", "15").catch((each) => each);
  expect(describeError(error)).toBe(wording.faults.storage.full);
  await phone.start();
  expect(await visits()).toBe("12");
  hardware.fault = null;
  await phone.enter(CARE, "visits", "15");
  await phone.start();
  expect(await visits()).toBe("15");
});

test("a draft outlives a restart, and is never sent", async () => {
  const draft = { text: "1,500", dataSet: "care", over: "12" };
  await phone.change(CARE, (sheet) => keepDraft(sheet, keyOf("visits"), draft));
  await (await phone.start()).sync();
  expect(JSON.stringify(phone.requests)).not.toContain("1,500");
  expect((await phone.sheet(CARE)).drafts).toEqual({
    [keyOf("visits")]: draft,
  });
});

test("a torn document is restored from its copy, or else reported and left alone", async () => {
  hardware.database.set(SHEET, '{"edi');
  await phone.start();
  expect(await visits()).toBe("12");
  hardware.files.clear();
  await phone.start();
  expect(phone.store.sheets.damaged).toEqual(["202602/clinic"]);
  await expect(phone.enter(CARE, "births", "1")).rejects.toThrow("damaged");
  expect(hardware.database.get(SHEET)).toBe('{"edi');
});

test("one unreadable sheet stops no other's download", async () => {
  const january = { ...CARE, period: "202601" };
  await phone.sync();
  hardware.database.set(SHEET, '{"edi');
  phone.server.enter(january, "visits", "5");
  await (await phone.start()).sync();
  expect(await phone.cell(january, "visits")).toEqual({ value: "5" });
});

test("start-up reads no synced document", async () => {
  await phone.sync();
  hardware.reads = [];
  await phone.start();
  expect(hardware.reads).not.toContain(SHEET);
});

test("a store of a newer format is refused untouched", async () => {
  hardware.database.set("device/format", String(FORMAT_VERSION + 1));
  const before = new Map(hardware.database);
  await expect(phone.start()).rejects.toThrow("newerFormat");
  expect(hardware.database).toEqual(before);
});

test("a record's failed write does not come back after the old value is set", async () => {
  hardware.fault = { kind: "error", after: 0, lands: true };
  await expect(phone.store.records.set(LAST_SYNC, "new")).rejects.toThrow();
  await phone.store.records.set(LAST_SYNC, null);
  expect((await phone.start()).store.records.get(LAST_SYNC)).toBeNull();
});

test("a metadata refresh that is killed at any write leaves the old or the new, whole", async () => {
  const setup = (version: string) => ({
    serverVersion: version,
    metadata: `${version}💉`.repeat(150_000),
  });
  await phone.store.metadata.save(setup("old"));
  const found = new Set();
  for (let after = 0; after < 8; after += 1) {
    const copy = await new Phone(phone.server, "", hardware.copy()).start();
    copy.hardware.fault = { kind: "kill", after, lands: true };
    await Promise.allSettled([copy.store.metadata.save(setup("new"))]);
    copy.hardware.fault = null;
    const loaded = await (await copy.start()).store.metadata.load();
    expect(loaded.metadata === setup(loaded.serverVersion).metadata).toBe(true);
    found.add(loaded.serverVersion);
  }
  expect([...found]).toEqual(["old", "new"]);
});

describe("summaries", () => {
  const summary = () => phone.store.sheetSummaries.read(COMPLETIONS, "202602");

  beforeEach(async () => {
    await phone.sign(CARE, true);
    await phone.sync();
    await summary();
    await phone.start();
  });

  test("are read without their documents", async () => {
    hardware.reads = [];
    expect(await summary()).toHaveProperty("clinic");
    expect(hardware.reads).not.toContain(SHEET);
  });

  test("never outlive a change", async () => {
    await phone.sign(CARE, false);
    await phone.start();
    expect(Object.values((await summary()).clinic)).toMatchObject([
      { completed: false },
    ]);
  });

  test("are rebuilt when torn", async () => {
    hardware.database.set("ama/sum/s/202602/completions", '{"vers');
    expect(await summary()).toHaveProperty("clinic");
  });
});

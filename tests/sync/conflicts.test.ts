import { keepMine, takeTheirs } from "@shared/rules/sheet-edits";

import { CARE, keyOf } from "./support/clinic";
import {
  GET_VALUES,
  loseReply,
  loseRequest,
  POST_VALUES,
  writesOf,
} from "./support/links";
import { DOWNLOAD, onRoute, Phone, UPLOAD } from "./support/phone";
import { cellId, SimulatedDhis2 } from "./support/simulated-dhis2";

const VISITS = cellId(CARE, "visits");
let server: SimulatedDhis2;
let phone: Phone;

const visits = () => phone.cell(CARE, "visits");
const choose = (choice) =>
  phone.change(CARE, (sheet) => choice(sheet, keyOf("visits")));

beforeEach(async () => {
  server = new SimulatedDhis2();
  server.enter(CARE, "visits", "8", { comment: "Counted twice" });
  phone = await new Phone(server).start();
  await phone.sync();
  await phone.enter(CARE, "visits", "12");
});

test.each(["9", null])(
  "someone else's change to %j is shown with who and when, and waits for Keep mine",
  async (value) => {
    server.enter(CARE, "visits", value);
    const at = new Date(server.now).toISOString();
    await phone.sync(undefined, UPLOAD);
    expect(writesOf(phone)).toEqual([]);
    expect((await visits()).pending.conflict).toEqual({ value, by: "web", at });
    await choose(keepMine);
    await phone.sync();
    expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, "12"]);
  },
);

test("Keep mine does not cover a change that the user was not shown", async () => {
  server.enter(CARE, "visits", "9");
  await phone.sync();
  await choose(keepMine);
  server.enter(CARE, "visits", "10");
  await phone.sync();
  expect((await visits()).pending.conflict.value).toBe("10");
});

test("Use the server's takes its value", async () => {
  server.enter(CARE, "visits", "9");
  await phone.sync();
  await choose(takeTheirs);
  expect(await visits()).toEqual({ value: "9" });
});

test("after a wipe, a conflict still follows the server", async () => {
  server.enter(CARE, "visits", "9");
  await phone.sync();
  server.enter(CARE, "visits", null);
  phone.hardware.wipe();
  await (await phone.start()).sync(undefined, DOWNLOAD);
  await choose(takeTheirs);
  expect(await visits()).toEqual({ value: null });
});

test("a refused value that is given up while its retry succeeds shows as the server holds it", async () => {
  server.refusedElements.add("visits");
  await phone.sync();
  server.refusedElements.clear();
  const giveUp = onRoute(POST_VALUES, async (_, deliver) => {
    await choose(takeTheirs);
    return deliver();
  });
  await phone.sync(giveUp, UPLOAD);
  expect(await visits()).toEqual({ value: server.valueOf(VISITS) });
});

test("our own upload, whose reply was lost, is no conflict", async () => {
  await phone.sync(loseReply);
  await phone.enter(CARE, "visits", "15");
  server.now += 86_400_000;
  await phone.sync();
  expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, "15"]);
});

test("someone else's deletion is not taken for our lost one", async () => {
  await phone.enter(CARE, "visits", null);
  await phone.sync(loseRequest);
  await phone.enter(CARE, "visits", "15");
  server.enter(CARE, "visits", null);
  phone.hardware.wipe();
  await (await phone.start()).sync();
  expect((await visits()).pending.conflict).toMatchObject({ by: "web" });
});

test("the same user's entry on another phone a day later is not taken for our lost one", async () => {
  await phone.sync(loseRequest);
  await phone.enter(CARE, "visits", "15");
  server.now += 86_400_000;
  const other = await new Phone(server, "other").start();
  await other.sync();
  await other.enter(CARE, "visits", "12");
  await other.sync();
  await phone.sync();
  expect((await visits()).pending.conflict).toMatchObject({ value: "12" });
});

test("a request that can no longer arrive is forgotten", async () => {
  await phone.sync(loseRequest);
  server.now += 86_400_000;
  await phone.sync();
  expect((await phone.sheet(CARE)).inTransit).toEqual({});
});

test("an upload keeps the server's comment", async () => {
  await phone.sync();
  expect(server.latest(VISITS)).toMatchObject({
    value: "12",
    row: { comment: "Counted twice" },
  });
});

test("a value that cannot be checked goes only on the user's word", async () => {
  const body = { message: "No read access" };
  const hidden = onRoute(GET_VALUES, () => ({ status: 409, body }));
  await phone.sync(hidden);
  expect((await visits()).pending.failure.kind).toBe("unchecked");
  await choose(keepMine);
  await phone.sync(hidden);
  expect(server.valueOf(VISITS)).toBe("12");
});

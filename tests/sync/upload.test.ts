import { SYNC_LOG } from "@/lib/storage/account-records";

import { CARE, keyOf, STOCK } from "./support/clinic";
import { DIALECTS, LOCKED } from "./support/import-replies";
import {
  GET_VALUES,
  loseReply,
  loseRequest,
  POST_VALUES,
  requestsTo,
  timeOut,
  writesOf,
} from "./support/links";
import { onRoute, Phone, UPLOAD } from "./support/phone";
import { cellId, formId, SimulatedDhis2 } from "./support/simulated-dhis2";

const VISITS = cellId(CARE, "visits");

describe.each(DIALECTS)("uploading to a %s server", (dialect) => {
  let server: SimulatedDhis2;
  let phone: Phone;
  beforeEach(async () => {
    server = new SimulatedDhis2(dialect);
    phone = await new Phone(server).start();
    await phone.enter(CARE, "visits", "12");
  });

  test("a kill while syncing strands nothing", async () => {
    const kill = onRoute(POST_VALUES, (_, deliver) => {
      phone.hardware.killed = true;
      return deliver();
    });
    await expect(phone.sync(kill)).rejects.toThrow("killed");
    expect((await phone.start()).unsent).toBe(1);
    await phone.sync();
    expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, "12"]);
  });

  test("a lost reply is settled by reading back", async () => {
    await phone.sync(loseReply);
    expect(phone.unsent).toBe(1);
    await phone.sync();
    expect([phone.unsent, writesOf(phone)]).toEqual([0, []]);
  });

  test("an old request that lands after its correction is corrected again", async () => {
    let land;
    await phone.sync(
      onRoute(POST_VALUES, (_, deliver) => {
        land = deliver;
        return timeOut();
      }),
    );
    await phone.enter(CARE, "visits", "15");
    await phone.sync();
    land();
    await phone.sync();
    await phone.sync();
    expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, "15"]);
  });

  test("an edit during a slow upload stays unsent", async () => {
    await phone.sync(
      onRoute(POST_VALUES, async (_, deliver) => {
        await phone.enter(CARE, "visits", "15");
        return deliver();
      }),
    );
    expect(phone.unsent).toBe(1);
    await phone.sync();
    expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, "15"]);
  });

  test("one refused value blocks no other, holds back the completion, and keeps its reason", async () => {
    server.refusedElements.add("visits");
    await phone.enter(CARE, "births", "3");
    await phone.sign(CARE, true);
    expect((await phone.sync()).result).toBe("partial");
    await phone.start();
    expect(server.valueOf(cellId(CARE, "births"))).toBe("3");
    expect(writesOf(phone).join()).not.toContain("complete");
    expect(phone.unsent).toBe(2);
    expect((await phone.cell(CARE, "visits")).pending.failure).toMatchObject({
      kind: "refused",
      message: "Value 12 is not allowed",
    });
    expect((await phone.sheet(CARE)).inTransit).toEqual({});
  });

  test("a value stored under a refusal can be taken back after the link dies", async () => {
    server.refusedElements.add("visits");
    await phone.enter(CARE, "births", "3");
    let posts = 0;
    await phone.sync(
      onRoute(POST_VALUES, (_, deliver) => (posts++ ? timeOut() : deliver())),
    );
    await phone.enter(CARE, "births", null);
    await phone.sync();
    expect(server.valueOf(cellId(CARE, "births"))).toBeNull();
  });

  test("a locked period is still tried, and its refusal shown", async () => {
    server.lockedPeriods.add(CARE.period);
    await phone.sync();
    const { pending } = await phone.cell(CARE, "visits");
    expect(pending.failure.message).toBe(LOCKED);
  });

  test.each([
    [200, "<html>Sign in to Wi-Fi</html>"],
    [200, {}],
    [302, ""],
    [500, { message: "Oops" }],
  ])("a reply of %i %j acknowledges nothing", async (status, body) => {
    await phone.sync(onRoute(POST_VALUES, () => ({ status, body })));
    const { pending } = await phone.cell(CARE, "visits");
    expect(pending.failure.kind).toBe("unknown");
  });

  test("an emptied field is deleted with its last value", async () => {
    await phone.sync();
    await phone.enter(CARE, "visits", null);
    await phone.sync();
    expect(requestsTo(phone, POST_VALUES)[0].body.dataValues).toMatchObject([
      { value: "12", deleted: true },
    ]);
    expect([phone.unsent, server.valueOf(VISITS)]).toEqual([0, null]);
  });

  test("deleting what never arrived is a success", async () => {
    await phone.sync(loseRequest);
    await phone.enter(CARE, "visits", null);
    expect(phone.unsent).toBe(1);
    await phone.sync();
    expect(phone.unsent).toBe(0);
  });

  test("a zero replaces a synced value for good", async () => {
    await phone.sync();
    await phone.enter(CARE, "visits", "0");
    await phone.sync();
    await phone.sync();
    expect(server.valueOf(VISITS)).not.toBe("12");
    expect(await phone.cell(CARE, "visits")).toEqual({ value: "0" });
  });

  test("a corrected form is reopened, then sent, then completed on the day it was signed", async () => {
    await phone.sign(CARE, true);
    await phone.sync();
    await phone.sign(CARE, false);
    await phone.enter(CARE, "visits", "15");
    await phone.sign(CARE, true);
    server.now += 8 * 86_400_000;
    await phone.sync();
    expect(writesOf(phone)).toEqual([
      "DELETE completeDataSetRegistrations",
      POST_VALUES,
      "POST completeDataSetRegistrations",
    ]);
    expect(server.latest(formId(CARE)).row.date).toBe("2026-03-04");
    expect(phone.unsent).toBe(0);
  });

  test("an element of two data sets is sent once", async () => {
    await phone.enter(STOCK, "visits", "15");
    await phone.sync();
    expect(writesOf(phone)).toEqual([POST_VALUES]);
    expect(await phone.cell(CARE, "visits")).toEqual({ value: "15" });
  });

  test("edits are ordered by count, though the clock goes back", async () => {
    await phone.sync(loseReply);
    server.now -= 600_000;
    await phone.enter(CARE, "visits", "15");
    await phone.sync(undefined, UPLOAD, { now: () => 0 });
    expect(server.valueOf(VISITS)).toBe("15");
  });

  test("the next user neither sees nor sends the first one's work", async () => {
    await (await phone.signIn("kofi")).sync();
    expect((await phone.sheet(CARE)).values).toEqual({});
    expect(writesOf(phone)).toEqual([]);
    await phone.signIn("ama");
    expect((await phone.sheet(CARE)).values[keyOf("visits")]).toBe("12");
  });

  test("the check is one request for each data set", async () => {
    for (const period of ["202512", "202601", "202602"]) {
      await phone.enter({ ...CARE, period }, "births", "1");
      await phone.enter({ ...STOCK, period }, "doses", "2");
    }
    await phone.sync(undefined, UPLOAD);
    expect(requestsTo(phone, GET_VALUES)).toHaveLength(2);
    expect(phone.unsent).toBe(0);
  });

  test("a dead connection costs one timeout, also when it dies midway", async () => {
    for (let month = 1; month <= 9; month += 1)
      await phone.enter({ ...CARE, period: `20250${month}` }, "births", "1");
    await phone.sync(timeOut);
    expect(phone.requests).toHaveLength(1);
    await phone.sync(loseRequest);
    // These four were under way together.
    expect(writesOf(phone)).toHaveLength(4);
    expect(phone.unsent).toBe(10);
  });

  test("the log holds no value, though the server quotes one", async () => {
    await phone.enter(CARE, "visits", "987654");
    server.refusedElements.add("visits");
    await phone.sync();
    const body = { message: "Value 987654 is wrong" };
    await phone.sync(onRoute(GET_VALUES, () => ({ status: 409, body })));
    const log = phone.store.records.get(SYNC_LOG);
    expect(log.map(({ result }) => result)).toEqual(["partial", "partial"]);
    expect(JSON.stringify(log)).not.toContain("987654");
  });
});

import fc from "fast-check";

import { asNewEvent, keepMyEvent } from "@shared/rules/events/event-sync";

import { changeEvents } from "@/lib/sync/event-outbox";

import { type StandIn, startStandIn } from "../support/stand-in-loader";
import {
  broken,
  fieldPhones,
  type Link,
  NAME,
  onUpload,
  PROGRAM,
} from "./field-phone";

jest.setTimeout(180_000);

let server: StandIn;
let fresh: Awaited<ReturnType<typeof fieldPhones>>;
beforeAll(async () => {
  server = await startStandIn({ demo: true });
  fresh = await fieldPhones(server.url);
});
afterAll(() => server.close());

const held = async (id: string) =>
  (await server.admin("GET", `tracker/events/${id}`)).body;
const answers = async (id: string) =>
  Object.fromEntries(
    (await held(id)).dataValues.map((row) => [row.dataElement, row.value]),
  );
const listed = async () =>
  (
    await server.admin(
      "GET",
      `tracker/events?program=${PROGRAM}&orgUnit=ouKisoma001&pageSize=5000`,
    )
  ).body.events
    .map(({ event }) => event)
    .sort();

test("300 events arrive exactly once over a link that drops one reply in five", async () => {
  const phone = await fresh();
  const expected = await listed();
  for (let n = 0; n < 300; n += 1)
    expected.push(await phone.add({ [NAME]: `House ${n}` }));
  let requests = 0;
  let uploaded = 0;
  const lossy: Link = async (request, deliver) => {
    const reply = await deliver();
    if (request.method === "POST") uploaded += reply.body["stats"].total;
    return (requests += 1) % 5 === 0 ? broken() : reply;
  };
  for (let run = 0; run < 20 && phone.unsent() > 0; run += 1)
    await phone.sync(lossy);
  expect(phone.unsent()).toBe(0);
  expect(uploaded).toBe(300);
  expect(await listed()).toEqual(expected.sort());

  const other = await fresh();
  await other.sync(undefined, true);
  await other.sync(undefined, true);
  expect((await other.all()).map(({ id }) => id).sort()).toEqual(expected);
});

test("a refused event points to its field and holds back no other", async () => {
  const phone = await fresh();
  const bad = await phone.add({ evDrinkWatr: "GONE" });
  const good = await phone.add({ [NAME]: "A" });
  await phone.sync();
  expect((await phone.get(good)).pending).toBeUndefined();
  expect((await phone.get(bad)).pending).toMatchObject({
    inTransit: [],
    failure: { code: "E1125", element: "evDrinkWatr" },
  });
  await phone.edit(bad, { evDrinkWatr: "WELL" });
  await phone.sync();
  expect(phone.unsent()).toBe(0);
});

test("an event that needs something waits on the phone", async () => {
  const phone = await fresh();
  const id = await phone.add(
    {},
    {
      pending: {
        edit: 0,
        at: "",
        base: null,
        inTransit: [],
        needs: [{ message: "A name" }],
      },
    },
  );
  await phone.sync();
  expect(phone.unsent()).toBe(1);
  expect((await held(id)).httpStatusCode).toBe(404);
});

test("an edit made elsewhere is overwritten only by choice, and a deleted event goes again as new", async () => {
  const phone = await fresh();
  const id = await phone.add({ [NAME]: "A" });
  await phone.sync();
  await server.admin("POST", "tracker", {
    events: [
      {
        ...(await held(id)),
        dataValues: [{ dataElement: NAME, value: "Theirs" }],
      },
    ],
  });
  await phone.edit(id, { [NAME]: "Mine" });
  await phone.sync(undefined, true);
  const { page, pending } = await phone.get(id);
  expect(pending.conflict.by).toBe("admin");
  expect(await answers(id)).toEqual({ [NAME]: "Theirs" });
  await changeEvents(phone.store(), page, [id], keepMyEvent);
  await phone.sync();
  expect(await answers(id)).toEqual({ [NAME]: "Mine" });

  await server.admin("POST", "tracker?importStrategy=DELETE", {
    events: [{ event: id }],
  });
  await phone.sync(undefined, true);
  expect((await phone.get(id)).removed).toBe(true);
  await changeEvents(phone.store(), page, [id], (event) =>
    asNewEvent(event, "Resent00001", 9, ""),
  );
  await phone.sync();
  expect(await answers("Resent00001")).toEqual({ [NAME]: "Mine" });
});

test("a request that lands late does not undo a newer edit", async () => {
  const phone = await fresh();
  const id = await phone.add({ [NAME]: "Old" });
  let land: () => Promise<unknown>;
  await phone.sync(
    onUpload((_, deliver) => {
      land = deliver;
      return broken();
    }),
  );
  await phone.edit(id, { [NAME]: "New" });
  await phone.sync();
  await land();
  await phone.sync(undefined, true);
  await phone.sync();
  expect(await answers(id)).toEqual({ [NAME]: "New" });
});

test("histories of edits and faults end with the last answers on the server", async () => {
  const step = fc.record({
    values: fc.dictionary(
      fc.constantFrom(NAME, "evMembers01"),
      fc.constantFrom("1", "2"),
      { noNullPrototype: true },
    ),
    fault: fc.constantFrom(
      "none",
      "lostRequest",
      "lostReply",
      "500",
      "portal",
      "editMeanwhile",
    ),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 5 }),
      async (steps) => {
        const phone = await fresh();
        let last = {};
        const id = await phone.add(last);
        for (const { values, fault, restart } of steps) {
          await phone.edit(id, (last = values));
          await phone.sync(
            onUpload(async (_, deliver) => {
              if (fault === "lostRequest") return broken();
              if (fault === "500") return { status: 500, body: "" };
              if (fault === "portal") return { status: 200, body: "<html>" };
              const reply = await deliver();
              if (fault === "editMeanwhile")
                await phone.edit(id, (last = { [NAME]: "3" }));
              return fault === "lostReply" ? broken() : reply;
            }),
          );
          if (restart) await phone.restart();
          expect((await phone.get(id)).values).toEqual(last);
          if (phone.unsent() === 0) expect(await answers(id)).toEqual(last);
        }
        await phone.sync();
        expect(phone.unsent()).toBe(0);
        expect(await answers(id)).toEqual(last);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test("a completed event is reopened where the stage blocks changes, and keeps its geometry", async () => {
  const phone = await fresh();
  const id = await phone.add(
    { [NAME]: "A", evMembers01: "2", evHasNets01: "false" },
    { status: "COMPLETED" },
  );
  await phone.sync();
  await phone.edit(id, { [NAME]: "B", evMembers01: "2", evHasNets01: "false" });
  const geometry = { type: "Point", coordinates: [1, 2] };
  const taken = [];
  await phone.sync(async (request, deliver) => {
    if (request.method === "GET") {
      const reply = await deliver();
      return { ...reply, body: { ...(reply.body as object), geometry } };
    }
    const [event] = request.body["events"];
    if (event.status === "COMPLETED" && taken.length === 0) {
      const errorReports = [
        { uid: id, errorCode: "E1326", message: "Reopen it" },
      ];
      return {
        status: 409,
        body: {
          status: "ERROR",
          stats: { ignored: 1 },
          validationReport: { errorReports },
        },
      };
    }
    taken.push(event);
    return {
      status: 200,
      body: {
        status: "OK",
        stats: { ignored: 0 },
        bundleReport: {
          typeReportMap: { EVENT: { objectReports: [{ uid: id }] } },
        },
      },
    };
  });
  expect(taken).toMatchObject([
    { status: "ACTIVE", geometry },
    { status: "COMPLETED", geometry },
  ]);
  expect(taken[1].dataValues).toContainEqual({ dataElement: NAME, value: "B" });
  expect(phone.unsent()).toBe(0);
});

import { type StandIn, startStandIn } from "../support/stand-in-loader";

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ demo: true });
}, 120_000);
afterAll(() => server.close());

const event = (more = {}) => ({
  event: "Event000001",
  program: "prMalariaCs",
  programStage: "psMalariaCs",
  orgUnit: "ouKisoma001",
  occurredAt: "2026-01-05",
  ...more,
});
const answer = (dataElement: string, value: string) => ({
  dataValues: [{ dataElement, value }],
});

test.each([
  ["E1302", answer("evAgeYears1", "abc")],
  ["E1125", answer("evSex000001", "X")],
  ["E1305", answer("evHeadName1", "X")],
  ["E1303", { status: "COMPLETED" }],
  ["E1000", { orgUnit: "ouWarugo001" }],
])("an import with a fault %s stores nothing", async (errorCode, more) => {
  const clerk = server.as("clerk", "demo1234");
  const { status, body } = await clerk("POST", "tracker?async=false", {
    events: [event(more), event({ event: "Event000002" })],
  });
  expect(status).toBe(409);
  expect(body.validationReport.errorReports).toMatchObject([
    { uid: "Event000001", errorCode },
  ]);
  expect((await clerk("GET", "tracker/events/Event000002")).status).toBe(404);
});

test("a user lists the demo's events of their own units only", async () => {
  const { body } = await server.as("clerk", "demo1234")(
    "GET",
    "tracker/events?program=prHousehold",
  );
  expect(body.events.map(({ orgUnit }) => orgUnit)).toEqual(
    Array(10).fill("ouKisoma001"),
  );
});

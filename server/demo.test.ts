import type { StandIn } from "../tests/support/stand-in";
import { startStandIn } from "../tests/support/stand-in-loader";
import {
  DATA_SETS,
  DEMO_PASSWORD,
  DISTRICT,
  ELEMENTS,
  FACILITIES,
} from "./demo/ids";

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({
    demo: true,
    now: () => Date.parse("2026-03-25T12:00:00Z"),
  });
});
afterAll(() => server.close());

const read = async (resource: string, query: string) =>
  (
    await server.as("supervisor", DEMO_PASSWORD)(
      "GET",
      `${resource}?startDate=2020-01-01&endDate=2026-12-31&${query}`,
    )
  ).body;

test("gives the clerk past months up to the last, which is left empty", async () => {
  const { dataValues } = await read(
    "dataValueSets",
    `dataElement=${ELEMENTS.anc1}&orgUnit=${FACILITIES.kisoma}`,
  );
  const periods = dataValues.map(({ period }) => period).sort();
  expect([periods.length, periods[0], periods.at(-1)]).toEqual([
    17,
    "202409",
    "202601",
  ]);
});

test("has reports that were on time, late and missing", async () => {
  const body = await read(
    "completeDataSetRegistrations",
    `dataSet=${DATA_SETS.outpatient}&orgUnit=${DISTRICT}&children=true`,
  );
  const days = body.completeDataSetRegistrations.map(({ date }) =>
    Number(date.slice(8)),
  );
  const late = days.filter((day) => day > 10).length;
  expect(12 * 18 - days.length).toBeGreaterThan(5);
  expect(late).toBeGreaterThan(5);
  expect(days.length - late).toBeGreaterThan(140);
});

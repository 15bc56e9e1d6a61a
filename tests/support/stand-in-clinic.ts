import example from "../../docs/example-metadata.json";
import type { Call, StandIn } from "./stand-in";
import { startStandIn } from "./stand-in-loader";

/** The documented example with two users, for tests of the backend itself. */
export interface Clinic extends StandIn {
  /** Works at `clinic00001`. */
  nurse: Call;
  /** Works across the district. */
  manager: Call;
  /** Starts at noon on 10 March 2026. */
  clock: { now: number };
  merge(metadata: object): Promise<void>;
}

export const FORM = {
  dataSet: "monthly0001",
  orgUnit: "clinic00001",
  period: "202602",
};

export const FORM_QUERY = new URLSearchParams(FORM).toString();

const users = [
  {
    id: "userNurse01",
    username: "nurse",
    password: "pässword: 1",
    organisationUnits: [{ id: "clinic00001" }],
  },
  {
    id: "userManager",
    username: "manager",
    password: "password 2",
    organisationUnits: [{ id: "district001" }],
  },
];

/** Gives each test in the file a new clinic. */
export function clinicForEachTest(timeZone?: string): Clinic {
  const clinic = {} as Clinic;
  beforeEach(async () => {
    const clock = { now: Date.parse("2026-03-10T12:00:00Z") };
    const server = await startStandIn({
      now: () => clock.now,
      timeZone,
      metadata: { ...example, users },
    });
    Object.assign(clinic, server, {
      clock,
      nurse: server.as("nurse", "pässword: 1"),
      manager: server.as("manager", "password 2"),
      async merge(metadata: object) {
        expect(await server.admin("POST", "metadata", metadata)).toMatchObject({
          status: 200,
        });
      },
    });
  });
  afterEach(() => clinic.close());
  return clinic;
}

import type { EventContent, EventRecord } from "../models/event";
import { rescueFiles } from "./rescue";
import { EMPTY_SHEET } from "./sheet";

const base: EventContent = {
  unit: "u",
  attribute: "d",
  date: "2026-03-02",
  status: "ACTIVE",
  values: { age: "4", note: "old" },
};
const synced: EventRecord = { ...base, id: "e", program: "p", stage: "s" };

test("an edited event clears the answers that were removed, and a synced one stays out", () => {
  const pending = { edit: 1, at: "", base, inTransit: [] };
  expect(
    rescueFiles([], [synced, { ...synced, values: { age: "5" }, pending }]),
  ).toMatchObject([
    {
      kind: "events",
      body: {
        events: [
          {
            occurredAt: "2026-03-02",
            dataValues: [
              { dataElement: "age", value: "5" },
              { dataElement: "note", value: null },
            ],
          },
        ],
      },
    },
  ]);
});

test.each([
  { conflict: { value: "9" } },
  { failure: { kind: "refused" as const, message: "No" } },
])("a value with %j goes into a file of its own", (trouble) => {
  const pending = { edit: 1, dataSet: "s", at: "", base: null };
  const sheet = {
    ...EMPTY_SHEET,
    values: { "a.d.d": "1", "b.d.d": "2" },
    pending: {
      "a.d.d": pending,
      "b.d.d": { ...pending, ...trouble },
    },
  };
  expect(
    rescueFiles([[{ period: "202603", unit: "u" }, sheet]], []),
  ).toMatchObject([
    { kind: "values", body: { dataValues: [{ value: "1" }] } },
    { kind: "disputedValues", body: { dataValues: [{ value: "2" }] } },
  ]);
});

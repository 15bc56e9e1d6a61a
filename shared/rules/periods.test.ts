import { parsePeriod, periodName, periodOf, shiftPeriod } from "./periods";

test.each(["202613", "2026Q5", "2025W53", "2026W01", "20260230", "2026X", ""])(
  "%j names no period",
  (id) => expect(parsePeriod(id)).toBeNull(),
);

test.each([
  ["202512", "202601"],
  ["2026W53", "2027W1"],
  ["2025Q4", "2026Q1"],
  ["20280228", "20280229"],
  ["2025AprilS2", "2026AprilS1"],
])("%s is followed by %s", (earlier, later) => {
  expect(shiftPeriod(periodOf(earlier), 1).id).toBe(later);
  expect(shiftPeriod(periodOf(later), -1).id).toBe(earlier);
});

test.each([
  ["202603", "March 2026"],
  ["2026W9", "Week 9 2026 (23 Feb – 1 Mar)"],
  ["2026Q1", "January – March 2026"],
  ["2025July", "July 2025 – June 2026"],
])("%s is called %s", (id, name) => {
  expect(periodName(periodOf(id))).toBe(name);
});

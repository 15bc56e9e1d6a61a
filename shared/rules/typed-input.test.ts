import { readInput } from "./typed-input";

const read = (valueType: string, text: string, more = {}) =>
  readInput({ valueType, ...more }, text, "2026-03-15");

test.each([
  ["NUMBER", "2,5", "2.5"],
  ["NUMBER", "٣٫٥", "3.5"],
  ["NUMBER", "0,125", "0.125"],
  ["NUMBER", ".5", "0.5"],
  ["NUMBER", "1.234,5", "1234.5"],
  ["NUMBER", "1,234.5", "1234.5"],
  ["NUMBER", "−4", "-4"],
  ["INTEGER", " 007 ", "7"],
  ["INTEGER", "-0", "0"],
  ["INTEGER", "12.0", "12"],
  ["INTEGER", "1 500", "1500"],
  ["INTEGER", "1\u202f500", "1500"],
  ["INTEGER", "1,500,000", "1500000"],
  ["INTEGER", "\u200f۴۲", "42"],
  ["INTEGER", "१२", "12"],
  ["INTEGER", "  ", null],
  ["PERCENTAGE", "45 %", "45"],
  ["DATE", "2026/3/1", "2026-03-01"],
  ["DATE", "25/12/2025", "2025-12-25"],
  ["DATE", "3rd Feb 2026", "2026-02-03"],
  ["DATE", "Feb 3, 2026", "2026-02-03"],
  ["DATE", "20260315", "2026-03-15"],
  ["TIME", "7:05 pm", "19:05"],
  ["TIME", "12am", "00:00"],
  ["DATETIME", "2026-03-01 9:30", "2026-03-01T09:30"],
  ["BOOLEAN", "Yes", "true"],
  ["TEXT", " ٣ doses ", "٣ doses"],
])("%s %j is stored as %j, which reads the same again", (type, text, value) => {
  expect(read(type, text)).toEqual({ value });
  expect(read(type, value ?? "")).toEqual({ value });
});

test.each([
  ["INTEGER", "1,500", "ambiguousNumber"],
  ["INTEGER", "1.000", "ambiguousNumber"],
  ["NUMBER", "1,500", "ambiguousNumber"],
  ["INTEGER", "2,5", "notInteger"],
  ["INTEGER", "1 2", "notInteger"],
  ["INTEGER", "10²", "notInteger"],
  ["INTEGER", "-", "notInteger"],
  ["INTEGER", "2147483648", "integerTooBig"],
  ["INTEGER_POSITIVE", "0", "notPositive"],
  ["NUMBER", "1e3", "notNumber"],
  ["PERCENTAGE", "100,5", "notPercentage"],
  ["DATE", "03/02/2026", "ambiguousDate"],
  ["DATE", "2025-02-29", "notDate"],
  ["DATE", "1/2/26", "notDate"],
  ["DATE", "2026-03-16", "futureDate"],
  ["TIME", "24:00", "notTime"],
  ["TEXT", "a\0b", "badCharacter"],
])("%s %j is queried as %s", (type, text, problem) => {
  expect(read(type, text)).toEqual({ problem });
});

test("an appointment may lie ahead", () => {
  expect(read("DATE", "2026-04-01", { allowFutureDate: true })).toEqual({
    value: "2026-04-01",
  });
});

test("an option's code is never rewritten", () => {
  const codes = new Set(["01"]);
  expect(read("INTEGER", "01", { codes })).toEqual({ value: "01" });
  expect(read("INTEGER", "1", { codes })).toEqual({ problem: "notOption" });
});

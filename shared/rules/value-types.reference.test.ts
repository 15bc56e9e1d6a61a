import {
  describeWithReference,
  readReference,
} from "../../tests/support/reference";
import { readInput } from "./typed-input";
import { checkValue } from "./value-types";

function cases() {
  return readReference("dhis2/cases/value-cases.json").map((each) => {
    const spec = {
      valueType: each.valueType,
      codes: each.optionCodes && new Set(each.optionCodes),
      allowFutureDate: true,
    };
    return {
      ...each,
      spec,
      name: `${each.valueType} ${each.input.slice(0, 40)}`,
      reading: readInput(spec, each.input, "2026-06-15"),
    };
  });
}

describeWithReference("values as DHIS2 judges them", () => {
  test("checkValue gives the server's verdict", () => {
    const wrong = cases().filter(
      ({ spec, input, serverAccepts }) =>
        (checkValue(spec, input) === null) !== serverAccepts,
    );
    expect(wrong.map(({ name }) => name)).toEqual([]);
  });

  test("readInput is stricter than the server only here", () => {
    const stricter = cases().filter(
      ({ serverAccepts, reading }) => serverAccepts && reading.problem,
    );
    expect(stricter.map(({ name }) => name)).toEqual([
      "DATE 2024-01-05abc",
      "COORDINATE [1,2,3]",
    ]);
  });

  test("readInput passes a refused spelling only by rewriting it", () => {
    const rewritten = cases().filter(
      ({ serverAccepts, reading }) => !serverAccepts && !reading.problem,
    );
    expect(rewritten).not.toEqual([]);
    for (const { spec, input, reading } of rewritten) {
      expect(reading.value).not.toBe(input);
      if (reading.value) expect(checkValue(spec, reading.value)).toBeNull();
    }
  });
});

import {
  describeWithReference,
  readReference,
} from "../../tests/support/reference";
import { parsePeriod, periodContaining } from "./periods";

describeWithReference("periods as DHIS2 computes them", () => {
  const periods = () =>
    readReference("dhis2/cases/period-cases.json").map(
      ({ periodType, id, start, end }) => ({
        id,
        type: periodType,
        start,
        end,
      }),
    );

  test("each id names the same days", () => {
    expect(periods().map(({ id }) => parsePeriod(id))).toEqual(periods());
  });

  test("each first day finds its period", () => {
    expect(
      periods().map(({ type, start }) => periodContaining(type, start)),
    ).toEqual(periods());
  });
});

import {
  describeWithReference,
  readReference,
} from "../../tests/support/reference";
import {
  judgeRegistration,
  judgeRemoval,
  judgeValues,
} from "./import-verdicts";

function judge({ endpoint, request, httpStatus, response }) {
  const reply = { status: httpStatus, body: response };
  if (endpoint.startsWith("DELETE")) return [judgeRemoval(reply)];
  return endpoint.includes("dataValueSets")
    ? judgeValues(reply, request.dataValues.length)
    : [judgeRegistration(reply)];
}

const recorded = (name: string) =>
  readReference(`data/replies/dataValueSets-post-${name}.json`);

describeWithReference("DHIS2's import replies", () => {
  test("every aggregate case gets its verdict", () => {
    const cases = readReference("dhis2/cases/import-cases.json").filter(
      ({ endpoint }) => !endpoint.includes("tracker"),
    );
    expect(cases).not.toEqual([]);
    expect(cases.map((each) => [each.name, judge(each)])).toMatchObject(
      cases.map(({ name, expectedPerItem }) => [
        name,
        expectedPerItem.map(({ outcome, message, errorCode }) => ({
          outcome,
          ...(message && { message }),
          ...(errorCode && { code: errorCode }),
        })),
      ]),
    );
  });

  test.each([
    ["success-bare", 3],
    ["success-wrapped", 10],
  ])("the recorded %s acknowledges its %i values", (name, count) => {
    expect(judgeValues({ status: 200, body: recorded(name) }, count)).toEqual(
      Array(count).fill({ outcome: "acknowledged" }),
    );
  });

  test.each(["409-future-period", "409-not-numeric", "409-partial"])(
    "the recorded %s blames a value only when it stands alone",
    (name) => {
      const reply = { status: 409, body: recorded(name) };
      expect(judgeValues(reply, 2)).toEqual(
        Array(2).fill({ outcome: "resend" }),
      );
      expect(judgeValues(reply, 1)).toMatchObject([
        {
          outcome: "rejected",
          message: reply.body.response.conflicts[0].value,
        },
      ]);
    },
  );
});

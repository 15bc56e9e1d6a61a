import { judgeEvents } from "@shared/rules/events/event-verdicts";

import { fetchEventPage } from "@/lib/api/events-api";

import { describeWithReference, readReference } from "../support/reference";

describeWithReference("DHIS2's tracker replies", () => {
  test("each event import case gets its verdicts", () => {
    const file = readReference("dhis2/cases/import-cases.json");
    const cases = (file.cases ?? file).filter(({ endpoint }) =>
      endpoint.includes("/tracker"),
    );
    expect(cases).toHaveLength(6);
    for (const { request, httpStatus, response, expectedPerItem } of cases)
      expect(
        judgeEvents(
          { status: httpStatus, body: response },
          request.events.map(({ event }) => event),
        ),
      ).toMatchObject(
        expectedPerItem.map(({ outcome, errorCode }) =>
          errorCode ? { outcome, code: errorCode } : { outcome },
        ),
      );
  });

  test.each([
    ["success", 200, { Y8FRzr4y2jG: "acknowledged" }],
    ["200-one-refused-2.42", 200, { wAiGPfJGMxt: "rejected" }],
    [
      "409-all-refused-2.42",
      409,
      { wAiGPfJGMxt: "rejected", Other000001: "resend" },
    ],
  ])("the recorded reply %s", (name, status, outcomes) => {
    const body = readReference(`data/replies/tracker-post-${name}.json`);
    expect(
      judgeEvents({ status, body }, Object.keys(outcomes)).map(
        ({ outcome }) => outcome,
      ),
    ).toEqual(Object.values(outcomes));
  });

  test.each([
    ["2.40.12", "instances", "ouMode"],
    ["2.42.5", "events", "orgUnitMode"],
  ])("a list from %s is read", async (version, key, mode) => {
    const { events } = readReference(
      "data/replies/tracker-events-get-2.42.json",
    );
    const request = jest
      .fn()
      .mockResolvedValue({ status: 200, body: { [key]: events } });
    const held = await fetchEventPage(
      { request },
      { version, zone: "UTC" },
      { program: "p", orgUnit: "u" },
      1,
    );
    expect(held[0].content).toMatchObject({
      date: "2026-12-25",
      status: "COMPLETED",
    });
    expect(
      Object.keys(request.mock.calls[0][0].query).filter((name) =>
        name.endsWith("Mode"),
      ),
    ).toEqual([mode]);
  });
});

import { isUnitOpen, periodAccess } from "./period-access";
import { periodOf } from "./periods";

const access = (settings, id, today, editsExpired = false) =>
  periodAccess(
    { expiryDays: 0, openFuturePeriods: 0, dataInputPeriods: [], ...settings },
    periodOf(id),
    today,
    editsExpired,
  );

test("no expiry never locks", () => {
  expect(access({}, "2020Q1", "2026-04-20")).toEqual({ state: "open" });
});

test("a period is open through its last day of grace", () => {
  const settings = { expiryDays: 10 };
  expect(access(settings, "2026Q1", "2026-04-10")).toEqual({
    state: "open",
    locksOn: "2026-04-11",
  });
  expect(access(settings, "2026Q1", "2026-04-11")).toEqual({
    state: "locked",
    since: "2026-04-11",
  });
  expect(access(settings, "2026Q1", "2026-04-11", true).state).toBe("open");
});

test("the running period opens only with an open future period", () => {
  expect(access({}, "202603", "2026-03-31")).toEqual({
    state: "future",
    opensOn: "2026-04-01",
  });
  expect(access({ openFuturePeriods: 1 }, "202603", "2026-03-01").state).toBe(
    "open",
  );
});

test.each([
  ["202601", "2026-02-04", "future"],
  ["202601", "2026-02-05", "open"],
  ["202601", "2026-02-15", "open"],
  ["202601", "2026-02-16", "locked"],
  ["202512", "2026-02-10", "notAnInputPeriod"],
])("with an input window, %s on %s is %s", (id, today, state) => {
  const dataInputPeriods = [
    { period: "202601", openingDate: "2026-02-05", closingDate: "2026-02-15" },
  ];
  expect(access({ dataInputPeriods }, id, today).state).toBe(state);
});

test("a unit reports only periods that it was open throughout", () => {
  const unit = { openingDate: "2026-01-15", closedDate: "2026-03-30" };
  expect(
    ["202601", "202602", "202603"].map((id) => isUnitOpen(unit, periodOf(id))),
  ).toEqual([false, true, false]);
});

import {
  clockFault,
  dayIn,
  instantOf,
  trustedNow,
  wallClock,
} from "./server-time";

test.each([
  ["UTC", "2026-07-01T22:30:00.000"],
  ["Asia/Kathmandu", "2026-07-02T04:15:00.000"],
  ["America/New_York", "2026-07-01T18:30:00.000"],
  ["GMT-03:30", "2026-07-01T19:00:00.000"],
  ["Etc/GMT-2", "2026-07-02T00:30:00.000"],
])("the wall clock of %s reads %s", (zone, wall) => {
  const instant = Date.parse("2026-07-01T22:30:00Z");
  expect(wallClock(instant, zone)).toBe(wall);
  expect(instantOf(wall, zone)).toBe(instant);
  expect(dayIn(instant, zone)).toBe(wall.slice(0, 10));
});

const contact = Date.parse("2026-03-10T08:00:00Z");
const agreed = { server: contact, phone: contact + 60_000 };

test("a phone that agrees with the server is trusted", () => {
  expect(clockFault(contact + 86_400_000, agreed)).toBeNull();
  expect(trustedNow(contact + 5, agreed)).toBe(contact + 5);
});

test("a phone set back to 2010 is warned, and dates nothing then", () => {
  const now = Date.parse("2010-01-01");
  expect(clockFault(now, agreed)).toBe("reset");
  expect(trustedNow(now, agreed)).toBe(contact);
});

test("a phone an hour from the server is warned", () => {
  const phone = contact + 3_600_000;
  expect(clockFault(phone, { server: contact, phone })).toBe("skewed");
});

import { fireEvent } from "@testing-library/react-native";

import { clinic, enterElsewhere } from "../support/clinic";
import {
  button,
  choose,
  enter,
  field,
  freshInstall,
  goHome,
  openForm,
  openTab,
  press,
  restart,
  screen,
  see,
  setOnline,
  signIn,
  syncAll,
  type,
  waitFor,
} from "../support/phone";

const admissions = (value) => [{ dataElement: "Admissions1", value }];
const bars = () => screen.queryAllByRole("button", { name: /^\w+ 20\d\d: / });
const tick = async (name) =>
  fireEvent.press(await screen.findByRole("radio", { name }));

let server;
beforeEach(async () => {
  server = await freshInstall({ today: "2026-04-10", metadata: clinic });
  await enterElsewhere(server, "202601", admissions("5"));
  await enterElsewhere(server, "202602", admissions("8"));
  await enterElsewhere(server, "202603", admissions("10"));
});

test("check 9: three months of values give three bars, and tapping one shows its value", async () => {
  await signIn("amina");
  setOnline(false);
  await openTab("Dashboard");
  await press("March 2026: Admissions 10");
  expect(bars()).toHaveLength(3);
  await button(/^Admissions, 10, \+2 from February 2026/);
  await see("No data for this selection");
});

test("a district bar leads to its source form, and an offline edit there counts once", async () => {
  await server.admin("POST", "/api/dataValueSets", {
    dataSet: "Outpatient1",
    period: "202603",
    orgUnit: "LakeClinic1",
    dataValues: admissions("90"),
  });
  await signIn("chief");
  setOnline(false);
  await openTab("Dashboard");
  await press("March 2026: Admissions 100");
  await press("Admissions, 100");
  await button("Lake Clinic: 90");
  await press("Hill Clinic: 10");
  await press("Outpatients, March 2026");
  expect((await field("Admissions")).props.value).toBe("10");
  await enter("Admissions", "14");
  await goHome();
  await openTab("Dashboard");
  await button("March 2026: Admissions 104 (unsent)");
  await see(/0 of 24 reported · synced 10 Apr · 1 unsent/);

  setOnline(true);
  await syncAll();
  await openTab("Dashboard");
  await button("March 2026: Admissions 104, ");
});

test("cards and filters are the user's own, and outlast a restart", async () => {
  await signIn("chief");
  await openForm("Outpatients", "March 2026", "Lake Clinic");
  await enter("Referrals", "7");
  await goHome();
  await openTab("Dashboard");
  await press("Add card");
  await type("Title", "Sent on");
  await choose("Add series", "Referrals");
  await tick("Units");
  await press("Save card");
  await button("Lake Clinic: 7 (unsent)");
  await press("Options for Sent on");
  await tick("Line");
  await press("Organisation unit");
  await press(/^Lake Clinic$/);
  await press("Period");
  await tick("Quarter");
  await button(/^January – March 2026: Admissions No data, Referrals 7/);

  await restart();
  await openTab("Dashboard");
  await button("Organisation unit, Lake Clinic");
  await press("Options for Sent on");
  await press("Remove card");
  await press("Remove card");
  await waitFor(() => expect(screen.queryByText("Sent on")).toBeNull());
});

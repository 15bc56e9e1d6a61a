import { fireEvent } from "@testing-library/react-native";

import { shareText } from "@/lib/device/share";

import { clinic } from "../support/clinic";
import {
  button,
  choose,
  enter,
  field,
  freshInstall,
  openTab,
  press,
  screen,
  see,
  setOnline,
  signIn,
  syncEnded,
} from "../support/phone";

jest.mock("@/lib/device/share", () => ({
  shareText: jest.fn(async () => undefined),
}));

const metadata = {
  ...clinic,
  dataSets: clinic.dataSets.map((each) => ({ ...each, timelyDays: 10 })),
};

async function openCompleteness(dataSet, completed) {
  const server = await freshInstall({ today: "2026-04-20", metadata });
  await server.admin("POST", "/api/completeDataSetRegistrations", {
    completeDataSetRegistrations: completed.map((each) => ({
      period: "202603",
      organisationUnit: "HillClinic1",
      ...each,
    })),
  });
  await signIn("chief");
  setOnline(false);
  await openTab("Dashboard");
  await press("Completeness");
  await choose("Data set", dataSet);
}

test("two facilities with two partners each, and one facility done, is 2 of 4", async () => {
  await openCompleteness("Nets", [
    {
      dataSet: "Nets0000001",
      attributeOptionCombo: "CptPartnerX",
      date: "2026-04-10",
    },
    {
      dataSet: "Nets0000001",
      attributeOptionCombo: "CptPartnerY",
      date: "2026-04-11",
    },
  ]);
  await field("Test District, March 2026, 50%, 2 of 4, 1 on time");
  await button("Hill Clinic, March 2026, Late, 2 of 2");
  await press("Lake Clinic, March 2026, Missing, 0 of 2");
  await press("Aid Y, Missing");
  await enter("Nets given", "7");
  await press("Back");
  await press("Lake Clinic, March 2026, Started, 0 of 2");
  await press("Aid Y, Started");
  await press("Complete");
  await button("Uncomplete");
  await press("Back");
  await field("Test District, March 2026, 75%, 3 of 4, 1 on time, Unsent");
});

test("the missing list is shared as text, and what is not downloaded is never called missing", async () => {
  await openCompleteness("Outpatients", [
    { dataSet: "Outpatient1", date: "2026-04-04" },
  ]);
  await button("Hill Clinic, March 2026, On time");
  fireEvent.press(screen.getByRole("radio", { name: "Missing" }));
  await press("Share missing list");
  expect(shareText.mock.calls[0][2]).toContain(
    "March 2026 (due 10 Apr 2026)\n- Lake Clinic: Missing\n\nFebruary 2026",
  );

  fireEvent.press(screen.getByRole("radio", { name: "All" }));
  for (let page = 0; page < 8; page += 1) await press("Earlier periods");
  await button(/^Hill Clinic, .*, Not downloaded/);
  expect(screen.queryByText("0%")).toBeNull();
  setOnline(true);
  await press("Download these periods");
  await syncEnded();
  await see("0%");
});

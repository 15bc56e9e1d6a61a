import { fireEvent } from "@testing-library/react-native";

import { shareText } from "@/lib/device/share";

import { clinic, enterElsewhere, held, registrations } from "../support/clinic";
import {
  button,
  enter,
  field,
  freshInstall,
  goHome,
  openForm,
  pause,
  press,
  restart,
  screen,
  see,
  setOnline,
  signIn,
  syncAll,
  waitFor,
} from "../support/phone";

jest.mock("@/lib/device/share", () => ({
  shareText: jest.fn(async () => undefined),
}));

let server;
beforeEach(async () => {
  server = await freshInstall({ today: "2026-04-10", metadata: clinic });
  await signIn("amina");
});

async function openSettings() {
  await press("Menu");
  await press("Settings");
}

async function shared(name) {
  await press(name);
  return jest.mocked(shareText).mock.lastCall[2];
}

test("settings outlive a restart, and auto-sync sends on reconnecting", async () => {
  await openSettings();
  await enter("SMS gateway number", "12a");
  await see(/Enter 3 to 15 digits/);
  await enter("SMS gateway number", "8455");
  expect(screen.getByRole("switch")).not.toBeChecked();
  fireEvent.press(screen.getByRole("switch"));
  await press("Interval");
  await press("Every 30");
  await press("Palette");
  await press("Daylight");
  await pause(20);
  await restart();
  await openSettings();
  expect(await field("SMS gateway number")).toHaveDisplayValue("8455");
  await button("Interval, Every 30");
  await button("Palette, Daylight");
  expect(await shared("Export log")).toMatch(
    /^Started,Finished,Result,Detail\r\n2026.*,ok,/,
  );

  await goHome();
  setOnline(false);
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "12");
  setOnline(true);
  await waitFor(async () =>
    expect(await held(server, "202603")).toEqual({ Admissions1: "12" }),
  );
});

test("a rescue export, imported, gives the same data as a sync", async () => {
  await enterElsewhere(server, "202603", [
    { dataElement: "Referrals01", value: "4" },
  ]);
  await syncAll();
  await goHome();
  await openForm("Outpatients", "February 2026");
  await enter("Admissions", "5");
  await press("Complete");
  await button("Uncomplete");
  await goHome();
  await syncAll();
  await goHome();
  setOnline(false);
  await openForm("Outpatients", "February 2026");
  await press("Uncomplete");
  await button("Complete");
  await goHome();
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "12");
  await enter("Referrals", "");
  await press("Complete");
  await button("Uncomplete");
  await goHome();
  await openSettings();
  await press("Export unsent data");
  await server.admin(
    "POST",
    "dataValueSets",
    JSON.parse(await shared("Values")),
  );
  await server.admin(
    "POST",
    "completeDataSetRegistrations",
    JSON.parse(await shared("Completeness")),
  );
  const state = async () => [
    await held(server, "202603"),
    ...(await Promise.all(
      ["202602", "202603"].map(async (period) =>
        (await registrations(server, period)).some((each) => each.completed),
      ),
    )),
  ];
  const rescued = await state();
  expect(rescued).toEqual([{ Admissions1: "12" }, false, true]);

  await press("Close");
  await goHome();
  setOnline(true);
  await syncAll();
  expect(await state()).toEqual(rescued);
  await goHome();
  await see("0 unsynced");
});

import { clinic, enterElsewhere, held } from "../support/clinic";
import {
  button,
  choose,
  device,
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
  syncEnded,
  type,
  waitFor,
} from "../support/phone";

const isUpload = ({ method }) => method === "POST";

let server;
beforeEach(async () => {
  server = await freshInstall({ today: "2026-04-10", metadata: clinic });
  await signIn("amina");
});

const realTimeout = globalThis.setTimeout;
afterEach(() => void (globalThis.setTimeout = realTimeout));

async function enterInMarch(values) {
  await openForm("Outpatients", "March 2026");
  for (const [name, text] of Object.entries(values)) await enter(name, text);
  await goHome();
}

test("check 11: a refused value keeps its message across a restart, and the others are synced", async () => {
  server.faults.rejectValues(
    ({ dataElement }) => dataElement === "Referrals01",
    "Too high for `Referrals01`",
  );
  await enterInMarch({
    Admissions: "4",
    Referrals: "900",
    "Water used": "1.5",
  });
  await syncAll();
  expect(await held(server, "202603")).toEqual({
    Admissions1: "4",
    WaterUsed01: "1.5",
  });

  setOnline(false);
  await restart();
  await see("1 unsynced");
  await openTab("Sync");
  await button("Hill Clinic · March 2026, Outpatients");
  await press("Referrals: 900, Too high for “Referrals”");
  expect(await field("Referrals")).toHaveDisplayValue("900");

  await press("Back");
  setOnline(true);
  server.faults.clear();
  await press("Retry");
  await see("Everything is on the server");
  expect((await held(server, "202603")).Referrals01).toBe("900");
});

test("no answer in 30 seconds marks the value as an error that can be retried", async () => {
  await enterInMarch({ Admissions: "4" });
  globalThis.setTimeout = (run, ms, ...rest) =>
    realTimeout(run, ms === 30_000 ? 1000 : ms, ...rest);
  server.faults.delay(3000);
  await syncAll();
  await button("1 value, The server did not answer within 30 seconds");
  globalThis.setTimeout = realTimeout;
  server.faults.clear();
  await press("Retry");
  await see("Everything is on the server");
  expect(await held(server, "202603")).toEqual({ Admissions1: "4" });
});

test("a 401 asks for an online sign-in, and the sync then goes ahead", async () => {
  await enterInMarch({ Admissions: "4" });
  server.faults.unauthorized();
  await syncAll();
  await see("Sign in online");
  server.faults.clear();
  await type("Password", "demo1234");
  await press("Sign in");
  await see("Everything is on the server");
  expect(await held(server, "202603")).toEqual({ Admissions1: "4" });
});

test("an edit during a slow upload stays unsent until the next sync", async () => {
  await openForm("Outpatients", "March 2026");
  await enter("Admissions", "12");
  server.faults.delay(2000, isUpload);
  await press("Sync now");
  await waitFor(() =>
    expect(
      server.requests.some(
        (each) => isUpload(each) && each.path.includes("dataValueSets"),
      ),
    ).toBe(true),
  );
  await enter("Admissions", "15");
  await syncEnded();
  await goHome();
  await see("1 unsynced");
  server.faults.clear();
  await syncAll();
  expect(await held(server, "202603")).toEqual({ Admissions1: "15" });
});

test("someone else's change is shown beside ours, and each side can be kept", async () => {
  await enterInMarch({ Admissions: "4", Referrals: "5" });
  await enterElsewhere(server, "202603", [
    { dataElement: "Admissions1", value: "40" },
    { dataElement: "Referrals01", value: "50" },
  ]);
  await syncAll();
  await see("All 2 conflicts in this form");
  await see("Yours: 4");
  await see("Server's: 40");
  await button("Admissions, Changed by brima on 10 Apr 2026");
  expect(await held(server, "202603")).toEqual({
    Admissions1: "40",
    Referrals01: "50",
  });

  await press("Use the server's");
  await waitFor(() => expect(screen.queryByText("Yours: 5")).toBeNull());
  await press("Keep mine");
  await see("Everything is on the server");
  expect(await held(server, "202603")).toEqual({
    Admissions1: "4",
    Referrals01: "50",
  });
});

test("our own upload, whose reply was lost, is no conflict", async () => {
  await enterInMarch({ Admissions: "4" });
  server.faults.dropReply(isUpload);
  await syncAll();
  server.faults.clear();
  await goHome();
  await see("1 unsynced");
  await enterInMarch({ Admissions: "6" });
  await syncAll();
  expect(await held(server, "202603")).toEqual({ Admissions1: "6" });
});

test("partners' values come down apart, and an ended partner is not offered", async () => {
  const nets = (attributeOptionCombo, value) => ({
    dataElement: "NetsGiven01",
    attributeOptionCombo,
    value,
  });
  await enterElsewhere(
    server,
    "202603",
    [nets("CptPartnerX", "8"), nets("CptPartnerY", "3")],
    "Nets0000001",
  );
  await syncAll();
  setOnline(false);
  await goHome();
  await openForm("Nets", "March 2026");
  await press("Partner");
  expect(screen.queryByText("Aid Z")).toBeNull();
  await press("Aid X");
  expect(await field("Nets given")).toHaveDisplayValue("8");
  await press("Back");
  await choose("Partner", "Aid Y");
  expect(await field("Nets given")).toHaveDisplayValue("3");
});

test.each(["0", ""])(
  "a synced 5 changed to %p leaves the server, and does not come back",
  async (text) => {
    await enterInMarch({ Admissions: "5" });
    await syncAll();
    await goHome();
    await enterInMarch({ Admissions: text });
    await syncAll();
    await syncAll();
    await see("Everything is on the server");
    expect(await held(server, "202603")).toEqual({});
    await goHome();
    await openForm("Outpatients", "March 2026");
    expect(await field("Admissions")).toHaveDisplayValue(text);
  },
);

test("a period outside the download says so, and can be fetched", async () => {
  await enterElsewhere(server, "202301", [
    { dataElement: "Admissions1", value: "77" },
  ]);
  await openForm("Outpatients", "January 2023");
  await see("Not downloaded");
  await press("Download");
  await waitFor(async () =>
    expect(await field("Admissions")).toHaveDisplayValue("77"),
  );
});

test("a clock that was reset gets a warning, and March stays reachable", async () => {
  await enterInMarch({ Admissions: "5" });
  await restart(() => (device.now = () => Date.parse("2010-01-01")));
  await see("Check the phone's clock");
  await openForm("Outpatients", "March 2026");
  expect(await field("Admissions")).toHaveDisplayValue("5");
});

test("unsent work outlives a form that was taken away", async () => {
  await enterInMarch({ Admissions: "5" });
  await server.admin("POST", "/api/metadata", {
    users: [
      {
        ...clinic.users[0],
        dataSets: clinic.dataSets.slice(1).map(({ id }) => ({ id })),
      },
    ],
  });
  await openTab("Sync");
  await press("Refresh metadata");
  await syncEnded();
  await button(
    "Hill Clinic · March 2026, Outpatients, 1 value. This form is no longer",
  );
  await see("Admissions: 5");
  await goHome();
  await see("1 unsynced");
  await button("Aggregate, 3 forms");
});

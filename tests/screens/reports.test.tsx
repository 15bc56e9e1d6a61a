import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { enterElsewhere } from "../support/clinic";
import { messagingClinic } from "../support/messaging";
import {
  choose,
  device,
  enter,
  field,
  freshInstall,
  goHome,
  openForm,
  press,
  screen,
  see,
  setOnline,
  signIn,
  syncEnded,
  waitFor,
} from "../support/phone";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const htmlOf = async (name) => (await field(name)).props.source.html;

let server;
beforeEach(async () => {
  server = await freshInstall({
    today: "2026-04-10",
    metadata: messagingClinic,
  });
});

test("check 8: a standard report shows the local sums offline, and prints and shares", async () => {
  await signIn("amina");
  setOnline(false);
  await openForm("Outpatients", "March 2026");
  await enter("Visits, Female", "7");
  await enter("Visits, Male", "5");
  await goHome();
  await press("Reports");
  await see(/Needs server analytics/);
  expect(screen.queryByRole("button", { name: /League table/ })).toBeNull();
  await press("Visit summary");
  await choose("Period", "March 2026");
  const html = await htmlOf("Visit summary");
  expect(html).toContain("All 12; women 7; referred () [Information]");
  expect(html).toContain("Includes 2 changes not yet on the server");
  expect(html).not.toMatch(/go\(\)|Not downloaded/);
  expect((await field("Visit summary")).props.javaScriptEnabled).toBe(false);

  await press("Print");
  expect(printAsync).toHaveBeenCalledWith({ html });
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    device.files.set("file:///print.pdf", options.html);
    return { uri: "file:///print.pdf", numberOfPages: 1 };
  });
  await press("Share as PDF");
  const uri = "file:///cache/Visit-summary-Hill-Clinic-202603.pdf";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.anything()),
  );
  expect(device.files.get(uri)).toBe(html);
});

test("a form's totals flag a period that is not on the phone, until it is downloaded", async () => {
  await enterElsewhere(server, "202203", [
    { dataElement: "Admissions1", value: "41" },
  ]);
  await signIn("chief");
  await press("Reports");
  await press("Outpatients");
  await choose("Organisation unit", "Test District");
  await choose("Period", "March 2022");
  expect(await htmlOf("Outpatients")).toContain("Not downloaded");
  await press("Download this period");
  await syncEnded();
  await waitFor(async () =>
    expect(await htmlOf("Outpatients")).not.toContain("Not downloaded"),
  );
  expect(await htmlOf("Outpatients")).toContain("Admissions</th><td>41</td>");
});

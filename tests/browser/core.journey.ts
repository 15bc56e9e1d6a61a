import { expect, test } from "@playwright/test";

import { clinic, held, registrations } from "../support/clinic";
import { startStandIn } from "../support/stand-in-loader";
import {
  backFromForm,
  button,
  enter,
  field,
  installed,
  openForm,
  openTab,
  press,
  see,
  signIn,
  signOut,
  trySignIn,
} from "./support";

const lastMonth = new Date(
  Date.UTC(new Date().getUTCFullYear(), new Date().getUTCMonth() - 1, 15),
);
const MONTH = lastMonth.toLocaleDateString("en-GB", {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});
const PERIOD = lastMonth.toISOString().slice(0, 7).replace("-", "");

let server;
test.beforeEach(async ({ page }) => {
  server = await startStandIn({ metadata: clinic });
  await page.goto(server.url);
  await signIn(page, "amina");
});
test.afterEach(() => server.close());

async function syncAll(page) {
  await openTab(page, "Sync");
  await press(page, "Sync all");
}

test("checks 1 and 2: offline sign-in takes the right password only", async ({
  page,
  context,
}) => {
  await see(page, "0 unsynced");
  await context.setOffline(true);
  await signOut(page);
  await trySignIn(page, "brima");
  await see(page, "First sign-in requires a connection");
  await trySignIn(page, "amina", "wrong");
  await see(page, "Incorrect credentials");
  await trySignIn(page, "amina");
  await see(page, "0 unsynced");
});

test("checks 3 and 6: offline entry, an invalid value, then sync", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await openForm(page, "Outpatients", MONTH);
  await expect(field(page, "Admissions")).toBeInViewport({ ratio: 1 });
  await field(page, "Admissions").fill("12");
  await page.keyboard.press("Enter");
  await expect(field(page, "Last audit")).toBeFocused();
  await enter(page, "Referrals", "abc");
  await see(page, "Enter a whole number.");
  await press(page, "Back");
  await expect(button(page, `Period, ${MONTH}, Draft`)).toBeVisible();
  await press(page, "Back");
  await see(page, "1 unsynced");
  await context.setOffline(false);
  await syncAll(page);
  await expect.poll(() => held(server, PERIOD)).toEqual({ Admissions1: "12" });
  await openTab(page, "Home");
  await see(page, "0 unsynced");
});

test("check 4: two users on one device", async ({ page }) => {
  await openForm(page, "Outpatients", MONTH);
  await enter(page, "Admissions", "5");
  await backFromForm(page);
  await signOut(page);
  await signIn(page, "brima");
  await see(page, "0 unsynced");
  await signOut(page);
  await signIn(page, "amina");
  await see(page, "1 unsynced");
  await openForm(page, "Outpatients", MONTH);
  await expect(field(page, "Admissions")).toHaveValue("5");
});

test("check 5: section pages", async ({ page }) => {
  await openForm(page, "Maternity", MONTH);
  await press(page, "Next");
  await press(page, "Next");
  await see(page, "Page 3 of 3");
  await expect(button(page, "Next")).toBeDisabled();
});

test("check 7: complete and uncomplete offline", async ({ page, context }) => {
  await context.setOffline(true);
  await openForm(page, "Outpatients", MONTH);
  await field(page, "Admissions").fill("3");
  await press(page, "Complete");
  await expect(field(page, "Admissions")).not.toBeEditable();
  await press(page, "Uncomplete");
  await expect(field(page, "Admissions")).toBeEditable();
  await backFromForm(page);
  await context.setOffline(false);
  await syncAll(page);
  await see(page, "Everything is on the server");
  expect(await held(server, PERIOD)).toEqual({ Admissions1: "3" });
  expect(await registrations(server, PERIOD)).toEqual([]);
});

test("check 11: one value is refused", async ({ page }) => {
  server.faults.rejectValues(
    ({ value }) => value === "900",
    "That is too high",
  );
  await openForm(page, "Outpatients", MONTH);
  await enter(page, "Admissions", "4");
  await enter(page, "Referrals", "900");
  await backFromForm(page);
  await syncAll(page);
  await press(page, "Referrals: 900, That is too high");
  await expect(field(page, "Referrals")).toBeFocused();
  expect(await held(server, PERIOD)).toEqual({ Admissions1: "4" });
});

test("values survive an offline reload 300 ms after the last key", async ({
  page,
  context,
}) => {
  await installed(page);
  await context.setOffline(true);
  await openForm(page, "Outpatients", MONTH);
  for (const [name, text] of [
    ["Admissions", "1"],
    ["Referrals", "2"],
    ["Visits, Female", "3"],
    ["Water used", "4"],
  ]) {
    await field(page, name).fill(text);
    await page.waitForTimeout(300);
  }
  await page.reload();
  await see(page, "4 unsynced");
  await context.setOffline(false);
  await syncAll(page);
  await page.getByLabel("Password", { exact: true }).fill("demo1234");
  await press(page, "Sign in");
  await see(page, "Everything is on the server");
  expect(await held(server, PERIOD)).toEqual({
    Admissions1: "1",
    Referrals01: "2",
    Visits00001: "3",
    WaterUsed01: "4",
  });
});

test("a second tab waits for the first to close", async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto(server.url);
  await see(second, "Open in another tab");
  await page.close();
  await see(second, "0 unsynced");
});

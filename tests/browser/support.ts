import { expect, type Page } from "@playwright/test";

/** Drives the browser build by the names that a screen reader gives. */

const startingWith = (name: string) =>
  new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);

export const button = (page: Page, name: string) =>
  page.getByRole("button", { name: startingWith(name) }).last();

export const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

export const press = (page: Page, name: string) => button(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();

export const see = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

export async function enter(page: Page, name: string, text: string) {
  await field(page, name).fill(text);
  await field(page, name).blur();
}

export async function trySignIn(
  page: Page,
  username: string,
  password = "demo1234",
) {
  await field(page, "Username").fill(username);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await press(page, "Sign in");
}

/** Signs in, and waits for the download that follows. */
export async function signIn(page: Page, username: string, password?: string) {
  await trySignIn(page, username, password);
  await expect(page.getByText(/^Last sync/).first()).toBeVisible({
    timeout: 90_000,
  });
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

export async function signOut(page: Page) {
  await press(page, "Menu");
  await press(page, "Sign out");
}

export async function choose(page: Page, select: string, name: string) {
  await press(page, select);
  const sheet = page.getByRole("dialog");
  await sheet.waitFor();
  if (await field(page, "Search").count())
    await field(page, "Search").fill(name);
  await sheet
    .getByRole("button", { name: startingWith(name) })
    .first()
    .click();
}

/** From Home. */
export async function openForm(
  page: Page,
  dataSet: string,
  period: string,
  unit?: string,
) {
  await press(page, "Aggregate");
  await choose(page, "Data set", dataSet);
  if (unit) await choose(page, "Organisation unit", unit);
  await choose(page, "Period", period);
}

export async function backFromForm(page: Page) {
  await press(page, "Back");
  await button(page, "Data set").waitFor();
  await press(page, "Back");
}

/** Waits until the app can start with no network. */
export const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

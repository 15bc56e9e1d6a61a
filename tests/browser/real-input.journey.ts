import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "@playwright/test";

import {
  button,
  choose,
  installed,
  openForm,
  openTab,
  press,
  see,
  signIn,
} from "./support";

const METADATA = "../shared/data/sierra-leone/metadata.json";
const NGELEHUN = "DiszpKrYNg8";
const CHILD_HEALTH = "BfMAe6Itzgt";
const ADMIN = {
  Authorization: `Basic ${btoa("admin:admin-password")}`,
  "Content-Type": "application/json",
};

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

async function startBackend(port, folder) {
  const env = {
    ...process.env,
    PORT: String(port),
    DATA_DIR: folder,
    ADMIN_PASSWORD: "admin-password",
  };
  const backend = spawn(
    process.execPath,
    ["--import", "tsx", "server/cli.ts", "server"],
    { env, stdio: "ignore" },
  );
  const status = () =>
    fetch(`http://127.0.0.1:${port}/api/me`, { headers: ADMIN }).then(
      (reply) => reply.status,
      String,
    );
  await expect.poll(status, { timeout: 90_000 }).toBe(200);
  return async () => {
    if (backend.kill("SIGTERM")) await once(backend, "exit");
  };
}

test("the main job, on the Sierra Leone metadata and the real backend", async ({
  playwright,
  launchOptions,
  viewport,
}) => {
  test.skip(
    !existsSync(METADATA),
    "The reference data is not beside the checkout",
  );
  test.setTimeout(600_000);
  const folder = mkdtempSync(join(tmpdir(), "main-job-"));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const launch = () =>
    playwright.chromium.launchPersistentContext(join(folder, "browser"), {
      ...launchOptions,
      viewport,
    });
  let stop = await startBackend(port, join(folder, "data"));
  let browser = await launch();
  try {
    const metadata = readFileSync(METADATA, "utf8");
    const users = [
      {
        id: "NgelehunUsr",
        username: "ngelehun",
        password: "demo1234",
        organisationUnits: [{ id: NGELEHUN }],
      },
    ];
    for (const body of [metadata, JSON.stringify({ users })]) {
      expect(
        (
          await fetch(`${url}/api/metadata`, {
            method: "POST",
            headers: ADMIN,
            body,
          })
        ).status,
      ).toBe(200);
    }
    let page = await browser.newPage();
    await page.goto(url);
    await signIn(page, "ngelehun");
    await installed(page);
    await browser.setOffline(true);

    const assigned = JSON.parse(metadata).dataSets.filter((each) =>
      each.organisationUnits.some(({ id }) => id === NGELEHUN),
    );
    expect(assigned).toHaveLength(26);
    await press(page, "Aggregate");
    for (const { name } of assigned) {
      await choose(page, "Data set", name.trim());
      await press(page, "Period");
      const firstChoice = page
        .getByRole("dialog")
        .getByRole("button", { name: /^(?!Close)/, disabled: false })
        .first();
      await firstChoice.click();
      await page.getByRole("dialog").waitFor({ state: "hidden" });
      if (
        !(await button(page, "Sync now").isVisible()) &&
        (await page
          .getByRole("button", { name: /^(Implementing|Project|Target)/ })
          .count())
      ) {
        await page
          .getByRole("button", { name: /^(Implementing|Project|Target)/ })
          .click();
        await firstChoice.click();
      }
      await expect(
        page.getByRole("heading", { name: name.trim() }),
        name,
      ).toBeVisible();
      await expect(
        page
          .getByRole("textbox")
          .or(page.getByRole("radio"))
          .or(page.getByRole("checkbox"))
          .first(),
        name,
      ).toBeVisible();
      await press(page, "Back");
      await button(page, "Data set").waitFor();
    }
    await press(page, "Back");

    await openForm(page, "Child Health", "June 2026");
    await page.getByRole("textbox").nth(0).fill("12");
    await page.getByRole("textbox").nth(1).fill(" 007 ");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("img", { name: "Unsent" })).toHaveCount(2);
    await browser.close();

    browser = await launch();
    await browser.setOffline(true);
    page = await browser.newPage();
    await page.goto(url);
    await see(page, "2 unsynced");
    await browser.setOffline(false);
    await openTab(page, "Sync");
    await press(page, "Sync all");
    await page.getByLabel("Password", { exact: true }).fill("demo1234");
    await press(page, "Sign in");
    await see(page, "Everything is on the server");

    await stop();
    stop = await startBackend(port, join(folder, "data"));
    const reply = await fetch(
      `${url}/api/dataValueSets?dataSet=${CHILD_HEALTH}&orgUnit=${NGELEHUN}&period=202606`,
      { headers: ADMIN },
    );
    expect(
      (await reply.json()).dataValues.map(({ value }) => value).sort(),
    ).toEqual(["12", "7"]);
  } finally {
    await browser.close();
    await stop();
    rmSync(folder, { recursive: true });
  }
});

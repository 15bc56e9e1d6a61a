import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder: string) =>
    ["chromium", "chromium-browser"].map((name) => join(folder, name)),
  );

export default defineConfig({
  testDir: "tests/browser",
  testMatch: "*.journey.ts",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  use: {
    viewport: { width: 360, height: 740 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
    },
  },
});

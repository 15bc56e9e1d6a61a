import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";

import { z } from "zod";

import { createApp } from "./app";
import { DEMO_PASSWORD, DEMO_USERS } from "./demo/ids";
import { loadDemo } from "./demo/load";
import { createBackend } from "./services/backend";
import { parseInput } from "./services/refusal";
import { ADMIN, ensureAdmin } from "./services/users";
import { openFolder, openPostgres } from "./storage/database";

const ROOT = path.join(__dirname, "..");
const WEB_ROOT = path.join(ROOT, "dist", "web");

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  ADMIN_PASSWORD: z.string().optional(),
});

function addressesOf({ address, port, family }: AddressInfo): string[] {
  if (address !== "0.0.0.0")
    return [`http://${family === "IPv6" ? `[${address}]` : address}:${port}`];
  return Object.values(networkInterfaces())
    .flatMap((each) => each ?? [])
    .filter((each) => each.family === "IPv4")
    .map((each) => `http://${each.address}:${port}`);
}

/** Runs the backend until the process is told to stop. */
export async function serve({ demo = false, lan = false }): Promise<void> {
  const env = parseInput(
    environment,
    Object.fromEntries(
      Object.entries(process.env).filter(([, value]) => value),
    ),
  );
  const folder = path.resolve(
    env.DATA_DIR ?? path.join(ROOT, ".data", demo ? "demo" : "server"),
  );
  // The demo has well-known passwords, so it never goes into a real database.
  const storage =
    env.DATABASE_URL && !demo
      ? await openPostgres(env.DATABASE_URL)
      : await openFolder(folder);
  try {
    const backend = createBackend(storage.db);
    const generated = await ensureAdmin(backend, env.ADMIN_PASSWORD);
    if (generated)
      console.log(
        `The password of ${ADMIN} is ${generated}\nKeep it: it is shown only once.`,
      );
    if (demo) await loadDemo(backend);

    const hasBuild = existsSync(path.join(WEB_ROOT, "index.html"));
    const server = createServer(
      createApp(backend, hasBuild ? WEB_ROOT : undefined),
    );
    server.listen(env.PORT, env.HOST ?? (lan ? "0.0.0.0" : "127.0.0.1"));
    await once(server, "listening").catch((cause: NodeJS.ErrnoException) => {
      if (cause.code !== "EADDRINUSE") throw cause;
      throw new Error(`Port ${env.PORT} is in use. Set PORT to another.`);
    });
    const stopped = new Promise((resolve) =>
      process.on("SIGINT", resolve).on("SIGTERM", resolve),
    );
    console.log(
      `Listening on ${addressesOf(server.address() as AddressInfo).join(" and ")}`,
    );
    if (!hasBuild)
      console.log(
        "Serving the API only. `npm run build:web` makes the browser build.",
      );
    if (demo)
      console.log(
        `Sign in as ${Object.keys(DEMO_USERS).join(", ")} with the password ${DEMO_PASSWORD}`,
      );

    await stopped;
    setTimeout(() => server.closeAllConnections(), 5_000).unref();
    await once(server.close(), "close");
  } finally {
    await storage.close();
  }
}

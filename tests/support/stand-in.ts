import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import express from "express";

import { createApp } from "../../server/app";
import { loadDemo } from "../../server/demo/load";
import { allowAnyOrigin } from "../../server/routes/api";
import { basicCredentials } from "../../server/routes/authenticate";
import { createBackend } from "../../server/services/backend";
import { importMetadata } from "../../server/services/metadata/import";
import { ADMIN, ensureAdmin } from "../../server/services/users";
import { emptyStorage } from "./stand-in-database";
import { createFaults, type Faults } from "./stand-in-faults";

export const ADMIN_PASSWORD = "admin-password";

const WEB_ROOT = path.join(__dirname, "../../dist/web");

export interface StandInOptions {
  now?: () => number;
  /** UTC unless given. */
  timeZone?: string;
  /** A metadata export, with `users`. It is imported after the demo. */
  metadata?: object;
  demo?: boolean;
}

/** `path` may be `me`, `/me` or `/api/me`. The call meets no fault, and is not in `requests`. */
export type Call = (
  method: string,
  path: string,
  body?: unknown,
) => Promise<{ status: number; body: any }>;

export interface StandIn {
  /** The server's address, without `/api`. It also serves the browser build, if there is one. */
  url: string;
  admin: Call;
  as(username: string, password: string): Call;
  faults: Faults;
  /** What reached the API, in order. `path` starts with `/api/`; `url` adds the query. */
  requests: { method: string; path: string; url: string; user?: string }[];
  close(): Promise<void>;
}

const DIRECT = "X-Stand-In-Direct";

function caller(url: string, username: string, password: string): Call {
  return async (method, resource, body) => {
    const reply = await fetch(
      `${url}/api/${resource.replace(/^\/?(api\/)?/, "")}`,
      {
        method,
        headers: {
          Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`,
          "Content-Type": "application/json",
          [DIRECT]: "true",
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      },
    );
    const text = await reply.text();
    return { status: reply.status, body: text ? JSON.parse(text) : undefined };
  };
}

/** The real backend on an empty database, over loopback HTTP. Tests import it from `stand-in-loader`. */
export async function startStandIn({
  now = Date.now,
  timeZone = "UTC",
  metadata,
  demo,
}: StandInOptions = {}): Promise<StandIn> {
  const storage = await emptyStorage();
  const backend = createBackend(storage.db, { now, timeZone });
  await ensureAdmin(backend, ADMIN_PASSWORD);
  if (demo) await loadDemo(backend);
  if (metadata)
    await importMetadata(backend, JSON.parse(JSON.stringify(metadata)));

  const { faults, middleware } = createFaults();
  const requests: StandIn["requests"] = [];
  let closed = false;
  const app = express()
    .use("/api", allowAnyOrigin)
    .use((request, response, next) => {
      const { method, path, url } = request;
      if (!path.startsWith("/api/") || request.get(DIRECT)) return next();
      requests.push({
        method,
        path,
        url,
        user: basicCredentials(request)?.username,
      });
      // A request still delayed at the end must not reach the next stand-in's database.
      void middleware(
        request,
        response,
        (error?: unknown) => closed || next(error),
      );
    })
    .use(createApp(backend, existsSync(WEB_ROOT) ? WEB_ROOT : undefined));

  // With no idle timeout, a client never reuses a connection just as the server closes it.
  const server = createServer({ keepAliveTimeout: 0 }, app).on(
    "connection",
    (socket) => socket.unref(),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  server.unref();
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    admin: caller(url, ADMIN, ADMIN_PASSWORD),
    as: (username, password) => caller(url, username, password),
    faults,
    requests,
    async close() {
      if (closed) return;
      closed = true;
      faults.clear();
      server.close().closeAllConnections();
      await storage.close();
    },
  };
}

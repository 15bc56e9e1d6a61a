import { randomBytes } from "node:crypto";

import { sql } from "drizzle-orm";
import { Client } from "pg";

import {
  type Database,
  openPglite,
  openPostgres,
  type Storage,
} from "../../server/storage/database";
import * as tables from "../../server/storage/tables";

// An open PGlite sets a 10-second timer for its statistics, which would hold up the end of a run.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, self, parameters: Parameters<typeof setTimeout>) {
    const timer: NodeJS.Timeout = Reflect.apply(target, self, parameters);
    return new Error().stack?.includes("__setitimer_js")
      ? timer.unref()
      : timer;
  },
});

/** PGlite takes seconds to start, so an instance is emptied and used again. */
const idle: Database[] = [];

async function borrowPglite(): Promise<Storage> {
  const db = idle.pop() ?? (await openPglite()).db;
  await db.execute(sql`truncate ${sql.join(Object.values(tables), sql`, `)}`);
  return {
    db,
    close: async () => {
      idle.push(db);
    },
  };
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own beside the one that the address names, which is left untouched. */
async function createPostgres(address: string): Promise<Storage> {
  const name = `stand_in_${randomBytes(8).toString("hex")}`;
  await run(address, `create database ${name}`);
  const url = new URL(address);
  url.pathname = name;
  const { db, close } = await openPostgres(url.href);
  return {
    db,
    close: () => close().then(() => run(address, `drop database ${name}`)),
  };
}

/** An empty database: on PostgreSQL if `TEST_DATABASE_URL` is set, or else in memory. */
export function emptyStorage(): Promise<Storage> {
  const address = process.env.TEST_DATABASE_URL;
  return address ? createPostgres(address) : borrowPglite();
}

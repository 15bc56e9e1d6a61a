import { randomUUID } from "node:crypto";

import { upsert } from "./bulk";
import type { Database } from "./database";
import { readSetting, writeSetting } from "./settings";
import { metadata, users } from "./tables";

export type MetadataRow = typeof metadata.$inferSelect;
export type User = typeof users.$inferSelect;

/** Everything that an administrator imports. */
export interface Setup {
  rows: MetadataRow[];
  users: User[];
}

const REVISION = "metadata-revision";

/** Changes whenever the setup does. */
export function readRevision(db: Database): Promise<string | undefined> {
  return readSetting(db, REVISION);
}

export async function readSetup(db: Database): Promise<Setup> {
  return {
    rows: await db.select().from(metadata).orderBy(metadata.kind, metadata.id),
    users: await db.select().from(users),
  };
}

/** Stores the rows that `plan` returns. Writing the revision first makes imports take turns. */
export function changeSetup<Plan extends Setup>(
  db: Database,
  plan: (current: Setup) => Plan,
): Promise<Plan> {
  return db.transaction(async (tx) => {
    await writeSetting(tx, REVISION, randomUUID());
    const changes = plan(await readSetup(tx));
    await upsert(tx, metadata, [metadata.kind, metadata.id], changes.rows);
    await upsert(tx, users, [users.id], changes.users);
    return changes;
  });
}

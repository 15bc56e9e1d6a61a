import { eq } from "drizzle-orm";

import { upsert } from "./bulk";
import type { Database } from "./database";
import { settings } from "./tables";

export async function readSetting(
  db: Database,
  name: string,
): Promise<string | undefined> {
  const [row] = await db.select().from(settings).where(eq(settings.name, name));
  return row?.value;
}

export function writeSetting(
  db: Database,
  name: string,
  value: string,
): Promise<void> {
  return upsert(db, settings, [settings.name], [{ name, value }]);
}

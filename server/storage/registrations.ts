import { and, eq } from "drizzle-orm";

import type { FormRef } from "@shared/models/sheet";

import { isAmong, upsert } from "./bulk";
import type { Database } from "./database";
import { inScope, type Scope } from "./scope";
import { registrations } from "./tables";

export type StoredRegistration = typeof registrations.$inferSelect;

const KEY = [
  registrations.dataSet,
  registrations.unit,
  registrations.period,
  registrations.attribute,
];

/** In a fixed order, so that an unchanged list keeps its ETag. */
export function findRegistrations(
  db: Database,
  filter: Scope & { dataSets: string[] },
): Promise<StoredRegistration[]> {
  return db
    .select()
    .from(registrations)
    .where(
      and(
        inScope(registrations, filter),
        isAmong(registrations.dataSet, filter.dataSets),
      ),
    )
    .orderBy(...KEY);
}

export function saveRegistrations(
  db: Database,
  rows: StoredRegistration[],
): Promise<void> {
  return upsert(db, registrations, KEY, rows);
}

export async function deleteRegistration(
  db: Database,
  form: FormRef,
): Promise<void> {
  await db
    .delete(registrations)
    .where(
      and(
        eq(registrations.dataSet, form.dataSet),
        eq(registrations.unit, form.unit),
        eq(registrations.period, form.period),
        eq(registrations.attribute, form.attribute),
      ),
    );
}

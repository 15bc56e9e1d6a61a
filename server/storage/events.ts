import { and, asc, desc, eq, gte, lte, sql } from "drizzle-orm";

import { isAmong, upsert } from "./bulk";
import type { Database } from "./database";
import { events } from "./tables";

export type EventRow = typeof events.$inferSelect;

export interface EventFilter {
  programs: string[];
  units: string[];
  ids?: string[];
  occurredAfter?: string;
  occurredBefore?: string;
  updatedAfter?: Date;
  includeDeleted: boolean;
  newestFirst?: boolean;
}

/** Imports read, check and write, so they take turns until the end of their transaction. */
export async function lockEvents(db: Database): Promise<void> {
  await db.execute(sql`lock table ${events} in share row exclusive mode`);
}

export function eventsById(db: Database, ids: string[]): Promise<EventRow[]> {
  return db.select().from(events).where(isAmong(events.id, ids));
}

export function saveEvents(db: Database, rows: EventRow[]): Promise<void> {
  return upsert(db, events, [events.id], rows);
}

export function findEvents(
  db: Database,
  filter: EventFilter,
  page: number,
  pageSize: number,
): Promise<EventRow[]> {
  const { ids, occurredAfter, occurredBefore, updatedAfter } = filter;
  return db
    .select()
    .from(events)
    .where(
      and(
        isAmong(events.program, filter.programs),
        isAmong(events.unit, filter.units),
        ids ? isAmong(events.id, ids) : undefined,
        occurredAfter ? gte(events.occurred, occurredAfter) : undefined,
        occurredBefore ? lte(events.occurred, occurredBefore) : undefined,
        updatedAfter ? gte(events.updatedAt, updatedAfter) : undefined,
        filter.includeDeleted ? undefined : eq(events.deleted, false),
      ),
    )
    .orderBy(
      ...(filter.newestFirst ? [desc(events.occurred)] : []),
      asc(events.id),
    )
    .limit(pageSize)
    .offset((page - 1) * pageSize);
}

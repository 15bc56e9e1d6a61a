import { and, eq, gte, sql } from "drizzle-orm";

import { asRecords, columnList, isAmong, upsert } from "./bulk";
import type { Database } from "./database";
import { inScope, type Scope } from "./scope";
import { dataValues } from "./tables";

export type StoredValue = typeof dataValues.$inferSelect;
export type ValueKey = Pick<
  StoredValue,
  "unit" | "period" | "element" | "combo" | "attribute"
>;

const KEY = [
  dataValues.unit,
  dataValues.period,
  dataValues.element,
  dataValues.combo,
  dataValues.attribute,
];

export interface ValueFilter extends Scope {
  elements: string[];
  attributes?: string[];
  changedSince?: Date;
  includeDeleted?: boolean;
}

export function findValues(
  db: Database,
  filter: ValueFilter,
): Promise<StoredValue[]> {
  return db
    .select()
    .from(dataValues)
    .where(
      and(
        inScope(dataValues, filter),
        isAmong(dataValues.element, filter.elements),
        filter.attributes && isAmong(dataValues.attribute, filter.attributes),
        filter.changedSince && gte(dataValues.updatedAt, filter.changedSince),
        filter.includeDeleted ? undefined : eq(dataValues.deleted, false),
      ),
    );
}

/** The rows at these keys, deleted ones too, locked until the transaction ends. */
export function lockValues(
  tx: Database,
  keys: ValueKey[],
): Promise<StoredValue[]> {
  const key = columnList(KEY);
  return tx
    .select()
    .from(dataValues)
    .where(sql`(${key}) in (select ${key} from ${asRecords(dataValues, keys)})`)
    .orderBy(...KEY)
    .for("update");
}

export function saveValues(db: Database, rows: StoredValue[]): Promise<void> {
  return upsert(db, dataValues, KEY, rows);
}

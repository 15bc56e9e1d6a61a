import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { chunk } from "@shared/rules/collections";

import type { Database } from "./database";

const ROWS_PER_STATEMENT = 10_000;

/** One parameter however many rows there are: a statement takes at most 65,535. */
export function asRecords<Table extends PgTable>(
  table: Table,
  rows: Partial<Table["$inferSelect"]>[],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(
      columns.map(([property, { name }]) => [name, row[property]]),
    ),
  );
  return sql`jsonb_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::jsonb)`;
}

export function columnList(columns: PgColumn[]): SQL {
  return sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}

export function isAmong(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)}::text[])`;
}

/** Inserts whole rows, replacing those that have the same `key`. Each key may come only once. */
export async function upsert<Table extends PgTable>(
  db: Database,
  table: Table,
  key: PgColumn[],
  rows: Table["$inferSelect"][],
): Promise<void> {
  const assignments = Object.values(getTableColumns(table))
    .filter((column) => !key.includes(column))
    .map(
      ({ name }) =>
        sql`${sql.identifier(name)} = excluded.${sql.identifier(name)}`,
    );
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} select * from ${asRecords(table, some)}
      on conflict (${columnList(key)}) do update set ${sql.join(assignments, sql`, `)}`);
  }
}

import { z } from "zod";

import { uid } from "@shared/models/wire";
import { withEntry } from "@shared/rules/collections";

import { changeSetup, type MetadataRow } from "../../storage/metadata";
import type { Backend } from "../backend";
import { parseInput, Refusal } from "../refusal";
import { mergeUsers, readUserChanges } from "../users";
import { type Item, STORED_KINDS } from "./graph";
import { linkGraph } from "./link";
import { catalogOf } from "./registry";
import { reviewImport, type Skipped } from "./review";

const exportSchema = z.looseObject(
  Object.fromEntries(
    STORED_KINDS.map((kind) => [
      kind,
      z.array(z.looseObject({ id: uid })).default([]),
    ]),
  ),
);

export interface MetadataReport {
  status: "OK";
  stats: { created: number; updated: number; ignored: number; total: number };
  /** What was left out or will not show in the app, and why. */
  skipped: Skipped[];
}

const keyOf = (kind: string, id: string): string => `${kind}/${id}`;

/** A property that the change leaves out is kept, and one that it sets to `null` is removed. */
function merged(old: Item | undefined, change: Item): Item {
  const properties = Object.entries(change).reduce<Record<string, unknown>>(
    (item, [property, value]) => withEntry(item, property, value),
    { ...old },
  );
  return { ...properties, id: change.id };
}

function unusedLists(lists: Record<string, unknown>): Skipped[] {
  return Object.entries(lists).flatMap(([kind, list]) =>
    Array.isArray(list) && kind !== "users" && !STORED_KINDS.includes(kind)
      ? [{ kind, count: list.length, reason: "the app does not use them" }]
      : [],
  );
}

/** Merges a DHIS2 metadata export by id. It is stored whole or not at all. */
export async function importMetadata(
  backend: Backend,
  body: unknown,
): Promise<MetadataReport> {
  const lists = parseInput(exportSchema, body);
  const userChanges = await readUserChanges(body);
  const incoming = STORED_KINDS.flatMap((kind) =>
    (lists[kind] ?? []).map((item) => ({ kind, item })),
  );
  if (incoming.length + userChanges.length === 0)
    throw new Refusal(400, "The file holds no metadata that this server uses");

  const { report } = await changeSetup(backend.db, (current) => {
    const all = new Map(
      current.rows.map((row) => [keyOf(row.kind, row.id), row]),
    );
    const changed = new Map<string, MetadataRow>();
    for (const { kind, item } of incoming) {
      const key = keyOf(kind, item.id);
      const row = { kind, id: item.id, body: merged(all.get(key)?.body, item) };
      all.set(key, row);
      changed.set(key, row);
    }
    const rows = [...changed.values()];
    const graph = linkGraph([...all.values()]);
    const catalog = catalogOf(graph);
    const notes = reviewImport(graph, rows);

    const known = new Set(current.users.map(({ id }) => id));
    // An export from DHIS2 lists the users who made it, without their passwords.
    const accounts = userChanges.filter(
      ({ id, passwordHash }) =>
        passwordHash || known.has(id) || rows.length === 0,
    );
    const users = mergeUsers(catalog, current.users, accounts);
    const left = [
      ...unusedLists(lists),
      {
        kind: "users",
        count: userChanges.length - accounts.length,
        reason: "a new user needs a password",
      },
    ];

    const created =
      all.size -
      current.rows.length +
      users.filter(({ id }) => !known.has(id)).length;
    const stored = rows.length + users.length;
    const ignored = left.reduce((sum, { count }) => sum + count, 0);
    const stats = {
      created,
      updated: stored - created,
      ignored,
      total: stored + ignored,
    };
    return {
      rows,
      users,
      report: {
        stats,
        skipped: [...notes, ...left].filter(({ count }) => count > 0),
      },
    };
  });
  return { status: "OK", ...report };
}

import { nameOf } from "@shared/rules/catalog";

import { defineRecord } from "@/lib/storage/records";
import type { Session } from "@/lib/stores/session";

/** The names behind the ids in unsent work, which outlives a form that the server takes away. */
export const REMEMBERED_NAMES = defineRecord<Record<string, string>>(
  "names",
  {},
);

/** Call it before the metadata can change. */
export function rememberNames({ store, catalog }: Session): Promise<void> {
  const ids = [...store.sheets.unsettled].flatMap(
    ([name, { pending, drafts, completions }]) => [
      ...name.split("/").slice(1),
      ...Object.keys(completions).flatMap((key) => key.split(".")),
      ...Object.entries({ ...drafts, ...pending }).flatMap(
        ([key, { dataSet }]) => [dataSet, ...key.split(".")],
      ),
    ],
  );
  return store.records.update(REMEMBERED_NAMES, (known) =>
    Object.fromEntries(
      ids.map((id) => [
        id,
        nameOf(catalog, id) === id ? (known[id] ?? id) : nameOf(catalog, id),
      ]),
    ),
  );
}

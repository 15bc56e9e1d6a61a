import { z } from "zod";

import {
  type ItemOf,
  type KindName,
  METADATA_KINDS,
} from "@shared/models/metadata";

import type { AdminClient } from "./client";

interface Named {
  id: string;
  displayName: string;
  code?: string;
}

/** Every object of a kind, read as the app reads it. */
export async function fetchAll<Kind extends KindName>(
  client: AdminClient,
  kind: Kind,
): Promise<ItemOf<Kind>[]> {
  const { fields, schema } = METADATA_KINDS[kind];
  const reply = await client.get(
    kind,
    { fields, paging: "false" },
    z.object({ [kind]: z.array(schema) }),
  );
  return reply[kind] as ItemOf<Kind>[];
}

/** The one item that has this id, code or name. */
export function pick<Item extends Named>(
  items: Item[],
  text: string,
  noun: string,
): Item {
  const wanted = text.trim().toLowerCase();
  const byId = items.find(({ id }) => id === text);
  const found = byId
    ? [byId]
    : items.filter(({ code, displayName }) =>
        [code, displayName].some(
          (each) => each?.trim().toLowerCase() === wanted,
        ),
      );
  const [first] = found;
  if (!first)
    throw new Error(
      `No ${noun} has the id, code or name "${text}". The "list" command shows them.`,
    );
  if (found.length > 1)
    throw new Error(
      `More than one ${noun} is called "${text}". Use its id: ${found.map(({ id }) => id).join(" or ")}.`,
    );
  return first;
}

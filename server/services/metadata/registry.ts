import { type Metadata, METADATA_KINDS } from "@shared/models/metadata";
import { describeFault, type MetadataKind } from "@shared/models/wire";
import { buildCatalog, type Catalog } from "@shared/rules/catalog";

import type { Database } from "../../storage/database";
import { readRevision, readSetup, type User } from "../../storage/metadata";
import { Refusal } from "../refusal";
import { parseFields, project } from "./fields";
import { type Graph, itemsOf } from "./graph";
import { linkGraph } from "./link";

/** The metadata and users at one revision. */
export interface Registry {
  graph: Graph;
  catalog: Catalog;
  /** By username in lower case. */
  users: ReadonlyMap<string, User>;
}

/** Reads the metadata exactly as the app does, so that both sides apply the same rules to it. */
export function catalogOf(graph: Graph): Catalog {
  const lists = Object.entries<MetadataKind>(METADATA_KINDS).map(
    ([kind, { fields, schema }]) => {
      const asked = parseFields(fields);
      const items = itemsOf(graph, kind).map((item) => {
        const parsed = schema.safeParse(project(graph, item, asked));
        if (!parsed.success)
          throw new Refusal(
            409,
            `${kind} ${item.id}: ${describeFault(parsed.error)}`,
          );
        return parsed.data;
      });
      return [kind, items];
    },
  );
  return buildCatalog(Object.fromEntries(lists) as Metadata);
}

/** The revision lives in the database, so servers that share one see each other's imports. */
export function cachedRegistry(db: Database): () => Promise<Registry> {
  let cached: { revision?: string; registry: Registry } | undefined;
  return async () => {
    const revision = await readRevision(db);
    if (cached && cached.revision === revision) return cached.registry;
    const { rows, users } = await readSetup(db);
    const graph = linkGraph(rows);
    const registry = {
      graph,
      catalog: catalogOf(graph),
      users: new Map(users.map((user) => [user.login, user])),
    };
    cached = { revision, registry };
    return registry;
  };
}

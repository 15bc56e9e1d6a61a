import type { KindName } from "@shared/models/metadata";

import type { Caller } from "../access";
import { Refusal } from "../refusal";
import { parseFields, project } from "./fields";
import { follow, type Graph, isRecord, type Item, itemsOf } from "./graph";

export interface ListQuery {
  fields: string;
  filter: string[];
  paging: boolean;
  page: number;
  pageSize: number;
}

function valuesAt(graph: Graph, item: Item, path: string[]): unknown[] {
  return path.reduce<unknown[]>(
    (values, property) =>
      values
        .filter(isRecord)
        .flatMap((value) => value[property] ?? [])
        .map((value) => follow(graph, property, value)),
    [item],
  );
}

function parseFilter(graph: Graph, filter: string): (item: Item) => boolean {
  const [, path, equal, list] =
    /^([\w.]+):(?:eq:(.*)|in:\[(.+)\])$/.exec(filter) ?? [];
  if (!path)
    throw new Refusal(
      400,
      `filter: write path:eq:value or path:in:[a,b], not ${filter}`,
      "E1003",
    );
  const wanted = new Set(list?.split(",") ?? [equal]);
  return (item) =>
    valuesAt(graph, item, path.split(".")).some(
      (value) => !isRecord(value) && wanted.has(String(value)),
    );
}

/** Units and forms are listed only to their own users, so `withinUserHierarchy` always holds. */
export function visibleItems(caller: Caller, kind: KindName): Item[] {
  const items = itemsOf(caller.registry.graph, kind);
  if (kind === "organisationUnits")
    return items.filter(({ id }) => caller.units.has(id));
  if (kind === "dataSets" || kind === "programs")
    return items.filter(({ id }) => caller[kind].has(id));
  return items;
}

export function listMetadata(
  caller: Caller,
  kind: KindName,
  query: ListQuery,
): object {
  const { graph } = caller.registry;
  const fields = parseFields(query.fields);
  const filters = query.filter.map((filter) => parseFilter(graph, filter));
  const found = visibleItems(caller, kind).filter((item) =>
    filters.every((passes) => passes(item)),
  );
  const show = (items: Item[]): object => ({
    [kind]: items.map((item) => project(graph, item, fields)),
  });
  if (!query.paging) return show(found);
  const { page, pageSize } = query;
  return {
    pager: {
      page,
      pageSize,
      total: found.length,
      pageCount: Math.ceil(found.length / pageSize),
    },
    ...show(found.slice((page - 1) * pageSize, page * pageSize)),
  };
}

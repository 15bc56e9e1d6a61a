import { METADATA_KINDS } from "@shared/models/metadata";

export interface Item {
  id: string;
  [property: string]: unknown;
}

/** Metadata objects by kind and id. They refer to each other as `{ id }`. */
export type Graph = ReadonlyMap<string, ReadonlyMap<string, Item>>;

/** The kinds that the app asks for, and those that they are made of. */
export const STORED_KINDS = [
  ...Object.keys(METADATA_KINDS),
  "categories",
  "categoryOptions",
  "categoryOptionCombos",
  "options",
  "indicatorTypes",
  "programStages",
  "programStageSections",
  "programStageDataElements",
  "programRuleActions",
];

const IRREGULAR: Record<string, string> = {
  parent: "organisationUnits",
  dataset: "dataSets",
  optionId: "categoryOptionCombos",
};

const TARGETS = new Map([
  ...STORED_KINDS.flatMap((kind) => [
    [kind, kind] as const,
    [kind.slice(0, -1), kind] as const,
  ]),
  ...Object.entries(IRREGULAR),
]);

/** The kind that a property such as `dataSet` or `categoryOptions` refers to. */
export function targetKind(property: string): string | undefined {
  return TARGETS.get(property);
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isItem(value: unknown): value is Item {
  return isRecord(value) && typeof value.id === "string";
}

/** The objects or references in a property, whether it holds one or a list. */
export function itemsIn(value: unknown): Item[] {
  return [value].flat().filter(isItem);
}

export function itemsOf(graph: Graph, kind: string): Item[] {
  return [...(graph.get(kind)?.values() ?? [])];
}

/** The object that a property's value refers to, or the value itself if it refers to none. */
export function follow(
  graph: Graph,
  property: string,
  value: unknown,
): unknown {
  return (
    (isItem(value) && graph.get(targetKind(property) ?? "")?.get(value.id)) ||
    value
  );
}

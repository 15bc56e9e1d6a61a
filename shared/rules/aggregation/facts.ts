import type { Coverage } from "../../models/coverage";
import type { OrgUnit } from "../../models/form-metadata";
import type { Sheet } from "../../models/sheet";
import type { Catalog } from "../catalog";
import { isEmpty, perObject } from "../collections";
import { splitCellKey } from "../sheet";
import { subtree } from "../units";

/** One value. A `null` number is a deletion that the server does not have yet. */
export type Cell = [
  combo: string,
  attribute: string,
  number: number | null,
  unsent: 0 | 1,
];

/** A sheet's numbers by element. */
export type SheetDigest = Record<string, Cell[]>;

/** All that figures of data elements are computed from. */
export interface ValueFacts {
  catalog: Catalog;
  coverage: Coverage;
  /** By period id, then unit id. */
  values: ReadonlyMap<string, Record<string, SheetDigest>>;
}

/** How much of what a figure rests on is on the phone. */
export type Downloaded = "all" | "some" | "none";

export interface Figure {
  /** `null` is a gap, which is not 0. */
  value: number | null;
  /** Unless `all`, the server may hold more than `value` accounts for. */
  downloaded: Downloaded;
  /** Names the changes behind it that the server does not have yet. */
  unsent: string[];
}

export function combineDownloaded(parts: Iterable<Downloaded>): Downloaded {
  const [first = "all", second] = new Set(parts);
  return second ? "some" : first;
}

function numberIn(text: string | undefined): number | null {
  if (text === "true" || text === "false") return Number(text === "true");
  return text?.trim() && Number.isFinite(Number(text)) ? Number(text) : null;
}

/** Drafts, and values that the server removed, are left out. */
export function digestSheet(
  { values, pending }: Sheet,
  elements: ReadonlySet<string>,
): SheetDigest | undefined {
  const digest: SheetDigest = {};
  const deletions = Object.keys(pending).filter((key) => !(key in values));
  for (const key of [...Object.keys(values), ...deletions]) {
    if (!elements.has(key.slice(0, key.indexOf(".")))) continue;
    const { element, combo, attribute } = splitCellKey(key);
    const unsent = key in pending ? 1 : 0;
    const cell: Cell = [combo, attribute, numberIn(values[key]), unsent];
    (digest[element] ??= []).push(cell);
  }
  return isEmpty(digest) ? undefined : digest;
}

const subtrees = perObject((_: Catalog) => new Map<string, OrgUnit[]>());

/** These units and all below them, each once however the roots overlap. */
export function unitsUnder(
  catalog: Catalog,
  roots: readonly string[],
): OrgUnit[] {
  const known = subtrees(catalog);
  const units = known.get(roots.join()) ?? subtree(catalog, roots);
  known.set(roots.join(), units);
  return units;
}

import { createHash } from "node:crypto";

import { product } from "@shared/rules/collections";

import { Refusal } from "../refusal";
import { follow, type Graph, type Item, itemsIn } from "./graph";

const MAX_OPTION_COMBOS = 10_000;

/** Values are stored under this id, so it depends on nothing but the combo and the options. */
function idOf(combo: Item, options: Item[]): string {
  const source = [combo.id, ...options.map(({ id }) => id).sort()].join();
  return `g${createHash("sha256").update(source).digest("base64").replace(/[+/=]/g, "").slice(0, 10)}`;
}

/** One option combo for each choice of options, for a category combo that was given none. */
export function generateOptionCombos(graph: Graph, combo: Item): Item[] {
  const members = (owner: Item, property: string): Item[] =>
    itemsIn(owner[property]).flatMap((ref) =>
      itemsIn(follow(graph, property, ref)),
    );
  const choices = members(combo, "categories").map((category) =>
    members(category, "categoryOptions"),
  );
  if (choices.length === 0) return [];
  if (
    choices.reduce((size, options) => size * options.length, 1) >
    MAX_OPTION_COMBOS
  )
    throw new Refusal(
      409,
      `categoryCombos ${combo.id}: it has more than ${MAX_OPTION_COMBOS} combinations of options`,
    );
  return product(choices).map((options) => {
    const name = options.map(({ displayName }) => displayName).join(", ");
    return {
      id: idOf(combo, options),
      name,
      displayName: name,
      categoryOptions: options,
    };
  });
}

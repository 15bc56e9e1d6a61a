import { Refusal } from "../refusal";
import { follow, type Graph, isItem, isRecord, targetKind } from "./graph";

/** The properties asked for, each with those asked of its own value. */
export type Fields = Map<string, Fields>;

const MAX_DEPTH = 5;

/** Reads DHIS2's `id,parent[id,name]`. */
export function parseFields(text: string): Fields {
  const root: Fields = new Map();
  const open = [root];
  let last: Fields | undefined;
  for (const token of text.match(/[[\]]|[^[\],\s]+/g) ?? []) {
    if (token === "[") open.push(last ?? new Map());
    else if (token === "]") open.pop();
    else {
      last = open.at(-1)?.get(token) ?? new Map();
      open.at(-1)?.set(token, last);
    }
    if (open.length === 0) break;
    if (open.length > MAX_DEPTH)
      throw new Refusal(400, `fields: nested more than ${MAX_DEPTH} deep`);
  }
  if (open.length !== 1)
    throw new Refusal(400, "fields: the brackets do not match");
  return root;
}

function projectValue(
  graph: Graph,
  property: string,
  value: unknown,
  fields: Fields,
): unknown {
  if (Array.isArray(value))
    return value.map((each) => projectValue(graph, property, each, fields));
  if (fields.size === 0)
    return isItem(value) && targetKind(property) ? { id: value.id } : value;
  const target = follow(graph, property, value);
  return isRecord(target) ? project(graph, target, fields) : target;
}

/** The asked properties of an object. Unknown names and nulls are left out. */
export function project(
  graph: Graph,
  source: Record<string, unknown>,
  fields: Fields,
): Record<string, unknown> {
  const names = fields.has("*") ? Object.keys(source) : [...fields.keys()];
  return Object.fromEntries(
    names
      .filter((name) => Object.hasOwn(source, name) && source[name] != null)
      .map((name) => [
        name,
        projectValue(graph, name, source[name], fields.get(name) ?? new Map()),
      ]),
  );
}

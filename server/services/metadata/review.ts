import { groupBy } from "@shared/rules/collections";
import { isPeriodType } from "@shared/rules/periods";

import type { MetadataRow } from "../../storage/metadata";
import { Refusal } from "../refusal";
import { type Graph, isItem, isRecord, type Item, targetKind } from "./graph";

export interface Skipped {
  kind: string;
  count: number;
  reason: string;
}

const VALUE_TYPES =
  /^(INTEGER(_POSITIVE|_NEGATIVE|_ZERO_OR_POSITIVE)?|NUMBER|PERCENTAGE|UNIT_INTERVAL|BOOLEAN|TRUE_ONLY|DATE|DATETIME|TIME|AGE|(LONG_|MULTI_)?TEXT|LETTER|PHONE_NUMBER|EMAIL|URL|USERNAME|COORDINATE|GEOJSON|ORGANISATION_UNIT|REFERENCE|TRACKER_ASSOCIATE|FILE_RESOURCE|IMAGE)$/;

/** By kind, the kinds without which its forms would lose fields or take any value. */
const NEEDS: Record<string, string[]> = {
  dataSets: ["categoryCombos", "dataElements"],
  programs: ["categoryCombos"],
  dataElements: ["categoryCombos", "optionSets"],
  categoryCombos: ["categories"],
  categories: ["categoryOptions"],
};

/** Why the app will not show an object that is stored all the same. */
function whyHidden(kind: string, item: Item): string | null {
  if (kind === "programs" && item.programType !== "WITHOUT_REGISTRATION")
    return "the app shows only programs without registration";
  if (kind === "reports" && item.type !== "HTML")
    return "the app shows only HTML reports";
  if (kind === "smsCommands" && item.parserType !== "KEY_VALUE_PARSER")
    return "the app sends only key-value commands";
  if (kind === "dataSets" && !isPeriodType(String(item.periodType)))
    return `the app has no period type ${String(item.periodType)}`;
  return null;
}

/** References to objects that do not exist. An object with more than an id is its own content. */
function openReferences(
  graph: Graph,
  property: string,
  value: unknown,
): { kind: string; id: string }[] {
  if (Array.isArray(value))
    return value.flatMap((each) => openReferences(graph, property, each));
  if (!isRecord(value)) return [];
  const kind = targetKind(property);
  if (kind && isItem(value) && Object.keys(value).length === 1)
    return graph.get(kind)?.has(value.id) ? [] : [{ kind, id: value.id }];
  return Object.entries(value).flatMap(([name, inner]) =>
    openReferences(graph, name, inner),
  );
}

/** Refuses imported rows that would break a form, and lists what the app will pass over. */
export function reviewImport(graph: Graph, rows: MetadataRow[]): Skipped[] {
  const hidden: { kind: string; reason: string }[] = [];
  const absent = new Map<string, { kind: string; reason: string }>();
  for (const { kind, id, body } of rows) {
    if (kind === "dataElements" && !VALUE_TYPES.test(String(body.valueType)))
      throw new Refusal(
        409,
        `${kind} ${id}: ${String(body.valueType)} is not a value type`,
      );
    // TwoYearly is the one period type of DHIS2 that the app lacks.
    if (
      kind === "dataSets" &&
      body.periodType !== "TwoYearly" &&
      !isPeriodType(String(body.periodType))
    )
      throw new Refusal(
        409,
        `${kind} ${id}: "${String(body.periodType)}" is not a period type, such as Monthly or Weekly`,
      );
    for (const open of openReferences(graph, "", body)) {
      if (NEEDS[kind]?.includes(open.kind))
        throw new Refusal(
          409,
          `${kind} ${id} refers to ${open.id}, which is not among the ${open.kind} of the file or the server`,
          "E5002",
        );
      absent.set(open.kind + open.id, {
        kind: open.kind,
        reason: "referred to, but in neither the file nor the server",
      });
    }
    const reason = whyHidden(kind, graph.get(kind)?.get(id) ?? body);
    if (reason) hidden.push({ kind, reason });
  }
  const groups = groupBy(
    [...hidden, ...absent.values()],
    ({ kind, reason }) => kind + reason,
  );
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map((first) => ({ ...first, count: group.length })),
  );
}

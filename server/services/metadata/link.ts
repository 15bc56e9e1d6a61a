import type { MetadataRow } from "../../storage/metadata";
import { Refusal } from "../refusal";
import { DEFAULT_PROPERTIES, DEFAULT_ROWS } from "./defaults";
import {
  follow,
  type Graph,
  isRecord,
  type Item,
  itemsIn,
  itemsOf,
  STORED_KINDS,
} from "./graph";
import { generateOptionCombos } from "./option-combos";

/** An export may state each of these from either side: owner, its list, the member's reference. */
const OWNERSHIPS = [
  ["categoryCombos", "categoryOptionCombos", "categoryCombo"],
  ["optionSets", "options", "optionSet"],
  ["dataSets", "sections", "dataSet"],
  ["programs", "programStages", "program"],
  ["programs", "programRuleVariables", "program"],
  ["programStages", "programStageSections", "programStage"],
  ["programStages", "programStageDataElements", "programStage"],
  ["programRules", "programRuleActions", "programRule"],
] as const;

const DISPLAYED = [
  "name",
  "shortName",
  "formName",
  "description",
  "instruction",
  "content",
  "executionDateLabel",
];

function withDerived(kind: string, body: Item): Item {
  const defaults: Record<string, unknown> = { ...DEFAULT_PROPERTIES[kind] };
  const item: Item = { ...defaults, ...body };
  // An export's `access` is usually about editing the object, and says nothing of its data.
  if (!isRecord(item.access) || !item.access.data)
    item.access = defaults.access;
  for (const property of DISPLAYED) {
    const display = `display${property.charAt(0).toUpperCase()}${property.slice(1)}`;
    item[display] = item[property] ?? item[display];
  }
  if (kind === "dataElements") item.displayFormName ??= item.displayName;
  if (kind === "categoryCombos") item.isDefault ??= item.name === "default";
  return item;
}

function linkOwnership(
  graph: Graph,
  [ownerKind, list, back]: (typeof OWNERSHIPS)[number],
): void {
  const members = new Map<string, Map<string, Item>>();
  for (const owner of itemsOf(graph, ownerKind)) {
    const own = new Map<string, Item>();
    for (const [index, entry] of [owner[list] ?? []].flat().entries()) {
      if (!isRecord(entry)) continue;
      const stored = graph.get(list)?.get(String(entry.id));
      if (stored) {
        stored[back] ??= { id: owner.id };
        own.set(stored.id, stored);
      } else if (Object.keys(entry).some((property) => property !== "id")) {
        const embedded = withDerived(list, {
          id: `${owner.id}.${index}`,
          ...entry,
        });
        own.set(embedded.id, embedded);
      }
    }
    members.set(owner.id, own);
  }
  for (const member of itemsOf(graph, list)) {
    for (const { id } of itemsIn(member[back]))
      members.get(id)?.set(member.id, member);
  }
  for (const owner of itemsOf(graph, ownerKind)) {
    owner[list] = [...(members.get(owner.id)?.values() ?? [])].sort(
      (a, b) => Number(a.sortOrder ?? 0) - Number(b.sortOrder ?? 0),
    );
  }
}

function linkAssignments(
  graph: Graph,
  formKind: "dataSets" | "programs",
): void {
  const units = itemsOf(graph, "organisationUnits");
  const forms = new Map(
    units.map((unit) => [
      unit.id,
      new Set(itemsIn(unit[formKind]).map(({ id }) => id)),
    ]),
  );
  for (const form of itemsOf(graph, formKind)) {
    for (const { id } of itemsIn(form.organisationUnits))
      forms.get(id)?.add(form.id);
  }
  for (const unit of units) {
    unit[formKind] = [...(forms.get(unit.id) ?? [])]
      .filter((id) => graph.get(formKind)?.has(id))
      .map((id) => ({ id }));
  }
}

function derivePath(graph: Graph, unit: Item): void {
  const lineage: string[] = [];
  let at: Item | undefined = unit;
  while (at) {
    if (lineage.includes(at.id))
      throw new Refusal(409, `Organisation unit ${at.id} is its own ancestor`);
    lineage.unshift(at.id);
    [at] = itemsIn(follow(graph, "parent", at.parent));
  }
  unit.path = `/${lineage.join("/")}`;
  unit.level = lineage.length;
}

/** Adds to stored objects what DHIS2 derives: defaults, display names, paths and back references. */
export function linkGraph(rows: MetadataRow[]): Graph {
  const graph = new Map(
    STORED_KINDS.map((kind) => [kind, new Map<string, Item>()]),
  );
  for (const { kind, body } of [...DEFAULT_ROWS, ...rows])
    graph.get(kind)?.set(body.id, withDerived(kind, body));
  for (const ownership of OWNERSHIPS) linkOwnership(graph, ownership);
  for (const combo of itemsOf(graph, "categoryCombos")) {
    if (itemsIn(combo.categoryOptionCombos).length === 0)
      combo.categoryOptionCombos = generateOptionCombos(graph, combo);
  }
  linkAssignments(graph, "dataSets");
  linkAssignments(graph, "programs");
  for (const unit of itemsOf(graph, "organisationUnits"))
    derivePath(graph, unit);
  return graph;
}

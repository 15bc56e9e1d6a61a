import type { OrgUnit } from "../models/form-metadata";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "./catalog";
import { groupBy, perObject } from "./collections";
import { sortByName } from "./text";

/** The ids from the top of the hierarchy down to the unit itself. */
export function lineage(unit: OrgUnit): string[] {
  return unit.path.split("/").slice(1);
}

/** Is the unit this one, or below it? Ids have one length, so none lies inside another. */
export function isWithin(unit: OrgUnit, ancestor: string): boolean {
  return unit.path.includes(ancestor);
}

export function parentOf(catalog: Catalog, unit: OrgUnit): OrgUnit | undefined {
  return catalog.organisationUnits.get(lineage(unit).at(-2) ?? "");
}

const families = perObject((catalog: Catalog) =>
  groupBy(
    catalog.organisationUnits.values(),
    (unit) => parentOf(catalog, unit)?.id ?? "",
  ),
);

const sorted = perObject(sortByName<OrgUnit>);

/** A unit's children by name; with `null`, the tops of the user's tree. */
export function childrenOf(catalog: Catalog, id: string | null): OrgUnit[] {
  const children = families(catalog).get(id ?? "");
  return children ? sorted(children) : [];
}

/** These units and all below them. */
export function subtree(catalog: Catalog, roots: readonly string[]): OrgUnit[] {
  return [...catalog.organisationUnits.values()].filter((unit) =>
    roots.some((root) => isWithin(unit, root)),
  );
}

/** The units that report a data set or program. Children do not inherit an assignment. */
export function unitsReporting(catalog: Catalog, form: string): OrgUnit[] {
  return [...catalog.organisationUnits.values()].filter(
    (unit) => unit.dataSets.includes(form) || unit.programs.includes(form),
  );
}

/** The data sets that at least one of the user's units reports, by name. */
export const assignedDataSets = perObject(
  (catalog: Catalog): PeriodicDataSet[] => {
    const assigned = new Set<string>();
    for (const unit of catalog.organisationUnits.values()) {
      for (const id of unit.dataSets) assigned.add(id);
    }
    return sortByName(
      [...assigned].map((id) => catalog.dataSets.get(id)).filter(isPeriodic),
    );
  },
);

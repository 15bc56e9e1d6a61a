import type {
  DataElement,
  DataSet,
  Option,
  OptionSet,
} from "../models/form-metadata";
import type { ItemOf, KindName, Metadata, Profile } from "../models/metadata";
import { perObject } from "./collections";
import { isPeriodType, type PeriodType } from "./periods";
import type { ValueSpec } from "./value-types";

/** Metadata by kind and id. */
export type Catalog = {
  readonly [Kind in KindName]: ReadonlyMap<string, ItemOf<Kind>>;
};

export function buildCatalog(metadata: Metadata): Catalog {
  const entries = Object.entries<{ id: string }[]>(metadata).map(
    ([kind, items]) => [kind, new Map(items.map((item) => [item.id, item]))],
  );
  return Object.fromEntries(entries) as Catalog;
}

/** A data set whose period type this release can generate. */
export type PeriodicDataSet = DataSet & { periodType: PeriodType };

export function isPeriodic(
  dataSet: DataSet | undefined,
): dataSet is PeriodicDataSet {
  return dataSet !== undefined && isPeriodType(dataSet.periodType);
}

export function hasAuthority(
  user: Pick<Profile, "authorities">,
  authority: string,
): boolean {
  return (
    user.authorities.includes("ALL") || user.authorities.includes(authority)
  );
}

/** An element as an input needs it. */
export interface Field extends ValueSpec {
  element: DataElement;
  label: string;
  options?: Option[];
  allowFutureDate?: boolean;
}

const codesOf = perObject(
  (set: OptionSet) => new Set(set.options.map(({ code }) => code)),
);

export function fieldOf(catalog: Catalog, element: DataElement): Field {
  const set = element.optionSet
    ? catalog.optionSets.get(element.optionSet)
    : undefined;
  return {
    element,
    label: element.displayFormName || element.displayName,
    valueType: element.valueType,
    options: set?.options,
    codes: set && codesOf(set),
  };
}

const namesById = perObject((catalog: Catalog) => {
  const combos = [...catalog.categoryCombos.values()];
  const items = [
    ...catalog.dataSets.values(),
    ...catalog.dataElements.values(),
    ...catalog.organisationUnits.values(),
    ...catalog.programs.values(),
    ...[...catalog.programs.values()].flatMap(
      (program) => program.programStages,
    ),
    ...combos.flatMap((combo) => combo.categoryOptionCombos),
    ...combos.flatMap((combo) =>
      combo.categories.flatMap((category) => category.categoryOptions),
    ),
  ];
  return new Map(items.map((item) => [item.id, item.displayName]));
});

/** The name behind an id, or the id itself once its metadata is gone. */
export function nameOf(catalog: Catalog, id: string): string {
  return namesById(catalog).get(id) ?? id;
}

/** A server's message with names in place of ids. */
export function withNames(catalog: Catalog, message: string): string {
  return message
    .replace(/\b[A-Za-z][A-Za-z0-9]{10}\b/g, (id) => nameOf(catalog, id))
    .replace(/`([^`]*)`/g, "“$1”");
}

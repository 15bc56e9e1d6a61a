import type {
  CategoryCombo,
  CategoryOption,
  OrgUnit,
} from "../models/form-metadata";
import { perObject, product } from "./collections";
import type { Day } from "./days";
import { isWithin } from "./units";

/** A category option combo, with its options in the order of their categories. */
export interface OptionCombo {
  id: string;
  displayName: string;
  options: CategoryOption[];
}

/** A combo's option combos in DHIS2's column order: the last category varies fastest. */
export const optionCombosOf = perObject(
  (combo: CategoryCombo): OptionCombo[] => {
    const keyOf = (ids: string[]): string => [...ids].sort().join();
    const byOptions = new Map(
      combo.categoryOptionCombos.map((each) => [
        keyOf(each.categoryOptions),
        each,
      ]),
    );
    return product(
      combo.categories.map((category) => category.categoryOptions),
    ).flatMap((options) => {
      const found = byOptions.get(keyOf(options.map(({ id }) => id)));
      return found
        ? [{ id: found.id, displayName: found.displayName, options }]
        : [];
    });
  },
);

/** The days that a partner or project has to cover. */
export interface Span {
  start: Day;
  end: Day;
}

/** Does an attribute combo apply at this unit, for the whole span? */
export function appliesTo(
  { options }: OptionCombo,
  unit: OrgUnit,
  span: Span,
): boolean {
  return options.every(
    ({ organisationUnits, startDate, endDate }) =>
      (organisationUnits.length === 0 ||
        organisationUnits.some((id) => isWithin(unit, id))) &&
      (!startDate || startDate <= span.start) &&
      (!endDate || endDate >= span.end),
  );
}

/** The attribute combos that this user may enter data under. */
export function offeredAttributes(
  combo: CategoryCombo,
  unit: OrgUnit,
  span: Span,
): OptionCombo[] {
  const all = optionCombosOf(combo);
  if (combo.isDefault) return all;
  return all.filter(
    (each) =>
      each.options.every(({ access }) => access) && appliesTo(each, unit, span),
  );
}

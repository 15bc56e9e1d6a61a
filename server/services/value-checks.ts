import type { DataValueRow } from "@shared/models/data-exchange";
import type { DataElement, DataSet } from "@shared/models/form-metadata";
import { fieldOf } from "@shared/rules/catalog";
import { perObject } from "@shared/rules/collections";
import type { Day } from "@shared/rules/days";
import { checkValue, isDroppedZero } from "@shared/rules/value-types";

import type { StoredValue } from "../storage/values";
import type { Caller } from "./access";
import {
  checkForm,
  checkOpen,
  Objection,
  objection,
  optionComboIds,
  type Placement,
  readPlacement,
} from "./form-checks";
import { DEFAULT_OPTION_COMBO } from "./metadata/defaults";

/** A row that passed every check. */
export interface ValueChange extends Omit<
  StoredValue,
  "createdAt" | "updatedAt"
> {
  /** A zero that the element does not keep. */
  dropped: boolean;
}

export interface ValueContext {
  caller: Caller;
  /** The data sets that the values may be entered in. */
  forms: DataSet[];
  today: Day;
}

const membersOf = perObject(
  (dataSet: DataSet) =>
    new Map(
      dataSet.dataSetElements.map((member) => [member.dataElement, member]),
    ),
);

const BOOLEANS = new Map([
  ...["1", "t", "true"].map((text) => [text, "true"] as const),
  ...["0", "f", "false"].map((text) => [text, "false"] as const),
]);

/** One form that takes the cell today is enough. */
function checkCell(
  { caller, forms, today }: ValueContext,
  element: DataElement,
  combo: string,
  placement: Placement,
): Objection | null {
  const objections = forms.flatMap((dataSet) => {
    const member = membersOf(dataSet).get(element.id);
    if (!member) return [];
    const columns = caller.registry.catalog.categoryCombos.get(
      member.categoryCombo ?? element.categoryCombo,
    );
    if (!columns?.categoryOptionCombos.some(({ id }) => id === combo))
      return [
        objection(
          "E7634",
          "Category option combo is not part of the data element's category combo",
          combo,
        ),
      ];
    return [
      checkForm(caller, dataSet, placement) ??
        checkOpen(caller, dataSet, placement.period, today),
    ];
  });
  if (objections.includes(null)) return null;
  return (
    objections[0] ??
    objection("E7633", "Data element is not part of the data set", element.id)
  );
}

function checkContent(
  caller: Caller,
  element: DataElement,
  value: string | null,
  comment: string | null,
): Objection | null {
  if (comment !== null && checkValue({ valueType: "TEXT" }, comment))
    return objection(
      "E7620",
      "Comment is too long or has a forbidden character for data element",
      element.id,
    );
  const problem =
    value === null
      ? null
      : checkValue(fieldOf(caller.registry.catalog, element), value);
  if (!problem) return null;
  return problem === "notOption"
    ? objection(
        "E7621",
        "Data value is not a valid option of the option set of data element",
        element.id,
      )
    : objection(
        "E7619",
        `Value must match value type ${element.valueType} of data element`,
        element.id,
      );
}

export function readValueRow(
  context: ValueContext,
  row: DataValueRow,
): ValueChange | Objection {
  const { caller } = context;
  const { catalog } = caller.registry;
  const element = catalog.dataElements.get(row.dataElement);
  if (!element)
    return objection(
      "E7610",
      "Data element not found or not accessible",
      row.dataElement,
    );
  const placement = readPlacement(caller, {
    unit: row.orgUnit ?? "",
    period: row.period ?? "",
    attribute: row.attributeOptionCombo,
  });
  if (placement instanceof Objection) return placement;
  const combo = row.categoryOptionCombo || DEFAULT_OPTION_COMBO;
  if (!optionComboIds(catalog).has(combo))
    return objection(
      "E7613",
      "Category option combo not found or not accessible",
      combo,
    );
  if (row.value == null && !row.comment && !row.deleted)
    return objection(
      "E7618",
      "Data value or comment not specified for data element",
      element.id,
    );

  const text = row.value || null;
  const isYesNo =
    element.valueType === "BOOLEAN" || element.valueType === "TRUE_ONLY";
  const value = (isYesNo && BOOLEANS.get(text?.toLowerCase() ?? "")) || text;
  const dropped = !row.deleted && isDroppedZero(element, value);
  const deleted =
    Boolean(row.deleted) || dropped || (value === null && !row.comment);
  const comment = deleted ? null : row.comment || null;
  const refused =
    (caller.isAdmin ? null : checkCell(context, element, combo, placement)) ??
    checkContent(caller, element, row.deleted ? null : value, comment);
  if (refused) return refused;

  const { unit, period, attribute } = placement;
  return {
    unit: unit.id,
    period: period.id,
    element: element.id,
    combo,
    attribute,
    periodStart: period.start,
    periodEnd: period.end,
    value: deleted ? null : value,
    comment,
    followup: Boolean(row.followup),
    deleted,
    dropped,
    storedBy: (caller.isAdmin && row.storedBy) || caller.user.username,
  };
}

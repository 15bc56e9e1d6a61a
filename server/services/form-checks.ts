import type { DataSet, OrgUnit } from "@shared/models/form-metadata";
import { type Catalog, hasAuthority } from "@shared/rules/catalog";
import { perObject } from "@shared/rules/collections";
import { appliesTo, optionCombosOf } from "@shared/rules/combos";
import type { Day } from "@shared/rules/days";
import { attributeSpan, periodAccess } from "@shared/rules/period-access";
import { parsePeriod, type Period } from "@shared/rules/periods";

import type { Caller } from "./access";
import { DEFAULT_OPTION_COMBO } from "./metadata/defaults";

/** Why one row of an import is refused, with DHIS2 2.42's code for it. */
export class Objection {
  constructor(
    readonly errorCode: string,
    readonly object: string,
    readonly value: string,
  ) {}
}

export const objection = (code: string, text: string, id: string): Objection =>
  new Objection(code, id, `${text}: \`${id}\``);

/** Where data belongs, apart from its form. */
export interface Placement {
  unit: OrgUnit;
  period: Period;
  attribute: string;
}

export const optionComboIds = perObject(
  (catalog: Catalog) =>
    new Set(
      [...catalog.categoryCombos.values()].flatMap((combo) =>
        combo.categoryOptionCombos.map(({ id }) => id),
      ),
    ),
);

export function readPlacement(
  caller: Caller,
  ids: { unit: string; period: string; attribute?: string | null },
): Placement | Objection {
  const { catalog } = caller.registry;
  const period = parsePeriod(ids.period);
  const unit = catalog.organisationUnits.get(ids.unit);
  const attribute = ids.attribute || DEFAULT_OPTION_COMBO;
  if (!period) return objection("E7611", "Period not valid", ids.period);
  if (!unit)
    return objection(
      "E7612",
      "Organisation unit not found or not accessible",
      ids.unit,
    );
  if (!caller.units.has(unit.id))
    return objection(
      "E7617",
      "Organisation unit not in hierarchy of current user",
      unit.id,
    );
  if (!optionComboIds(catalog).has(attribute))
    return objection(
      "E7615",
      "Attribute option combo not found or not accessible",
      attribute,
    );
  return { unit, period, attribute };
}

export function writableDataSet(
  caller: Caller,
  id: string,
): DataSet | Objection {
  const dataSet = caller.registry.catalog.dataSets.get(id);
  if (!dataSet)
    return objection("E7600", "Data set not found or not accessible", id);
  return caller.isAdmin || (caller.dataSets.has(id) && dataSet.access)
    ? dataSet
    : objection("E7601", "User does not have write access for data set", id);
}

/** Is this a form that the unit reports? An administrator's import may predate the assignment. */
export function checkForm(
  caller: Caller,
  dataSet: DataSet,
  { unit, period, attribute }: Placement,
): Objection | null {
  if (period.type !== dataSet.periodType)
    return objection(
      "E7632",
      "Period type does not match the data set for period",
      period.id,
    );
  if (caller.isAdmin) return null;
  if (!unit.dataSets.includes(dataSet.id))
    return objection(
      "E7636",
      "Data set is not assigned to organisation unit",
      unit.id,
    );
  const combo = caller.registry.catalog.categoryCombos.get(
    dataSet.categoryCombo,
  );
  const chosen =
    combo && optionCombosOf(combo).find(({ id }) => id === attribute);
  if (!chosen)
    return objection(
      "E7635",
      "Attribute option combo is not part of the data set",
      attribute,
    );
  if (!chosen.options.every(({ access }) => access))
    return objection(
      "E7616",
      "User has no data write access for attribute option combo",
      attribute,
    );
  return appliesTo(chosen, unit, attributeSpan(dataSet, period))
    ? null
    : objection(
        "E7638",
        "Period or organisation unit is outside the range of attribute option combo",
        attribute,
      );
}

export function checkOpen(
  caller: Caller,
  dataSet: DataSet,
  period: Period,
  today: Day,
): Objection | null {
  if (caller.isAdmin) return null;
  const { state } = periodAccess(
    dataSet,
    period,
    today,
    hasAuthority(caller.user, "F_EDIT_EXPIRED"),
  );
  if (state === "open") return null;
  const [code, text] = (
    {
      locked: [
        "E7640",
        `Current date is past expiry days for period \`${period.id}\``,
      ],
      future: [
        "E7641",
        `Period \`${period.id}\` is after the latest open future period`,
      ],
      notAnInputPeriod: [
        "E7643",
        `Period \`${period.id}\` is not open for data entry`,
      ],
    } as const
  )[state];
  return new Objection(
    code,
    period.id,
    `${text} in data set: \`${dataSet.id}\``,
  );
}

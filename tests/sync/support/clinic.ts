import { METADATA_KINDS } from "@shared/models/metadata";
import { buildCatalog } from "@shared/rules/catalog";
import { cellKey } from "@shared/rules/sheet";

/** Two monthly forms that share the element `visits`. No element stores a zero up to 2.42. */

export const DEFAULT = "default";
export const UNIT = "clinic";
export const MEMBERS: Record<string, string[]> = {
  care: ["visits", "births"],
  stock: ["visits", "doses"],
};

export const CARE = {
  dataSet: "care",
  period: "202602",
  unit: UNIT,
  attribute: DEFAULT,
};
export const STOCK = { ...CARE, dataSet: "stock" };

export const keyOf = (element: string, attribute = DEFAULT) =>
  cellKey(`${element}.${DEFAULT}`, attribute);

export function clinicMetadata(members = MEMBERS, units = [UNIT]) {
  const categoryCombo = { id: DEFAULT };
  const categoryOptions = [{ id: DEFAULT }];
  const wire = {
    dataSets: Object.entries(members).map(([id, elements]) => ({
      id,
      periodType: "Monthly",
      access: { data: { write: true } },
      categoryCombo,
      dataSetElements: elements.map((id) => ({ dataElement: { id } })),
    })),
    dataElements: [...new Set(Object.values(members).flat())].map((id) => ({
      id,
      valueType: "INTEGER",
      categoryCombo,
    })),
    categoryCombos: [
      {
        id: DEFAULT,
        isDefault: true,
        categories: [{ id: DEFAULT, categoryOptions }],
        categoryOptionCombos: [{ id: DEFAULT, categoryOptions }],
      },
    ],
    organisationUnits: units.map((id) => ({
      id,
      path: `/${id}`,
      dataSets: Object.keys(members).map((id) => ({ id })),
    })),
  };
  return Object.fromEntries(
    Object.entries(METADATA_KINDS).map(([kind, { schema }]) => [
      kind,
      (wire[kind] ?? []).map((item) => schema.parse(item)),
    ]),
  );
}

export const CATALOG = buildCatalog(clinicMetadata());

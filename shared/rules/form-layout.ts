import type { DataSet, Section } from "../models/form-metadata";
import { type Catalog, type Field, fieldOf } from "./catalog";
import { chunk, perObject } from "./collections";
import { optionCombosOf } from "./combos";
import { sortByName } from "./text";

export const ROWS_PER_PAGE = 20;

export interface FormCell {
  /** `<element>.<combo>`. */
  operand: string;
  combo: string;
  /** The column's heading; empty under the default combo. */
  label: string;
  /** The accessible name: the element's, then the combo's. */
  name: string;
  greyed: boolean;
  compulsory: boolean;
}

export interface FormRow {
  field: Field;
  cells: FormCell[];
}

export interface FormPage {
  /** The section's name; a page of a default form has none. */
  title?: string;
  rows: FormRow[];
}

export interface FormLayout {
  pages: FormPage[];
  /** Every cell that takes input, by operand, in the order of entry. */
  inputs: ReadonlyMap<string, { cell: FormCell; field: Field; page: number }>;
}

function layOut(catalog: Catalog, dataSet: DataSet): FormLayout {
  const overrides = new Map(
    dataSet.dataSetElements.map((member) => [
      member.dataElement,
      member.categoryCombo,
    ]),
  );

  function rowsOf(
    ids: string[],
    greyedFields: Section["greyedFields"],
  ): FormRow[] {
    return ids.flatMap((id) => {
      const element = catalog.dataElements.get(id);
      const combo = catalog.categoryCombos.get(
        overrides.get(id) ?? element?.categoryCombo ?? "",
      );
      if (!element || !combo || !overrides.has(id)) return [];
      const cells = optionCombosOf(combo).map((column): FormCell => {
        const isThis = (operand: Section["greyedFields"][number]): boolean =>
          operand.dataElement === id &&
          (operand.categoryOptionCombo ?? column.id) === column.id;
        const label = combo.isDefault ? "" : column.displayName;
        return {
          operand: `${id}.${column.id}`,
          combo: column.id,
          label,
          name: label
            ? `${element.displayName}, ${label}`
            : element.displayName,
          greyed: greyedFields.some(isThis),
          compulsory: dataSet.compulsoryDataElementOperands.some(isThis),
        };
      });
      return cells.length > 0
        ? [{ field: fieldOf(catalog, element), cells }]
        : [];
    });
  }

  const pages: FormPage[] = [...catalog.sections.values()]
    .filter((section) => section.dataSet === dataSet.id)
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map((section) => ({
      title: section.displayName,
      rows: rowsOf(section.dataElements, section.greyedFields),
    }))
    .filter((page) => page.rows.length > 0);

  // A section form hides what its sections leave out. A custom form's own HTML may show it.
  if (pages.length === 0 || dataSet.formType === "CUSTOM") {
    const placed = new Set(
      pages.flatMap((page) => page.rows.map((row) => row.field.element.id)),
    );
    const rest = [...overrides.keys()]
      .filter((id) => !placed.has(id))
      .flatMap((id) => catalog.dataElements.get(id) ?? []);
    const rows = rowsOf(
      sortByName(rest).map(({ id }) => id),
      [],
    );
    pages.push(...chunk(rows, ROWS_PER_PAGE).map((some) => ({ rows: some })));
  }

  const inputs = pages.flatMap(({ rows }, page) =>
    rows.flatMap(({ field, cells }) =>
      cells
        .filter((cell) => !cell.greyed)
        .map((cell) => [cell.operand, { cell, field, page }] as const),
    ),
  );
  return { pages, inputs: new Map(inputs) };
}

const layouts = perObject((catalog: Catalog) =>
  perObject((dataSet: DataSet) => layOut(catalog, dataSet)),
);

export function formLayout(catalog: Catalog, dataSet: DataSet): FormLayout {
  return layouts(catalog)(dataSet);
}

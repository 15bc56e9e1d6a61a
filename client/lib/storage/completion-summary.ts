import type { FormKey, Sheet } from "@shared/models/sheet";
import type { Catalog } from "@shared/rules/catalog";
import { groupBy, isEmpty, perObject, unique } from "@shared/rules/collections";
import { formKey, splitCellKey } from "@shared/rules/sheet";
import { fingerprint } from "@shared/rules/text";

import type { Summary } from "./summaries";

/** Each unit's completions in a period, without reading its values. */
export const COMPLETIONS: Summary<Sheet, Sheet["completions"]> = {
  name: "completions",
  version: "1",
  of: ({ completions }) => (isEmpty(completions) ? undefined : completions),
};

/** Each unit's forms that hold a value in a period. */
export const startedForms = perObject(
  (catalog: Catalog): Summary<Sheet, FormKey[]> => {
    const members = [...catalog.dataSets.values()].flatMap(
      ({ id, dataSetElements }) =>
        dataSetElements.map(({ dataElement }) => ({
          dataSet: id,
          dataElement,
        })),
    );
    const byElement = groupBy(members, ({ dataElement }) => dataElement);
    return {
      name: "started",
      version: fingerprint(JSON.stringify(members)),
      of: ({ values }) =>
        isEmpty(values)
          ? undefined
          : unique(
              Object.keys(values).flatMap((key) => {
                const { element, attribute } = splitCellKey(key);
                return (byElement.get(element) ?? []).map(({ dataSet }) =>
                  formKey({ dataSet, attribute }),
                );
              }),
            ),
    };
  },
);

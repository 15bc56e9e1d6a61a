import type { Series } from "../../models/chart";
import { elementProblem } from "../aggregation/elements";
import { type Catalog, fieldOf } from "../catalog";
import { groupBy } from "../collections";
import { formLayout } from "../form-layout";
import { sortByName } from "../text";
import { assignedDataSets } from "../units";

/** Every series that the user can put on a card. */
export function availableSeries(catalog: Catalog): Series[] {
  const dataSets = assignedDataSets(catalog);
  const operands = new Set(
    dataSets.flatMap((dataSet) => [
      ...formLayout(catalog, dataSet).inputs.keys(),
    ]),
  );
  const elements = [
    ...groupBy(operands, (operand) => operand.split(".")[0] ?? ""),
  ]
    .filter(([id]) => !elementProblem(catalog, id))
    .flatMap(([id, own]): Series[] => [
      { kind: "element", id },
      ...(own.length > 1 ? own : []).map((operand): Series => ({
        kind: "element",
        id,
        combo: operand.split(".")[1],
      })),
    ]);
  const answersTo = (id: string): string[] => {
    const element = catalog.dataElements.get(id);
    if (element?.valueType === "BOOLEAN") return ["true", "false"];
    if (element?.valueType === "TRUE_ONLY") return ["true"];
    if (!element || element.valueType === "MULTI_TEXT") return [];
    return fieldOf(catalog, element).options?.map(({ code }) => code) ?? [];
  };
  const events = sortByName(catalog.programs.values()).flatMap(
    ({ id, programStages }): Series[] => [
      { kind: "events", id },
      ...programStages
        .flatMap((stage) => stage.programStageDataElements)
        .flatMap(({ dataElement: element }) =>
          answersTo(element).map((code): Series => ({
            kind: "events",
            id,
            answer: { element, code },
          })),
        ),
    ],
  );
  return [
    ...sortByName(catalog.indicators.values()).map(({ id }): Series => ({
      kind: "indicator",
      id,
    })),
    ...elements,
    ...dataSets.flatMap(({ id }) =>
      ["REPORTING_RATE", "REPORTING_RATE_ON_TIME"].map((metric): Series => ({
        kind: "reports",
        id,
        metric,
      })),
    ),
    ...events,
  ];
}

import { METADATA_KINDS } from "@shared/models/metadata";
import {
  dataSetsHolding,
  elementFigure,
} from "@shared/rules/aggregation/elements";
import { operandsOf } from "@shared/rules/aggregation/series";
import { buildCatalog } from "@shared/rules/catalog";
import { cardOf } from "@shared/rules/charts/boards";
import { computeCard } from "@shared/rules/charts/figures";
import { periodOf } from "@shared/rules/periods";

import { factsOf } from "./support/facts";
import { describeWithReference, readReference } from "./support/reference";
import { startStandIn } from "./support/stand-in-loader";

const TODAY = "2023-09-15";
const COUNTRY = "ImspTQPwCqd";

describeWithReference("the Sierra Leone sample", () => {
  let catalog;
  beforeAll(async () => {
    const server = await startStandIn({
      metadata: readReference("data/sierra-leone/metadata.json"),
    });
    const metadata = {};
    for (const [kind, { fields, schema }] of Object.entries(METADATA_KINDS)) {
      const { body } = await server.admin(
        "GET",
        `${kind}?paging=false&fields=${encodeURIComponent(fields)}`,
      );
      metadata[kind] = body[kind].map((item) => schema.parse(item));
    }
    await server.close();
    catalog = buildCatalog(metadata);
  }, 120_000);

  test("national figures match sums taken from the file", () => {
    const { dataValues } = readReference("data/sierra-leone/dataValues.json");
    const facts = factsOf(catalog, TODAY, dataValues);
    const sums = new Map();
    for (const { dataElement, period, value } of dataValues) {
      const key = `${dataElement}/${period}`;
      if (
        catalog.dataElements.get(dataElement).aggregationType === "SUM" &&
        !isNaN(value)
      )
        sums.set(key, (sums.get(key) ?? 0) + Number(value));
    }
    expect(sums.size).toBeGreaterThan(10);
    for (const [key, sum] of sums) {
      const [element, period] = key.split("/");
      expect([
        key,
        elementFigure(
          facts,
          { element },
          { units: [COUNTRY], span: periodOf(period) },
        ).value,
      ]).toEqual([key, sum]);
    }
  });

  test("18 of the 22 visualizations draw, and the rest say what they lack", () => {
    const cards = [...catalog.visualizations.values()].map((chart) =>
      cardOf(catalog, chart),
    );
    const operands = new Map(
      cards
        .flatMap((card) => card.series)
        .flatMap((series) => operandsOf(catalog, series))
        .map((each) => [`${each.element}.${each.combo}`, each]),
    );
    const rows = [...operands.values()].flatMap(({ element, combo }) =>
      [...catalog.organisationUnits.keys()].map((orgUnit) => ({
        orgUnit,
        dataElement: element,
        categoryOptionCombo: combo,
        value: "3",
        period:
          dataSetsHolding(catalog, element)[0]?.periodType === "Yearly"
            ? "2023"
            : "202303",
      })),
    );
    const facts = factsOf(catalog, TODAY, rows);
    const outcomes = cards.map((card) => {
      const result = computeCard(facts, card, {}, TODAY);
      if (result.lacks) return result.lacks.map(({ kind }) => kind).join();
      return result.rows.flat().some(({ figure }) => figure.value !== null)
        ? "drawn"
        : `empty: ${card.title}`;
    });
    expect(outcomes.filter((each) => each !== "drawn").sort()).toEqual([
      "categories",
      "groups",
      "percentStacking,groups",
      "yearOverYear",
    ]);
  });
});

import { writeFile } from "node:fs/promises";

import { z } from "zod";

import { dataValueSetSchema } from "@shared/models/data-exchange";
import { unique } from "@shared/rules/collections";
import { toCsv } from "@shared/rules/csv";
import { lineage } from "@shared/rules/units";

import type { AdminClient } from "./client";
import { fetchAll, pick } from "./lookup";

export interface ExportOptions {
  out: string;
  unit?: string;
  from?: string;
  to?: string;
}

const PAGE_SIZE = 1000;

const eventsReply = z.object({
  events: z.array(
    z.object({
      event: z.string(),
      orgUnit: z.string(),
      attributeOptionCombo: z.string().optional(),
      occurredAt: z.string(),
      status: z.string(),
      dataValues: z
        .array(
          z.object({ dataElement: z.string(), value: z.string().nullish() }),
        )
        .default([]),
    }),
  ),
});

/** With the byte order mark that Excel needs to read UTF-8. */
function writeCsv(
  file: string,
  rows: (string | null | undefined)[][],
): Promise<void> {
  return writeFile(
    file,
    `\uFEFF${toCsv(rows.map((row) => row.map((cell) => cell ?? null)))}`,
  );
}

/** The tops of the tree to export, and the name behind any id in its data. */
async function fetchContext(
  client: AdminClient,
  unit?: string,
): Promise<{ roots: string[]; nameOf(id?: string | null): string }> {
  const units = await fetchAll(client, "organisationUnits");
  const combos = (await fetchAll(client, "categoryCombos")).flatMap(
    (combo) => combo.categoryOptionCombos,
  );
  const items = [
    ...units,
    ...combos,
    ...(await fetchAll(client, "dataElements")),
  ];
  const names = new Map(items.map(({ id, displayName }) => [id, displayName]));
  const tops = units.filter((each) => !names.has(lineage(each).at(-2) ?? ""));
  return {
    roots: (unit ? [pick(units, unit, "organisation unit")] : tops).map(
      ({ id }) => id,
    ),
    nameOf: (id) => names.get(id ?? "") ?? id ?? "",
  };
}

/** Every value, or those of one data set, a row each. */
export async function exportValuesCsv(
  client: AdminClient,
  options: ExportOptions & { dataSet?: string },
): Promise<string[]> {
  const { roots, nameOf } = await fetchContext(client, options.unit);
  const all = await fetchAll(client, "dataSets");
  const dataSets = options.dataSet
    ? [pick(all, options.dataSet, "data set")]
    : all;
  const query = {
    dataSet: dataSets.map(({ id }) => id).join(),
    orgUnit: roots.join(),
    children: "true",
    startDate: options.from ?? "1000-01-01",
    endDate: options.to ?? "9999-12-31",
  };
  const values =
    dataSets.length > 0 && roots.length > 0
      ? (await client.get("dataValueSets", query, dataValueSetSchema))
          .dataValues
      : [];
  await writeCsv(options.out, [
    [
      "Period",
      "Unit",
      "Element",
      "Breakdown",
      "Attribute",
      "Value",
      "Comment",
      "Stored by",
      "Last updated",
      "Unit id",
      "Element id",
      "Breakdown id",
      "Attribute id",
    ],
    ...values.map((row) => {
      const ids = [
        row.orgUnit,
        row.dataElement,
        row.categoryOptionCombo,
        row.attributeOptionCombo,
      ];
      return [
        row.period,
        ...ids.map(nameOf),
        row.value,
        row.comment,
        row.storedBy,
        row.lastUpdated,
        ...ids,
      ];
    }),
  ]);
  return [`Wrote ${values.length} values to ${options.out}`];
}

/** One program's events, a row each, with a column for each question. */
export async function exportEventsCsv(
  client: AdminClient,
  name: string,
  options: ExportOptions,
): Promise<string[]> {
  const { roots, nameOf } = await fetchContext(client, options.unit);
  const program = pick(await fetchAll(client, "programs"), name, "program");
  const query = {
    program: program.id,
    orgUnitMode: "DESCENDANTS",
    fields: "*",
    pageSize: String(PAGE_SIZE),
    ...(options.from && { occurredAfter: options.from }),
    ...(options.to && { occurredBefore: options.to }),
  };
  const events: z.output<typeof eventsReply>["events"] = [];
  for (const orgUnit of roots) {
    for (let page = 1, full = true; full; page += 1) {
      const reply = await client.get(
        "tracker/events",
        { ...query, orgUnit, page: String(page) },
        eventsReply,
      );
      events.push(...reply.events);
      full = reply.events.length === PAGE_SIZE;
    }
  }
  const asked = [
    ...program.programStages.flatMap((stage) => stage.programStageDataElements),
    ...events.flatMap((event) => event.dataValues),
  ];
  const elements = unique(asked.map(({ dataElement }) => dataElement));
  await writeCsv(options.out, [
    [
      "Event",
      "Date",
      "Unit",
      "Unit id",
      "Attribute",
      "Status",
      ...elements.map(nameOf),
    ],
    ...events.map((event) => [
      event.event,
      event.occurredAt.slice(0, 10),
      nameOf(event.orgUnit),
      event.orgUnit,
      nameOf(event.attributeOptionCombo),
      event.status,
      ...elements.map(
        (id) =>
          event.dataValues.find(({ dataElement }) => dataElement === id)?.value,
      ),
    ]),
  ]);
  return [`Wrote ${events.length} events to ${options.out}`];
}

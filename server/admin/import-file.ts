import { readFile } from "node:fs/promises";

import { z } from "zod";

import { importSummarySchema } from "@shared/models/data-exchange";

import type { AdminClient } from "./client";

const SHOWN_FAULTS = 20;

const metadataReply = z.object({
  response: z.object({
    stats: z.object({ created: z.number(), updated: z.number() }),
    skipped: z.array(
      z.object({ kind: z.string(), count: z.number(), reason: z.string() }),
    ),
  }),
});

const summaryReply = z.object({ response: importSummarySchema });

const trackerReply = z.object({
  stats: z.object({ created: z.number(), updated: z.number() }),
  validationReport: z.object({
    errorReports: z.array(z.object({ uid: z.string(), message: z.string() })),
  }),
});

/** The lists of aggregate data, and where each is sent. */
const AGGREGATE_LISTS = [
  { list: "dataValues", path: "dataValueSets", noun: "Values" },
  {
    list: "completeDataSetRegistrations",
    path: "completeDataSetRegistrations",
    noun: "Completions",
  },
];

type Content = Record<string, unknown>;

async function readContent(file: string): Promise<Content> {
  const bytes = await readFile(file);
  try {
    return z
      .record(z.string(), z.unknown())
      .parse(
        JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)),
      );
  } catch (cause) {
    throw new Error(
      `${file} is not a JSON object in UTF-8, as DHIS2 exports it.`,
      cause instanceof z.ZodError ? {} : { cause },
    );
  }
}

function refuse(faults: string[]): never {
  const more =
    faults.length > SHOWN_FAULTS
      ? [`… and ${faults.length - SHOWN_FAULTS} more`]
      : [];
  throw new Error(
    [
      "The server refused the file:",
      ...faults.slice(0, SHOWN_FAULTS),
      ...more,
    ].join("\n  "),
  );
}

export async function postMetadata(
  client: AdminClient,
  content: object,
): Promise<string[]> {
  const { stats, skipped } = (
    await client.post("metadata", content, metadataReply)
  ).response;
  return [
    `Metadata: ${stats.created} created, ${stats.updated} updated`,
    ...skipped.map(
      ({ kind, count, reason }) => `Skipped ${count} ${kind}: ${reason}`,
    ),
  ];
}

async function postAggregate(
  client: AdminClient,
  content: Content,
  dryRun: boolean,
): Promise<string[]> {
  const lines: string[] = [];
  for (const { list, path, noun } of AGGREGATE_LISTS.filter(
    (each) => each.list in content,
  )) {
    const { response } = await client.post(
      `${path}?atomic=true&dryRun=${dryRun}`,
      content,
      summaryReply,
    );
    if (response.status !== "SUCCESS")
      refuse(
        response.conflicts.map(
          ({ indexes, value }) =>
            `${list}${indexes.map((index) => `[${index}]`).join("")}: ${value}`,
        ),
      );
    const { imported, updated, deleted, ignored } = response.importCount;
    lines.push(
      `${noun}: ${imported} new, ${updated} updated, ${deleted} deleted, ${ignored} unchanged`,
    );
  }
  return lines;
}

async function postEvents(
  client: AdminClient,
  { events }: Content,
): Promise<string[]> {
  if (events === undefined) return [];
  const { stats, validationReport } = await client.post(
    "tracker?async=false",
    { events },
    trackerReply,
  );
  if (validationReport.errorReports.length > 0)
    refuse(
      validationReport.errorReports.map(
        ({ uid, message }) => `event ${uid}: ${message}`,
      ),
    );
  return [`Events: ${stats.created} new, ${stats.updated} updated`];
}

/** Imports a metadata export or a data file. A file with any fault changes nothing. */
export async function importFile(
  client: AdminClient,
  file: string,
): Promise<string[]> {
  const content = await readContent(file);
  const lists = Object.keys(content).filter((name) =>
    Array.isArray(content[name]),
  );
  const others = lists.filter(
    (name) =>
      name !== "events" && !AGGREGATE_LISTS.some(({ list }) => list === name),
  );
  if (others.length === lists.length) return postMetadata(client, content);
  if (others.length > 0)
    throw new Error(
      `${file} holds both data and ${others.join(", ")}. Import them as two files, metadata first.`,
    );
  await postAggregate(client, content, true);
  return [
    ...(await postEvents(client, content)),
    ...(await postAggregate(client, content, false)),
  ];
}

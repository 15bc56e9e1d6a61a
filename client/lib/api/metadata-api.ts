import pLimit from "p-limit";
import { z } from "zod";

import {
  type ItemOf,
  type KindName,
  type Metadata,
  METADATA_KINDS,
  type Profile,
  PROFILE_FIELDS,
  profileSchema,
  SYSTEM_FIELDS,
  type SystemInfo,
  systemSchema,
} from "@shared/models/metadata";
import { chunk, unique } from "@shared/rules/collections";

import { BadReply, UnsupportedCalendar } from "./faults";
import { type ApiRequest, fetchJson, type ServerApi } from "./server-api";

/** Keeps an address within the 8 kB that servers take. */
const IDS_PER_REQUEST = 300;

export function fetchProfile(api: ServerApi): Promise<Profile> {
  return fetchJson(api, "me", { fields: PROFILE_FIELDS }, profileSchema);
}

export async function fetchSystem(api: ServerApi): Promise<SystemInfo> {
  const system = await fetchJson(
    api,
    "system/info",
    { fields: SYSTEM_FIELDS },
    systemSchema,
  );
  if (!["iso8601", "gregorian"].includes(system.calendar))
    throw new UnsupportedCalendar(system.calendar);
  return system;
}

const idsOf = (items: { id: string }[]): string[] => items.map(({ id }) => id);

/** Downloads every kind of metadata, in three rounds: each needs the ids of the one before. */
export async function fetchMetadata(
  api: ServerApi,
  profile: Profile,
  onProgress: (done: number, total: number) => void,
): Promise<Metadata> {
  const lane = pLimit(4);
  const total = Object.keys(METADATA_KINDS).length;
  let done = 0;

  async function list<Kind extends KindName>(
    kind: Kind,
    queries: ApiRequest["query"][],
  ): Promise<ItemOf<Kind>[]> {
    const { fields, schema } = METADATA_KINDS[kind];
    const reply = z.object({ [kind]: z.array(schema) });
    const replies = await Promise.all(
      queries.map((query) =>
        lane(() =>
          fetchJson(api, kind, { ...query, fields, paging: "false" }, reply),
        ),
      ),
    );
    done += 1;
    onProgress(done, total);
    return replies.flatMap((each) => each[kind] ?? []) as ItemOf<Kind>[];
  }

  const among = <Kind extends KindName>(
    kind: Kind,
    path: string,
    ids: (string | undefined)[],
  ): Promise<ItemOf<Kind>[]> =>
    list(
      kind,
      chunk(unique(ids), IDS_PER_REQUEST).map((some) => ({
        filter: `${path}:in:[${some.join()}]`,
      })),
    );

  const readable = "access.data.read:eq:true";
  const [
    dataSets,
    programs,
    organisationUnits,
    validationRules,
    constants,
    reports,
    dashboards,
    smsCommands,
  ] = await Promise.all([
    list("dataSets", [{ filter: readable }]),
    list("programs", [
      { filter: ["programType:eq:WITHOUT_REGISTRATION", readable] },
    ]),
    // For a user with no units, DHIS2 would answer with every unit that it has.
    list(
      "organisationUnits",
      profile.organisationUnits.length > 0
        ? [{ withinUserHierarchy: "true" }]
        : [],
    ),
    list("validationRules", [{}]),
    list("constants", [{}]),
    list("reports", [{ filter: "type:eq:HTML" }]),
    list("dashboards", [{}]),
    list("smsCommands", [{ filter: "parserType:eq:KEY_VALUE_PARSER" }]).catch(
      (error: unknown) => {
        // From 2.42, a user who may not send SMS may not list the commands.
        if (error instanceof BadReply && error.status === 403) return [];
        throw error;
      },
    ),
  ]);

  const members = dataSets.flatMap((dataSet) => dataSet.dataSetElements);
  const stages = programs.flatMap((program) => program.programStages);
  const asked = [
    ...members,
    ...stages.flatMap((stage) => stage.programStageDataElements),
  ];
  const [
    sections,
    dataElements,
    programRules,
    programRuleVariables,
    visualizations,
  ] = await Promise.all([
    among("sections", "dataSet.id", idsOf(dataSets)),
    among(
      "dataElements",
      "id",
      asked.map((each) => each.dataElement),
    ),
    among("programRules", "program.id", idsOf(programs)),
    among("programRuleVariables", "program.id", idsOf(programs)),
    among(
      "visualizations",
      "id",
      dashboards.flatMap((each) =>
        each.dashboardItems.map((item) => item.visualization),
      ),
    ),
  ]);

  const [categoryCombos, optionSets, optionGroups, indicators] =
    await Promise.all([
      among(
        "categoryCombos",
        "id",
        [...dataSets, ...programs, ...members, ...dataElements].map(
          (each) => each.categoryCombo,
        ),
      ),
      among(
        "optionSets",
        "id",
        dataElements.map((element) => element.optionSet),
      ),
      among(
        "optionGroups",
        "id",
        programRules.flatMap((rule) =>
          rule.programRuleActions.map((action) => action.optionGroup),
        ),
      ),
      among(
        "indicators",
        "id",
        visualizations.flatMap((each) =>
          each.dataDimensionItems.map((item) => item.indicator),
        ),
      ),
    ]);

  return {
    dataSets,
    sections,
    dataElements,
    categoryCombos,
    optionSets,
    organisationUnits,
    validationRules,
    constants,
    programs,
    programRules,
    programRuleVariables,
    optionGroups,
    dashboards,
    visualizations,
    indicators,
    reports,
    smsCommands,
  };
}

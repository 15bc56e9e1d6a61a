import { z } from "zod";

import { webMessageSchema } from "@shared/models/data-exchange";
import type { Verdict } from "@shared/models/delivery";
import type { EventRecord, HeldEvent } from "@shared/models/event";
import {
  type EventUpload,
  type ListedEvent,
  listedEventSchema,
} from "@shared/models/tracker";
import { judgeEvents } from "@shared/rules/events/event-verdicts";
import { instantOf } from "@shared/rules/server-time";

import { Interruption } from "./faults";
import {
  type ApiReply,
  type ApiRequest,
  parseReply,
  type ServerApi,
} from "./server-api";

export const EVENTS_PER_DOWNLOAD = 200;

const READ_TRIES = 3;

const FIELDS =
  "event,program,programStage,orgUnit,attributeOptionCombo,occurredAt,status,completedAt,completedBy,updatedAt,updatedBy[username],deleted,geometry,dataValues[dataElement,value]";

const rows = z.array(listedEventSchema);

/** 2.40 calls the list `instances`. */
const listReply = z.union([
  z.object({ events: rows }).transform(({ events }) => events),
  z.object({ instances: rows }).transform(({ instances }) => instances),
]);

function heldOf(row: ListedEvent, zone: string): HeldEvent {
  const moment = (wall?: string | null): string | undefined =>
    wall ? new Date(instantOf(wall, zone)).toISOString() : undefined;
  const completed = moment(row.completedAt);
  const status = row.status === "COMPLETED" ? "COMPLETED" : "ACTIVE";
  return {
    id: row.event,
    program: row.program,
    stage: row.programStage,
    content: {
      unit: row.orgUnit,
      attribute: row.attributeOptionCombo ?? "",
      date: row.occurredAt ?? "",
      status,
      values: Object.fromEntries(
        row.dataValues.flatMap(({ dataElement, value }) =>
          value ? [[dataElement, value]] : [],
        ),
      ),
    },
    completion:
      completed && status === "COMPLETED"
        ? { by: row.completedBy ?? "", at: completed }
        : undefined,
    deleted: row.deleted,
    by: row.updatedBy?.username ?? undefined,
    at: moment(row.updatedAt),
    echo: {
      geometry: row.geometry ?? undefined,
      completedAt: row.completedAt ?? undefined,
    },
  };
}

/** Reads are many and harmless, so a broken connection gets another try before it ends the run. */
async function read(
  api: ServerApi,
  path: string,
  query: ApiRequest["query"],
): Promise<ApiReply> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await api.request({
        method: "GET",
        path,
        query: { ...query, fields: FIELDS },
      });
    } catch (error) {
      const isBroken =
        error instanceof Interruption && error.reason === "unreachable";
      if (!isBroken || tries === READ_TRIES) throw error;
    }
  }
}

/** `null` if the server has no such event, or has deleted it. A proxy's 404 page is not that. */
export async function fetchEvent(
  api: ServerApi,
  id: string,
  zone: string,
): Promise<HeldEvent | null> {
  const reply = await read(api, `tracker/events/${id}`, {});
  if (reply.status === 404 && webMessageSchema.safeParse(reply.body).success)
    return null;
  return heldOf(parseReply(reply, listedEventSchema), zone);
}

export interface EventSearch {
  program: string;
  /** With all the units below it. */
  orgUnit: string;
  occurredAfter?: string;
  occurredBefore?: string;
  updatedAfter?: string;
}

export async function fetchEventPage(
  api: ServerApi,
  server: { version: string; zone: string },
  search: EventSearch,
  page: number,
): Promise<HeldEvent[]> {
  // 2.41 refuses both names together, and later versions ignore the old one.
  const mode = /^2\.40\b/.test(server.version) ? "ouMode" : "orgUnitMode";
  const reply = await read(api, "tracker/events", {
    ...search,
    [mode]: "DESCENDANTS",
    includeDeleted: "true",
    order: "event:asc",
    page: String(page),
    pageSize: String(EVENTS_PER_DOWNLOAD),
  });
  return parseReply(reply, listReply).map((row) => heldOf(row, server.zone));
}

/** An answer that is left out would stay on the server, so each one that it may hold is cleared. */
export function uploadOf(
  event: EventRecord,
  held: HeldEvent | null,
  now: string,
): EventUpload {
  const earlier = [
    ...(held ? [held.content] : []),
    ...(event.pending?.inTransit ?? []),
    ...(event.late?.versions ?? []),
  ];
  const elements = new Set(
    [event, ...earlier].flatMap(({ values }) => Object.keys(values)),
  );
  return {
    event: event.id,
    program: event.program,
    programStage: event.stage,
    orgUnit: event.unit,
    attributeOptionCombo: event.attribute || undefined,
    occurredAt: event.date,
    status: event.status,
    // The time of an offline completion could already be past the program's expiry.
    completedAt:
      event.status === "COMPLETED"
        ? (held?.echo.completedAt ?? now)
        : undefined,
    geometry: held?.echo.geometry,
    dataValues: [...elements].map((dataElement) => ({
      dataElement,
      value: event.values[dataElement] ?? null,
    })),
  };
}

export async function sendEvents(
  api: ServerApi,
  events: EventUpload[],
): Promise<Verdict[]> {
  const reply = await api.request({
    method: "POST",
    path: "tracker",
    query: { async: "false" },
    body: { events },
  });
  return judgeEvents(
    reply,
    events.map(({ event }) => event),
  );
}

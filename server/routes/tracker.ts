import { Router } from "express";
import { z } from "zod";

import { eventUploadSchema } from "@shared/models/tracker";
import { uid } from "@shared/models/wire";
import { instantOf } from "@shared/rules/server-time";

import type { Backend } from "../services/backend";
import { deleteEvents, importEvents } from "../services/import-events";
import { listEvents } from "../services/list-events";
import { parseInput, Refusal } from "../services/refusal";
import { callerOf } from "./authenticate";
import { idList, instant, realDay, toggle } from "./parameters";

const MAX_PAGE_SIZE = 10_000;

const geometry = z.object({
  type: z.enum(["Point", "Polygon"]),
  coordinates: z.union([
    z.array(z.number()),
    z.array(z.array(z.array(z.number()))),
  ]),
});
const upload = z.object({
  events: z.array(eventUploadSchema.extend({ geometry: geometry.nullish() })),
});
const removal = z.object({ events: z.array(z.object({ event: uid })) });

const options = z.object({
  importStrategy: z.enum(["CREATE_AND_UPDATE", "DELETE"]).optional(),
  importMode: z.literal("COMMIT").optional(),
  atomicMode: z.literal("ALL").optional(),
});

const listing = z.object({
  program: z.string().optional(),
  orgUnit: z.string().optional(),
  orgUnitMode: z
    .enum(["SELECTED", "DESCENDANTS", "ACCESSIBLE", "CAPTURE"])
    .optional(),
  events: idList.pipe(z.array(uid)),
  occurredAfter: realDay.optional(),
  occurredBefore: realDay.optional(),
  updatedAfter: instant.optional(),
  includeDeleted: toggle,
  order: z.string().optional(),
  page: z.coerce.number().int().min(1).max(1e6).default(1),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

/** Mounted at `/api`, behind authentication and the JSON parser. */
export function trackerRoutes(backend: Backend): Router {
  return Router()
    .post("/tracker", async (request, response) => {
      const caller = callerOf(request);
      const report =
        parseInput(options, request.query).importStrategy === "DELETE"
          ? await deleteEvents(
              backend,
              caller,
              parseInput(removal, request.body).events.map(
                ({ event }) => event,
              ),
            )
          : await importEvents(
              backend,
              caller,
              parseInput(upload, request.body).events,
            );
      response.status(report.status === "OK" ? 200 : 409).json(report);
    })
    .get("/tracker/events", async (request, response) => {
      const query = parseInput(listing, request.query);
      const { page, pageSize, updatedAfter } = query;
      const events = await listEvents(backend, callerOf(request), {
        ...query,
        ids: query.events.length > 0 ? query.events : undefined,
        withChildren: query.orgUnitMode === "DESCENDANTS",
        newestFirst: query.order?.startsWith("occurredAt:desc"),
        // Like the timestamps that it is compared with, it is the server's wall clock.
        updatedAfter:
          updatedAfter &&
          new Date(instantOf(updatedAfter.toISOString(), backend.timeZone)),
      });
      response.json({ pager: { page, pageSize }, events });
    })
    .get("/tracker/events/:id", async (request, response) => {
      const id = parseInput(uid, request.params.id);
      const [event] = await listEvents(backend, callerOf(request), {
        ids: [id],
        includeDeleted: false,
        page: 1,
        pageSize: 1,
      });
      if (!event)
        throw new Refusal(404, `There is no event \`${id}\``, "E1005");
      response.json(event);
    });
}

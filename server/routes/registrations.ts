import { createHash } from "node:crypto";

import { Router } from "express";
import { z } from "zod";

import { registrationSchema } from "@shared/models/data-exchange";

import type { Backend } from "../services/backend";
import { parseInput } from "../services/refusal";
import {
  importRegistrations,
  listRegistrations,
  removeRegistration,
} from "../services/registrations";
import { callerOf } from "./authenticate";
import { dataQuery, importOptions, realDay } from "./parameters";
import { sendSummary } from "./replies";

const PATH = "/completeDataSetRegistrations";

const upload = z.object({
  completeDataSetRegistrations: z.array(
    registrationSchema.extend({ date: realDay.nullish() }),
  ),
});

const removal = z.object({
  ds: z.string(),
  pe: z.string(),
  ou: z.string(),
  cc: z.string().optional(),
  cp: z.string().optional(),
});

export function registrationRoutes(backend: Backend): Router {
  return Router()
    .get(PATH, async (request, response) => {
      const rows = await listRegistrations(
        backend,
        callerOf(request),
        parseInput(dataQuery, request.query),
      );
      const body = JSON.stringify(
        rows.length > 0 ? { completeDataSetRegistrations: rows } : {},
      );
      const etag = `"${createHash("sha256").update(body).digest("base64url")}"`;
      response.set("ETag", etag);
      // Express's own check gives up on `Cache-Control: no-cache`, which fetch adds to such requests.
      if (request.get("If-None-Match")?.includes(etag))
        response.status(304).end();
      else response.type("json").send(body);
    })
    .post(PATH, async (request, response) => {
      const rows = parseInput(
        upload,
        request.body,
      ).completeDataSetRegistrations;
      const options = parseInput(importOptions, request.query);
      sendSummary(
        response,
        await importRegistrations(backend, callerOf(request), rows, options),
      );
    })
    .delete(PATH, async (request, response) => {
      await removeRegistration(
        backend,
        callerOf(request),
        parseInput(removal, request.query),
      );
      response.status(204).end();
    });
}

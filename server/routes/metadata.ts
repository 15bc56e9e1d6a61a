import { Router } from "express";
import { z } from "zod";

import { type KindName, METADATA_KINDS } from "@shared/models/metadata";

import { requireAdmin } from "../services/access";
import type { Backend } from "../services/backend";
import { importMetadata } from "../services/metadata/import";
import { listMetadata } from "../services/metadata/list";
import { parseInput } from "../services/refusal";
import { callerOf } from "./authenticate";
import { repeated } from "./parameters";
import { sendMessage } from "./replies";

const position = z.coerce.number().int().positive();

const listQuery = z.object({
  fields: repeated.transform((lists) => lists.join() || "id,displayName"),
  filter: repeated,
  paging: z.stringbool().default(true),
  page: position.default(1),
  pageSize: position.default(50),
});

export function metadataRoutes(backend: Backend): Router {
  const router = Router();
  for (const kind of Object.keys(METADATA_KINDS) as KindName[]) {
    router.get(`/${kind}`, (request, response) => {
      response.json(
        listMetadata(
          callerOf(request),
          kind,
          parseInput(listQuery, request.query),
        ),
      );
    });
  }
  return router.post("/metadata", async (request, response) => {
    requireAdmin(callerOf(request));
    sendMessage(response, 200, {
      response: await importMetadata(backend, request.body),
    });
  });
}

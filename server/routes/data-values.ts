import { Router } from "express";

import { dataValueSetSchema } from "@shared/models/data-exchange";

import type { Backend } from "../services/backend";
import { exportValues } from "../services/export-values";
import { importValues } from "../services/import-values";
import { parseInput } from "../services/refusal";
import { callerOf } from "./authenticate";
import {
  dataQuery,
  idList,
  importOptions,
  instant,
  toggle,
} from "./parameters";
import { sendSummary } from "./replies";

const valueQuery = dataQuery.extend({
  dataElement: idList,
  attributeOptionCombo: idList,
  lastUpdated: instant.optional(),
  includeDeleted: toggle,
});

export function dataValueRoutes(backend: Backend): Router {
  return Router()
    .get("/dataValueSets", async (request, response) => {
      const query = parseInput(valueQuery, request.query);
      response.json({
        dataValues: await exportValues(backend, callerOf(request), query),
      });
    })
    .post("/dataValueSets", async (request, response) => {
      const set = parseInput(dataValueSetSchema, request.body);
      const options = parseInput(importOptions, request.query);
      sendSummary(
        response,
        await importValues(backend, callerOf(request), set, options),
      );
    });
}

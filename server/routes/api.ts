import { json, type RequestHandler, Router } from "express";

import type { Backend } from "../services/backend";
import { Refusal } from "../services/refusal";
import { accountRoutes } from "./account";
import { authenticate, callerOf } from "./authenticate";
import { dataValueRoutes } from "./data-values";
import { metadataRoutes } from "./metadata";
import { registrationRoutes } from "./registrations";
import { smsRoutes } from "./sms";
import { trackerRoutes } from "./tracker";

/** Any page may call the API: there are no cookies, so it has to know a password. */
export const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.set({
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Methods": "GET, POST, DELETE",
    "Access-Control-Allow-Headers":
      request.get("Access-Control-Request-Headers") ?? "Authorization",
    "Access-Control-Expose-Headers": "ETag",
    "Access-Control-Max-Age": "7200",
    "Cache-Control": "no-store",
  });
  if (request.method === "OPTIONS") response.status(204).end();
  else next();
};

const userBody = json({ limit: "10mb" });
const adminBody = json({ limit: "200mb" });

const readBody: RequestHandler = (request, response, next) => {
  if (request.method !== "POST") return next();
  if (request.get("Content-Length") !== "0" && request.is("json") === false)
    throw new Refusal(415, "Send the body as application/json");
  (callerOf(request).isAdmin ? adminBody : userBody)(request, response, next);
};

export function apiRoutes(backend: Backend): Router {
  return Router()
    .use(allowAnyOrigin, authenticate(backend), readBody)
    .use(
      accountRoutes(backend),
      metadataRoutes(backend),
      dataValueRoutes(backend),
      registrationRoutes(backend),
      trackerRoutes(backend),
      smsRoutes(backend),
    )
    .use((request) => {
      throw new Refusal(
        404,
        `This server has no ${request.method} /api${request.path}`,
      );
    });
}

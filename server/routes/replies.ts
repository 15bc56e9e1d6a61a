import { STATUS_CODES } from "node:http";

import type { ErrorRequestHandler, Response } from "express";
import { z } from "zod";

import type { ImportSummary } from "@shared/models/data-exchange";

import { Refusal } from "../services/refusal";

/** Answers in DHIS2's envelope. */
export function sendMessage(
  response: Response,
  status: number,
  content: object,
): void {
  response.status(status).json({
    httpStatus: STATUS_CODES[status],
    httpStatusCode: status,
    status: status < 400 ? "OK" : "ERROR",
    ...content,
  });
}

/** As in DHIS2 2.42, a partial success comes under 409. */
export function sendSummary(response: Response, summary: ImportSummary): void {
  const body = { responseType: "ImportSummary", ...summary };
  if (summary.status === "SUCCESS")
    sendMessage(response, 200, {
      message: "Import was successful.",
      response: body,
    });
  else
    sendMessage(response, 409, {
      status: summary.status,
      message: "One or more conflicts were found. See the import summary.",
      response: body,
    });
}

const httpError = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

/** PostgreSQL's class 22 is data that it cannot hold, such as a NUL character. */
const dataError = z.object({
  cause: z.object({ code: z.string().startsWith("22"), message: z.string() }),
});

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const unstorable = dataError.safeParse(error).data;
  if (unstorable)
    return new Refusal(
      400,
      `The request holds data that cannot be stored: ${unstorable.cause.message}`,
    );
  const http = httpError.safeParse(error).data;
  if (!http) return null;
  if (http.type === "entity.too.large")
    return new Refusal(413, `The request is larger than ${http.limit} bytes`);
  return new Refusal(
    http.status,
    http.type === "entity.parse.failed"
      ? `The body is not valid JSON: ${http.message}`
      : http.message,
  );
}

export const sendError: ErrorRequestHandler = (
  error: unknown,
  request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (refusal)
    return sendMessage(response, refusal.status, {
      message: refusal.message,
      errorCode: refusal.errorCode,
    });
  // A failed query's own message lists its parameters, which are health data.
  const fault = error instanceof Error && error.cause ? error.cause : error;
  console.error(
    `${request.method} ${request.path} failed:`,
    fault instanceof Error ? fault.stack : fault,
  );
  sendMessage(response, 500, {
    message: "The server failed. Its log has the cause.",
  });
};

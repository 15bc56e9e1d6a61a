import { setTimeout as sleep } from "node:timers/promises";

import { json, type RequestHandler } from "express";

import {
  type DataValueRow,
  dataValueSetSchema,
  type ImportSummary,
} from "../../shared/models/data-exchange";

/** `path` has no query, and starts with `/api/`. */
export type Match = (request: { method: string; path: string }) => boolean;

/** Each fault lasts until `clear`. With no `match` it applies to every request. */
export interface Faults {
  /** Refuses the chosen values of an upload, and stores the rest. */
  rejectValues(
    predicate: (value: DataValueRow) => boolean,
    message: string,
  ): void;
  /** Waits before handling a request, or until `clear`. */
  delay(ms: number, match?: Match): void;
  /** Handles a request, then breaks the connection in place of answering. */
  dropReply(match?: Match): void;
  unauthorized(match?: Match): void;
  /** Answers without handling the request. A string is sent as HTML, anything else as JSON. */
  reply(status: number, body: unknown, match?: Match): void;
  clear(): void;
}

const isValueUpload: Match = ({ method, path }) =>
  method === "POST" && path === "/api/dataValueSets";

/** Points the chosen rows at an element that does not exist, then rewords the backend's conflicts. */
function rejecting(
  predicate: (value: DataValueRow) => boolean,
  message: string,
): RequestHandler {
  return (request, response, next) => {
    const parsed = dataValueSetSchema.safeParse(request.body);
    if (!parsed.success) return next();
    const { dataValues, period, orgUnit, attributeOptionCombo } = parsed.data;
    const chosen = new Map<number, string>();
    for (const [index, row] of dataValues.entries()) {
      if (
        !row.dataElement ||
        !predicate({ period, orgUnit, attributeOptionCombo, ...row })
      )
        continue;
      chosen.set(index, row.dataElement);
      row.dataElement = "";
    }
    request.body = parsed.data;
    const send = response.json.bind(response);
    response.json = (body: { response?: ImportSummary }) => {
      for (const conflict of body.response?.conflicts ?? []) {
        const object = chosen.get(conflict.indexes[0] ?? -1);
        if (object)
          Object.assign(conflict, {
            errorCode: "E7619",
            value: message,
            object,
          });
      }
      return send(body);
    };
    next();
  };
}

export function createFaults(): { faults: Faults; middleware: RequestHandler } {
  let active: { match?: Match; handler: RequestHandler }[] = [];
  let cleared = new AbortController();
  const add = (match: Match | undefined, handler: RequestHandler): void => {
    active.push({ match, handler });
  };

  const faults: Faults = {
    rejectValues(predicate, message) {
      add(isValueUpload, rejecting(predicate, message));
    },
    delay(ms, match) {
      add(match, (_request, _response, next) => {
        const resume = (): void => next();
        sleep(ms, null, { signal: cleared.signal, ref: false }).then(
          resume,
          resume,
        );
      });
    },
    dropReply(match) {
      add(match, (request, response, next) => {
        response.end = () => {
          request.socket.destroy();
          return response;
        };
        next();
      });
    },
    unauthorized(match) {
      faults.reply(
        401,
        {
          httpStatus: "Unauthorized",
          httpStatusCode: 401,
          status: "ERROR",
          message: "Unauthorized",
        },
        match,
      );
    },
    reply(status, body, match) {
      add(match, (_request, response) => {
        response.status(status).send(body);
      });
    },
    clear() {
      active = [];
      cleared.abort();
      cleared = new AbortController();
    },
  };

  const middleware: RequestHandler = (request, response, next) => {
    const { method, path } = request;
    const handlers = active
      .filter(({ match }) => match?.({ method, path }) ?? true)
      .map(({ handler }) => handler);
    // The body is read first, so that a delayed upload still arrives after its sender has given up.
    if (handlers.length > 0) handlers.unshift(json({ limit: "10mb" }));
    const step = (error?: unknown): void => {
      const handler = handlers.shift();
      if (error || !handler) next(error);
      else void handler(request, response, step);
    };
    step();
  };

  return { faults, middleware };
}

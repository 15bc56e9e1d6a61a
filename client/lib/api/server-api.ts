import type { z } from "zod";

import type { Reply } from "@shared/models/delivery";
import { judgeRefusal } from "@shared/rules/import-verdicts";

import { BadReply } from "./faults";

export interface ApiRequest {
  method: "GET" | "POST" | "DELETE";
  /** Below `/api/`. */
  path: string;
  /** A list repeats its parameter. */
  query?: Record<string, string | string[] | undefined>;
  body?: unknown;
  ifNoneMatch?: string;
}

export interface ApiReply extends Reply {
  etag?: string;
}

/** One user's way to one server. It gives any reply as it came, or throws an `Interruption`. */
export interface ServerApi {
  request(request: ApiRequest): Promise<ApiReply>;
}

export function parseReply<Schema extends z.ZodType>(
  reply: Reply,
  schema: Schema,
): z.output<Schema> {
  const parsed =
    reply.status === 200 ? schema.safeParse(reply.body) : undefined;
  if (parsed?.success) return parsed.data;
  throw new BadReply(reply.status, judgeRefusal(reply), {
    cause: parsed?.error,
  });
}

/** A GET whose answer has to fit `schema`; anything else throws a `BadReply`. */
export async function fetchJson<Schema extends z.ZodType>(
  api: ServerApi,
  path: string,
  query: ApiRequest["query"],
  schema: Schema,
): Promise<z.output<Schema>> {
  return parseReply(await api.request({ method: "GET", path, query }), schema);
}

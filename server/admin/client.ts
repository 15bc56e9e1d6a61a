import type { z } from "zod";

import { webMessageSchema } from "@shared/models/data-exchange";
import { describeFault } from "@shared/models/wire";

export interface Connection {
  url: string;
  username: string;
  password: string;
}

/** The backend's API. A reply that does not fit `schema` throws, in the server's own words. */
export interface AdminClient {
  get<Schema extends z.ZodType>(
    path: string,
    query: Record<string, string>,
    schema: Schema,
  ): Promise<z.output<Schema>>;
  post<Schema extends z.ZodType>(
    path: string,
    body: unknown,
    schema: Schema,
  ): Promise<z.output<Schema>>;
}

export function createClient({
  url,
  username,
  password,
}: Connection): AdminClient {
  const headers = {
    Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`,
    "Content-Type": "application/json",
  };

  async function send<Schema extends z.ZodType>(
    path: string,
    init: RequestInit,
    schema: Schema,
  ): Promise<z.output<Schema>> {
    const reply = await fetch(`${url.replace(/\/+$/, "")}/api/${path}`, {
      ...init,
      headers,
      redirect: "error",
    }).catch((error: Error) => {
      throw new Error(
        `Cannot reach ${url}. Start the server, or give its address with --url.`,
        { cause: error.cause ?? error },
      );
    });
    if (!reply.headers.get("Content-Type")?.includes("json"))
      throw new Error(
        `${url} is not the backend: its answer (HTTP ${reply.status}) is not JSON.`,
      );
    const body: unknown = await reply.json();
    const message = webMessageSchema.safeParse(body).data?.message;
    if (reply.status === 401)
      throw new Error(
        `The server refused the sign-in of ${username} (${message}). Check ADMIN_PASSWORD.`,
      );
    // An import that is refused still has a report, under 409.
    const parsed = schema.safeParse(body);
    if (parsed.success && (reply.ok || reply.status === 409))
      return parsed.data;
    throw new Error(
      message ??
        `Unexpected answer (HTTP ${reply.status}). ${parsed.error ? describeFault(parsed.error) : ""}`,
    );
  }

  return {
    get: (path, query, schema) =>
      send(`${path}?${new URLSearchParams(query)}`, {}, schema),
    post: (path, body, schema) =>
      send(path, { method: "POST", body: JSON.stringify(body) }, schema),
  };
}

import axios from "axios";

import { webMessageSchema } from "@shared/models/data-exchange";

import { withDeadline } from "./deadline";
import { Interruption } from "./faults";
import type { ApiRequest, ServerApi } from "./server-api";

export interface Credentials {
  baseUrl: string;
  username: string;
  password: string;
}

/**
 * Without cookies, since DHIS2 does not check the password of a request that has a session, and
 * without following redirects, so that credentials go to the account's own server only.
 */
const strictFetch: typeof fetch = (input, init) =>
  fetch(input, { ...init, credentials: "omit", redirect: "manual" });

function queryString(query: ApiRequest["query"] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []]
      .flat()
      .map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

export function createHttpApi(
  { baseUrl, username, password }: Credentials,
  stop?: AbortSignal,
): ServerApi {
  const client = axios.create({
    adapter: "fetch",
    env: { fetch: strictFetch },
    baseURL: `${baseUrl}/api/`,
    validateStatus: null,
    withXSRFToken: false,
    headers: {
      Accept: "application/json",
      Authorization: `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`,
      "X-Requested-With": "XMLHttpRequest",
    },
  });

  return {
    async request({ method, path, query, body, ifNoneMatch }) {
      const url = path + queryString(query);
      const headers = ifNoneMatch ? { "If-None-Match": ifNoneMatch } : {};
      const reply = await withDeadline(
        (signal) =>
          client.request<unknown>({ method, url, data: body, headers, signal }),
        stop,
      );
      if (reply.status === 401) {
        throw new Interruption(
          "unauthorized",
          webMessageSchema.safeParse(reply.data).data?.message,
        );
      }
      const { etag } = reply.headers;
      return {
        status: reply.status,
        body: reply.data,
        etag: typeof etag === "string" ? etag : undefined,
      };
    },
  };
}

import type { Request, RequestHandler } from "express";

import type { Caller } from "../services/access";
import type { Backend } from "../services/backend";
import { Refusal } from "../services/refusal";
import { createSignIn } from "../services/sign-in";

const callers = new WeakMap<Request, Caller>();

export function basicCredentials(
  request: Request,
): { username: string; password: string } | null {
  const encoded =
    /^Basic +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
  const [username, ...rest] = Buffer.from(encoded, "base64")
    .toString()
    .split(":");
  return username ? { username, password: rest.join(":") } : null;
}

/** It sends no `WWW-Authenticate`, so a browser never prompts for a password or keeps one. */
export function authenticate(backend: Backend): RequestHandler {
  const signIn = createSignIn(backend);
  return async (request, _response, next) => {
    const credentials = basicCredentials(request);
    if (!credentials) throw new Refusal(401, "Unauthorized");
    callers.set(
      request,
      await signIn({ ...credentials, address: request.ip ?? "" }),
    );
    next();
  };
}

/** Who sent a request that has passed `authenticate`. */
export function callerOf(request: Request): Caller {
  const caller = callers.get(request);
  if (!caller)
    throw new Error(`${request.path} is mounted outside authentication`);
  return caller;
}

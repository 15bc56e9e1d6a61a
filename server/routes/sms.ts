import { Router } from "express";

import type { Backend } from "../services/backend";

/** Mounted at `/api`, behind authentication and the JSON parser. */
export function smsRoutes(_backend: Backend): Router {
  return Router();
}

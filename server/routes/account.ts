import { Router } from "express";

import { wallClock } from "@shared/rules/server-time";
import { childrenOf } from "@shared/rules/units";

import { requireAdmin } from "../services/access";
import type { Backend } from "../services/backend";
import { callerOf } from "./authenticate";

/** The DHIS2 release whose replies this server follows. */
const API_VERSION = "2.42.0";

const asRefs = (ids: string[]): { id: string }[] => ids.map((id) => ({ id }));

export function accountRoutes(backend: Backend): Router {
  return Router()
    .get("/me", (request, response) => {
      const { user, registry, isAdmin, dataSets, programs } = callerOf(request);
      const roots = isAdmin
        ? childrenOf(registry.catalog, null).map(({ id }) => id)
        : user.units;
      response.json({
        id: user.id,
        username: user.username,
        displayName: user.name,
        phoneNumber: user.phoneNumber ?? undefined,
        organisationUnits: asRefs(roots),
        authorities: user.authorities,
        dataSets: [...dataSets],
        programs: [...programs],
      });
    })
    .get("/users", (request, response) => {
      const caller = callerOf(request);
      requireAdmin(caller);
      const users = [...caller.registry.users.values()].map(
        ({ id, username, name, phoneNumber, disabled, units }) => ({
          id,
          username,
          displayName: name,
          phoneNumber: phoneNumber ?? undefined,
          disabled,
          organisationUnits: asRefs(units),
        }),
      );
      response.json({ users });
    })
    .get("/system/info", (_request, response) => {
      response.json({
        version: API_VERSION,
        calendar: "iso8601",
        serverDate: wallClock(backend.now(), backend.timeZone),
        serverTimeZoneId: backend.timeZone,
      });
    });
}

import { hasAuthority } from "@shared/rules/catalog";
import { perObject } from "@shared/rules/collections";
import { subtree } from "@shared/rules/units";

import type { User } from "../storage/metadata";
import type { Backend } from "./backend";
import type { Registry } from "./metadata/registry";
import { Refusal } from "./refusal";
import { loginOf } from "./users";

/** A user, and the ids of what they may read and write. */
export interface Caller {
  user: User;
  registry: Registry;
  isAdmin: boolean;
  units: ReadonlySet<string>;
  dataSets: ReadonlySet<string>;
  programs: ReadonlySet<string>;
}

const callers = perObject((registry: Registry) =>
  perObject((user: User): Caller => {
    const { catalog } = registry;
    const isAdmin = hasAuthority(user, "ALL");
    const units = isAdmin
      ? [...catalog.organisationUnits.values()]
      : subtree(catalog, user.units);
    const forms = (kind: "dataSets" | "programs"): Set<string> =>
      new Set(
        isAdmin
          ? catalog[kind].keys()
          : units
              .flatMap((unit) => unit[kind])
              .filter((id) => user[kind]?.includes(id) ?? true),
      );
    return {
      user,
      registry,
      isAdmin,
      units: new Set(units.map(({ id }) => id)),
      dataSets: forms("dataSets"),
      programs: forms("programs"),
    };
  }),
);

export function callerFor(registry: Registry, user: User): Caller {
  return callers(registry)(user);
}

/** For work that the server does in a user's name, with no request from them. */
export async function callerNamed(
  backend: Backend,
  username: string,
): Promise<Caller> {
  const registry = await backend.registry();
  const user = registry.users.get(loginOf(username));
  if (!user) throw new Refusal(404, `There is no user ${username}`);
  return callerFor(registry, user);
}

export function requireAdmin(caller: Caller): void {
  if (!caller.isAdmin)
    throw new Refusal(403, "Only an administrator may do this");
}

/** The units that a query names, with those below them if asked. Others' units are refused. */
export function readableUnits(
  caller: Caller,
  ids: string[],
  withChildren: boolean,
): string[] {
  const foreign = ids.find((id) => !caller.units.has(id));
  if (foreign !== undefined)
    throw new Refusal(
      409,
      `User is not allowed to view org unit: \`${foreign}\``,
      "E2012",
    );
  return withChildren
    ? subtree(caller.registry.catalog, ids).map(({ id }) => id)
    : ids;
}

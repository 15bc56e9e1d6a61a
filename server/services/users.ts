import { z } from "zod";

import { ref, uid } from "@shared/models/wire";
import type { Catalog } from "@shared/rules/catalog";

import { changeSetup, type User } from "../storage/metadata";
import type { Backend } from "./backend";
import { generatePassword, hashPassword } from "./passwords";
import { parseInput, Refusal } from "./refusal";

export const ADMIN = "admin";
const ADMIN_ID = "userAdmin01";
const DEFAULT_AUTHORITIES = [
  "F_DATAVALUE_ADD",
  "F_UNCOMPLETE_EVENT",
  "F_MOBILE_SENDSMS",
];

const ids = z.array(z.union([z.string(), ref]));

const userSchema = z.object({
  id: uid,
  username: z
    .string()
    .regex(/^[^\s:]{1,255}$/, "must have no spaces or colons")
    .optional(),
  password: z.string().min(1).max(1000).optional(),
  name: z.string().optional(),
  firstName: z.string().optional(),
  surname: z.string().optional(),
  phoneNumber: z.string().nullish(),
  disabled: z.boolean().optional(),
  organisationUnits: ids.optional(),
  authorities: z.array(z.string()).optional(),
  dataSets: ids.nullish(),
  programs: ids.nullish(),
});

export type UserChange = Omit<z.output<typeof userSchema>, "password"> & {
  passwordHash?: string;
};

export const loginOf = (username: string): string =>
  username.normalize().toLowerCase();

/** The `users` of a metadata import, with their passwords hashed. */
export function readUserChanges(body: unknown): Promise<UserChange[]> {
  const { users } = parseInput(
    z.object({ users: z.array(userSchema).default([]) }),
    body,
  );
  return Promise.all(
    users.map(async ({ password, ...user }) => ({
      ...user,
      passwordHash: password && (await hashPassword(password)),
    })),
  );
}

function applyChange(old: User | undefined, change: UserChange): User {
  const username = change.username ?? old?.username;
  const passwordHash = change.passwordHash ?? old?.passwordHash;
  if (!username || !passwordHash)
    throw new Refusal(
      409,
      `New user ${username ?? change.id} needs a username and a password`,
    );
  const fullName =
    change.name ?? [change.firstName, change.surname].join(" ").trim();
  const {
    phoneNumber = null,
    dataSets = null,
    programs = null,
  } = { ...old, ...change };
  return {
    id: change.id,
    username,
    login: loginOf(username),
    name: fullName || (old?.name ?? username),
    passwordHash,
    phoneNumber,
    disabled: change.disabled ?? old?.disabled ?? false,
    units: change.organisationUnits ?? old?.units ?? [],
    authorities: change.authorities ?? old?.authorities ?? DEFAULT_AUTHORITIES,
    dataSets,
    programs,
  };
}

/** The users that `changes` create or alter. */
export function mergeUsers(
  catalog: Catalog,
  current: User[],
  changes: UserChange[],
): User[] {
  const all = new Map(current.map((user) => [user.id, user]));
  for (const change of changes) {
    const user = applyChange(all.get(change.id), change);
    const unknown = user.units.find((id) => !catalog.organisationUnits.has(id));
    if (unknown)
      throw new Refusal(
        409,
        `User ${user.username}: there is no organisation unit ${unknown}`,
      );
    if (
      [...all.values()].some(
        ({ id, login }) => login === user.login && id !== user.id,
      )
    )
      throw new Refusal(409, `The username ${user.username} is taken`);
    if (
      user.id === ADMIN_ID &&
      (user.disabled ||
        user.login !== ADMIN ||
        !user.authorities.includes("ALL"))
    )
      throw new Refusal(
        409,
        `The user ${ADMIN} cannot be disabled, renamed or given fewer authorities`,
      );
    all.set(user.id, user);
  }
  const changed = new Set(changes.map(({ id }) => id));
  return [...all.values()].filter(({ id }) => changed.has(id));
}

/** Creates the administrator, or sets their password. Returns the password if it had to make one up. */
export async function ensureAdmin(
  backend: Backend,
  password?: string,
): Promise<string | undefined> {
  const old = (await backend.registry()).users.get(ADMIN);
  if (old && !password) return undefined;
  const chosen = password || generatePassword();
  const admin = applyChange(old, {
    id: ADMIN_ID,
    username: ADMIN,
    authorities: ["ALL"],
    passwordHash: await hashPassword(chosen),
  });
  await changeSetup(backend.db, () => ({ rows: [], users: [admin] }));
  return password ? undefined : chosen;
}

import { randomBytes } from "node:crypto";

import { z } from "zod";

import { named, refs } from "@shared/models/wire";

import { generatePassword } from "../services/passwords";
import { loginOf } from "../services/users";
import type { AdminClient } from "./client";
import { postMetadata } from "./import-file";
import { fetchAll, pick } from "./lookup";

const accountSchema = z.object({
  ...named,
  username: z.string(),
  disabled: z.boolean(),
  organisationUnits: refs,
});

export interface NewUser {
  unit: string[];
  name?: string;
  phone?: string;
  password?: string;
  authority?: string[];
}

export async function fetchAccounts(
  client: AdminClient,
): Promise<z.output<typeof accountSchema>[]> {
  return (
    await client.get("users", {}, z.object({ users: z.array(accountSchema) }))
  ).users;
}

async function changeUser(
  client: AdminClient,
  username: string,
  change: object,
): Promise<void> {
  const account = (await fetchAccounts(client)).find(
    (each) => loginOf(each.username) === loginOf(username),
  );
  if (!account) throw new Error(`There is no user ${username}.`);
  await postMetadata(client, { users: [{ id: account.id, ...change }] });
}

export async function addUser(
  client: AdminClient,
  username: string,
  user: NewUser,
): Promise<string[]> {
  const units = await fetchAll(client, "organisationUnits");
  const password = user.password ?? generatePassword();
  await postMetadata(client, {
    users: [
      {
        id: `u${randomBytes(5).toString("hex")}`,
        username,
        password,
        name: user.name,
        phoneNumber: user.phone,
        authorities: user.authority,
        organisationUnits: user.unit.map(
          (text) => pick(units, text, "organisation unit").id,
        ),
      },
    ],
  });
  return [
    `Added ${username}`,
    ...(user.password ? [] : [`Password: ${password}`]),
  ];
}

export async function resetPassword(
  client: AdminClient,
  username: string,
  chosen?: string,
): Promise<string[]> {
  const password = chosen ?? generatePassword();
  await changeUser(client, username, { password });
  return [
    `Changed the password of ${username}`,
    ...(chosen ? [] : [`Password: ${password}`]),
  ];
}

export async function setDisabled(
  client: AdminClient,
  username: string,
  disabled: boolean,
): Promise<string[]> {
  await changeUser(client, username, { disabled });
  return [`${disabled ? "Disabled" : "Enabled"} ${username}`];
}

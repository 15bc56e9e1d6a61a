import { fetchAccounts } from "./accounts";
import { fetchForms } from "./assignments";
import type { AdminClient } from "./client";
import { fetchAll } from "./lookup";

/** What the `list` command prints, a line for each item. */
export const LISTINGS = {
  async units(client: AdminClient): Promise<string[]> {
    const units = await fetchAll(client, "organisationUnits");
    return units
      .sort((a, b) => (a.path < b.path ? -1 : 1))
      .map(
        ({ id, path, displayName }) =>
          `${id}${"  ".repeat(path.split("/").length - 1)}${displayName}`,
      );
  },
  async forms(client: AdminClient): Promise<string[]> {
    return (await fetchForms(client)).map(
      ({ id, kind, displayName }) =>
        `${id}  ${kind === "programs" ? "program " : "data set"}  ${displayName}`,
    );
  },
  async users(client: AdminClient): Promise<string[]> {
    return (await fetchAccounts(client)).map(
      ({ id, username, displayName, disabled }) =>
        `${id}  ${username}  ${displayName}${disabled ? "  (disabled)" : ""}`,
    );
  },
};

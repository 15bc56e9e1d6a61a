import { isWithin } from "@shared/rules/units";

import type { AdminClient } from "./client";
import { postMetadata } from "./import-file";
import { fetchAll, pick } from "./lookup";

export interface Form {
  id: string;
  displayName: string;
  kind: "dataSets" | "programs";
}

export async function fetchForms(client: AdminClient): Promise<Form[]> {
  const lists = (["dataSets", "programs"] as const).map(async (kind) =>
    (await fetchAll(client, kind)).map(({ id, displayName }) => ({
      id,
      displayName,
      kind,
    })),
  );
  return (await Promise.all(lists)).flat();
}

/** Adds units to those that report a form. `below` takes the lowest units under each. */
export async function assignForm(
  client: AdminClient,
  name: string,
  { unit, below }: { unit: string[]; below?: boolean },
): Promise<string[]> {
  const form = pick(await fetchForms(client), name, "form");
  const units = await fetchAll(client, "organisationUnits");
  const named = unit.map((text) => pick(units, text, "organisation unit").id);
  const parents = new Set(units.map(({ path }) => path.split("/").at(-2)));
  const reporting = units.filter(
    (each) =>
      each[form.kind].includes(form.id) ||
      (below
        ? !parents.has(each.id) && named.some((id) => isWithin(each, id))
        : named.includes(each.id)),
  );
  await postMetadata(client, {
    [form.kind]: [
      { id: form.id, organisationUnits: reporting.map(({ id }) => ({ id })) },
    ],
  });
  return [
    `${form.displayName} is assigned to ${reporting.length} ${reporting.length === 1 ? "unit" : "units"}`,
  ];
}

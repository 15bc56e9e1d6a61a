import { z } from "zod";

import {
  type DataValueSet,
  dataValueSetSchema,
  registrationSchema,
} from "@shared/models/data-exchange";
import type { Verdict } from "@shared/models/delivery";
import type {
  CellKey,
  Completion,
  FormRef,
  Place,
  ServerValue,
} from "@shared/models/sheet";
import type { Catalog } from "@shared/rules/catalog";
import { optionCombosOf } from "@shared/rules/combos";
import {
  judgeRegistration,
  judgeRemoval,
  judgeValues,
} from "@shared/rules/import-verdicts";
import { parsePeriod } from "@shared/rules/periods";
import { cellKey, splitCellKey } from "@shared/rules/sheet";

import {
  type ApiRequest,
  fetchJson,
  parseReply,
  type ServerApi,
} from "./server-api";

/** With no match DHIS2 may leave the list out. Any other object is not its answer. */
const valuesReply = z.union([
  dataValueSetSchema,
  z
    .strictObject(dataValueSetSchema.omit({ dataValues: true }).shape)
    .transform((): DataValueSet => ({ dataValues: [] })),
]);

const registrationsReply = z.union([
  z.object({ completeDataSetRegistrations: z.array(registrationSchema) }),
  z.strictObject({}).transform(() => ({ completeDataSetRegistrations: [] })),
]);

/** What an upload would erase if it were not sent back. */
export interface Notes {
  comment?: string;
  followup?: true;
}

export interface HeldValue extends Place, ServerValue, Notes {
  key: CellKey;
}

/** `query.orgUnit` lists the units. Rows of other units, or of unknown period types, are dropped. */
export async function fetchValues(
  api: ServerApi,
  query: ApiRequest["query"] & { orgUnit: string[] },
): Promise<HeldValue[]> {
  const set = await fetchJson(api, "dataValueSets", query, valuesReply);
  const units = new Set(query.orgUnit);
  return set.dataValues.flatMap((row) => {
    // From 2.43, what the query names only once is moved to the top.
    const period = row.period ?? set.period ?? "";
    const unit = row.orgUnit ?? set.orgUnit ?? "";
    if (!units.has(unit) || !parsePeriod(period)) return [];
    const attribute =
      row.attributeOptionCombo ?? set.attributeOptionCombo ?? "";
    return {
      period,
      unit,
      key: cellKey(`${row.dataElement}.${row.categoryOptionCombo}`, attribute),
      value: row.deleted ? null : row.value || null,
      by: row.storedBy ?? undefined,
      at: row.lastUpdated?.replace(/\+0000$/, "Z"),
      comment: (!row.deleted && row.comment) || undefined,
      followup: row.followup || undefined,
    };
  });
}

export interface ValueToSend extends Notes {
  key: CellKey;
  /** A deletion carries the last value too: DHIS2 2.41 and 2.42 can fail without one. */
  value: string;
  deleted?: true;
}

export async function sendValues(
  api: ServerApi,
  form: FormRef,
  values: ValueToSend[],
): Promise<Verdict[]> {
  const body = {
    dataSet: form.dataSet,
    period: form.period,
    orgUnit: form.unit,
    attributeOptionCombo: form.attribute,
    dataValues: values.map(({ key, ...rest }) => {
      const { element, combo } = splitCellKey(key);
      return { dataElement: element, categoryOptionCombo: combo, ...rest };
    }),
  };
  return judgeValues(
    await api.request({ method: "POST", path: "dataValueSets", body }),
    values.length,
  );
}

export type HeldCompletion = FormRef & { completion: Completion };

/** `null` if the list is still the one that had the tag `ifNoneMatch`. */
export async function fetchCompletions(
  api: ServerApi,
  query: ApiRequest["query"] & { orgUnit: string[] },
  ifNoneMatch?: string,
): Promise<{ held: HeldCompletion[]; etag?: string } | null> {
  const reply = await api.request({
    method: "GET",
    path: "completeDataSetRegistrations",
    query,
    ifNoneMatch,
  });
  if (ifNoneMatch && reply.status === 304) return null;
  const units = new Set(query.orgUnit);
  const held = parseReply(reply, registrationsReply)
    .completeDataSetRegistrations.filter(
      (row) =>
        row.completed &&
        units.has(row.organisationUnit) &&
        parsePeriod(row.period),
    )
    .map((row) => ({
      dataSet: row.dataSet,
      period: row.period,
      unit: row.organisationUnit,
      attribute: row.attributeOptionCombo ?? "",
      completion: {
        completed: true,
        date: row.date ?? "",
        by: row.storedBy ?? "",
      },
    }));
  return { held, etag: reply.etag };
}

/** One to a request, since DHIS2's summary does not say which of several it stored. */
export async function sendCompletion(
  api: ServerApi,
  form: FormRef,
  date: string,
): Promise<Verdict> {
  const registration = {
    dataSet: form.dataSet,
    period: form.period,
    organisationUnit: form.unit,
    attributeOptionCombo: form.attribute,
    completed: true,
    date: date || undefined,
  };
  const body = { completeDataSetRegistrations: [registration] };
  return judgeRegistration(
    await api.request({
      method: "POST",
      path: "completeDataSetRegistrations",
      body,
    }),
  );
}

/** Acknowledged only once the server lists no such registration, whatever it answered. */
export async function removeCompletion(
  api: ServerApi,
  catalog: Catalog,
  form: FormRef,
): Promise<Verdict> {
  const combo = catalog.categoryCombos.get(
    catalog.dataSets.get(form.dataSet)?.categoryCombo ?? "",
  );
  const options =
    combo &&
    !combo.isDefault &&
    optionCombosOf(combo).find(({ id }) => id === form.attribute)?.options;
  const attribute = options
    ? { cc: combo.id, cp: options.map(({ id }) => id).join(";") }
    : {};
  const query = {
    ds: form.dataSet,
    pe: form.period,
    ou: form.unit,
    ...attribute,
  };
  const verdict = judgeRemoval(
    await api.request({
      method: "DELETE",
      path: "completeDataSetRegistrations",
      query,
    }),
  );
  if (verdict.outcome === "unknown") return verdict;

  const listed = await fetchCompletions(api, {
    dataSet: form.dataSet,
    period: form.period,
    orgUnit: [form.unit],
  });
  if (!listed?.held.some((row) => row.attribute === form.attribute))
    return { outcome: "acknowledged" };
  return verdict.outcome === "rejected"
    ? verdict
    : { outcome: "unknown", doubt: "unaccounted" };
}

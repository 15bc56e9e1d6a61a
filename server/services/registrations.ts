import type {
  ImportConflict,
  ImportSummary,
  Registration,
} from "@shared/models/data-exchange";
import type { DataSet } from "@shared/models/form-metadata";
import type { FormRef } from "@shared/models/sheet";
import { unique } from "@shared/rules/collections";

import {
  deleteRegistration,
  findRegistrations,
  saveRegistrations,
  type StoredRegistration,
} from "../storage/registrations";
import { findValues } from "../storage/values";
import type { Caller } from "./access";
import { type Backend, todayOf } from "./backend";
import { type DataQuery, readableDataSets, scopeOf } from "./data-query";
import {
  checkForm,
  checkOpen,
  Objection,
  type Placement,
  readPlacement,
  writableDataSet,
} from "./form-checks";
import type { ImportOptions } from "./import-values";
import { Refusal } from "./refusal";

type Form = Placement & { dataSet: DataSet };

const keyOf = ({ dataSet, unit, period, attribute }: FormRef): string =>
  [dataSet, unit, period, attribute].join();

function readForm(
  caller: Caller,
  ids: Omit<FormRef, "attribute"> & { attribute?: string | null },
): Form | Objection {
  const dataSet = writableDataSet(caller, ids.dataSet);
  if (dataSet instanceof Objection) return dataSet;
  const placement = readPlacement(caller, ids);
  if (placement instanceof Objection) return placement;
  return checkForm(caller, dataSet, placement) ?? { ...placement, dataSet };
}

async function missingOperands(
  backend: Backend,
  { dataSet, unit, period, attribute }: Form,
): Promise<ImportConflict[]> {
  const operands = dataSet.compulsoryDataElementOperands;
  if (operands.length === 0) return [];
  const held = await findValues(backend.db, {
    units: [unit.id],
    periods: [period.id],
    attributes: [attribute],
    elements: operands.map(({ dataElement }) => dataElement),
  });
  return operands
    .filter(
      ({ dataElement, categoryOptionCombo }) =>
        !held.some(
          ({ element, combo, value }) =>
            value !== null &&
            element === dataElement &&
            combo === (categoryOptionCombo ?? combo),
        ),
    )
    .map(({ dataElement, categoryOptionCombo }) => ({
      object: "dataElementOperand",
      value: `${unique([dataElement, categoryOptionCombo]).join(" ")} needs to be filled. It is compulsory.`,
      indexes: [],
    }));
}

export async function importRegistrations(
  backend: Backend,
  caller: Caller,
  rows: Registration[],
  { dryRun = false, atomic = false }: ImportOptions = {},
): Promise<ImportSummary> {
  const today = todayOf(backend);
  const conflicts: ImportConflict[] = [];
  const accepted = new Map<string, StoredRegistration>();
  let refused = 0;
  for (const row of rows) {
    const form = readForm(caller, {
      ...row,
      unit: row.organisationUnit,
      attribute: row.attributeOptionCombo,
    });
    if (form instanceof Objection) {
      conflicts.push({ object: form.object, value: form.value, indexes: [] });
      refused += 1;
      continue;
    }
    // As in DHIS2, a locked form can still be completed. Reopening it is refused here as on DELETE.
    const closed =
      !row.completed && checkOpen(caller, form.dataSet, form.period, today);
    if (closed) {
      conflicts.push({
        object: closed.object,
        value: closed.value,
        indexes: [],
      });
      refused += 1;
      continue;
    }
    const missing = caller.isAdmin ? [] : await missingOperands(backend, form);
    conflicts.push(...missing);
    if (missing.length > 0 && form.dataSet.compulsoryFieldsCompleteOnly) {
      refused += 1;
      continue;
    }
    const registration = {
      dataSet: form.dataSet.id,
      unit: form.unit.id,
      period: form.period.id,
      attribute: form.attribute,
      periodStart: form.period.start,
      periodEnd: form.period.end,
      completed: row.completed,
      date: row.date ?? today,
      storedBy: (caller.isAdmin && row.storedBy) || caller.user.username,
    };
    accepted.set(keyOf(registration), registration);
  }

  const stored = atomic && refused > 0 ? [] : [...accepted.values()];
  const held = await findRegistrations(backend.db, {
    dataSets: unique(stored.map(({ dataSet }) => dataSet)),
    units: unique(stored.map(({ unit }) => unit)),
    periods: unique(stored.map(({ period }) => period)),
  });
  if (!dryRun)
    await backend.db.transaction((tx) => saveRegistrations(tx, stored));
  const updated = held.filter((row) => accepted.has(keyOf(row))).length;
  return {
    status: stored.length > 0 || rows.length === 0 ? "SUCCESS" : "ERROR",
    description: "Import process complete.",
    importOptions: { dryRun },
    importCount: {
      imported: stored.length - updated,
      updated,
      ignored: rows.length - stored.length,
      deleted: 0,
    },
    conflicts,
    rejectedIndexes: [],
  };
}

export async function listRegistrations(
  backend: Backend,
  caller: Caller,
  query: DataQuery,
): Promise<Registration[]> {
  if (query.dataSet.length === 0)
    throw new Refusal(409, "At least one data set must be specified", "E2013");
  const dataSets = readableDataSets(caller, query.dataSet).map(({ id }) => id);
  const rows = await findRegistrations(backend.db, {
    ...scopeOf(caller, query),
    dataSets,
  });
  return rows.map(
    ({ dataSet, period, unit, attribute, date, storedBy, completed }) => ({
      dataSet,
      period,
      organisationUnit: unit,
      attributeOptionCombo: attribute,
      date,
      storedBy,
      completed,
    }),
  );
}

/** DHIS2's parameters: data set, period, unit, and an attribute as its combo and `option;option`. */
export interface Removal {
  ds: string;
  pe: string;
  ou: string;
  cc?: string;
  cp?: string;
}

function attributeOf(caller: Caller, { cc, cp }: Removal): string | undefined {
  if (cc === undefined && cp === undefined) return undefined;
  const wanted = cp?.split(";").sort().join();
  const found = caller.registry.catalog.categoryCombos
    .get(cc ?? "")
    ?.categoryOptionCombos.find(
      ({ categoryOptions }) => [...categoryOptions].sort().join() === wanted,
    );
  if (!found)
    throw new Refusal(
      409,
      "Attribute option combo does not exist for the given category combo and options",
    );
  return found.id;
}

export async function removeRegistration(
  backend: Backend,
  caller: Caller,
  removal: Removal,
): Promise<void> {
  const ids = { dataSet: removal.ds, period: removal.pe, unit: removal.ou };
  const dataSet = writableDataSet(caller, ids.dataSet);
  if (dataSet instanceof Objection) throw new Refusal(409, dataSet.value);
  const placement = readPlacement(caller, {
    ...ids,
    attribute: attributeOf(caller, removal),
  });
  if (placement instanceof Objection) throw new Refusal(409, placement.value);
  if (
    checkOpen(caller, dataSet, placement.period, todayOf(backend))
      ?.errorCode === "E7640"
  )
    throw new Refusal(409, `Locked Data set(s) : ${dataSet.id}`);
  await deleteRegistration(backend.db, {
    ...ids,
    attribute: placement.attribute,
  });
}

import {
  type DataValueSet,
  IMPORT_FINISHED,
  type ImportConflict,
  type ImportSummary,
} from "@shared/models/data-exchange";
import type { DataSet } from "@shared/models/form-metadata";

import {
  lockValues,
  saveValues,
  type StoredValue,
  type ValueKey,
} from "../storage/values";
import type { Caller } from "./access";
import { type Backend, todayOf } from "./backend";
import { Objection, writableDataSet } from "./form-checks";
import { readValueRow, type ValueChange } from "./value-checks";

export interface ImportOptions {
  /** Answer as usual, but store nothing. */
  dryRun?: boolean;
  /** Store nothing if any value is refused. */
  atomic?: boolean;
}

type Counts = ImportSummary["importCount"];

const keyOf = ({ unit, period, element, combo, attribute }: ValueKey): string =>
  [unit, period, element, combo, attribute].join();

/** As DHIS2 2.42 counts, where a new zero that is not kept is in no count. */
function outcomeOf(
  old: StoredValue | undefined,
  change: ValueChange,
): keyof Counts | null {
  if (!old || old.deleted) {
    if (change.dropped) return null;
    return change.deleted ? "ignored" : "imported";
  }
  if (change.deleted) return "deleted";
  return old.value === change.value &&
    old.comment === change.comment &&
    old.followup === change.followup
    ? "ignored"
    : "updated";
}

function store(
  backend: Backend,
  changes: ValueChange[],
  dryRun: boolean,
): Promise<Counts> {
  return backend.db.transaction(async (tx) => {
    const held = new Map(
      (await lockValues(tx, changes)).map((row) => [keyOf(row), row]),
    );
    const counts = { imported: 0, updated: 0, ignored: 0, deleted: 0 };
    const writes = new Map<string, StoredValue>();
    const now = new Date(backend.now());
    for (const change of changes) {
      const key = keyOf(change);
      const old = writes.get(key) ?? held.get(key);
      const outcome = outcomeOf(old, change);
      if (outcome) counts[outcome] += 1;
      if (!outcome || outcome === "ignored") continue;
      const value = change.deleted ? (old?.value ?? null) : change.value;
      writes.set(key, {
        ...change,
        value,
        createdAt: old?.createdAt ?? now,
        updatedAt: now,
      });
    }
    if (!dryRun) await saveValues(tx, [...writes.values()]);
    return counts;
  });
}

function refusedWhole(
  set: DataValueSet,
  conflicts: ImportConflict[],
): ImportSummary {
  return {
    status: "ERROR",
    description: "Import process was aborted",
    importCount: {
      imported: 0,
      updated: 0,
      ignored: set.dataValues.length,
      deleted: 0,
    },
    conflicts,
    rejectedIndexes: conflicts.flatMap(({ indexes }) => indexes),
  };
}

/** Stores the values that pass, in one transaction, and names each one that does not. */
export async function importValues(
  backend: Backend,
  caller: Caller,
  set: DataValueSet,
  { dryRun = false, atomic = false }: ImportOptions = {},
): Promise<ImportSummary> {
  const named = set.dataSet ? writableDataSet(caller, set.dataSet) : null;
  if (named instanceof Objection)
    return refusedWhole(set, [{ ...named, indexes: [] }]);
  const forms = named
    ? [named]
    : [...caller.dataSets]
        .map((id) => writableDataSet(caller, id))
        .filter((form): form is DataSet => !(form instanceof Objection));
  const context = { caller, forms, today: todayOf(backend) };

  const changes: ValueChange[] = [];
  const conflicts: ImportConflict[] = [];
  for (const [index, row] of set.dataValues.entries()) {
    const read = readValueRow(context, {
      ...row,
      period: row.period ?? set.period,
      orgUnit: row.orgUnit ?? set.orgUnit,
      attributeOptionCombo:
        row.attributeOptionCombo ?? set.attributeOptionCombo,
    });
    if (read instanceof Objection)
      conflicts.push({ ...read, indexes: [index] });
    else changes.push(read);
  }
  if (atomic && conflicts.length > 0) return refusedWhole(set, conflicts);

  const counts = await store(backend, changes, dryRun);
  return {
    status: conflicts.length > 0 ? "WARNING" : "SUCCESS",
    description: IMPORT_FINISHED,
    importOptions: { dryRun },
    importCount: { ...counts, ignored: counts.ignored + conflicts.length },
    conflicts,
    rejectedIndexes: conflicts.flatMap(({ indexes }) => indexes),
  };
}

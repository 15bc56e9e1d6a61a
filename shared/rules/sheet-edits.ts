import type {
  CellKey,
  Draft,
  FormKey,
  PendingValue,
  Sheet,
} from "../models/sheet";
import { withEntry } from "./collections";
import type { Day } from "./days";

/** The user's changes to a sheet. Each returns a new sheet, or the same one if nothing changed. */

export function keepDraft(sheet: Sheet, key: CellKey, draft: Draft): Sheet {
  const known = sheet.drafts[key];
  if (known?.text === draft.text) return sheet;
  return {
    ...sheet,
    drafts: {
      ...sheet.drafts,
      [key]: { ...draft, over: known ? known.over : draft.over },
    },
  };
}

export interface Entry {
  /** `null` empties the cell. */
  value: string | null;
  dataSet: string;
  /** The value that the field showed when the typing began. */
  over: string | null;
  at: string;
}

export function enterValue(
  sheet: Sheet,
  key: CellKey,
  { value, dataSet, over, at }: Entry,
): Sheet {
  const drafts = withEntry(sheet.drafts, key, null);
  const before = sheet.pending[key];
  const current = sheet.values[key] ?? null;
  // Leaving a field as it was is no edit, even if a download has changed the cell meanwhile.
  if (value === current || (value === over && !before)) {
    return drafts === sheet.drafts ? sheet : { ...sheet, drafts };
  }
  const edit = sheet.edits + 1;
  const base = before ? before.base : over;
  const serverAgrees =
    value === base && !sheet.inTransit[key] && !before?.conflict;
  const pending: PendingValue = {
    edit,
    dataSet,
    at,
    base,
    conflict: before?.conflict,
  };
  return {
    ...sheet,
    edits: edit,
    drafts,
    values: withEntry(sheet.values, key, value),
    pending: withEntry(sheet.pending, key, serverAgrees ? null : pending),
    removed: withEntry(sheet.removed, key, null),
  };
}

export interface Signature {
  completed: boolean;
  date: Day;
  by: string;
  at: string;
}

export function signForm(
  sheet: Sheet,
  key: FormKey,
  { completed, date, by, at }: Signature,
): Sheet {
  const before = sheet.completions[key];
  if ((before?.completed ?? false) === completed) return sheet;
  const edit = sheet.edits + 1;
  const pending = {
    edit,
    at,
    reopened: !completed || (before?.pending?.reopened ?? false),
  };
  return {
    ...sheet,
    edits: edit,
    completions: {
      ...sheet.completions,
      [key]: { completed, date, by, pending },
    },
  };
}

/** Lets an unsent value replace the one that the user was shown, or one that cannot be shown. */
export function keepMine(sheet: Sheet, key: CellKey): Sheet {
  const before = sheet.pending[key];
  if (!before) return sheet;
  const { conflict, failure, ...rest } = before;
  if (!conflict && failure?.kind !== "unchecked") return sheet;
  const pending: PendingValue = conflict
    ? { ...rest, base: conflict.value }
    : { ...rest, forced: true };
  return { ...sheet, pending: { ...sheet.pending, [key]: pending } };
}

/** Is it known what the server holds for this unsent value, so that it can be given up? */
export function canYield({ conflict, failure }: PendingValue): boolean {
  return conflict !== undefined || failure?.kind === "refused";
}

/** Gives up an unsent value for what the server holds. */
export function takeTheirs(sheet: Sheet, key: CellKey): Sheet {
  const pending = sheet.pending[key];
  if (!pending || !canYield(pending)) return sheet;
  return {
    ...sheet,
    values: withEntry(
      sheet.values,
      key,
      pending.conflict ? pending.conflict.value : pending.base,
    ),
    pending: withEntry(sheet.pending, key, null),
  };
}

/** Gives up a completion or reopening that the server refused, and so still has the opposite of. */
export function withdrawSignature(sheet: Sheet, key: FormKey): Sheet {
  const completion = sheet.completions[key];
  if (completion?.pending?.failure?.kind !== "refused") return sheet;
  // Who completed it, and when, comes back with the next download.
  const theirs = completion.completed
    ? null
    : { completed: true, date: "", by: "" };
  return { ...sheet, completions: withEntry(sheet.completions, key, theirs) };
}

import type { Failure } from "../models/delivery";
import type {
  CellKey,
  Completion,
  FormKey,
  ServerValue,
  Sheet,
} from "../models/sheet";
import type { Catalog } from "./catalog";
import { withEntry } from "./collections";
import { isCellKey, splitCellKey } from "./sheet";
import { signForm } from "./sheet-edits";
import { isDroppedZero } from "./value-types";

/** What contact with the server does to a sheet. Nothing here discards unsent work. */

/** One change as it was sent: a cell's value, or for a form `COMPLETED` or `null`. */
export interface Outgoing {
  key: CellKey | FormKey;
  edit: number;
  value: string | null;
}

export const COMPLETED = "completed";

/** `null` is an acknowledgement; `"untaken"` means that the server plainly did not look at it. */
export type Outcome = Failure | null | "untaken";

export interface MergeContext {
  catalog: Catalog;
  username: string;
  /** ISO timestamp, by the server's clock. */
  now: string;
}

/** A sheet whose records may be changed in place. */
function workingCopy(sheet: Sheet): Sheet {
  return {
    ...sheet,
    values: { ...sheet.values },
    pending: { ...sheet.pending },
    completions: { ...sheet.completions },
    removed: { ...sheet.removed },
    inTransit: { ...sheet.inTransit },
  };
}

/** Each sending is one entry, so an answer to a resend does not vouch for the first attempt. */
function leaveTransit(sheet: Sheet, key: string, value: string | null): void {
  const travelling = sheet.inTransit[key] ?? [];
  const at = travelling.map((sending) => sending.value).lastIndexOf(value);
  const rest = travelling.filter((_, index) => index !== at);
  if (rest.length > 0) sheet.inTransit[key] = rest;
  else delete sheet.inTransit[key];
}

const isAnswered = (outcome: Outcome): boolean =>
  outcome === null || outcome === "untaken" || outcome.kind === "refused";

/** Stored before anything is sent, so that a kill cannot hide that the server may hold it. */
export function noteSending(
  sheet: Sheet,
  outgoing: Omit<Outgoing, "edit">[],
  until: string,
): Sheet {
  if (outgoing.length === 0) return sheet;
  const inTransit = { ...sheet.inTransit };
  for (const { key, value } of outgoing)
    inTransit[key] = [...(inTransit[key] ?? []), { value, until }];
  return { ...sheet, inTransit };
}

function recordFailure(
  sheet: Sheet,
  { key, edit }: Outgoing,
  failure: Failure,
): void {
  // A dead connection says nothing new about an item that the server has refused.
  const kept = (earlier?: Failure): Failure =>
    failure.kind === "unknown" &&
    earlier?.kind === "refused" &&
    !sheet.inTransit[key]
      ? earlier
      : failure;
  const value = sheet.pending[key];
  if (value?.edit === edit)
    sheet.pending[key] = { ...value, failure: kept(value.failure) };
  const completion = sheet.completions[key];
  if (completion?.pending?.edit === edit) {
    const pending = {
      ...completion.pending,
      failure: kept(completion.pending.failure),
    };
    sheet.completions[key] = { ...completion, pending };
  }
}

/** Records why changes could not be sent, on those that have not been edited since. */
export function failUnsent(
  sheet: Sheet,
  outgoing: Outgoing[],
  failure: Failure,
): Sheet {
  const next = workingCopy(sheet);
  for (const each of outgoing) recordFailure(next, each, failure);
  return next;
}

function acknowledge(sheet: Sheet, { key, edit, value }: Outgoing): void {
  const cell = sheet.pending[key];
  if (cell?.edit === edit) delete sheet.pending[key];
  else if (cell) sheet.pending[key] = { ...cell, base: value };
  else if (isCellKey(key)) {
    // It was given up while on its way, and the server has it after all.
    sheet.values = withEntry(sheet.values, key, value);
  }

  const completion = sheet.completions[key];
  if (completion?.pending?.edit !== edit) return;
  const { pending, ...settled } = completion;
  if (!settled.completed) delete sheet.completions[key];
  else if (value === COMPLETED) sheet.completions[key] = settled;
  else
    sheet.completions[key] = {
      ...settled,
      pending: { edit, at: pending.at, reopened: false },
    };
}

/** Applies a reply. A change that was edited after it was sent stays unsent. */
export function settle(sheet: Sheet, results: [Outgoing, Outcome][]): Sheet {
  const next = workingCopy(sheet);
  for (const [outgoing, outcome] of results) {
    if (isAnswered(outcome)) leaveTransit(next, outgoing.key, outgoing.value);
    if (outcome === null) acknowledge(next, outgoing);
    else if (outcome !== "untaken") recordFailure(next, outgoing, outcome);
  }
  return next;
}

function dataSetHolding(catalog: Catalog, element: string): string | undefined {
  return [...catalog.dataSets.values()].find(
    ({ access, dataSetElements }) =>
      access &&
      dataSetElements.some(({ dataElement }) => dataElement === element),
  )?.id;
}

/** Returns whether the sheet changed. */
function mergeValue(
  sheet: Sheet,
  key: CellKey,
  theirs: ServerValue,
  context: MergeContext,
): boolean {
  const mine = sheet.values[key] ?? null;
  const pending = sheet.pending[key];
  const isHeld = (value: string | null): boolean =>
    value === theirs.value ||
    (theirs.value === null &&
      isDroppedZero(
        context.catalog.dataElements.get(splitCellKey(key).element),
        value,
      ));
  if (!pending && isHeld(mine)) return false;

  const couldBeOurs = theirs.by === undefined || theirs.by === context.username;
  const ours = couldBeOurs
    ? (sheet.inTransit[key] ?? []).filter(
        ({ value, until }) => isHeld(value) && (theirs.at ?? until) <= until,
      )
    : [];
  if (pending) {
    const { conflict: _earlier, ...rest } = pending;
    const landed = isHeld(pending.base) ? undefined : ours[0];
    if (landed) leaveTransit(sheet, key, landed.value);
    if (mine === theirs.value) delete sheet.pending[key];
    else if (isHeld(pending.base)) sheet.pending[key] = rest;
    else if (landed || isHeld(mine))
      sheet.pending[key] = { ...rest, base: theirs.value };
    else sheet.pending[key] = { ...rest, conflict: theirs };
    return true;
  }

  const late = ours.find(({ until }) => (theirs.at ?? context.now) <= until);
  const dataSet =
    late && dataSetHolding(context.catalog, splitCellKey(key).element);
  if (late && dataSet) {
    // An old request or SMS of ours arrived after the correction, so the correction goes again.
    leaveTransit(sheet, key, late.value);
    sheet.edits += 1;
    sheet.pending[key] = {
      edit: sheet.edits,
      dataSet,
      at: context.now,
      base: theirs.value,
    };
  } else if (theirs.value !== null) {
    sheet.values[key] = theirs.value;
    delete sheet.removed[key];
  } else if (mine !== null) {
    sheet.removed[key] = mine;
    delete sheet.values[key];
  }
  return true;
}

/** Once the server's copy has been seen, a sending that can no longer arrive explains nothing. */
function forgetExpired(sheet: Sheet, key: CellKey, now: string): boolean {
  const travelling = sheet.inTransit[key] ?? [];
  const rest = travelling.filter(({ until }) => until >= now);
  if (rest.length > 0) sheet.inTransit[key] = rest;
  else delete sheet.inTransit[key];
  return rest.length < travelling.length;
}

/**
 * Takes in what the server holds for some cells, from a download or the check before an upload.
 * Synced cells follow the server. Unsent ones keep their value: they are acknowledged if the server
 * holds the same, and marked as a conflict if someone else has changed the cell.
 */
export function mergeValues(
  sheet: Sheet,
  held: Iterable<[CellKey, ServerValue]>,
  context: MergeContext,
): Sheet {
  const next = workingCopy(sheet);
  let changed = false;
  for (const [key, theirs] of held) {
    changed = mergeValue(next, key, theirs, context) || changed;
    changed = forgetExpired(next, key, context.now) || changed;
  }
  return changed ? next : sheet;
}

/** Makes the completions of the forms that `covers` match the server's, except unsent ones. */
export function mergeCompletions(
  sheet: Sheet,
  held: Record<FormKey, Completion>,
  covers: (key: FormKey) => boolean,
  { username, now }: MergeContext,
): Sheet {
  let next = sheet;
  for (const key of new Set([
    ...Object.keys(sheet.completions),
    ...Object.keys(held),
  ])) {
    const [mine, theirs] = [sheet.completions[key], held[key]];
    if (
      mine?.pending ||
      !covers(key) ||
      (mine?.date === theirs?.date && mine?.by === theirs?.by)
    )
      continue;
    next = {
      ...next,
      completions: withEntry(next.completions, key, theirs ?? null),
    };

    const sent = theirs ? COMPLETED : null;
    const arrivedLate =
      !mine !== !theirs &&
      (!theirs || theirs.by === username) &&
      sheet.inTransit[key]?.some(
        ({ value, until }) => value === sent && now <= until,
      );
    if (arrivedLate) {
      const signature = {
        date: now.slice(0, 10),
        by: username,
        ...mine,
        completed: !theirs,
        at: now,
      };
      next = workingCopy(signForm(next, key, signature));
      leaveTransit(next, key, sent);
    }
  }
  return next;
}

import type { CellKey, FormRef, Sheet } from "@shared/models/sheet";
import {
  type Catalog,
  type Field,
  nameOf,
  withNames,
} from "@shared/rules/catalog";
import type { Day } from "@shared/rules/days";
import { periodName, periodOf } from "@shared/rules/periods";
import { deliveryOf, type FormStatus } from "@shared/rules/sheet";
import { readInput } from "@shared/rules/typed-input";

import type { CellView } from "@/constants/cell-view";
import { STATUSES, type StatusLook } from "@/constants/statuses";
import { wording } from "@/constants/wording";
import type { Unsaved } from "@/lib/actions/autosave";

const DELIVERIES = {
  dirty: STATUSES.unsent,
  error: STATUSES.error,
  smsSent: STATUSES.smsSent,
  synced: STATUSES.synced,
};

/** How far the work is, then whether the server has it. */
export function formBadges(
  { work, delivery, hasDrafts }: FormStatus,
  downloaded: boolean,
): StatusLook[] {
  if (work === "complete") return [STATUSES.complete, DELIVERIES[delivery]];
  if (delivery === "error" || delivery === "smsSent")
    return [STATUSES.draft, DELIVERIES[delivery]];
  if (delivery === "dirty" || hasDrafts) return [STATUSES.draft];
  if (work === "started") return [STATUSES.synced];
  return [downloaded ? STATUSES.empty : STATUSES.notDownloaded];
}

/** `Ngelehun CHC · March 2026`, and the partner or project if the form has one. */
export function describePlace(
  catalog: Catalog,
  { unit, period, attribute }: FormRef,
): string {
  const attributeName = nameOf(catalog, attribute);
  return [
    nameOf(catalog, unit),
    periodName(periodOf(period)),
    attributeName !== "default" && attributeName,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** A value as the user knows it: an option's label, Yes or No, or "blank". */
export function showValue(
  field: Field | undefined,
  value: string | null,
): string {
  if (value === null) return wording.inputs.blank;
  if (field?.valueType === "BOOLEAN" || field?.valueType === "TRUE_ONLY") {
    return value === "true" ? wording.inputs.yes : wording.inputs.no;
  }
  return (
    field?.options?.find(({ code }) => code === value)?.displayName ?? value
  );
}

export function cellView(
  catalog: Catalog,
  sheet: Sheet,
  key: CellKey,
  field: Field,
  today: Day,
  unsaved?: Unsaved,
): CellView {
  const words = wording.form;
  const { [key]: value } = sheet.values;
  const { [key]: pending } = sheet.pending;
  const { [key]: draft } = sheet.drafts;
  const { [key]: removed } = sheet.removed;
  const text = unsaved?.text ?? draft?.text ?? value ?? "";
  const failed = (message: string): CellView => ({
    key,
    text,
    status: STATUSES.error,
    note: { text: message, isError: true },
  });

  if (unsaved) return failed(words.notSaved);
  if (draft) {
    const { problem } = readInput(field, draft.text, draft.refusedOn ?? today);
    if (!problem) return { key, text };
    const kept =
      value === undefined ? "" : ` ${words.keptValue(showValue(field, value))}`;
    return failed(wording.valueProblems[problem] + kept);
  }
  if (pending?.conflict)
    return failed(words.conflict(showValue(field, pending.conflict.value)));
  if (pending?.failure?.kind === "refused")
    return failed(withNames(catalog, pending.failure.message));
  if (removed !== undefined)
    return {
      key,
      text,
      note: { text: words.removed(showValue(field, removed)), isError: false },
    };
  return {
    key,
    text,
    status:
      pending || value !== undefined
        ? DELIVERIES[deliveryOf(pending)]
        : undefined,
  };
}

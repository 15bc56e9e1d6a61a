import type { FormRef, Sheet } from "../../models/sheet";
import { formKey } from "../sheet";
import { COMPLETED, noteSending } from "../sheet-sync";
import { SMS_TRAVEL_DAYS } from "./addressing";
import type { SmsPart } from "./compose";

const DAY_MS = 86_400_000;

/**
 * Stored before the composer opens, since the user may send the message and never come back to say
 * so. If it reaches the server after a correction or an Uncomplete, sync then sends that again.
 */
export function noteTexting(
  sheet: Sheet,
  form: FormRef,
  { values }: SmsPart,
  completes: boolean,
  now: string,
): Sheet {
  const key = formKey(form);
  const completion =
    completes && sheet.completions[key]?.completed
      ? [{ key, value: COMPLETED }]
      : [];
  const until = new Date(Date.parse(now) + SMS_TRAVEL_DAYS * DAY_MS);
  return noteSending(sheet, [...values, ...completion], until.toISOString());
}

/** Marks the part's values that are still as it has them. They stay queued for the internet. */
export function markTexted(sheet: Sheet, { values }: SmsPart): Sheet {
  const pending = { ...sheet.pending };
  for (const { key, value } of values) {
    const before = pending[key];
    if (!before || sheet.values[key] !== value) continue;
    // A dead connection is why it was texted. A refusal by the server still stands.
    const failure =
      before.failure?.kind === "unknown" ? undefined : before.failure;
    pending[key] = { ...before, failure, texted: true };
  }
  return { ...sheet, pending };
}

import type { Failure } from "@shared/models/delivery";
import type { FormRef } from "@shared/models/sheet";
import { formAt, formKey, queueId, splitCellKey } from "@shared/rules/sheet";
import { COMPLETED, failUnsent, type Outgoing } from "@shared/rules/sheet-sync";

import {
  type AccountStore,
  placeOf,
  sheetName,
} from "@/lib/storage/account-store";

/** What one form has to send, as it stood when the run began. Later edits wait for the next. */
export interface FormOutbox {
  form: FormRef;
  reopening?: Outgoing;
  values: Outgoing[];
  completion?: Outgoing & { date: string };
}

export function collectOutboxes(
  store: AccountStore,
  only: ReadonlySet<string> | null,
): FormOutbox[] {
  return [...store.sheets.unsettled].flatMap(([name, sheet]) => {
    const place = placeOf(name);
    const outboxes = new Map<string, FormOutbox>();
    const outboxOf = (key: string): FormOutbox => {
      const outbox = outboxes.get(key) ?? {
        form: formAt(place, key),
        values: [],
      };
      outboxes.set(key, outbox);
      return outbox;
    };
    const isWanted = (key: string): boolean =>
      only?.has(queueId(place, key)) ?? true;

    for (const [key, { edit, dataSet }] of Object.entries(sheet.pending)) {
      if (!isWanted(key)) continue;
      const { attribute } = splitCellKey(key);
      outboxOf(formKey({ dataSet, attribute })).values.push({
        key,
        edit,
        value: sheet.values[key] ?? null,
      });
    }
    for (const [key, { completed, date, pending }] of Object.entries(
      sheet.completions,
    )) {
      if (!pending || !(isWanted(key) || outboxes.has(key))) continue;
      if (pending.reopened)
        outboxOf(key).reopening = { key, edit: pending.edit, value: null };
      if (completed)
        outboxOf(key).completion = {
          key,
          edit: pending.edit,
          value: COMPLETED,
          date,
        };
    }
    return [...outboxes.values()];
  });
}

/** Records on every change in these outboxes why it did not go. */
export async function failOutboxes(
  store: AccountStore,
  outboxes: FormOutbox[],
  failure: Failure,
): Promise<void> {
  for (const { form, reopening, values, completion } of outboxes) {
    const changes = [reopening ?? completion ?? [], values].flat();
    await store.sheets.update(sheetName(form), (sheet) =>
      failUnsent(sheet, changes, failure),
    );
  }
}

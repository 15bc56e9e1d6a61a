import type { CellKey, ServerValue } from "@shared/models/sheet";
import { chunk, groupBy, halves, unique } from "@shared/rules/collections";
import { queueId, splitCellKey } from "@shared/rules/sheet";
import { failUnsent, mergeValues } from "@shared/rules/sheet-sync";

import { BadReply } from "@/lib/api/faults";
import { fetchValues, type HeldValue } from "@/lib/api/forms-api";
import { sheetName } from "@/lib/storage/account-store";

import type { FormOutbox } from "./form-outbox";
import {
  failureOf,
  inLanes,
  mergeContext,
  type SyncContext,
} from "./sync-context";

const FORMS_PER_CHECK = 25;
const ELEMENTS_PER_REQUEST = 200;

/** What the server holds for each cell that may be sent, by queue id; `null` if it holds nothing. */
export type Cleared = Map<string, HeldValue | null>;

async function fetchHeld(
  { api }: SyncContext,
  outboxes: FormOutbox[],
): Promise<Map<string, HeldValue>> {
  // Asked by element, so that the answer is still true of one that has left its data set.
  const elements = unique(
    outboxes.flatMap(({ values }) =>
      values.map(({ key }) => splitCellKey(key).element),
    ),
  );
  const held = new Map<string, HeldValue>();
  for (const dataElement of chunk(elements, ELEMENTS_PER_REQUEST)) {
    const rows = await fetchValues(api, {
      dataElement,
      // Only the deleted row says who emptied a cell, and when.
      includeDeleted: "true",
      orgUnit: unique(outboxes.map(({ form }) => form.unit)),
      period: unique(outboxes.map(({ form }) => form.period)),
    });
    for (const row of rows) held.set(queueId(row, row.key), row);
  }
  return held;
}

async function check(
  context: SyncContext,
  outboxes: FormOutbox[],
  cleared: Cleared,
): Promise<void> {
  const held = await fetchHeld(context, outboxes).catch((error: unknown) => {
    if (error instanceof BadReply) return error;
    throw error;
  });
  if (
    held instanceof BadReply &&
    held.verdict.outcome === "rejected" &&
    outboxes.length > 1
  ) {
    for (const half of halves(outboxes)) await check(context, half, cleared);
    return;
  }
  for (const { form, values } of outboxes) {
    await context.store.sheets.update(sheetName(form), (sheet) => {
      if (held instanceof BadReply) {
        const failure = failureOf(held.verdict);
        const forced = values.filter(({ key }) => sheet.pending[key]?.forced);
        for (const { key } of forced) cleared.set(queueId(form, key), null);
        const blocked = values.filter((value) => !forced.includes(value));
        return failUnsent(
          sheet,
          blocked,
          failure.kind === "refused"
            ? { ...failure, kind: "unchecked" }
            : failure,
        );
      }
      const theirs = values.map(({ key }): [CellKey, ServerValue] => {
        const row = held.get(queueId(form, key)) ?? null;
        cleared.set(queueId(form, key), row);
        return [key, { value: row?.value ?? null, by: row?.by, at: row?.at }];
      });
      return mergeValues(sheet, theirs, mergeContext(context));
    });
  }
}

/**
 * Reads the server's copy of every cell about to be sent, in one request for each data set. That
 * finds other people's changes, and settles our own earlier uploads whose reply was lost.
 */
export async function checkForms(
  context: SyncContext,
  outboxes: FormOutbox[],
): Promise<Cleared> {
  const cleared: Cleared = new Map();
  const byDataSet = groupBy(
    outboxes.filter(({ values }) => values.length > 0),
    ({ form }) => form.dataSet,
  );
  const batches = [...byDataSet.values()].flatMap((forms) =>
    chunk(forms, FORMS_PER_CHECK),
  );
  await inLanes(batches, (batch) => check(context, batch, cleared));
  return cleared;
}

import type { CellKey, FormRef } from "@shared/models/sheet";
import { formKey, queueId } from "@shared/rules/sheet";
import {
  keepMine,
  takeTheirs,
  withdrawSignature,
} from "@shared/rules/sheet-edits";

import { sheetName } from "@/lib/storage/account-store";
import type { Session } from "@/lib/stores/session";

import { retryItems } from "./sync";

/** The user's choices about unsent work that the server would not take as it was. */

export function retryInForm(form: FormRef, keys: string[]): Promise<void> {
  return retryItems(keys.map((key) => queueId(form, key)));
}

export async function keepMyValues(
  { store }: Session,
  form: FormRef,
  keys: CellKey[],
): Promise<void> {
  await store.sheets.update(sheetName(form), (sheet) =>
    keys.reduce(keepMine, sheet),
  );
  await retryInForm(form, keys);
}

export async function takeServerValues(
  { store }: Session,
  form: FormRef,
  keys: CellKey[],
): Promise<void> {
  await store.sheets.update(sheetName(form), (sheet) =>
    keys.reduce(takeTheirs, sheet),
  );
}

export async function takeServerCompletion(
  { store }: Session,
  form: FormRef,
): Promise<void> {
  await store.sheets.update(sheetName(form), (sheet) =>
    withdrawSignature(sheet, formKey(form)),
  );
}

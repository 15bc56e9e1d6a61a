import type { CellKey, FormRef, Sheet } from "@shared/models/sheet";
import { fieldOf } from "@shared/rules/catalog";
import { formKey, splitCellKey } from "@shared/rules/sheet";
import { enterValue, keepDraft, signForm } from "@shared/rules/sheet-edits";
import { readInput } from "@shared/rules/typed-input";

import { sheetName } from "@/lib/storage/account-store";
import { type Session, timestampOf, todayOf } from "@/lib/stores/session";

import type { FieldWriter, Typing } from "./autosave";

/** Text becomes a value if it reads as one. Otherwise the old value stands, with the text as a draft. */
function commitText(
  session: Session,
  sheet: Sheet,
  key: CellKey,
  dataSet: string,
  typing: Typing,
): Sheet {
  const element = session.catalog.dataElements.get(splitCellKey(key).element);
  const reading =
    element &&
    readInput(fieldOf(session.catalog, element), typing.text, todayOf(session));
  if (!reading || reading.problem) {
    const { over } = sheet.drafts[key] ?? typing;
    const draft = {
      text: typing.text,
      over,
      dataSet,
      refusedOn: todayOf(session),
    };
    return { ...sheet, drafts: { ...sheet.drafts, [key]: draft } };
  }
  return enterValue(sheet, key, {
    value: reading.value,
    dataSet,
    over: typing.over,
    at: timestampOf(session),
  });
}

/** Writes one form's cells, which it names by their cell keys. `shown` gives the sheet on screen. */
export function cellWriter(
  session: Session,
  form: FormRef,
  shown: () => Sheet | undefined,
): FieldWriter {
  const { sheets } = session.store;
  const name = sheetName(form);
  const { dataSet } = form;
  return {
    valueOf: (key) => (sheets.peek(name) ?? shown())?.values[key] ?? null,
    keepDraft: (key, typing) =>
      sheets.update(name, (sheet) =>
        keepDraft(sheet, key, { ...typing, dataSet }),
      ),
    commit: (key, typing) =>
      sheets.update(name, (sheet) =>
        commitText(session, sheet, key, dataSet, typing),
      ),
  };
}

/** After a kill, valid text that was still being typed becomes its value. */
export async function adoptFormDrafts(session: Session): Promise<void> {
  const { sheets } = session.store;
  for (const name of sheets.unsettled.keys()) {
    const drafts = Object.entries(sheets.peek(name)?.drafts ?? {}).filter(
      ([, { refusedOn }]) => !refusedOn,
    );
    if (drafts.length === 0) continue;
    await sheets.update(name, (sheet) =>
      drafts.reduce(
        (next, [key, draft]) =>
          commitText(session, next, key, draft.dataSet, draft),
        sheet,
      ),
    );
  }
}

export async function setCompleted(
  session: Session,
  form: FormRef,
  completed: boolean,
): Promise<void> {
  const signature = {
    completed,
    date: todayOf(session),
    by: session.profile.username,
    at: timestampOf(session),
  };
  await session.store.sheets.update(sheetName(form), (sheet) =>
    signForm(sheet, formKey(form), signature),
  );
}

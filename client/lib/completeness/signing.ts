import type { FormRef, Sheet } from "@shared/models/sheet";
import { withEntry } from "@shared/rules/collections";
import type { Day } from "@shared/rules/days";
import { formId } from "@shared/rules/due";
import type { FormLayout } from "@shared/rules/form-layout";
import { cellKey, formKey } from "@shared/rules/sheet";
import { signForm } from "@shared/rules/sheet-edits";
import { fingerprint } from "@shared/rules/text";

import { setCompleted } from "@/lib/actions/form-entry";
import { sheetName } from "@/lib/storage/account-store";
import { defineRecord } from "@/lib/storage/records";
import { type Session, timestampOf, todayOf } from "@/lib/stores/session";

interface Reopening {
  form: FormRef;
  /** The day that it had been completed, and a fingerprint of the values that it had then. */
  date: Day;
  values: string;
}

/** Forms reopened on this phone. A sheet forgets a reopening once the server has it. */
export const REOPENED = defineRecord<Record<string, Reopening>>("reopened", {});

function valuesIn(sheet: Sheet, form: FormRef, { inputs }: FormLayout): string {
  const values = [...inputs.keys()].map(
    (operand) => sheet.values[cellKey(operand, form.attribute)],
  );
  return fingerprint(JSON.stringify(values));
}

export async function reopenForm(
  session: Session,
  form: FormRef,
  layout: FormLayout,
): Promise<void> {
  const { sheets, records } = session.store;
  const sheet = await sheets.read(sheetName(form));
  const completion = sheet.completions[formKey(form)];
  if (!completion?.completed) return;
  const reopening = {
    form,
    date: completion.date,
    values: valuesIn(sheet, form, layout),
  };
  await records.update(REOPENED, (all) =>
    withEntry(all, formId(form), reopening),
  );
  await setCompleted(session, form, false);
}

/** A form that was reopened and not changed keeps its day, so a stray tap cannot make it late. */
export async function completeForm(
  session: Session,
  form: FormRef,
  layout: FormLayout,
): Promise<void> {
  const { sheets, records } = session.store;
  const before = records.get(REOPENED)[formId(form)];
  await sheets.update(sheetName(form), (sheet) =>
    signForm(sheet, formKey(form), {
      completed: true,
      date:
        before?.date && before.values === valuesIn(sheet, form, layout)
          ? before.date
          : todayOf(session),
      by: session.profile.username,
      at: timestampOf(session),
    }),
  );
  if (before)
    await records.update(REOPENED, (all) => withEntry(all, formId(form), null));
}

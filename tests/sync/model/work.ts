import assert from "node:assert/strict";

import { formKey, queueId } from "@shared/rules/sheet";
import {
  canYield,
  keepMine,
  takeTheirs,
  withdrawSignature,
} from "@shared/rules/sheet-edits";

import type { Phone } from "../support/phone";
import { cellId, formId } from "../support/simulated-dhis2";
import { type Ledger, same } from "./ledger";
import { CELLS, FORMS } from "./steps";

/** What a user can do on a phone, each entered in their ledger. */

async function edit(phone: Phone, ledger: Ledger, { cell, to }, fresh) {
  const { form, element } = CELLS[cell];
  const id = cellId(form, element);
  const before = await phone.cell(form, element);
  const undo = ledger.lastReplaced(id);
  const value = { new: fresh, clear: null, zero: "0", undo }[to];
  if (value === before.value) return;
  const confirm = ledger.attempt(id, value, value === before.pending?.base);
  ledger.replaces(id, before.value);
  const { origin } = phone;
  const sheet = await phone.enter(form, element, value);
  confirm();
  if (!before.pending) ledger.replaces(id, before.value, true);
  if (Object.keys(sheet.pending).some((key) => queueId(form, key) === id))
    return;
  // An edit back to what the phone last saw needs no upload, unless the phone has changed that.
  const latest = phone.server.latest(id);
  assert(
    latest?.origin !== origin || latest.late || same(latest.value, value),
    `Lost: ${id}=${value} counts as synced, but this phone sent ${latest?.value}`,
  );
  ledger.release(id);
}

async function sign(phone: Phone, ledger: Ledger, step) {
  const form = FORMS[step.form];
  const { completions } = await phone.sheet(form);
  const completed = !completions[formKey(form)]?.completed;
  const confirm = ledger.attempt(formId(form), completed ? "completed" : null);
  await phone.sign(form, completed);
  ledger.signs(form);
  confirm();
}

/** Answers every conflict and refusal in the same way. */
async function resolve(phone: Phone, ledger: Ledger, { keep }) {
  for (const form of FORMS) {
    const sheet = await phone.sheet(form);
    for (const [key, pending] of Object.entries(sheet.pending)) {
      const id = queueId(form, key);
      if (!canYield(pending)) continue;
      await phone.change(form, (now) => {
        const current = now.pending[key];
        if (!keep) ledger.release(id);
        else if (current?.conflict) ledger.replaces(id, current.conflict.value);
        return (keep ? keepMine : takeTheirs)(now, key);
      });
    }
    const key = formKey(form);
    if (keep || sheet.completions[key]?.pending?.failure?.kind !== "refused")
      continue;
    ledger.release(formId(form));
    await phone.change(form, (now) => withdrawSignature(now, key));
  }
}

export const WORK = { edit, sign, resolve };

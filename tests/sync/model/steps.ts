import fc from "fast-check";

import { CARE, MEMBERS, STOCK } from "../support/clinic";
import { DIALECTS } from "../support/import-replies";

/** The histories to try. A new kind of step is listed here and carried out in `world.ts`. */

export const USERS = ["ama", "kofi"];
export const FORMS = [CARE, STOCK, { ...CARE, period: "202601" }];
export const CELLS = FORMS.flatMap((form) =>
  MEMBERS[form.dataSet].map((element) => ({ form, element })),
);

const one = fc.constantFrom;
const step = (type: string, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields });
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const sometimes = (odds: number, arbitrary) =>
  weighted([odds, fc.constant(null)], [1, arbitrary]);

// Most work is on a few cells, so that phones and faults meet there.
const cell = weighted([1, fc.nat(1)], [1, fc.nat(CELLS.length - 1)]);
const form = weighted([1, fc.constant(0)], [1, fc.nat(FORMS.length - 1)]);
const phone = weighted([2, fc.constant(0)], [1, fc.constant(1)]);

const work = weighted(
  [6, step("edit", { cell, to: one("new", "new", "clear", "zero", "undo") })],
  [2, step("sign", { form })],
  [2, step("resolve", { keep: fc.boolean() })],
);

const writeFault = (writes: number) =>
  fc.record({
    kind: one("kill", "kill", "error", "full", "wipe"),
    after: fc.nat(writes),
    lands: fc.boolean(),
  });

/** Happens at a run's nth request, or its nth that writes. */
const moment = { nth: fc.nat(3), writing: one(true, true, false) };

const linkFault = fc.record({
  ...moment,
  kind: one(
    "lostReply",
    "lostRequest",
    "late",
    "unauthorized",
    "portal",
    "serverFault",
    "switchAccount",
  ),
});

const anyStep = weighted(
  [
    8,
    step("work", {
      phone,
      works: fc.array(work, { minLength: 1, maxLength: 3 }),
      disk: sometimes(5, writeFault(4)),
    }),
  ],
  [
    9,
    step("sync", {
      phone,
      plan: one("both", "both", "upload", "download"),
      link: sometimes(1, linkFault),
      disk: sometimes(3, writeFault(24)),
      meanwhile: sometimes(1, fc.record({ ...moment, work })),
    }),
  ],
  [1, step("switchAccount", { phone })],
  [1, step("restart", { phone, wipe: fc.boolean() })],
  [1, step("webEdit", { cell, clear: fc.boolean() })],
  [1, step("toggleRefusal", { cell, locks: one(false, false, true) })],
  [1, step("arrive")],
  [1, step("wait", { arrive: fc.boolean() })],
);

export const histories = fc.record({
  dialect: one(...DIALECTS),
  steps: fc.array(anyStep, { maxLength: 50, size: "max" }),
});

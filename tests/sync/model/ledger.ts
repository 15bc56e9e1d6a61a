import assert from "node:assert/strict";

import { queueId } from "@shared/rules/sheet";

import { MEMBERS } from "../support/clinic";
import type { Phone } from "../support/phone";
import {
  cellId,
  formId,
  type SimulatedDhis2,
  type Version,
} from "../support/simulated-dhis2";
import { FORMS } from "./steps";

type Value = string | null;

/** Up to 2.42 a zero is stored as nothing. */
export const same = (a: Value, b: Value) => (a ?? "0") === (b ?? "0");

interface Saved {
  value: Value;
  /** How many versions the server had had by then. */
  versions: number;
  givenUp?: boolean;
}

/** What the phone shows for every cell and form, by id. */
export async function shownOn(phone: Phone) {
  const shown = new Map<string, { value: Value; unsent: boolean }>();
  for (const form of FORMS) {
    const { values, pending, completions } = await phone.sheet(form);
    for (const key of Object.keys({ ...values, ...pending }))
      shown.set(queueId(form, key), {
        value: values[key] ?? null,
        unsent: key in pending,
      });
    for (const [key, { completed, pending }] of Object.entries(completions))
      shown.set(queueId(form, key), {
        value: completed ? "completed" : null,
        unsent: pending !== undefined,
      });
  }
  return shown;
}

/**
 * The model: what one user did on one phone, and so what they are owed. It is judged against the
 * server's history, and knows nothing of how sync works.
 */
export class Ledger {
  /** The last save of each item, then any later ones that failed but may have reached the disk. */
  private readonly saved = new Map<string, Saved[]>();
  /** The values that the user was shown and chose to replace. */
  private readonly replaced = new Map<string, Value[]>();
  private readonly signedOver = new Map<string, [string, Saved[]][]>();
  private readonly typed = new Set<string>();
  private readonly sent = new Map<string, Value[]>();

  constructor(private readonly server: SimulatedDhis2) {}

  /** Call before the save; call the result once the app has reported it as saved. */
  attempt(id: string, value: Value, needsNoUpload = false) {
    const versions = this.server.history.get(id)?.length ?? 0;
    const save = { value, versions };
    this.typed.add(`${id}=${value}`);
    this.saved.get(id)?.push({ ...save, givenUp: needsNoUpload });
    return () => this.saved.set(id, [save]);
  }

  /** From now on the item may be missing from the queue. */
  release(id: string) {
    this.attempt(id, null, true);
  }

  replaces(id: string, value: Value, afresh = false) {
    const earlier = afresh ? [] : (this.replaced.get(id) ?? []);
    this.replaced.set(id, [...earlier, value]);
  }

  lastReplaced = (id: string) => this.replaced.get(id)?.[0] ?? null;

  private reachedServer(id: string, { value, versions, givenUp }: Saved) {
    const held = [null, ...this.valuesHeld(id)].slice(versions);
    return givenUp || held.some((each) => same(each, value));
  }

  private valuesHeld(id: string) {
    return (this.server.history.get(id) ?? []).map(({ value }) => value);
  }

  private mayKnow(id: string, value: Value) {
    return (
      value === null ||
      this.typed.has(`${id}=${value}`) ||
      this.valuesHeld(id).includes(value)
    );
  }

  async checkPhone(phone: Phone) {
    const queued = phone.unsent;
    const shown = await shownOn(phone);
    assert.equal(
      queued,
      [...shown.values()].filter(({ unsent }) => unsent).length,
      "Lost: the queue misses unsent work",
    );
    for (const [id, saves] of this.saved) {
      const { value, unsent } = shown.get(id) ?? {};
      assert(
        saves.some(
          (save) =>
            (unsent && value === save.value) || this.reachedServer(id, save),
        ),
        `Lost: ${id}=${saves[0].value} is neither queued nor on the server`,
      );
    }
    for (const [id, { value }] of shown)
      assert(
        this.mayKnow(id, value),
        `Leak: ${phone.user} sees ${id}=${value}`,
      );
  }

  checkWrite(id: string, { value, user, late, row }: Version) {
    assert(this.mayKnow(id, value), `Leak: ${user} sends ${id}=${value}`);
    if (row.dataSet) return value && !late && this.checkOrder(id);
    const current = this.server.latest(id);
    const held = current?.value ?? null;
    const known = [
      value,
      ...(this.replaced.get(id) ?? []),
      ...(current?.user === user ? (this.sent.get(id) ?? []) : []),
    ];
    // Nothing can call back a request that is already on its way.
    assert(
      late || known.some((each) => same(each, held)),
      `Overwrite: ${user} replaces ${id}=${held} unseen`,
    );
    this.sent.set(id, [...(this.sent.get(id) ?? []), value]);
  }

  /** Notes the values saved before a completion, which must not overtake them. */
  signs(form) {
    const ids = MEMBERS[form.dataSet].map((element) => cellId(form, element));
    this.signedOver.set(
      formId(form),
      ids.map((id) => [id, this.saved.get(id)]),
    );
  }

  private checkOrder(form: string) {
    for (const [id, saves] of this.signedOver.get(form) ?? [])
      assert(
        !saves ||
          saves !== this.saved.get(id) ||
          saves.some((save) => this.reachedServer(id, save)),
        `Order: ${form} is completed ahead of ${id}`,
      );
  }
}

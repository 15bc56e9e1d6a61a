import assert from "node:assert/strict";

import { BadReply, Interruption } from "@/lib/api/faults";
import { COMPLETIONS } from "@/lib/storage/completion-summary";
import { StorageFault } from "@/lib/storage/ports";

import { DiskError } from "../support/hardware";
import {
  DOWNLOAD,
  EVERYTHING,
  type Link,
  Phone,
  UPLOAD,
} from "../support/phone";
import { cellId, formId, SimulatedDhis2 } from "../support/simulated-dhis2";
import { Ledger, same, shownOn } from "./ledger";
import { CELLS, FORMS, USERS } from "./steps";
import { WORK } from "./work";

const PLANS = { both: EVERYTHING, upload: UPLOAD, download: DOWNLOAD };
const IDS = [
  ...CELLS.map(({ form, element }) => cellId(form, element)),
  ...FORMS.map(formId),
];

/** Tells of each request whether it is the chosen one. */
function isMoment(moment) {
  let left = moment?.nth ?? -1;
  return ({ method }) => !(moment?.writing && method === "GET") && left-- === 0;
}

/** One server and two phones, each shared by two users. Each step is the method of its name. */
class World {
  private readonly server: SimulatedDhis2;
  private readonly phones: Phone[];
  private readonly ledgers = new Map<string, Ledger>();
  private readonly travelling: (() => void)[] = [];
  private lastValue = 0;

  constructor(dialect) {
    this.server = new SimulatedDhis2(dialect);
    this.phones = ["one", "two"].map((name) => new Phone(this.server, name));
    for (const { name } of this.phones)
      for (const user of USERS)
        this.ledgers.set(`${name}/${user}`, new Ledger(this.server));
    this.server.onWrite = (id, version) =>
      this.ledgers
        .get(version.origin?.replace(/\/\d+$/, ""))
        ?.checkWrite(id, version);
  }

  private ledgerOf = ({ name, user }: Phone) =>
    this.ledgers.get(`${name}/${user}`);

  private perform(phone: Phone, work) {
    const fresh = String((this.lastValue += 1));
    return WORK[work.type](phone, this.ledgerOf(phone), work, fresh).catch(
      (error) => this.expectFault(phone, error),
    );
  }

  /** Only the faults that were planted may come out, and no failed check. */
  private expectFault({ hardware }: Phone, error: unknown) {
    const planted =
      [DiskError, Interruption, BadReply].some(
        (type) => error instanceof type,
      ) ||
      (error instanceof StorageFault && hardware.wipes > 0);
    if (error !== undefined && !planted) throw error;
  }

  private async withDiskFault(phone: Phone, fault, act: () => Promise<void>) {
    phone.hardware.fault = fault && { ...fault };
    await act();
    await phone.idle();
    phone.hardware.fault = null;
    if (phone.hardware.killed) await phone.start();
  }

  async begin() {
    for (const [at, phone] of this.phones.entries())
      await phone.start(USERS[at]);
  }

  work(step) {
    const phone = this.phones[step.phone];
    return this.withDiskFault(phone, step.disk, async () => {
      for (const work of step.works)
        if (!phone.hardware.killed) await this.perform(phone, work);
    });
  }

  private breakLink(kind: string, deliver) {
    if (kind === "portal") return { status: 200, body: "<html>Wi-Fi</html>" };
    if (kind === "unauthorized") throw new Interruption("unauthorized");
    if (kind === "lostRequest") throw new Interruption("unreachable");
    if (kind === "late") this.travelling.push(() => deliver(true));
    else deliver();
    if (kind === "serverFault") return { status: 502, body: "Bad gateway" };
    throw new Interruption(kind === "switchAccount" ? "cancelled" : "timeout");
  }

  async sync(step) {
    const phone = this.phones[step.phone];
    const [breaks, works] = [step.link, step.meanwhile].map(isMoment);
    const failures: unknown[] = [];
    let switched = false;
    const link: Link = async (request, deliver) => {
      if (switched) throw new Interruption("cancelled");
      try {
        if (!breaks(request)) return deliver();
        switched = step.link.kind === "switchAccount";
        return this.breakLink(step.link.kind, deliver);
      } catch (error) {
        failures.push(error);
        throw error;
      } finally {
        if (works(request)) {
          await phone.idle();
          await this.perform(phone, step.meanwhile.work).catch((error) =>
            failures.push(error),
          );
        }
      }
    };
    await this.withDiskFault(phone, step.disk, async () => {
      const { error } = await phone
        .sync(link, PLANS[step.plan])
        .catch((error) => ({ error }));
      for (const each of [error, ...failures]) this.expectFault(phone, each);
    });
    if (switched) await this.switchAccount(step);
  }

  switchAccount(step) {
    const phone = this.phones[step.phone];
    return phone.signIn(USERS.find((user) => user !== phone.user));
  }

  restart(step) {
    const phone = this.phones[step.phone];
    if (step.wipe) phone.hardware.wipe();
    return phone.start();
  }

  webEdit({ cell, clear }) {
    const { form, element } = CELLS[cell];
    const fresh = String((this.lastValue += 1));
    this.server.enter(form, element, clear ? null : fresh);
  }

  toggleRefusal({ cell, locks }) {
    const { form, element } = CELLS[cell];
    const [set, member] = locks
      ? [this.server.lockedPeriods, form.period]
      : [this.server.refusedElements, element];
    if (!set.delete(member)) set.add(member);
  }

  arrive() {
    for (const land of this.travelling.splice(0)) land();
  }

  /** Longer than any request can be under way. */
  wait({ arrive }) {
    if (arrive) this.arrive();
    this.travelling.length = 0;
    this.server.now += 7_200_000;
  }

  /** Judges what each user would find if the phone were switched off now. */
  async check(step) {
    const phone = this.phones[step.phone];
    if (!phone) return;
    const copy = new Phone(this.server, phone.name, phone.hardware.copy());
    await this.ledgerOf(await copy.start(phone.user)).checkPhone(copy);
    if (step.type === "work" || step.type === "sync") return;
    await copy.signIn(USERS.find((user) => user !== phone.user));
    await this.ledgerOf(copy).checkPhone(copy);
  }

  /** With the faults over, syncing and answering conflicts must bring all sides together. */
  async end() {
    const { server } = this;
    server.lockedPeriods.clear();
    server.refusedElements.clear();
    this.arrive();
    const sides: Phone[] = [];
    for (const { name, hardware } of this.phones)
      for (const user of USERS)
        sides.push(await new Phone(server, name, hardware).start(user));

    for (let round = 0, busy = true; busy; round += 1) {
      assert(round < 8, "Stuck: the queues do not empty");
      busy = false;
      for (const side of sides) {
        await this.perform(side, { type: "resolve", keep: true });
        busy ||= side.unsent > 0;
        assert.ifError((await side.sync()).error);
        busy ||= side.unsent > 0;
      }
    }
    for (const side of sides) await this.checkAgreement(side);
    for (const { form, element } of CELLS)
      this.checkLateArrival(cellId(form, element));
  }

  private async checkAgreement(side: Phone) {
    await this.ledgerOf(side).checkPhone(side);
    const shown = await shownOn(side);
    for (const id of IDS) {
      const [mine, theirs] = [shown.get(id)?.value, this.server.valueOf(id)];
      assert(same(mine, theirs), `Apart: ${id} is ${mine} and ${theirs}`);
    }
    for (const form of FORMS) {
      const summary = await side.store.sheetSummaries.read(
        COMPLETIONS,
        form.period,
      );
      assert.equal(
        JSON.stringify(summary[form.unit] ?? {}),
        JSON.stringify((await side.sheet(form)).completions),
        "Stale: a summary differs from its sheet",
      );
    }
  }

  private checkLateArrival(id: string) {
    const [last, before] = [...(this.server.history.get(id) ?? [])].reverse();
    const undoesCorrection =
      last?.late &&
      before?.origin === last.origin &&
      before.sentAt > last.sentAt &&
      !same(before.value, last.value) &&
      this.phones.some(({ name, hardware }) =>
        last.origin.match(`^${name}/.*/${hardware.wipes}$`),
      );
    assert(
      !undoesCorrection,
      `Lost: an old request undid ${id}=${before?.value}`,
    );
  }
}

export async function live({ dialect, steps }) {
  const world = new World(dialect);
  await world.begin();
  for (const step of steps) {
    await world[step.type](step);
    await world.check(step);
  }
  await world.end();
}

import type { HeldEvent } from "@shared/models/event";
import type { OrgUnit } from "@shared/models/form-metadata";
import { groupBy } from "@shared/rules/collections";
import { offlineUnits } from "@shared/rules/coverage";
import { shiftDays, shiftMonths } from "@shared/rules/days";
import { isPageFull } from "@shared/rules/events/event-page";
import { reconcile, recordOf } from "@shared/rules/events/event-sync";
import { dayIn, wallClock } from "@shared/rules/server-time";
import { lineage } from "@shared/rules/units";

import {
  EVENTS_PER_DOWNLOAD,
  type EventSearch,
  fetchEventPage,
} from "@/lib/api/events-api";
import { BadReply } from "@/lib/api/faults";
import { fetchSystem } from "@/lib/api/metadata-api";
import { COVERAGE } from "@/lib/storage/account-records";
import { EVENT_COVERAGE, type EventArea } from "@/lib/storage/event-coverage";
import { appendToProgram, pageNames } from "@/lib/storage/event-pages";

import { changeEvents } from "./event-outbox";
import type { SyncContext } from "./sync-context";

const MONTHS_KEPT = 12;

/** An interrupted download resumes at the start of its slice. */
const MONTHS_PER_SLICE = 3;

/** A change is stamped when its import starts, and shows only when that commits. */
const COMMIT_DELAY_MS = 900_000;

/** One program at one branch of the units that are kept offline. */
interface Branch {
  program: string;
  root: string;
  units: string[];
}

function branchesOf({ store, catalog }: SyncContext): Branch[] {
  const units = offlineUnits(store.records.get(COVERAGE), catalog) ?? [];
  const kept = new Set(units.map(({ id }) => id));
  const rootOf = (unit: OrgUnit): string =>
    lineage(unit).find((id) => kept.has(id)) ?? unit.id;
  return [...groupBy(units, rootOf)].flatMap(([root, members]) =>
    [...catalog.programs.keys()]
      .filter((program) =>
        members.some((unit) => unit.programs.includes(program)),
      )
      .map((program) => ({
        program,
        root,
        units: members.map(({ id }) => id),
      })),
  );
}

/** Gives a function that stores a program's downloaded events, each in the page that has it. */
function storer(
  { store, serverNow }: SyncContext,
  program: string,
): (events: HeldEvent[]) => Promise<void> {
  const pageOf = new Map<string, string>();
  let indexed: Promise<void> | undefined;
  return async (events) => {
    if (events.length === 0) return;
    await (indexed ??= store.eventPages.scan(
      pageNames(store, program),
      (page, name) => {
        for (const { id } of page.events) pageOf.set(id, name);
      },
    ));
    const byId = new Map(events.map((held) => [held.id, held]));
    const groups = groupBy(byId.values(), ({ id }) => pageOf.get(id) ?? "");
    for (const [name, known] of groups) {
      if (name)
        await changeEvents(
          store,
          name,
          known.map(({ id }) => id),
          (event) => reconcile(event, byId.get(event.id) ?? null, serverNow()),
        );
    }
    // An event that is only scheduled has no date yet.
    const fresh = (groups.get("") ?? [])
      .filter(({ deleted, content }) => !deleted && content.date)
      .map(recordOf);
    while (fresh.length > 0) {
      let taken = 0;
      const name = await appendToProgram(store, program, (stored) => {
        const page = { ...stored, events: [...stored.events] };
        for (const event of fresh) {
          if (isPageFull(page)) break;
          page.events.push(event);
          taken += 1;
        }
        return page;
      });
      for (const { id } of fresh.splice(0, taken)) pageOf.set(id, name);
    }
  };
}

async function downloadBranch(
  context: SyncContext,
  version: string,
  { program, root, units }: Branch,
): Promise<void> {
  const { api, store, timeZone: zone } = context;
  const keep = storer(context, program);
  const pull = async (range: Partial<EventSearch>): Promise<boolean> => {
    for (let page = 1; !context.shouldYield(); page += 1) {
      const events = await fetchEventPage(
        api,
        { version, zone },
        { program, orgUnit: root, ...range },
        page,
      );
      await keep(events);
      if (events.length < EVENTS_PER_DOWNLOAD) return true;
    }
    return false;
  };
  const cursor = context.serverNow();
  const record = (from: string): Promise<void> =>
    store.records.update(EVENT_COVERAGE, ({ areas }) => ({
      areas: [
        ...areas.filter(
          (area) =>
            area.program !== program ||
            !area.units.some((unit) => units.includes(unit)),
        ),
        { program, units, from, cursor },
      ],
    }));

  const covers = (area: EventArea): boolean =>
    area.program === program &&
    units.every((unit) => area.units.includes(unit));
  const known = store.records.get(EVENT_COVERAGE).areas.find(covers);
  if (known) {
    if (
      !(await pull({
        updatedAfter: wallClock(known.cursor - COMMIT_DELAY_MS, zone),
      }))
    )
      return;
    await record(known.from);
  }
  const thisMonth = `${dayIn(cursor, zone).slice(0, 7)}-01`;
  let reached = known?.from;
  while (!reached || reached > shiftMonths(thisMonth, -MONTHS_KEPT)) {
    const from = shiftMonths(reached ?? thisMonth, -MONTHS_PER_SLICE);
    // Slices overlap by a day, however the server reads a bound that has no time.
    if (
      !(await pull({
        occurredAfter: shiftDays(from, -1),
        occurredBefore: reached,
      }))
    )
      return;
    await record(from);
    reached = from;
  }
}

/** Brings down what changed since the last run, then the last 12 months, newest first. */
export async function downloadEvents(context: SyncContext): Promise<void> {
  const branches = branchesOf(context);
  if (branches.length === 0 || context.shouldYield()) return;
  const { version } = await fetchSystem(context.api);
  for (const [done, branch] of branches.entries()) {
    context.onProgress({ stage: "download", done, total: branches.length });
    try {
      await downloadBranch(context, version, branch);
    } catch (error) {
      if (!(error instanceof BadReply)) throw error;
      context.refusals.push(error);
    }
  }
}

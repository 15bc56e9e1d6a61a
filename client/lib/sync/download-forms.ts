import type { Area } from "@shared/models/coverage";
import type {
  CellKey,
  Completion,
  FormKey,
  ServerValue,
  Sheet,
} from "@shared/models/sheet";
import { groupBy } from "@shared/rules/collections";
import {
  backlog,
  changeArea,
  downloadedSlice,
  replan,
  type Slice,
  withSlice,
} from "@shared/rules/coverage";
import { parsePeriod } from "@shared/rules/periods";
import { dayIn, zoneOffset } from "@shared/rules/server-time";
import { EMPTY_SHEET, formKey, splitCellKey } from "@shared/rules/sheet";
import { mergeCompletions, mergeValues } from "@shared/rules/sheet-sync";

import { BadReply, Interruption } from "@/lib/api/faults";
import {
  fetchCompletions,
  fetchValues,
  type HeldCompletion,
  type HeldValue,
} from "@/lib/api/forms-api";
import { COVERAGE } from "@/lib/storage/account-records";
import { sheetName } from "@/lib/storage/account-store";
import { COMPLETIONS } from "@/lib/storage/completion-summary";
import { unlessDamaged } from "@/lib/storage/ports";

import { mergeContext, type SyncContext } from "./sync-context";

const DAY_MS = 86_400_000;

/** A change is stamped when its import starts, and shows only when that commits. */
const COMMIT_DELAY_MS = 900_000;

const MAX_STRAIN = 6;

const queryOf = (
  { dataSets, start, end }: Slice,
  orgUnit: string[],
): Parameters<typeof fetchValues>[1] => ({
  dataSet: dataSets.map(({ id }) => id),
  orgUnit,
  startDate: start,
  endDate: end,
});

function periodsHeld({ store }: SyncContext, { start, end }: Slice): string[] {
  return store.sheets.groupNames().filter((id) => {
    const period = parsePeriod(id);
    return period && period.start >= start && period.end <= end;
  });
}

const cellsOf = (rows: HeldValue[] = []): [CellKey, ServerValue][] =>
  rows.map(({ key, value, by, at }) => [key, { value, by, at }]);

const formsOf = (rows: HeldCompletion[] = []): Record<FormKey, Completion> =>
  Object.fromEntries(rows.map((row) => [formKey(row), row.completion]));

const coverOf =
  ({ dataSets }: Slice) =>
  (key: FormKey): boolean =>
    dataSets.some(({ id }) => key.startsWith(id));

/** A damaged sheet is reported by the store and left as it is, so that it holds up no other. */
async function mergeInto(
  { store }: SyncContext,
  name: string,
  merge: (sheet: Sheet) => Sheet,
): Promise<void> {
  await unlessDamaged(() => store.sheets.update(name, merge));
}

/** Goes before any change to completions: the server's list can return to the one with this tag. */
function forgetTag(context: SyncContext, { area }: Slice): Promise<void> {
  return updateArea(context, area, (known) => ({ ...known, etag: undefined }));
}

/** Downloads a slice whole, so a cell that the answer lacks was removed on the server. */
async function fill(context: SyncContext, slice: Slice): Promise<void> {
  const { api, store } = context;
  const startedAt = context.serverNow();
  const elements = new Set(
    slice.dataSets.flatMap((each) =>
      each.dataSetElements.map(({ dataElement }) => dataElement),
    ),
  );
  await forgetTag(context, slice);
  for (const units of slice.unitGroups) {
    const query = queryOf(slice, units);
    const [rows, listed] = await Promise.all([
      // Deleted rows name who deleted them, which tells a conflict from a lost request of ours.
      fetchValues(api, { ...query, includeDeleted: "true" }),
      fetchCompletions(api, query),
    ]);
    const values = groupBy(rows, sheetName);
    const completions = groupBy(listed?.held ?? [], sheetName);
    const known = periodsHeld(context, slice)
      .flatMap((period) => units.map((unit) => sheetName({ period, unit })))
      .filter((name) => store.sheets.has(name));

    for (const name of new Set([
      ...values.keys(),
      ...completions.keys(),
      ...known,
    ])) {
      await mergeInto(context, name, (sheet) => {
        const held = new Map(cellsOf(values.get(name)));
        for (const key of Object.keys({ ...sheet.values, ...sheet.pending })) {
          const isGone =
            !held.has(key) && elements.has(splitCellKey(key).element);
          if (isGone) held.set(key, { value: null });
        }
        const merging = mergeContext(context);
        return mergeCompletions(
          mergeValues(sheet, held, merging),
          formsOf(completions.get(name)),
          coverOf(slice),
          merging,
        );
      });
    }
  }
  await updateArea(context, slice.area, (area) =>
    withSlice(area, slice, startedAt),
  );
}

/** Returns the list's tag, unless an unsent completion kept the phone from matching the list. */
async function catchUpCompletions(
  context: SyncContext,
  slice: Slice,
): Promise<string | undefined> {
  const { api, store } = context;
  const { units, etag } = slice.area;
  const listed = await fetchCompletions(api, queryOf(slice, units), etag);
  if (!listed) return etag;
  await forgetTag(context, slice);

  const theirs = groupBy(listed.held, sheetName);
  const ours = new Map<string, Sheet["completions"]>();
  const unsummed = new Set<string>();
  for (const period of periodsHeld(context, slice)) {
    const byUnit = await unlessDamaged(() =>
      store.sheetSummaries.read(COMPLETIONS, period),
    );
    for (const unit of units) {
      const name = sheetName({ period, unit });
      if (!byUnit) unsummed.add(name);
      else if (byUnit[unit]) ours.set(name, byUnit[unit]);
    }
  }
  for (const name of new Set([...theirs.keys(), ...ours.keys(), ...unsummed])) {
    const merge = (sheet: Sheet): Sheet =>
      mergeCompletions(
        sheet,
        formsOf(theirs.get(name)),
        coverOf(slice),
        mergeContext(context),
      );
    const outline = { ...EMPTY_SHEET, completions: ours.get(name) ?? {} };
    if (unsummed.has(name) || merge(outline) !== outline)
      await mergeInto(context, name, merge);
  }
  const waiting = [...ours.values()].some((forms) =>
    Object.values(forms).some(({ pending }) => pending),
  );
  return waiting || unsummed.size > 0 ? undefined : listed.etag;
}

/** Takes in what has changed in an area since its cursor. */
async function catchUp(context: SyncContext, area: Area): Promise<void> {
  const { api, catalog, timeZone } = context;
  const startedAt = context.serverNow();
  const slice =
    area.cursor !== null &&
    downloadedSlice(area, catalog, (startedAt - area.cursor) / DAY_MS);
  if (area.cursor === null || !slice) return;
  // Up to 2.42 the filter is compared with a column that has no zone, so it can be off by the offset.
  const since =
    area.cursor - COMMIT_DELAY_MS - Math.abs(zoneOffset(timeZone, startedAt));
  const changes = {
    lastUpdated: new Date(since).toISOString(),
    includeDeleted: "true",
  };
  for (const units of slice.unitGroups) {
    const rows = await fetchValues(api, {
      ...queryOf(slice, units),
      ...changes,
    });
    for (const [name, inSheet] of groupBy(rows, sheetName)) {
      await mergeInto(context, name, (sheet) =>
        mergeValues(sheet, cellsOf(inSheet), mergeContext(context)),
      );
    }
  }
  const etag = await catchUpCompletions(context, slice);
  await updateArea(context, area, (known) => ({
    ...known,
    cursor: startedAt,
    etag,
  }));
}

function updateArea(
  { store }: SyncContext,
  { id }: Area,
  change: (area: Area) => Area,
): Promise<void> {
  return store.records.update(COVERAGE, (coverage) =>
    changeArea(coverage, id, change),
  );
}

/**
 * Brings down values and completions: first what changed, then the backlog, newest first. Returns
 * `false` if it gave way to an upload before the end.
 */
export async function downloadForms(context: SyncContext): Promise<boolean> {
  const { store, catalog } = context;
  const today = dayIn(context.serverNow(), context.timeZone);
  await store.records.update(COVERAGE, (coverage) =>
    replan(coverage, catalog, today),
  );
  const coverage = store.records.get(COVERAGE);
  const steps = [
    ...coverage.areas.map((area) => ({
      area,
      run: () => catchUp(context, area),
    })),
    ...backlog(coverage, catalog, today).map((slice) => ({
      area: slice.area,
      run: () => fill(context, slice),
    })),
  ];

  // An area's slices join up, so after a refusal the rest of them wait for the next run.
  const refused = new Set<Area>();
  for (const [done, { area, run }] of steps.entries()) {
    if (context.shouldYield()) return false;
    context.onProgress({ stage: "download", done, total: steps.length });
    try {
      if (!refused.has(area)) await run();
    } catch (error) {
      if (error instanceof Interruption && error.reason === "timeout") {
        await updateArea(context, area, (known) => ({
          ...known,
          strain: Math.min(known.strain + 1, MAX_STRAIN),
        }));
      }
      if (!(error instanceof BadReply)) throw error;
      refused.add(area);
      context.refusals.push(error);
    }
  }
  for (const area of coverage.areas.filter(({ strain }) => strain > 0)) {
    await updateArea(context, area, (known) => ({
      ...known,
      strain: known.strain - 1,
    }));
  }
  return true;
}

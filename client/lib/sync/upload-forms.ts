import type { Verdict } from "@shared/models/delivery";
import type { FormRef, Sheet } from "@shared/models/sheet";
import { chunk, halves } from "@shared/rules/collections";
import { formLayout } from "@shared/rules/form-layout";
import { pendingInForm, queueId } from "@shared/rules/sheet";
import {
  noteSending,
  type Outcome,
  type Outgoing,
  settle,
} from "@shared/rules/sheet-sync";

import { BadReply, Interruption } from "@/lib/api/faults";
import {
  removeCompletion,
  sendCompletion,
  sendValues,
  type ValueToSend,
} from "@/lib/api/forms-api";
import { COVERAGE } from "@/lib/storage/account-records";
import { sheetName } from "@/lib/storage/account-store";

import { checkForms, type Cleared } from "./check-forms";
import { collectOutboxes, type FormOutbox } from "./form-outbox";
import {
  failureFrom,
  failureOf,
  inLanes,
  type SyncContext,
} from "./sync-context";

const VALUES_PER_REQUEST = 1000;

/** How long after we gave up on a request a proxy or a busy server might still carry it out. */
const LATE_ARRIVAL_MS = 3_600_000;

const UNACCOUNTED = { outcome: "unknown", doubt: "unaccounted" } as const;

function outcomeOf(verdict: Verdict): Outcome {
  if (verdict.outcome === "acknowledged") return null;
  // A refusal that names no culprit may have stored the rest, so they stay in transit.
  return failureOf(verdict.outcome === "resend" ? UNACCOUNTED : verdict);
}

/**
 * Notes the sending, sends the changes that are still current, and stores what the reply means.
 * `again` repeats a sending that got an unclear answer, whose note still stands.
 */
async function deliver(
  { store, serverNow }: SyncContext,
  form: FormRef,
  current: (sheet: Sheet) => Outgoing[],
  send: (changes: Outgoing[], sheet: Sheet) => Promise<Verdict[]>,
  again = false,
): Promise<[Outgoing, Verdict][]> {
  const name = sheetName(form);
  let changes: Outgoing[] = [];
  const noted = await store.sheets.update(name, (sheet) => {
    changes = current(sheet);
    return noteSending(
      sheet,
      again ? [] : changes,
      new Date(serverNow() + LATE_ARRIVAL_MS).toISOString(),
    );
  });
  if (changes.length === 0) return [];

  const verdicts = await send(changes, noted).catch(async (error: unknown) => {
    if (error instanceof BadReply) return changes.map(() => error.verdict);
    const turnedAway =
      !again &&
      error instanceof Interruption &&
      error.reason === "unauthorized";
    const outcome = turnedAway ? "untaken" : failureFrom(error);
    if (outcome)
      await store.sheets.update(name, (sheet) =>
        settle(
          sheet,
          changes.map((change) => [change, outcome]),
        ),
      );
    throw error;
  });
  const results = changes.map((change, at): [Outgoing, Verdict] => [
    change,
    verdicts[at] ?? UNACCOUNTED,
  ]);
  await store.sheets.update(name, (sheet) =>
    settle(
      sheet,
      results.map(([change, verdict]) => [change, outcomeOf(verdict)]),
    ),
  );
  return results;
}

async function uploadValues(
  context: SyncContext,
  form: FormRef,
  values: Outgoing[],
  cleared: Cleared,
  again = false,
): Promise<void> {
  const toSend = ({ key, value }: Outgoing, sheet: Sheet): ValueToSend => {
    const held = cleared.get(queueId(form, key));
    const notes = { comment: held?.comment, followup: held?.followup };
    if (value !== null) return { key, value, ...notes };
    const sent = sheet.inTransit[key]?.find(
      (sending) => sending.value !== null,
    )?.value;
    return {
      key,
      value: held?.value ?? sheet.pending[key]?.base ?? sent ?? "",
      deleted: true,
    };
  };
  const results = await deliver(
    context,
    form,
    (sheet) =>
      values.filter(({ key, edit }) => {
        const pending = sheet.pending[key];
        return (
          pending?.edit === edit &&
          !pending.conflict &&
          cleared.has(queueId(form, key))
        );
      }),
    (changes, sheet) =>
      sendValues(
        context.api,
        form,
        changes.map((change) => toSend(change, sheet)),
      ),
    again,
  );
  // A summary that names no culprit is narrowed down by halves, so one bad value blocks no other.
  const unclear = results
    .filter(
      ([, verdict]) =>
        verdict.outcome === "resend" ||
        (verdict.outcome === "unknown" && verdict.doubt === "unaccounted"),
    )
    .map(([change]) => change);
  if (results.length === 1 || unclear.length === 0) return;
  for (const half of halves(unclear))
    await uploadValues(context, form, half, cleared, true);
}

const ifCurrent =
  (change: Outgoing) =>
  (sheet: Sheet): Outgoing[] =>
    sheet.completions[change.key]?.pending?.edit === change.edit
      ? [change]
      : [];

/** Returns whether the form's values may follow. */
async function reopen(
  context: SyncContext,
  { form, reopening }: FormOutbox,
): Promise<boolean> {
  if (!reopening) return true;
  const results = await deliver(
    context,
    form,
    ifCurrent(reopening),
    async () => [await removeCompletion(context.api, context.catalog, form)],
  );
  return results.every(([, verdict]) => verdict.outcome !== "unknown");
}

async function complete(
  context: SyncContext,
  { form, completion }: FormOutbox,
): Promise<void> {
  if (!completion) return;
  const dataSet = context.catalog.dataSets.get(form.dataSet);
  const layout = dataSet && formLayout(context.catalog, dataSet);
  await deliver(
    context,
    form,
    (sheet) =>
      pendingInForm(sheet, form, layout).length > 0
        ? []
        : ifCurrent(completion)(sheet),
    async () => [await sendCompletion(context.api, form, completion.date)],
  );
}

/** Reopenings, then values, then the completions of forms that have no value left to send. */
export async function uploadForms(context: SyncContext): Promise<void> {
  const outboxes = collectOutboxes(context.store, context.only);
  if (outboxes.some(({ reopening, completion }) => reopening ?? completion)) {
    // The server's list may return to its old state while ours has not, so it has to be read anew.
    await context.store.records.update(COVERAGE, (coverage) => ({
      ...coverage,
      areas: coverage.areas.map((area) => ({ ...area, etag: undefined })),
    }));
  }

  const ready: FormOutbox[] = [];
  await inLanes(outboxes, async (outbox) => {
    if (await reopen(context, outbox)) ready.push(outbox);
  });

  const cleared = await checkForms(context, ready);
  let done = 0;
  await inLanes(ready, async ({ form, values }) => {
    for (const some of chunk(values, VALUES_PER_REQUEST))
      await uploadValues(context, form, some, cleared);
    done += 1;
    context.onProgress({ stage: "upload", done, total: ready.length });
  });
  await inLanes(ready, (outbox) => complete(context, outbox));
}

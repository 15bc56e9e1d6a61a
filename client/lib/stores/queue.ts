import type { Failure } from "@shared/models/delivery";

import type { AccountStore } from "@/lib/storage/account-store";

export type QueueName = "values" | "completeness" | "events";

export interface Queue {
  count: number;
  failed: number;
  /** Of the failed item that was changed last. A conflict has no message of its own. */
  lastError: { at: string; failure?: Failure } | null;
}

export type Queues = Record<QueueName, Queue> & {
  total: number;
  failed: number;
};

interface Unsent {
  at: string;
  failure?: Failure;
  conflict?: unknown;
}

function tally(items: (Unsent | undefined)[]): Queue {
  const queue: Queue = { count: 0, failed: 0, lastError: null };
  for (const item of items) {
    if (item) queue.count += 1;
    if (!item?.failure && !item?.conflict) continue;
    queue.failed += 1;
    if (item.at >= (queue.lastError?.at ?? "")) {
      queue.lastError = {
        at: item.at,
        failure: item.conflict ? undefined : item.failure,
      };
    }
  }
  return queue;
}

export const NO_QUEUES: Queues = {
  values: tally([]),
  completeness: tally([]),
  events: tally([]),
  total: 0,
  failed: 0,
};

/** The queues are derived from the stored documents, so they cannot drift from them. */
export function countQueues(store: AccountStore): Queues {
  const sheets = [...store.sheets.unsettled.values()];
  const pages = [...store.eventPages.unsettled.values()];
  const values = tally(sheets.flatMap((sheet) => Object.values(sheet.pending)));
  const completeness = tally(
    sheets.flatMap((sheet) =>
      Object.values(sheet.completions).map(({ pending }) => pending),
    ),
  );
  const events = tally(
    pages.flatMap((page) => page.events.map(({ pending }) => pending)),
  );
  return {
    values,
    completeness,
    events,
    total: values.count + completeness.count + events.count,
    failed: values.failed + completeness.failed + events.failed,
  };
}

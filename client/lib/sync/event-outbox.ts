import type { Failure } from "@shared/models/delivery";
import type { EventPage, EventRecord } from "@shared/models/event";
import { changeEvent } from "@shared/rules/events/event-page";
import { isSendable, withPending } from "@shared/rules/events/event-sync";

import type { AccountStore } from "@/lib/storage/account-store";

/** The ids of the unsent events, by stored page. An event's id is also its id in the queue. */
export function unsentEvents(
  store: AccountStore,
  only: ReadonlySet<string> | null,
): [page: string, ids: string[]][] {
  return [...store.eventPages.unsettled].flatMap(
    ([name, { events }]): [string, string[]][] => {
      const ids = events
        .filter(({ id, pending }) => pending && (only?.has(id) ?? true))
        .map(({ id }) => id);
      return ids.length > 0 ? [[name, ids]] : [];
    },
  );
}

/** Changes several events of one page in one write. */
export function changeEvents(
  store: AccountStore,
  name: string,
  ids: string[],
  change: (event: EventRecord) => EventRecord,
): Promise<EventPage> {
  return store.eventPages.update(name, (stored) =>
    ids.reduce((page, id) => changeEvent(page, id, change), stored),
  );
}

export async function failUnsentEvents(
  store: AccountStore,
  only: ReadonlySet<string> | null,
  failure: Failure,
): Promise<void> {
  for (const [name, ids] of unsentEvents(store, only)) {
    // A refusal says more than a timeout does.
    await changeEvents(store, name, ids, (event) =>
      isSendable(event) && event.pending?.failure?.kind !== "refused"
        ? withPending(event, { failure })
        : event,
    );
  }
}

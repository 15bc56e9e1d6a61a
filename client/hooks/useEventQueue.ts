import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useIsFocused } from "@react-navigation/native";

import {
  keepMyVersion,
  resendAsNew,
  takeServerVersion,
} from "@/lib/actions/resolve-events";
import { retryItems } from "@/lib/actions/sync";
import { inBackground } from "@/lib/actions/trouble";
import { type QueuedEvent, queuedEvents } from "@/lib/views/event-queue-views";

import { useSession } from "./useSession";

export type { QueuedEvent };

interface EventQueue {
  events: QueuedEvent[];
  retry(event: QueuedEvent): void;
  keepMine(event: QueuedEvent): void;
  takeTheirs(event: QueuedEvent): void;
  resend(event: QueuedEvent): void;
}

/** It is not worked out while another screen is in front, where it would slow each edit. */
export function useEventQueue(): EventQueue {
  const session = useSession();
  const { catalog, store } = session;
  const focused = useIsFocused();
  const snapshot = useCallback(
    () => (focused ? store.eventPages.unsettled : null),
    [focused, store],
  );
  const pages = useSyncExternalStore(store.eventPages.subscribe, snapshot);
  return {
    events: useMemo(
      () => (pages ? queuedEvents(catalog, pages) : []),
      [catalog, pages],
    ),
    retry: ({ id }) => inBackground(retryItems([id])),
    keepMine: (event) => inBackground(keepMyVersion(session, event)),
    takeTheirs: (event) => inBackground(takeServerVersion(session, event)),
    resend: (event) => inBackground(resendAsNew(session, event)),
  };
}

import { changeEvent } from "@shared/rules/events/event-page";
import {
  asNewEvent,
  keepMyEvent,
  takeServerEvent,
} from "@shared/rules/events/event-sync";

import { now } from "@/lib/device/clock";
import { freshId } from "@/lib/device/fresh-id";
import type { Session } from "@/lib/stores/session";
import { changeEvents } from "@/lib/sync/event-outbox";

import { retryItems } from "./sync";

/** The user's choices about events that the server would not take as they were. */

export interface EventAddress {
  page: string;
  id: string;
}

export async function keepMyVersion(
  { store }: Session,
  { page, id }: EventAddress,
): Promise<void> {
  await changeEvents(store, page, [id], keepMyEvent);
  await retryItems([id]);
}

export async function takeServerVersion(
  { store }: Session,
  { page, id }: EventAddress,
): Promise<void> {
  await changeEvents(store, page, [id], takeServerEvent);
}

/** Queues an event that was deleted on the server under a new id, and sends it. */
export async function resendAsNew(
  { store }: Session,
  { page, id }: EventAddress,
): Promise<void> {
  const newId = freshId();
  const at = new Date(now()).toISOString();
  await store.eventPages.update(page, (stored) => {
    const edits = stored.edits + 1;
    return changeEvent({ ...stored, edits }, id, (event) =>
      event.removed ? asNewEvent(event, newId, edits, at) : event,
    );
  });
  await retryItems([newId]);
}

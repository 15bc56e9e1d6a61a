import type { EventRecord } from "@shared/models/event";

import { STATUSES, type StatusLook } from "@/constants/statuses";
import { wording } from "@/constants/wording";

const words = wording.events;

function deliveryOf({ pending, removed }: EventRecord): StatusLook {
  if (removed) return { ...STATUSES.error, word: words.removed };
  if (!pending) return STATUSES.synced;
  if (pending.failure?.kind === "refused")
    return { ...STATUSES.error, word: words.refused };
  return pending.failure || pending.conflict
    ? STATUSES.error
    : { ...STATUSES.unsent, word: words.onPhone };
}

/** Work status, then delivery status. */
export function badgesOf(event: EventRecord): StatusLook[] {
  const work =
    event.status === "COMPLETED"
      ? { ...STATUSES.complete, word: words.completed }
      : { ...STATUSES.draft, word: words.open };
  return [work, deliveryOf(event)];
}

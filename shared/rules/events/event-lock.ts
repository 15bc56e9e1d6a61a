import type { EventRecord } from "../../models/event";
import type { Profile } from "../../models/metadata";
import type { Program } from "../../models/program-metadata";
import { hasAuthority } from "../catalog";
import { type Day, shiftDays } from "../days";
import { isPeriodType, periodContaining } from "../periods";

export type EventLock =
  "viewOnly" | "expired" | "completionExpired" | "cannotReopen";

export function isDateExpired(
  { expiryPeriodType: type, expiryDays }: Program,
  user: Profile,
  date: Day,
  today: Day,
): boolean {
  if (
    !type ||
    !isPeriodType(type) ||
    expiryDays <= 0 ||
    hasAuthority(user, "F_EDIT_EXPIRED")
  )
    return false;
  return today > shiftDays(periodContaining(type, date).end, expiryDays);
}

/** Why the server would refuse a change. An event that never left the phone can always be corrected. */
export function lockOf(
  program: Program,
  user: Profile,
  event: EventRecord,
  today: Day,
): EventLock | null {
  if (!program.access) return "viewOnly";
  const { pending, completion } = event;
  const held = pending
    ? [pending.base ?? [], pending.inTransit].flat()
    : [event];
  if (held.some(({ date }) => isDateExpired(program, user, date, today)))
    return "expired";
  if (
    event.status === "ACTIVE" ||
    !held.some(({ status }) => status === "COMPLETED")
  )
    return null;
  const days = program.completeEventsExpiryDays;
  if (
    days > 0 &&
    completion &&
    !hasAuthority(user, "F_EDIT_EXPIRED") &&
    today > shiftDays(completion.at.slice(0, 10), days)
  )
    return "completionExpired";
  return hasAuthority(user, "F_UNCOMPLETE_EVENT") ? null : "cannotReopen";
}

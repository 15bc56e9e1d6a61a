import { wording } from "@/constants/wording";
import { BadReply, Interruption, UnsupportedCalendar } from "@/lib/api/faults";
import { StorageFault } from "@/lib/storage/ports";

const { faults } = wording;

/** An error whose message is already a sentence for the user. */
export class Refusal extends Error {}

/** A sentence for the user about any error. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof Interruption) return faults.interruptions[error.reason];
  if (error instanceof StorageFault) return faults.storage[error.reason];
  if (error instanceof UnsupportedCalendar)
    return faults.calendar(error.calendar);
  if (error instanceof BadReply) {
    const { verdict } = error;
    return verdict.outcome === "rejected"
      ? faults.refused(verdict.message)
      : faults.doubts[verdict.doubt];
  }
  const text =
    error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  return /quota|SQLITE_FULL|ENOSPC|disk is full|no space|out of space/i.test(
    text,
  )
    ? faults.storage.full
    : faults.unexpected(text);
}

/** The same for the log, without any text that could quote a health value. */
export function causeOf(error: unknown): string {
  if (error instanceof Interruption || error instanceof StorageFault)
    return error.reason;
  if (error instanceof BadReply) return error.message;
  return error instanceof Error ? error.name : typeof error;
}

import { useSessionState } from "@/lib/stores/session";
import { describeError } from "@/lib/sync/describe-error";

/** Shows the error of work that no screen is waiting for, above whichever screen is open. */
export function reportTrouble(error: unknown): void {
  useSessionState.setState({ trouble: describeError(error) });
}

export function dismissTrouble(): void {
  useSessionState.setState({ trouble: null });
}

/** Starts work from a tap or a timer, so that its failure is shown and not lost. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(reportTrouble);
}

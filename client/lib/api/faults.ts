import type { Verdict } from "@shared/models/delivery";

export const TIMEOUT_MS = 30_000;

/** Ends a whole run: no later request would fare better. It never carries the request. */
export class Interruption extends Error {
  constructor(
    readonly reason: "unauthorized" | "timeout" | "unreachable" | "cancelled",
    /** With a 401, the server's own words, such as "Account locked". */
    readonly detail?: string,
  ) {
    super(reason);
  }
}

/** An answer that is not the one asked for: the server's refusal, or something else's page. */
export class BadReply extends Error {
  constructor(
    readonly status: number,
    readonly verdict: Extract<Verdict, { outcome: "rejected" | "unknown" }>,
    options?: ErrorOptions,
  ) {
    super(`HTTP ${status}`, options);
  }
}

/** The server's period ids and dates would name other days than ours. */
export class UnsupportedCalendar extends Error {
  constructor(readonly calendar: string) {
    super(`calendar ${calendar}`);
  }
}

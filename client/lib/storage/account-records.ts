import type { Coverage } from "@shared/models/coverage";
import type { FormRef } from "@shared/models/sheet";
import { NO_COVERAGE } from "@shared/rules/coverage";
import type { ClockReading } from "@shared/rules/server-time";

import { defineRecord } from "./records";

export interface SyncLogEntry {
  startedAt: string;
  /** `null` if the app was closed before the run ended. */
  finishedAt: string | null;
  result: "ok" | "partial" | "failed";
  /** Counts and causes only: never a health value, nor a server's message, which may quote one. */
  detail: string;
}

/** Newest first. */
export const SYNC_LOG = defineRecord<SyncLogEntry[]>("log", []);

/** When a sync last downloaded to its end, as an ISO timestamp. */
export const LAST_SYNC = defineRecord<string | null>("lastSync", null);

export const CLOCKS = defineRecord<ClockReading>("clocks", {
  server: 0,
  phone: 0,
});

/** Names that start with `downloaded` describe synced data, and are dropped if that is wiped. */
export const COVERAGE = defineRecord<Coverage>("downloadedForms", NO_COVERAGE);

export const LAST_PICK = defineRecord<Partial<FormRef>>("pick", {});

import { defineRecord } from "./records";

/** An account's own settings: another account may be on another server, with another gateway. */

export const GATEWAY_NUMBER = defineRecord<string>("smsGateway", "");

export const AUTO_SYNC = defineRecord<{ enabled: boolean; minutes: number }>(
  "autoSync",
  { enabled: false, minutes: 15 },
);

export const AUTO_SYNC_MINUTES = [5, 15, 30, 60];

import type { RescueKind } from "@shared/rules/rescue";

import type { PaletteName } from "@/constants/palettes";

import { plural } from "./plural";

export const settings = {
  title: "Settings",
  sms: "SMS",
  gateway: "SMS gateway number",
  gatewayHint: "Forms sent by SMS go to this number. It is saved as you type.",
  badGateway:
    "Enter 3 to 15 digits, with + before a country code. SMS is off until you do.",
  sync: "Sync",
  autoSync: "Auto-sync",
  autoSyncOn: "On: while the app is open, and on reconnecting",
  autoSyncOff: "Off: data is sent only when you ask",
  interval: "Interval",
  every: (minutes: number): string => `Every ${minutes} minutes`,
  look: "Appearance",
  palette: "Palette",
  palettes: { navy: "Navy", daylight: "Daylight" } satisfies Record<
    PaletteName,
    string
  >,
  exports: "Export",
  exportLog: "Export log",
  logHint: (runs: number): string =>
    runs > 0
      ? `${plural(runs, "sync run")}, with no health data`
      : "No sync has run yet",
  logColumns: ["Started", "Finished", "Result", "Detail"],
  exportUnsent: "Export unsent data",
  unsentHint: (count: number): string =>
    count > 0
      ? `${plural(count, "item")}, for a phone that cannot sync`
      : "Nothing is waiting to be sent",
  rescueHelp:
    "Share each file with your administrator, who imports them in this order. They hold health data. Your work stays on this phone.",
  files: {
    values: "Values",
    completeness: "Completeness",
    events: "Events",
    disputedValues: "Values to review",
    disputedEvents: "Events to review",
  } satisfies Record<RescueKind, string>,
  items: (count: number): string => plural(count, "item"),
};

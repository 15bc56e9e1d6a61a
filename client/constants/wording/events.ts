import type { EventLock } from "@shared/rules/events/event-lock";

import { plural } from "./plural";

export const events = {
  title: "Events",
  counts: (open: number, completed: number, unsent: number): string =>
    `${open} open · ${completed} completed · ${unsent} unsent`,
  count: (count: number): string => plural(count, "event"),
  add: "New event",
  none: "No events yet",
  noneHelp: "Tap New event to record the first. It needs no connection.",
  noMatch: "No event matches",
  noMatchHelp: "Change the search or the filters.",
  noAnswers: "No answers",
  open: "Open",
  completed: "Completed",
  onPhone: "On this phone",
  refused: "Refused",
  removed: "Removed on the server",
  dates: "Dates",
  from: "From",
  to: "To",
  allUnits: "All units",
  date: "Event date",
  needsDate: "Enter the date of the event.",
  placeFirst: "Choose where this event belongs to start.",
  required: (label: string): string => `${label} *`,
  assigned: "Filled in automatically.",
  needsFile: "This form needs a file",
  needsFileHelp:
    "Files and photos are not yet supported, so its events cannot be completed here.",
  brokenRules: (count: number): string => `${plural(count, "rule")} cannot run`,
  waiting: "Waiting on this phone",
  duplicate: "Possible duplicate",
  duplicateWhy: "Another event has the same unit, date and main answers.",
  addAnother: "Complete and add another",
  delete: "Delete",
  deleteTitle: "Delete this event?",
  deleteBody: "It was never synced, so its answers will be gone for good.",
  cannotDelete: "This event cannot be deleted",
  deleteBlocked: {
    yes: "It has been synced. Ask your administrator to delete it on the server.",
    maybe: "The server may already hold it. Sync to find out.",
  },
  gone: "This event is no longer on this phone",
  locks: {
    viewOnly: "Your account may see these events, but not change them.",
    expired: "The server no longer takes events of this date.",
    completionExpired: "It was completed too long ago to be reopened.",
    cannotReopen:
      "Your account may not reopen an event that the server holds as completed.",
  } satisfies Record<EventLock, string>,
};

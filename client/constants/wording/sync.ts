import { plural } from "./plural";

export const sync = {
  title: "Sync",
  syncAll: "Sync all",
  refresh: "Refresh metadata",
  offline: "Offline – changes are saved",
  allSent: "Everything is on the server",
  stages: {
    connect: "Connecting…",
    upload: "Sending your work…",
    download: "Downloading…",
    metadata: "Refreshing forms…",
  },
  queuesTitle: "Queues",
  queues: {
    values: "Aggregate values",
    completeness: "Completeness",
    events: "Events",
  },
  nothingWaiting: "Nothing waiting",
  waiting: (count: number, failed: number): string =>
    failed > 0
      ? `${count} waiting, ${failed} with an error`
      : `${count} waiting`,
  changedElsewhere: "Someone else changed it on the server.",
  values: (count: number): string => plural(count, "value"),
  drafts: (count: number): string =>
    `${plural(count, "entry", "entries")} to correct, not sent`,
  completing: "Completion",
  reopening: "Reopening",
  heldBack:
    "The completion is held back until the server has every value of this form.",
  formGone: "This form is no longer on your account. Its values are kept.",
  deletion: "cleared",
  mine: "Yours",
  theirs: "Server's",
  changedBy: (by?: string, moment?: string): string =>
    ["Changed", by && `by ${by}`, moment ? `on ${moment}` : "on the server"]
      .filter(Boolean)
      .join(" "),
  unchecked: (message: string): string =>
    `The server would not show its own copy, so sending could overwrite someone's work. ${message}`,
  keepMine: "Keep mine",
  useTheirs: "Use the server's",
  allConflicts: (count: number): string =>
    `All ${count} conflicts in this form`,
  more: (count: number): string => `Show ${count} more`,
  giveUpTitle: "Use the server's?",
  giveUpBody:
    "Your change will be dropped from this phone, and what the server holds will be shown instead.",
  giveUp: "Drop my change",
  damaged: (count: number): string =>
    `${plural(count, "stored form")} on this phone cannot be read, and may hold unsent work. Nothing has been overwritten.`,
  log: {
    unfinished: "The app was closed before this sync ended.",
    detail: (
      before: number,
      after: number,
      failed: number,
      cause: string | null,
    ): string =>
      `Unsent before: ${before}, after: ${after}, with an error: ${failed}.${cause ? ` Cause: ${cause}.` : ""}`,
  },
};

import type { ReportState } from "@shared/rules/completion-grid";
import type { Operator } from "@shared/rules/validation";

import { plural } from "./plural";

export const completion = {
  complete: "Complete",
  uncomplete: "Uncomplete",
  completeAnyway: "Complete anyway",
  keepEditing: "Keep editing",
  blocked: (count: number): string =>
    `Fix ${plural(count, "problem")} to complete`,
  warned: (count: number): string =>
    `Check ${plural(count, "thing")} before completing`,
  emptyTitle: "Complete an empty form?",
  emptyBody:
    "Nothing has been entered. Completing it reports that there was nothing to enter.",
  missing: "This field is compulsory.",
  signed: (by: string, day: string): string =>
    ["Completed", by && `by ${by}`, day && `on ${day}`]
      .filter(Boolean)
      .join(" "),
  readOnly: "Uncomplete it to make changes.",

  zeroNotStored:
    "This field is compulsory, and the server does not store a zero for it.",
  heldBack:
    "The server has not taken this value. The completion waits on this phone until it does.",
  blank: "blank",
  failed: {
    equal_to: (left, right) => `${left} should equal ${right}.`,
    not_equal_to: (left, right) => `${left} should differ from ${right}.`,
    greater_than: (left, right) => `${left} should be more than ${right}.`,
    greater_than_or_equal_to: (left, right) =>
      `${left} should be at least ${right}.`,
    less_than: (left, right) => `${left} should be less than ${right}.`,
    less_than_or_equal_to: (left, right) =>
      `${left} should be at most ${right}.`,
    compulsory_pair: (left, right) =>
      `Fill in both or neither: they are ${left} and ${right}.`,
    exclusive_pair: (left, right) =>
      `Fill in only one: they are ${left} and ${right}.`,
  } satisfies Record<Operator, (left: string, right: string) => string>,
  unsupported: (parts: string[]): string =>
    `Not checked: the app cannot compute ${parts.join(", ")}.`,
  lacksData: (names: string[]): string =>
    `Not checked: it needs ${names.join(", ")}, which this phone does not hold.`,
  due: {
    title: "To report",
    none: "Nothing is due",
    reopened: "Reopened",
    timing(daysLeft: number): string {
      if (daysLeft < 0) return `Late by ${plural(-daysLeft, "day")}`;
      return daysLeft === 0 ? "Due today" : `Due in ${plural(daysLeft, "day")}`;
    },
    locks: (days: number): string =>
      days === 1 ? "Locks tomorrow" : `Locks in ${plural(days, "day")}`,
    showAll: (count: number): string => `Show all ${count}`,
    lateBody: (deadline: string): string =>
      `It was due on ${deadline}. You can still fill it in and complete it.`,
  },
  states: {
    onTime: "On time",
    late: "Late",
    started: "Started",
    missing: "Missing",
    notExpected: "Not expected",
  } satisfies Record<Exclude<ReportState, "notDownloaded">, string>,
  grid: {
    title: "Completeness",
    all: "All",
    missing: "Missing",
    allUnits: "All my units",
    earlier: "Earlier periods",
    later: "Later periods",
    share: "Share missing list",
    outOf: (count: number, of: number): string => `${count} of ${of}`,
    onTime: (count: number): string => `${count} on time`,
    week: (number: string): string => `W${number}`,
    noneMissing: "No report is missing",
    noneMissingBody: "Every expected report of these periods is complete.",
    unknown: "Some reports are not downloaded",
    unknownBody: "Download these periods to see who has not reported.",
    noUnits: "No unit here reports this form",
    noUnitsBody: "Choose another data set or organisation unit.",
    cannotRead: "Completeness cannot be shown",
    download: "Download these periods",
    connect: "Some reports are not on this phone. Connect to download them.",
    chooseReport: "Choose a report",
    listTitle: (dataSet: string): string => `Missing reports: ${dataSet}`,
    listAsOf: (moment: string): string => `As of the sync on ${moment}`,
    listPeriod: (period: string, deadline: string): string =>
      `${period} (due ${deadline})`,
    listUnknown: (count: number): string =>
      `${plural(count, "report")} not downloaded, so not listed.`,
  },
};

import { plural } from "./plural";

export const picker = {
  title: "Aggregate",
  dataSet: "Data set",
  unit: "Organisation unit",
  period: "Period",
  open: "Open form",
  noForms: "No forms assigned to your account",
  noFormsHelp:
    "Ask your administrator to assign them, then use Refresh metadata on the Sync tab.",
  noPeriods: "No period of this form is open for this unit.",
  noAttributes: "None applies to this unit and period.",
  opensOn: (day: string): string => `Opens ${day}`,
  periodType: (type: string): string =>
    type.replace(/(?<=[a-z])(?=[A-Z])/g, " "),
};

export const form = {
  prev: "Prev",
  next: "Next",
  page: (number: number, of: number): string => `Page ${number} of ${of}`,
  pages: "Go to page",
  rows: (from: number, to: number): string => `Rows ${from}–${to}`,
  otherFields: "Other fields",
  answered: (count: number, of: number): string => `${count} of ${of} answered`,
  errors: (count: number): string => plural(count, "error"),
  total: (sum: string): string => `Total ${sum}`,
  greyed: "Not collected",
  syncNow: "Sync now",
  locked: "Period locked",
  lockedSince: (day: string): string =>
    `It has taken no changes since ${day}. Anything saved before then is still sent.`,
  notOpen: "Period not open",
  opensOn: (day: string): string => `It opens on ${day}.`,
  notAnInputPeriod: "This form is not collected for this period.",
  viewOnly: "View only",
  viewOnlyWhy: "Your account may see this form, but not change it.",
  notAssigned: "This form is no longer assigned to this unit.",
  gone: "This form is no longer available",
  goneHelp:
    "It was removed from your account. Any unsent values are still listed on the Sync tab.",
  noFields: "This form has no fields",
  notDownloaded: "The server may hold values that are not on this phone.",
  download: "Download",
  notSaved: "Not saved",
  notSavedWhy: (cause: string): string =>
    `${cause} Your text is kept here, and saving is tried again.`,
  leaveTitle: "Leave without saving?",
  leaveBody:
    "Some text could not be stored on this phone. If you leave now, it is lost.",
  leave: "Leave and lose it",
  removed: (value: string): string => `Removed on the server (was ${value})`,
  conflict: (value: string): string =>
    `Changed on the server to ${value}. Choose which to keep on the Sync tab.`,
  keptValue: (value: string): string => `The saved value is still ${value}.`,
};

import type { Doubt } from "@shared/models/delivery";

export const common = {
  appName: "Health Data Collection",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  dismiss: "Dismiss",
  retry: "Retry",
  search: "Search",
  noMatch: "Nothing matches. Try fewer letters.",
  nothingToChoose: "There is nothing to choose here.",
  choose: "Choose",
  offline: "Offline",
  loading: "Loading",
  expand: (name: string): string => `Show units in ${name}`,
  collapse: (name: string): string => `Hide units in ${name}`,
  otherTabTitle: "Open in another tab",
  otherTabBody:
    "Close the other tab to go on here. Using one tab at a time keeps your data safe.",
  cannotStart: "The app cannot start",
  crashTitle: "Something went wrong",
  crashBody: "Everything you saved is still on this phone.",
  crashRetry: "Try again",
};

export const statuses = {
  empty: "Empty",
  notDownloaded: "Not downloaded",
  draft: "Draft",
  complete: "Complete",
  unsent: "Unsent",
  syncing: "Syncing",
  synced: "Synced",
  smsSent: "Sent by SMS",
  error: "Error",
  locked: "Locked",
};

export const faults = {
  interruptions: {
    unauthorized:
      "The server did not accept your password. Sign in online to sync.",
    timeout:
      "The server did not answer within 30 seconds. Your changes are saved; try again.",
    unreachable:
      "The server could not be reached. Your changes are saved; try again.",
    cancelled: "Sync was stopped.",
  },
  doubts: {
    webPage:
      "A web page came back instead of the server's answer. It is probably a Wi-Fi or login page.",
    redirect:
      "The request was sent on to another address, probably a Wi-Fi or login page. It was not followed.",
    serverFault:
      "The server, or a gateway in front of it, reported a fault of its own. Try again later.",
    unrecognised:
      "The answer was not one that the app knows. It probably came from something other than your server.",
    unaccounted:
      "The server answered, but did not confirm that it stored this.",
  } satisfies Record<Doubt, string>,
  storage: {
    full: "The phone's storage is full. Free some space.",
    damaged: "Some stored data cannot be read. It has been left as it is.",
    tooLarge:
      "There is too much text to store for one unit and period. Shorten it.",
    newerFormat:
      "The data on this phone was saved by a newer version of the app. Update the app to open it; nothing has been changed.",
  },
  refused: (message: string): string => `The server refused: ${message}`,
  calendar: (name: string): string =>
    `This server uses the ${name} calendar. The app supports only the Gregorian one.`,
  unexpected: (text: string): string => `Something went wrong (${text}).`,
};

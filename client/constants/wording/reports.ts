import { plural } from "./plural";

export const reports = {
  title: "Reports",
  standard: "Standard reports",
  totals: "Form totals",
  total: "Total",
  needsServer: "Needs server analytics. Open it on the server's website.",
  none: "No reports for your account",
  noneHelp:
    "Ask your administrator to assign forms or add reports, then use Refresh metadata on the Sync tab.",
  gone: "This report is no longer available",
  choose: "Choose a unit and a period",
  chooseHelp: "The report is filled from the data on this phone.",
  print: "Print",
  share: "Share as PDF",
  download: "Download this period",
  downloading: "Downloading",
  caveats: {
    notDownloaded:
      "Not downloaded: this phone lacks some or all of the server's data for this unit and period, so figures may be too low or blank.",
    unsent: (count: number): string =>
      `Includes ${plural(count, "change")} not yet on the server.`,
    uncomputable: (count: number): string =>
      `${plural(count, "figure")} left blank: this phone cannot compute that data.`,
    empty: "No data for this selection",
  },
};

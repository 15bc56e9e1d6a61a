import { plural } from "./plural";

export const home = {
  tab: "Home",
  menu: "Menu",
  settings: "Settings",
  signOut: "Sign out",
  signOutDetail: "Your data stays on this phone",
  unsynced: (count: number): string => `${count} unsynced`,
  needAttention: (count: number): string =>
    `${plural(count, "item needs", "items need")} attention`,
  lastSync: (moment: string): string => `Last sync ${moment}`,
  neverSynced: "Not synced yet",
  tiles: {
    aggregate: "Aggregate",
    aggregateDetail: (count: number): string => plural(count, "form"),
    events: "Events",
    eventsDetail: (count: number): string => plural(count, "program"),
    dashboard: "Dashboard",
    dashboardDetail: "Trends and reporting",
    reports: "Reports",
    reportsDetail: "View, print and share",
    sync: "Sync",
    syncDetail: "Send your work and get updates",
  },
  clock: {
    title: "Check the phone's clock",
    reset: (moment: string): string =>
      `It shows a time before the last sync, on ${moment}. Until you set it, the app uses that date.`,
    skewed:
      "It was far from the server's at the last sync. Set the date and time, then sync.",
  },
  scope: {
    title: "Choose what to keep offline",
    body: (units: number, most: number): string =>
      `You have ${units} units. Choose a part with up to ${most}, and its data will be kept on this phone.`,
    action: "Choose a part",
    group: "Kept offline",
    units: (count: number): string => plural(count, "unit"),
  },
};

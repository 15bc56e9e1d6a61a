export const eventSync = {
  title: "Events",
  waiting: "On this phone, waiting to be sent",
  needs: (what: string): string =>
    `Stays on this phone until corrected. ${what}`,
  removed: "Deleted on the server. Your copy is kept.",
  resend: "Send as new",
  blank: "no answer",
  parts: {
    date: "Event date",
    unit: "Organisation unit",
    attribute: "Category",
    status: "Status",
  },
  statuses: { ACTIVE: "Open", COMPLETED: "Completed" },
  difference: (label: string, mine: string, theirs: string): string =>
    `${label}: yours is “${mine}”, the server's is “${theirs}”`,
};

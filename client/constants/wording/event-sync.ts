export const eventSync = { title: "Events" };

import { Interruption } from "@/lib/api/faults";

import { type Link, onRoute, type Phone, routeOf } from "./phone";

export const POST_VALUES = "POST dataValueSets";
export const GET_VALUES = "GET dataValueSets";

export const timeOut = (): never => {
  throw new Interruption("timeout");
};

/** The server carries out the import, and its answer never comes. */
export const loseReply: Link = onRoute(POST_VALUES, (_, deliver) => {
  deliver();
  return timeOut();
});

export const loseRequest: Link = onRoute(POST_VALUES, timeOut);

export const requestsTo = ({ requests }: Phone, route: string) =>
  requests.filter((request) => routeOf(request) === route);

export const writesOf = ({ requests }: Phone) =>
  requests.filter(({ method }) => method !== "GET").map(routeOf);

import type { EventPage } from "@shared/models/event";
import { isPageFull } from "@shared/rules/events/event-page";

import type { AccountStore } from "./account-store";

/** A program's page names, oldest first. */
export function pageNames(
  { eventPages }: AccountStore,
  program: string,
): string[] {
  return eventPages
    .members(program)
    .sort((a, b) => Number(a) - Number(b))
    .map((number) => `${program}/${number}`);
}

/** Lets `add` put events on the program's newest page that has room. Gives that page's name. */
export async function appendToProgram(
  store: AccountStore,
  program: string,
  add: (page: EventPage) => EventPage,
): Promise<string> {
  for (
    let number = Math.max(0, ...store.eventPages.members(program).map(Number));
    ;
    number += 1
  ) {
    const name = `${program}/${number}`;
    let added = false;
    await store.eventPages.update(name, (page) => {
      added = !isPageFull(page);
      return added ? add(page) : page;
    });
    if (added) return name;
  }
}

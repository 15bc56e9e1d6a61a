import { useCallback } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { EventPage } from "@shared/models/event";
import { sortByName } from "@shared/rules/text";
import { unitsReporting } from "@shared/rules/units";

import { useSession } from "@/hooks/useSession";
import type { Summary } from "@/lib/storage/summaries";

import { type Loaded, useLoaded } from "./useLoaded";

interface Counts {
  open: number;
  completed: number;
  unsent: number;
}

const COUNTS: Summary<EventPage, Counts> = {
  name: "statusCounts",
  version: "1",
  of({ events }) {
    const kept = events.filter(({ removed }) => !removed);
    const open = kept.filter(({ status }) => status === "ACTIVE").length;
    return {
      open,
      completed: kept.length - open,
      unsent: kept.filter(({ pending }) => pending).length,
    };
  },
};

export function usePrograms(): Loaded<
  (Counts & { id: string; name: string })[]
> {
  const { catalog, store } = useSession();
  const load = useCallback(() => {
    const programs = sortByName(catalog.programs.values()).filter(
      ({ id }) => unitsReporting(catalog, id).length > 0,
    );
    return Promise.all(
      programs.map(async ({ id, displayName }) => {
        const pages = Object.values(
          await store.eventSummaries.read(COUNTS, id),
        );
        const sum = (key: keyof Counts): number =>
          pages.reduce((total, page) => total + page[key], 0);
        return {
          id,
          name: displayName,
          open: sum("open"),
          completed: sum("completed"),
          unsent: sum("unsent"),
        };
      }),
    );
  }, [catalog, store]);
  return useLoaded(
    load,
    useIsFocused() ? store.eventPages.subscribe : undefined,
  );
}

import { useCallback, useDeferredValue, useMemo } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { EventRecord } from "@shared/models/event";
import { nameOf } from "@shared/rules/catalog";
import { groupBy } from "@shared/rules/collections";
import { isRealDay } from "@shared/rules/days";
import {
  answerLabel,
  type EventForm,
  eventFormOf,
} from "@shared/rules/events/event-form";
import { fold, matcher } from "@shared/rules/text";
import { isWithin } from "@shared/rules/units";

import { useSession } from "@/hooks/useSession";
import { pageNames } from "@/lib/storage/event-pages";
import { wording } from "@/constants/wording";

import { type Loaded, useLoaded } from "./useLoaded";

export interface EventFilter {
  query: string;
  status?: "open" | "completed" | "unsent";
  unit?: string;
  from?: string;
  to?: string;
}

export interface EventRow {
  event: EventRecord;
  page: string;
  title: string;
  unit: string;
  folded: string;
}

function rowOf(
  { catalog, fields, listFields }: EventForm,
  event: EventRecord,
  page: string,
): EventRow {
  function label(id: string): string {
    const [field, value = ""] = [fields.get(id), event.values[id]];
    if (!field || !value) return value;
    if (value === "true" || value === "false")
      return `${field.label}: ${value === "true" ? wording.inputs.yes : wording.inputs.no}`;
    return answerLabel(catalog, field, value);
  }
  const title = listFields
    .map(({ id }) => label(id))
    .filter(Boolean)
    .join(" · ");
  const unit = nameOf(catalog, event.unit);
  return {
    event,
    page,
    unit,
    title: title || wording.events.noAnswers,
    folded: fold([unit, ...Object.keys(event.values).map(label)].join(" ")),
  };
}

/** `items` holds each day, newest first, followed by its events. */
export function useEventList(
  program: string,
  wanted: EventFilter,
): Loaded<EventRow[]> & { items: (string | EventRow)[] } {
  const { catalog, store } = useSession();
  const load = useCallback(async () => {
    const form = eventFormOf(catalog, program);
    const rows: EventRow[] = [];
    if (form)
      await store.eventPages.scan(
        pageNames(store, program),
        ({ events }, page) => {
          rows.push(...events.map((event) => rowOf(form, event, page)));
        },
      );
    return rows.reverse();
  }, [catalog, store, program]);
  const loaded = useLoaded(
    load,
    useIsFocused() ? store.eventPages.subscribe : undefined,
  );
  const filter = useDeferredValue(wanted);
  const items = useMemo(() => {
    const { query, status, unit, from = "", to = "" } = filter;
    const matches = matcher(query);
    const [first, last] = [
      isRealDay(from) ? from : "",
      isRealDay(to) ? to : "9999",
    ];
    const rows = (loaded.value ?? []).filter(({ event, folded }) => {
      const place = catalog.organisationUnits.get(event.unit);
      const is = {
        open: event.status === "ACTIVE",
        completed: event.status === "COMPLETED",
        unsent: Boolean(event.pending),
      };
      return (
        (!status || is[status]) &&
        (!unit || (place && isWithin(place, unit))) &&
        event.date >= first &&
        event.date <= last &&
        matches(folded)
      );
    });
    return [...groupBy(rows, ({ event }) => event.date)]
      .sort(([a], [b]) => (a < b ? 1 : -1))
      .flatMap(([day, some]) => [day, ...some]);
  }, [loaded.value, filter, catalog]);
  return { ...loaded, items };
}

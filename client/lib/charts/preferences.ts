import type { Card, ChartType, Filters } from "@shared/models/chart";

import { defineRecord } from "@/lib/storage/records";

export const FILTERS = defineRecord<Filters>("dashboardFilters", {});

export const CHOSEN_BOARD = defineRecord<string | null>("dashboardBoard", null);

/** `null` until the user changes the suggested cards. */
export const OWN_CARDS = defineRecord<Card[] | null>("dashboardCards", null);

/** The type that the user switched a card to, by card id. */
export const CARD_TYPES = defineRecord<Record<string, ChartType>>(
  "dashboardTypes",
  {},
);

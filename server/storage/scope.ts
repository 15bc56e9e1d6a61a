import { and, gte, lte, type SQL } from "drizzle-orm";

import type { Day } from "@shared/rules/days";

import { isAmong } from "./bulk";
import type { dataValues, registrations } from "./tables";

/** Some units and periods. `from` and `to` take the periods that lie wholly inside. */
export interface Scope {
  units: string[];
  periods?: string[];
  from?: Day;
  to?: Day;
}

export function inScope(
  table: typeof dataValues | typeof registrations,
  { units, periods, from, to }: Scope,
): SQL | undefined {
  return and(
    isAmong(table.unit, units),
    periods && isAmong(table.period, periods),
    from ? gte(table.periodStart, from) : undefined,
    to ? lte(table.periodEnd, to) : undefined,
  );
}

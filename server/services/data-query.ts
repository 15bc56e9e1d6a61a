import type { DataSet } from "@shared/models/form-metadata";
import type { Day } from "@shared/rules/days";
import { parsePeriod } from "@shared/rules/periods";

import type { Scope } from "../storage/scope";
import { type Caller, readableUnits } from "./access";
import { Refusal } from "./refusal";

/** The parameters that values and registrations are both read by. */
export interface DataQuery {
  dataSet: string[];
  orgUnit: string[];
  children: boolean;
  period: string[];
  startDate?: Day;
  endDate?: Day;
  lastUpdated?: Date;
}

export function readableDataSets(
  caller: Caller,
  ids: Iterable<string>,
): DataSet[] {
  return [...ids].map((id) => {
    const dataSet = caller.registry.catalog.dataSets.get(id);
    if (dataSet && caller.dataSets.has(id)) return dataSet;
    throw new Refusal(
      409,
      `User is not allowed to read data for data set: \`${id}\``,
      "E2010",
    );
  });
}

export function scopeOf(caller: Caller, query: DataQuery): Scope {
  const hasPeriods = query.period.length > 0;
  const hasDates = query.startDate !== undefined && query.endDate !== undefined;
  if (!hasPeriods && !hasDates && !query.lastUpdated)
    throw new Refusal(
      409,
      "At least one period, start and end dates, or last updated must be specified",
      "E2002",
    );
  if (hasPeriods && hasDates)
    throw new Refusal(
      409,
      "Both periods and start and end dates cannot be specified",
      "E2003",
    );
  const invalid = query.period.find((id) => !parsePeriod(id));
  if (invalid !== undefined)
    throw new Refusal(409, `Period not valid: \`${invalid}\``, "E7611");
  if (query.orgUnit.length === 0)
    throw new Refusal(
      409,
      "At least one organisation unit must be specified",
      "E2006",
    );
  return {
    units: readableUnits(caller, query.orgUnit, query.children),
    periods: hasPeriods ? query.period : undefined,
    from: query.startDate,
    to: query.endDate,
  };
}

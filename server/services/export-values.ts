import type { DataValueRow } from "@shared/models/data-exchange";
import type { DataSet } from "@shared/models/form-metadata";
import { unique } from "@shared/rules/collections";

import { findValues } from "../storage/values";
import type { Caller } from "./access";
import type { Backend } from "./backend";
import { type DataQuery, readableDataSets, scopeOf } from "./data-query";
import { Refusal } from "./refusal";

export interface ValueQuery extends DataQuery {
  dataElement: string[];
  attributeOptionCombo: string[];
  includeDeleted: boolean;
}

const elementsOf = (dataSets: DataSet[]): string[] =>
  dataSets.flatMap((dataSet) =>
    dataSet.dataSetElements.map((member) => member.dataElement),
  );

const timestamp = (date: Date): string =>
  date.toISOString().replace("Z", "+0000");

function elementsAsked(caller: Caller, query: ValueQuery): string[] {
  if (query.dataSet.length + query.dataElement.length === 0)
    throw new Refusal(
      409,
      "At least one data element or data set must be specified",
      "E2001",
    );
  if (query.dataElement.length > 0 && !caller.isAdmin) {
    const readable = new Set(
      elementsOf(readableDataSets(caller, caller.dataSets)),
    );
    const foreign = query.dataElement.find((id) => !readable.has(id));
    if (foreign !== undefined)
      throw new Refusal(
        409,
        `User is not allowed to read data for data element: \`${foreign}\``,
        "E2010",
      );
  }
  return unique([
    ...query.dataElement,
    ...elementsOf(readableDataSets(caller, query.dataSet)),
  ]);
}

export async function exportValues(
  backend: Backend,
  caller: Caller,
  query: ValueQuery,
): Promise<(DataValueRow & { created: string })[]> {
  const rows = await findValues(backend.db, {
    elements: elementsAsked(caller, query),
    ...scopeOf(caller, query),
    attributes:
      query.attributeOptionCombo.length > 0
        ? query.attributeOptionCombo
        : undefined,
    changedSince: query.lastUpdated,
    includeDeleted: query.includeDeleted,
  });
  return rows.map((row) => ({
    dataElement: row.element,
    period: row.period,
    orgUnit: row.unit,
    categoryOptionCombo: row.combo,
    attributeOptionCombo: row.attribute,
    value: row.value,
    storedBy: row.storedBy,
    created: timestamp(row.createdAt),
    lastUpdated: timestamp(row.updatedAt),
    comment: row.comment,
    followup: row.followup,
    deleted: row.deleted || undefined,
  }));
}

import type { ListedEvent } from "@shared/models/tracker";
import { wallClock } from "@shared/rules/server-time";

import { type EventFilter, findEvents } from "../storage/events";
import { type Caller, readableUnits } from "./access";
import type { Backend } from "./backend";
import { Refusal } from "./refusal";

export interface EventQuery extends Omit<EventFilter, "programs" | "units"> {
  program?: string;
  /** Without it, all of the caller's units. */
  orgUnit?: string;
  withChildren?: boolean;
  page: number;
  pageSize: number;
}

export async function listEvents(
  { db, timeZone }: Backend,
  caller: Caller,
  query: EventQuery,
): Promise<ListedEvent[]> {
  const { program, orgUnit, withChildren = false } = query;
  if (program && !caller.programs.has(program))
    throw new Refusal(403, `User has no access to program \`${program}\``);
  const scope = {
    programs: program ? [program] : [...caller.programs],
    units: orgUnit
      ? readableUnits(caller, [orgUnit], withChildren)
      : [...caller.units],
  };
  const rows = await findEvents(
    db,
    { ...query, ...scope },
    query.page,
    query.pageSize,
  );
  return rows.map((row) => ({
    event: row.id,
    program: row.program,
    programStage: row.stage,
    orgUnit: row.unit,
    attributeOptionCombo: row.attribute,
    occurredAt: `${row.occurred}T00:00:00.000`,
    status: row.status,
    completedAt: row.completedAt
      ? wallClock(row.completedAt.getTime(), timeZone)
      : undefined,
    completedBy: row.completedBy ?? undefined,
    updatedAt: wallClock(row.updatedAt.getTime(), timeZone),
    updatedBy: { username: row.updatedBy },
    geometry: row.geometry ?? undefined,
    deleted: row.deleted,
    dataValues: Object.entries(row.values).map(([dataElement, value]) => ({
      dataElement,
      value,
    })),
  }));
}

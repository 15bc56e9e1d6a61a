import type {
  EventUpload,
  TrackerError,
  TrackerReport,
} from "@shared/models/tracker";

import {
  type EventRow,
  eventsById,
  lockEvents,
  saveEvents,
} from "../storage/events";
import type { Caller } from "./access";
import { type Backend, todayOf } from "./backend";
import {
  accessFault,
  attributeOf,
  eventFault,
  type Fault,
  mergedValues,
} from "./event-checks";

type Step = (stored: EventRow | undefined) => EventRow | Fault;

/** All or nothing, like DHIS2's default `atomicMode`. */
function applyAll(
  { db }: Backend,
  steps: [id: string, step: Step][],
): Promise<TrackerReport> {
  return db.transaction(async (transaction) => {
    await lockEvents(transaction);
    const found = await eventsById(
      transaction,
      steps.map(([id]) => id),
    );
    const stored = new Map(found.map((row) => [row.id, row]));
    const rows = new Map<string, EventRow>();
    const errorReports: TrackerError[] = [];
    for (const [uid, step] of steps) {
      const result = step(rows.get(uid) ?? stored.get(uid));
      if (Array.isArray(result))
        errorReports.push({
          uid,
          errorCode: result[0],
          message: result[1],
          trackerType: "EVENT",
        });
      else rows.set(uid, result);
    }
    const stats = {
      created: 0,
      updated: 0,
      deleted: 0,
      ignored: 0,
      total: steps.length,
    };
    const validationReport = { errorReports };
    if (errorReports.length > 0)
      return {
        status: "ERROR",
        validationReport,
        stats: { ...stats, ignored: steps.length },
      };

    await saveEvents(transaction, [...rows.values()]);
    for (const { id, deleted } of rows.values()) {
      if (deleted) stats.deleted += 1;
      else stats[stored.has(id) ? "updated" : "created"] += 1;
    }
    const objectReports = [...rows.keys()].map((uid) => ({ uid }));
    return {
      status: "OK",
      validationReport,
      stats,
      bundleReport: { typeReportMap: { EVENT: { objectReports } } },
    };
  });
}

export function importEvents(
  backend: Backend,
  caller: Caller,
  events: EventUpload[],
): Promise<TrackerReport> {
  const now = new Date(backend.now());
  const today = todayOf(backend);
  const { username } = caller.user;
  const rowOf = (event: EventUpload, stored?: EventRow): EventRow => {
    const isComplete = event.status === "COMPLETED";
    return {
      id: event.event,
      program: event.program,
      stage: event.programStage,
      unit: event.orgUnit,
      attribute: attributeOf(caller, event),
      occurred: event.occurredAt,
      status: event.status,
      values: mergedValues(event, stored),
      // A rescue file carries no geometry, so an admin's import keeps the stored one.
      geometry:
        event.geometry ?? (caller.isAdmin ? (stored?.geometry ?? null) : null),
      completedAt: isComplete ? (stored?.completedAt ?? now) : null,
      completedBy: isComplete ? (stored?.completedBy ?? username) : null,
      updatedAt: now,
      updatedBy: username,
      deleted: false,
    };
  };
  return applyAll(
    backend,
    events.map((event) => [
      event.event,
      (stored) =>
        eventFault(caller, event, today, stored) ?? rowOf(event, stored),
    ]),
  );
}

/** The rows stay, marked, so that phones learn of the deletion. */
export function deleteEvents(
  backend: Backend,
  caller: Caller,
  ids: string[],
): Promise<TrackerReport> {
  const mark = {
    deleted: true,
    updatedAt: new Date(backend.now()),
    updatedBy: caller.user.username,
  };
  const step: Step = (stored) =>
    stored
      ? (accessFault(caller, stored.program, stored.unit) ?? {
          ...stored,
          ...mark,
        })
      : ["E1032", "There is no such event."];
  return applyAll(
    backend,
    ids.map((id) => [id, step]),
  );
}

import { periodOf } from "@shared/rules/periods";
import { formKey, queueId } from "@shared/rules/sheet";

import type { ApiReply, ApiRequest } from "@/lib/api/server-api";

import { keyOf, MEMBERS } from "./clinic";
import {
  type Dialect,
  LOCKED,
  summaryReply,
  valuesReply,
} from "./import-replies";

/** Who made a request. The server uses `user`; the rest is kept for the tests to judge by. */
export interface Sender {
  user: string;
  origin?: string;
  sentAt?: number;
  late?: boolean;
}

/** One state of a cell, or of a form, whose value is then `"completed"` or `null`. */
export interface Version extends Sender {
  value: string | null;
  at: number;
  row: Record<string, string>;
}

const list = (value) => [value ?? []].flat();

export const cellId = (form, element: string) =>
  queueId(form, keyOf(element, form.attribute));
export const formId = (form) => queueId(form, formKey(form));

/** The aggregate API of DHIS2, from its documented behaviour. It remembers every version. */
export class SimulatedDhis2 {
  now = Date.parse("2026-03-04T08:00:00Z");
  members = MEMBERS;
  readonly history = new Map<string, Version[]>();
  readonly lockedPeriods = new Set<string>();
  readonly refusedElements = new Set<string>();
  /** Hears of each write before it is stored. */
  onWrite = (_id: string, _version: Version) => {};

  constructor(readonly dialect: Dialect = "2.42") {}

  private readonly routes = {
    "GET system/info": () => ({
      status: 200,
      body: { serverDate: new Date(this.now).toISOString().slice(0, -1) },
    }),
    "GET dataValueSets": this.exportValues,
    "POST dataValueSets": this.importValues,
    "GET completeDataSetRegistrations": this.listRegistrations,
    "POST completeDataSetRegistrations": this.register,
    "DELETE completeDataSetRegistrations": this.unregister,
  };

  handle(request: ApiRequest, sender: Sender): ApiReply {
    this.now += 1000;
    const route = this.routes[`${request.method} ${request.path}`];
    return route.call(this, request, sender);
  }

  latest = (id: string) => this.history.get(id)?.at(-1);
  valueOf = (id: string) => this.latest(id)?.value ?? null;

  /** Someone enters a value in DHIS2's own web app. */
  enter(form, element: string, value: string | null, more = {}) {
    const row = { value: value ?? "", deleted: value === null, ...more };
    const body = {
      period: form.period,
      orgUnit: form.unit,
      attributeOptionCombo: form.attribute,
      dataValues: [
        { dataElement: element, categoryOptionCombo: "default", ...row },
      ],
    };
    this.handle(
      { method: "POST", path: "dataValueSets", body },
      { user: "web" },
    );
  }

  sign(form, completed: boolean, sender: Sender = { user: "web" }, date?) {
    const row = {
      dataSet: form.dataSet,
      period: form.period,
      organisationUnit: form.unit,
      attributeOptionCombo: form.attribute,
      date: date ?? "2026-03-01",
    };
    this.write(formId(form), completed ? "completed" : null, row, sender);
  }

  private write(id: string, value: string | null, row, sender: Sender) {
    const version = { ...sender, value, row, at: this.now };
    this.onWrite(id, version);
    const changes = value !== this.valueOf(id);
    if (changes || (value !== null && this.dialect === "2.43"))
      this.history.set(id, [...(this.history.get(id) ?? []), version]);
    return changes;
  }

  private importValues({ body }, sender: Sender) {
    const { period, orgUnit, attributeOptionCombo, dataValues } = body;
    const form = { period, unit: orgUnit, attribute: attributeOptionCombo };
    const locked = this.lockedPeriods.has(period);
    const refused: number[] = [];
    let changed = 0;
    dataValues.forEach(({ value, deleted, ...rest }, index) => {
      if (locked || this.refusedElements.has(rest.dataElement))
        return refused.push(index);
      const dropped = deleted || (value === "0" && this.dialect !== "2.43");
      const row = { ...rest, period, orgUnit, attributeOptionCombo };
      const id = cellId(form, rest.dataElement);
      if (this.write(id, dropped ? null : value, row, sender)) changed += 1;
    });
    return valuesReply(this.dialect, dataValues, refused, changed, locked);
  }

  private matching(query): Version[] {
    return [...this.history.keys()].map(this.latest).filter(({ row }) => {
      const { start, end } = periodOf(row.period);
      return (
        list(query.orgUnit).includes(row.orgUnit ?? row.organisationUnit) &&
        (query.period
          ? list(query.period).includes(row.period)
          : start >= query.startDate && end <= query.endDate)
      );
    });
  }

  private exportValues({ query }) {
    const elements = [
      ...list(query.dataElement),
      ...list(query.dataSet).flatMap((id) => this.members[id]),
    ];
    const since = query.lastUpdated ? Date.parse(query.lastUpdated) : 0;
    const top = Object.fromEntries(
      ["orgUnit", "period"]
        .filter(
          (key) => this.dialect === "2.43" && list(query[key]).length === 1,
        )
        .map((key) => [key, list(query[key])[0]]),
    );
    const dataValues = this.matching(query)
      .filter(
        ({ row, at }) => elements.includes(row.dataElement) && at >= since,
      )
      .filter(({ value }) => value !== null || query.includeDeleted)
      .map(({ row, value, user, at }) => ({
        ...Object.fromEntries(Object.entries(row).filter(([key]) => !top[key])),
        // A deleted row may still carry a value.
        value: value ?? "999",
        deleted: value === null || undefined,
        storedBy: user,
        lastUpdated: new Date(at).toISOString().replace("Z", "+0000"),
      }));
    return { status: 200, body: { ...top, dataValues } };
  }

  private listRegistrations({ query, ifNoneMatch }) {
    const rows = this.matching(query)
      .filter(
        ({ row, value }) => value && list(query.dataSet).includes(row.dataSet),
      )
      .map(({ row, user }) => ({ ...row, storedBy: user }));
    const body = rows.length > 0 ? { completeDataSetRegistrations: rows } : {};
    const etag = JSON.stringify(body);
    return etag === ifNoneMatch
      ? { status: 304, body: "" }
      : { status: 200, body, etag };
  }

  private register({ body }, sender: Sender) {
    const [row] = body.completeDataSetRegistrations;
    if (this.members[row.dataSet].some((id) => this.refusedElements.has(id))) {
      const conflicts = [{ value: "A compulsory field is empty" }];
      return summaryReply(409, { status: "ERROR", conflicts });
    }
    const form = {
      ...row,
      unit: row.organisationUnit,
      attribute: row.attributeOptionCombo,
    };
    this.sign(form, true, sender, row.date);
    return summaryReply(200, { status: "SUCCESS" }, { updated: 1 });
  }

  private unregister({ query: { ds, pe, ou } }, sender: Sender) {
    if (this.lockedPeriods.has(pe))
      return { status: 409, body: { message: LOCKED } };
    const form = { dataSet: ds, period: pe, unit: ou, attribute: "default" };
    this.sign(form, false, sender);
    return { status: 204, body: "" };
  }
}

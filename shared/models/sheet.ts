import type { Failure } from "./delivery";

/** Where a sheet belongs. */
export interface Place {
  period: string;
  unit: string;
}

/** One aggregate form: a data set at a place, under one attribute option combo. */
export interface FormRef extends Place {
  dataSet: string;
  attribute: string;
}

/** `<element>.<combo>.<attribute combo>`. With the place, it is a value's identity. */
export type CellKey = string;

/** `<data set>.<attribute combo>`. */
export type FormKey = string;

/** A value as the server holds it; `null` means that it holds none. */
export interface ServerValue {
  value: string | null;
  by?: string;
  /** ISO timestamp. */
  at?: string;
}

/** A change that the server has not acknowledged. With no entry in `values`, it is a deletion. */
export interface PendingValue {
  /** The sheet's edit counter at this change. A reply applies only while it is unchanged. */
  edit: number;
  /** The form that it was entered in. */
  dataSet: string;
  /** ISO timestamp, for display only. */
  at: string;
  /** What the server held when this phone last saw the cell. */
  base: string | null;
  /** Send it without looking at what the server holds. */
  forced?: true;
  /** This edit went out in an SMS. */
  texted?: true;
  /** Someone else changed the cell; the user has to choose. */
  conflict?: ServerValue;
  failure?: Failure;
}

/** Text that is not a value: half typed, or invalid. */
export interface Draft {
  text: string;
  dataSet: string;
  /** The value that the field showed when the typing began. */
  over: string | null;
  /** The day it was found invalid. It is judged as of then, so a future date never turns valid. */
  refusedOn?: string;
}

export interface PendingCompletion {
  edit: number;
  at: string;
  /** The server's registration has to be removed before this form's values are sent. */
  reopened: boolean;
  failure?: Failure;
}

export interface Completion {
  completed: boolean;
  /** `yyyy-MM-dd`. */
  date: string;
  by: string;
  pending?: PendingCompletion;
}

/** One sending of a cell's value, or of a form's completion. */
export interface Sending {
  /** `null` is a deletion, or a reopening. */
  value: string | null;
  /** The ISO timestamp after which it can no longer arrive. */
  until: string;
}

/**
 * All that one account holds for a unit and period, across data sets. It is stored as one
 * document, so a value and its sync state always change together.
 */
export interface Sheet {
  edits: number;
  values: Record<CellKey, string>;
  pending: Record<CellKey, PendingValue>;
  drafts: Record<CellKey, Draft>;
  completions: Record<FormKey, Completion>;
  /** Synced values that were then removed on the server: kept, but in no total. */
  removed: Record<CellKey, string>;
  /**
   * Changes that left this phone with no answer, by request or SMS, by cell or form. Finding one on
   * the server is neither a conflict nor a reason to drop a newer change.
   */
  inTransit: Record<CellKey | FormKey, Sending[]>;
}

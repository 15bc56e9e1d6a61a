import type { Delivery } from "../models/delivery";
import type {
  CellKey,
  FormKey,
  FormRef,
  PendingValue,
  Place,
  Sheet,
} from "../models/sheet";
import { isEmpty } from "./collections";
import type { FormLayout } from "./form-layout";

/** Reading a sheet. `sheet-edits` has the user's changes, and `sheet-sync` the server's. */

export const EMPTY_SHEET: Sheet = {
  edits: 0,
  values: {},
  pending: {},
  drafts: {},
  completions: {},
  removed: {},
  inTransit: {},
};

/** `operand` is `<element>.<combo>`. */
export const cellKey = (operand: string, attribute: string): CellKey =>
  `${operand}.${attribute}`;

export function splitCellKey(key: CellKey): {
  element: string;
  combo: string;
  attribute: string;
  operand: string;
} {
  const [element = "", combo = "", attribute = ""] = key.split(".");
  return { element, combo, attribute, operand: `${element}.${combo}` };
}

export const isCellKey = (key: CellKey | FormKey): boolean =>
  key.split(".").length === 3;

export const formKey = ({
  dataSet,
  attribute,
}: Omit<FormRef, keyof Place>): FormKey => `${dataSet}.${attribute}`;

export function formAt(place: Place, key: FormKey): FormRef {
  const [dataSet = "", attribute = ""] = key.split(".");
  return { period: place.period, unit: place.unit, dataSet, attribute };
}

/** Does the sheet hold nothing that exists only on this phone? */
export function isSettled(sheet: Sheet): boolean {
  return (
    isEmpty(sheet.pending) &&
    isEmpty(sheet.drafts) &&
    Object.values(sheet.completions).every(({ pending }) => !pending)
  );
}

export function deliveryOf(
  pending: Pick<PendingValue, "failure" | "conflict" | "texted"> | undefined,
): Delivery {
  if (!pending) return "synced";
  if (pending.failure || pending.conflict) return "error";
  return pending.texted ? "smsSent" : "dirty";
}

/** The unsent values that belong to a form: entered in it, or in another that shares the cell. */
export function pendingInForm(
  sheet: Sheet,
  form: FormRef,
  layout?: FormLayout,
): [CellKey, PendingValue][] {
  return Object.entries(sheet.pending).filter(([key, { dataSet }]) => {
    const { operand, attribute } = splitCellKey(key);
    return (
      attribute === form.attribute &&
      (dataSet === form.dataSet || layout?.inputs.has(operand))
    );
  });
}

/** How far the work is, and separately whether the server has it. */
export interface FormStatus {
  work: "empty" | "started" | "complete";
  delivery: Delivery;
  /** Holds text that is not a value, and so is never sent. */
  hasDrafts: boolean;
}

const WORST_FIRST: Delivery[] = ["error", "dirty", "smsSent"];

export function formStatus(
  sheet: Sheet,
  form: FormRef,
  layout: FormLayout,
): FormStatus {
  const completion = sheet.completions[formKey(form)];
  const holds = (record: Record<CellKey, unknown>): boolean => {
    if (isEmpty(record)) return false;
    for (const operand of layout.inputs.keys()) {
      if (cellKey(operand, form.attribute) in record) return true;
    }
    return false;
  };
  const deliveries = [
    deliveryOf(completion?.pending),
    ...pendingInForm(sheet, form, layout).map(([, pending]) =>
      deliveryOf(pending),
    ),
  ];
  const hasDrafts = holds(sheet.drafts);
  const started = hasDrafts || holds(sheet.values) ? "started" : "empty";
  return {
    work: completion?.completed ? "complete" : started,
    delivery: WORST_FIRST.find((each) => deliveries.includes(each)) ?? "synced",
    hasDrafts,
  };
}

/** The sum of the numbers in these cells, or `null` if none holds one. */
export function totalOf(sheet: Sheet, keys: CellKey[]): number | null {
  const numbers = keys
    .map((key) => Number(sheet.values[key]))
    .filter(Number.isFinite);
  return numbers.length > 0
    ? numbers.reduce((sum, number) => sum + number, 0)
    : null;
}

/** Names one unsent value or completion, for retrying it alone. */
export const queueId = (
  { period, unit }: Place,
  key: CellKey | FormKey,
): string => `${period}/${unit}/${key}`;

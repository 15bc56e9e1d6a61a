import type { CellKey, FormRef, Sheet } from "../../models/sheet";
import type { SmsCommand } from "../../models/sms-metadata";
import { type Catalog, nameOf } from "../catalog";
import { groupBy } from "../collections";
import type { Day } from "../days";
import { formLayout } from "../form-layout";
import { cellKey, splitCellKey } from "../sheet";
import { isDroppedZero } from "../value-types";
import { type AddressRefusal, addressForm } from "./addressing";
import { fitsOneSms } from "./alphabet";
import { completesForm, separatorOf } from "./read";

export interface TextedValue {
  key: CellKey;
  value: string;
}

export interface SmsPart {
  text: string;
  values: TextedValue[];
}

export type Omission =
  "noCode" | "emptied" | "conflict" | "unfinished" | "characters" | "tooLong";

export interface LeftOut {
  name: string;
  reason: Omission;
}

export type SmsRefusal =
  AddressRefusal | "compulsory" | "nothingUnsent" | "nothingFits";

export interface SmsPlan {
  refusal: SmsRefusal | null;
  parts: SmsPart[];
  /** Unsent work that no part holds. Under the refusal `compulsory`, the values that are needed. */
  leftOut: LeftOut[];
  /** The server will mark the form complete. */
  completes: boolean;
  /** Every value in it has been texted before. */
  isRepeat: boolean;
}

interface Pair extends TextedValue {
  text: string;
}

export const refusedPlan = (
  refusal: SmsRefusal,
  leftOut: LeftOut[] = [],
): SmsPlan => ({
  refusal,
  parts: [],
  leftOut,
  completes: false,
  isRepeat: false,
});

/** Codes by operand. One that two cells share would write to both, so it is not used. */
function usableCodes(command: SmsCommand): Map<string, string> {
  const codes = new Map<string, string>();
  for (const [code, [use, ...others]] of groupBy(
    command.smsCodes,
    (each) => each.code,
  )) {
    const isReadable =
      /^[^\s|]+$/.test(code) && !code.includes(separatorOf(command));
    if (use && others.length === 0 && isReadable)
      codes.set(`${use.dataElement}.${use.optionId}`, code);
  }
  return codes;
}

const joined = (heading: string, pairs: Pair[]): string =>
  `${heading} ${pairs.map(({ text }) => text).join("|")}`;

const partOf = (heading: string, pairs: Pair[]): SmsPart => ({
  text: joined(heading, pairs),
  values: pairs.map(({ key, value }) => ({ key, value })),
});

/** The server never joins parts, so each is a whole command with every compulsory pair. */
function split(
  heading: string,
  compulsory: Pair[],
  pairs: Pair[],
  digits = 1,
): SmsPart[] {
  const whole = [...compulsory, ...pairs];
  if (fitsOneSms(joined(heading, whole))) return [partOf(heading, whole)];
  const widest = `${heading} ${"9".repeat(digits)}/${"9".repeat(digits)}`;
  const fits = (some: Pair[]): boolean =>
    fitsOneSms(joined(widest, [...compulsory, ...some]));
  const groups: Pair[][] = [];
  for (const pair of pairs.filter((each) => fits([each]))) {
    const last = groups.at(-1);
    if (last && fits([...last, pair])) last.push(pair);
    else groups.push([pair]);
  }
  if (String(groups.length).length > digits)
    return split(heading, compulsory, pairs, digits + 1);
  return groups.map((group, at) =>
    partOf(
      groups.length > 1 ? `${heading} ${at + 1}/${groups.length}` : heading,
      [...compulsory, ...group],
    ),
  );
}

/**
 * The messages for a form's unsent values. Synced values stay out, unless compulsory: an SMS
 * overwrites without looking, and a colleague may have corrected them since.
 */
export function composeSms(
  catalog: Catalog,
  form: FormRef,
  sheet: Sheet,
  units: readonly string[],
  today: Day,
): SmsPlan {
  const address = addressForm(catalog, form, units, today);
  if ("refusal" in address) return refusedPlan(address.refusal);
  const { command, dataSet, heading } = address;
  const { inputs } = formLayout(catalog, dataSet);
  const codes = usableCodes(command);
  const separator = separatorOf(command);
  const keyOf = (operand: string): CellKey => cellKey(operand, form.attribute);

  function pairOf(operand: string): Pair | LeftOut {
    const key = keyOf(operand);
    const [code, value] = [codes.get(operand), sheet.values[key]];
    const omit = (reason: Omission): LeftOut => ({
      name: nameOfCell(operand),
      reason,
    });
    if (sheet.drafts[key]) return omit("unfinished");
    if (!code) return omit("noCode");
    if (!value) return omit("emptied");
    if (sheet.pending[key]?.conflict) return omit("conflict");
    if (/^\s|\s$|[|\r\n]/.test(value) || value.includes(separator))
      return omit("characters");
    return { key, value, text: `${code}${separator}${value}` };
  }
  const nameOfCell = (operand: string): string =>
    inputs.get(operand)?.cell.name ??
    nameOf(catalog, operand.split(".")[0] ?? "");

  const needed = command.smsCodes
    .filter(({ compulsory }) => compulsory)
    .map(({ dataElement, optionId }) => `${dataElement}.${optionId}`);
  const unsent = [...inputs.keys()].filter(
    (operand) => sheet.pending[keyOf(operand)] ?? sheet.drafts[keyOf(operand)],
  );
  if (unsent.length === 0) return refusedPlan("nothingUnsent");
  const compulsory = needed.map(pairOf);
  if (!compulsory.every(isPair))
    return refusedPlan("compulsory", compulsory.filter(isLeftOut));

  const attempt = (operands: string[]): SmsPart[] => {
    const pairs = operands.map(pairOf).filter(isPair);
    const optional = pairs.filter(
      ({ key }) => !compulsory.some((each) => each.key === key),
    );
    const parts = pairs.length > 0 ? split(heading, compulsory, optional) : [];
    return parts.length === 0 && optional.length < pairs.length
      ? split(heading, compulsory, [])
      : parts;
  };
  const wasTexted = (operand: string): boolean =>
    sheet.pending[keyOf(operand)]?.texted ?? false;
  const fresh = attempt(unsent.filter((operand) => !wasTexted(operand)));
  const parts = fresh.length > 0 ? fresh : attempt(unsent.filter(wasTexted));

  const included = new Set(
    parts.flatMap(({ values }) => values.map(({ key }) => key)),
  );
  const leftOut = unsent.flatMap((operand): LeftOut | [] => {
    const pair = pairOf(operand);
    if (isLeftOut(pair)) return pair;
    return included.has(pair.key) || wasTexted(operand)
      ? []
      : { name: nameOfCell(operand), reason: "tooLong" };
  });
  if (parts.length === 0) return refusedPlan("nothingFits", leftOut);

  const completes = completesForm(command, (operand) => {
    const key = keyOf(operand);
    const element = catalog.dataElements.get(splitCellKey(key).element);
    if (isDroppedZero(element, sheet.values[key] ?? null)) return false;
    const pending = sheet.pending[key];
    if (!pending) return key in sheet.values;
    return included.has(key) || !!pending.texted || pending.base !== null;
  });
  const isRepeat = fresh.length === 0;
  return { refusal: null, parts, leftOut, completes, isRepeat };
}

const isPair = (item: Pair | LeftOut): item is Pair => "key" in item;
const isLeftOut = (item: Pair | LeftOut): item is LeftOut => !isPair(item);

import { type Day, isRealDay, makeDay, MONTH_NAMES } from "./days";
import {
  checkValue,
  isIntegerType,
  isNumericType,
  MAX_VALUE_LENGTH,
  type ValueProblem,
  type ValueSpec,
} from "./value-types";

export interface InputSpec extends ValueSpec {
  allowFutureDate?: boolean;
}

/** A clean value, `null` for an empty field, or why the text is neither. */
export type Reading =
  { value: string | null; problem?: never } | { problem: ValueProblem };

type Cleaned = string | { problem: ValueProblem };

/** The zero of each script's digits that a phone keyboard offers. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xde6, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

/** Latin digits and plain signs, without the invisible marks that pasted text carries. */
export function toPlainDigits(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  // A long press on a digit gives a superscript, which is kept: 10² is not 102.
  return text
    .replace(/\P{No}+/gu, (run) => run.normalize("NFKC"))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c\ufeff]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\u060c/g, ",")
    .replace(/[\u0660-\u1819]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((first) => code >= first && code < first + 10);
      return zero === undefined ? character : String(code - zero);
    })
    .trim();
}

/** Digit groups that can be read one way only, each with the mark that splits them. */
const GROUPINGS: [RegExp, RegExp][] = [
  [/^[1-9]\d{0,2}([ '’\u066c]\d{3})+([.,\u066b]\d*)?$/, /[ '’\u066c]/g],
  [/^[1-9]\d{0,2}((,\d{2,3})+,\d{3}|(,\d{2,3})*,\d{3}\.\d*)$/, /,/g],
  [/^[1-9]\d{0,2}((\.\d{3}){2,}|(\.\d{3})+,\d*)$/, /\./g],
];

function cleanNumber(text: string, valueType: string): Cleaned {
  const bare =
    valueType === "PERCENTAGE" ? text.replace(/\s*[%\u066a]$/, "") : text;
  const [, sign, body = ""] = /^([+-]?)\s*(.*)$/.exec(bare) ?? [];
  const mark = GROUPINGS.find(([pattern]) => pattern.test(body))?.[1];
  const integer = isIntegerType(valueType);
  if (
    (integer ? /^[1-9]\d{0,2}[.,]\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/).test(body)
  ) {
    return { problem: "ambiguousNumber" };
  }
  const parts = /^(?=.*\d)(\d*)(?:[.,\u066b](\d*))?$/.exec(
    mark ? body.replace(mark, "") : body,
  );
  if (!parts) return text;
  const whole = parts[1]?.replace(/^0+/, "") || "0";
  const fraction = integer && /^0*$/.test(parts[2] ?? "") ? "" : parts[2];
  const number = fraction ? `${whole}.${fraction}` : whole;
  return sign === "-" && Number(number) !== 0 ? `-${number}` : number;
}

function cleanDate(text: string): Cleaned {
  if (/^\d{4}-\d\d-\d\dT\d\d:/.test(text)) return text.slice(0, 10);
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text
      .toLowerCase()
      .replace(/(\d)(st|nd|rd|th)\b/, "$1")
      .split(/[\s,./-]+/)
      .filter(Boolean);
  const named = parts.findIndex((part) => /^[a-z]{3,}$/.test(part));
  const [first = NaN, second = NaN, third = NaN] = parts.map((part, at) =>
    at === named
      ? MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(part)) + 1
      : Number(part),
  );
  let readings: Day[] = [];
  if (parts[0]?.length === 4 && named !== 0)
    readings = [makeDay(first, second, third)];
  else if (parts[2]?.length === 4) {
    const [dayFirst, monthFirst] = [
      makeDay(third, second, first),
      makeDay(third, first, second),
    ];
    readings = [[monthFirst], [dayFirst]][named] ?? [dayFirst, monthFirst];
  }
  const [day, other] = new Set(
    parts.length === 3 ? readings.filter(isRealDay) : [],
  );
  if (other) return { problem: "ambiguousDate" };
  return day ?? { problem: "notDate" };
}

function cleanTime(text: string): string {
  const parts =
    /^(\d{1,2})(?:\s*[:.h]?\s*(\d\d))?(?::00)?\s*(?:([ap])\.?m\.?)?$/i.exec(
      text,
    );
  if (!parts) return text;
  const [, hours = "", minutes, half] = parts;
  if (half ? Number(hours) > 12 : minutes === undefined) return text;
  const hour = half
    ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0)
    : hours;
  return `${String(hour).padStart(2, "0")}:${minutes ?? "00"}`;
}

function cleanDateTime(text: string): Cleaned {
  const parts = /^(.+?),?[\sT]\s*(\d{1,2}[:.h]\d\d(?:\s*[ap]\.?m\.?)?)$/i.exec(
    text,
  );
  if (!parts) return text.replace(/^(\d{4}-\d\d-\d\d) /, "$1T");
  const day = cleanDate(parts[1] ?? "");
  return typeof day === "string" ? `${day}T${cleanTime(parts[2] ?? "")}` : day;
}

function cleanYesOrNo(text: string): string {
  if (/^(true|t|yes|y|1)$/i.test(text)) return "true";
  return /^(false|f|no|n|0)$/i.test(text) ? "false" : text;
}

/** `[longitude,latitude]`. A bare pair is left alone: people write those in either order. */
function cleanCoordinate(text: string): Cleaned {
  const pair = text.replace(/\s/g, "");
  return pair.split(",").length === 2 ? pair : { problem: "notCoordinate" };
}

const CLEANERS: Record<string, (text: string) => Cleaned> = {
  BOOLEAN: cleanYesOrNo,
  TRUE_ONLY: cleanYesOrNo,
  DATE: cleanDate,
  AGE: cleanDate,
  DATETIME: cleanDateTime,
  TIME: cleanTime,
  COORDINATE: cleanCoordinate,
  PHONE_NUMBER: (text) => text,
};

function clean(text: string, { valueType, codes }: ValueSpec): Cleaned {
  if (codes) return text;
  const trimmed = text.trim();
  if (isNumericType(valueType))
    return cleanNumber(toPlainDigits(trimmed), valueType);
  return CLEANERS[valueType]?.(toPlainDigits(trimmed)) ?? trimmed;
}

/** Reads text as people type it, into the one spelling that the server accepts. */
export function readInput(spec: InputSpec, text: string, today: Day): Reading {
  if (text.length > MAX_VALUE_LENGTH) return { problem: "tooLong" };
  if (toPlainDigits(text.trim()) === "") return { value: null };
  const value = clean(text, spec);
  if (typeof value !== "string") return value;
  const problem = checkValue(spec, value);
  if (problem) return { problem };
  const dated =
    !spec.codes && ["DATE", "AGE", "DATETIME"].includes(spec.valueType);
  return dated && !spec.allowFutureDate && value.slice(0, 10) > today
    ? { problem: "futureDate" }
    : { value };
}

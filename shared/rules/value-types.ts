import topLevelDomains from "tlds";

import { isRealDay } from "./days";

/** Why text is not a value. The app's wording has a sentence for each. */
export type ValueProblem =
  | "notInteger"
  | "integerTooBig"
  | "notPositive"
  | "notNegative"
  | "negative"
  | "notNumber"
  | "notPercentage"
  | "notUnitInterval"
  | "ambiguousNumber"
  | "notYesOrNo"
  | "notYes"
  | "notDate"
  | "ambiguousDate"
  | "futureDate"
  | "notDateTime"
  | "notTime"
  | "notCoordinate"
  | "notPhoneNumber"
  | "notEmail"
  | "notUrl"
  | "notLetter"
  | "notUsername"
  | "notId"
  | "notOption"
  | "tooLong"
  | "badCharacter";

export const MAX_VALUE_LENGTH = 50_000;

type Check = (value: string) => ValueProblem | null;

const unless =
  (problem: ValueProblem, passes: (value: string) => boolean): Check =>
  (value) =>
    passes(value) ? null : problem;

const matching = (problem: ValueProblem, pattern: RegExp): Check =>
  unless(problem, (value) => pattern.test(value));

const integer =
  (problem: ValueProblem, inRange: (number: number) => boolean): Check =>
  (value) => {
    if (!/^(0|-?[1-9]\d*)$/.test(value)) return "notInteger";
    const number = Number(value);
    if (!inRange(number)) return problem;
    return number === (number | 0) ? null : "integerTooBig";
  };

const isDecimal = (value: string): boolean =>
  value.length < 250 && /^-?(0|[1-9]\d*)(\.\d+)?$/.test(value);

const upTo = (problem: ValueProblem, most: number): Check =>
  unless(
    problem,
    (value) => isDecimal(value) && Number(value) >= 0 && Number(value) <= most,
  );

const date = unless(
  "notDate",
  (value) => isRealDay(value.slice(0, 10)) && !/^.{10}[\s\d]/.test(value),
);

const CLOCK = "([01]\\d|2[0-3])(:[0-5]\\d(:[0-5]\\d(\\.\\d{1,9})?)?)?";
const ZONE = "(Z|[+-]\\d\\d:?\\d\\d)";
const TIME_OF_DATE = new RegExp(`^(T${CLOCK}${ZONE}?| ${CLOCK}${ZONE})$`);

function isCoordinate(value: string): boolean {
  const parts = /^\[(.*)\]$/.exec(value)?.[1]?.split(",") ?? [];
  const [longitude = NaN, latitude = NaN] = parts.map((part) =>
    part.trim() ? Number(part) : NaN,
  );
  return Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90;
}

function isHost(host = ""): boolean {
  const labels = host.toLowerCase().split(".");
  return (
    labels.length > 1 &&
    labels.every((label) => /^[^\s@_-]([^\s@_]*[^\s@_-])?$/.test(label)) &&
    topLevelDomains.includes(labels.at(-1) ?? "")
  );
}

function isUrl(value: string): boolean {
  const host = /^(?:https?|ftp):\/\/([^\s/?#:]+)(?::\d+)?(?:[/?#]\S*)?$/i.exec(
    value,
  )?.[1];
  return isHost(host) || /^(\d{1,3}\.){3}\d{1,3}$/.test(host ?? "");
}

const id = matching("notId", /^[A-Za-z][A-Za-z0-9]{10}$/);

/** DHIS2's own test of each type. A type that is not here takes any text. */
const CHECKS: Record<string, Check> = {
  INTEGER: integer("notInteger", () => true),
  INTEGER_POSITIVE: integer("notPositive", (number) => number > 0),
  INTEGER_NEGATIVE: integer("notNegative", (number) => number < 0),
  INTEGER_ZERO_OR_POSITIVE: integer("negative", (number) => number >= 0),
  NUMBER: unless("notNumber", isDecimal),
  PERCENTAGE: upTo("notPercentage", 100),
  UNIT_INTERVAL: upTo("notUnitInterval", 1),
  BOOLEAN: matching("notYesOrNo", /^(true|false)$/i),
  TRUE_ONLY: matching("notYes", /^true$/i),
  DATE: date,
  AGE: date,
  DATETIME: unless(
    "notDateTime",
    (value) =>
      isRealDay(value.slice(0, 10)) && TIME_OF_DATE.test(value.slice(10)),
  ),
  TIME: matching("notTime", /^([01]?\d|2[0-3]):[0-5]\d$/),
  COORDINATE: unless("notCoordinate", isCoordinate),
  PHONE_NUMBER: matching("notPhoneNumber", /^[\d\s+()#./ext-]{6,50}$/),
  EMAIL: unless("notEmail", (value) =>
    isHost(/^[^\s@.,;:<>()]+(?:\.[^\s@.,;:<>()]+)*@([^@]+)$/.exec(value)?.[1]),
  ),
  URL: unless("notUrl", isUrl),
  LETTER: matching("notLetter", /^\p{L}$/u),
  USERNAME: matching(
    "notUsername",
    /^(?=.{4,255}$)[A-Za-z0-9]+([-_.@][A-Za-z0-9]+)*$/,
  ),
  ORGANISATION_UNIT: id,
  FILE_RESOURCE: id,
  IMAGE: id,
};

/** What a value must satisfy. */
export interface ValueSpec {
  valueType: string;
  /** The codes of the element's option set, if it has one. */
  codes?: ReadonlySet<string>;
}

/** The server's verdict on a value exactly as written. Typed text goes through `readInput`. */
export function checkValue(
  { valueType, codes }: ValueSpec,
  value: string,
): ValueProblem | null {
  if (value.length > MAX_VALUE_LENGTH) return "tooLong";
  // PostgreSQL stores neither NUL nor half of a surrogate pair.
  if (/[\0\p{Cs}]/u.test(value)) return "badCharacter";
  if (codes) {
    const chosen = valueType === "MULTI_TEXT" ? value.split(",") : [value];
    return chosen.every((code) => codes.has(code)) ? null : "notOption";
  }
  return CHECKS[valueType]?.(value) ?? null;
}

export const isIntegerType = (valueType: string): boolean =>
  valueType.startsWith("INTEGER");

export const isNumericType = (valueType: string): boolean =>
  isIntegerType(valueType) ||
  ["NUMBER", "PERCENTAGE", "UNIT_INTERVAL"].includes(valueType);

export const isFileType = (valueType: string): boolean =>
  valueType === "FILE_RESOURCE" || valueType === "IMAGE";

/** DHIS2 up to 2.42 stores no such zero, and reads an update to one as a deletion. */
export function isDroppedZero(
  element:
    | { valueType: string; zeroIsSignificant: boolean; aggregationType: string }
    | undefined,
  value: string | null,
): boolean {
  return (
    element !== undefined &&
    value !== null &&
    !element.zeroIsSignificant &&
    !element.aggregationType.startsWith("AVERAGE") &&
    isNumericType(element.valueType) &&
    /^-?0+(\.0+)?$/.test(value)
  );
}

import type { SmsCommand } from "../../models/sms-metadata";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "../catalog";
import { type Day, makeDay, shiftDays, shiftMonths } from "../days";
import {
  type Period,
  periodContaining,
  type PeriodType,
  shiftPeriod,
} from "../periods";

/** Reads a key-value SMS as DHIS2 does, its leniency included. */

export interface SmsReading {
  command: SmsCommand;
  dataSet: PeriodicDataSet;
  period: Period;
  unit: string;
  values: { element: string; combo: string; value: string }[];
}

export type SmsFault =
  "unknownCommand" | "notOneUnit" | "notAssigned" | "noValues" | "compulsory";

export const keywordOf = (text: string): string | undefined =>
  /[A-Za-z]\w+/.exec(text)?.[0];

/** The server takes the first of these, in an order of its own. */
export function commandsMatching(
  catalog: Catalog,
  keyword: string,
): SmsCommand[] {
  return [...catalog.smsCommands.values()].filter(({ name }) =>
    name.toLowerCase().includes(keyword.toLowerCase()),
  );
}

export const separatorOf = ({ separator }: SmsCommand): string =>
  separator?.trim() || "=";

/** `ddMM`, where a day or month too large rolls over. A month still ahead is last year's. */
export function readDay(token: string, today: Day): Day | null {
  const [, date, month] = /^(\d\d)(\d{1,4})/.exec(token) ?? [];
  if (!date || !month) return null;
  const rolled = shiftDays(
    shiftMonths("1970-01-01", Number(month) - 1),
    Number(date) - 1,
  );
  const isAhead = rolled.slice(5, 7) > today.slice(5, 7);
  return shiftDays(
    makeDay(
      Number(today.slice(0, 4)) - Number(isAhead),
      Number(rolled.slice(5, 7)),
      1,
    ),
    Number(rolled.slice(8)) - 1,
  );
}

function readPeriod(
  text: string,
  command: SmsCommand,
  type: PeriodType,
  today: Day,
): Period {
  const day = readDay(text.trim().split(" ")[1] ?? "", today);
  if (day) return periodContaining(type, day);
  return shiftPeriod(
    periodContaining(type, today),
    command.currentPeriodUsedForReporting ? 0 : -1,
  );
}

function readPairs(text: string, separator: string): Map<string, string> {
  const pairs = new Map<string, string>();
  for (const piece of text.split("|")) {
    const [before = "", after = ""] = piece.split(separator);
    const code = before.trim().split(/\s+/).pop();
    if (code && after.trim()) pairs.set(code, after.trim());
  }
  return pairs;
}

/** `units` are the sender's capture units, and `today` is the server's. */
export function readSms(
  catalog: Catalog,
  text: string,
  units: readonly string[],
  today: Day,
): SmsReading | { fault: SmsFault } {
  const keyword = keywordOf(text);
  const [command] = keyword ? commandsMatching(catalog, keyword) : [];
  const dataSet = catalog.dataSets.get(command?.dataset ?? "");
  if (!command || !isPeriodic(dataSet)) return { fault: "unknownCommand" };
  const [unit] = units;
  if (!unit || units.length > 1) return { fault: "notOneUnit" };
  if (!catalog.organisationUnits.get(unit)?.dataSets.includes(dataSet.id))
    return { fault: "notAssigned" };

  const pairs = readPairs(text, separatorOf(command));
  if (
    command.smsCodes.some(
      ({ code, compulsory }) => compulsory && !pairs.has(code),
    )
  )
    return { fault: "compulsory" };
  const values = command.smsCodes.flatMap(({ code, dataElement, optionId }) => {
    const value = pairs.get(code);
    return value && dataElement && optionId
      ? { element: dataElement, combo: optionId, value }
      : [];
  });
  if (values.length === 0) return { fault: "noValues" };
  const period = readPeriod(text, command, dataSet.periodType, today);
  return { command, dataSet, period, unit, values };
}

/** Does the server complete the form after a message? `isHeld` takes `<element>.<combo>`. */
export function completesForm(
  { completenessMethod, smsCodes }: SmsCommand,
  isHeld: (operand: string) => boolean,
): boolean {
  const held = smsCodes.map(({ dataElement, optionId }) =>
    isHeld(`${dataElement}.${optionId}`),
  );
  if (completenessMethod === "ALL_DATAVALUE") return held.every(Boolean);
  return completenessMethod === "AT_LEAST_ONE_DATAVALUE" && held.includes(true);
}

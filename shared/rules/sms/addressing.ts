import type { FormRef } from "../../models/sheet";
import type { SmsCommand } from "../../models/sms-metadata";
import { type Catalog, isPeriodic, type PeriodicDataSet } from "../catalog";
import { type Day, shiftDays } from "../days";
import { type Period, periodContaining, periodOf } from "../periods";
import { commandsMatching, keywordOf, readDay, separatorOf } from "./read";

/** How long a network may hold a message before it delivers it. */
export const SMS_TRAVEL_DAYS = 7;

export type AddressRefusal =
  | "noCommand"
  | "unclearCommand"
  | "severalUnits"
  | "otherUnit"
  | "attribute"
  | "otherPeriod";

export interface SmsAddress {
  command: SmsCommand;
  dataSet: PeriodicDataSet;
  /** `<command> <ddMM>`. */
  heading: string;
}

/** DHIS2 puts the separator into a regular expression, so only one punctuation mark is safe. */
const SAFE_SEPARATOR = /^[!#$%&*+,.:;<=>?@~-]$/;

/** The `ddMM` that the server reads as this period, however late the message comes. */
function periodToken(period: Period, today: Day): string | null {
  const latest = period.end < today ? period.end : today;
  // The server reads 29 February as 1 March.
  const day = latest.endsWith("-02-29") ? shiftDays(latest, -1) : latest;
  const token = day.slice(8) + day.slice(5, 7);
  const landsRight = (arrival: Day): boolean => {
    const read = readDay(token, arrival);
    return !!read && periodContaining(period.type, read).id === period.id;
  };
  return [today, shiftDays(today, SMS_TRAVEL_DAYS)].every(landsRight)
    ? token
    : null;
}

/** How a message has to begin for the server to file it under this form, if any can. */
export function addressForm(
  catalog: Catalog,
  form: FormRef,
  units: readonly string[],
  today: Day,
): SmsAddress | { refusal: AddressRefusal } {
  const dataSet = catalog.dataSets.get(form.dataSet);
  const commands = [...catalog.smsCommands.values()].filter(
    ({ dataset }) => dataset === form.dataSet,
  );
  if (!isPeriodic(dataSet) || commands.length === 0)
    return { refusal: "noCommand" };
  const command = commands.find((each) => {
    const keyword = keywordOf(each.name);
    return (
      keyword &&
      commandsMatching(catalog, keyword).length === 1 &&
      SAFE_SEPARATOR.test(separatorOf(each))
    );
  });
  if (!command) return { refusal: "unclearCommand" };
  if (units.length > 1) return { refusal: "severalUnits" };
  if (units[0] !== form.unit) return { refusal: "otherUnit" };
  if (!catalog.categoryCombos.get(dataSet.categoryCombo)?.isDefault)
    return { refusal: "attribute" };
  const token = periodToken(periodOf(form.period), today);
  if (!token) return { refusal: "otherPeriod" };
  return { command, dataSet, heading: `${keywordOf(command.name)} ${token}` };
}

import {
  completesForm,
  readSms,
  type SmsFault,
  type SmsReading,
} from "@shared/rules/sms/read";
import { unique } from "@shared/rules/collections";

import { findValues } from "../storage/values";
import { type Caller, callerFor } from "./access";
import { type Backend, todayOf } from "./backend";
import { importValues } from "./import-values";
import type { Registry } from "./metadata/registry";
import { Refusal } from "./refusal";
import { importRegistrations } from "./registrations";

const FAULTS: Record<SmsFault, string> = {
  unknownCommand: "The message names no known command",
  notOneUnit: "The sender must have exactly one organisation unit",
  notAssigned: "The command's data set is not assigned to the sender's unit",
  noValues: "The message holds no value with a known code",
  compulsory: "The message lacks a compulsory code",
};

export interface SmsReceipt {
  accepted: number;
  /** Why the rest, or the completion, was not stored. */
  problems: string[];
}

function senderOf(registry: Registry, originator: string): Caller {
  const [user, other] = [...registry.users.values()].filter(
    ({ phoneNumber, disabled }) => phoneNumber === originator && !disabled,
  );
  if (!user)
    throw new Refusal(
      409,
      "User's phone number is not registered in the system",
    );
  if (other) throw new Refusal(409, "Several users have this phone number");
  return callerFor(registry, user);
}

async function completeIfDue(
  backend: Backend,
  sender: Caller,
  { command, dataSet, period, unit }: SmsReading,
): Promise<string[]> {
  const held = await findValues(backend.db, {
    units: [unit],
    periods: [period.id],
    elements: unique(command.smsCodes.map(({ dataElement }) => dataElement)),
  });
  const operands = new Set(
    held.map(({ element, combo }) => `${element}.${combo}`),
  );
  if (!completesForm(command, (operand) => operands.has(operand))) return [];
  const { conflicts } = await importRegistrations(backend, sender, [
    {
      dataSet: dataSet.id,
      period: period.id,
      organisationUnit: unit,
      completed: true,
    },
  ]);
  return conflicts.map(({ value }) => value);
}

/** Stores one message's values in its sender's name, under the same checks as an upload. */
export async function receiveSms(
  backend: Backend,
  originator: string,
  text: string,
): Promise<SmsReceipt> {
  const registry = await backend.registry();
  const sender = senderOf(registry, originator);
  const reading = readSms(
    registry.catalog,
    text,
    sender.user.units,
    todayOf(backend),
  );
  if ("fault" in reading)
    return { accepted: 0, problems: [FAULTS[reading.fault]] };

  const summary = await importValues(backend, sender, {
    dataSet: reading.dataSet.id,
    period: reading.period.id,
    orgUnit: reading.unit,
    dataValues: reading.values.map(({ element, combo, value }) => ({
      dataElement: element,
      categoryOptionCombo: combo,
      value,
    })),
  });
  const problems = summary.conflicts.map(({ value }) => value);
  const accepted =
    summary.status === "ERROR"
      ? 0
      : reading.values.length - summary.rejectedIndexes.length;
  if (accepted > 0)
    problems.push(...(await completeIfDue(backend, sender, reading)));
  return { accepted, problems };
}

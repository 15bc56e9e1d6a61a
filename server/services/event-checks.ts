import type { Program, ProgramStage } from "@shared/models/program-metadata";
import type { EventUpload } from "@shared/models/tracker";
import { fieldOf, hasAuthority } from "@shared/rules/catalog";
import { appliesTo, optionCombosOf } from "@shared/rules/combos";
import { type Day, isRealDay, shiftDays } from "@shared/rules/days";
import { isPeriodType, periodContaining } from "@shared/rules/periods";
import { checkValue } from "@shared/rules/value-types";

import type { EventRow } from "../storage/events";
import type { Caller } from "./access";

export type Fault = [code: string, message: string];

/** An element that the upload leaves out keeps its stored answer. */
export function mergedValues(
  { dataValues }: EventUpload,
  stored?: EventRow,
): Record<string, string> {
  const values = new Map(Object.entries(stored?.values ?? {}));
  for (const { dataElement, value } of dataValues) {
    if (value) values.set(dataElement, value);
    else values.delete(dataElement);
  }
  return Object.fromEntries(values);
}

export function attributeOf(
  { registry: { catalog } }: Caller,
  event: EventUpload,
): string {
  const combo = catalog.categoryCombos.get(
    catalog.programs.get(event.program)?.categoryCombo ?? "",
  );
  return (
    event.attributeOptionCombo ||
    (combo?.isDefault && combo.categoryOptionCombos[0]?.id) ||
    ""
  );
}

export function accessFault(
  caller: Caller,
  program: string,
  unit: string,
): Fault | null {
  const user = `User \`${caller.user.username}\``;
  if (!caller.units.has(unit))
    return ["E1000", `${user} may not record events at \`${unit}\`.`];
  if (!caller.programs.has(program))
    return ["E1091", `${user} may not record events of \`${program}\`.`];
  return null;
}

function answerFault(
  { registry: { catalog } }: Caller,
  stage: ProgramStage,
  event: EventUpload,
  stored?: EventRow,
): Fault | null {
  const entries = stage.programStageDataElements;
  for (const { dataElement: id, value } of event.dataValues) {
    if (!value) continue;
    const element = catalog.dataElements.get(id);
    if (!element || !entries.some(({ dataElement }) => dataElement === id))
      return ["E1305", `\`${id}\` is not a field of \`${stage.id}\`.`];
    const field = fieldOf(catalog, element);
    if (!checkValue(field, value)) continue;
    return field.codes
      ? ["E1125", `The answer to \`${id}\` is not one of its options.`]
      : [
          "E1302",
          `The answer to \`${id}\` is not a valid ${element.valueType}.`,
        ];
  }
  if (event.status === "ACTIVE" && stage.validationStrategy === "ON_COMPLETE")
    return null;
  const values = mergedValues(event, stored);
  const missing = entries.find(
    ({ compulsory, dataElement }) => compulsory && !values[dataElement],
  )?.dataElement;
  if (!missing) return null;
  const isCleared = event.dataValues.some(
    ({ dataElement }) => dataElement === missing,
  );
  return [
    isCleared ? "E1076" : "E1303",
    `\`${missing}\` is compulsory and has no answer.`,
  ];
}

function expiryFault(
  program: Program,
  date: Day,
  today: Day,
  stored?: EventRow,
): Fault | null {
  const {
    expiryDays,
    expiryPeriodType: type = "",
    completeEventsExpiryDays: days,
  } = program;
  if (
    expiryDays > 0 &&
    isPeriodType(type) &&
    shiftDays(periodContaining(type, date).end, expiryDays) < today
  )
    return ["E1047", "The event's period is locked."];
  const completed = stored?.completedAt?.toISOString().slice(0, 10);
  return days > 0 && completed && shiftDays(completed, days) < today
    ? ["E1043", "The event was completed too long ago to be changed."]
    : null;
}

/** The first reason to refuse an event, with the code that DHIS2 gives it. */
export function eventFault(
  caller: Caller,
  event: EventUpload,
  today: Day,
  stored?: EventRow,
): Fault | null {
  const { catalog } = caller.registry;
  const program = catalog.programs.get(event.program);
  const stage = program?.programStages.find(
    ({ id }) => id === event.programStage,
  );
  const unit = catalog.organisationUnits.get(event.orgUnit);
  if (!program) return ["E1010", `There is no program \`${event.program}\`.`];
  if (!stage)
    return ["E1013", `The program has no stage \`${event.programStage}\`.`];
  if (!unit) return ["E1011", `There is no unit \`${event.orgUnit}\`.`];
  const denied =
    accessFault(caller, program.id, unit.id) ??
    (stored && accessFault(caller, stored.program, stored.unit));
  if (denied) return denied;
  if (stored?.deleted)
    return ["E1082", "The event was deleted and cannot be changed."];
  if (stored && stored.stage !== stage.id)
    return ["E1128", "An event cannot move to another program stage."];
  if (!unit.programs.includes(program.id))
    return ["E1029", `\`${unit.id}\` does not report \`${program.id}\`.`];
  if (!isRealDay(event.occurredAt))
    return ["E1031", "The event date is not a day of the calendar."];
  if (
    stored?.status === "COMPLETED" &&
    event.status === "ACTIVE" &&
    !hasAuthority(caller.user, "F_UNCOMPLETE_EVENT")
  )
    return [
      "E1083",
      `User \`${caller.user.username}\` may not reopen completed events.`,
    ];
  if (event.geometry && stage.featureType === "NONE")
    return ["E1012", "Events of this stage have no geometry."];

  const id = attributeOf(caller, event);
  if (!id) return ["E1055", "The program needs an attribute option combo."];
  const combo = catalog.categoryCombos.get(program.categoryCombo);
  const attribute =
    combo && optionCombosOf(combo).find((each) => each.id === id);
  if (!attribute)
    return [
      "E1054",
      `\`${id}\` is not an attribute option combo of the program.`,
    ];
  if (
    !appliesTo(attribute, unit, {
      start: event.occurredAt,
      end: event.occurredAt,
    })
  )
    return ["E1057", `\`${id}\` does not apply at this unit on this date.`];
  const expired = hasAuthority(caller.user, "F_EDIT_EXPIRED")
    ? null
    : expiryFault(program, event.occurredAt, today, stored);
  return expired ?? answerFault(caller, stage, event, stored);
}

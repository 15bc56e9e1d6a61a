import * as loaded from "@dhis2/rule-engine";
import { Instant } from "@js-joda/core";

import type * as Api from "../../../node_modules/@dhis2/rule-engine/rule-engine";
import type { EventRecord } from "../../models/event";
import type {
  ProgramRule,
  ProgramRuleVariable,
} from "../../models/program-metadata";
import { dayToDate } from "../days";
import { isIntegerType, isNumericType } from "../value-types";
import type { EventForm } from "./event-form";
import {
  noEffects,
  type ProgramRules,
  type RuleEffects,
  type RuleMessage,
} from "./rule-effects";

/** The only module that knows @dhis2/rule-engine. Its CommonJS build nests what its ES build exports flat. */
const nested = loaded.org?.hisp.dhis.rules;
const api: typeof Api = nested
  ? { ...nested, ...nested.models, ...nested.api }
  : loaded;

/** The package declares two classes of this name; this is the one that it exports. */
const DataItem = api.DataItemJs as unknown as new (
  name: string,
  type: Api.ItemValueType,
) => Api.DataItemJs;

type Action = ProgramRule["programRuleActions"][number];

const MESSAGES: Record<string, RuleMessage["kind"]> = {
  SHOWERROR: "error",
  ERRORONCOMPLETE: "error",
  SHOWWARNING: "warning",
  WARNINGONCOMPLETE: "warning",
  DISPLAYTEXT: "info",
  DISPLAYKEYVALUEPAIR: "info",
};

function typeOf(
  { catalog }: EventForm,
  variable: ProgramRuleVariable,
): "NUMERIC" | "BOOLEAN" | "DATE" | "TEXT" {
  const type =
    catalog.dataElements.get(variable.dataElement ?? "")?.valueType ??
    variable.valueType ??
    "TEXT";
  if (isNumericType(type)) return "NUMERIC";
  if (type === "BOOLEAN" || type === "TRUE_ONLY") return "BOOLEAN";
  return ["DATE", "AGE", "DATETIME"].includes(type) ? "DATE" : "TEXT";
}

function toVariable(
  form: EventForm,
  variable: ProgramRuleVariable,
): Api.RuleVariableJs {
  const options = variable.useCodeForOptionSet
    ? []
    : (form.fields.get(variable.dataElement ?? "")?.options ?? []);
  return new api.RuleVariableJs(
    api.RuleVariableType.values().find(
      ({ name }) => name === variable.programRuleVariableSourceType,
    ) ?? api.RuleVariableType.CALCULATED_VALUE,
    variable.name,
    options.length === 0,
    options.map(({ displayName, code }) => new api.Option(displayName, code)),
    variable.dataElement ?? "",
    api.RuleValueType[typeOf(form, variable)],
    variable.programStage ?? null,
  );
}

function toRule(rule: ProgramRule): Api.RuleJs {
  const actions = rule.programRuleActions.map((action, at) => {
    const values = new Map([["at", String(at)]]);
    if (action.dataElement) values.set("field", action.dataElement);
    else if (action.content) values.set("content", action.content);
    return new api.RuleActionJs(
      action.data || null,
      action.programRuleActionType,
      values,
    );
  });
  return new api.RuleJs(
    rule.condition,
    actions,
    rule.id,
    rule.displayName,
    rule.programStage ?? null,
    rule.priority ?? null,
  );
}

function toEvent(
  { catalog, stage }: EventForm,
  event: EventRecord,
): Api.RuleEventJs {
  // The engine reads instants in the device's zone, so midnight in UTC could lose a day.
  const noon = Instant.ofEpochMilli(dayToDate(event.date).getTime());
  return new api.RuleEventJs(
    event.id,
    stage.id,
    stage.displayName,
    api.RuleEventStatus[event.status],
    noon,
    noon,
    null,
    null,
    event.unit,
    catalog.organisationUnits.get(event.unit)?.code ?? null,
    Object.entries(event.values).map(
      ([id, value]) => new api.RuleDataValue(id, value),
    ),
  );
}

function record(
  form: EventForm,
  effects: RuleEffects,
  action: Action,
  data: string,
): void {
  const type = action.programRuleActionType;
  const field = form.fields.get(action.dataElement ?? "");
  const kind = MESSAGES[type];
  if (kind) {
    const text = [action.displayContent ?? action.content, data]
      .filter(Boolean)
      .join(" ");
    effects.messages.push({
      field: field?.id,
      text,
      kind,
      onComplete: type.endsWith("ONCOMPLETE"),
    });
  }
  if (type === "HIDESECTION") {
    const page = form.pages.find(
      ({ section }) => section && section === action.programStageSection,
    );
    for (const { id } of page?.fields ?? []) effects.hidden.add(id);
  }
  if (!field) return;
  if (type === "HIDEFIELD") effects.hidden.add(field.id);
  if (type === "SETMANDATORYFIELD") effects.mandatory.add(field.id);
  if (type === "ASSIGN")
    effects.assigned.set(
      field.id,
      isIntegerType(field.valueType) ? data.replace(/\.0$/, "") : data,
    );
  if (type.includes("OPTION")) {
    const named = new Set(
      form.catalog.optionGroups.get(action.optionGroup ?? "")?.options ?? [
        action.option,
      ],
    );
    const codes = effects.hiddenOptions.get(field.id) ?? new Set<string>();
    for (const { id, code } of field.options ?? [])
      if (named.has(id) !== (type === "SHOWOPTIONGROUP")) codes.add(code);
    effects.hiddenOptions.set(field.id, codes);
  }
}

export function compileRules(form: EventForm): ProgramRules {
  const { catalog, program, stage } = form;
  const engine = new api.RuleEngineJs();
  const variables = [...catalog.programRuleVariables.values()].filter(
    (each) => each.program === program.id,
  );
  const constants = new Map(
    [...catalog.constants.values()].map(({ id, value }) => [id, String(value)]),
  );
  const items = new Map<string, Api.DataItemJs>();
  for (const id of constants.keys())
    items.set(id, new DataItem(id, api.ItemValueType.NUMBER));
  for (const variable of variables) {
    const type = typeOf(form, variable);
    items.set(
      variable.name,
      new DataItem(
        variable.name,
        api.ItemValueType[type === "NUMERIC" ? "NUMBER" : type],
      ),
    );
  }
  const canRun = ({ condition, programRuleActions }: ProgramRule): boolean =>
    engine.validate(condition, items).valid &&
    programRuleActions.every(
      ({ data }) =>
        !data || engine.validateDataFieldExpression(data, items).valid,
    );
  const rules = [...catalog.programRules.values()].filter(
    (rule) =>
      rule.program === program.id &&
      (rule.programStage ?? stage.id) === stage.id,
  );
  const runnable = new Set(rules.filter(canRun));
  const context = new api.RuleEngineContextJs(
    [...runnable].map(toRule),
    variables.map((each) => toVariable(form, each)),
    new Map(),
    constants,
  );
  return {
    broken: rules
      .filter((rule) => !runnable.has(rule))
      .map((rule) => rule.displayName),
    run(event) {
      const effects = noEffects();
      for (const { ruleId, ruleAction, data } of engine.evaluateEvent(
        toEvent(form, event),
        null,
        [],
        context,
      )) {
        const action =
          catalog.programRules.get(ruleId)?.programRuleActions[
            Number(ruleAction.values.get("at"))
          ];
        if (action) record(form, effects, action, data ?? "");
      }
      // The server wants a compulsory answer whatever the rules hide.
      for (const { id, compulsory } of form.fields.values())
        if (compulsory) effects.hidden.delete(id);
      return effects;
    },
  };
}

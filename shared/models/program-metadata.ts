import { z } from "zod";

import { count, flag, named, ref, refs, writable } from "./wire";

const programStage = z.object({
  ...named,
  displayExecutionDateLabel: z.string().optional(),
  featureType: z.string().default("NONE"),
  validationStrategy: z.string().default("ON_COMPLETE"),
  blockEntryForm: flag,
  programStageSections: z
    .array(z.object({ ...named, sortOrder: count, dataElements: refs }))
    .default([]),
  programStageDataElements: z
    .array(
      z.object({
        sortOrder: count,
        compulsory: flag,
        allowFutureDate: flag,
        displayInReports: flag,
        dataElement: ref,
      }),
    )
    .default([]),
});

const programs = {
  fields:
    "id,displayName,access[data[write]],categoryCombo[id],expiryDays,expiryPeriodType,completeEventsExpiryDays,programStages[id,displayName,displayExecutionDateLabel,featureType,validationStrategy,blockEntryForm,programStageSections[id,displayName,sortOrder,dataElements[id]],programStageDataElements[sortOrder,compulsory,allowFutureDate,displayInReports,dataElement[id]]]",
  schema: z.object({
    ...named,
    access: writable,
    categoryCombo: ref,
    expiryDays: count,
    expiryPeriodType: z.string().optional(),
    completeEventsExpiryDays: count,
    programStages: z.array(programStage).default([]),
  }),
};

const programRules = {
  fields:
    "id,displayName,condition,priority,program[id],programStage[id],programRuleActions[programRuleActionType,data,content,displayContent,dataElement[id],programStageSection[id],option[id],optionGroup[id]]",
  schema: z.object({
    ...named,
    condition: z.string().default(""),
    priority: z.number().optional(),
    program: ref,
    programStage: ref.optional(),
    programRuleActions: z
      .array(
        z.object({
          programRuleActionType: z.string().default(""),
          data: z.string().optional(),
          content: z.string().optional(),
          displayContent: z.string().optional(),
          dataElement: ref.optional(),
          programStageSection: ref.optional(),
          option: ref.optional(),
          optionGroup: ref.optional(),
        }),
      )
      .default([]),
  }),
};

const programRuleVariables = {
  fields:
    "id,name,programRuleVariableSourceType,valueType,useCodeForOptionSet,program[id],programStage[id],dataElement[id]",
  schema: z.object({
    id: z.string(),
    name: z.string(),
    programRuleVariableSourceType: z.string(),
    valueType: z.string().optional(),
    useCodeForOptionSet: flag,
    program: ref,
    programStage: ref.optional(),
    dataElement: ref.optional(),
  }),
};

const optionGroups = {
  fields: "id,options[id]",
  schema: z.object({ id: z.string(), options: refs }),
};

export const PROGRAM_KINDS = {
  programs,
  programRules,
  programRuleVariables,
  optionGroups,
};

export type Program = z.output<typeof programs.schema>;
export type ProgramStage = z.output<typeof programStage>;
export type ProgramRule = z.output<typeof programRules.schema>;
export type ProgramRuleVariable = z.output<typeof programRuleVariables.schema>;

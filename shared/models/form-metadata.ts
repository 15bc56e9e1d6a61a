import { z } from "zod";

import { count, day, flag, named, ref, refs, writable } from "./wire";

const operand = z.object({
  dataElement: ref,
  categoryOptionCombo: ref.optional(),
});

const dataSets = {
  fields:
    "id,displayName,periodType,formType,expiryDays,timelyDays,openFuturePeriods,openPeriodsAfterCoEndDate,validCompleteOnly,compulsoryFieldsCompleteOnly,access[data[write]],categoryCombo[id],dataSetElements[dataElement[id],categoryCombo[id]],compulsoryDataElementOperands[dataElement[id],categoryOptionCombo[id]],dataInputPeriods[period,openingDate,closingDate]",
  schema: z.object({
    ...named,
    periodType: z.string(),
    formType: z.string().default("DEFAULT"),
    expiryDays: count,
    timelyDays: count,
    openFuturePeriods: count,
    openPeriodsAfterCoEndDate: count,
    validCompleteOnly: flag,
    compulsoryFieldsCompleteOnly: flag,
    access: writable,
    categoryCombo: ref,
    dataSetElements: z
      .array(z.object({ dataElement: ref, categoryCombo: ref.optional() }))
      .default([]),
    compulsoryDataElementOperands: z.array(operand).default([]),
    dataInputPeriods: z
      .array(
        z.object({
          period: ref,
          openingDate: day.optional(),
          closingDate: day.optional(),
        }),
      )
      .default([]),
  }),
};

const sections = {
  fields:
    "id,displayName,sortOrder,dataSet[id],dataElements[id],greyedFields[dataElement[id],categoryOptionCombo[id]]",
  schema: z.object({
    ...named,
    sortOrder: count,
    dataSet: ref,
    dataElements: refs,
    greyedFields: z.array(operand).default([]),
  }),
};

const dataElements = {
  fields:
    "id,displayName,displayShortName,displayFormName,displayDescription,valueType,zeroIsSignificant,aggregationType,categoryCombo[id],optionSet[id]",
  schema: z.object({
    ...named,
    displayShortName: z.string().optional(),
    displayFormName: z.string().optional(),
    displayDescription: z.string().optional(),
    valueType: z.string(),
    zeroIsSignificant: flag,
    aggregationType: z.string().default("SUM"),
    categoryCombo: ref,
    optionSet: ref.optional(),
  }),
};

const categoryOption = z.object({
  ...named,
  startDate: day.optional(),
  endDate: day.optional(),
  access: writable,
  organisationUnits: refs,
});

const categoryCombos = {
  fields:
    "id,displayName,isDefault,categories[id,displayName,categoryOptions[id,displayName,startDate,endDate,access[data[write]],organisationUnits[id]]],categoryOptionCombos[id,displayName,categoryOptions[id]]",
  schema: z.object({
    ...named,
    isDefault: flag,
    categories: z
      .array(
        z.object({
          ...named,
          categoryOptions: z.array(categoryOption).default([]),
        }),
      )
      .default([]),
    categoryOptionCombos: z
      .array(z.object({ ...named, categoryOptions: refs }))
      .default([]),
  }),
};

const optionSets = {
  fields: "id,options[id,displayName,code]",
  schema: z.object({
    id: z.string(),
    // DHIS2 leaves a null in the list for each gap in the options' sort order.
    options: z
      .array(z.object({ ...named, code: z.string() }).nullable())
      .default([])
      .transform((options) => options.filter((option) => option !== null)),
  }),
};

const organisationUnits = {
  fields:
    "id,displayName,code,path,openingDate,closedDate,dataSets[id],programs[id]",
  schema: z.object({
    ...named,
    code: z.string().optional(),
    /** `/root/…/id`; the unit's parent and level follow from it. */
    path: z.string(),
    openingDate: day.optional(),
    closedDate: day.optional(),
    dataSets: refs,
    programs: refs,
  }),
};

const ruleSide = z.object({
  expression: z.string().default(""),
  missingValueStrategy: z.string().default("SKIP_IF_ALL_VALUES_MISSING"),
});

const validationRules = {
  fields:
    "id,displayName,displayInstruction,operator,periodType,skipFormValidation,organisationUnitLevels,leftSide[expression,missingValueStrategy],rightSide[expression,missingValueStrategy]",
  schema: z.object({
    ...named,
    displayInstruction: z.string().optional(),
    operator: z.string(),
    periodType: z.string().optional(),
    skipFormValidation: flag,
    organisationUnitLevels: z.array(z.number()).default([]),
    leftSide: ruleSide,
    rightSide: ruleSide,
  }),
};

const constants = {
  fields: "id,value",
  schema: z.object({ id: z.string(), value: count }),
};

export const FORM_KINDS = {
  dataSets,
  sections,
  dataElements,
  categoryCombos,
  optionSets,
  organisationUnits,
  validationRules,
  constants,
};

export type DataSet = z.output<typeof dataSets.schema>;
export type Section = z.output<typeof sections.schema>;
export type DataElement = z.output<typeof dataElements.schema>;
export type CategoryCombo = z.output<typeof categoryCombos.schema>;
export type CategoryOption = z.output<typeof categoryOption>;
export type OptionSet = z.output<typeof optionSets.schema>;
export type Option = OptionSet["options"][number];
export type OrgUnit = z.output<typeof organisationUnits.schema>;
export type ValidationRule = z.output<typeof validationRules.schema>;

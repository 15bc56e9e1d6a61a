import { z } from "zod";

import { day } from "./wire";

const optionalText = z.string().nullish();

/** People's files hold numbers and booleans where DHIS2 writes strings. */
const scalarText = z.union([
  z.string(),
  z.number().transform(String),
  z.boolean().transform(String),
]);

const placement = {
  period: scalarText.nullish(),
  orgUnit: optionalText,
  attributeOptionCombo: optionalText,
};

const dataValue = z.object({
  ...placement,
  dataElement: z.string(),
  categoryOptionCombo: optionalText,
  value: scalarText.nullish(),
  comment: optionalText,
  followup: z.boolean().nullish(),
  deleted: z.boolean().nullish(),
  storedBy: optionalText,
  lastUpdated: optionalText,
});

/** The body of `/api/dataValueSets`, both ways. A row's placement defaults to the set's. */
export const dataValueSetSchema = z.object({
  ...placement,
  dataSet: optionalText,
  dataValues: z.array(dataValue),
});

export type DataValueSet = z.output<typeof dataValueSetSchema>;
export type DataValueRow = z.output<typeof dataValue>;

export const registrationSchema = z.object({
  dataSet: z.string(),
  period: scalarText,
  organisationUnit: z.string(),
  attributeOptionCombo: optionalText,
  completed: z.boolean().default(true),
  date: day.nullish(),
  storedBy: optionalText,
});

export type Registration = z.output<typeof registrationSchema>;

const conflict = z.object({
  value: z.string().default(""),
  errorCode: z.string().optional(),
  object: optionalText,
  indexes: z.array(z.number()).default([]),
});

export type ImportConflict = z.output<typeof conflict>;

export const importSummarySchema = z.object({
  status: z.string(),
  description: optionalText,
  importOptions: z.object({ dryRun: z.boolean().optional() }).nullish(),
  importCount: z.object({
    imported: z.number(),
    updated: z.number(),
    ignored: z.number(),
    deleted: z.number(),
  }),
  conflicts: z.array(conflict).default([]),
  rejectedIndexes: z.array(z.number()).default([]),
});

export type ImportSummary = z.output<typeof importSummarySchema>;

/** Only DHIS2 2.42 and earlier write this, and there a value in no count was a no-op. */
export const IMPORT_FINISHED = "Import process completed successfully";

/** DHIS2's answer to a request that it refuses outright. */
export const webMessageSchema = z.object({
  message: z.string(),
  errorCode: z.string().optional(),
});

import { z } from "zod";

import { day } from "@shared/models/wire";
import { isRealDay } from "@shared/rules/days";

/** Schemas for query parameters. */

export const repeated = z
  .union([z.string().transform((one) => [one]), z.array(z.string())])
  .default([]);

/** Repeated, or joined by commas. */
export const idList = repeated.transform((values) =>
  values.flatMap((value) => value.split(",")),
);

export const toggle = z.stringbool().default(false);

export const realDay = day.refine(isRealDay, "is not a day of the calendar");

/** A date or timestamp, in UTC unless it names an offset. */
export const instant = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d/, "must start with yyyy-MM-dd")
  .transform((text) => new Date(/T[\d:.]+$/.test(text) ? `${text}Z` : text))
  .pipe(z.date("is not a date or timestamp"));

export const dataQuery = z.object({
  dataSet: idList,
  orgUnit: idList,
  children: toggle,
  period: idList,
  startDate: realDay.optional(),
  endDate: realDay.optional(),
});

export const importOptions = z.object({
  dryRun: toggle,
  atomic: toggle,
  importStrategy: z.enum(["CREATE_AND_UPDATE", "NEW_AND_UPDATES"]).optional(),
});

import { z } from "zod";

import { day, uid } from "./wire";

/** An event as DHIS2's tracker API takes it. A `null` value clears an answer. */
export const eventUploadSchema = z.object({
  event: uid,
  program: z.string(),
  programStage: z.string(),
  orgUnit: z.string(),
  attributeOptionCombo: z.string().nullish(),
  occurredAt: day,
  status: z.enum(["ACTIVE", "COMPLETED"]).default("ACTIVE"),
  completedAt: z.string().nullish(),
  geometry: z.unknown().optional(),
  dataValues: z
    .array(z.object({ dataElement: z.string(), value: z.string().nullish() }))
    .default([]),
});

export type EventUpload = z.output<typeof eventUploadSchema>;

/** An event as it is listed. Its timestamps are the server's wall clock, with no zone. */
export const listedEventSchema = eventUploadSchema.extend({
  occurredAt: day.nullish(),
  status: z.string().default("ACTIVE"),
  completedBy: z.string().nullish(),
  updatedAt: z.string().nullish(),
  updatedBy: z.object({ username: z.string().nullish() }).nullish(),
  deleted: z.boolean().default(false),
});

export type ListedEvent = z.output<typeof listedEventSchema>;

const errorReport = z.object({
  uid: z.string(),
  errorCode: z.string(),
  message: z.string(),
  trackerType: z.string().optional(),
});

export type TrackerError = z.output<typeof errorReport>;

export const trackerReportSchema = z.object({
  status: z.string(),
  stats: z.looseObject({ ignored: z.number() }),
  validationReport: z
    .object({ errorReports: z.array(errorReport).default([]) })
    .optional(),
  bundleReport: z
    .object({
      typeReportMap: z.object({
        EVENT: z
          .object({
            objectReports: z.array(z.object({ uid: z.string() })).default([]),
          })
          .optional(),
      }),
    })
    .optional(),
});

export type TrackerReport = z.output<typeof trackerReportSchema>;

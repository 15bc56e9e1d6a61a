import { z } from "zod";

import { CHART_KINDS } from "./chart-metadata";
import { FORM_KINDS } from "./form-metadata";
import { PROGRAM_KINDS } from "./program-metadata";
import { REPORT_KINDS } from "./report-metadata";
import { SMS_KINDS } from "./sms-metadata";
import { named, refs } from "./wire";

/** Every kind of metadata, by its name in the API. The app and the backend both read by it. */
export const METADATA_KINDS = {
  ...FORM_KINDS,
  ...PROGRAM_KINDS,
  ...CHART_KINDS,
  ...REPORT_KINDS,
  ...SMS_KINDS,
};

export type KindName = keyof typeof METADATA_KINDS;
export type ItemOf<Kind extends KindName> = z.output<
  (typeof METADATA_KINDS)[Kind]["schema"]
>;
export type Metadata = { [Kind in KindName]: ItemOf<Kind>[] };

export const PROFILE_FIELDS =
  "id,username,displayName,organisationUnits[id],authorities";

export const profileSchema = z.object({
  ...named,
  username: z.string(),
  organisationUnits: refs,
  authorities: z.array(z.string()).default([]),
});

export type Profile = z.output<typeof profileSchema>;

export const SYSTEM_FIELDS = "version,calendar,serverDate,serverTimeZoneId";

export const systemSchema = z.object({
  version: z.string().default(""),
  calendar: z.string().default("iso8601"),
  /** The server's wall clock, with no zone. */
  serverDate: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d/),
  serverTimeZoneId: z.string().default("UTC"),
});

export type SystemInfo = z.output<typeof systemSchema>;

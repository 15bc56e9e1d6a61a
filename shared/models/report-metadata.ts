import { z } from "zod";

import { named } from "./wire";

const reports = {
  fields: "id,displayName,designContent",
  schema: z.object({ ...named, designContent: z.string().default("") }),
};

export const REPORT_KINDS = { reports };

export type Report = z.output<typeof reports.schema>;

import { z } from "zod";

import { flag, ref } from "./wire";

const smsCommands = {
  fields:
    "id,name,separator,completenessMethod,currentPeriodUsedForReporting,dataset[id],smsCodes[code,compulsory,dataElement[id],optionId[id]]",
  schema: z.object({
    id: z.string(),
    name: z.string(),
    separator: z.string().optional(),
    completenessMethod: z.string().default("AT_LEAST_ONE_DATAVALUE"),
    currentPeriodUsedForReporting: flag,
    dataset: ref.optional(),
    smsCodes: z
      .array(
        z.object({
          code: z.string().default(""),
          compulsory: flag,
          dataElement: ref.optional(),
          // Old servers give a database row number here, which names no combo that we know.
          optionId: z
            .union([ref, z.number().transform(() => undefined)])
            .optional(),
        }),
      )
      .default([]),
  }),
};

export const SMS_KINDS = { smsCommands };

export type SmsCommand = z.output<typeof smsCommands.schema>;

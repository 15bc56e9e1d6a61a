import type { z } from "zod";

import { describeFault } from "@shared/models/wire";

/** A request that is refused whole. It reaches the client as a DHIS2 web message. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly errorCode?: string,
  ) {
    super(message);
  }
}

/** Refuses input that does not fit with a 400 that names the first fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(400, describeFault(parsed.error));
  return parsed.data;
}

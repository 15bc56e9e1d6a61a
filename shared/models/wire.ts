import { z } from "zod";

/** Building blocks for reading DHIS2's JSON into the flat shapes that the rules use. */

export const uid = z
  .string()
  .regex(
    /^[A-Za-z][A-Za-z0-9]{10}$/,
    "must be a letter and 10 letters or digits",
  );

/** `{"id": "x"}` as `"x"`. */
export const ref = z.object({ id: z.string() }).transform(({ id }) => id);

export const refs = z.array(ref).default([]);

export const flag = z.boolean().default(false);

export const count = z.number().default(0);

/** A date or timestamp as its `yyyy-MM-dd`. */
export const day = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d/, "must start with yyyy-MM-dd")
  .transform((text) => text.slice(0, 10));

export const named = { id: z.string(), displayName: z.string().default("") };

/** `{"data": {"write": true}}` as `true`. */
export const writable = z
  .object({ data: z.object({ write: flag }).optional() })
  .optional()
  .transform((access) => access?.data?.write ?? false);

/** How one kind of metadata is asked for, and how the answer is read. */
export interface MetadataKind<Schema extends z.ZodType = z.ZodType> {
  fields: string;
  schema: Schema;
}

/** The first fault of a failed parse, as `where: what`. */
export function describeFault(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return error.message;
  const where = z.core.toDotPath(issue.path);
  return where ? `${where}: ${issue.message}` : issue.message;
}

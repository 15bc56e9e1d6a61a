import { IMPORT_FINISHED } from "@shared/models/data-exchange";

/** `unindexed` is 2.42's behaviour with the older conflicts, which do not say which value failed. */
export const DIALECTS = ["2.42", "2.43", "unindexed"] as const;
export type Dialect = (typeof DIALECTS)[number];

export function summaryReply(httpStatus: number, summary, counts = {}) {
  const importCount = { imported: 0, updated: 0, ignored: 0, deleted: 0 };
  const response = { ...summary, importCount: { ...importCount, ...counts } };
  return { status: httpStatus, body: { message: "Import", response } };
}

export const LOCKED = "The period is locked";
export const refusalOf = (row) => `Value ${row.value} is not allowed`;

/** The reply to an import of `rows`, of which those at `refused` were not stored. */
export function valuesReply(
  dialect: Dialect,
  rows,
  refused: number[],
  changed: number,
  locked: boolean,
) {
  const modern = dialect === "2.43";
  if (modern && locked) {
    const conflict = { value: LOCKED, errorCode: "E8030", indexes: refused };
    return summaryReply(409, { status: "ERROR", conflicts: [conflict] });
  }
  const conflicts = refused.map((index) => ({
    value: locked ? LOCKED : refusalOf(rows[index]),
    errorCode: modern ? "E8122" : "E7619",
    indexes: dialect === "unindexed" ? undefined : [index],
  }));
  const updated = modern ? rows.length - refused.length : changed;
  return summaryReply(
    modern || refused.length === 0 ? 200 : 409,
    {
      status: refused.length > 0 ? "WARNING" : "SUCCESS",
      description: modern ? undefined : IMPORT_FINISHED,
      conflicts,
    },
    { updated, ignored: rows.length - updated },
  );
}

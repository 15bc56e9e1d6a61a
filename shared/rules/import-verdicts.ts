import {
  IMPORT_FINISHED,
  type ImportConflict,
  type ImportSummary,
  importSummarySchema,
  webMessageSchema,
} from "../models/data-exchange";
import type { Doubt, Reply, Verdict } from "../models/delivery";

/**
 * What DHIS2's replies mean for each item sent. The HTTP status says little: up to 2.42 values are
 * stored under 409, and from 2.43 they are refused under 200.
 */

const ACKNOWLEDGED: Verdict = { outcome: "acknowledged" };
const RESEND: Verdict = { outcome: "resend" };
const UNACCOUNTED: Verdict = { outcome: "unknown", doubt: "unaccounted" };

/** These name every index of a refused request, innocent ones too. */
const WHOLE_REQUEST = /^E(80\d\d|8128)$/;

/** These concern the form, so no smaller batch would pass. */
const WHOLE_FORM = /^E(760[0-4]|800[45]|801[01]|802[1235]|803[0-3])$/;

export function doubtAbout({ status, body }: Reply): Doubt {
  // A browser reports a redirect that it was told not to follow as status 0.
  if (status === 0 || (status >= 300 && status < 400)) return "redirect";
  if (status >= 500) return "serverFault";
  return typeof body === "string" && body.trimStart().startsWith("<")
    ? "webPage"
    : "unrecognised";
}

/** The verdict on a reply that is not the report asked for: DHIS2's refusal, or else a doubt. */
export function judgeRefusal(
  reply: Reply,
): Extract<Verdict, { outcome: "rejected" | "unknown" }> {
  const refusal = webMessageSchema.safeParse(reply.body).data;
  return refusal && [400, 403, 404, 409, 413].includes(reply.status)
    ? { outcome: "rejected", message: refusal.message, code: refusal.errorCode }
    : { outcome: "unknown", doubt: doubtAbout(reply) };
}

function summaryOf({ status, body }: Reply): ImportSummary | undefined {
  if (status >= 500 || status === 403) return undefined;
  const inner =
    typeof body === "object" && body && "response" in body
      ? body.response
      : body;
  const summary = importSummarySchema.safeParse(inner).data;
  return summary?.importOptions?.dryRun ? undefined : summary;
}

function rejection({ value, errorCode }: ImportConflict): Verdict {
  return { outcome: "rejected", message: value, code: errorCode };
}

/** One verdict for each of the `count` values of a `POST /api/dataValueSets`. */
export function judgeValues(reply: Reply, count: number): Verdict[] {
  const all = (verdict: Verdict): Verdict[] =>
    Array.from({ length: count }, () => verdict);
  const summary = summaryOf(reply);
  if (!summary)
    return all(
      reply.status === 413 && count > 1 ? RESEND : judgeRefusal(reply),
    );

  const unplaced = summary.conflicts.find(
    ({ indexes, errorCode = "" }) =>
      !indexes.some((index) => index >= 0 && index < count) ||
      WHOLE_REQUEST.test(errorCode),
  );
  if (unplaced) {
    const concernsForm =
      summary.status === "ERROR" && WHOLE_FORM.test(unplaced.errorCode ?? "");
    return all(count === 1 || concernsForm ? rejection(unplaced) : RESEND);
  }

  const named = new Map<number, Verdict>();
  for (const index of summary.rejectedIndexes) named.set(index, UNACCOUNTED);
  for (const conflict of summary.conflicts) {
    for (const index of conflict.indexes) named.set(index, rejection(conflict));
  }
  const { imported, updated, deleted } = summary.importCount;
  const accounted =
    ["SUCCESS", "WARNING"].includes(summary.status) &&
    (imported + updated + deleted === count - named.size ||
      summary.description === IMPORT_FINISHED);
  return all(accounted ? ACKNOWLEDGED : UNACCOUNTED).map(
    (rest, index) => named.get(index) ?? rest,
  );
}

/** The verdict on a `POST /api/completeDataSetRegistrations` of one registration. */
export function judgeRegistration(reply: Reply): Verdict {
  const summary = summaryOf(reply);
  if (!summary) return judgeRefusal(reply);
  if (summary.importCount.imported + summary.importCount.updated === 1)
    return ACKNOWLEDGED;
  if (summary.conflicts.length === 0) return UNACCOUNTED;
  return {
    outcome: "rejected",
    message: summary.conflicts.map(({ value }) => value).join(" "),
  };
}

/** A 204 comes even when nothing was removed, so the caller confirms it by reading back. */
export function judgeRemoval(reply: Reply): Verdict {
  return reply.status === 204 ? ACKNOWLEDGED : judgeRefusal(reply);
}

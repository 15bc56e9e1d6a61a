import type { Reply, Verdict } from "../../models/delivery";
import { trackerReportSchema } from "../../models/tracker";
import type { Catalog } from "../catalog";
import { judgeRefusal } from "../import-verdicts";

/** One verdict for each event of a `POST /api/tracker`. The HTTP status alone proves nothing. */
export function judgeEvents(reply: Reply, ids: string[]): Verdict[] {
  const report =
    reply.status < 500
      ? trackerReportSchema.safeParse(reply.body).data
      : undefined;
  if (!report) {
    // One malformed event, or too many, sinks a batch without being named.
    const canSplit = ids.length > 1 && [400, 413].includes(reply.status);
    return ids.map(() =>
      canSplit ? { outcome: "resend" } : judgeRefusal(reply),
    );
  }
  const errors = (report.validationReport?.errorReports ?? []).filter(
    ({ uid }) => ids.includes(uid),
  );
  const stored = report.bundleReport?.typeReportMap.EVENT?.objectReports ?? [];
  const addsUp =
    report.stats.ignored <= new Set(errors.map(({ uid }) => uid)).size;
  return ids.map((id) => {
    const error = errors.find(({ uid }) => uid === id);
    if (error)
      return {
        outcome: "rejected",
        message: error.message,
        code: error.errorCode,
      };
    if (report.status === "ERROR" && errors.length > 0)
      return { outcome: "resend" };
    return ["OK", "WARNING"].includes(report.status) &&
      addsUp &&
      stored.some(({ uid }) => uid === id)
      ? { outcome: "acknowledged" }
      : { outcome: "unknown", doubt: "unaccounted" };
  });
}

/** The field that a refusal is about. DHIS2 may name the element, its option set or only its value. */
export function faultyElement(
  catalog: Catalog,
  values: Record<string, string>,
  message: string,
): string | undefined {
  const quoted: string[] = message.match(/\b[A-Za-z][A-Za-z0-9]{10}\b/g) ?? [];
  const named = quoted.find((id) => catalog.dataElements.has(id));
  if (named) return named;
  const suspects = Object.keys(values).filter((id) =>
    message.includes(`\`${values[id]}\``),
  );
  return (
    suspects.find((id) =>
      quoted.includes(catalog.dataElements.get(id)?.optionSet ?? ""),
    ) ?? suspects[0]
  );
}

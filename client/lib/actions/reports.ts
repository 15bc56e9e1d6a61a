import { unitsUnder } from "@shared/rules/aggregation/facts";
import { nameOf } from "@shared/rules/catalog";
import { unique } from "@shared/rules/collections";
import { type Period, periodName } from "@shared/rules/periods";
import { reportDocument } from "@shared/rules/reports/html";
import {
  fillPlaceholders,
  operandId,
} from "@shared/rules/reports/placeholders";
import type { Template } from "@shared/rules/reports/templates";
import { formatNumber } from "@shared/rules/text";

import { wording } from "@/constants/wording";
import { readElementFigures } from "@/lib/charts/element-figures";
import type { Session } from "@/lib/stores/session";

import { fetchRange } from "./offline-range";

export interface ReportQuery {
  template: Template;
  unit: string;
  period: Period;
}

export interface FilledReport {
  /** For the file. */
  name: string;
  html: string;
  downloaded: boolean;
}

export async function fillReport(
  session: Session,
  { template, unit, period }: ReportQuery,
): Promise<FilledReport> {
  const { catalog } = session;
  const { id: owner, name: title, operands } = template;
  const figures = await readElementFigures(session, {
    owner,
    operands,
    unit,
    period,
  });
  const values = new Map(
    operands.map((operand, at) => [operandId(operand), figures[at]?.value]),
  );
  const body = fillPlaceholders(catalog, template.html, (operand) => {
    const value = values.get(operandId(operand));
    return value == null ? "" : formatNumber(value);
  });

  const computed = figures.filter(({ problem }) => !problem);
  const uncomputable = figures.length - computed.length;
  const downloaded = computed.every((figure) => figure.downloaded === "all");
  const unsent = unique(computed.flatMap((figure) => figure.unsent)).length;
  const words = wording.reports.caveats;
  const caveats = [
    downloaded ? [] : words.notDownloaded,
    downloaded && figures.every(({ value }) => value === null)
      ? words.empty
      : [],
    uncomputable > 0 ? words.uncomputable(uncomputable) : [],
    unsent > 0 ? words.unsent(unsent) : [],
  ].flat();
  const place = `${nameOf(catalog, unit)} · ${periodName(period)}`;
  return {
    name: `${title} ${nameOf(catalog, unit)} ${period.id}`,
    html: reportDocument({ title, place, caveats, body }),
    downloaded,
  };
}

export function downloadReport(
  session: Session,
  { template, unit, period }: ReportQuery,
): Promise<void> {
  const units = unitsUnder(session.catalog, [unit]).map(({ id }) => id);
  return fetchRange(session, units, template.dataSets, period.start);
}

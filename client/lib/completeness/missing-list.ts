import type { FormRef } from "@shared/models/sheet";
import { type Catalog, nameOf } from "@shared/rules/catalog";
import { deadlineOf } from "@shared/rules/completeness";
import {
  type GridRow,
  type GridSource,
  isOutstanding,
} from "@shared/rules/completion-grid";
import { formatDay, formatMoment } from "@shared/rules/days";
import { periodName } from "@shared/rules/periods";

import { wording } from "@/constants/wording";

const { grid: words, states } = wording.completion;

/** The partner or project of a form, if its data set has them. */
export function attributeName(
  catalog: Catalog,
  form: FormRef,
): string | undefined {
  const combo = catalog.dataSets.get(form.dataSet)?.categoryCombo ?? "";
  return catalog.categoryCombos.get(combo)?.isDefault
    ? undefined
    : nameOf(catalog, form.attribute);
}

/** Who has not reported, newest period first, as plain text for a message. */
export function missingList(
  { catalog, dataSet, periods }: GridSource,
  rows: GridRow[],
  lastSync: string | null,
): string {
  const reports = rows.flatMap(({ cells }) =>
    cells.flatMap((cell) => cell.reports),
  );
  const unknown = reports.filter(
    ({ state }) => state === "notDownloaded",
  ).length;
  const sections = [...periods].reverse().map((period) => {
    const lines = reports
      .filter(
        (report) => report.form.period === period.id && isOutstanding(report),
      )
      .map(({ form, state }) => {
        const names = [
          nameOf(catalog, form.unit),
          attributeName(catalog, form),
        ];
        return `- ${names.filter(Boolean).join(", ")}: ${state === "started" ? states.started : states.missing}`;
      });
    const heading = words.listPeriod(
      periodName(period),
      formatDay(deadlineOf(dataSet, period)),
    );
    return lines.length > 0 && [heading, ...lines].join("\n");
  });
  return [
    words.listTitle(dataSet.displayName),
    ...sections,
    unknown > 0 && words.listUnknown(unknown),
    lastSync && words.listAsOf(formatMoment(lastSync)),
  ]
    .filter(Boolean)
    .join("\n\n");
}

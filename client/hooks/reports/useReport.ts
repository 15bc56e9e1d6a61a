import { useEffect, useMemo, useState } from "react";

import { isPeriodic } from "@shared/rules/catalog";
import { parsePeriod } from "@shared/rules/periods";
import {
  serverTemplate,
  type Template,
  totalsTemplate,
} from "@shared/rules/reports/templates";

import { useRecord, useSession } from "@/hooks/useSession";
import {
  downloadReport,
  type FilledReport,
  fillReport,
  type ReportQuery,
} from "@/lib/actions/reports";
import { inBackground } from "@/lib/actions/trouble";
import { printHtml, sharePdf } from "@/lib/device/print";
import { COVERAGE } from "@/lib/storage/account-records";
import { useSyncState } from "@/lib/stores/sync-state";
import { describeError } from "@/lib/sync/describe-error";
import { wording } from "@/constants/wording";

interface Outcome {
  filled?: FilledReport;
  error?: string;
}

interface OpenReport extends Outcome {
  template: Template | undefined;
  print(): void;
  share(): void;
  download(): void;
}

/** `id` is a report's, or a data set's for its totals. */
export function useReport(
  id: string,
  unit?: string,
  periodId?: string,
): OpenReport {
  const session = useSession();
  const { catalog } = session;
  const template = useMemo(() => {
    const dataSet = catalog.dataSets.get(id);
    return isPeriodic(dataSet)
      ? totalsTemplate(catalog, dataSet, wording.reports.total)
      : serverTemplate(catalog, id);
  }, [catalog, id]);
  const query = useMemo(() => {
    const period = parsePeriod(periodId ?? "");
    return template && unit && period ? { template, unit, period } : null;
  }, [template, unit, periodId]);

  // A sync is all that changes the data while a report is open.
  const syncing = useSyncState((state) => state.progress !== null);
  const coverage = useRecord(COVERAGE);
  const [outcome, setOutcome] = useState<Outcome & { query: ReportQuery }>();
  useEffect(() => {
    if (!query) return;
    let current = true;
    fillReport(session, query).then(
      (filled) => current && setOutcome({ query, filled }),
      (error: unknown) =>
        current && setOutcome({ query, error: describeError(error) }),
    );
    return () => {
      current = false;
    };
  }, [session, query, syncing, coverage]);

  const { filled, error }: Outcome = outcome?.query === query ? outcome : {};
  return {
    template,
    filled,
    error,
    print: () => filled && inBackground(printHtml(filled.html)),
    share: () => filled && inBackground(sharePdf(filled.name, filled.html)),
    download: () => query && inBackground(downloadReport(session, query)),
  };
}

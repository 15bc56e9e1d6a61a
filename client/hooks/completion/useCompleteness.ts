import { useMemo, useState } from "react";

import type { OrgUnit } from "@shared/models/form-metadata";
import type { PeriodicDataSet } from "@shared/rules/catalog";
import {
  completenessGrid,
  type GridRow,
  onlyOutstanding,
} from "@shared/rules/completion-grid";
import { endedPeriods } from "@shared/rules/due";
import type { Period } from "@shared/rules/periods";
import { assignedDataSets, childrenOf } from "@shared/rules/units";

import { useRecord, useSession, useToday } from "@/hooks/useSession";
import { fetchRange } from "@/lib/actions/offline-range";
import { inBackground } from "@/lib/actions/trouble";
import { missingList } from "@/lib/completeness/missing-list";
import { shareText } from "@/lib/device/share";
import { COVERAGE, LAST_PICK, LAST_SYNC } from "@/lib/storage/account-records";

import { usePeriodProgress } from "./usePeriodProgress";

interface Filter {
  dataSet?: string;
  unit?: string;
  /** How many periods the newest one shown lies before the last that has ended. */
  back: number;
  missingOnly: boolean;
}

export interface Completeness {
  filter: Filter;
  dataSets: PeriodicDataSet[];
  dataSet?: PeriodicDataSet;
  unit?: OrgUnit;
  periods: Period[];
  /** `null` while they are being read. */
  rows: GridRow[] | null;
  error?: string;
  lacksDownload: boolean;
  change(change: Partial<Filter>): void;
  download(): void;
  share(): void;
}

export function useCompleteness(columns: number): Completeness {
  const session = useSession();
  const { catalog, store } = session;
  const today = useToday();
  const coverage = useRecord(COVERAGE);
  const [filter, setFilter] = useState<Filter>({
    dataSet: store.records.get(LAST_PICK).dataSet,
    back: 0,
    missingOnly: false,
  });
  const dataSets = assignedDataSets(catalog);
  const dataSet =
    dataSets.find(({ id }) => id === filter.dataSet) ?? dataSets[0];
  const unit = catalog.organisationUnits.get(filter.unit ?? "");
  const periods = useMemo(
    () => (dataSet ? endedPeriods(dataSet, today, columns, filter.back) : []),
    [dataSet, today, columns, filter.back],
  );
  const { progress, error } = usePeriodProgress(
    useMemo(() => periods.map(({ id }) => id), [periods]),
  );

  const grid = useMemo(() => {
    if (!dataSet || !progress) return null;
    const source = { catalog, coverage, dataSet, periods, progress };
    const all = completenessGrid(
      source,
      unit ? [unit] : childrenOf(catalog, null),
    );
    const lacking = all
      .filter(
        ({ kind, cells }) =>
          kind === "unit" &&
          cells.some(({ state }) => state === "notDownloaded"),
      )
      .map((row) => row.unit.id);
    return {
      source,
      all,
      lacking,
      shown: filter.missingOnly ? onlyOutstanding(all) : all,
    };
  }, [catalog, coverage, dataSet, periods, progress, unit, filter.missingOnly]);

  return {
    filter,
    dataSets,
    dataSet,
    unit,
    periods,
    error,
    rows: grid?.shown ?? null,
    lacksDownload: (grid?.lacking.length ?? 0) > 0,
    change: (change) => setFilter((before) => ({ ...before, ...change })),
    download() {
      if (!grid || !periods[0]) return;
      inBackground(
        fetchRange(
          session,
          grid.lacking,
          [grid.source.dataSet],
          periods[0].start,
        ),
      );
    },
    share() {
      if (!grid) return;
      const text = missingList(
        grid.source,
        grid.all,
        store.records.get(LAST_SYNC),
      );
      inBackground(
        shareText(`missing-reports-${today}.txt`, "text/plain", text),
      );
    },
  };
}

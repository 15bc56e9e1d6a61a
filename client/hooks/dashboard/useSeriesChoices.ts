import { useMemo } from "react";

import type { Series } from "@shared/models/chart";
import { availableSeries } from "@shared/rules/charts/available-series";

import { useSession } from "@/hooks/useSession";
import { seriesName } from "@/lib/charts/describe";
import { wording } from "@/constants/wording";

export function useSeriesChoices(): {
  choices: { id: string; label: string; detail: string; series: Series }[];
  labelOf(series: Series): string;
} {
  const { catalog } = useSession();
  const choices = useMemo(
    () =>
      availableSeries(catalog).map((series, at) => ({
        id: String(at),
        label: seriesName(catalog, series),
        detail: wording.dashboard.kinds[series.kind],
        series,
      })),
    [catalog],
  );
  return { choices, labelOf: (series) => seriesName(catalog, series) };
}

import { useMemo } from "react";

import type { Card, ChartType, Filters, Lack } from "@shared/models/chart";
import type { Facts } from "@shared/rules/aggregation/series";
import { computeCard, type Point } from "@shared/rules/charts/figures";
import { toCsv } from "@shared/rules/csv";

import { useRecord, useSession, useToday } from "@/hooks/useSession";
import { inBackground } from "@/lib/actions/trouble";
import {
  basisOf,
  chartData,
  csvRows,
  figureDetails,
  spanName,
  unitsName,
} from "@/lib/charts/describe";
import { CARD_TYPES } from "@/lib/charts/preferences";
import { shareText } from "@/lib/device/share";
import { LAST_SYNC } from "@/lib/storage/account-records";
import type { ChartData } from "@/constants/series-looks";
import { wording } from "@/constants/wording";

export interface CardView {
  type: ChartType;
  setType(type: ChartType): void;
  lacks: Lack[];
  shown?: {
    subtitle: string;
    basis: string;
    data: ChartData;
    pointsAt(column: number): (Point & { details: string[] })[];
    share(): void;
  };
}

export function useCard(facts: Facts, card: Card, filters: Filters): CardView {
  const { records } = useSession().store;
  const today = useToday();
  const lastSync = useRecord(LAST_SYNC);
  const type = useRecord(CARD_TYPES)[card.id] ?? card.type;
  const figures = useMemo(
    () => computeCard(facts, card, filters, today),
    [facts, card, filters, today],
  );
  const setType = (next: ChartType): void =>
    inBackground(
      records.update(CARD_TYPES, (types) => ({ ...types, [card.id]: next })),
    );
  if ("lacks" in figures) return { type, setType, lacks: figures.lacks };

  const { units, span } = figures.scope;
  const data = chartData(facts.catalog, card, figures, today);
  const words = wording.dashboard;
  const running = card.over === "units" && span.end >= today;
  return {
    type,
    setType,
    lacks: [],
    shown: {
      subtitle: [
        unitsName(facts.catalog, units),
        spanName(span),
        running && words.running,
        card.cumulative && words.cumulative,
      ]
        .filter(Boolean)
        .join(" · "),
      basis: basisOf(figures, lastSync),
      data,
      pointsAt: (column) =>
        (figures.rows[column] ?? []).map((point) => {
          const series = card.series[point.series];
          return {
            ...point,
            details:
              series && !card.cumulative
                ? figureDetails(facts, series, point)
                : [],
          };
        }),
      share: () =>
        inBackground(
          shareText(
            `card-${today}.csv`,
            "text/csv",
            toCsv(csvRows(card, data)),
          ),
        ),
    },
  };
}

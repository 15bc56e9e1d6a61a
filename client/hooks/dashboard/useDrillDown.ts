import type { Series } from "@shared/models/chart";
import type { Scope } from "@shared/rules/aggregation/elements";
import { seriesFigure } from "@shared/rules/aggregation/series";
import { nameOf } from "@shared/rules/catalog";
import {
  comboParts,
  type Part,
  sourceForms,
  unitParts,
} from "@shared/rules/charts/drill-down";

import { useSession } from "@/hooks/useSession";
import {
  figureDetails,
  figureText,
  seriesName,
  spanName,
  unitsName,
} from "@/lib/charts/describe";

import { useBoards } from "./useBoards";
import { useFacts } from "./useFacts";

export interface RankedPart {
  id: string;
  name: string;
  text: string;
  /** Of the highest, from 0 to 1. */
  share: number;
}

interface DrillDown {
  series?: Series;
  title?: string;
  place: string;
  error?: string;
  shown?: {
    text: string;
    details: string[];
    units: RankedPart[];
    combos: RankedPart[];
    sources: ReturnType<typeof sourceForms>;
  };
}

export function useDrillDown(
  card: string,
  index: number,
  scope: Scope,
): DrillDown {
  const { catalog } = useSession();
  const { board } = useBoards();
  const { facts, error } = useFacts(board);
  const series = board.cards.find(({ id }) => id === card)?.series[index];
  const place = `${unitsName(catalog, scope.units)} · ${spanName(scope.span)}`;
  const head = {
    series,
    place,
    error,
    title: series && seriesName(catalog, series),
  };
  if (!facts || !series) return head;
  const describe = (parts: Part[]): RankedPart[] =>
    parts.map(({ id, figure }) => ({
      id,
      name: nameOf(catalog, id),
      text: figureText(catalog, series, figure),
      share: Math.max(0, figure.value ?? 0) / (parts[0]?.figure.value || 1),
    }));
  return {
    ...head,
    shown: {
      text: figureText(catalog, series, seriesFigure(facts, series, scope)),
      details: figureDetails(facts, series, scope),
      units: describe(unitParts(facts, series, scope)),
      combos: describe(comboParts(facts, series, scope)),
      sources: sourceForms(facts, series, scope),
    },
  };
}

import { useMemo } from "react";

import type { Board, Card, Filters } from "@shared/models/chart";
import { serverBoards, suggestedCards } from "@shared/rules/charts/boards";

import { useRecord, useSession } from "@/hooks/useSession";
import { inBackground } from "@/lib/actions/trouble";
import { CHOSEN_BOARD, FILTERS, OWN_CARDS } from "@/lib/charts/preferences";
import { wording } from "@/constants/wording";

export interface Boards {
  boards: Board[];
  board: Board;
  isOwn: boolean;
  filters: Filters;
  chooseBoard(id: string): void;
  setFilters(change: Filters): void;
  changeCards(change: (cards: Card[]) => Card[]): void;
}

/** The server's dashboards and the user's own, with the remembered choice and filters. */
export function useBoards(): Boards {
  const {
    catalog,
    store: { records },
  } = useSession();
  const cards = useRecord(OWN_CARDS) ?? suggestedCards(catalog);
  const own = useMemo(
    () => ({ id: "own", title: wording.dashboard.ownBoard, cards }),
    [cards],
  );
  const boards = [...serverBoards(catalog), own];
  const chosen = useRecord(CHOSEN_BOARD);
  const board = boards.find(({ id }) => id === chosen) ?? boards[0] ?? own;
  return {
    boards,
    board,
    isOwn: board === own,
    filters: useRecord(FILTERS),
    chooseBoard: (id) => inBackground(records.set(CHOSEN_BOARD, id)),
    setFilters: (change) =>
      inBackground(
        records.update(FILTERS, (filters) => ({ ...filters, ...change })),
      ),
    changeCards: (change) =>
      inBackground(
        records.update(OWN_CARDS, (stored) =>
          change(stored ?? suggestedCards(catalog)),
        ),
      ),
  };
}

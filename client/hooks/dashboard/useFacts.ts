import { useEffect, useState } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { Board } from "@shared/models/chart";
import type { Facts } from "@shared/rules/aggregation/series";

import { useSession } from "@/hooks/useSession";
import { readFacts } from "@/lib/charts/facts";
import { describeError } from "@/lib/sync/describe-error";

/** A download writes many documents in a row; they are taken in together. */
const SETTLE_MS = 400;

/** What a board is computed from, kept up to date while its screen is in view. */
export function useFacts(board: Board): { facts?: Facts; error?: string } {
  const { store, catalog } = useSession();
  const focused = useIsFocused();
  const [loaded, setLoaded] = useState<{
    board: Board;
    facts?: Facts;
    error?: string;
  }>();

  useEffect(() => {
    if (!focused) return;
    let [live, busy, changed] = [true, false, false];
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function read(): Promise<void> {
      [busy, changed] = [true, false];
      const result = await readFacts(
        { store, catalog },
        board.id,
        board.cards,
      ).then(
        (facts) => ({ facts }),
        (error: unknown) => ({ error: describeError(error) }),
      );
      if (!live) return;
      setLoaded({ board, ...result });
      busy = false;
      if (changed) schedule();
    }
    function schedule(): void {
      changed = true;
      if (busy) return;
      busy = true;
      timer = setTimeout(() => void read(), SETTLE_MS);
    }
    void read();
    const stops = [
      store.sheets.subscribe(schedule),
      store.eventPages.subscribe(schedule),
      store.records.subscribe(
        (name) => name.startsWith("downloaded") && schedule(),
      ),
    ];
    return () => {
      live = false;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [store, catalog, board, focused]);
  return loaded?.board === board ? loaded : {};
}

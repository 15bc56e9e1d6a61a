import { useEffect, useState } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { PeriodProgress } from "@shared/rules/completion-grid";

import { useSession } from "@/hooks/useSession";
import { placeOf } from "@/lib/storage/account-store";
import { COMPLETIONS, startedForms } from "@/lib/storage/completion-summary";
import { describeError } from "@/lib/sync/describe-error";

interface Loaded {
  /** By period id; `null` until all of them are read. */
  progress: ReadonlyMap<string, PeriodProgress> | null;
  error?: string;
}

/** Follows these periods' reports while the screen is in front. `periods` has to be memoised. */
export function usePeriodProgress(periods: string[]): Loaded {
  const { store, catalog } = useSession();
  const focused = useIsFocused();
  const [loaded, setLoaded] = useState<Loaded>({ progress: null });

  useEffect(() => {
    if (!focused) return undefined;
    const { sheets, sheetSummaries: summaries } = store;
    let [live, reading, stale] = [true, false, false];

    async function read(period: string): Promise<[string, PeriodProgress]> {
      const completions = await summaries.read(COMPLETIONS, period);
      const started = await summaries.read(startedForms(catalog), period);
      return [period, { completions, started }];
    }
    // A download changes hundreds of sheets; those that change during one reading share the next.
    async function refresh(): Promise<void> {
      stale = true;
      if (reading) return;
      reading = true;
      while (live && stale) {
        stale = false;
        const next = await Promise.all(periods.map(read)).then(
          (entries): Loaded => ({ progress: new Map(entries) }),
          (error: unknown) => ({ progress: null, error: describeError(error) }),
        );
        if (live) setLoaded(next);
      }
      reading = false;
    }
    void refresh();
    const stop = sheets.subscribe((name) => {
      if (periods.includes(placeOf(name).period)) void refresh();
    });
    return () => {
      live = false;
      stop();
    };
  }, [store, catalog, periods, focused]);

  const whole = periods.every((period) => loaded.progress?.has(period));
  return whole ? loaded : { progress: null, error: loaded.error };
}

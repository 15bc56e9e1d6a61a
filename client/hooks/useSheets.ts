import { useEffect, useState } from "react";

import type { Sheet } from "@shared/models/sheet";

import { describeError } from "@/lib/sync/describe-error";

import { useSession } from "./useSession";

interface Loaded {
  /** By name. One that is not here yet is still being read. */
  sheets: ReadonlyMap<string, Sheet>;
  error?: string;
}

/** Stored sheets, kept up to date. `names` has to be memoised. */
export function useSheets(names: string[]): Loaded {
  const { sheets: documents } = useSession().store;
  const [loaded, setLoaded] = useState<Loaded>(() => ({
    sheets: new Map(
      names.flatMap((name) => {
        const sheet = documents.peek(name);
        return sheet ? [[name, sheet]] : [];
      }),
    ),
  }));

  useEffect(() => {
    const show = (found: [string, Sheet][]): void =>
      setLoaded((known) =>
        found.every(([name, sheet]) => known.sheets.get(name) === sheet)
          ? known
          : { ...known, sheets: new Map([...known.sheets, ...found]) },
      );
    const found = new Map<string, Sheet>();
    documents
      .scan(names, (sheet, name) => found.set(name, sheet))
      .catch((error: unknown) =>
        setLoaded((known) => ({ ...known, error: describeError(error) })),
      )
      .finally(() => show([...found]));
    return documents.subscribe((name) => {
      const sheet = names.includes(name) && documents.peek(name);
      if (!sheet) return;
      found.set(name, sheet);
      show([[name, sheet]]);
    });
  }, [documents, names]);
  return loaded;
}

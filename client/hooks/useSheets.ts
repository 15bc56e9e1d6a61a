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
    const show = (name: string, sheet: Sheet): void =>
      setLoaded((known) =>
        known.sheets.get(name) === sheet
          ? known
          : { ...known, sheets: new Map(known.sheets).set(name, sheet) },
      );
    for (const name of names) {
      documents.read(name).then(
        (sheet) => show(name, documents.peek(name) ?? sheet),
        (error: unknown) =>
          setLoaded((known) => ({ ...known, error: describeError(error) })),
      );
    }
    return documents.subscribe((name) => {
      const sheet = names.includes(name) && documents.peek(name);
      if (sheet) show(name, sheet);
    });
  }, [documents, names]);
  return loaded;
}

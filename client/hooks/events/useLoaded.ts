import { useEffect, useState } from "react";

import { describeError } from "@/lib/sync/describe-error";

export interface Loaded<Value> {
  value?: Value;
  error?: string;
}

/** The result of `load`, read again whenever `subscribe` calls back. Memoise both. */
export function useLoaded<Value>(
  load: () => Promise<Value>,
  subscribe?: (listener: () => void) => () => void,
): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({});
  useEffect(() => {
    let latest = 0;
    function read(): void {
      const mine = ++latest;
      load().then(
        (value) => mine === latest && setLoaded({ value }),
        (error: unknown) =>
          mine === latest && setLoaded({ error: describeError(error) }),
      );
    }
    read();
    const stop = subscribe?.(read);
    return () => {
      latest += 1;
      stop?.();
    };
  }, [load, subscribe]);
  return loaded;
}

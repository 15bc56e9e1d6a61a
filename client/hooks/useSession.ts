import { useState, useSyncExternalStore } from "react";

import type { Day } from "@shared/rules/days";

import type { RecordKey } from "@/lib/storage/records";
import { type Session, todayOf, useSessionState } from "@/lib/stores/session";

/** The signed-in user. A screen that is leaving after sign-out keeps the one it had. */
export function useSession(): Session {
  const session = useSessionState((state) => state.session);
  const [first] = useState(session);
  const current = session ?? first;
  if (!current) throw new Error("No one is signed in");
  return current;
}

/** Today, in the server's time zone. */
export function useToday(): Day {
  return todayOf(useSession());
}

/** One of the account's small records, kept up to date. */
export function useRecord<Value>(record: RecordKey<Value>): Value {
  const { records } = useSession().store;
  return useSyncExternalStore(records.subscribe, () => records.get(record));
}

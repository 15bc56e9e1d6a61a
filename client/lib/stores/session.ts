import { create } from "zustand";

import type { Profile } from "@shared/models/metadata";
import type { Catalog } from "@shared/rules/catalog";
import type { Day } from "@shared/rules/days";
import { dayIn, trustedNow } from "@shared/rules/server-time";

import { now } from "@/lib/device/clock";
import { CLOCKS } from "@/lib/storage/account-records";
import type { AccountStore } from "@/lib/storage/account-store";
import type { Account, DeviceStore } from "@/lib/storage/device-store";

/** The signed-in user, and all that they may see. A metadata refresh makes a new one. */
export interface Session {
  account: Account;
  store: AccountStore;
  profile: Profile;
  catalog: Catalog;
  serverVersion: string;
  timeZone: string;
}

export interface SessionState {
  device: DeviceStore | null;
  session: Session | null;
  /** Set until the app has started, and afterwards only if it cannot. */
  startup:
    | { state: "starting" | "otherTab" }
    | { state: "failed"; message: string }
    | null;
  /** The last error of work that no screen was waiting for. */
  trouble: string | null;
}

export const useSessionState = create<SessionState>(() => ({
  device: null,
  session: null,
  startup: { state: "starting" },
  trouble: null,
}));

export function currentDevice(): DeviceStore {
  const { device } = useSessionState.getState();
  if (!device) throw new Error("The app has not started");
  return device;
}

/** The time to stamp on an edit: the phone's, but never before the last contact with the server. */
export function timestampOf({ store }: Session): string {
  return new Date(trustedNow(now(), store.records.get(CLOCKS))).toISOString();
}

/** Today in the server's time zone, which is where locks and deadlines are judged. */
export function todayOf(session: Session): Day {
  return dayIn(Date.parse(timestampOf(session)), session.timeZone);
}

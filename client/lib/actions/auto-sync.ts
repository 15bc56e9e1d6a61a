import { AppState } from "react-native";

import { now } from "@/lib/device/clock";
import type { AccountStore } from "@/lib/storage/account-store";
import { AUTO_SYNC } from "@/lib/storage/settings";
import { useSyncState } from "@/lib/stores/sync-state";

import { requestSync } from "./sync";
import { inBackground } from "./trouble";

const MINUTE = 60_000;
const LONGEST_WAIT_MINUTES = 240;

/** A network needs a moment after it connects, and a weak one flickers. */
const RECONNECT_MS = 500;

/**
 * Syncs at the account's interval while the app is open, and on reconnecting. Each failure doubles
 * the wait, and a refused password stops it until the user signs in. Returns how to stop.
 */
export function startAutoSync({ records }: AccountStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = now();
  let failures = 0;

  function schedule(): void {
    clearTimeout(timer);
    const { enabled, minutes } = records.get(AUTO_SYNC);
    if (!enabled || AppState.currentState === "background") return;
    const wait =
      Math.min(minutes * 2 ** failures, LONGEST_WAIT_MINUTES) * MINUTE;
    timer = setTimeout(
      run,
      wait - Math.min(wait, Math.max(0, now() - lastRun)),
    );
  }

  function run(): void {
    const { online, password, progress } = useSyncState.getState();
    lastRun = now();
    schedule();
    if (records.get(AUTO_SYNC).enabled && online && !password && !progress)
      inBackground(requestSync({ upload: "all", download: true, quiet: true }));
  }

  const stopSyncState = useSyncState.subscribe((state, before) => {
    if (before.progress && !state.progress) {
      failures = state.problem ? failures + 1 : 0;
      schedule();
    }
    if (state.online && !before.online && records.get(AUTO_SYNC).enabled) {
      clearTimeout(timer);
      timer = setTimeout(run, RECONNECT_MS);
    }
  });
  const stopSettings = records.subscribe((name) => {
    if (name === AUTO_SYNC.name) schedule();
  });
  const appState = AppState.addEventListener("change", schedule);
  schedule();

  return () => {
    clearTimeout(timer);
    stopSyncState();
    stopSettings();
    appState.remove();
  };
}

import { create } from "zustand";

import { NO_QUEUES, type Queues } from "./queue";

export interface SyncProgress {
  stage: "connect" | "upload" | "download" | "metadata";
  done: number;
  total: number;
}

export interface SyncState {
  online: boolean;
  queues: Queues;
  /** `null` between runs. This is the spec's `syncing`, which is never stored. */
  progress: SyncProgress | null;
  /** Why the last run, or metadata refresh, did not get through. */
  problem: string | null;
  /** Sync needs the password: the server `refused` the one we have, or it is `missing`. */
  password: "refused" | "missing" | null;
  /** The user is being asked for it now. */
  askingPassword: boolean;
}

export const IDLE_SYNC = {
  queues: NO_QUEUES,
  progress: null,
  problem: null,
  password: null,
  askingPassword: false,
} satisfies Partial<SyncState>;

export const useSyncState = create<SyncState>(() => ({
  online: true,
  ...IDLE_SYNC,
}));

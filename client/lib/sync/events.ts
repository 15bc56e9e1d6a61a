import type { Failure } from "@shared/models/delivery";

import type { AccountStore } from "@/lib/storage/account-store";

import type { SyncContext } from "./sync-context";

// No screen makes events yet, so a run has none to exchange.

export async function uploadEvents(_context: SyncContext): Promise<void> {}

export async function downloadEvents(_context: SyncContext): Promise<void> {}

export async function failUnsentEvents(
  _store: AccountStore,
  _only: ReadonlySet<string> | null,
  _failure: Failure,
): Promise<void> {}

import type { AccountStore } from "@/lib/storage/account-store";

// No setting turns it on yet.
export function startAutoSync(_store: AccountStore): () => void {
  return () => undefined;
}

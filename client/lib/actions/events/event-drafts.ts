import type { Session } from "@/lib/stores/session";

// No screen makes events yet, so there is no draft to adopt.
export async function adoptEventDrafts(_session: Session): Promise<void> {}

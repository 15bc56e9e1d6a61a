import { dismissTrouble } from "@/lib/actions/trouble";
import { useSessionState } from "@/lib/stores/session";

export function useTrouble(): { trouble: string | null; dismiss(): void } {
  return {
    trouble: useSessionState((state) => state.trouble),
    dismiss: dismissTrouble,
  };
}

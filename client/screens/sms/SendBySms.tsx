import type { OpenForm } from "@/hooks/useAggregateForm";

/** The form's footer button, and its sheet. */
export function SendBySms(_props: { open: OpenForm }): null {
  return null;
}

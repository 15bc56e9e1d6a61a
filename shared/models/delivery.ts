/** Why an item has not reached the server. It is stored with the item, so it outlives a restart. */
export interface Failure {
  /**
   * `refused`: the server said no, and `message` is its own.
   * `unknown`: no usable answer came, so the server may or may not hold the item.
   * `unchecked`: the server would not show its copy, so sending could overwrite someone's work.
   */
  kind: "refused" | "unknown" | "unchecked";
  message: string;
  code?: string;
}

/** What a reply means for one item that was sent. */
export type Verdict =
  | { outcome: "acknowledged" }
  | { outcome: "rejected"; message: string; code?: string }
  | { outcome: "resend" }
  | { outcome: "unknown"; doubt: Doubt };

/** What a reply that acknowledges nothing probably was. */
export type Doubt =
  "webPage" | "redirect" | "serverFault" | "unrecognised" | "unaccounted";

/** The stored states of the spec. `syncing` is only ever shown, so a kill strands nothing. */
export type Delivery = "dirty" | "error" | "smsSent" | "synced";

/** An HTTP reply; `body` is parsed JSON, or else the text as it came. */
export interface Reply {
  status: number;
  body: unknown;
}

import type { StatusLook } from "./statuses";

/** What one cell of an aggregate form shows. */
export interface CellView {
  key: string;
  text: string;
  /** Of its stored value; absent while it has none. */
  status?: StatusLook;
  note?: { text: string; isError: boolean };
}

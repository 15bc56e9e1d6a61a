import type { Sheet } from "@shared/models/sheet";
import { isEmpty } from "@shared/rules/collections";

import type { Summary } from "./summaries";

/** Each unit's completions in a period, without reading its values. */
export const COMPLETIONS: Summary<Sheet, Sheet["completions"]> = {
  name: "completions",
  version: "1",
  of: ({ completions }) => (isEmpty(completions) ? undefined : completions),
};

import type { EventFormState, EventRecord } from "../../models/event";
import { isSameContent } from "./event-page";

export interface RuleMessage {
  field?: string;
  text: string;
  kind: "error" | "warning" | "info";
  onComplete: boolean;
}

/** What a program's rules say about one event. */
export interface RuleEffects {
  hidden: Set<string>;
  /** Option codes, by field. */
  hiddenOptions: Map<string, Set<string>>;
  assigned: Map<string, string>;
  mandatory: Set<string>;
  messages: RuleMessage[];
}

export interface ProgramRules {
  /** The names of the rules that cannot run. */
  broken: string[];
  run(event: EventRecord): RuleEffects;
}

export function noEffects(): RuleEffects {
  return {
    hidden: new Set(),
    hiddenOptions: new Map(),
    assigned: new Map(),
    mandatory: new Set(),
    messages: [],
  };
}

export const NO_RULES: ProgramRules = { broken: [], run: noEffects };

export const BLANK_FORM: EventFormState = { page: 0, drafts: {}, hidden: {} };

/** Rules that undo each other never settle, so the passes are limited. */
const MOST_PASSES = 10;

function applyOnce(event: EventRecord, effects: RuleEffects): EventRecord {
  const form = event.form ?? BLANK_FORM;
  const values: Record<string, string> = {};
  const hidden: Record<string, string> = {};
  for (const [id, value] of Object.entries({ ...form.hidden, ...event.values }))
    (effects.hidden.has(id) ? hidden : values)[id] = value;
  for (const [id, value] of effects.assigned) {
    if (value) values[id] = value;
    else delete values[id];
  }
  return { ...event, values, form: { ...form, hidden } };
}

/** Sets hidden answers aside, brings back those shown again, and assigns, until nothing changes. */
export function applyRules(
  rules: ProgramRules,
  start: EventRecord,
): { event: EventRecord; effects: RuleEffects } {
  let before = start;
  for (let pass = 1; ; pass += 1) {
    const effects = rules.run(before);
    const event = applyOnce(before, effects);
    if (pass === MOST_PASSES || isSameContent(before, event))
      return { event, effects };
    before = event;
  }
}

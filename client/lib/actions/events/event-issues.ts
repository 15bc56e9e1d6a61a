import type { EventRecord } from "@shared/models/event";
import { EVENT_DATE, type EventForm } from "@shared/rules/events/event-form";
import { isDateExpired } from "@shared/rules/events/event-lock";
import type { RuleEffects } from "@shared/rules/events/rule-effects";
import { readInput } from "@shared/rules/typed-input";
import { checkValue } from "@shared/rules/value-types";

import { type Session, todayOf } from "@/lib/stores/session";
import { wording } from "@/constants/wording";

export interface EventIssue {
  field?: string;
  title: string;
  detail: string;
  /** It stands in the way of completing. */
  blocks: boolean;
  /** The form shows it before the user asks to complete. */
  immediate: boolean;
  /** The server would refuse even the open event. */
  holdsDraft: boolean;
}

/** Why this text cannot be the event's date, if it cannot. */
export function dateProblem(
  session: Session,
  form: EventForm,
  text: string,
  today = todayOf(session),
): string | null {
  const reading = readInput({ valueType: "DATE" }, text, today);
  if (reading.problem) return wording.valueProblems[reading.problem];
  if (!reading.value) return wording.events.needsDate;
  return isDateExpired(form.program, session.profile, reading.value, today)
    ? wording.events.locks.expired
    : null;
}

export function issuesOf(
  session: Session,
  form: EventForm,
  event: EventRecord,
  effects: RuleEffects,
): EventIssue[] {
  const drafts = event.form?.drafts ?? {};
  const judgedOn = (field: string): string =>
    event.form?.refusedOn?.[field] ?? todayOf(session);
  const strict = form.stage.validationStrategy !== "ON_COMPLETE";
  const issues: EventIssue[] = [];
  function add(
    field: string | undefined,
    detail: string,
    more?: Partial<EventIssue>,
  ): void {
    const title =
      field === EVENT_DATE
        ? wording.events.date
        : (form.fields.get(field ?? "")?.label ?? form.program.displayName);
    issues.push({
      field,
      title,
      detail,
      blocks: true,
      immediate: true,
      holdsDraft: false,
      ...more,
    });
  }
  const dateDraft = drafts[EVENT_DATE];
  const badDate =
    dateDraft !== undefined &&
    dateProblem(session, form, dateDraft, judgedOn(EVENT_DATE));
  if (badDate) add(EVENT_DATE, badDate);
  for (const field of form.pages.flatMap((page) => page.fields)) {
    const { id } = field;
    if (effects.hidden.has(id)) continue;
    const [draft, value] = [drafts[id], event.values[id]];
    const typed = draft && readInput(field, draft, judgedOn(id)).problem;
    const stored = value && checkValue(field, value);
    if (stored) add(id, wording.valueProblems[stored], { holdsDraft: true });
    else if (typed) add(id, wording.valueProblems[typed]);
    else if (
      value?.split(",").some((code) => effects.hiddenOptions.get(id)?.has(code))
    )
      add(id, wording.valueProblems.notOption);
    if (!value && (field.compulsory || effects.mandatory.has(id)))
      add(id, wording.completion.missing, {
        immediate: false,
        holdsDraft: strict,
      });
  }
  for (const { field, text, kind, onComplete } of effects.messages) {
    const blocks = kind === "error";
    if (kind !== "info")
      add(field, text, {
        blocks,
        immediate: !onComplete,
        holdsDraft: blocks && strict && !onComplete,
      });
  }
  return issues;
}

import { createStore, type StoreApi } from "zustand";

import type { EventFormState, EventRecord } from "@shared/models/event";
import { isEmpty, withEntry } from "@shared/rules/collections";
import {
  EVENT_DATE,
  type EventForm,
  isLikelyDuplicate,
} from "@shared/rules/events/event-form";
import { lockOf } from "@shared/rules/events/event-lock";
import {
  addEvent,
  changeEvent,
  editEvent,
  isOnServer,
} from "@shared/rules/events/event-page";
import {
  applyRules,
  BLANK_FORM,
  NO_RULES,
  type ProgramRules,
  type RuleEffects,
} from "@shared/rules/events/rule-effects";
import { readInput } from "@shared/rules/typed-input";

import { appendToProgram, pageNames } from "@/lib/storage/event-pages";
import { type Session, timestampOf, todayOf } from "@/lib/stores/session";
import { wording } from "@/constants/wording";

import type { FieldWriter, Typing } from "../autosave";
import { dateProblem, type EventIssue, issuesOf } from "./event-issues";
import { loadRuleCompiler } from "./rule-compiler";

const compiled = new WeakMap<EventForm, ProgramRules>();

export async function loadRules(form: EventForm): Promise<ProgramRules> {
  if (
    ![...form.catalog.programRules.values()].some(
      ({ program }) => program === form.program.id,
    )
  )
    return NO_RULES;
  const rules =
    compiled.get(form) ?? (await loadRuleCompiler()).compileRules(form);
  compiled.set(form, rules);
  return rules;
}

function withForm(
  event: EventRecord,
  change: Partial<EventFormState>,
): EventRecord {
  return { ...event, form: { ...BLANK_FORM, ...event.form, ...change } };
}

function withDraft(
  event: EventRecord,
  field: string,
  text: string | null,
  refusedOn: string | null = null,
): EventRecord {
  return withForm(event, {
    refusedOn: withEntry(event.form?.refusedOn ?? {}, field, refusedOn),
    drafts: withEntry(event.form?.drafts ?? {}, field, text),
  });
}

/** Every change to one event. A new event is only in memory until it has an answer. */
export class EventEditor implements FieldWriter {
  /** `page` names the stored page that holds the event. */
  readonly state: StoreApi<{ event: EventRecord; page?: string }>;
  private turn: Promise<unknown> = Promise.resolve();
  private deleted = false;
  private lastRun?: { key: string; effects: RuleEffects };

  constructor(
    private readonly session: Session,
    readonly form: EventForm,
    readonly rules: ProgramRules,
    event: EventRecord,
    page?: string,
  ) {
    this.state = createStore(() => ({ event, page }));
  }

  /** Follows what sync writes. Gives the function that stops it. */
  watch(): () => void {
    return this.session.store.eventPages.subscribe(() => this.reread());
  }

  /** Remembers its last answer, so that keeping a half-typed draft runs no rule. */
  effectsOf(event: EventRecord): RuleEffects {
    const key = JSON.stringify([
      event.values,
      event.date,
      event.unit,
      event.status,
    ]);
    if (this.lastRun?.key !== key)
      this.lastRun = { key, effects: this.rules.run(event) };
    return this.lastRun.effects;
  }

  valueOf(field: string): string | null {
    const { event } = this.state.getState();
    return field === EVENT_DATE ? event.date : (event.values[field] ?? null);
  }

  keepDraft(field: string, { text }: Typing): Promise<void> {
    return this.change((event) => withDraft(event, field, text));
  }

  commit(id: string, { text }: Pick<Typing, "text">): Promise<void> {
    const { session, form } = this;
    return this.change((event) => {
      const spec =
        id === EVENT_DATE ? { valueType: "DATE" } : form.fields.get(id);
      const reading = spec && readInput(spec, text, todayOf(session));
      if (
        !reading ||
        reading.problem ||
        (id === EVENT_DATE && dateProblem(session, form, text))
      )
        return withDraft(event, id, text, todayOf(session));
      const answer =
        id === EVENT_DATE
          ? { date: reading.value ?? event.date }
          : { values: withEntry(event.values, id, reading.value) };
      return this.settle({ ...withDraft(event, id, null), ...answer });
    });
  }

  place(where: Pick<EventRecord, "unit" | "attribute">): Promise<void> {
    return this.change((event) => this.settle({ ...event, ...where }));
  }

  turnTo(page: number): Promise<void> {
    return this.change((event) => withForm(event, { page }));
  }

  /** Everything that the user should see before completing. */
  async review(): Promise<EventIssue[]> {
    await this.turn;
    const { session, form } = this;
    const { event, effects } = applyRules(this.rules, {
      ...this.state.getState().event,
      status: "COMPLETED",
    });
    const issues = issuesOf(session, form, event, effects);
    let twin = false;
    await session.store.eventPages.scan(
      pageNames(session.store, event.program),
      ({ events }) => {
        twin ||= events.some(
          (other) =>
            other.id !== event.id &&
            !other.removed &&
            isLikelyDuplicate(form, event, other),
        );
      },
    );
    const { duplicate: title, duplicateWhy: detail } = wording.events;
    return twin
      ? [
          ...issues,
          { title, detail, blocks: false, immediate: false, holdsDraft: false },
        ]
      : issues;
  }

  setCompleted(completed: boolean): Promise<void> {
    const { session } = this;
    const status = completed ? "COMPLETED" : "ACTIVE";
    return this.change((event) => {
      if (
        event.status === status ||
        lockOf(this.form.program, session.profile, event, todayOf(session))
      )
        return event;
      const completion = completed
        ? { by: session.profile.username, at: timestampOf(session) }
        : undefined;
      return this.settle({ ...event, status, completion });
    });
  }

  /** Deletes the event unless the server has, or may have, it. Judged inside the write, so a sync cannot slip between. */
  remove(): Promise<ReturnType<typeof isOnServer>> {
    return this.inTurn(async () => {
      const { event, page } = this.state.getState();
      let held = "no" as ReturnType<typeof isOnServer>;
      if (page)
        await this.session.store.eventPages.update(page, (stored) =>
          changeEvent(stored, event.id, (current) => {
            held = isOnServer(current);
            return held === "no" ? null : current;
          }),
        );
      this.deleted = held === "no";
      return held;
    });
  }

  private settle(start: EventRecord): EventRecord {
    const { event } = applyRules(
      { ...this.rules, run: (each) => this.effectsOf(each) },
      start,
    );
    return event;
  }

  private withNeeds(event: EventRecord): EventRecord {
    if (!event.pending) return event;
    const needs = issuesOf(
      this.session,
      this.form,
      event,
      this.effectsOf(event),
    )
      .filter(({ holdsDraft }) => holdsDraft)
      .map(({ field, title, detail }) => ({
        element: field,
        message: `${title}: ${detail}`,
      }));
    return {
      ...event,
      pending: {
        ...event.pending,
        needs: needs.length > 0 ? needs : undefined,
      },
    };
  }

  private change(edit: (event: EventRecord) => EventRecord): Promise<void> {
    return this.inTurn(async () => {
      if (this.deleted) return;
      const { store } = this.session;
      const { event, page } = this.state.getState();
      const at = timestampOf(this.session);
      const check = (each: EventRecord): EventRecord => this.withNeeds(each);
      if (page) {
        await store.eventPages.update(page, (stored) =>
          changeEvent(editEvent(stored, event.id, at, edit), event.id, check),
        );
        return this.reread();
      }
      const next = edit(event);
      if (!this.isTouched(next)) return this.state.setState({ event: next });
      const name = await appendToProgram(store, event.program, (stored) =>
        changeEvent(addEvent(stored, next, at), event.id, check),
      );
      this.state.setState({ event: next, page: name });
      this.reread();
    });
  }

  private isTouched(event: EventRecord): boolean {
    const { assigned } = this.effectsOf(event);
    return (
      event.status === "COMPLETED" ||
      !isEmpty(withEntry(event.form?.drafts ?? {}, EVENT_DATE, null)) ||
      Object.keys(event.values).some((id) => !assigned.has(id))
    );
  }

  private reread(): void {
    const { event, page } = this.state.getState();
    const stored =
      page &&
      this.session.store.eventPages
        .peek(page)
        ?.events.find(({ id }) => id === event.id);
    if (stored && stored !== event) this.state.setState({ event: stored });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(work);
    // The caller hears of a failure; the next change only waits for it to end.
    this.turn = result.catch(() => undefined);
    return result;
  }
}

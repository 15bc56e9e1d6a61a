import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";

import type { EventRecord } from "@shared/models/event";
import { isEmpty } from "@shared/rules/collections";
import type { EventFormPage } from "@shared/rules/events/event-form";
import { type EventLock, lockOf } from "@shared/rules/events/event-lock";
import { isOnServer } from "@shared/rules/events/event-page";
import type { RuleEffects } from "@shared/rules/events/rule-effects";

import { type FieldEntry, useFieldEntry } from "@/hooks/useFieldEntry";
import { useSession, useToday } from "@/hooks/useSession";
import type { EventEditor } from "@/lib/actions/events/event-editor";
import { type EventIssue, issuesOf } from "@/lib/actions/events/event-issues";
import { inBackground } from "@/lib/actions/trouble";

type Question =
  | { kind: "complete"; issues: EventIssue[]; another: boolean }
  | { kind: "delete" }
  | { kind: "undeletable"; held: "yes" | "maybe" };

export interface OpenEvent {
  editor: EventEditor;
  event: EventRecord;
  stored: boolean;
  effects: RuleEffects;
  /** The issues to show beside their fields. */
  issues: EventIssue[];
  lock: EventLock | null;
  readOnly: boolean;
  /** The pages with something to show, each with its place among all pages. */
  pages: (EventFormPage & { index: number })[];
  page: number;
  entry: FieldEntry;
  handlers: Pick<FieldEntry["autosave"], "type" | "commit"> &
    Pick<FieldEntry, "register"> & { next(id: string): void };
  question: Question | null;
  textOf(field: string): string;
  turnTo(page: number): void;
  jumpTo(field: string): void;
  place(unit: string, attribute: string): void;
  complete(another: boolean, anyway?: boolean): void;
  uncomplete(): void;
  remove(confirmed: boolean): void;
  dismiss(): void;
}

/** The second tap of a double tap would land on the button that has replaced the first. */
const DOUBLE_TAP_MS = 400;

export function useEventForm(
  editor: EventEditor,
  startAt: string | undefined,
  on: { deleted(): void; another(after: EventRecord): void },
): OpenEvent {
  const session = useSession();
  const { form } = editor;
  const { event, page: storedPage } = useStore(editor.state);
  const entry = useFieldEntry(editor);
  const { autosave, register, focus, focusFirst } = entry;
  const [question, setQuestion] = useState<Question | null>(null);
  const [reviewed, setReviewed] = useState(false);
  const pageOf = (field?: string): number =>
    form.pages.findIndex(({ fields }) => fields.some(({ id }) => id === field));
  const [index, setIndex] = useState(
    startAt ? pageOf(startAt) : (event.form?.page ?? 0),
  );
  const busy = useRef(false);
  const completedAt = useRef(-Infinity);
  useEffect(() => editor.watch(), [editor]);
  useEffect(() => {
    if (startAt) focus(startAt);
  }, [startAt, focus]);
  const handlers = useMemo(() => {
    const ids = form.pages.flatMap(({ fields }) => fields.map(({ id }) => id));
    return {
      type: autosave.type,
      commit: autosave.commit,
      register,
      next: (id: string) => void focusFirst(ids.slice(ids.indexOf(id) + 1)),
    };
  }, [form, autosave, register, focusFirst]);

  const effects = editor.effectsOf(event);
  const lock = lockOf(form.program, session.profile, event, useToday());
  const pages = form.pages
    .map((each, at) => ({
      ...each,
      index: at,
      fields: each.fields.filter(({ id }) => !effects.hidden.has(id)),
    }))
    .filter((each) => each.index === 0 || each.fields.length > 0);

  function show(next: number): void {
    setIndex(next);
    inBackground(autosave.flush().then(() => editor.turnTo(next)));
  }

  /** Saves what is being typed, then does the work. Taps meanwhile are dropped. */
  function alone(work: () => Promise<void>): void {
    if (busy.current) return;
    busy.current = true;
    setQuestion(null);
    inBackground(
      autosave
        .flush()
        .then((saved) => (saved ? work() : undefined))
        .finally(() => (busy.current = false)),
    );
  }

  return {
    editor,
    event,
    effects,
    lock,
    pages,
    entry,
    handlers,
    question,
    stored: storedPage !== undefined,
    issues: issuesOf(session, form, event, effects).filter(
      ({ immediate }) => immediate || reviewed,
    ),
    readOnly: lock !== null || event.status === "COMPLETED",
    page: Math.max(0, pages.filter((each) => each.index <= index).length - 1),
    textOf: (id) =>
      entry.unsaved[id]?.text ??
      event.form?.drafts[id] ??
      editor.valueOf(id) ??
      "",
    turnTo: (page) => show(pages[page]?.index ?? 0),
    jumpTo(field) {
      setQuestion(null);
      show(Math.max(0, pageOf(field)));
      focus(field);
    },
    place: (unit, attribute) => inBackground(editor.place({ unit, attribute })),
    complete: (another, anyway) =>
      alone(async () => {
        const issues = await editor.review();
        const doubtful =
          issues.length > 0 || isEmpty(editor.state.getState().event.values);
        setReviewed(true);
        if (issues.some(({ blocks }) => blocks) || (doubtful && !anyway))
          return setQuestion({ kind: "complete", issues, another });
        await editor.setCompleted(true);
        completedAt.current = performance.now();
        if (another) on.another(editor.state.getState().event);
      }),
    uncomplete() {
      if (performance.now() - completedAt.current > DOUBLE_TAP_MS)
        alone(() => editor.setCompleted(false));
    },
    remove: (confirmed) =>
      alone(async () => {
        const now = editor.state.getState();
        const known = now.page ? isOnServer(now.event) : "no";
        const held = confirmed ? await editor.remove() : known;
        if (held !== "no") setQuestion({ kind: "undeletable", held });
        else if (confirmed) on.deleted();
        else setQuestion({ kind: "delete" });
      }),
    dismiss: () => setQuestion(null),
  };
}

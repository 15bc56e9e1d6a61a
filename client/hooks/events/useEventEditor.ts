import { useCallback, useState } from "react";

import type { EventRecord } from "@shared/models/event";
import { optionCombosOf } from "@shared/rules/combos";
import { eventFormOf } from "@shared/rules/events/event-form";
import { unitsReporting } from "@shared/rules/units";

import { useSession } from "@/hooks/useSession";
import { EventEditor, loadRules } from "@/lib/actions/events/event-editor";
import { freshId } from "@/lib/device/fresh-id";
import { type Session, todayOf } from "@/lib/stores/session";

import { type Loaded, useLoaded } from "./useLoaded";

export type { EventEditor };

interface Target {
  program: string;
  event?: { page: string; id: string };
  unit?: string;
  date?: string;
  attribute?: string;
}

async function openEditor(
  session: Session,
  target: Target,
): Promise<EventEditor | null> {
  const { catalog, store } = session;
  const form = eventFormOf(catalog, target.program);
  if (!form) return null;
  const rules = await loadRules(form);
  if (target.event) {
    const { page, id } = target.event;
    const stored = (await store.eventPages.read(page)).events.find(
      (each) => each.id === id,
    );
    return stored ? new EventEditor(session, form, rules, stored, page) : null;
  }
  const units = unitsReporting(catalog, target.program);
  const combo = catalog.categoryCombos.get(form.program.categoryCombo);
  const event: EventRecord = {
    id: freshId(),
    program: target.program,
    stage: form.stage.id,
    unit:
      units.find(({ id }) => units.length === 1 || id === target.unit)?.id ??
      "",
    attribute:
      target.attribute ??
      (combo?.isDefault ? optionCombosOf(combo)[0]?.id : "") ??
      "",
    date: target.date ?? todayOf(session),
    status: "ACTIVE",
    values: {},
  };
  return new EventEditor(session, form, rules, event);
}

/** The value is `null` when the event or its program is gone. A metadata refresh does not reopen the form. */
export function useEventEditor(target: Target): Loaded<EventEditor | null> {
  const [opened] = useState({ session: useSession(), target });
  return useLoaded(
    useCallback(() => openEditor(opened.session, opened.target), [opened]),
  );
}

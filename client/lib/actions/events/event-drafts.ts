import { eventFormOf } from "@shared/rules/events/event-form";

import type { Session } from "@/lib/stores/session";

import { EventEditor, loadRules } from "./event-editor";

/** After a kill, valid text that was still being typed becomes its answer. */
export async function adoptEventDrafts(session: Session): Promise<void> {
  for (const [page, { events }] of session.store.eventPages.unsettled) {
    for (const event of events) {
      const drafts = Object.entries(event.form?.drafts ?? {}).filter(
        ([field]) => !event.form?.refusedOn?.[field],
      );
      const form = eventFormOf(session.catalog, event.program);
      if (!form || drafts.length === 0 || event.status === "COMPLETED")
        continue;
      const editor = new EventEditor(
        session,
        form,
        await loadRules(form),
        event,
        page,
      );
      for (const [field, text] of drafts) await editor.commit(field, { text });
    }
  }
}

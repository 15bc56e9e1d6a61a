import type { ReactElement } from "react";

import { withNames } from "@shared/rules/catalog";
import { formatDay } from "@shared/rules/days";
import { isFileType } from "@shared/rules/value-types";

import { Notice } from "@/components/Notice";
import type { OpenEvent } from "@/hooks/events/useEventForm";
import { wording } from "@/constants/wording";

const words = wording.events;

export function EventNotices({ open }: { open: OpenEvent }): ReactElement {
  const {
    event,
    lock,
    editor: { form, rules },
  } = open;
  const { completion, pending } = event;
  const [unsaved] = Object.values(open.entry.unsaved);
  const first = open.page === 0;
  const needsFile = [...form.fields.values()].some(
    ({ compulsory, valueType }) => compulsory && isFileType(valueType),
  );
  return (
    <>
      {unsaved && (
        <Notice
          icon="alert-triangle"
          tone="error"
          title={wording.form.notSaved}
          body={wording.form.notSavedWhy(unsaved.cause)}
        />
      )}
      {event.status === "COMPLETED" && (
        <Notice
          icon="check-circle"
          tone="complete"
          title={wording.completion.signed(
            completion?.by ?? "",
            completion ? formatDay(completion.at.slice(0, 10)) : "",
          )}
          body={lock ? undefined : wording.completion.readOnly}
        />
      )}
      {lock && (
        <Notice
          icon="lock"
          tone="muted"
          title={wording.statuses.locked}
          body={words.locks[lock]}
        />
      )}
      {pending?.failure && (
        <Notice
          icon="alert-triangle"
          tone="error"
          title={wording.statuses.error}
          body={withNames(form.catalog, pending.failure.message)}
        />
      )}
      {first && needsFile && (
        <Notice
          icon="paperclip"
          tone="warning"
          title={words.needsFile}
          body={words.needsFileHelp}
        />
      )}
      {first && rules.broken.length > 0 && (
        <Notice
          icon="alert-triangle"
          tone="warning"
          title={words.brokenRules(rules.broken.length)}
          body={rules.broken.join("\n")}
        />
      )}
    </>
  );
}

/** These come and go with the answers, so they follow the fields and never move them. */
export function EventRemarks({ open }: { open: OpenEvent }): ReactElement {
  const needs = open.event.pending?.needs;
  return (
    <>
      {open.issues
        .filter(({ field }) => !field)
        .map(({ detail, blocks }, at) => (
          <Notice
            key={at}
            icon="alert-triangle"
            tone={blocks ? "error" : "warning"}
            title={detail}
          />
        ))}
      {open.effects.messages
        .filter(({ kind }) => kind === "info")
        .map(({ text }, at) => (
          <Notice key={at} icon="info" tone="muted" title={text} />
        ))}
      {needs && (
        <Notice
          icon="smartphone"
          tone="draft"
          title={words.waiting}
          body={needs.map(({ message }) => message).join("\n")}
        />
      )}
    </>
  );
}

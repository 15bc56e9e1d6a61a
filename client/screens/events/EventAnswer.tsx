import { type ReactElement, useMemo } from "react";

import type { EventField } from "@shared/rules/events/event-form";

import { ValueControl } from "@/components/form/controls/ValueControl";
import { Label } from "@/components/Label";
import { Panel } from "@/components/Panel";
import type { OpenEvent } from "@/hooks/events/useEventForm";
import { wording } from "@/constants/wording";

/** One question, with its help, control and messages. */
export function EventAnswer({
  open,
  field,
}: {
  open: OpenEvent;
  field: EventField;
}): ReactElement {
  const { id, label, element, compulsory } = field;
  const { effects, event } = open;
  const text = open.textOf(id);
  const hidden = effects.hiddenOptions.get(id);
  const offered = useMemo(
    () =>
      hidden
        ? {
            ...field,
            options: field.options?.filter(
              ({ code }) => !hidden.has(code) || text.split(",").includes(code),
            ),
          }
        : field,
    [field, hidden, text],
  );
  const failure = event.pending?.failure;
  const issues = [
    ...open.issues.filter((issue) => issue.field === id),
    ...(failure?.element === id
      ? [{ detail: failure.message, blocks: true }]
      : []),
  ];
  const assigned = effects.assigned.has(id);
  return (
    <Panel>
      <Label variant="row">
        {compulsory || effects.mandatory.has(id)
          ? wording.events.required(label)
          : label}
      </Label>
      {element.displayDescription ? (
        <Label variant="small" tone="muted">
          {element.displayDescription}
        </Label>
      ) : null}
      <ValueControl
        id={id}
        field={offered}
        name={label}
        text={text}
        invalid={issues.some(({ blocks }) => blocks)}
        readOnly={open.readOnly || assigned}
        catalog={open.editor.form.catalog}
        handlers={open.handlers}
      />
      {assigned && (
        <Label variant="small" tone="muted">
          {wording.events.assigned}
        </Label>
      )}
      {issues.map(({ detail, blocks }, at) => (
        <Label
          key={at}
          role="alert"
          variant="small"
          tone={blocks ? "error" : "warning"}
        >
          {detail}
        </Label>
      ))}
    </Panel>
  );
}

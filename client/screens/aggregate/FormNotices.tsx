import type { ReactElement } from "react";

import { formatDay } from "@shared/rules/days";
import type { FormAccess } from "@shared/rules/form-access";
import { formKey } from "@shared/rules/sheet";

import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { useOnline } from "@/hooks/presentation/useOnline";
import type { OpenForm } from "@/hooks/useAggregateForm";
import { LateNotice } from "@/screens/completion/LateNotice";
import { ClockNotice } from "@/screens/home/ClockNotice";
import { STATUSES } from "@/constants/statuses";
import { wording } from "@/constants/wording";

const words = wording.form;

function whyClosed(access: FormAccess): { title: string; body: string } | null {
  switch (access.state) {
    case "open":
      return null;
    case "locked":
      return {
        title: words.locked,
        body: words.lockedSince(formatDay(access.since)),
      };
    case "future":
      return {
        title: words.notOpen,
        body: words.opensOn(formatDay(access.opensOn)),
      };
    case "notAnInputPeriod":
      return { title: words.notOpen, body: words.notAnInputPeriod };
    case "viewOnly":
      return { title: words.viewOnly, body: words.viewOnlyWhy };
    case "notAssigned":
      return { title: words.viewOnly, body: words.notAssigned };
  }
}

/** What to know before editing: why the form is read-only, and what the phone may lack. */
export function FormNotices({ open }: { open: OpenForm }): ReactElement {
  const online = useOnline();
  const closed = whyClosed(open.access);
  const completion = open.sheet.completions[formKey(open.form)];
  return (
    <>
      <ClockNotice />
      <LateNotice open={open} />
      {closed && <Notice icon="lock" tone="warning" {...closed} />}
      {completion?.completed && (
        <Notice
          icon="check-circle"
          tone="complete"
          title={wording.completion.signed(
            completion.by,
            completion.date && formatDay(completion.date),
          )}
          body={closed ? undefined : wording.completion.readOnly}
        />
      )}
      {!open.downloaded && (
        <Notice
          icon={STATUSES.notDownloaded.icon}
          tone="muted"
          title={words.notDownloaded}
        >
          {online && (
            <ActionButton
              kind="secondary"
              label={words.download}
              onPress={open.download}
            />
          )}
        </Notice>
      )}
    </>
  );
}

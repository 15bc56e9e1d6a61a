import { useRef, useState } from "react";

import { formStatus } from "@shared/rules/sheet";

import type { OpenForm } from "@/hooks/useAggregateForm";
import { useSession } from "@/hooks/useSession";
import { inBackground } from "@/lib/actions/trouble";
import { type FormIssue, formIssues } from "@/lib/completeness/form-issues";
import { completeForm, reopenForm } from "@/lib/completeness/signing";

interface FormCompletion {
  /** Set while the sheet is open. */
  issues: FormIssue[] | null;
  request(): void;
  completeAnyway(): void;
  uncomplete(): void;
  close(): void;
}

export function useFormCompletion(open: OpenForm): FormCompletion {
  const session = useSession();
  const { dataSet, form, layout } = open;
  const [issues, setIssues] = useState<FormIssue[] | null>(null);
  const turn = useRef<Promise<void>>(Promise.resolve());

  /** Hurried taps are dealt with one after another, and a repeat then finds nothing to do. */
  function inTurn(work: () => Promise<void>): void {
    turn.current = turn.current.then(work, work);
    inBackground(turn.current);
  }

  async function request(): Promise<void> {
    const sheet = await open.latest();
    if (!sheet) return;
    const { work } = formStatus(sheet, form, layout);
    if (work === "complete") return;
    const found = formIssues(session, { dataSet, form, sheet });
    if (found.length > 0 || work === "empty") setIssues(found);
    else await completeForm(session, form, layout);
  }
  return {
    issues,
    request: () => inTurn(request),
    completeAnyway() {
      setIssues(null);
      inTurn(() => completeForm(session, form, layout));
    },
    uncomplete: () => inTurn(() => reopenForm(session, form, layout)),
    close: () => setIssues(null),
  };
}

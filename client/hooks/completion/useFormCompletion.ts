import { useState } from "react";

import type { Sheet } from "@shared/models/sheet";
import type { Day } from "@shared/rules/days";
import { cellKey, formStatus } from "@shared/rules/sheet";
import { readInput } from "@shared/rules/typed-input";

import type { OpenForm } from "@/hooks/useAggregateForm";
import { useSession, useToday } from "@/hooks/useSession";
import { setCompleted } from "@/lib/actions/form-entry";
import { inBackground } from "@/lib/actions/trouble";
import { wording } from "@/constants/wording";

interface Issue {
  title: string;
  detail: string;
  blocks: boolean;
  field?: string;
}

interface FormCompletion {
  /** Set while the sheet is open. */
  issues: Issue[] | null;
  request(): void;
  completeAnyway(): void;
  uncomplete(): void;
  close(): void;
}

function issuesOf(
  { layout, form, dataSet }: OpenForm,
  sheet: Sheet,
  today: Day,
): Issue[] {
  return [...layout.inputs].flatMap(([operand, { cell, field }]) => {
    const key = cellKey(operand, form.attribute);
    const { problem } = readInput(field, sheet.drafts[key]?.text ?? "", today);
    const issue = { title: cell.name, field: key };
    if (problem)
      return { ...issue, detail: wording.valueProblems[problem], blocks: true };
    const missing = cell.compulsory && sheet.values[key] === undefined;
    return missing
      ? {
          ...issue,
          detail: wording.completion.missing,
          blocks: dataSet.compulsoryFieldsCompleteOnly,
        }
      : [];
  });
}

export function useFormCompletion(open: OpenForm): FormCompletion {
  const session = useSession();
  const today = useToday();
  const [issues, setIssues] = useState<Issue[] | null>(null);

  async function request(): Promise<void> {
    const sheet = await open.latest();
    if (!sheet) return;
    const found = issuesOf(open, sheet, today);
    if (
      found.length > 0 ||
      formStatus(sheet, open.form, open.layout).work === "empty"
    )
      setIssues(found);
    else await setCompleted(session, open.form, true);
  }
  return {
    issues,
    request: () => inBackground(request()),
    completeAnyway() {
      setIssues(null);
      inBackground(setCompleted(session, open.form, true));
    },
    uncomplete: () => inBackground(setCompleted(session, open.form, false)),
    close: () => setIssues(null),
  };
}

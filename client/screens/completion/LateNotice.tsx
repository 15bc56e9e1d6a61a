import type { ReactElement } from "react";

import { deadlineOf } from "@shared/rules/completeness";
import { daysBetween, formatDay } from "@shared/rules/days";
import { periodOf } from "@shared/rules/periods";

import { Notice } from "@/components/Notice";
import type { OpenForm } from "@/hooks/useAggregateForm";
import { useToday } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

const words = wording.completion.due;

/** Marks a form that is past its deadline and can still be edited. */
export function LateNotice({ open }: { open: OpenForm }): ReactElement | null {
  const today = useToday();
  const deadline = deadlineOf(open.dataSet, periodOf(open.form.period));
  if (open.readOnly || !open.downloaded || today <= deadline) return null;
  return (
    <Notice
      icon="clock"
      tone="warning"
      title={words.timing(daysBetween(today, deadline))}
      body={words.lateBody(formatDay(deadline))}
    />
  );
}

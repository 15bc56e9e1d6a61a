import { useMemo } from "react";

import { nameOf } from "@shared/rules/catalog";
import { unique } from "@shared/rules/collections";
import { isDownloaded } from "@shared/rules/coverage";
import { type DueForm, formsToReport } from "@shared/rules/due";
import { periodName, periodOf } from "@shared/rules/periods";
import { formKey } from "@shared/rules/sheet";

import { useRecord, useSession, useToday } from "@/hooks/useSession";
import { attributeName } from "@/lib/completeness/missing-list";
import { REOPENED } from "@/lib/completeness/signing";
import { COVERAGE } from "@/lib/storage/account-records";

import { usePeriodProgress } from "./usePeriodProgress";

interface DueForms {
  /** `null` while nothing can be said: the user has no facility, or its reports are not here yet. */
  due: (DueForm & { place: string; started: boolean })[] | null;
  error?: string;
}

export function useDueForms(): DueForms {
  const { catalog, profile } = useSession();
  const today = useToday();
  const coverage = useRecord(COVERAGE);
  const reopenings = useRecord(REOPENED);
  const forms = useMemo(
    () =>
      formsToReport(
        catalog,
        profile,
        Object.values(reopenings).map(({ form }) => form),
        today,
      ),
    [catalog, profile, reopenings, today],
  );
  const { progress, error } = usePeriodProgress(
    useMemo(() => unique(forms.map(({ form }) => form.period)), [forms]),
  );
  const known = forms.filter(
    ({ form, dataSet, reopened }) =>
      reopened ||
      isDownloaded(coverage, dataSet, form.unit, periodOf(form.period)),
  );
  if (!progress || known.length === 0) return { due: null, error };

  const due = known.flatMap((each) => {
    const { form } = each;
    const { completions, started } = progress.get(form.period) ?? {};
    if (completions?.[form.unit]?.[formKey(form)]?.completed) return [];
    const place = [
      periodName(periodOf(form.period)),
      profile.organisationUnits.join() !== form.unit &&
        nameOf(catalog, form.unit),
      attributeName(catalog, form),
    ];
    return {
      ...each,
      place: place.filter(Boolean).join(" · "),
      started: started?.[form.unit]?.includes(formKey(form)) ?? false,
    };
  });
  return { due };
}

import { useMemo } from "react";

import {
  serverTemplate,
  type Template,
  totalsTemplate,
} from "@shared/rules/reports/templates";
import { sortByName } from "@shared/rules/text";
import { assignedDataSets } from "@shared/rules/units";

import { useSession } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

/** The server's reports, and one of totals for each form that holds numbers. */
export function useReportList(): { standard: Template[]; totals: Template[] } {
  const { catalog } = useSession();
  return useMemo(
    () => ({
      standard: sortByName(catalog.reports.values()).flatMap(
        ({ id }) => serverTemplate(catalog, id) ?? [],
      ),
      totals: assignedDataSets(catalog)
        .map((dataSet) =>
          totalsTemplate(catalog, dataSet, wording.reports.total),
        )
        .filter(({ operands }) => operands.length > 0),
    }),
    [catalog],
  );
}

import type { Sheet } from "@shared/models/sheet";
import {
  elementFigure,
  type ElementProblem,
  elementProblem,
  methodOf,
  type Operand,
} from "@shared/rules/aggregation/elements";
import {
  digestSheet,
  type Figure,
  type SheetDigest,
  type ValueFacts,
} from "@shared/rules/aggregation/facts";
import { overlaps } from "@shared/rules/aggregation/time";
import type { Span } from "@shared/rules/combos";
import { parsePeriod } from "@shared/rules/periods";

import { COVERAGE } from "@/lib/storage/account-records";
import type { Summary } from "@/lib/storage/summaries";
import type { Session } from "@/lib/stores/session";

type Holder = Pick<Session, "store" | "catalog">;

/** Reads a summary of each stored period that `wanted` picks. */
export async function readPeriods<Digest>(
  { store }: Holder,
  summary: Summary<Sheet, Digest>,
  wanted: (period: Span) => boolean,
): Promise<Map<string, Record<string, Digest>>> {
  const digests = new Map<string, Record<string, Digest>>();
  for (const id of store.sheets.groupNames()) {
    const period = parsePeriod(id);
    if (period && wanted(period))
      digests.set(id, await store.sheetSummaries.read(summary, id));
  }
  return digests;
}

/**
 * These elements' values over a span. `owner` names the cache: give the id of the report or
 * dashboard, so that each keeps its own and finds it again.
 */
export async function readValueFacts(
  session: Holder,
  owner: string,
  elements: Iterable<string>,
  span: Span,
): Promise<ValueFacts> {
  const { catalog, store } = session;
  // Read first, so that a running download cannot claim more than the values below hold.
  const coverage = store.records.get(COVERAGE);
  const ids = new Set(elements);
  if (ids.size === 0) return { catalog, coverage, values: new Map() };
  const looksBack = [...ids].some((id) => methodOf(catalog, id)?.looksBack);
  const summary: Summary<Sheet, SheetDigest> = {
    name: `values-${owner}`,
    version: [...ids].sort().join(),
    of: (sheet) => digestSheet(sheet, ids),
  };
  const values = await readPeriods(session, summary, (period) =>
    looksBack ? period.start <= span.end : overlaps(period, span),
  );
  return { catalog, coverage, values };
}

export type ElementFigure = Figure & { problem: ElementProblem | null };

/** One figure for each operand, in order, at a unit with all below it. */
export async function readElementFigures(
  session: Holder,
  query: { owner: string; operands: Operand[]; unit: string; period: Span },
): Promise<ElementFigure[]> {
  const { owner, operands, unit, period } = query;
  const elements = operands.map(({ element }) => element);
  const facts = await readValueFacts(session, owner, elements, period);
  return operands.map((operand) => ({
    ...elementFigure(facts, operand, { units: [unit], span: period }),
    problem: elementProblem(session.catalog, operand.element),
  }));
}

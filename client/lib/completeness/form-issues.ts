import type { FormRef, Sheet } from "@shared/models/sheet";
import { nameOf, type PeriodicDataSet } from "@shared/rules/catalog";
import { isDownloaded } from "@shared/rules/coverage";
import { formLayout } from "@shared/rules/form-layout";
import { periodOf } from "@shared/rules/periods";
import { cellKey } from "@shared/rules/sheet";
import { formatNumber } from "@shared/rules/text";
import { readInput } from "@shared/rules/typed-input";
import { checkRules, type Finding } from "@shared/rules/validation";
import { isDroppedZero } from "@shared/rules/value-types";

import { COVERAGE } from "@/lib/storage/account-records";
import { type Session, todayOf } from "@/lib/stores/session";
import { wording } from "@/constants/wording";

export interface FormIssue {
  title: string;
  detail: string;
  blocks: boolean;
  /** The key of the cell to jump to. */
  field?: string;
}

interface Subject {
  dataSet: PeriodicDataSet;
  form: FormRef;
  sheet: Sheet;
}

const words = wording.completion;

/** From 2.43 on, DHIS2 stores every zero. */
const dropsZeros = ({ serverVersion }: Session): boolean =>
  !(Number(serverVersion.split(".")[1]) >= 43);

function cellIssues(
  session: Session,
  { dataSet, form, sheet }: Subject,
): FormIssue[] {
  const today = todayOf(session);
  const { inputs } = formLayout(session.catalog, dataSet);
  return [...inputs].flatMap(([operand, { cell, field }]) => {
    const key = cellKey(operand, form.attribute);
    const issue = (detail: string, blocks: boolean): FormIssue => ({
      title: cell.name,
      field: key,
      detail,
      blocks,
    });
    const { text = "", refusedOn = today } = sheet.drafts[key] ?? {};
    const { problem } = readInput(field, text, refusedOn);
    if (problem) return issue(wording.valueProblems[problem], true);
    const value = sheet.values[key];
    const strict = dataSet.compulsoryFieldsCompleteOnly;
    if (cell.compulsory && value === undefined)
      return issue(words.missing, strict);
    if (
      cell.compulsory &&
      strict &&
      dropsZeros(session) &&
      isDroppedZero(field.element, value ?? null)
    )
      return issue(words.zeroNotStored, true);
    const pending = sheet.pending[key];
    return pending?.conflict || pending?.failure?.kind === "refused"
      ? issue(words.heldBack, false)
      : [];
  });
}

function describe({ catalog }: Session, finding: Finding): string {
  if (finding.outcome === "unsupported")
    return words.unsupported(finding.parts);
  if (finding.outcome === "lacksData")
    return words.lacksData(finding.elements.map((id) => nameOf(catalog, id)));
  const figure = (side: number | null): string =>
    side === null ? words.blank : formatNumber(side);
  return [
    words.failed[finding.operator](figure(finding.left), figure(finding.right)),
    finding.rule.displayInstruction,
  ]
    .filter(Boolean)
    .join(" ");
}

function ruleIssues(session: Session, subject: Subject): FormIssue[] {
  const { catalog, store } = session;
  const { dataSet, form } = subject;
  const coverage = store.records.get(COVERAGE);
  const holds = (element: string): boolean =>
    [...catalog.dataSets.values()].some(
      (other) =>
        other.periodType === dataSet.periodType &&
        other.dataSetElements.some(
          ({ dataElement }) => dataElement === element,
        ) &&
        isDownloaded(coverage, other, form.unit, periodOf(form.period)),
    );
  const operands = [...formLayout(catalog, dataSet).inputs.keys()];
  return checkRules({ ...subject, catalog, holds }).map((finding) => {
    const [operand] = finding.reads.flatMap(({ element, combo = "" }) =>
      operands.filter((each) => each.startsWith(`${element}.${combo}`)),
    );
    return {
      title: finding.rule.displayName,
      detail: describe(session, finding),
      blocks: finding.outcome === "failed" && dataSet.validCompleteOnly,
      field: operand && cellKey(operand, form.attribute),
    };
  });
}

/** All that stands between a form and its completion; what blocks it comes first. */
export function formIssues(session: Session, subject: Subject): FormIssue[] {
  const all = [
    ...cellIssues(session, subject),
    ...ruleIssues(session, subject),
  ];
  return [
    ...all.filter(({ blocks }) => blocks),
    ...all.filter(({ blocks }) => !blocks),
  ];
}

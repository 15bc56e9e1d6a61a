import type { Failure } from "@shared/models/delivery";
import type { FormRef, PendingValue, Sheet } from "@shared/models/sheet";
import {
  type Catalog,
  fieldOf,
  nameOf,
  withNames,
} from "@shared/rules/catalog";
import { groupBy, unique } from "@shared/rules/collections";
import { formatMoment } from "@shared/rules/days";
import { formLayout } from "@shared/rules/form-layout";
import {
  formAt,
  formKey,
  pendingInForm,
  queueId,
  splitCellKey,
} from "@shared/rules/sheet";
import { canYield } from "@shared/rules/sheet-edits";

import { wording } from "@/constants/wording";
import { placeOf } from "@/lib/storage/account-store";

import { describePlace, showValue } from "./form-views";

const words = wording.sync;

/** One line under a form on the Sync tab. */
export interface QueueLine {
  /** Cell keys, or the form's key. */
  keys: string[];
  isCompletion?: true;
  title: string;
  message?: string;
  conflict?: { mine: string; theirs: string };
  canKeep?: boolean;
  canYield?: boolean;
}

export interface QueuedForm {
  id: string;
  form: FormRef;
  title: string;
  place: string;
  summary: string;
  note?: string;
  lines: QueueLine[];
}

export function describeFailure(
  catalog: Catalog,
  { kind, message }: Failure,
): string {
  return kind === "unchecked"
    ? words.unchecked(withNames(catalog, message))
    : withNames(catalog, message);
}

function valueLine(
  catalog: Catalog,
  sheet: Sheet,
  key: string,
  pending: PendingValue,
): QueueLine {
  const { element, combo } = splitCellKey(key);
  const known = catalog.dataElements.get(element);
  const field = known && fieldOf(catalog, known);
  const name = [element, combo]
    .map((id) => nameOf(catalog, id))
    .filter((each) => each !== "default")
    .join(", ");
  const mine = showValue(field, sheet.values[key] ?? null);
  const { conflict, failure } = pending;
  const line = {
    keys: [key],
    canYield: canYield(pending),
    canKeep: Boolean(conflict) || failure?.kind === "unchecked",
  };
  if (!conflict)
    return {
      ...line,
      title: `${name}: ${mine}`,
      message: failure && describeFailure(catalog, failure),
    };
  const message = words.changedBy(
    conflict.by,
    conflict.at && formatMoment(conflict.at),
  );
  return {
    ...line,
    title: name,
    message,
    conflict: { mine, theirs: showValue(field, conflict.value) },
  };
}

function queuedForm(catalog: Catalog, sheet: Sheet, form: FormRef): QueuedForm {
  const dataSet = catalog.dataSets.get(form.dataSet);
  const layout = dataSet && formLayout(catalog, dataSet);
  const values = pendingInForm(sheet, form);
  const completion = sheet.completions[formKey(form)];
  const drafts = Object.entries(sheet.drafts).filter(
    ([key, draft]) =>
      draft.dataSet === form.dataSet && key.endsWith(form.attribute),
  );

  // A value gets its own line if the user has to act on it, or can no longer see it in its form.
  const standsAlone = ([key, { conflict, failure }]: [
    string,
    PendingValue,
  ]): boolean =>
    Boolean(conflict) ||
    (failure !== undefined && failure.kind !== "unknown") ||
    !layout?.inputs.has(splitCellKey(key).operand);
  const lines = values
    .filter(standsAlone)
    .map(([key, pending]) => valueLine(catalog, sheet, key, pending));
  const unanswered = values.filter(
    (value) => value[1].failure && !standsAlone(value),
  );
  for (const [message, group] of groupBy(
    unanswered,
    ([, { failure }]) => failure?.message ?? "",
  )) {
    lines.push({
      keys: group.map(([key]) => key),
      title: words.values(group.length),
      message,
    });
  }
  const signing =
    completion?.pending &&
    (completion.completed ? words.completing : words.reopening);
  const failure = completion?.pending?.failure;
  if (signing && failure) {
    lines.push({
      keys: [formKey(form)],
      isCompletion: true,
      title: signing,
      message: describeFailure(catalog, failure),
      canYield: failure.kind === "refused",
    });
  }

  const heldBack =
    signing &&
    completion.completed &&
    pendingInForm(sheet, form, layout).some(
      ([, each]) => each.failure ?? each.conflict,
    );
  return {
    id: queueId(form, formKey(form)),
    form,
    title: nameOf(catalog, form.dataSet),
    place: describePlace(catalog, form),
    summary: [
      values.length > 0 && words.values(values.length),
      signing,
      drafts.length > 0 && words.drafts(drafts.length),
    ]
      .filter(Boolean)
      .join(" · "),
    note: dataSet ? (heldBack && words.heldBack) || undefined : words.formGone,
    lines,
  };
}

/** Where an id stands in for a name that the metadata no longer has, puts the remembered name. */
function withRemembered(
  queued: QueuedForm,
  names: Record<string, string>,
): QueuedForm {
  const named = (text: string): string =>
    text
      .replace(
        /\b[A-Za-z][A-Za-z0-9]{10}\b/g,
        (id) => (Object.hasOwn(names, id) && names[id]) || id,
      )
      .replace(/(,| ·) default\b/, "");
  return {
    ...queued,
    title: named(queued.title),
    place: named(queued.place),
    lines: queued.lines.map((line) => ({ ...line, title: named(line.title) })),
  };
}

/** Every form with work that exists only on this phone, those that need attention first. */
export function queuedForms(
  catalog: Catalog,
  unsettled: ReadonlyMap<string, Sheet>,
  names: Record<string, string>,
): QueuedForm[] {
  return [...unsettled]
    .flatMap(([name, sheet]) => {
      const entered = [
        ...Object.entries(sheet.pending),
        ...Object.entries(sheet.drafts),
      ];
      const keys = unique([
        ...entered.map(([key, { dataSet }]) =>
          formKey({ dataSet, attribute: splitCellKey(key).attribute }),
        ),
        ...Object.keys(sheet.completions).filter(
          (key) => sheet.completions[key]?.pending,
        ),
      ]);
      return keys.map((key) =>
        queuedForm(catalog, sheet, formAt(placeOf(name), key)),
      );
    })
    .map((queued) => withRemembered(queued, names))
    .sort((a, b) => Math.sign(b.lines.length) - Math.sign(a.lines.length));
}

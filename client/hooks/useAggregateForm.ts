import { useEffect, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import type { FormRef, Sheet } from "@shared/models/sheet";
import { isPeriodic, type PeriodicDataSet } from "@shared/rules/catalog";
import { isDownloaded } from "@shared/rules/coverage";
import { type FormAccess, formAccess } from "@shared/rules/form-access";
import {
  formLayout,
  type FormLayout,
  type FormRow,
} from "@shared/rules/form-layout";
import { periodOf } from "@shared/rules/periods";
import {
  cellKey,
  formKey,
  formStatus,
  splitCellKey,
  totalOf,
} from "@shared/rules/sheet";
import { formatNumber } from "@shared/rules/text";
import { isNumericType } from "@shared/rules/value-types";

import { cellWriter } from "@/lib/actions/form-entry";
import { fetchRange } from "@/lib/actions/offline-range";
import { syncAll } from "@/lib/actions/sync";
import { inBackground } from "@/lib/actions/trouble";
import { COVERAGE } from "@/lib/storage/account-records";
import { sheetName } from "@/lib/storage/account-store";
import { cellView, describePlace, formBadges } from "@/lib/views/form-views";
import type { CellView } from "@/constants/cell-view";
import type { StatusLook } from "@/constants/statuses";

import { type FieldEntry, leaveFields, useFieldEntry } from "./useFieldEntry";
import { useRecord, useSession, useToday } from "./useSession";
import { useSheets } from "./useSheets";

/** An aggregate form on screen. */
export interface OpenForm {
  form: FormRef;
  dataSet: PeriodicDataSet;
  layout: FormLayout;
  /** As last drawn. After `flush`, use `latest`. */
  sheet: Sheet;
  place: string;
  access: FormAccess;
  completed: boolean;
  readOnly: boolean;
  downloaded: boolean;
  badges: StatusLook[];
  page: number;
  entry: FieldEntry;
  handlers: Pick<FieldEntry["autosave"], "type" | "commit"> &
    Pick<FieldEntry, "register"> & { next(id: string): void };
  viewsOf(row: FormRow): CellView[];
  totalOf(row: FormRow): string | null;
  /** Stores all typed text, then gives the sheet; `null` if some text could not be stored. */
  latest(): Promise<Sheet | null>;
  turnTo(page: number): void;
  jumpTo(cell: string): void;
  sync(): void;
  download(): void;
}

type FormState =
  | { state: "open"; open: OpenForm }
  | { state: "loading" | "gone" }
  | { state: "failed"; message: string };

/** The cell that a sync error or a report points to is opened on its page. */
export function useAggregateForm(form: FormRef, startCell?: string): FormState {
  const session = useSession();
  const { catalog, profile, store } = session;
  const today = useToday();
  const coverage = useRecord(COVERAGE);
  const name = sheetName(form);
  const { sheets, error } = useSheets(useMemo(() => [name], [name]));
  const sheet = sheets.get(name);
  const [shown] = useState(() => new Map<string, Sheet | undefined>());
  useEffect(() => void shown.set(name, sheet), [shown, name, sheet]);
  const entry = useFieldEntry(
    useMemo(
      () => cellWriter(session, form, () => shown.get(sheetName(form))),
      [session, form, shown],
    ),
  );
  const { autosave, unsaved, register, focus, focusFirst } = entry;

  const dataSet = catalog.dataSets.get(form.dataSet);
  const layout = dataSet && formLayout(catalog, dataSet);
  const pageOf = (cell = ""): number =>
    layout?.inputs.get(splitCellKey(cell).operand)?.page ?? 0;
  const [wantedPage, setPage] = useState(() => {
    if (startCell) focus(startCell);
    return pageOf(startCell);
  });

  const handlers = useMemo(() => {
    function next(id: string): void {
      const inputs = [...(layout?.inputs ?? [])];
      const after = inputs.slice(
        inputs.findIndex(([operand]) => id.startsWith(operand)) + 1,
      );
      if (
        focusFirst(after.map(([operand]) => cellKey(operand, form.attribute)))
      )
        return;
      const here = layout?.inputs.get(splitCellKey(id).operand)?.page;
      const [operand, input] = after[0] ?? [];
      if (!operand || !input || input.page === here) return Keyboard.dismiss();
      setPage(input.page);
      focus(cellKey(operand, form.attribute));
    }
    return { type: autosave.type, commit: autosave.commit, register, next };
  }, [autosave, register, focus, focusFirst, layout, form.attribute]);

  if (!layout || !isPeriodic(dataSet)) return { state: "gone" };
  if (!sheet)
    return error ? { state: "failed", message: error } : { state: "loading" };

  const period = periodOf(form.period);
  const access = formAccess(
    dataSet,
    catalog.organisationUnits.get(form.unit),
    period,
    profile,
    today,
  );
  const completed = sheet.completions[formKey(form)]?.completed ?? false;
  const downloaded = isDownloaded(coverage, dataSet, form.unit, period);
  const keysOf = ({ cells }: FormRow): string[] =>
    cells.map(({ operand }) => cellKey(operand, form.attribute));
  function turnTo(page: number): void {
    void autosave.flush();
    setPage(page);
  }

  const open: OpenForm = {
    form,
    dataSet,
    layout,
    sheet,
    access,
    completed,
    downloaded,
    entry,
    handlers,
    turnTo,
    place: describePlace(catalog, form),
    readOnly: completed || access.state !== "open",
    badges: formBadges(formStatus(sheet, form, layout), downloaded),
    page: Math.max(0, Math.min(wantedPage, layout.pages.length - 1)),
    viewsOf: (row) =>
      keysOf(row).map((key) =>
        cellView(catalog, sheet, key, row.field, today, unsaved[key]),
      ),
    totalOf(row) {
      const { valueType, options } = row.field;
      const adds =
        row.cells.length > 1 &&
        !options &&
        isNumericType(valueType) &&
        !["PERCENTAGE", "UNIT_INTERVAL"].includes(valueType);
      const keys = keysOf(row).filter((_, at) => !row.cells[at]?.greyed);
      // While a cell shows text that is not its value, no total would match what is on screen.
      const total =
        adds && !keys.some((key) => sheet.drafts[key] ?? unsaved[key])
          ? totalOf(sheet, keys)
          : null;
      return total === null ? null : formatNumber(total);
    },
    latest: async () =>
      (await leaveFields(autosave)) ? store.sheets.read(name) : null,
    jumpTo(cell) {
      turnTo(pageOf(cell));
      focus(cell);
    },
    sync: () => inBackground(leaveFields(autosave).then(syncAll)),
    download: () =>
      inBackground(fetchRange(session, [form.unit], [dataSet], period.start)),
  };
  return { state: "open", open };
}

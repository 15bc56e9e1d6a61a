import { useMemo, useState } from "react";
import { useIsFocused } from "@react-navigation/native";

import type { CategoryCombo, OrgUnit } from "@shared/models/form-metadata";
import type { FormRef } from "@shared/models/sheet";
import type { PeriodicDataSet } from "@shared/rules/catalog";
import {
  offeredAttributes,
  type OptionCombo,
  optionCombosOf,
} from "@shared/rules/combos";
import { isDownloaded } from "@shared/rules/coverage";
import {
  formAccess,
  type FormAccess,
  listedPeriods,
} from "@shared/rules/form-access";
import { formLayout } from "@shared/rules/form-layout";
import { attributeSpan } from "@shared/rules/period-access";
import type { Period } from "@shared/rules/periods";
import { EMPTY_SHEET, formStatus } from "@shared/rules/sheet";
import { assignedDataSets, unitsReporting } from "@shared/rules/units";

import { inBackground } from "@/lib/actions/trouble";
import { COVERAGE, LAST_PICK } from "@/lib/storage/account-records";
import { sheetName } from "@/lib/storage/account-store";
import { formBadges } from "@/lib/views/form-views";
import type { StatusLook } from "@/constants/statuses";

import { useRecord, useSession, useToday } from "./useSession";
import { useSheets } from "./useSheets";

interface Picker {
  dataSets: PeriodicDataSet[];
  units: OrgUnit[];
  periods: Period[];
  /** The data set's attribute combo, unless it is the default one. */
  combo?: CategoryCombo;
  attributes: OptionCombo[];
  dataSet?: PeriodicDataSet;
  unit?: OrgUnit;
  period?: Period;
  attribute?: OptionCombo;
  /** Set once every select is filled. */
  form?: FormRef;
  accessOf(period: Period): FormAccess | undefined;
  /** Without `attribute`, of the one that has most to tell. */
  badgesOf(period: Period, attribute?: string): StatusLook[];
  /** Gives the form that the choice completes, if it does. */
  choose(choice: Partial<FormRef>): FormRef | undefined;
}

/** The remembered choice if it is still on offer; a select with one choice fills itself. */
function among<Item extends { id: string }>(
  items: Item[],
  id?: string,
): Item | undefined {
  return items.length === 1 ? items[0] : items.find((item) => item.id === id);
}

const URGENCY = ["error", "dirty", "smsSent", "synced"];
const PROGRESS = ["started", "complete", "empty"];

export function usePicker(): Picker {
  const { catalog, profile, store } = useSession();
  const today = useToday();
  const coverage = useRecord(COVERAGE);
  const [pick, setPick] = useState(() => store.records.get(LAST_PICK));

  const dataSets = assignedDataSets(catalog);
  const dataSet = among(dataSets, pick.dataSet);
  const units = useMemo(
    () => (dataSet ? unitsReporting(catalog, dataSet.id) : []),
    [catalog, dataSet],
  );
  const unit = among(units, pick.unit);
  const periods = useMemo(
    () => (dataSet && unit ? listedPeriods(dataSet, unit, today) : []),
    [dataSet, unit, today],
  );
  const accessOf = (of: Period): FormAccess | undefined =>
    dataSet && formAccess(dataSet, unit, of, profile, today);
  const listed = among(periods, pick.period);
  const period =
    listed && accessOf(listed)?.state !== "future" ? listed : undefined;

  const combo = catalog.categoryCombos.get(dataSet?.categoryCombo ?? "");
  const attributesFor = (of?: Period): OptionCombo[] =>
    combo && dataSet && unit && of
      ? offeredAttributes(combo, unit, attributeSpan(dataSet, of))
      : [];
  function formOf(at?: Period, attributeId?: string): FormRef | undefined {
    const attribute = among(attributesFor(at), attributeId);
    return (
      dataSet &&
      unit &&
      at &&
      attribute && {
        dataSet: dataSet.id,
        unit: unit.id,
        period: at.id,
        attribute: attribute.id,
      }
    );
  }

  // Behind an open form the picker follows no sheet, so that it slows no edit.
  const focused = useIsFocused();
  const names = useMemo(
    () =>
      focused && unit
        ? periods.map(({ id }) => sheetName({ period: id, unit: unit.id }))
        : [],
    [focused, periods, unit],
  );
  const { sheets } = useSheets(names);

  function badgesOf(of: Period, attribute?: string): StatusLook[] {
    if (!dataSet || !unit || !combo) return [];
    const place = { period: of.id, unit: unit.id };
    const sheet =
      store.sheets.peek(sheetName(place)) ?? sheets.get(sheetName(place));
    const candidates = attribute
      ? [attribute]
      : optionCombosOf(combo).map(({ id }) => id);
    const [status] = candidates
      .slice(0, sheet === EMPTY_SHEET ? 1 : undefined)
      .flatMap((id) =>
        sheet
          ? formStatus(
              sheet,
              { ...place, dataSet: dataSet.id, attribute: id },
              formLayout(catalog, dataSet),
            )
          : [],
      )
      .sort(
        (a, b) =>
          URGENCY.indexOf(a.delivery) - URGENCY.indexOf(b.delivery) ||
          PROGRESS.indexOf(a.work) - PROGRESS.indexOf(b.work),
      );
    return status
      ? formBadges(status, isDownloaded(coverage, dataSet, unit.id, of))
      : [];
  }

  const attributes = attributesFor(period);
  return {
    dataSets,
    units,
    periods,
    attributes,
    dataSet,
    unit,
    period,
    accessOf,
    badgesOf,
    combo: combo?.isDefault ? undefined : combo,
    attribute: among(attributes, pick.attribute),
    form: formOf(period, pick.attribute),
    choose(choice) {
      const next = { ...pick, ...choice };
      setPick(next);
      inBackground(store.records.set(LAST_PICK, next));
      const opens = choice.period ?? choice.attribute;
      return opens
        ? formOf(among(periods, next.period), choice.attribute)
        : undefined;
    },
  };
}

import { type ReactElement, useMemo, useState } from "react";

import { nameOf } from "@shared/rules/catalog";
import { offeredAttributes } from "@shared/rules/combos";
import { EVENT_DATE, type EventField } from "@shared/rules/events/event-form";
import { unitsReporting } from "@shared/rules/units";

import { ChoiceSheet } from "@/components/ChoiceSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import type { OpenEvent } from "@/hooks/events/useEventForm";
import { wording } from "@/constants/wording";

import { EventAnswer } from "./EventAnswer";

const DATE_FIELD: EventField = {
  id: EVENT_DATE,
  label: wording.events.date,
  valueType: "DATE",
  compulsory: true,
  listed: false,
  element: {
    id: EVENT_DATE,
    displayName: wording.events.date,
    valueType: "DATE",
    zeroIsSignificant: false,
    aggregationType: "NONE",
    categoryCombo: "",
  },
};

/** When and where the event took place. */
export function EventPlace({ open }: { open: OpenEvent }): ReactElement {
  const { event, readOnly } = open;
  const { catalog, program } = open.editor.form;
  const [sheet, setSheet] = useState<"unit" | "attribute" | null>(null);
  const units = useMemo(
    () => unitsReporting(catalog, program.id),
    [catalog, program],
  );
  const combo = catalog.categoryCombos.get(program.categoryCombo);
  const unit = catalog.organisationUnits.get(event.unit);
  const shown = (id: string): string =>
    id ? nameOf(catalog, id) : wording.common.choose;
  const close = (): void => setSheet(null);
  function place(unitId: string, attribute: string): void {
    close();
    open.place(unitId, attribute);
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="map-pin"
          caption={wording.picker.unit}
          title={shown(event.unit)}
          onPress={readOnly ? undefined : () => setSheet("unit")}
        />
        {combo && !combo.isDefault && (
          <Row
            icon="tag"
            caption={combo.displayName}
            title={shown(event.attribute)}
            disabled={!unit}
            onPress={readOnly ? undefined : () => setSheet("attribute")}
          />
        )}
      </RowGroup>
      <EventAnswer open={open} field={DATE_FIELD} />
      {sheet === "unit" && (
        <UnitSheet
          catalog={catalog}
          units={units}
          chosen={event.unit}
          onChoose={(id) => place(id, event.attribute)}
          onClose={close}
        />
      )}
      {sheet === "attribute" && combo && unit && (
        <ChoiceSheet
          title={combo.displayName}
          chosen={[event.attribute]}
          choices={offeredAttributes(combo, unit, {
            start: event.date,
            end: event.date,
          }).map(({ id, displayName }) => ({ id, label: displayName }))}
          onChoose={(id) => place(event.unit, id)}
          onClose={close}
        />
      )}
    </>
  );
}

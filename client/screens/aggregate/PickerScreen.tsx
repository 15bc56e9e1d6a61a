import { type ReactElement, useState } from "react";

import type { FormRef } from "@shared/models/sheet";
import { formatDay } from "@shared/rules/days";
import { type Period, periodName } from "@shared/rules/periods";

import { type Choice, ChoiceSheet } from "@/components/ChoiceSheet";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import { usePicker } from "@/hooks/usePicker";
import { useSession } from "@/hooks/useSession";
import { STATUSES } from "@/constants/statuses";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

const words = wording.picker;
const { choose: unchosen } = wording.common;

export default function PickerScreen({
  navigation,
}: ScreenProps<"Picker">): ReactElement {
  const { catalog } = useSession();
  const picker = usePicker();
  const { dataSet, unit, period, combo, attribute, form } = picker;
  const [select, setSelect] = useState<keyof FormRef | null>(null);

  const sheetProps = {
    onClose: () => setSelect(null),
    onChoose(id: string): void {
      const chosen = select && picker.choose({ [select]: id });
      setSelect(null);
      if (chosen) navigation.navigate("Form", { form: chosen });
    },
  };

  function periodChoice(each: Period): Choice {
    const access = picker.accessOf(each);
    const choice = { id: each.id, label: periodName(each) };
    if (access?.state === "future")
      return {
        ...choice,
        disabled: true,
        detail: words.opensOn(formatDay(access.opensOn)),
      };
    return {
      ...choice,
      detail: access?.state === "locked" ? STATUSES.locked.word : undefined,
      badges: picker.badgesOf(each),
    };
  }

  if (picker.dataSets.length === 0) {
    return (
      <Page title={words.title} onBack={navigation.goBack}>
        <EmptyState
          icon="inbox"
          title={words.noForms}
          body={words.noFormsHelp}
        />
      </Page>
    );
  }
  return (
    <Page title={words.title} onBack={navigation.goBack}>
      <RowGroup>
        <Row
          icon="grid"
          caption={words.dataSet}
          title={dataSet?.displayName ?? unchosen}
          onPress={() => setSelect("dataSet")}
        />
        <Row
          icon="map-pin"
          caption={words.unit}
          title={unit?.displayName ?? unchosen}
          disabled={!dataSet}
          onPress={() => setSelect("unit")}
        />
        <Row
          icon="calendar"
          caption={words.period}
          title={period ? periodName(period) : unchosen}
          badges={
            period && !(combo && attribute) ? picker.badgesOf(period) : []
          }
          disabled={!unit}
          onPress={() => setSelect("period")}
        />
        {combo && (
          <Row
            icon="briefcase"
            caption={combo.displayName}
            title={attribute?.displayName ?? unchosen}
            badges={
              period && attribute && picker.badgesOf(period, attribute.id)
            }
            disabled={!period}
            onPress={() => setSelect("attribute")}
          />
        )}
      </RowGroup>
      <ActionButton
        label={words.open}
        disabled={!form}
        onPress={() => form && navigation.navigate("Form", { form })}
      />

      {select === "dataSet" && (
        <ChoiceSheet
          title={words.dataSet}
          chosen={[dataSet?.id]}
          choices={picker.dataSets.map(({ id, displayName, periodType }) => ({
            id,
            label: displayName,
            detail: words.periodType(periodType),
          }))}
          {...sheetProps}
        />
      )}
      {select === "unit" && (
        <UnitSheet
          catalog={catalog}
          units={picker.units}
          chosen={unit?.id}
          {...sheetProps}
        />
      )}
      {select === "period" && (
        <ChoiceSheet
          title={words.period}
          chosen={[period?.id]}
          choices={picker.periods.map(periodChoice)}
          emptyText={words.noPeriods}
          {...sheetProps}
        />
      )}
      {select === "attribute" && combo && period && (
        <ChoiceSheet
          title={combo.displayName}
          chosen={[attribute?.id]}
          emptyText={words.noAttributes}
          choices={picker.attributes.map(({ id, displayName }) => ({
            id,
            label: displayName,
            badges: picker.badgesOf(period, id),
          }))}
          {...sheetProps}
        />
      )}
    </Page>
  );
}

import { type ReactElement, useState } from "react";

import { nameOf } from "@shared/rules/catalog";
import { parsePeriod, periodName } from "@shared/rules/periods";
import {
  periodTypesOf,
  reportPeriods,
  type Template,
} from "@shared/rules/reports/templates";

import { ButtonRow } from "@/components/ButtonRow";
import { Chip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import { useSession, useToday } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

const words = wording.picker;

type Selection = { unit?: string; period?: string };

type ReportSelectsProps = Selection & {
  template: Template;
  onChange: (change: Selection) => void;
};

export function ReportSelects({
  template,
  unit,
  period: periodId,
  onChange,
}: ReportSelectsProps): ReactElement {
  const { catalog } = useSession();
  const today = useToday();
  const period = parsePeriod(periodId ?? "");
  const types = periodTypesOf(template);
  const [type, setType] = useState(period?.type ?? types[0] ?? "Monthly");
  const [select, setSelect] = useState<keyof Selection | null>(null);
  const sheetProps = {
    onClose: () => setSelect(null),
    onChoose(id: string): void {
      if (select) onChange({ [select]: id });
      setSelect(null);
    },
  };
  return (
    <>
      <RowGroup>
        <Row
          icon="map-pin"
          caption={words.unit}
          title={unit ? nameOf(catalog, unit) : wording.common.choose}
          onPress={() => setSelect("unit")}
        />
        <Row
          icon="calendar"
          caption={words.period}
          title={period ? periodName(period) : wording.common.choose}
          onPress={() => setSelect("period")}
        />
      </RowGroup>
      {select === "unit" && (
        <UnitSheet catalog={catalog} chosen={unit} {...sheetProps} />
      )}
      {select === "period" && (
        <ChoiceSheet
          key={type}
          title={words.period}
          chosen={[periodId]}
          choices={reportPeriods(type, today).map((each) => ({
            id: each.id,
            label: periodName(each),
          }))}
          footer={
            <ButtonRow>
              {types.map((each) => (
                <Chip
                  key={each}
                  label={words.periodType(each)}
                  chosen={each === type}
                  onPress={() => setType(each)}
                />
              ))}
            </ButtonRow>
          }
          {...sheetProps}
        />
      )}
    </>
  );
}

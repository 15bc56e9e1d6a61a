import { type ReactElement, useState } from "react";

import type { Filters, Range } from "@shared/models/chart";
import { formatDay, shiftMonths } from "@shared/rules/days";
import {
  periodContaining,
  periodName,
  periodOf,
  periodsTouching,
} from "@shared/rules/periods";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { Chip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import { FilterButton } from "@/components/charts/FilterButton";
import { useSession, useToday } from "@/hooks/useSession";
import { wording } from "@/constants/wording";

const words = wording.dashboard;
const PRESETS = [3, 6, 12, 24];
const OLDEST_MONTHS = 60;

function rangeName(range?: Range): string {
  if (!range) return words.ownPeriods;
  return "from" in range
    ? `${formatDay(range.from).slice(-8)} – ${formatDay(range.to).slice(-8)}`
    : words.lastMonths(range.months);
}

export function FilterBar({
  filters: { unit, range },
  onChange,
}: {
  filters: Filters;
  onChange: (change: Filters) => void;
}): ReactElement {
  const { catalog } = useSession();
  const today = useToday();
  const [open, setOpen] = useState<"unit" | "range" | "from" | "to" | null>(
    null,
  );
  const close = (): void => setOpen(null);
  const grain = range?.grain ?? "Monthly";
  const custom = range && "from" in range ? range : undefined;
  const unitName =
    catalog.organisationUnits.get(unit ?? "")?.displayName ?? words.allUnits;

  function chooseUnit(id?: string): void {
    onChange({ unit: id });
    close();
  }

  /** The other end follows when the two would cross. */
  function chooseEnd(id: string): void {
    const { start, end } = periodOf(id);
    const from =
      open === "from" || !custom || custom.from > end ? start : custom.from;
    const to = open === "to" || !custom || custom.to < start ? end : custom.to;
    onChange({ range: { grain, from, to } });
    setOpen("range");
  }

  return (
    <>
      <ButtonRow>
        <FilterButton
          icon="map-pin"
          label={unitName}
          name={words.unit}
          onPress={() => setOpen("unit")}
        />
        <FilterButton
          icon="calendar"
          label={rangeName(range)}
          name={words.period}
          onPress={() => setOpen("range")}
        />
      </ButtonRow>
      {open === "unit" && (
        <UnitSheet
          catalog={catalog}
          chosen={unit}
          onChoose={chooseUnit}
          onClose={close}
          footer={
            <ActionButton
              kind="secondary"
              label={words.allUnits}
              onPress={() => chooseUnit()}
            />
          }
        />
      )}
      {open === "range" && (
        <BottomSheet title={words.period} onClose={close}>
          <ButtonRow>
            <Chip
              label={words.ownPeriods}
              chosen={!range}
              onPress={() => onChange({ range: undefined })}
            />
            {PRESETS.map((months) => (
              <Chip
                key={months}
                label={words.lastMonths(months)}
                chosen={!!range && "months" in range && range.months === months}
                onPress={() => onChange({ range: { grain, months } })}
              />
            ))}
            <Chip
              label={words.custom}
              chosen={!!custom}
              onPress={() =>
                onChange({
                  range: custom ?? {
                    grain,
                    from: periodContaining("Yearly", today).start,
                    to: today,
                  },
                })
              }
            />
          </ButtonRow>
          {custom && (
            <RowGroup>
              {(["from", "to"] as const).map((end) => (
                <Row
                  key={end}
                  caption={words[end]}
                  title={periodName(periodContaining(grain, custom[end]))}
                  onPress={() => setOpen(end)}
                />
              ))}
            </RowGroup>
          )}
          <Label variant="overline" tone="muted">
            {words.showBy}
          </Label>
          <ButtonRow>
            {(["Weekly", "Monthly", "Quarterly", "Yearly"] as const).map(
              (each) => (
                <Chip
                  key={each}
                  label={words.grains[each]}
                  chosen={range?.grain === each}
                  onPress={() =>
                    onChange({
                      range: { ...(range ?? { months: 12 }), grain: each },
                    })
                  }
                />
              ),
            )}
          </ButtonRow>
        </BottomSheet>
      )}
      {(open === "from" || open === "to") && (
        <ChoiceSheet
          title={words[open]}
          choices={periodsTouching(
            grain,
            shiftMonths(today, -OLDEST_MONTHS),
            today,
          )
            .reverse()
            .map((period) => ({ id: period.id, label: periodName(period) }))}
          onChoose={chooseEnd}
          onClose={() => setOpen("range")}
        />
      )}
    </>
  );
}

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { nameOf } from "@shared/rules/catalog";
import { isRealDay } from "@shared/rules/days";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { Chip } from "@/components/Chip";
import { TextBox } from "@/components/TextBox";
import { TextField } from "@/components/TextField";
import { UnitSheet } from "@/components/UnitSheet";
import type { EventFilter } from "@/hooks/events/useEventList";
import { useSession } from "@/hooks/useSession";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

const words = wording.events;
const STATUSES = [
  ["open", words.open],
  ["completed", words.completed],
  ["unsent", wording.statuses.unsent],
] as const;

type EventFiltersProps = {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
};

export function EventFilters({
  filter,
  onChange,
}: EventFiltersProps): ReactElement {
  const { catalog } = useSession();
  const [sheet, setSheet] = useState<"dates" | "unit" | null>(null);
  const set = (change: Partial<EventFilter>): void =>
    onChange({ ...filter, ...change });
  const close = (): void => setSheet(null);
  function chooseUnit(unit?: string): void {
    set({ unit });
    close();
  }
  return (
    <View style={styles.bar}>
      <TextBox
        aria-label={wording.common.search}
        placeholder={wording.common.search}
        autoCorrect={false}
        value={filter.query}
        onChangeText={(query) => set({ query })}
      />
      <ButtonRow>
        {STATUSES.map(([status, label]) => (
          <Chip
            key={status}
            label={label}
            chosen={filter.status === status}
            onPress={() =>
              set({ status: filter.status === status ? undefined : status })
            }
          />
        ))}
        <Chip
          role="checkbox"
          label={filter.unit ? nameOf(catalog, filter.unit) : words.allUnits}
          chosen={Boolean(filter.unit)}
          onPress={() => setSheet("unit")}
        />
        <Chip
          role="checkbox"
          label={words.dates}
          chosen={Boolean(filter.from || filter.to)}
          onPress={() => setSheet("dates")}
        />
      </ButtonRow>
      {sheet === "unit" && (
        <UnitSheet
          catalog={catalog}
          chosen={filter.unit}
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
      {sheet === "dates" && (
        <BottomSheet
          title={words.dates}
          onClose={close}
          footer={<ActionButton label={wording.inputs.done} onPress={close} />}
        >
          {(["from", "to"] as const).map((end) => (
            <TextField
              key={end}
              label={words[end]}
              placeholder={wording.inputs.hints.DATE}
              value={filter[end] ?? ""}
              error={
                filter[end] && !isRealDay(filter[end])
                  ? wording.valueProblems.notDate
                  : undefined
              }
              onChangeText={(text) => set({ [end]: text })}
            />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm } });

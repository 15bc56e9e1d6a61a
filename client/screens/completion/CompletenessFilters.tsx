import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { PeriodHeadings } from "@/components/completion/PeriodHeadings";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { UnitSheet } from "@/components/UnitSheet";
import type { Completeness } from "@/hooks/completion/useCompleteness";
import { useSession } from "@/hooks/useSession";
import { space, TOUCH } from "@/constants/tokens";
import { wording } from "@/constants/wording";

const { picker } = wording;
const words = wording.completion.grid;

export function CompletenessFilters({
  view,
}: {
  view: Completeness;
}): ReactElement {
  const { catalog } = useSession();
  const { filter, dataSet, dataSets, unit, periods, change } = view;
  const [choosing, setChoosing] = useState<"dataSet" | "unit" | null>(null);
  const close = (): void => setChoosing(null);
  return (
    <>
      <RowGroup>
        <Row
          caption={picker.dataSet}
          title={dataSet?.displayName ?? ""}
          onPress={() => setChoosing("dataSet")}
        />
      </RowGroup>
      <View style={styles.line}>
        <Chip
          label={words.all}
          chosen={!filter.missingOnly}
          onPress={() => change({ missingOnly: false })}
        />
        <Chip
          label={words.missing}
          chosen={filter.missingOnly}
          onPress={() => change({ missingOnly: true })}
        />
        <View style={styles.buttons}>
          <IconButton
            icon="map-pin"
            label={`${picker.unit}, ${unit?.displayName ?? words.allUnits}`}
            onPress={() => setChoosing("unit")}
          />
          <IconButton
            icon="chevron-left"
            label={words.earlier}
            onPress={() => change({ back: filter.back + periods.length })}
          />
          <View style={styles.slot}>
            {filter.back > 0 && (
              <IconButton
                icon="chevron-right"
                label={words.later}
                onPress={() =>
                  change({ back: Math.max(0, filter.back - periods.length) })
                }
              />
            )}
          </View>
        </View>
      </View>
      <PeriodHeadings periods={periods} />
      {choosing === "dataSet" && (
        <ChoiceSheet
          title={picker.dataSet}
          choices={dataSets.map(({ id, displayName, periodType }) => ({
            id,
            label: displayName,
            detail: picker.periodType(periodType),
          }))}
          chosen={[dataSet?.id]}
          onChoose={(id) => {
            close();
            change({ dataSet: id, back: 0 });
          }}
          onClose={close}
        />
      )}
      {choosing === "unit" && (
        <UnitSheet
          catalog={catalog}
          chosen={unit?.id}
          onChoose={(id) => {
            close();
            change({ unit: id });
          }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  buttons: { flexDirection: "row", marginLeft: "auto" },
  slot: { width: TOUCH },
});

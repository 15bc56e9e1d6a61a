import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";

import type { Card, Filters } from "@shared/models/chart";
import type { Facts } from "@shared/rules/aggregation/series";
import { spanId } from "@shared/rules/charts/ranges";
import { unique } from "@shared/rules/collections";

import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Panel } from "@/components/Panel";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Chart } from "@/components/charts/Chart";
import { FigureTable } from "@/components/charts/FigureTable";
import { useCard } from "@/hooks/dashboard/useCard";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { Navigation } from "@/navigation/routes";

type DashboardCardProps = {
  facts: Facts;
  card: Card;
  filters: Filters;
  moreOptions: (close: () => void) => ReactNode;
};

const words = wording.dashboard;

export function DashboardCard({
  facts,
  card,
  filters,
  moreOptions,
}: DashboardCardProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { type, setType, lacks, shown } = useCard(facts, card, filters);
  const [open, setOpen] = useState<number | "options" | null>(null);
  const close = (): void => setOpen(null);
  const columns = shown?.data.columns ?? [];
  const hasValues = columns.some(({ cells }) =>
    cells.some(({ value }) => value !== null),
  );
  const picked = typeof open === "number" ? columns[open] : undefined;
  const incomplete = columns.some((column) => column.incomplete);
  const keys = [
    columns.some(({ running }) => running) && words.runningKey,
    incomplete && words.downloadKey,
  ].filter(Boolean);

  return (
    <Panel>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Label variant="strong" role="heading">
            {card.title}
          </Label>
          {shown && (
            <Label variant="caption" tone="muted">
              {shown.subtitle}
            </Label>
          )}
        </View>
        <IconButton
          icon="more-horizontal"
          label={words.options(card.title)}
          onPress={() => setOpen("options")}
        />
      </View>
      {!shown && (
        <Label variant="row" tone="warning">
          {words.cannotShow}
        </Label>
      )}
      {unique(
        lacks.map(
          ({ kind, what }) => words.lacks[kind] + (what ? ` (${what}).` : "."),
        ),
      ).map((text) => (
        <Label key={text} variant="small" tone="muted">
          {text}
        </Label>
      ))}
      {shown && !hasValues && (
        <Label tone="muted" style={styles.empty}>
          {incomplete ? words.notDownloadedHere : words.noData}
        </Label>
      )}
      {shown &&
        hasValues &&
        (type === "table" ? (
          <FigureTable data={shown.data} onPick={setOpen} />
        ) : (
          <Chart
            data={shown.data}
            type={type}
            overUnits={card.over === "units"}
            onPick={setOpen}
          />
        ))}
      {hasValues && keys.length > 0 && (
        <Label variant="caption" tone="muted">
          {keys.join("   ")}
        </Label>
      )}
      {shown && (
        <Label variant="caption" tone="muted">
          {shown.basis}
        </Label>
      )}
      {open === "options" && (
        <BottomSheet title={card.title} onClose={close}>
          <ButtonRow>
            {(["bar", "line", "table"] as const).map((each) => (
              <Chip
                key={each}
                label={words.types[each]}
                chosen={each === type}
                onPress={() => {
                  setType(each);
                  close();
                }}
              />
            ))}
          </ButtonRow>
          {shown && (
            <RowGroup>
              <Row icon="share-2" title={words.share} onPress={shown.share} />
            </RowGroup>
          )}
          {moreOptions(close)}
        </BottomSheet>
      )}
      {shown && picked && typeof open === "number" && (
        <BottomSheet
          title={
            picked.running ? `${picked.name} (${words.running})` : picked.name
          }
          onClose={close}
        >
          <RowGroup>
            {shown
              .pointsAt(open)
              .map(({ series, units, span, details }, line) => (
                <Row
                  key={line}
                  caption={shown.data.lines[line]}
                  title={picked.cells[line]?.spoken ?? ""}
                  detail={details.join("\n")}
                  onPress={() => {
                    close();
                    navigation.navigate("DrillDown", {
                      card: card.id,
                      series,
                      unit: units.join(),
                      period: spanId(span),
                    });
                  }}
                />
              ))}
          </RowGroup>
        </BottomSheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  empty: { textAlign: "center", paddingVertical: space.xxl },
});

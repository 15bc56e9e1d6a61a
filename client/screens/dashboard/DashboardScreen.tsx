import { type ReactElement, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import type { Card } from "@shared/models/chart";

import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { Spinner } from "@/components/Spinner";
import { useBoards } from "@/hooks/dashboard/useBoards";
import { useFacts } from "@/hooks/dashboard/useFacts";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { TabProps } from "@/navigation/routes";

import { CardEditor } from "./CardEditor";
import { DashboardCard } from "./DashboardCard";
import { FilterBar } from "./FilterBar";
import { OwnCardRows } from "./OwnCardRows";

const TWO_COLUMNS_FROM = 700;
const words = wording.dashboard;

export default function DashboardScreen({
  navigation,
}: TabProps<"Dashboard">): ReactElement {
  const {
    boards,
    board,
    isOwn,
    filters,
    chooseBoard,
    setFilters,
    changeCards,
  } = useBoards();
  const { facts, error } = useFacts(board);
  const [editing, setEditing] = useState<Card | "new" | null>(null);
  const wide = useWindowDimensions().width >= TWO_COLUMNS_FROM;

  function save(card: Card): void {
    changeCards((cards) =>
      editing === "new"
        ? [card, ...cards]
        : cards.map((each) => (each.id === card.id ? card : each)),
    );
    setEditing(null);
  }

  return (
    <Page
      title={words.title}
      toolbar={<FilterBar filters={filters} onChange={setFilters} />}
    >
      {boards.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.boards}
        >
          {boards.map(({ id, title }) => (
            <View key={id}>
              <Chip
                label={title}
                chosen={id === board.id}
                onPress={() => chooseBoard(id)}
              />
            </View>
          ))}
        </ScrollView>
      )}
      <ActionButton
        kind="secondary"
        icon="check-square"
        label={words.completeness}
        onPress={() => navigation.navigate("Completeness")}
      />
      {error && (
        <Notice
          icon="alert-triangle"
          tone="error"
          title={words.cannotRead}
          body={error}
        />
      )}
      {!facts && !error && <Spinner />}
      {board.cards.length === 0 && (
        <EmptyState
          icon="bar-chart-2"
          title={words.noCards}
          body={words.noCardsBody}
        />
      )}
      <View style={[styles.cards, wide && styles.grid]}>
        {facts &&
          board.cards.map((card) => (
            <View key={card.id} style={wide && styles.half}>
              <DashboardCard
                facts={facts}
                card={card}
                filters={filters}
                moreOptions={(close) =>
                  isOwn && (
                    <OwnCardRows
                      card={card}
                      cards={board.cards}
                      onEdit={setEditing}
                      onChange={changeCards}
                      onDone={close}
                    />
                  )
                }
              />
            </View>
          ))}
      </View>
      {isOwn && (
        <ActionButton
          kind="secondary"
          icon="plus"
          label={words.addCard}
          onPress={() => setEditing("new")}
        />
      )}
      {editing && (
        <CardEditor
          card={editing === "new" ? undefined : editing}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  boards: { gap: space.sm },
  cards: { rowGap: space.md },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  half: { width: "49%" },
});

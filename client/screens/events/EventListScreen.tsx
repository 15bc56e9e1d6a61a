import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FlashList } from "@shopify/flash-list";

import { nameOf } from "@shared/rules/catalog";
import { formatDay } from "@shared/rules/days";

import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { Label } from "@/components/Label";
import { Page } from "@/components/Page";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Spinner } from "@/components/Spinner";
import { badgesOf } from "@/hooks/events/event-badges";
import { type EventFilter, useEventList } from "@/hooks/events/useEventList";
import { useSession } from "@/hooks/useSession";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { ScreenProps } from "@/navigation/routes";

import { EventFilters } from "./EventFilters";

const words = wording.events;

export default function EventListScreen({
  navigation,
  route,
}: ScreenProps<"EventList">): ReactElement {
  const { program, ...start } = route.params;
  const { catalog } = useSession();
  const [filter, setFilter] = useState<EventFilter>({ query: "", ...start });
  const { value: all, error, items } = useEventList(program, filter);
  const footer = catalog.programs.get(program)?.access && (
    <ActionButton
      icon="plus"
      label={words.add}
      onPress={() =>
        navigation.navigate("EventForm", { program, unit: filter.unit })
      }
    />
  );
  return (
    <Page
      title={nameOf(catalog, program)}
      subtitle={
        all &&
        words.count(items.filter((item) => typeof item !== "string").length)
      }
      onBack={navigation.goBack}
      scrolls={false}
      footer={footer}
      toolbar={<EventFilters filter={filter} onChange={setFilter} />}
    >
      {error ? (
        <EmptyState
          icon="alert-triangle"
          title={wording.common.crashTitle}
          body={error}
        />
      ) : (
        !all && <Spinner />
      )}
      {all?.length === 0 && (
        <EmptyState icon="clipboard" title={words.none} body={words.noneHelp} />
      )}
      {all && all.length > 0 && items.length === 0 && (
        <EmptyState
          icon="search"
          title={words.noMatch}
          body={words.noMatchHelp}
        />
      )}
      {items.length > 0 && (
        <FlashList
          data={items}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={(item) =>
            typeof item === "string" ? item : item.event.id
          }
          getItemType={(item) => typeof item}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {typeof item === "string" ? (
                <Label
                  variant="overline"
                  tone="muted"
                  role="heading"
                  style={styles.day}
                >
                  {formatDay(item)}
                </Label>
              ) : (
                <RowGroup>
                  <Row
                    title={item.title}
                    detail={item.unit}
                    badges={badgesOf(item.event)}
                    onPress={() =>
                      navigation.navigate("EventForm", {
                        program,
                        event: { page: item.page, id: item.event.id },
                        field: item.event.pending?.failure?.element,
                      })
                    }
                  />
                </RowGroup>
              )}
            </View>
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  day: { paddingTop: space.sm },
});

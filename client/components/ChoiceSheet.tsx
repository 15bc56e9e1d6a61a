import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FlashList } from "@shopify/flash-list";

import { fold, matcher } from "@shared/rules/text";

import type { StatusLook } from "@/constants/statuses";
import { space, TOUCH } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import { BottomSheet } from "./BottomSheet";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { TextBox } from "./TextBox";

export interface Choice {
  id: string;
  label: string;
  detail?: string;
  badges?: StatusLook[];
  disabled?: boolean;
  /** Its place in a tree. `open` is absent on a leaf. */
  branch?: { depth: number; open?: boolean };
}

type ChoiceSheetProps = {
  title: string;
  choices: Choice[];
  /** What a search looks through, if more than `choices`. */
  searchable?: Choice[];
  chosen?: readonly (string | undefined)[];
  emptyText?: string;
  footer?: ReactNode;
  onChoose: (id: string) => void;
  onToggleBranch?: (id: string) => void;
  onClose: () => void;
};

const LONG_LIST = 8;

/** A list to choose from. A long one has a search field, and draws only the rows in view. */
export function ChoiceSheet(props: ChoiceSheetProps): ReactElement {
  const {
    title,
    choices,
    searchable = choices,
    chosen = [],
    emptyText,
    footer,
    onChoose,
    onToggleBranch,
    onClose,
  } = props;
  const [query, setQuery] = useState("");
  const searching = query.trim() !== "";
  const folded = useMemo(
    () => (searching ? searchable.map(({ label }) => fold(label)) : []),
    [searching, searchable],
  );
  const matches = matcher(query);
  const shown = searching
    ? searchable.filter((_, at) => matches(folded[at] ?? ""))
    : choices;

  function line({
    id,
    label,
    detail,
    badges,
    disabled,
    branch,
  }: Choice): ReactElement {
    const toggle = (): void => onToggleBranch?.(id);
    const opens = branch?.open !== undefined;
    return (
      <View
        style={[
          styles.line,
          branch && {
            paddingLeft: branch.depth * space.md + (opens ? 0 : TOUCH),
          },
        ]}
      >
        {opens && (
          <IconButton
            icon={branch.open ? "chevron-down" : "chevron-right"}
            label={wording.common[branch.open ? "collapse" : "expand"](label)}
            onPress={toggle}
          />
        )}
        <View style={styles.fill}>
          <Row
            title={label}
            detail={detail}
            badges={badges}
            disabled={disabled && !opens}
            tone={chosen.includes(id) ? "accent" : undefined}
            trailing={
              chosen.includes(id) ? <Icon name="check" tone="accent" /> : null
            }
            onPress={disabled ? toggle : () => onChoose(id)}
          />
        </View>
      </View>
    );
  }

  const nothing = (
    <Label tone="muted" style={styles.nothing}>
      {searching
        ? wording.common.noMatch
        : (emptyText ?? wording.common.nothingToChoose)}
    </Label>
  );
  if (searchable.length <= LONG_LIST) {
    return (
      <BottomSheet title={title} footer={footer} onClose={onClose}>
        {shown.length > 0 ? (
          <RowGroup>
            {shown.map((choice) => (
              <View key={choice.id}>{line(choice)}</View>
            ))}
          </RowGroup>
        ) : (
          nothing
        )}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet tall title={title} footer={footer} onClose={onClose}>
      <TextBox
        aria-label={wording.common.search}
        placeholder={wording.common.search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        style={styles.search}
      />
      <FlashList
        data={shown}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => line(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={nothing}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center" },
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  list: { paddingHorizontal: space.xs },
  nothing: { padding: space.lg, textAlign: "center" },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Option } from "@shared/models/form-metadata";
import { perObject } from "@shared/rules/collections";

import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";
import { SelectBox } from "./SelectBox";

const MOST_CHIPS = 6;

const choicesOf = perObject((options: Option[]) =>
  options.map(({ code, displayName }) => ({ id: code, label: displayName })),
);

/** Labels are shown and codes are stored. Tapping a chosen chip again leaves the field unanswered. */
export function OptionControl({
  id,
  field,
  name,
  text,
  invalid,
  readOnly,
  handlers,
  options,
}: ControlProps & { options: Option[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const many = field.valueType === "MULTI_TEXT";
  const chosen = (many ? text.split(",") : [text]).filter(Boolean);

  function toggle(code: string): void {
    const others = many
      ? chosen.filter((each) => each !== code && field.codes?.has(each))
      : [];
    void handlers.commit(
      id,
      (chosen.includes(code) ? others : [...others, code]).join(),
    );
  }

  if (options.length <= MOST_CHIPS) {
    return (
      <View role="group" aria-label={name} style={styles.chips}>
        {options.map(({ code, displayName }) => (
          <Chip
            key={code}
            role={many || options.length === 1 ? "checkbox" : "radio"}
            label={displayName}
            name={`${name}, ${displayName}`}
            chosen={chosen.includes(code)}
            disabled={readOnly}
            onPress={() => toggle(code)}
          />
        ))}
      </View>
    );
  }

  const shown = chosen
    .map(
      (code) =>
        options.find((option) => option.code === code)?.displayName ?? code,
    )
    .join(", ");
  function settle(next: string): void {
    setOpen(false);
    void handlers.commit(id, next);
  }
  return (
    <>
      <SelectBox
        name={name}
        shown={shown}
        invalid={invalid}
        readOnly={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          choices={choicesOf(options)}
          chosen={chosen}
          footer={
            many ? (
              <ActionButton
                label={wording.inputs.done}
                onPress={() => setOpen(false)}
              />
            ) : (
              text && (
                <ActionButton
                  kind="secondary"
                  label={wording.inputs.clear}
                  onPress={() => settle("")}
                />
              )
            )
          }
          onChoose={many ? toggle : settle}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});

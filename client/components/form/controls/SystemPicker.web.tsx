import { type CSSProperties, type ReactElement, useRef } from "react";
import { View } from "react-native";

import { dateToDay, dayToDate } from "@shared/rules/days";

import { IconButton } from "@/components/IconButton";

import type { PickerProps } from "./picker-props";

const UNSEEN: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  pointerEvents: "none",
};

/** A button for the browser's own calendar or clock. */
export function SystemPicker({
  mode,
  label,
  latest,
  onPick,
}: PickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        icon={mode === "date" ? "calendar" : "clock"}
        label={label}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        aria-hidden
        tabIndex={-1}
        type={mode}
        max={latest && dateToDay(latest)}
        style={UNSEEN}
        onChange={({ target: { value } }) => {
          if (value)
            onPick(
              mode === "date"
                ? dayToDate(value)
                : new Date(`2000-01-01T${value}`),
            );
        }}
      />
    </View>
  );
}

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";
import { Touch } from "./Touch";

type ChipProps = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  /** The accessible name, when the label alone does not say enough. */
  name?: string;
  disabled?: boolean;
};

export function Chip({
  label,
  chosen,
  onPress,
  role = "radio",
  name,
  disabled,
}: ChipProps): ReactElement {
  const { accent, deep, edge } = usePalette();
  const colours = chosen
    ? { backgroundColor: accent, borderColor: accent }
    : { backgroundColor: deep, borderColor: edge };
  return (
    <Touch
      role={role}
      aria-checked={chosen}
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, colours, disabled && !chosen && styles.disabled]}
    >
      {chosen && <Icon name="check" size={16} tone="onAccent" />}
      <Label
        variant="row"
        tone={chosen ? "onAccent" : "text"}
        style={styles.label}
      >
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});

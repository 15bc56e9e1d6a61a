import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import type { IconName } from "@/constants/statuses";
import { radius, space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";
import { Touch } from "./Touch";

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  kind?: "primary" | "secondary" | "danger";
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours, in smaller type. */
  inRow?: boolean;
};

const TONES = {
  primary: "onAccent",
  secondary: "text",
  danger: "error",
} as const;

export function ActionButton({
  label,
  onPress,
  kind = "primary",
  icon,
  disabled,
  inRow,
}: ActionButtonProps): ReactElement {
  const { accent, card, edge } = usePalette();
  const colours =
    kind === "primary"
      ? { backgroundColor: accent, borderColor: accent }
      : { backgroundColor: card, borderColor: edge };
  return (
    <Touch
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        colours,
        inRow && styles.inRow,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
      <Label
        variant={inRow ? "row" : "strong"}
        tone={TONES[kind]}
        style={styles.label}
      >
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: radius.button,
    borderWidth: 1,
    paddingHorizontal: space.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  inRow: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    paddingHorizontal: space.sm,
  },
  label: { textAlign: "center", flexShrink: 1 },
  disabled: { opacity: 0.5 },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import type { IconName } from "@/constants/statuses";
import { radius, space } from "@/constants/tokens";

type FilterButtonProps = {
  name: string;
  label: string;
  icon: IconName;
  onPress: () => void;
};

export function FilterButton({
  name,
  label,
  icon,
  onPress,
}: FilterButtonProps): ReactElement {
  const { card } = usePalette();
  return (
    <Touch
      aria-label={`${name}, ${label}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: card }]}
    >
      <Icon name={icon} size={16} tone="accent" />
      <Label variant="label" numberOfLines={2} style={styles.label}>
        {label}
      </Label>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
});

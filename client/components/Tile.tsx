import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import type { IconName } from "@/constants/statuses";
import { radius, space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";
import { Touch } from "./Touch";

type TileProps = {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
};

export function Tile({
  icon,
  title,
  detail,
  onPress,
}: TileProps): ReactElement {
  return (
    <Touch
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: usePalette().card }]}
    >
      <Icon name={icon} size={24} tone="accent" />
      <Label variant="strong" style={styles.title}>
        {title}
      </Label>
      <Label variant="caption" tone="muted">
        {detail}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    borderRadius: radius.card,
    padding: space.md,
  },
  title: { marginTop: space.xs },
});

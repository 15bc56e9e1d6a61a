import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/statuses";

import { Icon } from "./Icon";
import { Touch } from "./Touch";

type IconButtonProps = { icon: IconName; label: string; onPress: () => void };

export function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

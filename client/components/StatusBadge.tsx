import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { StatusLook } from "@/constants/statuses";
import { space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";

export function StatusBadge({ word, icon, tone }: StatusLook): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} tone={tone} />
      <Label variant="label" tone={tone}>
        {word}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: space.xs },
});

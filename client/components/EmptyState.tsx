import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/statuses";
import { space } from "@/constants/tokens";

import { Icon } from "./Icon";
import { Label } from "./Label";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={40} tone="muted" />
      <Label variant="title" style={styles.centred}>
        {title}
      </Label>
      {body ? (
        <Label tone="muted" style={styles.centred}>
          {body}
        </Label>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.huge,
    paddingHorizontal: space.lg,
  },
  centred: { textAlign: "center" },
});

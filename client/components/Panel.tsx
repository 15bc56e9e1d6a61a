import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space } from "@/constants/tokens";

/** A padded card. */
export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return (
    <View
      style={[styles.panel, { backgroundColor: usePalette().card }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, padding: space.md, gap: space.sm },
});

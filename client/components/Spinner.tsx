import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={wording.common.loading}
      color={usePalette().accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.huge } });

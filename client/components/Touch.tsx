import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { TOUCH } from "@/constants/tokens";

type TouchProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: big enough for a thumb, and it shows the press. */
export function Touch({ style, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});

import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import type { Tone } from "@/constants/palettes";
import { type } from "@/constants/tokens";

type LabelProps = TextProps & { variant?: keyof typeof type; tone?: Tone };

/** All text goes through this. */
export function Label({
  variant = "body",
  tone = "text",
  style,
  ...rest
}: LabelProps): ReactElement {
  return (
    <Text
      style={[type[variant], { color: usePalette()[tone] }, style]}
      {...rest}
    />
  );
}

import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { font, radius, space, TOUCH } from "@/constants/tokens";

export type TextBoxProps = TextInputProps & {
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bare text input. Give it an `aria-label`. */
export function TextBox({
  invalid,
  style,
  ...rest
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: rest.readOnly ? "transparent" : palette.deep,
    borderColor: invalid
      ? palette.error
      : rest.readOnly
        ? palette.divider
        : palette.edge,
  };
  return (
    <TextInput
      aria-invalid={invalid}
      editable={!rest.readOnly}
      placeholderTextColor={palette.muted}
      keyboardAppearance={palette.isDark ? "dark" : "light"}
      style={[styles.box, colours, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: font.medium,
    fontSize: 16,
  },
});

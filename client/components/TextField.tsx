import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";

import { Label } from "./Label";
import { TextBox, type TextBoxProps } from "./TextBox";

type TextFieldProps = TextBoxProps & { label: string; error?: string };

/** A text input with its label above and its error below. */
export function TextField({
  label,
  error,
  ...rest
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Label variant="label" tone="muted" aria-hidden>
        {label}
      </Label>
      <TextBox
        aria-label={label}
        invalid={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        {...rest}
      />
      {error ? (
        <Label variant="small" tone="error" role="alert">
          {error}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });

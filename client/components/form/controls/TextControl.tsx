import { type ReactElement, useCallback, useRef, useState } from "react";
import {
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputProps,
} from "react-native";

import { isNumericType } from "@shared/rules/value-types";

import { TextBox } from "@/components/TextBox";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";

/** iOS's number pads have no minus sign, so signed numbers get its punctuation keyboard. */
const SIGNED = Platform.select<TextInputProps>({
  ios: { keyboardType: "numbers-and-punctuation" },
  web: { inputMode: "decimal" },
  default: { keyboardType: "numeric" },
});

const DATED: TextInputProps = Platform.OS === "ios" ? SIGNED : {};

const KEYBOARDS: Record<string, TextInputProps> = {
  INTEGER_POSITIVE: { keyboardType: "number-pad" },
  INTEGER_ZERO_OR_POSITIVE: { keyboardType: "number-pad" },
  INTEGER: SIGNED,
  INTEGER_NEGATIVE: SIGNED,
  NUMBER: SIGNED,
  PERCENTAGE: { keyboardType: "decimal-pad" },
  UNIT_INTERVAL: { keyboardType: "decimal-pad" },
  DATE: DATED,
  AGE: DATED,
  DATETIME: DATED,
  TIME: DATED,
  PHONE_NUMBER: { keyboardType: "phone-pad" },
  EMAIL: { keyboardType: "email-address" },
  URL: { keyboardType: "url" },
  TEXT: { autoCapitalize: "sentences" },
  LONG_TEXT: {
    autoCapitalize: "sentences",
    multiline: true,
    returnKeyType: undefined,
    submitBehavior: "newline",
  },
};

/** A typed value. Keys redraw this input alone; the form hears of them through `handlers`. */
export function TextControl({
  id,
  field,
  name,
  text,
  invalid,
  readOnly,
  handlers,
}: ControlProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const keys = useRef(0);
  const register = useCallback(
    (input: TextInput | null) => handlers.register(id, input),
    [handlers, id],
  );

  async function leave(): Promise<void> {
    const keysThen = keys.current;
    await handlers.commit(id);
    if (keys.current === keysThen) setTyped(null);
  }

  const numeric = isNumericType(field.valueType);
  return (
    <TextBox
      ref={register}
      aria-label={name}
      value={readOnly ? text : (typed ?? text)}
      invalid={invalid}
      readOnly={readOnly}
      placeholder={readOnly ? undefined : wording.inputs.hints[field.valueType]}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus={numeric}
      returnKeyType="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(next) => {
        keys.current += 1;
        setTyped(next);
        handlers.type(id, next);
      }}
      onBlur={() => void leave()}
      onSubmitEditing={() => {
        void leave();
        handlers.next(id);
      }}
      style={[
        numeric && styles.number,
        field.valueType === "LONG_TEXT" && styles.long,
      ]}
      {...KEYBOARDS[field.valueType]}
    />
  );
}

const styles = StyleSheet.create({
  number: { textAlign: "right" },
  long: { minHeight: 96, textAlignVertical: "top" },
});

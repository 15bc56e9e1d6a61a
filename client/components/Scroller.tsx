import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { space } from "@/constants/tokens";

export { KeyboardProvider as KeyboardHost } from "react-native-keyboard-controller";

/** Keeps the focused field, and the error below it, clear of the keyboard. */
export function Scroller(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.huge}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

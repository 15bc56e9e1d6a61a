import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as KeyboardHost } from "react";

/** A browser keeps the focused field in view by itself. */
export function Scroller(props: ScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

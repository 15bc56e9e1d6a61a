import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space } from "@/constants/tokens";

import { Label } from "./Label";

/** Rows in one card, under a caption. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { card, divider } = usePalette();
  return (
    <View style={styles.group}>
      {title ? (
        <Label
          variant="overline"
          tone="muted"
          role="heading"
          style={styles.title}
        >
          {title}
        </Label>
      ) : null}
      <View style={[styles.card, { backgroundColor: card }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, at) => (
            <View
              key={row.key}
              style={at > 0 && [styles.divided, { borderColor: divider }]}
            >
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { marginHorizontal: space.sm },
  card: { borderRadius: radius.card, overflow: "hidden" },
  divided: { borderTopWidth: 1 },
});

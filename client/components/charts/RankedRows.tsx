import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/Label";
import { RowGroup } from "@/components/RowGroup";
import { Icon } from "@/components/Icon";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space } from "@/constants/tokens";

type RankedRowsProps = {
  title: string;
  parts: { id: string; name: string; text: string; share: number }[];
  onPress?: (id: string) => void;
};

export function RankedRows({
  title,
  parts,
  onPress,
}: RankedRowsProps): ReactElement | null {
  const { accent } = usePalette();
  if (parts.length === 0) return null;
  return (
    <RowGroup title={title}>
      {parts.map(({ id, name, text, share }) => (
        <Touch
          key={id}
          role={onPress ? "button" : "none"}
          disabled={!onPress}
          aria-label={`${name}: ${text}`}
          onPress={() => onPress?.(id)}
          style={styles.part}
        >
          <View style={styles.words}>
            <Label variant="row" style={styles.name}>
              {name}
            </Label>
            <Label variant="row">{text}</Label>
            {onPress && <Icon name="chevron-right" size={18} tone="muted" />}
          </View>
          <View
            style={[
              styles.bar,
              { width: `${share * 100}%`, backgroundColor: accent },
            ]}
          />
        </Touch>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  part: { padding: space.md, gap: space.sm },
  words: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
  bar: { height: 6, borderRadius: radius.pill },
});

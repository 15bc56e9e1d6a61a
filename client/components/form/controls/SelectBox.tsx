import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

type SelectBoxProps = {
  name: string;
  shown: string;
  invalid: boolean;
  readOnly: boolean;
  onPress: () => void;
};

/** Looks like a field, and opens a sheet. */
export function SelectBox({
  name,
  shown,
  invalid,
  readOnly,
  onPress,
}: SelectBoxProps): ReactElement {
  const { deep, edge, error, divider } = usePalette();
  const colours = readOnly
    ? { borderColor: divider }
    : { backgroundColor: deep, borderColor: invalid ? error : edge };
  return (
    <Touch
      aria-label={shown ? `${name}, ${shown}` : name}
      disabled={readOnly}
      onPress={onPress}
      style={[styles.box, colours]}
    >
      <Label tone={shown ? "text" : "muted"} style={styles.text}>
        {shown || (readOnly ? "" : wording.common.choose)}
      </Label>
      {!readOnly && <Icon name="chevron-down" size={18} tone="muted" />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});

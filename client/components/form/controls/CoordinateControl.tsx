import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { TextField } from "@/components/TextField";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";

/** People say latitude first; the server stores `[longitude,latitude]`. */
const AXES = [
  [1, wording.inputs.latitude],
  [0, wording.inputs.longitude],
] as const;

export function CoordinateControl({
  id,
  name,
  text,
  readOnly,
  handlers,
}: ControlProps): ReactElement {
  const [typed, setTyped] = useState<string[] | null>(null);
  const parts = typed ?? text.replace(/[[\]]/g, "").split(",");
  function change(axis: number, next: string): void {
    const pair = [0, 1].map((at) => (at === axis ? next : (parts[at] ?? "")));
    setTyped(pair);
    handlers.type(
      id,
      pair.some(Boolean)
        ? `[${pair.map((part) => part.replace(",", ".")).join()}]`
        : "",
    );
  }
  return (
    <View style={styles.pair}>
      {AXES.map(([axis, label]) => (
        <TextField
          key={axis}
          label={label}
          aria-label={`${name}, ${label}`}
          value={parts[axis] ?? ""}
          readOnly={readOnly}
          keyboardType={
            Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"
          }
          onChangeText={(next) => change(axis, next)}
          onBlur={() => void handlers.commit(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: space.sm } });

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  dateToDay,
  dayToDate,
  isRealDay,
  shiftMonths,
} from "@shared/rules/days";
import { toPlainDigits } from "@shared/rules/typed-input";

import { TextBox } from "@/components/TextBox";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import type { ControlProps } from "./control-props";
import { SystemPicker } from "./SystemPicker";
import { TextControl } from "./TextControl";

const words = wording.inputs;

/** A date, time or birth date: typed, or picked. An age can be given in years instead. */
export function DatedControl(props: ControlProps): ReactElement {
  const { id, field, name, text, readOnly, handlers } = props;
  const [picks, setPicks] = useState(0);
  const [years, setYears] = useState("");
  const [opened] = useState(() => new Date());
  const mode = field.valueType === "TIME" ? "time" : "date";
  const time = /^([01]\d|2[0-3]):[0-5]\d$/.test(text)
    ? new Date(`2000-01-01T${text}`)
    : opened;

  function pick(picked: Date): void {
    setPicks(picks + 1);
    setYears("");
    void handlers.commit(
      id,
      mode === "date" ? dateToDay(picked) : picked.toTimeString().slice(0, 5),
    );
  }

  function typeYears(typed: string): void {
    const digits = toPlainDigits(typed);
    setYears(typed);
    handlers.type(
      id,
      /^\d{1,3}$/.test(digits)
        ? shiftMonths(dateToDay(opened), -12 * Number(digits))
        : digits,
    );
  }

  return (
    <View style={styles.line}>
      <View style={styles.text}>
        {/* A pick replaces whatever was being typed. */}
        <TextControl key={picks} {...props} />
      </View>
      {!readOnly && (
        <SystemPicker
          mode={mode}
          label={words.pick(name)}
          value={isRealDay(text) ? dayToDate(text) : time}
          latest={mode === "time" || field.allowFutureDate ? undefined : opened}
          onPick={pick}
        />
      )}
      {!readOnly && field.valueType === "AGE" && (
        <TextBox
          aria-label={words.inYears(name)}
          placeholder={words.years}
          keyboardType="number-pad"
          value={years}
          onChangeText={typeYears}
          onBlur={() => void handlers.commit(id)}
          style={styles.years}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
  },
  text: { flexGrow: 1, flexBasis: 120 },
  years: { width: "100%" },
});

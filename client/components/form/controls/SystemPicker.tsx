import { type ComponentProps, type ReactElement, useState } from "react";
import { Platform } from "react-native";
import type NativePicker from "@react-native-community/datetimepicker";

import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { IconButton } from "@/components/IconButton";
import { usePalette } from "@/hooks/presentation/usePalette";
import { wording } from "@/constants/wording";

import type { PickerProps } from "./picker-props";

/** The package needs its native module at import, so it is loaded when a picker is first opened. */
function DateTimePicker(
  props: ComponentProps<typeof NativePicker>,
): ReactElement {
  const Picker: typeof NativePicker =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require("@react-native-community/datetimepicker").default;
  return <Picker {...props} />;
}

/** A button for the phone's own calendar or clock. Android shows a dialog; iOS needs a sheet around it. */
export function SystemPicker({
  mode,
  label,
  value,
  latest,
  onPick,
}: PickerProps): ReactElement {
  const [shown, setShown] = useState<Date | null>(null);
  const { text } = usePalette();
  const close = (): void => setShown(null);
  function pick(picked: Date): void {
    close();
    onPick(picked);
  }
  return (
    <>
      <IconButton
        icon={mode === "date" ? "calendar" : "clock"}
        label={label}
        onPress={() => setShown(value)}
      />
      {shown &&
        (Platform.OS === "ios" ? (
          <BottomSheet
            title={label}
            onClose={close}
            footer={
              <ActionButton
                label={wording.inputs.done}
                onPress={() => pick(shown)}
              />
            }
          >
            <DateTimePicker
              mode={mode}
              display="spinner"
              textColor={text}
              value={shown}
              maximumDate={latest}
              onValueChange={(_event, picked) => setShown(picked)}
            />
          </BottomSheet>
        ) : (
          <DateTimePicker
            mode={mode}
            value={shown}
            maximumDate={latest}
            onValueChange={(_event, picked) => pick(picked)}
            onDismiss={close}
          />
        ))}
    </>
  );
}

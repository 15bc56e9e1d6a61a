export interface PickerProps {
  mode: "date" | "time";
  /** The accessible name of the button that opens it. */
  label: string;
  value: Date;
  latest?: Date;
  onPick: (picked: Date) => void;
}

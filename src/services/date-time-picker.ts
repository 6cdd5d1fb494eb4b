/** Shown inline on iOS and as a system dialog on Android, for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  /** Read and reported in the device's time zone. */
  value: Date;
  onChange(value: Date): void;
  /** Called when a dialog closes, with or without a choice. */
  onClose(): void;
}

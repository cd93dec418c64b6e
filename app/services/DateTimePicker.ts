/** Memoise the callbacks: a new one resets the selection in an open Android dialog. */
export interface DateTimePickerProps {
  /** Read by screen readers. */
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose(): void;
}

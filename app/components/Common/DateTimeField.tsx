import { useCallback, useState } from "react";
import { View } from "react-native";

import { formatClockTime, formatDate } from "../../../domain/format/dates";
import { useServices } from "../../contexts/RuntimeContext";
import type { DateTimePickerProps } from "../../services/DateTimePicker";
import { ListRow } from "./ListRow";

interface DateTimeFieldProps extends Pick<DateTimePickerProps, "label" | "mode" | "onChange"> {
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  /** What the picker opens at while `value` is null. */
  defaultValue: string;
}

function formatValue(mode: DateTimePickerProps["mode"], value: string | null): string {
  if (value === null) return "Not set";
  return mode === "date" ? `${formatDate(value)} ${value.slice(0, 4)}` : formatClockTime(value);
}

/** A row that opens the system's date or time picker. */
export function DateTimeField({ label, mode, value, defaultValue, onChange }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = useCallback(() => setIsOpen(false), []);
  const valueText = formatValue(mode, value);
  return (
    <View>
      <ListRow
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        title={label}
        subtitle={valueText}
        accessibilityLabel={`${label}: ${valueText}`}
        divider={false}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={value ?? defaultValue}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

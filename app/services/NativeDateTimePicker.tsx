import SystemPicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useCallback } from "react";
import { Platform, StyleSheet } from "react-native";

import { useTheme } from "../contexts/ThemeContext";
import type { DateTimePickerProps } from "./DateTimePicker";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;
/** Gives a time its date. Daylight saving skips no hour on it. */
const REFERENCE_DATE = new Date(2001, 0, 15);

/** Inline on iOS, and a dialog on Android. */
export function NativeDateTimePicker({
  label,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const isDialog = Platform.OS === "android";
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      if (isDialog) onClose();
      onChange(format(date, VALUE_FORMATS[mode]));
    },
    [isDialog, mode, onChange, onClose],
  );
  return (
    <SystemPicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? "default" : IOS_DISPLAYS[mode]}
      value={parse(value, VALUE_FORMATS[mode], REFERENCE_DATE)}
      accentColor={colors.primary}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});

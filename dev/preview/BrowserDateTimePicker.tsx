import { useTheme } from "../../app/contexts/ThemeContext";
import type { DateTimePickerProps } from "../../app/services/DateTimePicker";

export function BrowserDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps) {
  const { isDark } = useTheme();
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      max={mode === "date" ? "9999-12-31" : undefined}
      style={{ padding: 12, fontSize: 16, colorScheme: isDark ? "dark" : "light" }}
    />
  );
}

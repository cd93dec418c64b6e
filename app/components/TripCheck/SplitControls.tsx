import { StyleSheet, View } from "react-native";

import { formatDuration, formatKm } from "../../../domain/format/quantities";
import type { SplitOptions, TravelStyle } from "../../../domain/schedule/splitIntoDays";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { SegmentedControl } from "../Common/SegmentedControl";
import { Stepper } from "../Common/Stepper";

export const DEFAULT_LIMITS = { hours: 5, km: 400 };

const UNITS = [
  { value: "hours", label: "By hours" },
  { value: "km", label: "By km" },
] as const;

const LIMIT_RANGES = {
  hours: { min: 1, max: 10, step: 0.5, formatValue: (hours: number) => formatDuration(hours * 60) },
  km: { min: 50, max: 1_000, step: 50, formatValue: formatKm },
};

const STYLES: readonly { style: TravelStyle; label: string }[] = [
  { style: "any", label: "Anywhere" },
  { style: "free_camps", label: "Free camps" },
  { style: "bush_camps", label: "Bush camps" },
  { style: "caravan_parks", label: "Caravan parks" },
  { style: "roadhouses", label: "Roadhouses" },
];

interface SplitControlsProps {
  options: SplitOptions;
  onChange(options: SplitOptions): void;
}

export function SplitControls({ options, onChange }: SplitControlsProps) {
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Limit each day"
        options={UNITS}
        value={options.unit}
        onChange={(unit) => onChange({ ...options, unit, limit: DEFAULT_LIMITS[unit] })}
      />
      <Stepper
        label="Most in a day"
        value={options.limit}
        onChange={(limit) => onChange({ ...options, limit })}
        {...LIMIT_RANGES[options.unit]}
      />
      <AppText variant="bodyStrong">Where you like to stay</AppText>
      <View style={styles.chips}>
        {STYLES.map(({ style, label }) => (
          <Chip
            key={style}
            label={label}
            selected={style === options.style}
            onPress={() => onChange({ ...options, style })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});

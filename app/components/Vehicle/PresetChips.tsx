import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  isPresetApplied,
  VEHICLE_PRESETS,
  type VehiclePreset,
} from "../../../domain/vehicle/presets";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import type { VehicleFormControl } from "./VehicleTextField";

interface PresetChipsProps {
  control: VehicleFormControl;
  onSelect(preset: VehiclePreset): void;
}

export function PresetChips({ control, onSelect }: PresetChipsProps) {
  const values = useWatch({ control });
  return (
    <View style={styles.presets}>
      <AppText variant="labelStrong">Start with the closest, then put in your own figures</AppText>
      <View style={styles.chips}>
        {VEHICLE_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={isPresetApplied(preset, values)}
            onPress={() => onSelect(preset)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});

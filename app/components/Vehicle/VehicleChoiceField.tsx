import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "../Common/AppText";
import { SegmentedControl } from "../Common/SegmentedControl";
import type { VehicleFormControl } from "./VehicleTextField";

interface VehicleChoiceFieldProps {
  control: VehicleFormControl;
  name: "fuelType" | "vehicleClass";
  label: string;
  options: readonly { value: string; label: string }[];
}

export function VehicleChoiceField({ control, name, label, options }: VehicleChoiceFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View style={styles.field}>
      <AppText variant="labelStrong">{label}</AppText>
      <SegmentedControl<string> label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

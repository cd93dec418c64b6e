import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { TOWING_FACTOR } from "../../../domain/fuel/consumption";
import { MAX_PEOPLE_COUNT } from "../../../domain/limits";
import { VEHICLE_CLASS_OPTIONS } from "../../../domain/vehicle/describeVehicle";
import { SPACING } from "../../constants/layout";
import { SectionHeader } from "../Common/SectionHeader";
import { Stepper } from "../Common/Stepper";
import { ToggleRow } from "../Common/ToggleRow";
import { VehicleChoiceField } from "./VehicleChoiceField";
import { VehicleTextField, type VehicleFormControl } from "./VehicleTextField";

const FUEL_TYPE_OPTIONS = [
  { value: "diesel", label: "Diesel" },
  { value: "petrol", label: "Petrol" },
] as const;

interface VehicleFieldsProps {
  control: VehicleFormControl;
}

export function VehicleFields({ control }: VehicleFieldsProps) {
  return (
    <>
      <View style={styles.row}>
        <VehicleTextField
          control={control}
          name="tankLitres"
          label="Tank"
          suffix="L"
          keyboardType="decimal-pad"
          containerStyle={styles.column}
        />
        <VehicleTextField
          control={control}
          name="extraLitres"
          label="Jerry cans"
          placeholder="0"
          suffix="L"
          keyboardType="decimal-pad"
          containerStyle={styles.column}
        />
      </View>
      <VehicleTextField
        control={control}
        name="litresPer100Km"
        label="Fuel use"
        suffix="L/100 km"
        hint="Loaded, on the highway, without a trailer."
        keyboardType="decimal-pad"
      />
      <Controller
        control={control}
        name="isTowing"
        render={({ field }) => (
          <ToggleRow
            title="Towing"
            subtitle={`Allows ${Math.round((TOWING_FACTOR - 1) * 100)}% more fuel`}
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      <VehicleChoiceField
        control={control}
        name="fuelType"
        label="Fuel"
        options={FUEL_TYPE_OPTIONS}
      />
      <VehicleChoiceField
        control={control}
        name="vehicleClass"
        label="Kind of vehicle"
        options={VEHICLE_CLASS_OPTIONS}
      />
      <Controller
        control={control}
        name="peopleCount"
        render={({ field }) => (
          <Stepper
            label="People aboard"
            hint="For how much water to carry"
            min={1}
            max={MAX_PEOPLE_COUNT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionHeader title="If someone has to find you" detail="Optional" />
      <VehicleTextField
        control={control}
        name="name"
        label="Colour and model"
        placeholder="White Prado"
      />
      <VehicleTextField
        control={control}
        name="registration"
        label="Rego"
        autoCapitalize="characters"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1 },
});

import { useController, type Control } from "react-hook-form";

import type { Vehicle } from "../../../domain/schemas/vehicle";
import type { VehicleFormValues } from "../../../domain/vehicle/vehicleForm";
import { TextField, type TextFieldProps } from "../Common/TextField";

export type VehicleFormControl = Control<VehicleFormValues, unknown, Vehicle>;

interface VehicleTextFieldProps extends TextFieldProps {
  control: VehicleFormControl;
  name: "name" | "registration" | "tankLitres" | "extraLitres" | "litresPer100Km";
}

export function VehicleTextField({ control, name, ...fieldProps }: VehicleTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}

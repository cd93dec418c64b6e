import type { VehicleClass } from "../../../domain/schemas/common";
import { VEHICLE_CLASS_OPTIONS } from "../../../domain/vehicle/describeVehicle";
import { AppText } from "../Common/AppText";
import { SegmentedControl } from "../Common/SegmentedControl";

const DESCRIPTIONS: Record<VehicleClass, string> = {
  "2wd": "Keeps to sealed roads wherever it can.",
  "4wd": "Takes the quickest way, gravel included.",
  caravan: "Keeps to sealed roads and allows for towing speeds.",
};

interface VehicleClassControlProps {
  value: VehicleClass;
  onChange(value: VehicleClass): void;
}

export function VehicleClassControl({ value, onChange }: VehicleClassControlProps) {
  return (
    <>
      <SegmentedControl
        label="Vehicle"
        options={VEHICLE_CLASS_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <AppText variant="label" tone="muted">
        {DESCRIPTIONS[value]}
      </AppText>
    </>
  );
}

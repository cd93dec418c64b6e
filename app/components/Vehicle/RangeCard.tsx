import { useWatch } from "react-hook-form";

import { formatKm } from "../../../domain/format/quantities";
import { computeSafeRangeKm, SURFACE_FACTORS } from "../../../domain/fuel/consumption";
import { fuelProfileFormSchema } from "../../../domain/vehicle/vehicleForm";
import { GradientCard } from "../Common/GradientCard";
import type { VehicleFormControl } from "./VehicleTextField";

interface RangeCardProps {
  control: VehicleFormControl;
}

/** The range that the form's current figures give. */
export function RangeCard({ control }: RangeCardProps) {
  const { data: profile } = fuelProfileFormSchema.safeParse(useWatch({ control }));
  if (!profile) {
    return (
      <GradientCard
        icon="gas-station"
        title="How far can you go?"
        message="Your tank and fuel use give your safe range."
      />
    );
  }
  const formatRange = (surface: keyof typeof SURFACE_FACTORS) =>
    formatKm(computeSafeRangeKm(profile, SURFACE_FACTORS[surface]));
  return (
    <GradientCard
      icon="gas-station"
      title={`${formatRange("sealed")} safe range`}
      message={`${formatRange("gravel")} on gravel and ${formatRange("4wd_only")} on 4WD tracks, keeping a reserve.`}
    />
  );
}

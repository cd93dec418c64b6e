import type { RouteDuration, RouteFilter } from "../../../domain/curatedRoutes/filterRoutes";
import { stateSchema, vehicleClassSchema, type VehicleClass } from "../../../domain/schemas/common";
import { VEHICLE_CLASS_LABELS } from "../../../domain/vehicle/describeVehicle";
import { DURATION_LABELS, STATE_NAMES } from "../../constants/routeLabels";
import { ChipRow } from "../Common/ChipRow";
import { IconButton } from "../Common/IconButton";
import { FilterChip } from "./FilterChip";

const VEHICLE_DESCRIPTIONS: Record<VehicleClass, string> = {
  "2wd": "Sealed roads and good gravel",
  "4wd": "Every route, with the rough tracks first",
  caravan: "Only routes that suit towing",
};

const DURATIONS: RouteDuration[] = ["weekend", "week", "fortnight", "long"];

const STATE_OPTIONS = [
  { value: null, label: "All of Australia" },
  ...stateSchema.options.map((value) => ({ value, label: STATE_NAMES[value], shortLabel: value })),
];
const VEHICLE_OPTIONS = [
  { value: null, label: "Any vehicle" },
  ...vehicleClassSchema.options.map((value) => ({
    value,
    label: VEHICLE_CLASS_LABELS[value],
    description: VEHICLE_DESCRIPTIONS[value],
  })),
];
const DURATION_OPTIONS = [
  { value: null, label: "Any length" },
  ...DURATIONS.map((value) => ({ value, label: DURATION_LABELS[value] })),
];

interface RouteFilterBarProps {
  filter: RouteFilter;
  onChange: (filter: RouteFilter) => void;
  onSearch: () => void;
}

export function RouteFilterBar({ filter, onChange, onSearch }: RouteFilterBarProps) {
  return (
    <ChipRow>
      <IconButton icon="search-outline" label="Find a stop" onPress={onSearch} />
      <FilterChip
        name="Region"
        title="Where to?"
        options={STATE_OPTIONS}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <FilterChip
        name="Vehicle"
        title="What are you driving?"
        options={VEHICLE_OPTIONS}
        value={filter.vehicleClass}
        onChange={(vehicleClass) => onChange({ ...filter, vehicleClass })}
      />
      <FilterChip
        name="Days"
        title="How long have you got?"
        options={DURATION_OPTIONS}
        value={filter.duration}
        onChange={(duration) => onChange({ ...filter, duration })}
      />
    </ChipRow>
  );
}

import { StyleSheet, View } from "react-native";
import type { VehicleClass } from "../../../domain/schemas/common";
import { VEHICLE_CLASS_OPTIONS } from "../../../domain/vehicle/describeVehicle";
import { SPACING } from "../../constants/layout";
import { FACILITIES, FILTER_FACILITIES } from "../../constants/searchChips";
import {
  EMPTY_TRAVEL_FILTER,
  toggleMember,
  type TravelFilter,
} from "../../hooks/Search/useSearchForm";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Chip } from "../Common/Chip";
import { SectionHeader } from "../Common/SectionHeader";
import { SegmentedControl } from "../Common/SegmentedControl";
import { Sheet } from "../Common/Sheet";
import { ToggleRow } from "../Common/ToggleRow";

const VEHICLE_OPTIONS = [{ value: null, label: "Any" }, ...VEHICLE_CLASS_OPTIONS];

const VEHICLE_HINTS: Record<VehicleClass, string> = {
  "4wd": "Hides camps listed as walk-in.",
  "2wd": "Hides camps and sights that are walk-in or on a 4WD-only track.",
  caravan: "Hides camps and sights that are walk-in, tents only or on a 4WD-only track.",
};

interface FilterSheetProps {
  visible: boolean;
  filter: TravelFilter;
  onChange: (filter: TravelFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filter, onChange, onClose }: FilterSheetProps) {
  const { vehicleClass, freeOnly, facilities } = filter;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Filters"
      footer={
        <View style={styles.actions}>
          <Button label="Reset" variant="surface" onPress={() => onChange(EMPTY_TRAVEL_FILTER)} />
          <Button label="Show stops" onPress={onClose} style={styles.mainAction} />
        </View>
      }
    >
      <View style={styles.group}>
        <SectionHeader size="small" title="Travel style" />
        <SegmentedControl
          label="Travel style"
          options={VEHICLE_OPTIONS}
          value={vehicleClass}
          onChange={(value) => onChange({ ...filter, vehicleClass: value })}
        />
        <AppText variant="label" tone="muted">
          {vehicleClass
            ? `${VEHICLE_HINTS[vehicleClass]} Access isn't always known, so read your trip check for the road in.`
            : "Shows every stop, however rough the way in."}
        </AppText>
      </View>
      <ToggleRow
        title="Free only"
        subtitle="Hides stops whose price isn't listed"
        value={freeOnly}
        onValueChange={(value) => onChange({ ...filter, freeOnly: value })}
      />
      <View style={styles.group}>
        <SectionHeader size="small" title="Must have" />
        <View style={styles.chips}>
          {FILTER_FACILITIES.map((facility) => (
            <Chip
              key={facility}
              {...FACILITIES[facility]}
              selected={facilities.includes(facility)}
              onPress={() =>
                onChange({ ...filter, facilities: toggleMember(facilities, facility) })
              }
            />
          ))}
        </View>
        <AppText variant="label" tone="muted">
          Shows only stops that list these. Others may have them too.
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  actions: { flexDirection: "row", gap: SPACING.md },
  mainAction: { flex: 1 },
});

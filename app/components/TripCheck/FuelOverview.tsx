import { StyleSheet, View } from "react-native";

import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { TripCheck } from "../../../domain/tripCheck/checkTrip";
import { describeFuelDataAge } from "../../../domain/tripCheck/describeFuel";
import { SPACING } from "../../constants/layout";
import { SEVERITY_TONES } from "../../constants/tripCheck";
import { useCatalogManifest } from "../../hooks/Catalog/useCatalogManifest";
import { useDeviceDate } from "../../hooks/Common/useDeviceDate";
import { AppText } from "../Common/AppText";
import { FuelStrip } from "../Common/FuelStrip";

interface FuelOverviewProps {
  trip: Itinerary;
  check: TripCheck;
}

/** Renders nothing when no gap could be measured. */
export function FuelOverview({ trip, check }: FuelOverviewProps) {
  const manifest = useCatalogManifest();
  const today = useDeviceDate();
  const { line, fuelStops, worstGap, findings } = check;
  if (!worstGap || !manifest) return null;
  const severity = findings.find(({ topic }) => topic === "fuel")?.severity ?? "unknown";
  return (
    <View style={styles.overview}>
      <FuelStrip
        totalKm={line.lengthKm}
        spans={line.spans}
        fuelStopKms={fuelStops.map(({ km }) => km)}
        gap={worstGap.distanceKm >= 1 ? worstGap : null}
        gapTone={SEVERITY_TONES[severity]}
        startLabel={trip.stops[0].label}
        endLabel={trip.stops[trip.stops.length - 1].label}
      />
      <AppText variant="caption" tone="muted">
        {describeFuelDataAge(manifest, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm },
});

import { StyleSheet, View } from "react-native";
import { isAwaitingRoute } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { ALONG_TRIP_RADIUS_KM } from "../../../domain/search/alongTrip";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { SEARCH_CHIPS } from "../../constants/searchChips";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import type { SearchForm } from "../../hooks/Search/useSearchForm";
import { Chip } from "../Common/Chip";
import { ChipRow } from "../Common/ChipRow";
import { Notice } from "../Common/Notice";
import { ToggleRow } from "../Common/ToggleRow";
import { LocationPrompt } from "../Location/LocationPrompt";

interface SearchControlsProps {
  form: SearchForm;
  /** The trip that the search can be limited to. Undefined until one has a leg. */
  routedTrip: Itinerary | undefined;
  isAlongTrip: boolean;
  onAlongTripChange: (isAlongTrip: boolean) => void;
  isAwaitingPosition: boolean;
}

export function SearchControls({
  form,
  routedTrip,
  isAlongTrip,
  onAlongTripChange,
  isAwaitingPosition,
}: SearchControlsProps) {
  const isOnline = useIsOnline();
  const hasLocationAccess = useLocationAccess() === "granted";
  // Online, a pending leg is routed within moments, and the notice would only flash.
  const hasEstimate = routedTrip?.stops.some(
    ({ leg }) => leg?.isEstimate && !(isOnline && isAwaitingRoute(leg)),
  );

  return (
    <View style={styles.controls}>
      <ChipRow>
        {SEARCH_CHIPS.map((chip) => (
          <Chip
            key={chip.label}
            label={chip.label}
            icon={chip.icon}
            selected={form.chips.includes(chip)}
            onPress={() => form.toggleChip(chip)}
          />
        ))}
      </ChipRow>
      <View style={styles.panels}>
        {(routedTrip || form.text === "") && (
          <ToggleRow
            title="Along my trip"
            subtitle={
              routedTrip
                ? `Within ${ALONG_TRIP_RADIUS_KM} km of ${routedTrip.title}`
                : "Needs a trip with two stops"
            }
            value={isAlongTrip}
            onValueChange={onAlongTripChange}
            disabled={!routedTrip}
          />
        )}
        {isAlongTrip && hasEstimate && (
          <Notice
            tone="warning"
            message="Part of this trip is a straight-line estimate, so these stops may not be on your road."
          />
        )}
        {isAwaitingPosition && !isAlongTrip && <LocationPrompt purpose="to find stops near you" />}
        {isAwaitingPosition && !isAlongTrip && hasLocationAccess && (
          <Notice icon="locate" message="Finding your position. It's quickest under open sky." />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  panels: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});

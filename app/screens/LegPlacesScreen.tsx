import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { findHighlights, HIGHLIGHT_KINDS, type HighlightKind } from "../../domain/search/alongTrip";
import { Chip } from "../components/Common/Chip";
import { ChipRow } from "../components/Common/ChipRow";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { formatHighlightCount, HIGHLIGHT_ICONS } from "../components/Search/highlightLabels";
import { PlacesUnavailable } from "../components/Search/PlacesUnavailable";
import { ResultList } from "../components/Search/ResultList";
import { createPassItem } from "../components/Search/resultSections";
import { SPACING } from "../constants/layout";
import { usePlaceIndex } from "../hooks/Catalog/usePlaceIndex";
import { useIsOwnTrip } from "../hooks/Itinerary/useIsOwnTrip";
import { useTrip, useTripLine } from "../hooks/Itinerary/useTrip";
import { countHighlights } from "../hooks/Search/useAlongTheWay";
import { useLastRoutedTrip } from "../hooks/Search/useLastRoutedTrip";
import type { RootScreenProps } from "../navigation/routes";

/** The fuel, free camps and sights between two stops. Adding one keeps the same two ends. */
export function LegPlacesScreen({ navigation, route }: RootScreenProps<"LegPlaces">) {
  const { tripId, fromStopId, toStopId } = route.params;
  const index = usePlaceIndex();
  const currentTrip = useTrip(tripId);
  const trip = useLastRoutedTrip(currentTrip);
  const isOwnTrip = useIsOwnTrip(tripId);
  const line = useTripLine(trip);
  const [selectedKind, setSelectedKind] = useState<HighlightKind | null>(null);
  const from = trip?.stops.find((stop) => stop.id === fromStopId);
  const to = trip?.stops.find((stop) => stop.id === toStopId);

  const highlights = useMemo(() => {
    if (!index || !from || !to) return [];
    return findHighlights(index, line).filter(
      ({ legIndex }) => legIndex >= from.order && legIndex < to.order,
    );
  }, [index, line, from, to]);
  const counts = countHighlights(highlights);
  const sections = useMemo(() => {
    if (!trip) return [];
    const data = highlights
      .filter(({ kind }) => selectedKind === null || kind === selectedKind)
      .map((highlight) => createPassItem(highlight, trip));
    return data.length > 0 ? [{ key: "leg", title: "In driving order", data }] : [];
  }, [highlights, selectedKind, trip]);

  return (
    <Screen
      testID="leg-places"
      edges={["top"]}
      header={
        <Header
          title="Along the way"
          subtitle={from && to && `${from.label} to ${to.label}`}
          onBack={navigation.goBack}
        />
      }
    >
      <ResultList
        sections={sections}
        trip={isOwnTrip ? currentTrip : undefined}
        scrollKey={selectedKind}
        header={
          <View style={styles.chips}>
            <ChipRow>
              <Chip label="All" selected={!selectedKind} onPress={() => setSelectedKind(null)} />
              {HIGHLIGHT_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
                <Chip
                  key={kind}
                  label={formatHighlightCount(kind, counts[kind])}
                  icon={HIGHLIGHT_ICONS[kind]}
                  selected={kind === selectedKind}
                  onPress={() => setSelectedKind(kind)}
                />
              ))}
            </ChipRow>
          </View>
        }
        placeholder={
          index ? (
            <EmptyState
              compact
              landscape="plain"
              title="Nothing listed on this leg"
              message="Carry enough fuel and water to reach your next stop."
            />
          ) : (
            <PlacesUnavailable />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: SPACING.md },
});

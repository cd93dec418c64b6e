import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { MAX_SEARCH_TEXT_LENGTH } from "../../domain/limits";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { SearchField } from "../components/Common/SearchField";
import { FilterButton } from "../components/Search/FilterButton";
import { FilterSheet } from "../components/Search/FilterSheet";
import { NoMatches } from "../components/Search/NoMatches";
import { PlacesUnavailable } from "../components/Search/PlacesUnavailable";
import { ResultList } from "../components/Search/ResultList";
import { SearchControls } from "../components/Search/SearchControls";
import { SCREEN_MARGIN, SPACING } from "../constants/layout";
import { useRuntime } from "../contexts/RuntimeContext";
import type { PartStatus } from "../controllers/catalog/createLocalPart";
import { useAlongTripSections } from "../hooks/Search/useAlongTripSections";
import { useLastRoutedTrip } from "../hooks/Search/useLastRoutedTrip";
import { useNearbySections } from "../hooks/Search/useNearbySections";
import { useSearchForm } from "../hooks/Search/useSearchForm";
import { useTargetTrip } from "../hooks/Search/useTargetTrip";
import type { RootScreenProps } from "../navigation/routes";

const SUBTITLES: Record<PartStatus, string> = {
  ready: "Works without signal",
  downloading: "Saving for no signal…",
  absent: "Needs signal for now",
  failed: "Needs signal for now",
};

export function StopSearchScreen({ navigation, route }: RootScreenProps<"StopSearch">) {
  const placesStatus = useStore(useRuntime().catalog.store, (state) => state.placesStatus);
  const form = useSearchForm();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isAlongTripSelected, setIsAlongTripSelected] = useState(false);

  const trip = useTargetTrip(route.params?.tripId);
  const editedTrip = trip?.id === route.params?.tripId ? trip : undefined;
  const routedTrip = useLastRoutedTrip(trip && trip.stops.length > 1 ? trip : undefined);
  const isAlongTrip = isAlongTripSelected && routedTrip !== undefined;
  // Read once: the results would otherwise reorder around each stop that is added.
  const [lastStop] = useState(editedTrip?.stops.at(-1));
  const nearby = useNearbySections(form.query, lastStop, !isAlongTrip);
  const alongSections = useAlongTripSections(isAlongTrip ? routedTrip : undefined, form.query);
  const sections = isAlongTrip ? alongSections : nearby.sections;

  function renderPlaceholder() {
    if (sections) {
      const searchEverywhere = isAlongTrip ? () => setIsAlongTripSelected(false) : undefined;
      return <NoMatches form={form} onSearchEverywhere={searchEverywhere} />;
    }
    if (isAlongTrip || !nearby.isIdle) {
      return <PlacesUnavailable isWaiting={nearby.isWaiting} onRetry={nearby.retry} />;
    }
    return (
      <EmptyState
        compact
        title="Where to?"
        message="Type a town, landmark or camp, or paste coordinates. Pick a kind of stop and type a town to see what's around it."
      />
    );
  }

  function openFilters() {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  }

  return (
    <Screen
      testID="stop-search"
      edges={["top"]}
      header={
        <Header
          title="Find a stop"
          subtitle={SUBTITLES[placesStatus]}
          onBack={navigation.goBack}
          right={<FilterButton activeCount={form.filterCount} onPress={openFilters} />}
        />
      }
    >
      <View style={styles.field}>
        <SearchField
          label="Search for a stop"
          placeholder="Town, camp or coordinates"
          autoFocus
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={form.text}
          onChangeText={form.setText}
        />
      </View>
      <ResultList
        sections={sections ?? []}
        trip={isAlongTrip ? trip : editedTrip}
        scrollKey={form.query}
        placeholder={renderPlaceholder()}
        header={
          <SearchControls
            form={form}
            routedTrip={routedTrip}
            isAlongTrip={isAlongTrip}
            onAlongTripChange={setIsAlongTripSelected}
            isAwaitingPosition={nearby.isAwaitingPosition}
          />
        }
      />
      <FilterSheet
        visible={isFilterOpen}
        filter={form.filter}
        onChange={form.setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});

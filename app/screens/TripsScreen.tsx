import { useState } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { Button } from "../components/Common/Button";
import { Header } from "../components/Common/Header";
import { SafetyButton } from "../components/Common/SafetyButton";
import { Screen } from "../components/Common/Screen";
import { SectionHeader } from "../components/Common/SectionHeader";
import { FollowResumeBanner } from "../components/Follow/FollowResumeBanner";
import { OwnTripCard } from "../components/Itinerary/OwnTripCard";
import { TripDetailsSheet } from "../components/Itinerary/TripDetailsSheet";
import { TripsEmptyState } from "../components/Itinerary/TripsEmptyState";
import { UnreadableTripsNotice } from "../components/Itinerary/UnreadableTripsNotice";
import { SharedTripCard } from "../components/Sharing/SharedTripCard";
import { OrphanedJournalNotices } from "../components/Journal/OrphanedJournalNotices";
import { SessionExpiredNotice } from "../components/Profile/SessionExpiredNotice";
import { SCREEN_MARGIN, SPACING } from "../constants/layout";
import { useTheme } from "../contexts/ThemeContext";
import { useIsOnline } from "../hooks/Common/useIsOnline";
import { useGpxImport } from "../hooks/Gpx/useGpxImport";
import { useOwnTrips } from "../hooks/Itinerary/useOwnTrips";
import { useTripCreation } from "../hooks/Itinerary/useTripCreation";
import { useTripRefresh } from "../hooks/Itinerary/useTripRefresh";
import { useKeptTrips } from "../hooks/Sharing/useKeptTrips";
import { useVehicle } from "../hooks/Vehicle/useVehicle";
import { useAppNavigation } from "../navigation/useAppNavigation";

export function TripsScreen() {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const ownTrips = useOwnTrips();
  const keptTrips = useKeptTrips();
  const trips = [...ownTrips, ...keptTrips.map(({ trip }) => trip)];
  const vehicle = useVehicle();
  const isOnline = useIsOnline();
  const { requireTripQuota, createTrip } = useTripCreation();
  const { importGpx, isImporting } = useGpxImport();
  const [isCreating, setIsCreating] = useState(false);
  const { isRefreshing, refreshTrips } = useTripRefresh();
  const openNewTrip = () => requireTripQuota(() => setIsCreating(true));

  function renderTrip(index: number) {
    const keptIndex = index - ownTrips.length;
    if (keptIndex < 0) return <OwnTripCard trip={ownTrips[index]} />;
    return (
      <View style={styles.section}>
        {keptIndex === 0 && <SectionHeader title="Shared with me" />}
        <SharedTripCard keptTrip={keptTrips[keptIndex]} />
      </View>
    );
  }

  return (
    <Screen
      edges={["top"]}
      header={
        <Header
          title="Trips"
          subtitle={isOnline ? "Your plans, on this phone" : "No signal · saved plans"}
          right={<SafetyButton onPress={() => navigation.navigate("Safety")} />}
        />
      }
    >
      <FlatList
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ index }) => renderTrip(index)}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshTrips}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <FollowResumeBanner />
            <SessionExpiredNotice />
            <UnreadableTripsNotice />
            <OrphanedJournalNotices />
            {trips.length > 0 && (
              <View style={styles.buttons}>
                <Button label="New trip" icon="add" onPress={openNewTrip} style={styles.newTrip} />
                <Button
                  label="Import GPX"
                  variant="tinted"
                  loading={isImporting}
                  onPress={importGpx}
                  style={styles.importButton}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<TripsEmptyState onNewTrip={openNewTrip} onImport={importGpx} />}
      />
      {isCreating && (
        <TripDetailsSheet
          title="New trip"
          submitLabel="Start planning"
          initialValues={{ title: "", vehicleClass: vehicle?.vehicleClass ?? "2wd" }}
          onSubmit={createTrip}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
  },
  header: { gap: SPACING.md },
  section: { gap: SPACING.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  newTrip: { flexGrow: 3 },
  importButton: { flexGrow: 1 },
});

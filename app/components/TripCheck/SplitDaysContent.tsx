import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { formatCount } from "../../../domain/format/quantities";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useDaySplit } from "../../hooks/TripCheck/useDaySplit";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ErrorState } from "../Common/ErrorState";
import { Header } from "../Common/Header";
import { Screen } from "../Common/Screen";
import { ProposedDayRow } from "./ProposedDayRow";
import { RowSkeletons } from "./RowSkeletons";
import { DEFAULT_LIMITS, SplitControls } from "./SplitControls";
import { SplitSummary } from "./SplitSummary";

interface SplitDaysContentProps {
  /** Has at least two stops. */
  trip: Itinerary;
}

export function SplitDaysContent({ trip }: SplitDaysContentProps) {
  const navigation = useAppNavigation();
  const { catalog } = useRuntime();
  const placesStatus = useStore(catalog.store, (state) => state.placesStatus);
  const { options, setOptions, days, nightCount, isBusy, acceptNights } = useDaySplit(trip, {
    unit: "hours",
    limit: DEFAULT_LIMITS.hours,
    style: trip.vehicleClass === "caravan" ? "caravan_parks" : "any",
  });

  return (
    <Screen
      header={<Header title="Split into days" subtitle={trip.title} onBack={navigation.goBack} />}
      footer={
        <Button
          label={nightCount > 0 ? `Add ${formatCount(nightCount, "night")}` : "No nights to add"}
          icon="bed-outline"
          disabled={nightCount === 0}
          loading={isBusy}
          onPress={acceptNights}
        />
      }
    >
      <FlatList
        data={days}
        keyExtractor={(_day, index) => String(index)}
        renderItem={({ item, index }) => <ProposedDayRow day={item} driveNumber={index + 1} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <SplitControls options={options} onChange={setOptions} />
            {days && <SplitSummary days={days} />}
          </View>
        }
        ListEmptyComponent={
          placesStatus === "absent" || placesStatus === "failed" ? (
            <ErrorState
              compact
              title="Camps aren't on this phone yet"
              message="They arrive once you have signal."
              onRetry={catalog.refresh}
            />
          ) : (
            <RowSkeletons label="Finding places to stay" />
          )
        }
        ListFooterComponent={
          nightCount > 0 ? (
            <AppText variant="caption" tone="muted" style={styles.note}>
              Nothing is booked. Ring ahead, and check that camping is still allowed.
            </AppText>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.lg },
  header: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  note: { marginTop: SPACING.md },
});

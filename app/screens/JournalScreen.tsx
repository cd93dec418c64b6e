import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { countCalendarDays } from "../../domain/schedule/calendar";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { UnreadableNotice } from "../components/Common/UnreadableNotice";
import { DraftNotices } from "../components/Journal/DraftNotices";
import { JournalSummary } from "../components/Journal/JournalSummary";
import { OrphanedJournalActions } from "../components/Journal/OrphanedJournalActions";
import { TimelineEntry } from "../components/Journal/TimelineEntry";
import { UploadNotice } from "../components/Journal/UploadNotice";
import { SCREEN_MARGIN, SPACING } from "../constants/layout";
import { useAccount } from "../contexts/RuntimeContext";
import { useJournalEntries, useJournalTrip } from "../hooks/Journal/useJournal";
import type { RootScreenProps } from "../navigation/routes";

export function JournalScreen({ navigation, route }: RootScreenProps<"Journal">) {
  const { tripId } = route.params;
  const { journal, trips } = useAccount();
  const trip = useJournalTrip(tripId);
  const entries = useJournalEntries(tripId);
  const startDate = useStore(trips.store, (state) => state.records[tripId]?.startDate);
  const hasUnreadable = useStore(journal.store, (state) => state.unreadableIds.length > 0);
  const getDayNumber = (date: string) =>
    countCalendarDays(startDate ?? entries[entries.length - 1].date, date) + 1;

  return (
    <Screen
      testID="journal-screen"
      header={<Header title="Journal" subtitle={trip.title} onBack={navigation.goBack} />}
      footer={
        <Button
          label="New entry"
          icon="add"
          onPress={() => navigation.navigate("JournalEntry", { tripId })}
        />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <TimelineEntry entry={item} dayNumber={getDayNumber(item.date)} />
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <OrphanedJournalActions tripId={tripId} />
            {entries.length > 0 && <JournalSummary entries={entries} />}
            {hasUnreadable && <UnreadableNotice subject="An entry" />}
            <DraftNotices tripId={tripId} />
            <UploadNotice entries={entries} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            landscape="gorge"
            title="No entries yet"
            message="Keep each day's kilometres, photos and stories here. It all works without signal."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  header: { gap: SPACING.sm, marginBottom: SPACING.xl },
});

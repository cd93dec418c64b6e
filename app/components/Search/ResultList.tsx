import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, SectionList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isInTrip } from "../../../domain/itinerary/findInsertionIndex";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useSingleFlight } from "../../hooks/Common/useSingleFlight";
import { createStopDraft, useStopAddition } from "../../hooks/Search/useStopAddition";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { SectionHeader } from "../Common/SectionHeader";
import { DataCredit } from "./DataCredit";
import { ResultRow } from "./ResultRow";
import type { ResultItem, ResultSection } from "./resultSections";
import { TripPickerSheet } from "./TripPickerSheet";

interface ResultListProps {
  sections: readonly ResultSection[];
  /** The trip that rows are added to. Without one, adding asks which trip. */
  trip: Itinerary | undefined;
  /** The list returns to its top when this changes. */
  scrollKey: unknown;
  /** Scrolls with the rows, and applies its own margin. */
  header: ReactElement;
  /** Shown when there are no sections. */
  placeholder: ReactElement;
}

export function ResultList({ sections, trip, scrollKey, header, placeholder }: ResultListProps) {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const addStop = useStopAddition();
  const [pickerResult, setPickerResult] = useState<SearchResult | null>(null);
  const runSingleFlight = useSingleFlight();
  const list = useRef<SectionList<ResultItem, ResultSection>>(null);
  const tripId = trip?.id;

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const openItem = useCallback(
    ({ result, range }: ResultItem) =>
      navigation.navigate("PlaceDetail", { result, tripId, range }),
    [navigation, tripId],
  );
  const addItem = useCallback(
    async ({ result, range }: ResultItem) => {
      // The keyboard would cover the toast or the sheet.
      Keyboard.dismiss();
      if (!tripId) return setPickerResult(result);
      await runSingleFlight(() => addStop(tripId, result, { range }));
    },
    [addStop, runSingleFlight, tripId],
  );

  return (
    <>
      <SectionList
        ref={list}
        sections={sections}
        extraData={trip}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={9}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={
          sections.length > 0 ? (
            <View style={styles.footer}>
              <AppText variant="caption" tone="muted">
                Distances to places are in a straight line. The road can be much longer.
              </AppText>
              <DataCredit />
            </View>
          ) : null
        }
        renderSectionHeader={({ section: { title, detail, action } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader size="small" title={title} detail={detail} action={action} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ResultRow
              item={item}
              isInTrip={
                trip !== undefined && isInTrip(trip, createStopDraft(item.result), item.range)
              }
              onOpen={openItem}
              onAdd={addItem}
            />
          </View>
        )}
      />
      <TripPickerSheet
        result={pickerResult}
        onSelect={addStop}
        onClose={() => setPickerResult(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingHorizontal: SCREEN_MARGIN },
  sectionHeader: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  placeholder: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg, gap: SPACING.sm },
});

import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import type { StopDescription } from "../../../domain/itinerary/describeSchedule";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useScrollToIndex } from "../../hooks/Common/useScrollToIndex";
import type { StopActions } from "../../hooks/Itinerary/useStopActions";
import { playSelectionHaptic, playImpactHaptic } from "../../services/haptics";
import { DRAG_DELAY_MS } from "./EditableStopCard";

export interface StopListHandle {
  scrollToStop(index: number): void;
}

interface StopListProps {
  rows: StopDescription[];
  actions: StopActions;
  renderRow(row: StopDescription): ReactElement;
  header: ReactElement;
  footer: ReactElement | null;
  ref: Ref<StopListHandle>;
}

export function StopList({ rows, actions, renderRow, header, footer, ref }: StopListProps) {
  // Holds a dropped stop at its new index until the reorder is on disk.
  const [droppedRows, setDroppedRows] = useState<StopDescription[] | null>(null);
  // Waiting for the long press leaves scrolling, swiping and the back gesture their touches.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  const { listRef, scrollToIndex, handleScrollFailure } = useScrollToIndex<StopDescription>(
    rows.length,
  );

  useImperativeHandle(ref, () => ({ scrollToStop: scrollToIndex }));

  async function handleReorder({ from, to }: ReorderableListReorderEvent) {
    playImpactHaptic("Light");
    setDroppedRows(reorderItems(rows, from, to));
    await actions.moveStop(rows[from].stop.id, to);
    setDroppedRows(null);
  }

  const handleIndexChange = useCallback(() => {
    "worklet";
    scheduleOnRN(playSelectionHaptic);
  }, []);

  return (
    <ReorderableList
      ref={listRef}
      testID="stop-list"
      data={droppedRows ?? rows}
      keyExtractor={(row) => row.stop.id}
      renderItem={({ item }) => renderRow(item)}
      onReorder={handleReorder}
      onIndexChange={handleIndexChange}
      onScrollToIndexFailed={handleScrollFailure}
      panGesture={panGesture}
      shouldUpdateActiveItem
      windowSize={7}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
});

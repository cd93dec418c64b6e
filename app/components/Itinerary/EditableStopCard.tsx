import { memo, useRef } from "react";
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { PRESSED_OPACITY, RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import type { StopActions } from "../../hooks/Itinerary/useStopActions";
import { playImpactHaptic } from "../../services/haptics";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { StopCard } from "./StopCard";

export const DRAG_DELAY_MS = 250;
const DELETE_ACTION_WIDTH = 120;

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move earlier" },
  { name: "moveDown", label: "Move later" },
  { name: "delete", label: "Remove stop" },
];

interface EditableStopCardProps {
  stop: ItineraryStop;
  time: string;
  actions: StopActions;
  onPress(stopId: string): void;
}

/** Hold to drag, swipe left to remove, tap for the sheet that has a button for each. */
export const EditableStopCard = memo(function EditableStopCard({
  stop,
  time,
  actions,
  onPress,
}: EditableStopCardProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  function handleLongPress() {
    if (isSwiping.current) return;
    playImpactHaptic("Medium");
    startDrag();
  }

  async function handleSwipeOpen() {
    if (!(await actions.removeStop(stop))) swipeable.current?.close();
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "moveUp") void actions.moveStop(stop.id, stop.order - 1);
    if (actionName === "moveDown") void actions.moveStop(stop.id, stop.order + 1);
    if (actionName === "delete") void actions.removeStop(stop);
  }

  const renderDeleteAction = () => (
    <View
      aria-hidden
      style={[styles.deleteAction, { backgroundColor: colors.tones.danger.background }]}
    >
      <Icon name="trash-outline" size={18} tone="danger" />
      <AppText variant="labelStrong" tone="danger">
        Remove
      </AppText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={!isDragging}
      rightThreshold={DELETE_ACTION_WIDTH * 0.7}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={handleSwipeOpen}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`Stop ${stop.order + 1}, ${stop.label}`}
        accessibilityValue={{ text: time }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleLongPress}
        onPress={() => !isSwiping.current && onPress(stop.id)}
        style={({ pressed }) => pressed && !isDragging && styles.pressed}
      >
        <StopCard
          stop={stop}
          time={time}
          highlighted={isDragging}
          trailing={!isLargeText && <Icon name="drag-vertical" size={24} tone="muted" />}
        />
      </Pressable>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  deleteAction: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    width: DELETE_ACTION_WIDTH,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

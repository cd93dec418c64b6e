import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { Skeleton } from "../Common/Skeleton";

const SKELETON_TITLE_WIDTHS = ["60%", "45%", "70%", "50%", "65%"] as const;

interface PlacesUnavailableProps {
  /** A request to the server is in flight. */
  isWaiting?: boolean;
  onRetry?: () => void;
}

/** Stands in for results while neither the phone nor the server has answered. */
export function PlacesUnavailable({ isWaiting = false, onRetry }: PlacesUnavailableProps) {
  const { catalog } = useRuntime();
  const status = useStore(catalog.store, (state) => state.placesStatus);
  const isOnline = useIsOnline();

  if (isWaiting || status === "ready" || (status === "downloading" && isOnline)) {
    return (
      <View accessible accessibilityLabel="Loading places" style={styles.list}>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={TOUCH_TARGET.standard} height={TOUCH_TARGET.standard} />
            <View style={styles.lines}>
              <Skeleton width={width} />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
        ))}
      </View>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        compact
        landscape="dunes"
        title="Places aren't on this phone yet"
        message="They download by themselves next time you have signal. Until then you can type coordinates, or drop a pin on your trip's map."
      />
    );
  }
  return (
    <ErrorState
      compact
      title="Couldn't load places"
      message="The signal may be too weak, or this phone full. Once they have downloaded, search works without it."
      onRetry={() => {
        void catalog.refresh();
        onRetry?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xxl },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});

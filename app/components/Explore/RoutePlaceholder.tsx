import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import type { RouteLoadStatus } from "../../hooks/Explore/useCuratedRoutes";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { PICTURE_CARD_HEIGHT } from "../Common/PictureCard";
import { Skeleton } from "../Common/Skeleton";

interface RoutePlaceholderProps {
  status: Exclude<RouteLoadStatus, "ready">;
  onRetry: () => void;
}

/** Shown in place of the routes until the phone has them. */
export function RoutePlaceholder({ status, onRetry }: RoutePlaceholderProps) {
  switch (status) {
    case "loading":
      return (
        <View accessible accessibilityLabel="Loading routes" style={styles.skeletons}>
          <Skeleton height={PICTURE_CARD_HEIGHT} radius={RADIUS.picture} />
          <Skeleton height={PICTURE_CARD_HEIGHT} radius={RADIUS.picture} />
        </View>
      );
    case "offline":
      return (
        <EmptyState
          compact
          landscape="dunes"
          title="No signal"
          message="Routes load when you're back in range, then stay on this phone."
        />
      );
    case "failed":
      return (
        <ErrorState
          compact
          title="Routes didn't load"
          message="Check your signal and try again."
          onRetry={onRetry}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
});

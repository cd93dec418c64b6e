import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/layout";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { Header } from "../Common/Header";
import { Screen } from "../Common/Screen";
import { Skeleton } from "../Common/Skeleton";

interface SharedTripPlaceholderProps {
  status: "loading" | "offline" | "failed" | "ended";
  onRetry(): void;
}

/** The Shared Trip screen while it has no plan to show. */
export function SharedTripPlaceholder({ status, onRetry }: SharedTripPlaceholderProps) {
  const navigation = useAppNavigation();
  const tripsAction = {
    label: "Go to my trips",
    onPress: () => navigation.popTo("Home", { screen: "Trips" }),
  };
  return (
    <Screen scroll header={<Header title="Shared trip" onBack={navigation.goBack} />}>
      {status === "loading" && (
        <View accessible accessibilityLabel="Loading the shared trip" style={styles.skeletons}>
          <Skeleton height={200} radius={RADIUS.picture} />
          <Skeleton width="50%" height={20} />
          <Skeleton height={60} radius={RADIUS.card} />
          <Skeleton height={60} radius={RADIUS.card} />
          <Skeleton height={60} radius={RADIUS.card} />
        </View>
      )}
      {status === "offline" && (
        <EmptyState
          landscape="dunes"
          title="No signal"
          message="Stay here and the trip opens once you're in range, or tap the link again later."
          action={tripsAction}
        />
      )}
      {status === "failed" && (
        <ErrorState
          title="The trip didn't load"
          message="We couldn't reach Saltbush. The signal may be too weak."
          onRetry={onRetry}
        />
      )}
      {status === "ended" && (
        <EmptyState
          landscape="night"
          title="This link isn't working"
          message="The trip is no longer shared, or part of the link is missing. Ask whoever sent it for a new one."
          action={tripsAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.lg },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDuration, formatKm } from "../../../domain/format/quantities";
import { hasEstimatedLeg } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { SPACING } from "../../constants/layout";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { IconButton } from "../Common/IconButton";

interface EditorFooterProps {
  trip: Itinerary;
  /** Icon buttons between the totals and Follow. */
  children?: ReactNode;
  /** Replaces Follow. */
  primaryButton?: ReactNode;
}

export function EditorFooter({ trip, children, primaryButton }: EditorFooterProps) {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const hasEstimates = hasEstimatedLeg(trip);
  const isLargeText = useIsLargeText();
  const followProps = {
    label: "Follow",
    disabled: trip.stops.length < 2,
    onPress: () => navigation.navigate("Follow", { tripId: trip.id }),
  };
  return (
    <View style={styles.footer}>
      <View accessible testID="trip-totals" style={styles.totals}>
        <AppText variant={isNarrow ? "bodyStrong" : "heading"} tabular>
          {hasEstimates ? "~" : ""}
          {formatKm(trip.totalKm)}
        </AppText>
        <AppText variant="caption" tone="muted" tabular>
          {hasEstimates ? "~" : ""}
          {formatDuration(trip.totalMin)}
        </AppText>
      </View>
      {children}
      {primaryButton ??
        (isLargeText ? (
          <IconButton {...followProps} icon="navigate" variant="primary" />
        ) : (
          <Button {...followProps} icon={isNarrow ? undefined : "navigate"} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  totals: { flexGrow: 1 },
});

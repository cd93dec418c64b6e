import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCoordinates } from "../../../domain/format/coordinates";
import {
  buildPositionMessage,
  describeFixQuality,
  describeLocality,
  isFixStale,
} from "../../../domain/safety/describeFix";
import type { PositionFix } from "../../../domain/schemas/position";
import { GRADIENTS, OVERLAY_COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/layout";
import { EMERGENCY_NUMBER } from "../../constants/safety";
import { usePlaceIndex } from "../../hooks/Catalog/usePlaceIndex";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { useNow } from "../../hooks/Common/useNow";
import { useTextSharing } from "../../hooks/Common/useTextSharing";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import { canReceiveFixes } from "../../services/LocationService";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";
import { NoSignalSheet } from "./NoSignalSheet";

const WAITING_TEXT = {
  overline: "In an emergency",
  title: "Finding your position…",
  message: "GPS works without signal. It's quickest under open sky.",
};
const NO_ACCESS_TEXT = {
  overline: "In an emergency",
  title: "Tell them where you are",
  message: "Give the road, the last town you passed and how far you've come since.",
};

/** Lets the line wrap between the two coordinates only. */
function formatWrappableCoordinates(fix: PositionFix): string {
  return formatCoordinates(fix).replace(/° /g, "°\u00A0");
}

interface EmergencyCardProps {
  fix: PositionFix | null;
}

export function EmergencyCard({ fix }: EmergencyCardProps) {
  const shareText = useTextSharing("Couldn't share your position. Read it out instead.");
  const { callPhone } = useExternalLink();
  const hasAccess = canReceiveFixes(useLocationAccess());
  const placeIndex = usePlaceIndex();
  const now = useNow();
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);
  const locality = useMemo(() => fix && describeLocality(placeIndex, fix), [placeIndex, fix]);

  const positionText = fix && {
    overline: isFixStale(fix, now) ? "Last known position. You may have moved" : "You are at",
    title: formatWrappableCoordinates(fix),
    message: locality ?? undefined,
  };

  return (
    <GradientCard
      tone="danger"
      testID="emergency-card"
      {...(positionText ?? (hasAccess ? WAITING_TEXT : NO_ACCESS_TEXT))}
    >
      <View style={styles.row}>
        <Button
          label={`Call ${EMERGENCY_NUMBER}`}
          accessibilityHint="Triple zero, for police, fire or ambulance"
          icon="call"
          variant="light"
          color={GRADIENTS.danger[0]}
          onPress={() => callPhone(EMERGENCY_NUMBER)}
          style={styles.button}
        />
        <Button
          label="No signal?"
          variant="translucent"
          onPress={() => setIsAdviceOpen(true)}
          style={styles.button}
        />
      </View>
      {fix && (
        <View style={styles.footer}>
          <AppText variant="captionStrong" tone="onDark" style={styles.quality}>
            {describeFixQuality(fix, now)}
          </AppText>
          <Button
            label="Share"
            accessibilityLabel="Share position"
            icon="share-outline"
            variant="plain"
            size="small"
            color={OVERLAY_COLORS.text}
            onPress={() => shareText(buildPositionMessage(fix, locality))}
            style={styles.share}
          />
        </View>
      )}
      <NoSignalSheet visible={isAdviceOpen} onClose={() => setIsAdviceOpen(false)} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  footer: { flexDirection: "row", alignItems: "center", marginVertical: -SPACING.sm },
  quality: { flex: 1 },
  share: { paddingRight: 0, paddingLeft: SPACING.sm },
});

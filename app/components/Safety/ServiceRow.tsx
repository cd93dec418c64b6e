import { Pressable, StyleSheet, View } from "react-native";
import { formatCompassPoint, formatDirection } from "../../../domain/format/compass";
import { formatKm } from "../../../domain/format/quantities";
import type { NearbyService } from "../../../domain/safety/nearestServices";
import { findHospitalCaution } from "../../../domain/search/placeCautions";
import { PRESSED_OPACITY, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { PLACE_CATEGORIES } from "../../constants/placeCategories";
import { useTheme } from "../../contexts/ThemeContext";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Icon } from "../Common/Icon";
import { IconTile } from "../Common/IconTile";

/** The road graph omits town streets, so a shorter distance by road would be wrong. */
const WALKING_DISTANCE_KM = 1;

function describeCaution({ category, place }: NearbyService): string | null {
  if (category === "remote_clinic") return "Not a hospital, and may be closed";
  const caution = findHospitalCaution(place);
  if (caution === null) return null;
  return caution === "no_emergency_department"
    ? "No emergency department"
    : "Emergency department not confirmed";
}

interface ServiceRowProps {
  service: NearbyService;
  accessibilityHint: string;
  onPress(): void;
}

export function ServiceRow({ service, accessibilityHint, onPress }: ServiceRowProps) {
  const { colors } = useTheme();
  const { callPhone } = useExternalLink();
  const isLargeText = useIsLargeText();
  const { place, category, distanceKm, bearing, roadKm } = service;
  const { name, phone } = place;
  const { label, icon, tone } = PLACE_CATEGORIES[category];
  const caution = describeCaution(service);
  const subtitle =
    roadKm === null || distanceKm < WALKING_DISTANCE_KM
      ? label
      : `${label} · ${formatKm(roadKm)} by road`;
  const spokenDistance = `${formatKm(distanceKm)} ${formatDirection(bearing)}`;

  return (
    <View testID="service-row" style={[styles.row, { borderBottomColor: colors.border }]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={[name, spokenDistance, subtitle, caution].filter(Boolean).join(", ")}
        accessibilityHint={accessibilityHint}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <View style={!isLargeText && styles.summary}>
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={!isLargeText && styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="label" tone="muted">
              {subtitle}
            </AppText>
          </View>
          <View style={isLargeText ? styles.inlineDistance : styles.distance}>
            <AppText variant="bodyStrong" tabular>
              {formatKm(distanceKm)}
            </AppText>
            <View style={styles.bearing}>
              <View style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
                <Icon name="navigation" size={16} tone="primary" />
              </View>
              <AppText variant="label" tone="muted">
                {formatCompassPoint(bearing)}
              </AppText>
            </View>
          </View>
        </View>
        {caution && (
          <AppText variant="captionStrong" tone="warning" style={!isLargeText && styles.indented}>
            {caution}
          </AppText>
        )}
      </Pressable>
      {phone && (
        <Button
          label={phone}
          accessibilityLabel={`Call ${name} on ${phone}`}
          icon="call"
          variant="plain"
          size="small"
          onPress={() => callPhone(phone)}
          style={[!isLargeText && styles.indented, styles.phone]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  main: { paddingVertical: 10 },
  pressed: { opacity: PRESSED_OPACITY },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  distance: { alignItems: "flex-end" },
  inlineDistance: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  bearing: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  indented: { marginLeft: TOUCH_TARGET.standard + SPACING.md },
  phone: { alignSelf: "flex-start", marginTop: -SPACING.sm, paddingHorizontal: 0 },
});

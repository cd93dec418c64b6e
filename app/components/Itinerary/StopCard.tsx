import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/quantities";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { RADIUS, SPACING } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { Tag } from "../Common/Tag";

interface StopCardProps {
  stop: ItineraryStop;
  time: string;
  highlighted?: boolean;
  trailing?: ReactNode;
}

export function StopCard({ stop, time, highlighted = false, trailing }: StopCardProps) {
  const { colors } = useTheme();
  const borderColor = highlighted ? colors.primary : colors.border;
  return (
    <View style={[styles.card, { backgroundColor: colors.background, borderColor }]}>
      <View style={[styles.number, { backgroundColor: colors.primary }]}>
        <AppText
          variant="captionStrong"
          color={colors.onPrimary}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          tabular
        >
          {stop.order + 1}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {stop.label}
        </AppText>
        <View style={styles.details}>
          <AppText variant="label" tone="muted" tabular>
            {time}
          </AppText>
          {stop.nights > 0 && <Tag icon="bed-outline" label={formatCount(stop.nights, "night")} />}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});

import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatDate } from "../../../domain/format/dates";
import { formatLoggedKm } from "../../../domain/journal/timeline";
import type { JournalEntry } from "../../../domain/schemas/journal";
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { PhotoGrid } from "./PhotoGrid";

const DOT_DIAMETER = 12;
const MAX_THUMBNAIL_COUNT = 6;

interface TimelineEntryProps {
  entry: JournalEntry;
  /** Below 1 for an entry dated before the trip starts. */
  dayNumber: number;
}

export const TimelineEntry = memo(function TimelineEntry({ entry, dayNumber }: TimelineEntryProps) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { id, itineraryId, date, km, note, photoKeys } = entry;
  const dayText = dayNumber < 1 ? "Before the trip" : `Day ${dayNumber}`;
  const summary = km === null ? dayText : `${dayText} · ${formatLoggedKm(km)} km`;

  return (
    <View testID="timeline-entry" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.primary }]} />
        <View style={[styles.line, { backgroundColor: colors.border }]} />
      </View>
      <View style={styles.content}>
        <Pressable
          accessibilityRole="button"
          accessibilityHint="Edits the entry"
          onPress={() => navigation.navigate("JournalEntry", { tripId: itineraryId, entryId: id })}
          style={({ pressed }) => [styles.text, pressed && styles.pressed]}
        >
          <View style={styles.heading}>
            <View style={styles.titles}>
              <AppText variant="heading">{formatDate(date)}</AppText>
              <AppText variant="labelStrong" tone="primary" tabular>
                {summary}
              </AppText>
            </View>
            <Icon name="create-outline" tone="muted" />
          </View>
          {note !== "" && <AppText>{note}</AppText>}
        </Pressable>
        {photoKeys.length > 0 && (
          <PhotoGrid photoKeys={photoKeys} maxThumbnailCount={MAX_THUMBNAIL_COUNT} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  rail: { alignItems: "center", gap: 6, paddingTop: 6 },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2 },
  content: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.xxl },
  text: { gap: SPACING.sm, minHeight: TOUCH_TARGET.standard },
  pressed: { opacity: PRESSED_OPACITY },
  heading: { flexDirection: "row", gap: SPACING.sm },
  titles: { flex: 1 },
});

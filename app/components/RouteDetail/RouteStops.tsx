import { StyleSheet, View } from "react-native";

import { formatCount } from "../../../domain/format/quantities";
import type { CuratedStop } from "../../../domain/schemas/curatedRoute";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";
import { StopPin } from "../Map/StopPin";
import { RouteSection } from "./RouteSection";

interface RouteStopsProps {
  stops: readonly CuratedStop[];
}

export function RouteStops({ stops }: RouteStopsProps) {
  const { colors } = useTheme();
  return (
    <RouteSection title="Stops">
      <View>
        {stops.map((stop, index) => {
          const isLast = index === stops.length - 1;
          return (
            <View key={index} accessible style={styles.stop}>
              <View style={styles.timeline}>
                <StopPin number={index + 1} />
                {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
              </View>
              <View style={[styles.text, !isLast && styles.spaced]}>
                <TagRow>
                  <AppText variant="bodyStrong">{stop.label}</AppText>
                  {stop.mustSee && <Tag label="Must see" icon="star" tone="primary" />}
                  {stop.nights > 0 && (
                    <Tag label={formatCount(stop.nights, "night")} icon="bed-outline" />
                  )}
                </TagRow>
                {stop.note ? (
                  <AppText variant="label" tone="muted">
                    {stop.note}
                  </AppText>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </RouteSection>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: SPACING.md },
  timeline: { alignItems: "center" },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, gap: SPACING.xs, paddingTop: 2 },
  spaced: { paddingBottom: SPACING.lg },
});

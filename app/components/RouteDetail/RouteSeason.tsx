import { StyleSheet, View } from "react-native";

import { formatMonthRanges } from "../../../domain/curatedRoutes/describeRoute";
import { formatMonthDay, MONTH_NAMES } from "../../../domain/format/dates";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { SPACING } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { Notice } from "../Common/Notice";
import { RouteSection } from "./RouteSection";

interface RouteSeasonProps {
  route: CuratedRoute;
}

export function RouteSeason({ route }: RouteSeasonProps) {
  const { colors } = useTheme();
  const bestMonthsText = `Best ${formatMonthRanges(route.bestMonths)}`;
  return (
    <RouteSection title="When to go" detail={bestMonthsText}>
      <View aria-hidden style={styles.months}>
        {MONTH_NAMES.map((name, index) => {
          const isBest = route.bestMonths.includes(index + 1);
          return (
            <View
              key={name}
              style={[
                styles.month,
                { backgroundColor: isBest ? colors.tones.success.foreground : colors.surface },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isBest ? colors.background : colors.muted}
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              >
                {name[0]}
              </AppText>
            </View>
          );
        })}
      </View>
      {route.seasonalClosures.map(({ from, to, note }) => (
        <Notice
          key={note}
          tone="warning"
          icon="calendar"
          title={`${formatMonthDay(from)} to ${formatMonthDay(to)}`}
          message={note}
        />
      ))}
    </RouteSection>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", gap: 3 },
  month: { flex: 1, alignItems: "center", paddingVertical: SPACING.sm, borderRadius: SPACING.sm },
});

import { StyleSheet, View } from "react-native";
import type { DayDescription } from "../../../domain/itinerary/describeSchedule";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";

export function DayHeading({ title, detail }: DayDescription) {
  return (
    <View accessible accessibilityRole="header" style={styles.heading}>
      <AppText variant="labelStrong">{title}</AppText>
      <AppText variant="caption" tone="muted" tabular>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DayDescription } from "../../../domain/itinerary/describeSchedule";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";

interface DayHeadingProps extends DayDescription {
  /** A button at the right. */
  action?: ReactNode;
}

export function DayHeading({ title, detail, action }: DayHeadingProps) {
  return (
    <View style={[styles.heading, !action && styles.spaced]}>
      <View accessible accessibilityRole="header" style={styles.text}>
        <AppText variant="labelStrong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" tone="muted" tabular>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  spaced: { paddingTop: SPACING.md },
  text: { flex: 1, paddingVertical: 6 },
});

import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { RouteSection } from "./RouteSection";

interface RouteTipsProps {
  tips: readonly string[];
}

export function RouteTips({ tips }: RouteTipsProps) {
  if (tips.length === 0) return null;
  return (
    <RouteSection title="Local tips">
      <Card style={styles.card}>
        {tips.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon name="bulb-outline" size={18} tone="primary" />
            <AppText variant="label" style={styles.text}>
              {tip}
            </AppText>
          </View>
        ))}
      </Card>
    </RouteSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  tip: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  text: { flex: 1 },
});

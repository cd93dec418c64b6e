import { StyleSheet, View } from "react-native";

import { needsAttention, type Finding, type Fix } from "../../../domain/tripCheck/findings";
import { SPACING } from "../../constants/layout";
import { SEVERITY_TONES, TOPIC_ICONS } from "../../constants/tripCheck";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";

interface HeadlineCardProps {
  finding: Finding;
  onOpen(): void;
  onFix(fix: Fix): void;
}

export function HeadlineCard({ finding, onOpen, onFix }: HeadlineCardProps) {
  const { topic, severity, title, message, details = [], fixes = [] } = finding;
  const mainFixes = needsAttention(finding)
    ? fixes.filter((fix, index) => index === 0 || fix.kind === "set_extra_fuel")
    : [];
  return (
    <GradientCard
      testID="trip-check-headline"
      tone={SEVERITY_TONES[severity]}
      icon={TOPIC_ICONS[topic]}
      title={title}
      message={message}
    >
      {(mainFixes.length > 0 || details.length > 0) && (
        <View style={styles.actions}>
          {mainFixes.map((fix) => (
            <Button
              key={fix.label}
              label={fix.label}
              variant="light"
              size="small"
              onPress={() => onFix(fix)}
              style={styles.action}
            />
          ))}
          {details.length > 0 && (
            <Button
              label="Details"
              variant="translucent"
              size="small"
              onPress={onOpen}
              style={styles.action}
            />
          )}
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});

import { StyleSheet, View } from "react-native";

import { needsAttention, type Finding, type Fix } from "../../../domain/tripCheck/findings";
import { SPACING } from "../../constants/layout";
import { SEVERITY_TONES, TOPIC_ICONS } from "../../constants/tripCheck";
import { useTheme } from "../../contexts/ThemeContext";
import { Button } from "../Common/Button";
import { FadeInView } from "../Common/FadeInView";
import { ListRow } from "../Common/ListRow";

/** Aligns the button with the row's text: the icon tile and the gap after it. */
const TEXT_INSET = 44 + SPACING.md;

interface FindingRowProps {
  finding: Finding;
  onOpen(): void;
  onFix(fix: Fix): void;
}

export function FindingRow({ finding, onOpen, onFix }: FindingRowProps) {
  const { colors } = useTheme();
  const { topic, severity, title, message, details = [], fixes = [] } = finding;
  const fix = needsAttention(finding) ? fixes[0] : undefined;
  const hasMore = details.length > 0 || fixes.length > (fix ? 1 : 0);
  return (
    <FadeInView style={[styles.row, { borderBottomColor: colors.border }]}>
      <ListRow
        icon={severity === "ok" ? "checkmark" : TOPIC_ICONS[topic]}
        tone={SEVERITY_TONES[severity]}
        title={title}
        subtitle={message}
        divider={false}
        onPress={hasMore ? onOpen : undefined}
      />
      {fix && (
        <View style={styles.fix}>
          <Button label={fix.label} variant="tinted" size="small" onPress={() => onFix(fix)} />
        </View>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  fix: { alignItems: "flex-start", paddingLeft: TEXT_INSET, paddingBottom: SPACING.md },
});

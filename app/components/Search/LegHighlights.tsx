import { StyleSheet } from "react-native";
import { HIGHLIGHT_KINDS } from "../../../domain/search/alongTrip";
import { SPACING, TOUCH_TARGET } from "../../constants/layout";
import type { HighlightCounts } from "../../hooks/Search/useAlongTheWay";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { PressableScale } from "../Common/PressableScale";
import { formatHighlightCount } from "./highlightLabels";

interface LegHighlightsProps {
  tripId: string;
  fromStopId: string;
  toStopId: string;
  /** From `useAlongTheWay`. */
  counts: HighlightCounts | undefined;
}

/** "2 fuel · 3 free camps · 1 sight", which opens the leg's list. Renders nothing without any. */
export function LegHighlights({ counts, ...leg }: LegHighlightsProps) {
  const navigation = useAppNavigation();
  if (!counts) return null;
  const summary = HIGHLIGHT_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => formatHighlightCount(kind, counts[kind]))
    .join(" · ");
  if (summary === "") return null;

  return (
    <PressableScale
      accessibilityLabel={`Along the way: ${summary}`}
      onPress={() => navigation.navigate("LegPlaces", leg)}
      style={styles.link}
    >
      <AppText variant="labelStrong" tone="primary" style={styles.summary}>
        {summary}
      </AppText>
      <Icon name="chevron-forward" size={14} tone="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.standard,
  },
  summary: { flexShrink: 1 },
});

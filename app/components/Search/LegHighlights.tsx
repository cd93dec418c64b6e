import { StyleSheet } from "react-native";
import { HIGHLIGHT_KINDS } from "../../../domain/search/alongTrip";
import { TOUCH_TARGET } from "../../constants/layout";
import type { HighlightCounts } from "../../hooks/Search/useAlongTheWay";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Icon } from "../Common/Icon";
import { PressableScale } from "../Common/PressableScale";
import { formatHighlightCount, HIGHLIGHT_ICONS } from "./highlightLabels";

interface LegHighlightsProps {
  tripId: string;
  fromStopId: string;
  toStopId: string;
  /** From `useAlongTheWay`. */
  counts: HighlightCounts | undefined;
}

/** An icon for each kind of place along a leg, which opens their list. Null without any. */
export function LegHighlights({ counts, ...leg }: LegHighlightsProps) {
  const navigation = useAppNavigation();
  if (!counts) return null;
  const kinds = HIGHLIGHT_KINDS.filter((kind) => counts[kind] > 0);
  if (kinds.length === 0) return null;
  const summary = kinds.map((kind) => formatHighlightCount(kind, counts[kind])).join(" · ");

  return (
    <PressableScale
      accessibilityLabel={`Along the way: ${summary}`}
      onPress={() => navigation.navigate("LegPlaces", leg)}
      style={styles.link}
    >
      {kinds.map((kind) => (
        <Icon key={kind} name={HIGHLIGHT_ICONS[kind]} size={16} tone="primary" />
      ))}
      <Icon name="chevron-forward" size={14} tone="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    minWidth: TOUCH_TARGET.standard,
    minHeight: TOUCH_TARGET.standard,
  },
});

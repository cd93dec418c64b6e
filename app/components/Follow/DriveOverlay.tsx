import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import { summarizeProgress } from "../../../domain/follow/summary";
import type { FollowSession } from "../../../domain/schemas/followSession";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useNow } from "../../hooks/Common/useNow";
import { useFollowLayout } from "../../hooks/Follow/useFollowLayout";
import { AlertBanner } from "./AlertBanner";
import { DriveControlsCard } from "./DriveControlsCard";
import { NextStopCard } from "./NextStopCard";
import { TrackingBanners } from "./TrackingBanners";
import { WarningBanners } from "./WarningBanners";

interface DriveOverlayProps {
  route: FollowRoute;
  session: FollowSession;
  mapButtons: ReactNode;
  /** Reports the height of the cards at one edge, inside the safe area. */
  onCardsLayout: (edge: "top" | "bottom", height: number) => void;
}

/** The cards over the full-screen map. Each group scrolls when it does not fit. */
export function DriveOverlay({ route, session, mapButtons, onCardsLayout }: DriveOverlayProps) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isLandscape, isVeryShort, panelWidth } = useFollowLayout();
  const now = useNow();
  const summary = summarizeProgress(route, session.progress, now);
  const nextStopCard = <NextStopCard route={route} summary={summary} />;
  return (
    <View testID="drive-overlay" style={[styles.overlay, { top, right, bottom, left }]}>
      <View style={[styles.column, isLandscape ? { width: panelWidth } : styles.fill]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.topCards}
          contentContainerStyle={styles.cards}
          onLayout={({ nativeEvent }) => onCardsLayout("top", nativeEvent.layout.height)}
        >
          {!isVeryShort && nextStopCard}
          {session.state === "paused" ? (
            <AlertBanner
              title="Paused"
              message="Location and warnings are off."
              icon="pause-circle"
              colors={colors.toast}
            />
          ) : (
            <>
              <WarningBanners route={route} session={session} />
              <TrackingBanners fix={session.progress.fix} now={now} />
            </>
          )}
          {/* Where only one card fits without scrolling, a warning takes precedence. */}
          {isVeryShort && nextStopCard}
        </ScrollView>
        <View style={styles.mapGap}>{!isLandscape && mapButtons}</View>
        <ScrollView
          testID="drive-controls"
          alwaysBounceVertical={false}
          style={styles.bottomCard}
          contentContainerStyle={styles.cards}
          onLayout={({ nativeEvent }) => onCardsLayout("bottom", nativeEvent.layout.height)}
        >
          <DriveControlsCard route={route} session={session} summary={summary} now={now} />
        </ScrollView>
      </View>
      {isLandscape && <View style={[styles.mapGap, styles.sideButtons]}>{mapButtons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", flexDirection: "row", pointerEvents: "box-none" },
  column: { pointerEvents: "box-none" },
  fill: { flex: 1 },
  topCards: { flexGrow: 0, flexShrink: 1 },
  bottomCard: { flexGrow: 0, flexShrink: 0, maxHeight: "50%" },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  mapGap: { flexGrow: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sideButtons: { paddingBottom: SPACING.sm },
});

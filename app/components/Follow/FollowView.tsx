import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getNextStopIndex } from "../../../domain/follow/progress";
import { getStartingProgress, previewProgress } from "../../../domain/follow/session";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useAccount, useServices } from "../../contexts/RuntimeContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useFollowCamera } from "../../hooks/Follow/useFollowCamera";
import { useFollowLayout } from "../../hooks/Follow/useFollowLayout";
import { useFollowRoute } from "../../hooks/Follow/useFollowRoute";
import { useFollowSession } from "../../hooks/Follow/useFollowSession";
import { useScreenAwake } from "../../hooks/Follow/useScreenAwake";
import { usePosition } from "../../hooks/Location/usePosition";
import { useTripMapContent } from "../../hooks/Map/useTripMapContent";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { MapInsets } from "../../services/MapView";
import { IconButton } from "../Common/IconButton";
import { WeatherPill } from "../Weather/WeatherPill";
import { DriveMapButtons } from "./DriveMapButtons";
import { DriveOverlay } from "./DriveOverlay";
import { FinishPanel } from "./FinishPanel";
import { FloatingSafetyButton } from "./FloatingSafetyButton";
import { PANEL_OVERLAP } from "./FollowPanel";
import { StartPanel } from "./StartPanel";

interface FollowViewProps {
  trip: Itinerary;
}

/** Before, during and after a drive. The map stays mounted throughout. */
export function FollowView({ trip }: FollowViewProps) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { MapView } = useServices();
  const { follow } = useAccount();
  const safeArea = useSafeAreaInsets();
  const { isLandscape, isShort, panelWidth } = useFollowLayout();
  const { lines, stops, bounds } = useTripMapContent(trip);
  const route = useFollowRoute(trip);
  const session = useFollowSession(route);
  const [cardHeights, setCardHeights] = useState({ top: 0, bottom: 0 });

  const activeSession = session?.state === "finished" ? undefined : session;
  const [hasDriven, setHasDriven] = useState(false);
  if (activeSession && !hasDriven) setHasDriven(true);
  const finishedSession = hasDriven && !activeSession ? session : undefined;
  const isBeforeStart = !activeSession && !finishedSession;

  const isFocused = useIsFocused();
  const watchedFix = usePosition(isBeforeStart && isFocused);
  const savedProgress = getStartingProgress(route, session);
  const startProgress = isBeforeStart ? previewProgress(route, savedProgress, watchedFix) : null;
  const mapCamera = useFollowCamera(bounds, activeSession?.progress.fix ?? null);
  useScreenAwake(session?.state === "following");

  function getMapInsets(): MapInsets {
    if (activeSession) {
      // The whole trip, shown until the first fix, also stays clear of the map buttons.
      const buttonInset = activeSession.progress.fix ? 0 : TOUCH_TARGET.driving;
      const right = safeArea.right + buttonInset;
      return isLandscape
        ? { ...safeArea, right, left: safeArea.left + panelWidth }
        : {
            right: isShort ? safeArea.right : right,
            top: safeArea.top + cardHeights.top,
            bottom: safeArea.bottom + cardHeights.bottom + (isShort ? buttonInset : 0),
          };
    }
    const top = safeArea.top + TOUCH_TARGET.driving + SPACING.sm;
    return isLandscape
      ? { ...safeArea, top, left: PANEL_OVERLAP + TOUCH_TARGET.driving }
      : { top, bottom: PANEL_OVERLAP };
  }

  function startFollowing() {
    follow.startFollowing(trip.id);
    mapCamera.recenter();
  }

  const floatingArea = {
    top: safeArea.top + SPACING.sm,
    right: safeArea.right + SPACING.md,
    // The expanded weather pill ends above the Start button.
    bottom: safeArea.bottom + TOUCH_TARGET.driving + SPACING.xxl,
    left: safeArea.left + SPACING.md,
  };

  return (
    <View
      testID="follow-screen"
      style={[styles.fill, { backgroundColor: colors.background }, isLandscape && styles.landscape]}
    >
      <MapView
        camera={mapCamera.camera}
        insets={getMapInsets()}
        lines={lines}
        stops={stops}
        position={isBeforeStart ? watchedFix : session?.progress.fix}
        onUserGesture={mapCamera.suspendTracking}
      />
      {startProgress && (
        <StartPanel
          route={route}
          progress={startProgress}
          isContinuation={savedProgress.km > 0}
          onStart={startFollowing}
        />
      )}
      {finishedSession && <FinishPanel route={route} session={finishedSession} />}
      {activeSession ? (
        <DriveOverlay
          route={route}
          session={activeSession}
          mapButtons={
            <DriveMapButtons
              isCameraSuspended={mapCamera.isSuspended}
              onRecenter={mapCamera.recenter}
            />
          }
          onCardsLayout={(edge, height) =>
            setCardHeights((heights) => ({ ...heights, [edge]: height }))
          }
        />
      ) : (
        <View style={[styles.floatingArea, floatingArea]}>
          <View
            style={[
              styles.topButtons,
              isLandscape && { left: panelWidth, flexDirection: "column" },
            ]}
          >
            <IconButton
              icon="arrow-back"
              label="Back"
              variant="floating"
              size="large"
              onPress={navigation.goBack}
            />
            <FloatingSafetyButton />
          </View>
          {startProgress && (
            <WeatherPill trip={trip} firstStopIndex={getNextStopIndex(startProgress) - 1} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: "row-reverse" },
  floatingArea: { position: "absolute", pointerEvents: "box-none" },
  topButtons: { position: "absolute", flexDirection: "row", gap: SPACING.sm },
});

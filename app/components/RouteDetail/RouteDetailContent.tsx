import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useServices } from "../../contexts/RuntimeContext";
import { useRouteCopy } from "../../hooks/Explore/useRouteCopy";
import { useRouteDetail } from "../../hooks/Explore/useRouteDetail";
import { Button } from "../Common/Button";
import { IconButton } from "../Common/IconButton";
import { Screen } from "../Common/Screen";
import { MapSheetLayout } from "../Explore/MapSheetLayout";
import { buildRouteMapContent } from "../Explore/routeMapContent";
import { RouteContacts } from "./RouteContacts";
import { RouteGuide } from "./RouteGuide";
import { RouteOverview } from "./RouteOverview";
import { RouteSeason } from "./RouteSeason";
import { RouteSegments } from "./RouteSegments";

interface RouteDetailContentProps {
  route: CuratedRoute;
  onBack: () => void;
}

export function RouteDetailContent({ route, onBack }: RouteDetailContentProps) {
  const { MapView } = useServices();
  const backButtonTop = useSafeAreaInsets().top + SPACING.sm;
  const detailState = useRouteDetail(route);
  const isLocked = detailState.status === "locked";
  const stops = detailState.status === "ready" ? detailState.detail.stops : null;
  const { line, lines, pins, bounds } = useMemo(
    () => buildRouteMapContent(route, stops),
    [route, stops],
  );
  const { copyRoute, isCopying } = useRouteCopy(route, detailState);

  const renderMap = (bottomInset: number, coveredHeight: number) => (
    <>
      <MapView
        camera={{ bounds }}
        insets={{
          top: backButtonTop,
          left: SPACING.lg + TOUCH_TARGET.standard,
          bottom: bottomInset,
        }}
        attributionInset={coveredHeight}
        lines={lines}
        stops={pins}
      />
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="floating"
        onPress={onBack}
        style={[styles.back, { top: backButtonTop }]}
      />
    </>
  );

  return (
    <Screen
      edges={["bottom"]}
      footer={
        <Button
          label="Copy to my trips"
          icon={isLocked ? "lock-closed" : "add"}
          loading={isCopying}
          onPress={copyRoute}
        />
      }
    >
      <MapSheetLayout
        restingPercent={64}
        topInset={backButtonTop + TOUCH_TARGET.standard + SPACING.sm}
        renderMap={renderMap}
      >
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <RouteOverview route={route} line={line} isLocked={isLocked} />
          <RouteSegments route={route} line={line} stops={stops} />
          <RouteGuide route={route} state={detailState} />
          <RouteSeason route={route} />
          <RouteContacts route={route} />
        </BottomSheetScrollView>
      </MapSheetLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { position: "absolute", left: SPACING.lg },
  content: { gap: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xxl },
});

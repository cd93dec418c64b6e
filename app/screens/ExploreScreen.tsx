import type BottomSheet from "@gorhom/bottom-sheet";
import { BottomSheetFlatList, type BottomSheetFlatListMethods } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { EMPTY_ROUTE_FILTER } from "../../domain/curatedRoutes/filterRoutes";
import type { CuratedRoute } from "../../domain/schemas/curatedRoute";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { SafetyButton } from "../components/Common/SafetyButton";
import { Screen } from "../components/Common/Screen";
import { MapSheetLayout, SHEET_INDEX } from "../components/Explore/MapSheetLayout";
import { RouteCard } from "../components/Explore/RouteCard";
import { RouteFilterBar } from "../components/Explore/RouteFilterBar";
import { RoutePlaceholder } from "../components/Explore/RoutePlaceholder";
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from "../constants/layout";
import { useServices } from "../contexts/RuntimeContext";
import { useIsOnline } from "../hooks/Common/useIsOnline";
import { useCuratedRoutes } from "../hooks/Explore/useCuratedRoutes";
import { useRouteBrowser } from "../hooks/Explore/useRouteBrowser";
import { useAppNavigation } from "../navigation/useAppNavigation";

export function ExploreScreen() {
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const { routes, status, refresh } = useCuratedRoutes();
  const browser = useRouteBrowser(routes);
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  function showOnMap(routeId: string) {
    browser.selectRoute(routeId);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    sheetRef.current?.snapToIndex(SHEET_INDEX.resting);
  }

  const renderMap = (bottomInset: number) => (
    <>
      <MapView
        camera={{ bounds: browser.bounds }}
        insets={{ top: browser.selectedRouteId ? TOUCH_TARGET.standard : 0, bottom: bottomInset }}
        lines={browser.lines}
        stops={browser.pins}
        selectedLineId={browser.selectedRouteId}
        onLinePress={showOnMap}
      />
      {browser.selectedRouteId && (
        <Button
          label="All routes"
          icon="close"
          variant="floating"
          size="small"
          onPress={() => browser.selectRoute(null)}
          style={styles.clearSelection}
        />
      )}
    </>
  );

  const emptyList =
    status !== "ready" ? (
      <RoutePlaceholder status={status} onRetry={refresh} />
    ) : routes.length === 0 ? (
      <EmptyState compact title="No routes yet" message="You can still plan your own in Trips." />
    ) : (
      <EmptyState
        compact
        landscape="savannah"
        title="No routes match"
        action={{ label: "Clear filters", onPress: () => browser.changeFilter(EMPTY_ROUTE_FILTER) }}
      />
    );

  return (
    <Screen
      edges={["top"]}
      header={
        <Header
          title="Explore"
          subtitle={
            !isOnline && status === "ready" ? "No signal · saved routes" : "Tracks worth the drive"
          }
          right={<SafetyButton onPress={() => navigation.navigate("Safety")} />}
        />
      }
    >
      <MapSheetLayout restingPercent={54} renderMap={renderMap} sheetRef={sheetRef}>
        <RouteFilterBar
          filter={browser.filter}
          onChange={browser.changeFilter}
          onSearch={() => navigation.navigate("StopSearch")}
        />
        <BottomSheetFlatList<CuratedRoute>
          ref={listRef}
          data={browser.listedRoutes}
          keyExtractor={(route: CuratedRoute) => route.id}
          renderItem={({ item: route }: { item: CuratedRoute }) => (
            <RouteCard
              route={route}
              selected={route.id === browser.selectedRouteId}
              onOpen={(routeId) => navigation.navigate("RouteDetail", { routeId })}
              onShowOnMap={showOnMap}
            />
          )}
          initialNumToRender={4}
          ListEmptyComponent={emptyList}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </MapSheetLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearSelection: {
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  list: { marginTop: SPACING.md },
  listContent: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});

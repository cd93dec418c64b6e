import { StyleSheet, View } from "react-native";

import {
  formatMonthRanges,
  locateLongestFuelGap,
  sumSurfaceKms,
} from "../../../domain/curatedRoutes/describeRoute";
import { canDriveRoute } from "../../../domain/curatedRoutes/filterRoutes";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import type { TripLine } from "../../../domain/geo/tripLine";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { SPACING } from "../../constants/layout";
import { PREMIUM_PACK_NAMES, ROUTE_VEHICLE_LABELS } from "../../constants/routeLabels";
import { SURFACE_LABELS } from "../../constants/surfaces";
import { useVehicle } from "../../hooks/Vehicle/useVehicle";
import { AppText } from "../Common/AppText";
import { FuelStrip } from "../Common/FuelStrip";
import { Notice } from "../Common/Notice";
import { StatRow } from "../Common/StatRow";
import { SurfaceTag } from "../Common/SurfaceTag";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";

interface RouteOverviewProps {
  route: CuratedRoute;
  line: TripLine;
  isLocked: boolean;
}

export function RouteOverview({ route, line, isLocked }: RouteOverviewProps) {
  const vehicle = useVehicle();
  return (
    <View style={styles.overview}>
      <View>
        <AppText accessibilityRole="header" variant="largeTitle" tone="primary">
          {route.title}
        </AppText>
        <AppText variant="label" tone="muted">
          {route.region} · Best {formatMonthRanges(route.bestMonths)}
        </AppText>
      </View>
      <StatRow
        stats={[
          { value: formatKm(route.distanceKm), label: "Distance" },
          { value: formatCount(route.days, "day"), label: "Suggested" },
          { value: formatKm(route.longestFuelGapKm), label: "Longest fuel gap" },
        ]}
      />
      <FuelStrip
        totalKm={route.distanceKm}
        spans={line.spans}
        fuelStopKms={route.fuelStopKms}
        gap={locateLongestFuelGap(route)}
        startLabel={route.startLabel}
        endLabel={route.endLabel}
      />
      <TagRow>
        {route.premiumPack && (
          <Tag
            label={`${PREMIUM_PACK_NAMES[route.premiumPack]} pack`}
            icon={isLocked ? "lock-closed" : "star"}
            tone="warning"
          />
        )}
        <Tag
          label={ROUTE_VEHICLE_LABELS[route.vehicleClass]}
          icon={route.vehicleClass === "caravan" ? "caravan" : "car"}
        />
        {sumSurfaceKms(route).map(({ surface, km }) => (
          <SurfaceTag
            key={surface}
            kind={surface}
            label={`${SURFACE_LABELS[surface]} · ${formatKm(km)}`}
          />
        ))}
      </TagRow>
      {vehicle && !canDriveRoute(vehicle.vehicleClass, route) && (
        <Notice
          tone="danger"
          title="Not suited to your vehicle"
          message={
            route.vehicleClass === "4wd"
              ? "This route needs a 4WD."
              : "This route doesn't suit a caravan."
          }
        />
      )}
      <AppText>{route.summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { formatRouteEnds } from "../../../domain/curatedRoutes/describeRoute";
import { canOpenRoute } from "../../../domain/entitlements/entitlements";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { VEHICLE_CLASS_LABELS } from "../../../domain/vehicle/describeVehicle";
import { OVERLAY_COLORS } from "../../constants/colors";
import { PREMIUM_PACK_NAMES } from "../../constants/routeLabels";
import { useIsPremium } from "../../hooks/Paywall/useIsPremium";
import { IconButton } from "../Common/IconButton";
import { PictureCard, type PicturePill } from "../Common/PictureCard";

function buildPackBadge(
  { premiumPack }: CuratedRoute,
  isPremium: boolean,
): PicturePill | undefined {
  if (premiumPack === null) return undefined;
  return canOpenRoute(isPremium, premiumPack)
    ? { label: PREMIUM_PACK_NAMES[premiumPack], icon: "star" }
    : { label: "Premium", icon: "lock-closed" };
}

interface RouteCardProps {
  route: CuratedRoute;
  selected: boolean;
  onOpen: (routeId: string) => void;
  onShowOnMap: (routeId: string) => void;
}

export function RouteCard({ route, selected, onOpen, onShowOnMap }: RouteCardProps) {
  const isPremium = useIsPremium();
  const paths = useMemo(() => route.segments.map((segment) => segment.path), [route]);
  return (
    <PictureCard
      landscape={route.landscape}
      title={route.title}
      subtitle={`${formatRouteEnds(route)} · ${route.states.join(", ")}`}
      badge={buildPackBadge(route, isPremium)}
      pills={[
        { label: formatKm(route.distanceKm) },
        { label: formatCount(route.days, "day") },
        { label: VEHICLE_CLASS_LABELS[route.vehicleClass] },
        { label: `${formatKm(route.longestFuelGapKm)} gap`, icon: "gas-station" },
      ]}
      line={paths}
      selected={selected}
      onPress={() => onOpen(route.id)}
      accessory={
        <IconButton
          icon="map-outline"
          label={`Show ${route.title} on the map`}
          variant="translucent"
          onPress={() => onShowOnMap(route.id)}
          style={styles.mapButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  mapButton: { backgroundColor: OVERLAY_COLORS.darkFill },
});

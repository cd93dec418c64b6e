import { useMemo } from "react";
import { View } from "react-native";
import type { PlaceCategory } from "../../../domain/schemas/place";
import type { SearchResult } from "../../../domain/schemas/search";
import { findNearestPlaces } from "../../../domain/search/nearestPlaces";
import { usePlaceIndex } from "../../hooks/Catalog/usePlaceIndex";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ListRow } from "../Common/ListRow";
import { SectionHeader } from "../Common/SectionHeader";
import { describeResult, getResultStyle } from "../Search/describeResult";
import { createResultItem } from "../Search/resultSections";

const MAX_DISTANCE_KM = 100;
const CATEGORY_GROUPS: PlaceCategory[][] = [
  ["fuel", "roadhouse"],
  ["free_camp"],
  ["caravan_park", "station_stay", "campground"],
];

interface NearbyServicesProps {
  result: SearchResult;
  tripId: string | undefined;
}

/** The nearest fuel, free camp and other stay, except for the kind that `result` is itself. */
export function NearbyServices({ result, tripId }: NearbyServicesProps) {
  const navigation = useAppNavigation();
  const index = usePlaceIndex();
  const items = useMemo(() => {
    if (!index) return [];
    return CATEGORY_GROUPS.filter(
      (categories) => result.type !== "place" || !categories.includes(result.category),
    )
      .flatMap((categories) =>
        findNearestPlaces(index, result, { categories, limit: 1, maxDistanceKm: MAX_DISTANCE_KM }),
      )
      .map(({ place }) => createResultItem({ type: "place", ...place }, result));
  }, [index, result]);
  if (items.length === 0) return null;

  return (
    <View>
      <SectionHeader title="Nearby" detail="In a straight line" />
      {items.map((item, itemIndex) => (
        <ListRow
          key={item.key}
          title={item.result.name}
          subtitle={describeResult(item.result, result)}
          icon={getResultStyle(item.result).icon}
          tone={getResultStyle(item.result).tone}
          divider={itemIndex < items.length - 1}
          onPress={() => navigation.push("PlaceDetail", { result: item.result, tripId })}
        />
      ))}
    </View>
  );
}

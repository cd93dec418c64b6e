import { View } from "react-native";
import { formatCoordinates } from "../../../domain/format/coordinates";
import { formatInteger } from "../../../domain/format/quantities";
import { findLinePasses } from "../../../domain/geo/lineIndex";
import { listStopsInRange, type StopRange } from "../../../domain/itinerary/findInsertionIndex";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import { ALONG_TRIP_RADIUS_KM } from "../../../domain/search/alongTrip";
import { describePosition } from "../../../domain/search/describePosition";
import { usePlaceIndex } from "../../hooks/Catalog/usePlaceIndex";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { useTripLine } from "../../hooks/Itinerary/useTrip";
import { ListRow } from "../Common/ListRow";
import { describePass } from "../Search/describeResult";

interface PlaceFactsProps {
  result: SearchResult;
  trip: Itinerary | undefined;
  /** Selects the pass of a place that the trip passes more than once. */
  range: StopRange | undefined;
}

export function PlaceFacts({ result, trip, range }: PlaceFactsProps) {
  const index = usePlaceIndex();
  const { callPhone } = useExternalLink();
  const legStarts = trip ? listStopsInRange(trip, range).slice(0, -1) : [];
  const pass = findLinePasses(useTripLine(trip), result, ALONG_TRIP_RADIUS_KM)
    .filter(({ legIndex }) => legStarts.some(({ order }) => order === legIndex))
    .sort((a, b) => a.offsetKm - b.offsetKm)
    .at(0);
  const coordinates = formatCoordinates(result);
  const position = index ? describePosition(index, result) : coordinates;
  const hasPosition = position !== coordinates && position !== result.name;
  const phone = result.type === "place" ? result.phone : null;
  const population = result.type === "locality" ? result.population : null;

  return (
    <View>
      {trip && pass && (
        <ListRow icon="map-outline" title={describePass(pass)} subtitle={trip.title} />
      )}
      {phone && (
        <ListRow
          icon="call"
          title={phone}
          subtitle="Phone"
          accessibilityLabel={`Call ${phone}`}
          onPress={() => callPhone(phone)}
        />
      )}
      {population ? (
        <ListRow icon="people" title={`About ${formatInteger(population)}`} subtitle="Population" />
      ) : null}
      <ListRow
        icon="location"
        title={hasPosition ? position : coordinates}
        subtitle={hasPosition ? coordinates : "Position"}
        divider={false}
      />
    </View>
  );
}

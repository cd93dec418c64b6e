import * as Haptics from "expo-haptics";
import { formatCoordinates } from "../../../domain/format/coordinates";
import { createStop } from "../../../domain/itinerary/createItinerary";
import { insertStop, relocateStop, updateStop } from "../../../domain/itinerary/editItinerary";
import type { LatLng } from "../../../domain/schemas/common";
import { useDescribePosition } from "../Search/useDescribePosition";
import { useTripEditor } from "./useTripEditor";

/** A pin is saved at once under its coordinates, and named when the nearest locality is known. */
export function usePinActions(tripId: string) {
  const editTrip = useTripEditor();
  const describePosition = useDescribePosition();

  async function nameStop(stopId: string, point: LatLng) {
    const label = await describePosition(point);
    await editTrip(tripId, (trip) => {
      const currentLabel = trip.stops.find((stop) => stop.id === stopId)?.label;
      const isUnnamed = currentLabel === formatCoordinates(point);
      return isUnnamed && label !== currentLabel ? updateStop(trip, stopId, { label }) : trip;
    });
  }

  return {
    async dropPin(point: LatLng) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      const stop = createStop({ ...point, label: formatCoordinates(point) });
      if (await editTrip(tripId, (trip) => insertStop(trip, stop))) await nameStop(stop.id, point);
    },
    async movePin(stopId: string, point: LatLng) {
      const pin = { ...point, label: formatCoordinates(point) };
      const isSaved = await editTrip(tripId, (trip) => relocateStop(trip, stopId, pin));
      if (isSaved) await nameStop(stopId, point);
    },
  };
}

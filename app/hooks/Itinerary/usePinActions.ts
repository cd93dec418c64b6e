import { useMemo } from "react";
import { formatCoordinates } from "../../../domain/format/coordinates";
import { createStop } from "../../../domain/itinerary/createItinerary";
import {
  insertStop,
  relocateStop,
  removeStop,
  restoreStop,
  updateStop,
} from "../../../domain/itinerary/editItinerary";
import { findInsertionIndex } from "../../../domain/itinerary/findInsertionIndex";
import type { LatLng } from "../../../domain/schemas/common";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { playImpactHaptic } from "../../services/haptics";
import { useDescribePosition } from "../Search/useDescribePosition";
import { useTripEditor } from "./useTripEditor";

function moveToShortestIndex(trip: Itinerary, stopId: string): Itinerary {
  const stop = trip.stops.find(({ id }) => id === stopId);
  if (!stop) return trip;
  const remainingTrip = removeStop(trip, stopId);
  return insertStop(remainingTrip, stop, findInsertionIndex(remainingTrip, stop));
}

/** A pin is saved at once under its coordinates, and named when the nearest locality is known. */
export function usePinActions(tripId: string) {
  const { itineraries } = useAccount();
  const { showToast } = useToast();
  const editTrip = useTripEditor();
  const describePosition = useDescribePosition();

  return useMemo(() => {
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
        playImpactHaptic("Medium");
        const stop = createStop({ ...point, label: formatCoordinates(point) });
        const previous = itineraries.getTrip(tripId);
        if (!previous || !(await editTrip(tripId, (trip) => insertStop(trip, stop)))) return;
        if (findInsertionIndex(previous, point) < previous.stops.length) {
          const onPress = () => editTrip(tripId, (trip) => moveToShortestIndex(trip, stop.id));
          showToast({
            message: "Added as the last stop",
            action: { label: "Put on the way", onPress },
          });
        }
        await nameStop(stop.id, point);
      },
      async movePin(stopId: string, point: LatLng) {
        const pin = { ...point, label: formatCoordinates(point) };
        const previous = itineraries.getTrip(tripId);
        if (!previous || !(await editTrip(tripId, (trip) => relocateStop(trip, stopId, pin))))
          return;
        // On Android a pan that starts on a pin drags it, so a move can be accidental.
        const onPress = () =>
          editTrip(tripId, (trip) => restoreStop(removeStop(trip, stopId), previous, stopId));
        showToast({ message: "Stop moved", action: { label: "Undo", onPress } });
        await nameStop(stopId, point);
      },
    };
  }, [tripId, itineraries, showToast, editTrip, describePosition]);
}

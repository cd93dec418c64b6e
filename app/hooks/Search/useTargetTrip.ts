import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useOwnTrips } from "../Itinerary/useOwnTrips";
import { useTrip } from "../Itinerary/useTrip";

/** The trip that stops are added to: `tripId` if it is the traveller's own, else the active one. */
export function useTargetTrip(tripId: string | undefined): Itinerary | undefined {
  const trips = useOwnTrips();
  return useTrip((trips.find((trip) => trip.id === tripId) ?? trips[0])?.id);
}

import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { buildTripLine, type TripLine } from "../../../domain/geo/tripLine";
import { rebuildIfNeeded } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount, useServices } from "../../contexts/RuntimeContext";

/** An own or shared trip. One that was saved without a line is rebuilt, so it always has one. */
export function useTrip(tripId: string | undefined): Itinerary | undefined {
  const { trips, itineraries } = useAccount();
  const { reportError } = useServices();
  const storedTrip = useStore(trips.store, (state) => (tripId ? state.records[tripId] : undefined));
  const trip = useMemo(() => storedTrip && rebuildIfNeeded(storedTrip), [storedTrip]);

  useEffect(() => {
    if (trip && trip !== storedTrip) itineraries.rebuildTrip(trip.id).catch(reportError);
  }, [trip, storedTrip, itineraries, reportError]);

  return trip;
}

export function useTripLine(trip: Itinerary | undefined): TripLine {
  const geometry = trip?.geometry;
  return useMemo(() => buildTripLine(geometry ?? []), [geometry]);
}

import { computeDistanceKm } from "../geo/sphere";
import { createStop } from "../itinerary/createItinerary";
import { splitGuide } from "../itinerary/guides";
import { assembleLegs } from "../itinerary/legs";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import type { Place } from "../schemas/place";
import type { ProposedNight } from "./splitIntoDays";

/** A stop this close to a proposed place takes the night itself. */
const SAME_STOP_KM = 0.3;

export function createPlaceStop({ id, name, lat, lng }: Place, nights = 0): ItineraryStop {
  return createStop({ placeId: id, label: name, lat, lng, nights });
}

/** Adds `nights`, in driving order, from `splitIntoDays` of this `trip`. Throws `StopLimitError`. */
export function addNights(trip: Itinerary, nights: readonly ProposedNight[]): Itinerary {
  const stops = trip.stops.slice(0, 1);
  trip.geometry?.forEach((path, legIndex) => {
    let legEnd = trip.stops[legIndex + 1];
    for (const { place, label } of nights.filter((night) => night.legIndex === legIndex)) {
      const previous = stops[stops.length - 1];
      if (computeDistanceKm(previous, place) < SAME_STOP_KM) {
        stops[stops.length - 1] = { ...previous, nights: Math.max(1, previous.nights) };
      } else if (computeDistanceKm(legEnd, place) < SAME_STOP_KM) {
        legEnd = { ...legEnd, nights: Math.max(1, legEnd.nights) };
      } else {
        // Every split uses the leg's original road, so that its via points stay in order.
        const [guide, rest] = legEnd.guide ? splitGuide(legEnd.guide, path, place) : [null, null];
        stops.push({ ...createPlaceStop(place, 1), label, guide });
        legEnd = { ...legEnd, guide: rest };
      }
    }
    stops.push(legEnd);
  });
  return assembleLegs(trip, stops);
}

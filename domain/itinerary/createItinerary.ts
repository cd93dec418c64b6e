import { createId } from "../createId";
import { MAX_LABEL_LENGTH, MAX_TITLE_LENGTH } from "../limits";
import { findTimeZone } from "../schedule/timeZones";
import type { LatLng, VehicleClass } from "../schemas/common";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import type { LegGuide, RoutedLeg } from "../schemas/leg";
import { assembleLegs, indexKnownLegs } from "./legs";

const DEFAULT_DEPARTURE_TIME = "08:00";

export interface StopDraft extends LatLng {
  label: string;
  placeId?: string | null;
  nights?: number;
  guide?: LegGuide | null;
}

export interface ItineraryDraft {
  title: string;
  vehicleClass: VehicleClass;
  stops?: readonly StopDraft[];
  /** `routedLegs[index]` leaves `stops[index]`. A missing leg is an estimate. */
  routedLegs?: readonly RoutedLeg[];
}

export function createStop(draft: StopDraft): ItineraryStop {
  return {
    id: createId(),
    order: 0,
    placeId: draft.placeId ?? null,
    lat: draft.lat,
    lng: draft.lng,
    label: draft.label.slice(0, MAX_LABEL_LENGTH),
    nights: draft.nights ?? 0,
    timeZone: findTimeZone(draft),
    leg: null,
    guide: draft.guide ?? null,
  };
}

export function createItinerary(draft: ItineraryDraft, now: number): Itinerary {
  const stops = (draft.stops ?? []).map(createStop);
  const emptyItinerary: Itinerary = {
    id: createId(),
    title: draft.title.slice(0, MAX_TITLE_LENGTH),
    startDate: null,
    departureTime: DEFAULT_DEPARTURE_TIME,
    vehicleClass: draft.vehicleClass,
    stops: [],
    geometry: [],
    geometryVersion: 1,
    totalKm: 0,
    totalMin: 0,
    updatedAt: now,
  };
  return assembleLegs(emptyItinerary, stops, indexKnownLegs(stops, draft.routedLegs ?? []));
}

/** Shortens the title as needed, so that " (`label`)" always fits. */
export function copyItinerary(itinerary: Itinerary, id: string, label: string): Itinerary {
  const suffix = ` (${label})`;
  const title = itinerary.title.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix;
  return { ...itinerary, id, title };
}

import { encodePolyline } from "../../domain/geo/polyline";
import { computePolylineKm } from "../../domain/geo/polylineGeometry";
import type { LatLng } from "../../domain/schemas/common";
import type { LegPath } from "../../domain/schemas/leg";
import type { Locality, Place } from "../../domain/schemas/place";
import { buildPlaceSnapshot, type PlaceRecords } from "../../domain/search/buildPlaceSnapshot";
import { openPlaceIndex, type PlaceIndex } from "../../domain/search/placeIndex";

export function createPlace(fields: Partial<Place> & { name: string }): Place {
  return {
    id: `test:${fields.name}`,
    category: "campground",
    lat: -25,
    lng: 135,
    state: null,
    locality: null,
    free: null,
    facilities: [],
    phone: null,
    emergencyDepartment: null,
    notes: "",
    source: "curated",
    ...fields,
  };
}

export function createLocality(fields: Partial<Locality> & { name: string }): Locality {
  return { lat: -25, lng: 135, state: null, kind: "town", population: null, ...fields };
}

export function createPlaceIndex(records: Partial<PlaceRecords>): PlaceIndex {
  return openPlaceIndex(buildPlaceSnapshot({ places: [], localities: [], fords: [], ...records }));
}

/** A sealed leg through `points`. */
export function createLegPath(points: readonly LatLng[]): LegPath {
  const km = computePolylineKm(points);
  return {
    polyline: encodePolyline(points),
    spans: [{ kind: "sealed", endIndex: points.length - 1, km }],
  };
}

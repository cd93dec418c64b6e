import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "../../domain/geo/sphere";
import type { StopDraft } from "../../domain/itinerary/createItinerary";
import type { LatLng } from "../../domain/schemas/common";
import type { Place } from "../../domain/schemas/place";
import type { Road } from "../../domain/schemas/road";
import type { Vehicle } from "../../domain/schemas/vehicle";
import { checkTrip, type TripCheckInput } from "../../domain/tripCheck/checkTrip";
import { createRoutedTrip } from "./followDrive";
import { createPlace, createPlaceIndex } from "./placeFixtures";
import { buildSyntheticGraph, createRoad } from "./syntheticRoads";

const HIGHWAY_START = { lat: -25, lng: 131 };
const KM_PER_LNG_DEGREE = KM_PER_DEGREE * Math.cos(HIGHWAY_START.lat * RADIANS_PER_DEGREE);
const HIGHWAY_EDGE_KM = 100;
const HIGHWAY_EDGE_COUNT = 8;

/** 50 L at 10 L/100 km: 500 km on a sealed road, without a reserve. */
export function createVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: "current",
    name: "",
    registration: "",
    vehicleClass: "4wd",
    fuelType: "diesel",
    tankLitres: 50,
    extraLitres: 0,
    litresPer100Km: 10,
    isTowing: false,
    peopleCount: 2,
    ...fields,
  };
}

/** The point `km` along the test highway, which runs 800 km due east. */
export function getHighwayPoint(km: number, northKm = 0): LatLng {
  const { lat, lng } = HIGHWAY_START;
  return { lat: lat + northKm / KM_PER_DEGREE, lng: lng + km / KM_PER_LNG_DEGREE };
}

/** The highway has a node every 100 km, where `sideRoads` can join it. */
export function buildHighwayGraph(fields: Partial<Road> = {}, sideRoads: Road[] = []) {
  const edges = Array.from({ length: HIGHWAY_EDGE_COUNT }, (_, index) =>
    createRoad(
      [index, index + 1].map((nodeIndex) => getHighwayPoint(nodeIndex * HIGHWAY_EDGE_KM)),
      fields,
    ),
  );
  return buildSyntheticGraph([...edges, ...sideRoads]);
}

export const highwayGraph = buildHighwayGraph();

export function createHighwayStop(km: number, nights = 0): StopDraft {
  return { ...getHighwayPoint(km), label: `Km ${km}`, nights };
}

/** Starts on 7 June 2027. A number is a stop at that km, without nights. */
export function createHighwayTrip(stops: (number | StopDraft)[], graph = highwayGraph) {
  const drafts = stops.map((stop) => (typeof stop === "number" ? createHighwayStop(stop) : stop));
  return { ...createRoutedTrip(graph, drafts), startDate: "2027-06-07" };
}

export function createPump(km: number, northKm = 0, fields: Partial<Place> = {}): Place {
  const name = `Pump ${km}`;
  return createPlace({ name, category: "fuel", ...getHighwayPoint(km, northKm), ...fields });
}

/** The findings of a check in which everything that `input` omits is present and empty. */
export function listFindings(input: Partial<TripCheckInput> & Pick<TripCheckInput, "trip">) {
  const check = checkTrip({
    vehicle: createVehicle(),
    placeIndex: createPlaceIndex({}),
    roadGraph: null,
    curatedRoutes: [],
    downloadState: "ready",
    today: "2027-01-10",
    ...input,
  });
  return check?.findings ?? [];
}

export function getFinding(id: string, input: Parameters<typeof listFindings>[0]) {
  return listFindings(input).find((finding) => finding.id === id);
}

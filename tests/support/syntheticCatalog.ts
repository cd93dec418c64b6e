import type { Dataset } from "../../domain/catalog/packedDataset";
import { curatedRouteSourceSchema } from "../../domain/schemas/curatedRoute";
import type { Place } from "../../domain/schemas/place";
import { createPlace } from "./placeFixtures";
import { createRoad } from "./syntheticRoads";

export const TOWN = { label: "Town", lat: -25, lng: 133 };
export const TURNOFF = { label: "Turnoff", lat: -25, lng: 133.5 };
export const STATION = { label: "Station", lat: -25, lng: 135 };

export function createRoadhouse(id: string, name = `Roadhouse ${id}`): Place {
  return createPlace({ id, name, category: "roadhouse", lat: TURNOFF.lat, lng: TURNOFF.lng });
}

/** A sealed highway from Town to Turnoff, then "Station Road", of unknown surface. */
export function createDataset(places: Place[] = [createRoadhouse("node/1")]): Dataset {
  return {
    roads: [
      createRoad([TOWN, TURNOFF], { name: "Main Highway", roadClass: "trunk" }),
      createRoad([TURNOFF, STATION], { name: "Station Road", surface: "unknown" }),
    ],
    places,
    localities: [{ ...TOWN, name: "Town", state: "NT", kind: "town", population: null }],
    fords: [],
    attribution: "Test data",
    dataDate: null,
  };
}

/** A route of one segment from Town to Station. */
export function createRouteSource(id: string, { grading = "gravel", ...fields } = {}) {
  return curatedRouteSourceSchema.parse({
    id,
    title: "Station Run",
    summary: "From the town to the station.",
    region: "Central Australia",
    states: ["NT"],
    vehicleClass: "4wd",
    days: 1,
    landscape: "plain",
    bestMonths: [6],
    roadReports: [{ authority: "Road Report NT" }],
    stops: [TOWN, STATION],
    segments: [
      { grading, conditionNote: "", riverCrossing: false, lastFuel: false, tyrePsiTip: null },
    ],
    tips: ["Close the gates."],
    ...fields,
  });
}

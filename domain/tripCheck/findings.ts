import type { TripLine } from "../geo/tripLine";
import type { RoadGraph } from "../routing/roadGraph";
import type { Schedule } from "../schedule/buildSchedule";
import type { VehicleClass } from "../schemas/common";
import type { CuratedRoute } from "../schemas/curatedRoute";
import type { Itinerary } from "../schemas/itinerary";
import type { Place } from "../schemas/place";
import type { Vehicle } from "../schemas/vehicle";
import type { PlaceIndex } from "../search/placeIndex";

/** Most urgent first. `unknown` means that the check lacked data, and is never shown as safe. */
export const SEVERITIES = ["danger", "warning", "unknown", "info", "ok"] as const;
export type Severity = (typeof SEVERITIES)[number];

export type Topic =
  | "fuel"
  | "outlet"
  | "roads"
  | "crossings"
  | "permit"
  | "closure"
  | "road_reports"
  | "daylight"
  | "long_day"
  | "water"
  | "offline";

export type Fix = { label: string } & (
  | { kind: "add_stop"; place: Place; beforeStopId: string }
  | { kind: "set_extra_fuel"; extraLitres: number }
  | { kind: "set_departure_time"; departureTime: string }
  | { kind: "set_vehicle_class"; vehicleClass: VehicleClass }
  | { kind: "open_link"; url: string }
  | { kind: "call"; phone: string }
  | { kind: "edit_vehicle" | "edit_dates" | "split_days" | "download" }
);

export interface Finding {
  /** Unique within a check, and stable while the cause remains. */
  id: string;
  topic: Topic;
  severity: Severity;
  title: string;
  message: string;
  /** One paragraph each. */
  details?: string[];
  fixes?: Fix[];
  /** Shown on these legs in the Editor. */
  tag?: { label: string; legIndexes: number[] };
}

/** What the phone holds of the catalog. Null means that the part is not on the phone. */
export interface CheckCatalog {
  placeIndex: PlaceIndex | null;
  roadGraph: RoadGraph | null;
  curatedRoutes: readonly CuratedRoute[] | null;
}

export interface CheckContext extends CheckCatalog {
  /** Has at least two stops and a line. */
  trip: Itinerary;
  line: TripLine;
  schedule: Schedule;
  vehicle: Vehicle | null;
}

export const MISSING_PLACES_MESSAGE =
  "The list of places isn't on this phone yet. It arrives once you have signal.";
export const ESTIMATED_LEG_MESSAGE = "Part of the trip is a straight-line estimate, not a road.";

export function needsAttention({ severity }: Finding): boolean {
  return severity !== "info" && severity !== "ok";
}

/** "Marree to William Creek" */
export function describeLegEnds({ stops }: Itinerary, legIndex: number): string {
  return `${stops[legIndex].label} to ${stops[legIndex + 1].label}`;
}

export function createCallFix(name: string, phone: string): Fix {
  return { kind: "call", label: `Ring ${name}`, phone };
}

import { formatCount, formatKm } from "../format/quantities";
import { isEstimatedLeg } from "../geo/lineScale";
import { hasEstimatedLeg } from "../itinerary/legs";
import { MIN_OFF_ROAD_KM } from "../itinerary/describeLeg";
import { sumBy } from "../numbers";
import type { Surface } from "../schemas/common";
import type { Itinerary } from "../schemas/itinerary";
import { findFordsAlongLine } from "../search/alongLine";
import { VEHICLE_CLASS_LABELS } from "../vehicle/describeVehicle";
import type { SegmentUse } from "./curatedOverlap";
import {
  describeLegEnds,
  ESTIMATED_LEG_MESSAGE,
  type CheckContext,
  type Finding,
  type Fix,
} from "./findings";

/** Sealed highways have short runs of a wrong or unknown surface in the data. */
const MIN_REPORTED_KM: Record<Exclude<Surface, "sealed">, number> = {
  "4wd_only": 1,
  gravel: 10,
  unknown: 25,
};
const SURFACE_NOTE =
  "Surface records are old: some gravel has since been sealed, and a graded road can be rough.";

type RoadKms = Record<Surface, number>;

/** A curated grading of 4WD only overrides the dataset for the leg's unsealed part. */
function listLegKms({ stops }: Itinerary): RoadKms[] {
  return stops.slice(1).map(({ leg, guide }) => {
    if (!leg || leg.isEstimate) return { sealed: 0, gravel: 0, "4wd_only": 0, unknown: 0 };
    if (guide?.grading !== "4wd_only") return leg.surfaceKm;
    const { sealed } = leg.surfaceKm;
    return { sealed, gravel: 0, "4wd_only": leg.distanceKm - sealed, unknown: 0 };
  });
}

function sumKm(legKms: readonly RoadKms[], surface: Surface): number {
  return sumBy(legKms, (kms) => kms[surface]);
}

/**
 * The legs to report for `surface`. Short legs that consist mostly of it count together, because
 * an imported track divides one road into many of them.
 */
function findSurfaceLegs(
  legKms: readonly RoadKms[],
  surface: Exclude<Surface, "sealed">,
): number[] {
  const minKm = MIN_REPORTED_KM[surface];
  const isMostlySurface = (kms: RoadKms) =>
    kms[surface] > (kms.sealed + kms.gravel + kms["4wd_only"] + kms.unknown) / 2;
  const reportsShortLegs = sumKm(legKms.filter(isMostlySurface), surface) >= minKm;
  return legKms.flatMap((kms, legIndex) =>
    kms[surface] >= minKm || (reportsShortLegs && isMostlySurface(kms)) ? [legIndex] : [],
  );
}

function describeSurfaces(legKms: readonly RoadKms[]): string {
  const labels = { gravel: "of gravel", "4wd_only": "4WD only", unknown: "of unknown surface" };
  const parts = (["gravel", "4wd_only", "unknown"] as const).flatMap((surface) => {
    const km = sumKm(legKms, surface);
    return km >= 1 ? [`${formatKm(km)} ${labels[surface]}`] : [];
  });
  return parts.length > 0 ? `${parts.join(", ")}.` : "Sealed all the way.";
}

function listRerouteFixes({ trip, vehicle }: CheckContext): Fix[] {
  if (!vehicle || vehicle.vehicleClass === "4wd" || trip.vehicleClass !== "4wd") return [];
  const { vehicleClass } = vehicle;
  return [{ kind: "set_vehicle_class", label: "Route on sealed roads", vehicleClass }];
}

function checkSurfaces(context: CheckContext): Finding {
  const { trip, vehicle } = context;
  const vehicleClass = vehicle?.vehicleClass ?? trip.vehicleClass;
  const className = vehicleClass === "caravan" ? "caravan" : VEHICLE_CLASS_LABELS[vehicleClass];
  const legKms = listLegKms(trip);
  const roads = { id: "roads", topic: "roads", message: describeSurfaces(legKms) } as const;

  const createReport = (surface: Surface, legIndexes: number[]) => ({
    ...roads,
    details: [
      ...legIndexes.map(
        (index) => `${describeLegEnds(trip, index)}: ${formatKm(legKms[index][surface])}`,
      ),
      SURFACE_NOTE,
    ],
    fixes: listRerouteFixes(context),
  });

  const trackLegs = findSurfaceLegs(legKms, "4wd_only");
  if (trackLegs.length > 0 && (vehicleClass !== "4wd" || vehicle?.isTowing)) {
    const isTowing4wd = vehicleClass === "4wd";
    return {
      ...createReport("4wd_only", trackLegs),
      severity: isTowing4wd ? "warning" : "danger",
      title: isTowing4wd ? "Towing on a 4WD track" : `4WD tracks won't suit a ${className}`,
      tag: { label: isTowing4wd ? "Hard towing" : "Needs a 4WD", legIndexes: trackLegs },
    };
  }
  const gravelLegs = findSurfaceLegs(legKms, "gravel");
  if (gravelLegs.length > 0 && vehicleClass !== "4wd") {
    const title = `Gravel in a ${className}: go only when it's dry`;
    return { ...createReport("gravel", gravelLegs), severity: "warning", title };
  }
  if (hasEstimatedLeg(trip)) {
    const title = "Can't check the roads";
    return { ...roads, severity: "unknown", title, message: ESTIMATED_LEG_MESSAGE };
  }
  const unknownLegs = findSurfaceLegs(legKms, "unknown");
  if (unknownLegs.length > 0) {
    const severity = vehicleClass === "4wd" ? "info" : "unknown";
    return {
      ...createReport("unknown", unknownLegs),
      severity,
      title: "Some surfaces are unknown",
    };
  }
  const title = `The roads suit ${vehicle ? "your vehicle" : `a ${className}`}`;
  return { ...roads, severity: "ok", title };
}

/** The router joins a stop to its nearest road with a straight line. */
function checkOffRoad({ trip }: CheckContext): Finding[] {
  const legs = trip.stops
    .slice(1)
    .map(({ leg }, legIndex) => ({ legIndex, km: leg?.offRoadKm ?? 0 }))
    .filter(({ km }) => km >= MIN_OFF_ROAD_KM);
  if (legs.length === 0) return [];
  const totalKm = sumBy(legs, ({ km }) => km);
  return [
    {
      id: "off-road",
      topic: "roads",
      severity: "unknown",
      title: `${formatKm(totalKm)} has no mapped road`,
      message: "It is measured in a straight line. Check that you can drive in.",
      details: legs.map(
        ({ legIndex, km }) => `${describeLegEnds(trip, legIndex)}: ${formatKm(km)}`,
      ),
    },
  ];
}

function checkFerries({ trip }: CheckContext): Finding[] {
  const details = trip.stops
    .slice(1)
    .flatMap(({ leg }, legIndex) => (leg?.ferryKm ? [describeLegEnds(trip, legIndex)] : []));
  if (details.length === 0) return [];
  return [
    {
      id: "ferries",
      topic: "roads",
      severity: "info",
      title: `A ferry on ${formatCount(details.length, "leg")}`,
      message: "Check sailings and book ahead. Your times assume that it leaves as you arrive.",
      details,
    },
  ];
}

function checkCrossings(context: CheckContext, uses: readonly SegmentUse[]): Finding[] {
  const { trip, line, placeIndex, vehicle } = context;
  const fordPasses = placeIndex ? findFordsAlongLine(placeIndex, line) : [];
  const legIndexes = new Set([
    ...fordPasses.map(({ legIndex }) => legIndex).filter((i) => !isEstimatedLeg(line.legs[i])),
    ...uses.flatMap((use) => (use.segment.riverCrossing ? use.legIndexes : [])),
    ...trip.stops.slice(1).flatMap(({ guide }, index) => (guide?.riverCrossing ? [index] : [])),
  ]);
  if (legIndexes.size === 0) return [];
  return [
    {
      id: "crossings",
      topic: "crossings",
      severity: (vehicle?.vehicleClass ?? trip.vehicleClass) === "4wd" ? "info" : "warning",
      title: `River crossings on ${formatCount(legIndexes.size, "leg")}`,
      message: "Check the depth first, and never drive into floodwater.",
      details: [
        ...[...legIndexes].sort((a, b) => a - b).map((index) => describeLegEnds(trip, index)),
        "Not every crossing is mapped. In the north, stay out of the water: crocodiles.",
      ],
    },
  ];
}

export function checkRoads(context: CheckContext, uses: readonly SegmentUse[]): Finding[] {
  return [
    checkSurfaces(context),
    ...checkOffRoad(context),
    ...checkFerries(context),
    ...checkCrossings(context, uses),
  ];
}

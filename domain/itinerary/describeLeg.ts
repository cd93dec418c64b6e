import { formatDuration, formatKm } from "../format/quantities";
import { type Surface, surfaceSchema, type VehicleClass } from "../schemas/common";
import type { Leg, LegGuide, LegProblem, SpanKind } from "../schemas/leg";

/** The pin of a town or landmark often lies this far from the nearest mapped road. */
export const MIN_OFF_ROAD_KM = 2;
/** A shorter total is within the noise of the surface data. */
const MIN_SURFACE_KM = 0.5;

const PROBLEM_MESSAGES: Record<LegProblem, string> = {
  at_sea: "One end of this leg is out at sea. Move its pin onto land.",
  outside_australia: "One end of this leg is outside Australia. Move its pin or remove it.",
  no_road: "No road that we know of joins these stops, so this is a rough guess.",
};

export interface LegPart {
  kind: SpanKind;
  /** Null when the leg has no other part of this sort. */
  km: number | null;
}

/** "233 km · 2 h 35 min" */
export function formatLeg(leg: Leg): string {
  const prefix = leg.isEstimate ? "About " : "";
  return `${prefix}${formatKm(leg.distanceKm)} · ${formatDuration(leg.durationMin)}`;
}

/** The km of road with `surface`. `leg.surfaceKm.unknown` also includes the off-road km. */
export function getRoadKm(leg: Leg, surface: Surface): number {
  return leg.surfaceKm[surface] - (surface === "unknown" ? leg.offRoadKm : 0);
}

/** What the leg consists of. Unknown surface is never counted as sealed. */
export function listLegParts(leg: Leg): LegPart[] {
  if (leg.isEstimate) return [{ kind: "estimate", km: null }];
  const minKm = Math.min(MIN_SURFACE_KM, leg.distanceKm / 10);
  const surfaces = surfaceSchema.options.filter((kind) => getRoadKm(leg, kind) > minKm);
  const parts: LegPart[] = surfaces.map((kind) => ({
    kind,
    km: surfaces.length === 1 ? null : getRoadKm(leg, kind),
  }));
  if (leg.offRoadKm >= MIN_OFF_ROAD_KM) parts.push({ kind: "off_road", km: leg.offRoadKm });
  if (leg.ferryKm > 0) parts.push({ kind: "ferry", km: null });
  return parts;
}

/** Why the leg cannot be driven as planned, or null. */
export function getLegWarning(leg: Leg, vehicleClass: VehicleClass): string | null {
  if (leg.problem) return PROBLEM_MESSAGES[leg.problem];
  if (vehicleClass === "4wd" || leg.surfaceKm["4wd_only"] === 0) return null;
  const vehicleName = vehicleClass === "caravan" ? "caravan" : "2WD";
  return `The way here includes 4WD-only road. It won't suit a ${vehicleName}.`;
}

/** The condition note and the tyre tip of a curated leg. Empty without either. */
export function formatRoadNotes(guide: LegGuide | null): string {
  return [guide?.conditionNote, guide?.tyrePsiTip].filter(Boolean).join(" ");
}

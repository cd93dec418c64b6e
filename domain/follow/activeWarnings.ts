import { computeDistanceKm } from "../geo/sphere";
import type { AnnouncedWarning, Progress, WarningKind } from "../schemas/followSession";
import { isHeadingWrongWay } from "./progress";
import type { RouteWarning } from "./routeWarnings";

/** A warning is active from `leadKm` before its hazard until `trailKm` after it. */
const WARNING_RANGES: Record<WarningKind, { leadKm: number; trailKm: number }> = {
  last_fuel: { leadKm: 20, trailKm: 3 },
  river_crossing: { leadKm: 2, trailKm: 0.1 },
};

/** An edit can move a warning's point by this distance. */
const SAME_WARNING_KM = { last_fuel: 5, river_crossing: 0.5 } satisfies Record<WarningKind, number>;
const RETENTION_FACTOR = 1.5;
/** Warnings still apply this far off the route, such as on a parallel road. */
const NEAR_ROUTE_KM = 5;

/** The warnings that apply at `progress`, in the direction of the trip. */
export function listActiveWarnings(
  warnings: readonly RouteWarning[],
  progress: Progress,
): RouteWarning[] {
  const isFarFromRoute = progress.rejoinPoint !== null && progress.offsetKm > NEAR_ROUTE_KM;
  if (!progress.fix || isFarFromRoute || isHeadingWrongWay(progress)) return [];
  return warnings.filter(({ kind, km, endKm }) => {
    const { leadKm, trailKm } = WARNING_RANGES[kind];
    return progress.km >= km - leadKm && progress.km <= endKm + trailKm;
  });
}

function isSegmentWarning(warning: RouteWarning): boolean {
  return warning.kind === "river_crossing" && warning.segmentEndLabel !== null;
}

function createRecord(warning: RouteWarning): AnnouncedWarning {
  const { kind, km, endKm, point } = warning;
  return {
    kind,
    lat: point.lat,
    lng: point.lng,
    isSegment: isSegmentWarning(warning),
    retentionKm: WARNING_RANGES[kind].leadKm * RETENTION_FACTOR + (endKm - km),
    isDismissed: false,
  };
}

export function isRecordOfWarning(record: AnnouncedWarning, warning: RouteWarning): boolean {
  return (
    record.kind === warning.kind &&
    record.isSegment === isSegmentWarning(warning) &&
    computeDistanceKm(record, warning.point) <= SAME_WARNING_KM[warning.kind]
  );
}

/** Finds the active warnings that were not yet announced, and records them. */
export function recordNewWarnings(
  warnings: readonly RouteWarning[],
  progress: Progress,
  previousRecords: readonly AnnouncedWarning[],
): { newWarnings: RouteWarning[]; records: AnnouncedWarning[] } {
  const { fix } = progress;
  const activeWarnings = listActiveWarnings(warnings, progress);
  const records = previousRecords.filter(
    (record) =>
      !fix ||
      computeDistanceKm(record, fix) <= record.retentionKm ||
      activeWarnings.some((warning) => isRecordOfWarning(record, warning)),
  );
  const newWarnings = activeWarnings.filter(
    (warning) => !records.some((record) => isRecordOfWarning(record, warning)),
  );
  return { newWarnings, records: [...records, ...newWarnings.map(createRecord)] };
}

import { createId } from "../createId";
import type { FollowSession, Progress } from "../schemas/followSession";
import type { PositionFix } from "../schemas/position";
import { isRecordOfWarning, listActiveWarnings, recordNewWarnings } from "./activeWarnings";
import { describeArrival, describeDeviation, describeWarning, type FollowAlert } from "./alerts";
import type { FollowRoute } from "./followRoute";
import { advanceOdometer } from "./odometer";
import {
  advanceProgress,
  createProgress,
  isFixAccurate,
  isTripComplete,
  rebaseProgress,
  skipNextStop,
} from "./progress";
import type { RouteWarning } from "./routeWarnings";

function getRouteVersion({ trip, line }: FollowRoute): FollowSession["route"] {
  return {
    stopIds: trip.stops.map((stop) => stop.id),
    geometryVersion: trip.geometryVersion,
    lengthKm: line.lengthKm,
  };
}

export function finishSession(session: FollowSession, now: number): FollowSession {
  return session.state === "finished" ? session : { ...session, state: "finished", endedAt: now };
}

function finishIfComplete(route: FollowRoute, session: FollowSession, now: number) {
  return isTripComplete(route.line, session.progress) ? finishSession(session, now) : session;
}

/** Carries `session` over any edit of its trip. Returns `session` itself if there was none. */
export function alignSession(
  route: FollowRoute,
  session: FollowSession,
  now: number,
): FollowSession {
  const previous = session.route;
  const current = getRouteVersion(route);
  const isAligned =
    previous.geometryVersion === current.geometryVersion &&
    previous.lengthKm === current.lengthKm &&
    previous.stopIds.join() === current.stopIds.join();
  if (isAligned) return session;

  const { drivenKm, anchor } = session.odometer;
  const alignedSession = {
    ...session,
    route: current,
    progress: rebaseProgress(session.progress, previous.stopIds, current.stopIds, route.line),
    odometer: { drivenKm, anchor: anchor && { ...anchor, km: null } },
  };
  return finishIfComplete(route, alignedSession, now);
}

/** Continues from where `previous`, an aligned session, ended, unless it completed the trip. */
export function getStartingProgress(route: FollowRoute, previous: FollowSession | undefined) {
  return previous && !isTripComplete(route.line, previous.progress)
    ? previous.progress
    : createProgress(route.line);
}

/** The progress that starting at `fix` would give, or `progress` if `fix` is not on the route. */
export function previewProgress(
  { line }: FollowRoute,
  progress: Progress,
  fix: PositionFix | null,
): Progress {
  const preview =
    fix && isFixAccurate(fix) && advanceProgress(line, { ...progress, fix: null }, fix);
  return preview && !preview.rejoinPoint && !isTripComplete(line, preview) ? preview : progress;
}

/** A new day repeats the warnings that are still active, and counts its km from zero. */
export function createSession(
  route: FollowRoute,
  previous: FollowSession | undefined,
  now: number,
): FollowSession {
  const progress = getStartingProgress(route, previous && alignSession(route, previous, now));
  return {
    id: createId(),
    itineraryId: route.trip.id,
    state: "following",
    startedAt: now,
    endedAt: null,
    route: getRouteVersion(route),
    progress: { ...progress, fix: null, offsetKm: 0, rejoinPoint: null },
    odometer: { drivenKm: 0, anchor: null },
    announcedWarnings: [],
  };
}

/** `session` must be aligned with `route`. Each alert is returned once, by the fix that causes it. */
export function applyFix(
  route: FollowRoute,
  session: FollowSession,
  fix: PositionFix,
): { session: FollowSession; alerts: FollowAlert[] } {
  if (session.state !== "following" || !isFixAccurate(fix)) return { session, alerts: [] };
  const { stops } = route.trip;
  const progress = advanceProgress(route.line, session.progress, fix);
  const movedSession = {
    ...session,
    progress,
    odometer: advanceOdometer(session.odometer, progress),
  };
  if (isTripComplete(route.line, progress)) {
    return {
      session: finishSession(movedSession, fix.timestamp),
      alerts: [describeArrival(stops)],
    };
  }

  const { newWarnings, records } = recordNewWarnings(
    route.warnings,
    progress,
    session.announcedWarnings,
  );
  const alerts = newWarnings.map((warning) => describeWarning(warning, progress.km));
  const deviation = describeDeviation(stops, progress);
  const wasOnCourse = session.progress.fix && !describeDeviation(stops, session.progress);
  if (deviation && wasOnCourse) alerts.push(deviation);
  return { session: { ...movedSession, announcedWarnings: records }, alerts };
}

export function skipStop(route: FollowRoute, session: FollowSession, now: number): FollowSession {
  const skipped = skipNextStop(session.progress);
  const progress =
    skipped.fix && !isTripComplete(route.line, skipped)
      ? advanceProgress(route.line, skipped, skipped.fix)
      : skipped;
  return finishIfComplete(route, { ...session, progress }, now);
}

export function dismissWarning(session: FollowSession, warning: RouteWarning): FollowSession {
  const announcedWarnings = session.announcedWarnings.map((record) =>
    isRecordOfWarning(record, warning) ? { ...record, isDismissed: true } : record,
  );
  return { ...session, announcedWarnings };
}

export function listVisibleWarnings(route: FollowRoute, session: FollowSession): RouteWarning[] {
  return listActiveWarnings(route.warnings, session.progress).filter((warning) =>
    session.announcedWarnings.some(
      (record) => !record.isDismissed && isRecordOfWarning(record, warning),
    ),
  );
}

import type { StoreApi } from "zustand/vanilla";
import { toSpeech } from "../../../domain/follow/alerts";
import {
  buildFollowRoute,
  canFollowTrip,
  type FollowRoute,
} from "../../../domain/follow/followRoute";
import { getNextStopIndex } from "../../../domain/follow/progress";
import type { RouteWarning } from "../../../domain/follow/routeWarnings";
import {
  alignSession,
  applyFix,
  createSession,
  dismissWarning,
  finishSession,
  skipStop,
} from "../../../domain/follow/session";
import { rebuildIfNeeded } from "../../../domain/itinerary/legs";
import type { FollowSession } from "../../../domain/schemas/followSession";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { PositionFix } from "../../../domain/schemas/position";
import type { FuelType } from "../../../domain/schemas/vehicle";
import type { Storage } from "../../stores/recordStorage";
import type { CatalogController } from "../catalog/createCatalogController";
import type { TripDirectory } from "../itinerary/createTripDirectory";
import { createLocationTracker, type TrackerServices } from "./createLocationTracker";
import { createSessionStore, findActiveSession } from "./createSessionStore";

interface FollowDependencies {
  services: TrackerServices;
  storage: Storage;
  trips: TripDirectory;
  catalog: Pick<CatalogController, "store" | "getPlaceIndex" | "getRoadGraph">;
  settings: Pick<StoreApi<{ isVoiceMuted: boolean }>, "getState">;
  getFuelType(): FuelType | null;
}

/** Follows one own or shared trip at a time, whichever screen is open. */
export function createFollowController(dependencies: FollowDependencies) {
  const { services, storage, trips, catalog, settings, getFuelType } = dependencies;
  const { drivingAlerts, reportError } = services;
  const { store, setSession, removeSession, load } = createSessionStore(storage, reportError);
  const tracker = createLocationTracker(services, handleFix);
  let cachedRoute: { inputs: unknown[]; route: FollowRoute } | null = null;

  function getRoute(trip: Itinerary): FollowRoute {
    const { placeIndex, roadGraph } = catalog.store.getState();
    const fuelType = getFuelType();
    const inputs = [trip, placeIndex, roadGraph, fuelType];
    if (!cachedRoute?.inputs.every((input, index) => input === inputs[index])) {
      const route = buildFollowRoute(rebuildIfNeeded(trip), { placeIndex, roadGraph, fuelType });
      cachedRoute = { inputs, route };
    }
    return cachedRoute.route;
  }

  function findFollowableTrip(tripId: string): Itinerary | undefined {
    const trip = trips.getTrip(tripId);
    return trip && canFollowTrip(trip) ? trip : undefined;
  }

  function updateActiveSession(
    update: (session: FollowSession, route: FollowRoute) => FollowSession,
  ) {
    const session = findActiveSession(store.getState());
    const trip = session && findFollowableTrip(session.itineraryId);
    if (session && trip) setSession(update(session, getRoute(trip)));
  }

  function handleFix(fix: PositionFix) {
    updateActiveSession((previous, route) => {
      const { session, alerts } = applyFix(route, previous, fix);
      for (const alert of alerts) {
        const speech = settings.getState().isVoiceMuted ? null : toSpeech(alert);
        const { title, message } = alert;
        drivingAlerts.announceAlert({ title, message, speech }).catch(reportError);
      }
      return session;
    });
  }

  function handleTripChange() {
    for (const tripId of Object.keys(store.getState().sessions)) {
      if (!findFollowableTrip(tripId)) removeSession(tripId);
    }
    updateActiveSession((session, route) => alignSession(route, session, Date.now()));
  }

  /** A sign-in can add the guest's active session to an account that has one. */
  function finishSupersededSessions() {
    const activeSessions = Object.values(store.getState().sessions)
      .filter((session) => session.state !== "finished")
      .sort((first, second) => second.startedAt - first.startedAt);
    for (const session of activeSessions.slice(1)) setSession(finishSession(session, Date.now()));
  }

  function updateTracking() {
    tracker.setEnabled(findActiveSession(store.getState())?.state === "following");
  }

  function openCatalog() {
    Promise.all([catalog.getPlaceIndex(), catalog.getRoadGraph()]).catch(reportError);
  }

  function finishFollowing() {
    updateActiveSession((session) => finishSession(session, Date.now()));
  }

  return {
    store,
    trackerStore: tracker.store,
    retryTracking: tracker.retryUpdates,
    /** Finishes any active session, then continues `tripId` from where it was last finished. */
    startFollowing(tripId: string) {
      const trip = findFollowableTrip(tripId);
      if (!trip) return;
      finishFollowing();
      openCatalog();
      setSession(createSession(getRoute(trip), store.getState().sessions[tripId], Date.now()));
    },
    pauseFollowing: () => updateActiveSession((session) => ({ ...session, state: "paused" })),
    resumeFollowing: () => updateActiveSession((session) => ({ ...session, state: "following" })),
    finishFollowing,
    /** Does nothing unless `stopId` is the next stop. */
    skipStop: (stopId: string) =>
      updateActiveSession((session, route) => {
        const isNextStop = route.trip.stops[getNextStopIndex(session.progress)].id === stopId;
        return isNextStop ? skipStop(route, session, Date.now()) : session;
      }),
    dismissWarning: (warning: RouteWarning) =>
      updateActiveSession((session) => dismissWarning(session, warning)),
    /** The next session of `tripId` starts from its first stop. */
    resetProgress: removeSession,
    load,
    /** Every source of `trips` must be loaded first, or its sessions are removed. */
    start() {
      finishSupersededSessions();
      handleTripChange();
      if (findActiveSession(store.getState())) openCatalog();
      const unsubscribeFromTrips = trips.store.subscribe(handleTripChange);
      const unsubscribeFromSessions = store.subscribe(updateTracking);
      updateTracking();
      return () => {
        unsubscribeFromTrips();
        unsubscribeFromSessions();
        tracker.setEnabled(false);
      };
    },
  };
}

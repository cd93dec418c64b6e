import { createStore } from "zustand/vanilla";
import {
  applyRoutedLegs,
  getLegKey,
  hasPendingLeg,
  listPendingLegRequests,
} from "../../../domain/itinerary/legs";
import { MAX_LEGS_PER_REQUEST } from "../../../domain/limits";
import type { RoadGraph } from "../../../domain/routing/roadGraph";
import { routeLeg } from "../../../domain/routing/routeLeg";
import type { VehicleClass } from "../../../domain/schemas/common";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { computeLegsContract, type LegRequest, type RoutedLeg } from "../../../domain/schemas/leg";
import type { Backend } from "../../services/Backend";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import { waitForAll } from "../common/waitForAll";
import { yieldToUi } from "../common/yieldToUi";
import type { ItineraryController } from "./createItineraryController";

type LegRouter = (requests: LegRequest[], vehicleClass: VehicleClass) => Promise<RoutedLeg[]>;

/** The controller that stores a trip. */
type TripHolder = Pick<ItineraryController, "applyDerivedEdit">;

interface LegDependencies extends NetworkTaskDependencies {
  backend: Backend;
  itineraries: ItineraryController;
  getRoadGraph(): Promise<RoadGraph | null>;
}

function createPhoneRouter(graph: RoadGraph): LegRouter {
  return async (requests, vehicleClass) => {
    const routedLegs: RoutedLeg[] = [];
    for (const request of requests) {
      await yieldToUi();
      routedLegs.push(routeLeg(graph, request, vehicleClass));
    }
    return routedLegs;
  };
}

/** Replaces estimated legs with road routes whenever the server can be reached. */
export function createLegController(dependencies: LegDependencies) {
  const { backend, itineraries } = dependencies;
  const store = createStore(() => ({ hasServerFailed: false }));
  const task = createNetworkTask(dependencies, routeAllTrips);

  const routeOnServer: LegRouter = async (legs, vehicleClass) =>
    (await backend.call(computeLegsContract, { vehicleClass, legs })).legs;

  /** Routes the legs that are pending in `trip`, storing each batch as it arrives. */
  async function routeTrip(trip: Itinerary, routeLegs: LegRouter, holder: TripHolder) {
    const requests = listPendingLegRequests(trip);
    for (let offset = 0; offset < requests.length; offset += MAX_LEGS_PER_REQUEST) {
      const batch = requests.slice(offset, offset + MAX_LEGS_PER_REQUEST);
      const routedLegs = await routeLegs(batch, trip.vehicleClass);
      // After a sign-out, this replica is stale and must not overwrite the stored trip.
      if (!task.isStarted()) return;
      const answers = new Map(
        batch.map((request, index) => [getLegKey(request), routedLegs[index]]),
      );
      await holder.applyDerivedEdit(trip.id, (currentTrip) =>
        applyRoutedLegs(currentTrip, trip.vehicleClass, answers),
      );
    }
  }

  function listPendingTrips() {
    return Object.values(itineraries.store.getState().records).filter(hasPendingLeg);
  }

  async function routeAllTrips() {
    try {
      await waitForAll(
        listPendingTrips().map((trip) => routeTrip(trip, routeOnServer, itineraries)),
      );
      store.setState({ hasServerFailed: false });
    } catch (error) {
      store.setState({ hasServerFailed: true });
      throw error;
    }
  }

  return {
    store,
    /** Routes with the downloaded roads. Does nothing when they are not on this phone. */
    async routeOnPhone(trip: Itinerary, holder: TripHolder = itineraries) {
      const graph = await dependencies.getRoadGraph();
      if (graph) await routeTrip(trip, createPhoneRouter(graph), holder);
    },
    retry: task.runNow,
    start() {
      const stopTask = task.start();
      const unsubscribe = itineraries.store.subscribe((state, previous) => {
        const changedTrips = Object.values(state.records).filter(
          (trip) => trip !== previous.records[trip.id],
        );
        if (changedTrips.some(hasPendingLeg)) task.scheduleRun();
      });
      return () => {
        unsubscribe();
        stopTask();
      };
    },
  };
}

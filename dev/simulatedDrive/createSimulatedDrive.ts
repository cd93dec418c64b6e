import { createStore } from "zustand/vanilla";
import type { FixListener, LocationService } from "../../app/services/LocationService";
import {
  buildTripLine,
  getBearingAtKm,
  getPointAtKm,
  type TripLine,
} from "../../domain/geo/tripLine";
import { clampNumber } from "../../domain/numbers";
import type { LegPath } from "../../domain/schemas/leg";
import { createFakeLocation } from "../fakes/createFakeLocation";

const FIX_INTERVAL_MS = 1_000;
const OFF_ROUTE_DEGREES = 0.05;

interface SimulatedDriveState {
  /** The legs of the trip that a map drew last. */
  offeredPaths: readonly LegPath[] | null;
  /** Null while the position of the device is in use. */
  line: TripLine | null;
  km: number;
  /** Distance between consecutive fixes. 0 is parked. */
  kmPerFix: number;
  isOffRoute: boolean;
}

/** Drives along a line. While it runs, `location` delivers its fixes instead of the device's. */
export function createSimulatedDrive<Device extends LocationService>(deviceLocation: Device) {
  const store = createStore<SimulatedDriveState>(() => ({
    offeredPaths: null,
    line: null,
    km: 0,
    kmPerFix: 1,
    isOffRoute: false,
  }));
  const simulatedLocation = createFakeLocation();
  let timer: ReturnType<typeof setInterval> | undefined;

  function moveToKm(targetKm: number) {
    const { line, isOffRoute } = store.getState();
    if (!line) return;
    const km = clampNumber(targetKm, 0, line.lengthKm);
    store.setState({ km });
    const { lat, lng } = getPointAtKm(line, km);
    const offset = isOffRoute ? OFF_ROUTE_DEGREES : 0;
    simulatedLocation.emitFix({
      lat: lat + offset,
      lng: lng + offset,
      heading: getBearingAtKm(line, km),
    });
  }

  function filterFixes(listener: FixListener, isSimulated: boolean): FixListener {
    return (fix) => {
      if ((store.getState().line !== null) === isSimulated) listener(fix);
    };
  }

  const location: Device = {
    ...deviceLocation,
    async watchPosition(listener) {
      const stopFunctions = await Promise.all([
        deviceLocation.watchPosition(filterFixes(listener, false)),
        simulatedLocation.watchPosition(filterFixes(listener, true)),
      ]);
      return () => stopFunctions.forEach((stopWatch) => stopWatch());
    },
    async startTracking(listener) {
      await deviceLocation.startTracking(filterFixes(listener, false));
      await simulatedLocation.startTracking(filterFixes(listener, true));
    },
    async stopTracking() {
      await deviceLocation.stopTracking();
      await simulatedLocation.stopTracking();
    },
  };

  return {
    store,
    location,
    moveToKm,
    offerPaths: (offeredPaths: readonly LegPath[]) => store.setState({ offeredPaths }),
    startDrive() {
      const { offeredPaths } = store.getState();
      if (!offeredPaths) return;
      clearInterval(timer);
      store.setState({ line: buildTripLine(offeredPaths) });
      moveToKm(0);
      timer = setInterval(() => {
        const { km, kmPerFix } = store.getState();
        moveToKm(km + kmPerFix);
      }, FIX_INTERVAL_MS);
    },
    stopDrive() {
      clearInterval(timer);
      store.setState({ line: null });
    },
  };
}

export type SimulatedDrive = ReturnType<typeof createSimulatedDrive<LocationService>>;

import type {
  FixListener,
  LocationAccess,
  LocationService,
} from "../../app/services/LocationService";
import type { LatLng } from "../../domain/schemas/common";
import type { PositionFix } from "../../domain/schemas/position";

export interface FakeLocation extends LocationService {
  setAccess(access: LocationAccess): void;
  /** Sets the access that results from the system dialog. The default is `granted`. */
  setRequestResult(access: LocationAccess): void;
  /** Delivers a fix. The defaults are 8 m of accuracy, no heading and the current time. */
  emitFix(fix: LatLng & Partial<PositionFix>): void;
  isTracking(): boolean;
  getOpenSettingsCount(): number;
}

export function createFakeLocation(initialAccess: LocationAccess = "granted"): FakeLocation {
  const accessListeners = new Set<(access: LocationAccess) => void>();
  const watchListeners = new Set<FixListener>();
  let access = initialAccess;
  let requestResult: LocationAccess = "granted";
  let trackingListener: FixListener | null = null;
  let lastFix: PositionFix | null = null;
  let openSettingsCount = 0;

  function setAccess(nextAccess: LocationAccess) {
    access = nextAccess;
    accessListeners.forEach((listener) => listener(access));
  }

  return {
    subscribeToAccess(listener) {
      accessListeners.add(listener);
      listener(access);
      return () => accessListeners.delete(listener);
    },
    async requestAccess() {
      if (access === "undetermined") setAccess(requestResult);
    },
    async openSettings() {
      openSettingsCount++;
    },
    async watchPosition(listener) {
      watchListeners.add(listener);
      if (lastFix) listener(lastFix);
      return () => watchListeners.delete(listener);
    },
    async startTracking(listener) {
      trackingListener = listener;
      if (lastFix) listener(lastFix);
    },
    async stopTracking() {
      trackingListener = null;
    },
    setAccess,
    setRequestResult(result) {
      requestResult = result;
    },
    emitFix({ lat, lng, accuracyM = 8, heading = null, timestamp = Date.now() }) {
      const fix = { lat, lng, accuracyM, heading, timestamp };
      lastFix = fix;
      watchListeners.forEach((listener) => listener(fix));
      trackingListener?.(fix);
    },
    isTracking: () => trackingListener !== null,
    getOpenSettingsCount: () => openSettingsCount,
  };
}

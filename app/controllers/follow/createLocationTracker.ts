import { createStore } from "zustand/vanilla";
import type { AppServices } from "../../services/AppServices";
import { canReceiveFixes, type FixListener } from "../../services/LocationService";
import { createMutex } from "../common/createMutex";

export type TrackerServices = Pick<AppServices, "location" | "drivingAlerts" | "reportError">;

/** Runs background location updates while it is enabled and the app has access. */
export function createLocationTracker(services: TrackerServices, handleFix: FixListener) {
  const { location, drivingAlerts, reportError } = services;
  const store = createStore(() => ({ hasFailed: false, areNotificationsAllowed: true }));
  const runExclusive = createMutex();
  let unsubscribeFromAccess: (() => void) | null = null;

  async function startUpdates() {
    try {
      await location.startTracking(handleFix);
      store.setState({ hasFailed: false });
    } catch (error) {
      store.setState({ hasFailed: true });
      throw error;
    }
    // Asked second, because Android refuses to start the service while a system dialog is open.
    store.setState({ areNotificationsAllowed: await drivingAlerts.requestNotifications() });
  }

  function setUpdatesRunning(isRunning: boolean) {
    runExclusive(isRunning ? startUpdates : location.stopTracking).catch(reportError);
  }

  function setEnabled(isEnabled: boolean) {
    if (isEnabled) {
      unsubscribeFromAccess ??= location.subscribeToAccess((access) =>
        setUpdatesRunning(canReceiveFixes(access)),
      );
    } else if (unsubscribeFromAccess) {
      unsubscribeFromAccess();
      unsubscribeFromAccess = null;
      setUpdatesRunning(false);
    }
  }

  return {
    store,
    setEnabled,
    retryUpdates: () => setUpdatesRunning(unsubscribeFromAccess !== null),
  };
}

import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import type { PositionFix } from "../../domain/schemas/position";
import { LIGHT_COLORS } from "../constants/colors";
import type { FixListener, LocationAccess, LocationService } from "./LocationService";

const TRACKING_TASK_NAME = "follow-location";
/** Neither platform emits an event when location services are switched off. */
const ACCESS_POLL_INTERVAL_MS = 10_000;
/** Below this speed the reported heading is noise. */
const MIN_HEADING_SPEED_MPS = 2;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  // Fixes continue while stationary, so the age of the last fix indicates lost reception.
  distanceInterval: 0,
};

/** A foreground service and the iOS indicator keep updates running on when-in-use permission. */
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Following your trip",
    notificationBody: "Saltbush will warn you before the last fuel and river crossings.",
    notificationColor: LIGHT_COLORS.primary,
    killServiceOnDestroy: true,
  },
};

function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const { accuracy, heading, speed } = coords;
  // iOS reports an invalid accuracy, heading or speed as a negative number.
  const hasHeading = heading !== null && heading >= 0 && (speed ?? 0) >= MIN_HEADING_SPEED_MPS;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
    heading: hasHeading ? heading : null,
    timestamp: Math.round(timestamp),
  };
}

async function readAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "services_off";
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return permission.canAskAgain ? "undetermined" : "denied";
  const isApproximate =
    permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse";
  return isApproximate ? "approximate" : "granted";
}

/** Call once, at module scope of the entry: expo-task-manager requires tasks to be defined there. */
export function createExpoLocationService(reportError: (error: unknown) => void): LocationService {
  const accessRefreshers = new Set<() => void>();
  let trackingListener: FixListener | null = null;

  async function stopUnusedTask() {
    const isRunning = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);
    // After a relaunch, the restored session can start tracking during that call.
    if (isRunning && !trackingListener) await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  }

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TRACKING_TASK_NAME,
    async ({ data, error }) => {
      // The system restores the task of a killed process, which no session is listening to.
      if (!trackingListener) return stopUnusedTask();
      // An error means that no position is available; the screen shows the age of the last fix.
      if (error) return;
      for (const location of data.locations) trackingListener?.(toPositionFix(location));
    },
  );

  return {
    subscribeToAccess(listener) {
      let lastAccess: LocationAccess | null = null;
      function refreshAccess() {
        readAccess().then((access) => {
          if (access === lastAccess || !accessRefreshers.has(refreshAccess)) return;
          lastAccess = access;
          listener(access);
        }, reportError);
      }
      accessRefreshers.add(refreshAccess);
      const timer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
      const appStateSubscription = AppState.addEventListener("change", refreshAccess);
      refreshAccess();
      return () => {
        accessRefreshers.delete(refreshAccess);
        clearInterval(timer);
        appStateSubscription.remove();
      };
    },

    async requestAccess() {
      await Location.requestForegroundPermissionsAsync();
      accessRefreshers.forEach((refreshAccess) => refreshAccess());
    },

    async openSettings() {
      if (Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
        return Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
      }
      return Linking.openSettings();
    },

    async watchPosition(listener) {
      const lastKnownLocation = await Location.getLastKnownPositionAsync();
      if (lastKnownLocation) listener(toPositionFix(lastKnownLocation));
      const subscription = await Location.watchPositionAsync(
        // Android's accuracy dialog rejects the watch when declined, although GPS alone suffices.
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => listener(toPositionFix(location)),
      );
      return () => subscription.remove();
    },

    async startTracking(listener) {
      trackingListener = listener;
      await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS);
    },

    async stopTracking() {
      trackingListener = null;
      await stopUnusedTask();
    },
  };
}

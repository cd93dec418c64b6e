import type { DrivingAlert, DrivingAlerts } from "../../app/services/DrivingAlerts";

interface FakeDrivingAlerts extends DrivingAlerts {
  /** Every announced alert, oldest first. */
  announcedAlerts: DrivingAlert[];
  setNotificationsAllowed(isAllowed: boolean): void;
  isScreenAwake(): boolean;
}

export function createFakeDrivingAlerts(): FakeDrivingAlerts {
  const announcedAlerts: DrivingAlert[] = [];
  let areNotificationsAllowed = true;
  let isScreenAwake = false;
  return {
    requestNotifications: async () => areNotificationsAllowed,
    async announceAlert(alert) {
      announcedAlerts.push(alert);
    },
    async stopSpeech() {},
    async setScreenAwake(isAwake) {
      isScreenAwake = isAwake;
    },
    announcedAlerts,
    setNotificationsAllowed(isAllowed) {
      areNotificationsAllowed = isAllowed;
    },
    isScreenAwake: () => isScreenAwake,
  };
}

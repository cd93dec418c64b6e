import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Notifications from "expo-notifications";
import * as Speech from "expo-speech";
import { AppState, Platform } from "react-native";
import type { DrivingAlerts } from "./DrivingAlerts";

const CHANNEL_ID = "driving-warnings";
const KEEP_AWAKE_TAG = "follow";

export function createExpoDrivingAlerts(): DrivingAlerts {
  return {
    async requestNotifications() {
      // Android 13 shows the permission dialog only after a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: "Driving warnings",
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        });
      }
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return permission.granted;
    },

    async announceAlert({ title, message, speech }) {
      const isInBackground = AppState.currentState === "background";
      // iOS defers background speech until the app returns, when its distances are out of date.
      if (speech && (!isInBackground || Platform.OS === "android")) {
        Speech.speak(speech, { language: "en-AU", useApplicationAudioSession: false });
      }
      if (isInBackground) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body: message, sound: true, interruptionLevel: "timeSensitive" },
          trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
        });
      } else {
        await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      }
    },

    stopSpeech: Speech.stop,

    setScreenAwake: (isAwake) =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}

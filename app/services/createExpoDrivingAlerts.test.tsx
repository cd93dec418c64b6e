import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import * as Speech from "expo-speech";
import { AppState } from "react-native";
import { createExpoDrivingAlerts } from "./createExpoDrivingAlerts";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock("expo-notifications", () => ({ scheduleNotificationAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Warning: "warning" },
}));

const ALERT = { title: "Last fuel in 20 km", message: "Fill everything.", speech: "Last fuel" };

function announceIn(appState, alert = ALERT) {
  AppState.currentState = appState;
  return createExpoDrivingAlerts().announceAlert(alert);
}

beforeEach(() => jest.clearAllMocks());

test("in the foreground an alert vibrates and speaks, without a notification", async () => {
  await announceIn("active");
  expect(Haptics.notificationAsync).toHaveBeenCalledWith("warning");
  expect(Speech.speak).toHaveBeenCalledWith("Last fuel", expect.anything());
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("a muted alert still vibrates", async () => {
  await announceIn("active", { ...ALERT, speech: null });
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test("in the background an alert becomes a local notification", async () => {
  await announceIn("background");
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    title: ALERT.title,
    body: ALERT.message,
  });
});

import "@rnmapbox/maps/setup-jest";
import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("firebase-admin/app", () => global.requireOutsideSandbox("firebase-admin/app"));
jest.mock("firebase-admin/auth", () => global.requireOutsideSandbox("firebase-admin/auth"));
jest.mock("firebase-admin/firestore", () =>
  global.requireOutsideSandbox("firebase-admin/firestore"),
);

// Android's date and time dialogs. `open` never settles, as when a dialog stays on screen.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  NativeModules[`RNC${name}`] = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() };
}

// The Mapbox mock omits two event types that the native module defines.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: "CameraChanged",
  MapLoadingError: "MapLoadingError",
});

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

import { parseAppConfig } from "./parseAppConfig";

const SETTINGS = {
  FIREBASE_API_KEY: "api-key",
  FIREBASE_APP_ID: "app-id",
  FIREBASE_PROJECT_ID: "project-id",
  LINK_ORIGIN: "https://links.example.com",
  MAPBOX_ACCESS_TOKEN: "pk.token",
};

test("returns complete settings", () => {
  expect(parseAppConfig(SETTINGS)).toEqual(SETTINGS);
});

test("names every missing or blank setting", () => {
  const extra = { ...SETTINGS, FIREBASE_API_KEY: undefined, MAPBOX_ACCESS_TOKEN: " " };
  expect(() => parseAppConfig(extra)).toThrow("settings: FIREBASE_API_KEY, MAPBOX_ACCESS_TOKEN.");
});

test("rejects a LINK_ORIGIN that is not an HTTPS origin", () => {
  const extra = { ...SETTINGS, LINK_ORIGIN: "links.example.com" };
  expect(() => parseAppConfig(extra)).toThrow("settings: LINK_ORIGIN.");
});

import { createFakeLocation, type FakeLocation } from "../fakes/createFakeLocation";

/** The fake location service, fed by the browser's position if the page may already read it. */
export function createBrowserLocation(): FakeLocation {
  const location = createFakeLocation("undetermined");
  void navigator.permissions.query({ name: "geolocation" }).then(({ state }) => {
    if (state === "denied") location.setAccess("denied");
    if (state !== "granted") return;
    location.setAccess("granted");
    navigator.geolocation.watchPosition(({ coords }) =>
      location.emitFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
    );
  });
  return location;
}

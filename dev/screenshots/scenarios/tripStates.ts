import { readDataset, SEED_DIRECTORY } from "../../../catalog/dataset/readDataset";
import { computeDistanceKm } from "../../../domain/geo/sphere";
import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { deleteStoredTrip, storeTrip } from "../../stack/trips";
import { openTrip } from "../openTrip";
import type { Scenario } from "../Scenario";

const LONG_TRIP_STOP_COUNT = 150;
const CENTRE = { lat: -26, lng: 134 };

/** The outermost mainland town of each sector around CENTRE, in anticlockwise order. */
function listLapStops() {
  const getAngle = ({ lat, lng }: typeof CENTRE) => Math.atan2(lat - CENTRE.lat, lng - CENTRE.lng);
  const towns = readDataset(SEED_DIRECTORY)
    .localities.filter(({ state }) => state !== "TAS")
    .sort((first, second) => getAngle(first) - getAngle(second));
  return Array.from({ length: LONG_TRIP_STOP_COUNT }, (_, index) => {
    const sectorSize = towns.length / LONG_TRIP_STOP_COUNT;
    const [{ name, lat, lng }] = towns
      .slice(index * sectorSize, (index + 1) * sectorSize)
      .sort(
        (first, second) => computeDistanceKm(CENTRE, second) - computeDistanceKm(CENTRE, first),
      );
    return { label: name, lat, lng, nights: index === 0 ? 0 : 1 };
  });
}

export const scenarios: Scenario[] = [
  {
    name: "trips-first-start",
    async run({ page, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await page.route(/:runQuery/, () => {});
      await page.addInitScript(() =>
        Object.keys(localStorage)
          .filter((key) => key.includes("/syncCursors/"))
          .forEach((key) => localStorage.removeItem(key)),
      );
      await page.reload();
      await page.getByLabel("Loading your trips").waitFor();
      await captureScreen("loading");
      await page.context().setOffline(true);
      await page.getByText(/^Trips saved on another phone/).waitFor();
      await captureScreen("offline");
    },
  },
  {
    name: "trips-faults",
    async run({ page, account, captureScreen }) {
      const userId = account?.userId ?? "";
      await page.getByText("No trips yet").waitFor();
      await page.evaluate(
        (key) => localStorage.setItem(key, "{"),
        `saltbush/account-${userId}/itineraries/damaged`,
      );
      await page.reload();
      await page.getByText(/couldn't be opened$/).waitFor();
      await captureScreen("unreadable");

      await page.context().setOffline(true);
      for (const title of ["Gibb", "Tanami"]) await storeTrip(userId, { title });
      await pressButton(page, "New trip");
      await page.getByLabel("Trip name").fill("Birdsville");
      await pressButton(page, "Start planning");
      await page.getByText("Where are you starting?").waitFor();
      await page.context().setOffline(false);
      await page.getByTestId("itinerary-editor").getByText("Not backed up").waitFor();
      await captureScreen("not-backed-up");

      await pressButton(page, "Back");
      await page.evaluate(() => {
        window.preview.services.MapView = () => {
          throw new Error("Simulated render failure.");
        };
      });
      await page.getByRole("tab", { name: "Explore" }).click();
      await page.getByText("Saltbush hit a washout").waitFor();
      await captureScreen("error-boundary");
    },
  },
  {
    name: "editor-at-sea",
    async run(context) {
      const { page, captureScreen } = context;
      const stops = [TOWNS.adelaide, { label: "Dropped pin", lat: -36, lng: 131 }];
      const trip = await openTrip(context, { title: "Across the Bight", stops });
      await page.getByText(/out at sea/).scrollIntoViewIfNeeded();
      await captureScreen("pin");

      await page.context().setOffline(true);
      await deleteStoredTrip(trip.id);
      await page.context().setOffline(false);
      await page.getByText("This trip isn't here any more").waitFor();
      await captureScreen("deleted");
    },
  },
  {
    name: "editor-long",
    async run(context) {
      const { page, captureScreen } = context;
      const title = "The big lap, anticlockwise with the van";
      await openTrip(context, { title, stops: listLapStops(), startDate: "2030-04-01" });
      await page
        .getByTestId("trip-totals")
        .getByText(/^[\d,]+ km$/)
        .waitFor();
      await captureScreen("start");
      await pressButton(page, "Plan days");
      await captureScreen("days");
      await pressButton(page, /^Day 12 /);
      await page.getByRole("button", { name: /^Stop 13,/ }).waitFor();
      await captureScreen("day-12");
    },
  },
];

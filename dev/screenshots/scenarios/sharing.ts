import type { Page } from "playwright-core";
import { updateStop } from "../../../domain/itinerary/editItinerary";
import { getFunctionUrl } from "../../../tests/support/callFunction";
import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { PREVIEW_URL } from "../../stack/settings";
import { deleteShareToken, editStoredTrip, storeSharedTrip } from "../../stack/sharedTrips";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

const LINK_ORIGIN = getFunctionUrl("links");
const TRIP_OPTIONS = {
  startDate: "2027-06-07",
  stops: [
    TOWNS.hawker,
    TOWNS.marree,
    { ...TOWNS.williamCreek, nights: 1 },
    { ...TOWNS.oodnadatta, nights: 2 },
    { ...TOWNS.marla, nights: 1 },
    TOWNS.yulara,
  ],
};
/** The server routes a trip that has no geometry. */
const ROUTED_TRIP_OPTIONS = { ...TRIP_OPTIONS, geometry: null };

async function shareNewTrip(page: Page) {
  await pressButton(page, "New trip");
  await page.getByLabel("Trip name").fill("Up the Oodnadatta");
  await pressButton(page, "Start planning");
  await pressButton(page, "Share");
}

export const scenarios: Scenario[] = [
  {
    name: "sharing-member",
    async run({ page, captureScreen }) {
      const { trip, token } = await storeSharedTrip(ROUTED_TRIP_OPTIONS);
      await page.getByText("No trips yet").waitFor();
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByTestId("shared-trip").waitFor();
      await captureScreen("preview");
      await pressButton(page, "Follow along");
      await page.getByTestId("trip-check-row").waitFor();
      await captureScreen("kept");

      await editStoredTrip(trip.id, (current) => ({
        ...updateStop(current, current.stops[1].id, { nights: 1 }),
        departureTime: "07:30",
        geometry: null,
      }));
      await page.goto(PREVIEW_URL);
      await page.getByText("2 changes").waitFor();
      await captureScreen("trips");
      await page.getByText(trip.title).click();
      await captureScreen("changes");
      await pressButton(page, "Got it");
      await page.context().setOffline(true);
      await page.getByText("No signal", { exact: true }).waitFor();
      await captureScreen("offline");

      await deleteShareToken(trip.id);
      await page.context().setOffline(false);
      await page.getByText(/^You can still follow/).waitFor();
      await captureScreen("revoked");
      await pressButton(page, `More for ${trip.title}`);
      await pressButton(page, "Leave this trip");
      await page.getByText("Keep it").waitFor();
      await captureScreen("leave");
    },
  },
  {
    name: "sharing-link",
    async run({ page, captureScreen }) {
      const { token } = await storeSharedTrip(TRIP_OPTIONS);
      await page.getByText("No trips yet").waitFor();
      await page.route("**/getSharedTrip", () => {});
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByLabel("Loading the shared trip").waitFor();
      await captureScreen("loading");
      await page.context().setOffline(true);
      await page.getByText("No signal", { exact: true }).waitFor();
      await captureScreen("offline");
      await page.context().setOffline(false);
      await page.route("**/getSharedTrip", (route) => route.abort());
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByText("The trip didn't load").waitFor();
      await captureScreen("failed");
      await page.unrouteAll();
      await pressButton(page, "Try again");
      await page.getByTestId("shared-trip").waitFor();
      await captureScreen("estimates");
      await page.goto(`${PREVIEW_URL}/t/unknown`);
      await page.getByText("This link isn't working").waitFor();
      await captureScreen("ended");
    },
  },
  {
    name: "sharing-owner",
    async run({ page, account, captureScreen }) {
      const trip = await storeTrip(account?.userId ?? "", TRIP_OPTIONS);
      await page.getByRole("tab", { name: "Trips" }).waitFor();
      await page.reload();
      await page.getByText(trip.title).click();
      await Promise.all([page.waitForEvent("download"), pressButton(page, "Share")]);
      await captureScreen("editor");
      await pressButton(page, `More for ${trip.title}`);
      await captureScreen("menu");
      await pressButton(page, "Stop sharing");
      await page.getByText(/^The link stops working/).waitFor();
      await captureScreen("stop");
      await page.context().setOffline(true);
      await pressButton(page, "Stop sharing");
      await page.getByText("Still shared").waitFor();
      await captureScreen("stop-failed");
      await pressButton(page, "Not now");
      await pressButton(page, "Share");
      await captureScreen("offline");
    },
  },
  {
    name: "sharing-refused",
    async run({ page, account, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await storeTrip(account?.userId ?? "");
      await storeTrip(account?.userId ?? "");
      await shareNewTrip(page);
      await page.getByText("This trip isn't backed up").waitFor();
      await captureScreen("limit");
    },
  },
  {
    name: "sharing-guest",
    account: null,
    async run({ page, captureScreen }) {
      await pressButton(page, "Not now");
      await shareNewTrip(page);
      await page.getByText("Sign in to share").waitFor();
      await captureScreen("dialog");
    },
  },
  {
    name: "sharing-page",
    account: null,
    async run({ page, captureScreen }) {
      const { token } = await storeSharedTrip(TRIP_OPTIONS);
      await page.goto(`${LINK_ORIGIN}/t/${token}`);
      await captureScreen("trip");
      await page.getByText("Privacy").scrollIntoViewIfNeeded();
      await captureScreen("stops");
      await page.goto(`${LINK_ORIGIN}/t/unknown`);
      await captureScreen("ended");
    },
  },
];

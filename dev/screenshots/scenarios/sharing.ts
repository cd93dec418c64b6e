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
    async run({ page, capture }) {
      const { trip, token } = await storeSharedTrip(ROUTED_TRIP_OPTIONS);
      await page.getByText("No trips yet").waitFor();
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByTestId("shared-trip").waitFor();
      await capture("preview");
      await pressButton(page, "Follow along");
      await page.getByTestId("trip-check-row").waitFor();
      await capture("kept");

      await editStoredTrip(trip.id, (current) => ({
        ...updateStop(current, current.stops[1].id, { nights: 1 }),
        departureTime: "07:30",
        geometry: null,
      }));
      await page.goto(PREVIEW_URL);
      await page.getByText("2 changes").waitFor();
      await capture("trips");
      await page.getByText(trip.title).click();
      await capture("changes");
      await pressButton(page, "Got it");
      await page.context().setOffline(true);
      await page.getByText("No signal", { exact: true }).waitFor();
      await capture("offline");

      await deleteShareToken(trip.id);
      await page.context().setOffline(false);
      await page.getByText(/^You can still follow/).waitFor();
      await capture("revoked");
      await pressButton(page, `More for ${trip.title}`);
      await pressButton(page, "Leave this trip");
      await page.getByText("Keep it").waitFor();
      await capture("leave");
    },
  },
  {
    name: "sharing-link",
    async run({ page, capture }) {
      const { token } = await storeSharedTrip(TRIP_OPTIONS);
      await page.getByText("No trips yet").waitFor();
      await page.route("**/getSharedTrip", () => {});
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByLabel("Loading the shared trip").waitFor();
      await capture("loading");
      await page.context().setOffline(true);
      await page.getByText("No signal", { exact: true }).waitFor();
      await capture("offline");
      await page.context().setOffline(false);
      await page.route("**/getSharedTrip", (route) => route.abort());
      await page.goto(`${PREVIEW_URL}/t/${token}`);
      await page.getByText("The trip didn't load").waitFor();
      await capture("failed");
      await page.unrouteAll();
      await pressButton(page, "Try again");
      await page.getByTestId("shared-trip").waitFor();
      await capture("estimates");
      await page.goto(`${PREVIEW_URL}/t/unknown`);
      await page.getByText("This link isn't working").waitFor();
      await capture("ended");
    },
  },
  {
    name: "sharing-owner",
    async run({ page, account, capture }) {
      const trip = await storeTrip(account?.userId ?? "", TRIP_OPTIONS);
      await page.getByRole("tab", { name: "Trips" }).waitFor();
      await page.reload();
      await page.getByText(trip.title).click();
      await Promise.all([page.waitForEvent("download"), pressButton(page, "Share")]);
      await capture("editor");
      await pressButton(page, `More for ${trip.title}`);
      await capture("menu");
      await pressButton(page, "Stop sharing");
      await page.getByText(/^The link stops working/).waitFor();
      await capture("stop");
      await page.context().setOffline(true);
      await pressButton(page, "Stop sharing");
      await page.getByText("Still shared").waitFor();
      await capture("stop-failed");
      await pressButton(page, "Not now");
      await pressButton(page, "Share");
      await capture("offline");
    },
  },
  {
    name: "sharing-refused",
    async run({ page, account, capture }) {
      await page.getByText("No trips yet").waitFor();
      await storeTrip(account?.userId ?? "");
      await storeTrip(account?.userId ?? "");
      await shareNewTrip(page);
      await page.getByText("This trip isn't backed up").waitFor();
      await capture("limit");
    },
  },
  {
    name: "sharing-guest",
    account: null,
    async run({ page, capture }) {
      await pressButton(page, "Not now");
      await shareNewTrip(page);
      await page.getByText("Sign in to share").waitFor();
      await capture("dialog");
    },
  },
  {
    name: "sharing-page",
    account: null,
    async run({ page, capture }) {
      const { token } = await storeSharedTrip(TRIP_OPTIONS);
      await page.goto(`${LINK_ORIGIN}/t/${token}`);
      await capture("trip");
      await page.getByText("Privacy").scrollIntoViewIfNeeded();
      await capture("stops");
      await page.goto(`${LINK_ORIGIN}/t/unknown`);
      await capture("ended");
    },
  },
];

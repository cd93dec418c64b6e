import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import gibbRiverRoad from "../../catalog/routes/gibb-river-road.json";
import { listStoredEntries } from "../../dev/stack/journal";
import { listStoredTrips } from "../../dev/stack/trips";
import { downloadOpenTrip } from "../support/downloads";
import { openRoute } from "../support/explore";
import { openFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { fillField } from "../support/journal";
import { renderApp } from "../support/renderApp";
import { typeQuery, waitForFirstResult } from "../support/searchSteps";
import { shareOpenTrip } from "../support/sharing";
import { openTrip, pressButton, waitForRoutedLegs } from "../support/trips";

const DETOUR_NAME = "Wyndham";
const NOTE = "Corrugations all day";

test("a convoy's leader changes the Gibb with no signal, and the member gets the change", async () => {
  const leader = await renderApp();
  await openRoute({ title: gibbRiverRoad.title, region: "Western Australia" });
  await pressButton("Copy to my trips");
  await screen.findByTestId("itinerary-editor");
  const link = await shareOpenTrip(leader);
  await downloadOpenTrip();
  await leader.kill();

  const member = await renderApp({ initialUrl: link });
  await pressButton("Follow along");
  await screen.findByRole("button", { name: "Follow" });
  await member.kill();

  await leader.launch({ isOnline: false });
  await openTrip(gibbRiverRoad.title);
  await pressButton("Add a stop");
  typeQuery(DETOUR_NAME);
  await waitForFirstResult(DETOUR_NAME);
  await pressButton(`Add ${DETOUR_NAME}`);
  await pressButton("Back");
  await pressButton("Work out on this phone");
  await waitForRoutedLegs();

  await openFollow();
  await startFollowing(leader);
  await sendFixAtKm(leader, 0);
  await sendFixAtKm(leader, 120);
  await pressButton("More options");
  await pressButton("Finish for today");
  await pressButton("Add to journal");
  await screen.findByDisplayValue("120");
  fillField("Note", NOTE);
  await pressButton("Save entry");
  await waitFor(() => expect(screen.queryByTestId("journal-entry-screen")).toBeNull());

  await leader.setOnline(true);
  await waitFor(async () => {
    const { userId } = leader.account;
    expect(await listStoredEntries(userId)).toMatchObject([{ note: NOTE, km: 120 }]);
    const [trip] = await listStoredTrips(userId);
    expect(trip.stops.map((stop) => stop.label)).toContain(DETOUR_NAME);
  });
  await leader.kill();

  await member.launch();
  fireEvent.press(await screen.findByText(gibbRiverRoad.title));
  expect(await screen.findByText(new RegExp(`Added ${DETOUR_NAME}`))).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";
import { ItineraryEditor } from "../../app/components/Itinerary/ItineraryEditor";
import { MapboxLayers } from "../../app/components/Map/MapboxLayers";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { createAccount } from "../../dev/stack/accounts";
import { storeEntries } from "../../dev/stack/journal";
import { storeTrip } from "../../dev/stack/trips";
import { renderFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { openJournal } from "../support/journal";
import { getMapProps, loadMap } from "../support/map";
import { renderApp } from "../support/renderApp";
import { openTrip, renderAppWithTrips } from "../support/trips";

const LONG_LIST_LENGTH = 100;

/** A render creates a new props object for the component's first child. */
function getRenderedProps(component) {
  return screen.UNSAFE_getAllByType(component).at(-1).children[0].props;
}

test.each([
  ["the Editor below Follow", ItineraryEditor],
  ["the map's lines", MapboxLayers.type],
])("a position fix does not render %s again", async (_description, component) => {
  const device = await renderFollow();
  await loadMap();
  await startFollowing(device);
  await sendFixAtKm(device, 10);
  await screen.findByLabelText("Your position");
  const renderedProps = getRenderedProps(component);
  const { position } = getMapProps();

  await sendFixAtKm(device, 11);

  expect(getMapProps().position).not.toEqual(position);
  expect(getRenderedProps(component)).toBe(renderedProps);
});

test("the Editor mounts only the first stops of a long trip", async () => {
  const stops = Array.from({ length: LONG_LIST_LENGTH }, (_, index) => ({
    label: `Camp ${index + 1}`,
    lat: -30 + index / 100,
    lng: 135,
  }));
  await renderAppWithTrips([{ stops }]);

  await openTrip();

  expect(screen.getAllByLabelText(/^Stop \d+, /).length).toBeLessThan(LONG_LIST_LENGTH / 4);
});

test("the journal mounts only its first entries", async () => {
  const account = await createAccount();
  const { id } = await storeTrip(account.userId);
  const createEntry = () => createJournalEntry({ itineraryId: id });
  await storeEntries(account.userId, Array.from({ length: LONG_LIST_LENGTH }, createEntry));
  await renderApp({ account });

  await openJournal();

  const entries = await screen.findAllByTestId("timeline-entry");
  expect(entries.length).toBeLessThan(LONG_LIST_LENGTH / 4);
});

test("a start reads no snapshot file", async () => {
  const device = await renderFollow();
  await device.kill();
  const readBytes = jest.spyOn(device.fileStore, "readBytes");

  await device.launch({ isOnline: false });

  await screen.findByRole("button", { name: /^More for/ });
  expect(readBytes).not.toHaveBeenCalled();
});

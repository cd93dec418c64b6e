import { fireEvent, screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { storeTrip } from "../../dev/stack/trips";
import { findInDownloadSheet, openDownloadSheet, renderDownloadedTrip } from "../support/downloads";
import { openExplore } from "../support/explore";
import { damageFiles, fillDisk, flipMiddleByte, truncateToHalf } from "../support/faults";
import { openFollow, startFollowing } from "../support/follow";
import { renderApp } from "../support/renderApp";
import { openChecklist, openSafety } from "../support/safety";
import {
  openSearchFromExplore,
  renderSearchForTrip,
  typeQuery,
  waitForSnapshot,
} from "../support/searchSteps";
import { openProfile } from "../support/signInSteps";
import {
  listStopLabels,
  openTrip,
  pressButton,
  renderAppWithTrips,
  TRIP_TITLE,
  waitForRoutedLegs,
} from "../support/trips";

const STOP_LABELS = ["Hawker", "Marree", "William Creek"];
const FULL_DISK_MESSAGE = /Free some space/;

describe("a full disk", () => {
  test("a downloaded trip opens and is followed after a relaunch", async () => {
    const device = await renderDownloadedTrip();
    fillDisk(device);
    // The Auth SDK logs that it cannot rewrite its stored session.
    const warn = jest.spyOn(console, "warn").mockImplementation();

    await device.relaunch({ isOnline: false });
    warn.mockRestore();
    await openTrip();
    await openFollow();
    await startFollowing(device);

    expect(await screen.findByText(/^Warnings still work/)).toBeOnTheScreen();
  });

  test("a new trip keeps its typed name, and is saved once there is space", async () => {
    const { device } = await renderAppWithTrips();
    const freeDisk = fillDisk(device);
    await pressButton("New trip");
    fireEvent.changeText(await screen.findByLabelText("Trip name"), "Gibb");
    await pressButton("Start planning");
    await screen.findByText(FULL_DISK_MESSAGE);

    freeDisk();
    await pressButton("Start planning");

    expect(await screen.findByRole("header", { name: "Gibb" })).toBeOnTheScreen();
  });

  test("the vehicle form stays open with a message", async () => {
    const device = await renderApp();
    await openProfile();
    await pressButton(/Set it up to check your fuel range/);
    await pressButton("4WD wagon");
    fillDisk(device);

    await pressButton("Save vehicle");

    await screen.findByText(FULL_DISK_MESSAGE);
    expect(screen.getByLabelText("Tank")).toBeOnTheScreen();
  });

  test("a tick that was not stored is not shown", async () => {
    const device = await renderApp();
    await openSafety();
    await openChecklist("Water");
    fillDisk(device);

    fireEvent.press(screen.getAllByRole("checkbox")[0]);

    await screen.findByText(FULL_DISK_MESSAGE);
    expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
  });

  test("a download names the cause", async () => {
    const { device } = await renderAppWithTrips();
    await openTrip();
    await waitForRoutedLegs();
    await openDownloadSheet();
    const downloadButton = await screen.findByRole("button", { name: "Download" });
    fillDisk(device);

    fireEvent.press(downloadButton);

    expect(await findInDownloadSheet(/out of space/)).toBeOnTheScreen();
  });
});

describe("truncated storage", () => {
  test("with every file truncated, a trip keeps its stops and is not called ready", async () => {
    const device = await renderDownloadedTrip();
    await device.kill();
    await damageFiles(device, "", truncateToHalf);

    await device.launch({ isOnline: false });
    await openTrip();
    await screen.findByText(/when you have signal/);
    await openDownloadSheet();

    expect(await findInDownloadSheet(/Part of this download is missing/)).toBeOnTheScreen();
    await device.relaunch();
    await openTrip();
    expect(listStopLabels()).toEqual(STOP_LABELS);
  });

  test("with every record truncated, the trips return from the server", async () => {
    const device = await renderDownloadedTrip();
    await device.kill();
    const keys = await device.keyValueStore.getAllKeys();
    for (const key of keys.filter((storedKey) => storedKey.startsWith("saltbush/"))) {
      const text = await device.keyValueStore.getItem(key);
      await device.keyValueStore.setItem(key, truncateToHalf(text));
    }

    await device.launch();
    await openTrip();

    expect(listStopLabels()).toEqual(STOP_LABELS);
  });

  test("a truncated cache of routes is fetched again", async () => {
    const device = await renderApp();
    await openExplore();
    await screen.findAllByLabelText(/on the map$/);
    await device.kill();
    await damageFiles(device, "curatedRoutes", truncateToHalf);

    await device.launch();
    await openExplore();

    expect(await screen.findAllByLabelText(/on the map$/)).not.toHaveLength(0);
  });
});

test("a corrupt snapshot is named with no signal, and replaced when it returns", async () => {
  const device = await renderSearchForTrip([TOWNS.hawker, TOWNS.marree]);
  await device.kill();
  await damageFiles(device, "catalog", flipMiddleByte);

  await device.launch({ isOnline: false });
  await openSearchFromExplore();
  typeQuery("Marree");
  await screen.findByText("Places aren't on this phone yet");
  await device.setOnline(true);

  expect(await waitForSnapshot()).toBeOnTheScreen();
});

describe("a malformed document on the server", () => {
  test("a trip with an empty polyline is routed again", async () => {
    const geometry = Array(2).fill({ polyline: "", spans: [] });
    await renderAppWithTrips([{ geometry }]);

    await openTrip();
    await waitForRoutedLegs();

    expect(listStopLabels()).toEqual(STOP_LABELS);
  });

  test("a trip from a newer version asks for an update while the others load", async () => {
    const account = await createAccount();
    await storeTrip(account.userId);
    const { id } = await storeTrip(account.userId, { title: "Newer" });
    await getEmulatorAdmin().firestore.doc(`itineraries/${id}`).update("schemaVersion", 2);

    await renderApp({ account });

    expect(await screen.findByText("Update Saltbush to see all your trips")).toBeOnTheScreen();
    expect(screen.getByText(TRIP_TITLE)).toBeOnTheScreen();
  });
});

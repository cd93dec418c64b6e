import { act, screen, waitFor } from "@testing-library/react-native";
import { createLocalMediaStore } from "../../app/services/MediaStore";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { createAccount } from "../../dev/stack/accounts";
import { storeEntries } from "../../dev/stack/journal";
import { storeTrip } from "../../dev/stack/trips";
import { addPhotos, openJournal, renderNewEntry, saveEntry, startEntry } from "../support/journal";
import { createDevice, renderApp } from "../support/renderApp";
import { openProfile, signInWithCode } from "../support/signInSteps";
import { pressButton, startTrip, TRIP_TITLE } from "../support/trips";

test("20 photos made offline are stored exactly once after a restart and failing puts", async () => {
  const { device } = await renderNewEntry();
  await device.setOnline(false);
  await addPhotos(device, 20);
  await saveEntry();
  await screen.findByText("20 photos will upload when you have signal.");

  await device.relaunch();
  const { mediaStore } = device.services;
  mediaStore.settings.setState({ failureMode: "alternate" });
  await openJournal();
  // Each reconnection retries at once, in place of the backoff.
  await waitFor(async () => {
    await device.setOnline(false);
    await device.setOnline(true);
    expect(await mediaStore.list("journal/")).toHaveLength(20);
  });

  expect([...mediaStore.putKeys].sort()).toEqual(await mediaStore.list("journal/"));
});

test("a photo shows that its upload failed, then that it succeeded", async () => {
  const { device } = await renderNewEntry();
  const { settings } = device.services.mediaStore;
  settings.setState({ failureMode: "always" });
  await addPhotos(device, 1);
  await saveEntry();
  await screen.findByLabelText("Photo 1, upload failed");
  await act(async () => settings.setState({ failureMode: "never" }));
  expect(await screen.findByLabelText("Photo 1, uploaded")).toBeOnTheScreen();
});

test("the 21st photo is refused", async () => {
  const { device } = await renderNewEntry();
  await addPhotos(device, 20);
  device.photoPicker.picks.push(1);
  await pressButton("Camera");
  expect(await screen.findByText("An entry holds 20 photos")).toBeOnTheScreen();
  expect(screen.getByText("20 of 20")).toBeOnTheScreen();
});

test("a denied camera offers Settings", async () => {
  const { device } = await renderNewEntry();
  device.photoPicker.picks.push("denied");
  await pressButton("Camera");
  await pressButton("Open Settings");
  expect(device.photoPicker.openSettingsCount).toBe(1);
});

test("a full disk is named", async () => {
  const { device } = await renderNewEntry();
  device.fileStore.setFreeBytes(1_000);
  await pressButton("Camera");
  expect(await screen.findByText("This phone is out of space")).toBeOnTheScreen();
});

test("the viewer removes the photo that it shows", async () => {
  const { device } = await renderNewEntry();
  await addPhotos(device, 3);
  await pressButton("Photo 1");
  await pressButton("Next photo");
  await screen.findByText("2 of 3");
  await pressButton("Remove photo");
  await pressButton("Remove");
  expect(await screen.findByText("2 of 20")).toBeOnTheScreen();
});

test("removing a photo keeps one whose import ends meanwhile", async () => {
  const { device } = await renderNewEntry();
  await addPhotos(device, 2);
  const { encodePhoto } = device.photoPicker;
  let finishEncoding;
  const encoding = new Promise((resolve) => (finishEncoding = resolve));
  device.photoPicker.encodePhoto = (uri) => encoding.then(() => encodePhoto(uri));
  device.photoPicker.picks.push(1);
  await pressButton("Library");
  await pressButton("Photo 1");
  await pressButton("Remove photo");
  await pressButton("Remove");
  finishEncoding();
  await waitFor(() => expect(screen.queryByLabelText("Close photo")).toBeNull());
  expect(await screen.findByText("2 of 20")).toBeOnTheScreen();
});

test("a photo from another phone shows a placeholder", async () => {
  const account = await createAccount();
  const { id } = await storeTrip(account.userId);
  await storeEntries(account.userId, [createJournalEntry({ itineraryId: id, photoKeys: ["a"] })]);
  await renderApp({ account });
  await openJournal();
  expect(await screen.findByText("Not on this phone")).toBeOnTheScreen();
});

test("the production store keeps a guest's photos with no signal, and the app says so", async () => {
  const services = {};
  const device = await createDevice({ account: null, services });
  services.mediaStore = createLocalMediaStore(device.fileStore);
  await device.launch({ isOnline: false });
  await pressButton("Not now");
  await startTrip(TRIP_TITLE);
  await openJournal();
  await startEntry();
  await addPhotos(device, 2);

  expect(await services.mediaStore.list("journal/")).toHaveLength(2);
  expect(screen.getByText(/^Photos are kept on this phone/)).toBeOnTheScreen();
});

test("a guest's photos upload after signing in", async () => {
  const device = await renderApp({ account: null });
  await pressButton("Not now");
  await startTrip(TRIP_TITLE);
  await openJournal();
  await startEntry();
  await addPhotos(device, 2);
  await saveEntry();
  await screen.findByText("2 photos will upload when you sign in.");
  await device.relaunch();
  await openProfile();
  await pressButton(/^Sign in/);
  await signInWithCode();
  await waitFor(() => expect(device.services.mediaStore.putKeys).toHaveLength(2));
});

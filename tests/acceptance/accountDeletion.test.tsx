import { screen, waitFor } from "@testing-library/react-native";
import { storeSharedTrip } from "../../dev/stack/sharedTrips";
import { downloadOpenTrip } from "../support/downloads";
import { addPhotos, fillField, openJournal, saveEntry, startEntry } from "../support/journal";
import type { TestDevice } from "../support/renderApp";
import { buildShareLink } from "../support/sharing";
import { confirmAccountDeletion, openProfile } from "../support/signInSteps";
import { pressButton, renderRoutedTrip } from "../support/trips";

const PUBLIC_FILE_KEY = /^(catalog|curatedRoutes)\//;
const DEVICE_RECORD_KEY = /^saltbush\/device\/(catalogManifest|catalogParts|session)\//;

/** An account with a downloaded trip, an entry and a draft with photos, and a kept shared trip. */
async function renderUsedAccount() {
  const device = await renderRoutedTrip();
  await downloadOpenTrip();
  await openJournal();
  await startEntry();
  await addPhotos(device, 2);
  await saveEntry();
  await startEntry();
  fillField("Note", "Half written");
  await addPhotos(device, 1);
  const { token } = await storeSharedTrip();
  await device.relaunch({ initialUrl: buildShareLink(token) });
  await pressButton("Follow along");
  await screen.findByRole("button", { name: "Follow" });
  await pressButton("Back");
  await openProfile();
  return device;
}

async function deleteAccount() {
  await confirmAccountDeletion();
  await screen.findByText("Your account has been deleted.");
}

async function listPrivateFileKeys({ fileStore }: TestDevice) {
  const files = await fileStore.list("");
  return files.map(({ key }) => key).filter((key) => !PUBLIC_FILE_KEY.test(key));
}

async function listAccountRecordKeys({ keyValueStore, account }: TestDevice) {
  const entries = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  return entries
    .filter(
      ([key, text]) =>
        (key.startsWith("saltbush/") && !DEVICE_RECORD_KEY.test(key)) ||
        text.includes(account.userId) ||
        text.includes(account.email),
    )
    .map(([key]) => key);
}

async function listStoredData(device: TestDevice) {
  return {
    fileKeys: await listPrivateFileKeys(device),
    recordKeys: await listAccountRecordKeys(device),
    tilePacks: await device.services.offlineMaps.listRegions(),
  };
}

test("leaves no file, record or tile pack of the account on the phone", async () => {
  const device = await renderUsedAccount();
  const { fileKeys, tilePacks } = await listStoredData(device);
  // Two geometry files and three photos.
  expect(fileKeys.length).toBeGreaterThanOrEqual(5);
  expect(tilePacks).not.toEqual([]);
  await deleteAccount();
  await waitFor(async () =>
    expect(await listStoredData(device)).toEqual({ fileKeys: [], recordKeys: [], tilePacks: [] }),
  );
});

test("erases the records even when a photo cannot be removed", async () => {
  const device = await renderUsedAccount();
  jest.spyOn(device.services.mediaStore, "remove").mockRejectedValue(new Error("File is locked."));
  await deleteAccount();
  await waitFor(async () => expect(await listAccountRecordKeys(device)).toEqual([]));
});

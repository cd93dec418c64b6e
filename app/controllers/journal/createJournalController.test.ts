import { convertEntryToDraft, createDraft } from "../../../domain/journal/journalDraft";
import { MAX_PHOTO_BYTES } from "../../../domain/limits";
import { JournalPhone } from "../../../tests/support/simulation/JournalPhone";
import { SimulatedServer } from "../../../tests/support/simulation/SimulatedServer";

const TRIP = { id: "trip", title: "Winter run north" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const runRetries = () => jest.advanceTimersByTimeAsync(600_000);

function launchPhone({ isRemote = false, isOnline = true, server = undefined } = {}) {
  const phone = new JournalPhone(server);
  if (isRemote) phone.mediaStore = phone.remoteMediaStore;
  phone.network.setState(isOnline);
  return phone.relaunch();
}

async function writeDraft(phone, photoCount, draft = createDraft(TRIP, Date.now())) {
  phone.photoPicker.picks.push(photoCount);
  const failure = await phone.journal.addPhotos(draft, "library");
  return { failure, draft: phone.journal.getDraft(draft.id) };
}

async function writeEntry(phone, photoCount) {
  const { draft } = await writeDraft(phone, photoCount);
  await phone.journal.saveEntry({ ...draft, note: "Emus." });
  await jest.advanceTimersByTimeAsync(0);
  return phone.journal.getEntry(draft.id);
}

describe("with a remote store", () => {
  test("20 photos made offline are stored exactly once after a restart and failing puts", async () => {
    const phone = await launchPhone({ isRemote: true, isOnline: false });
    const { photoKeys } = await writeEntry(phone, 20);
    await phone.relaunch();
    phone.remoteMediaStore.settings.setState({ failureMode: "alternate" });
    phone.network.setState(true);
    await runRetries();

    const expectedKeys = photoKeys.map((key) => `journal/${key}.jpg`).sort();
    expect(expectedKeys).toHaveLength(20);
    expect([...phone.remoteMediaStore.putKeys].sort()).toEqual(expectedKeys);
    expect(await phone.listFileKeys()).toHaveLength(20);
  });

  test("a draft's photos are not uploaded", async () => {
    const phone = await launchPhone({ isRemote: true });
    await writeDraft(phone, 2);
    await phone.relaunch();
    await runRetries();
    expect(phone.remoteMediaStore.putKeys).toEqual([]);
  });

  test("an entry deleted during an upload leaves no file", async () => {
    const phone = await launchPhone({ isRemote: true });
    phone.remoteMediaStore.settings.setState({ delayMs: 5_000 });
    const { id } = await writeEntry(phone, 3);
    await jest.advanceTimersByTimeAsync(7_000);
    await phone.journal.deleteEntry(id);
    await runRetries();
    expect(await phone.listFileKeys()).toEqual([]);
  });
});

test("the production store has the photos at once, with no signal", async () => {
  const phone = await launchPhone({ isOnline: false });
  await writeDraft(phone, 2);
  expect(await phone.mediaStore.list("journal/")).toHaveLength(2);
});

describe.each([
  ["production", false],
  ["remote", true],
])("the files in the %s store", (_name, isRemote) => {
  test.each([
    ["deleting the entry", (journal, entry) => journal.deleteEntry(entry.id)],
    ["deleting the journal", (journal) => journal.deleteJournal(TRIP.id)],
    ["erasing the account", (journal) => journal.eraseFiles()],
    [
      "saving the entry without them",
      (journal, entry) => journal.saveEntry({ ...convertEntryToDraft(entry), photoKeys: [] }),
    ],
  ])("are removed by %s", async (_description, removePhotos) => {
    const phone = await launchPhone({ isRemote });
    const entry = await writeEntry(phone, 2);
    await runRetries();
    await removePhotos(phone.journal, entry);
    await runRetries();
    expect(await phone.listFileKeys()).toEqual([]);
  });

  test("are removed with a discarded draft", async () => {
    const phone = await launchPhone({ isRemote });
    const { draft } = await writeDraft(phone, 2);
    await phone.journal.discardDraft(draft.id);
    await runRetries();
    expect(await phone.listFileKeys()).toEqual([]);
  });

  test("are kept while their entry is unreadable", async () => {
    const phone = await launchPhone({ isRemote, isOnline: false });
    const { id } = await writeEntry(phone, 2);
    await phone.keyValueStore.setItem(`saltbush/account/journalEntries/${id}`, "{");
    await phone.relaunch();
    await runRetries();
    expect(await phone.listFileKeys()).toHaveLength(2);
  });
});

describe("adding photos", () => {
  test("keeps the first 20 of 21", async () => {
    const { failure, draft } = await writeDraft(await launchPhone(), 21);
    expect([failure, draft.photoKeys.length]).toEqual(["over_limit", 20]);
  });

  test("does not open the picker for a full entry", async () => {
    const phone = await launchPhone();
    const { draft } = await writeDraft(phone, 20);
    expect((await writeDraft(phone, 1, draft)).failure).toBe("over_limit");
    expect(phone.photoPicker.picks).toEqual([1]);
  });

  test("a cancelled picker starts no draft", async () => {
    expect(await writeDraft(await launchPhone(), 0)).toEqual({ failure: null, draft: undefined });
  });

  test("an unreadable photo does not stop the others", async () => {
    const phone = await launchPhone();
    jest.spyOn(phone.photoPicker, "encodePhoto").mockRejectedValueOnce(new Error("Not an image"));
    const { failure, draft } = await writeDraft(phone, 3);
    expect([failure, draft.photoKeys.length]).toEqual(["unreadable", 2]);
  });

  test("refuses an encoded photo over the size limit", async () => {
    const phone = await launchPhone();
    const file = { uri: "photo:large", sizeBytes: MAX_PHOTO_BYTES + 1 };
    jest.spyOn(phone.photoPicker, "encodePhoto").mockResolvedValueOnce(file);
    expect(await writeDraft(phone, 1)).toEqual({ failure: "unreadable", draft: undefined });
  });

  test("a disk that fills keeps the photos already added", async () => {
    const phone = await launchPhone();
    phone.photoPicker.removeTemporaryFile = async () => phone.fileStore.setFreeBytes(0);
    const { failure, draft } = await writeDraft(phone, 3);
    expect([failure, draft.photoKeys.length]).toEqual(["disk_full", 1]);
  });

  test("recovers the photo when Android ends the app behind the camera", async () => {
    const phone = await launchPhone();
    const draft = createDraft(TRIP, Date.now());
    phone.photoPicker.pickPhotos = () => new Promise(() => {});
    void phone.journal.addPhotos(draft, "camera");
    await jest.advanceTimersByTimeAsync(0);
    phone.photoPicker.recoverablePhotoCount = 1;
    await phone.relaunch();
    expect(phone.journal.getDraft(draft.id).photoKeys).toHaveLength(1);
  });
});

describe("on two phones", () => {
  async function shareEntry() {
    const server = new SimulatedServer();
    const first = await launchPhone({ server });
    const entry = await writeEntry(first, 1);
    await runRetries();
    return { first, second: await launchPhone({ server }), draft: convertEntryToDraft(entry) };
  }

  test("edits made offline both survive", async () => {
    const { first, second, draft } = await shareEntry();
    await first.journal.saveEntry({ ...draft, note: "Flat tyre." });
    await second.journal.saveEntry({ ...draft, note: "Pub dinner." });
    await runRetries();
    await first.journal.pull();
    expect(first.journal.getEntry(draft.id).note).toBe("Flat tyre.\n\nPub dinner.");
  });

  test("an old draft does not overwrite an edit that arrived meanwhile", async () => {
    const { first, second, draft } = await shareEntry();
    await second.journal.saveEntry({ ...draft, note: "Pub dinner." });
    await runRetries();
    await first.journal.pull();
    await first.journal.saveEntry({ ...draft, note: "Flat tyre." });
    expect(first.journal.getEntry(draft.id).note).toBe("Pub dinner.\n\nFlat tyre.");
  });

  test("a deletion removes the photos from the phone that holds them", async () => {
    const { first, second, draft } = await shareEntry();
    await second.journal.deleteEntry(draft.id);
    await runRetries();
    await first.journal.pull();
    await runRetries();
    expect(await first.listFileKeys()).toEqual([]);
  });
});

import type { Page } from "playwright-core";
import { addCalendarDays, getDeviceDate } from "../../../domain/schedule/calendar";
import { choosePhotos, drawPhoto } from "../../browser/choosePhotos";
import { pressButton } from "../../browser/pressButton";
import { createJournalEntry } from "../../fakes/createJournalEntry";
import { storeEntries } from "../../stack/journal";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

const NOTE =
  "Corrugations all the way past Coward Springs, then a soak in the spa. Saw Lake Eyre shining to the north. Dinner at the pub.";

async function openJournal(page: Page) {
  await page.reload();
  await pressButton(page, "More for Winter run north");
  await pressButton(page, "Open journal");
}

async function addPhotos(page: Page, count: number) {
  const photos = Array.from({ length: count }, (_, index) => drawPhoto(page, index));
  await choosePhotos(page, await Promise.all(photos));
}

export const scenarios: Scenario[] = [
  {
    name: "journal",
    async run({ page, account, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      const userId = account?.userId ?? "";
      const trip = await storeTrip(userId);
      await openJournal(page);
      await captureScreen("empty");
      await pressButton(page, "New entry");
      await page.getByLabel("Distance driven").fill("2 days");
      await pressButton(page, "Save entry");
      await captureScreen("invalid");
      await page.getByLabel("Distance driven").fill("205.5");
      await page.getByLabel("Note").fill(NOTE);
      await addPhotos(page, 8);
      await page.getByText("8 of 20").waitFor();

      const date = addCalendarDays(getDeviceDate(Date.now()), -1);
      const photoKeys = ["from-another-phone"];
      await storeEntries(userId, [createJournalEntry({ itineraryId: trip.id, date, photoKeys })]);
      await openJournal(page);
      await page.getByText("Emus at the creek.").waitFor();
      await captureScreen("draft");
      await pressButton(page, /Unfinished entry/);
      await captureScreen("entry");
      await pressButton(page, "Photo 2");
      await captureScreen("viewer");
      await pressButton(page, "Close photo");

      await page.context().setOffline(true);
      await pressButton(page, "Save entry");
      await page.getByText(/will upload when/).waitFor();
      await captureScreen("offline");
      await page.evaluate(() =>
        window.preview.services.mediaStore.settings.setState({ failureMode: "alternate" }),
      );
      await page.context().setOffline(false);
      await page.getByText(/not uploaded yet/).waitFor();
      await captureScreen("failed");
      await pressButton(page, "Photo 1, not on this phone");
      await captureScreen("absent");
      await pressButton(page, "Close photo");
      await pressButton(page, "Back");
      await pressButton(page, "More for Winter run north");
      await pressButton(page, "Delete");
      await captureScreen("delete-trip");
    },
  },
  {
    name: "journal-refusals",
    async run({ page, account, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      const entry = createJournalEntry({ tripTitle: "The Kimberley" });
      await storeEntries(account?.userId ?? "", [entry]);
      await storeTrip(account?.userId ?? "");
      await page.reload();
      await page.getByText(/^Journal kept/).waitFor();
      await captureScreen("orphan-notice");
      await pressButton(page, /Journal kept/);
      await captureScreen("orphan");

      await pressButton(page, "New entry");
      await addPhotos(page, 21);
      await page.getByText("An entry holds 20 photos").waitFor();
      await pressButton(page, "Camera");
      await captureScreen("limit");
      await pressButton(page, "Save entry");

      await pressButton(page, "New entry");
      await page.evaluate(() => {
        const { photoPicker } = window.preview.services;
        photoPicker.pickPhotos = () => Promise.resolve("denied");
      });
      await pressButton(page, "Camera");
      await captureScreen("denied");
      await page.evaluate(() => {
        const { fileStore } = window.preview.services;
        fileStore.getFreeBytes = () => Promise.resolve(0);
      });
      await pressButton(page, "Camera");
      await captureScreen("disk-full");
    },
  },
];

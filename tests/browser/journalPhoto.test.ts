import { choosePhotos, drawPhoto } from "../../dev/browser/choosePhotos";
import { storeTrip } from "../../dev/stack/trips";
import { setUpBrowser } from "../support/setUpBrowser";

const browser = setUpBrowser();
const LOCATION_TAG = "GPSLatitude=28.5712S";

/** Inserts an APP1 segment, which holds a photo's metadata, after the JPEG's first marker. */
function addMetadata(jpeg: Buffer, text: string): Buffer {
  const header = Buffer.of(0xff, 0xe1, 0, text.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, Buffer.from(text), jpeg.subarray(2)]);
}

test("a 12-megapixel photo is stored as a smaller JPEG without its metadata", async () => {
  const { page, account } = await browser.openPreview();
  await page.getByText("No trips yet").waitFor();
  await storeTrip(account.userId);
  await page.reload();
  for (const name of ["More for Winter run north", "Open journal", "New entry"]) {
    await page.getByRole("button", { name }).click();
  }
  await choosePhotos(page, [addMetadata(await drawPhoto(page, 0, 4_000), LOCATION_TAG)]);
  const image = page.getByTestId("journal-entry-screen").locator("img");
  await image.evaluate((element) => element.decode());

  const pixelCount = await image.evaluate(
    (element) => element.naturalWidth * element.naturalHeight,
  );
  const text = await image.evaluate((element) => fetch(element.src).then((file) => file.text()));
  expect(pixelCount).toBeLessThanOrEqual(5_000_000);
  expect(text).toContain("JFIF");
  expect(text).not.toContain(LOCATION_TAG);
});

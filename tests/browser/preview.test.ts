import { setUpBrowser } from "../support/setUpBrowser";

const browser = setUpBrowser();

test("the preview opens on the three tabs with no uncaught error", async () => {
  const { page, pageErrors } = await browser.openPreview();
  await page.getByRole("tab", { name: "Trips" }).waitFor();

  expect(await page.getByRole("tab").count()).toBe(3);
  expect(pageErrors).toEqual([]);
});

test("the preview's file store keeps a 40 MB file across a reload", async () => {
  const byteCount = 40_000_000;
  const { page } = await browser.openPreview({ account: null });
  await page.evaluate(
    (length) => window.preview.services.fileStore.write("large/file", new Uint8Array(length)),
    byteCount,
  );
  await page.reload();

  const files = await page.evaluate(() => window.preview.services.fileStore.list("large"));
  expect(files).toEqual([{ key: "large/file", sizeBytes: byteCount }]);
});

import { waitFor } from "@testing-library/react-native";
import { randomBytes } from "node:crypto";
import { createCatalogSource } from "../../app/services/CatalogSource";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
import { assembleChunks } from "../../domain/snapshot/chunks";
import { packSections } from "../../domain/snapshot/container";
import { writePart } from "../../functions/src/catalog/snapshotStore";
import { renderApp } from "../support/renderApp";

test("a signed-out phone downloads the places when it first has signal", async () => {
  const device = await renderApp({ account: null, isOnline: false });
  await device.setOnline(true);

  const bytes = await waitFor(async () => {
    const [file] = await device.fileStore.list("catalog/places");
    return device.fileStore.readBytes(file.key);
  });

  const { results } = searchIndex(openPlaceIndex(bytes), { text: "Marree" });
  expect(results[0].name).toBe("Marree");
});

test("a phone reads a full chunk that does not compress", async () => {
  const bytes = packSections({ noise: randomBytes(300_000) });
  const part = await writePart(getEmulatorAdmin().firestore, bytes, undefined);
  const { services } = await renderApp({ account: null });
  const source = createCatalogSource(services.firebase.firestore);

  const fetchedBytes = await assembleChunks(part, (index) => source.fetchChunk(part, index));

  expect(Buffer.compare(fetchedBytes, bytes)).toBe(0);
});

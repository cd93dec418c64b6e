import { waitFor } from "@testing-library/react-native";
import { openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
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

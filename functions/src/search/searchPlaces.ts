import { searchPlacesContract } from "../../../domain/schemas/search";
import { searchIndex } from "../../../domain/search/searchIndex";
import { loadPlaceIndex } from "../catalog/loadSnapshot";
import { defineCallable } from "../common/defineCallable";

export const searchPlaces = defineCallable(
  searchPlacesContract,
  async (query, { firestore }) => searchIndex(await loadPlaceIndex(firestore), query),
  { memory: "512MiB" },
);

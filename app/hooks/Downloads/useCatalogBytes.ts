import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useCatalogManifest } from "../Catalog/useCatalogManifest";

/** The space that the roads and the places take on this phone, and what they have yet to take. */
export function useCatalogBytes() {
  const { store } = useRuntime().catalog;
  const parts = useCatalogManifest()?.parts;
  const hasRoads = useStore(store, (state) => state.roadsStatus === "ready");
  const hasPlaces = useStore(store, (state) => state.placesStatus === "ready");
  const roadsBytes = parts && hasRoads ? parts.roads.byteLength : 0;
  const placesBytes = parts && hasPlaces ? parts.places.byteLength : 0;
  const totalBytes = parts ? parts.roads.byteLength + parts.places.byteLength : 0;
  return { roadsBytes, placesBytes, missingBytes: totalBytes - roadsBytes - placesBytes };
}

import { useEffect } from "react";
import { useStore } from "zustand";
import type { PlaceIndex } from "../../../domain/search/placeIndex";
import { useRuntime } from "../../contexts/RuntimeContext";

/** Null while the places are absent or being opened; `placesStatus` tells the two apart. */
export function usePlaceIndex(): PlaceIndex | null {
  const { catalog } = useRuntime();
  useEffect(() => void catalog.getPlaceIndex(), [catalog]);
  return useStore(catalog.store, (state) => state.placeIndex);
}

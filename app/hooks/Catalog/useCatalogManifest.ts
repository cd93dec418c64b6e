import { useStore } from "zustand";
import type { CatalogManifest } from "../../../domain/schemas/catalog";
import { useRuntime } from "../../contexts/RuntimeContext";

/** Null until the phone has reached the server once. */
export function useCatalogManifest(): CatalogManifest | null {
  return useStore(useRuntime().catalog.store, (state) => state.manifest);
}

import { useMemo } from "react";
import { useStore } from "zustand";
import { estimateTileBytes } from "../../../domain/download/estimateSize";
import { measureCoverage, planTiles } from "../../../domain/download/planTiles";
import { listFinishedBoxes, listReservedBoxes } from "../../../domain/download/recordBoxes";
import type { Coverage } from "../../../domain/schemas/download";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useCatalogBytes } from "./useCatalogBytes";

interface DownloadEstimate {
  /** What the download adds to this phone. */
  sizeBytes: number;
  coverage: Coverage;
}

/** What downloading `trip` now would add and cover. `trip` must have at least one stop. */
export function useDownloadEstimate(trip: Itinerary): DownloadEstimate {
  const { downloadRegistry } = useRuntime();
  const catalogBytes = useCatalogBytes().missingBytes;
  const records = useStore(downloadRegistry.store, (state) => state.records);
  return useMemo(() => {
    const boxes = planTiles(trip, listReservedBoxes(records));
    return {
      sizeBytes: estimateTileBytes(boxes, listFinishedBoxes(records)) + catalogBytes,
      coverage: measureCoverage(trip, boxes),
    };
  }, [trip, records, catalogBytes]);
}

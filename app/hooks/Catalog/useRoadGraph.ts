import { useEffect } from "react";
import { useStore } from "zustand";
import type { RoadGraph } from "../../../domain/routing/roadGraph";
import { useRuntime } from "../../contexts/RuntimeContext";

/** Null while the roads are absent or being opened; `roadsStatus` tells the two apart. */
export function useRoadGraph(): RoadGraph | null {
  const { catalog } = useRuntime();
  useEffect(() => void catalog.getRoadGraph(), [catalog]);
  return useStore(catalog.store, (state) => state.roadGraph);
}

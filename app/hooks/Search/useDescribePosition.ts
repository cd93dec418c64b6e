import { useCallback } from "react";
import { formatCoordinates } from "../../../domain/format/coordinates";
import type { LatLng } from "../../../domain/schemas/common";
import { searchPlacesContract } from "../../../domain/schemas/search";
import { describePosition } from "../../../domain/search/describePosition";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useCanSearchOnline } from "./useCanSearchOnline";

const TIMEOUT_MS = 10_000;

/**
 * Returns a function that labels a point from the phone's places, or else through the server. It
 * resolves to the formatted coordinates when neither is available, and never rejects.
 */
export function useDescribePosition() {
  const { catalog, backend } = useRuntime();
  const canSearchOnline = useCanSearchOnline();
  return useCallback(
    async (point: LatLng): Promise<string> => {
      const index = await catalog.getPlaceIndex();
      if (index) return describePosition(index, point);
      const text = formatCoordinates(point);
      if (!canSearchOnline) return text;
      return backend.call(searchPlacesContract, { text }, { timeoutMs: TIMEOUT_MS }).then(
        ({ results }) => results[0]?.name ?? text,
        () => text,
      );
    },
    [catalog, backend, canSearchOnline],
  );
}

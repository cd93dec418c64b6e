import { useEffect, useState } from "react";

import { MAP_STYLE_TIMEOUT_MS } from "../../constants/map";

type MapStyleStatus = "loading" | "loaded" | "failed";

/** Mapbox reports an error for a single tile too, so an error counts only before the style loads. */
export function useMapStyleStatus() {
  const [status, setStatus] = useState<MapStyleStatus>("loading");
  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), MAP_STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const finishLoading = (result: MapStyleStatus) =>
    setStatus((current) => (current === "loading" ? result : current));

  return {
    hasFailed: status === "failed",
    handleLoad: () => finishLoading("loaded"),
    handleError: () => finishLoading("failed"),
    retryLoad: () => setStatus("loading"),
  };
}

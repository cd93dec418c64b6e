import { useEffect, useState } from "react";

import { MAP_STYLE_TIMEOUT_MS } from "../../constants/map";

type MapStyleStatus = "loading" | "loaded" | "failed" | "fallback_loaded";

/** Mapbox reports an error for a single tile too, so an error counts only before the style loads. */
export function useMapStyleStatus() {
  const [status, setStatus] = useState<MapStyleStatus>("loading");
  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), MAP_STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const changeStatus = (transitions: Partial<Record<MapStyleStatus, MapStyleStatus>>) =>
    setStatus((current) => transitions[current] ?? current);

  return {
    hasFailed: status === "failed" || status === "fallback_loaded",
    /** True once the map has a style, which may be the fallback. */
    hasStyle: status === "loaded" || status === "fallback_loaded",
    handleLoad: () => changeStatus({ loading: "loaded", failed: "fallback_loaded" }),
    handleError: () => changeStatus({ loading: "failed" }),
    retryLoad: () => setStatus("loading"),
  };
}

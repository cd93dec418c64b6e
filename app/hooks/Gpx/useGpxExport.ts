import { buildGpx, buildGpxFileName } from "../../../domain/gpx/buildGpx";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";

/** Returns a function that sends a trip to the share sheet as a GPX file. It never rejects. */
export function useGpxExport(): (trip: Itinerary) => Promise<void> {
  const { shareFile, reportError } = useServices();
  const { showToast } = useToast();
  return async (trip) => {
    if (trip.stops.length === 0) return showToast({ message: "Add a stop before you export." });
    try {
      await shareFile({
        name: buildGpxFileName(trip.title),
        text: buildGpx(trip),
        mimeType: "application/gpx+xml",
        uti: "com.topografix.gpx",
      });
    } catch (error) {
      reportError(error);
      showToast({ message: "Couldn't export the trip. Free some space and try again." });
    }
  };
}

import { buildGpx, buildGpxFileName } from "../../../domain/gpx/buildGpx";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";

/** The menu action that sends `trip`, which needs a stop, to the share sheet as a GPX file. */
export function useGpxExportAction(trip: Itinerary) {
  const { shareFile, reportError } = useServices();
  const { showToast } = useToast();
  async function exportGpx() {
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
  }

  return { label: "Export as GPX", icon: "document-outline", onPress: exportGpx } as const;
}

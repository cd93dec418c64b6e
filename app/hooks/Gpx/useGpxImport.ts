import { useState } from "react";

import { formatBytes } from "../../../domain/format/quantities";
import { GpxError, type GpxErrorReason } from "../../../domain/gpx/GpxError";
import { parseGpx } from "../../../domain/gpx/parseGpx";
import { MAX_GPX_BYTES, MAX_STOP_COUNT } from "../../../domain/limits";
import { describePosition } from "../../../domain/search/describePosition";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { yieldToUi } from "../../controllers/common/yieldToUi";
import type { PickedFile } from "../../services/Sharing";
import { useTripCreation } from "../Itinerary/useTripCreation";

const ERROR_MESSAGES: Record<GpxErrorReason, string> = {
  too_large: "That file is over 20 MB. Export a shorter track and try again.",
  malformed: "That file is damaged, or isn't GPX. Export it again as GPX.",
  not_gpx: "That isn't a GPX file. Export it again as GPX.",
  invalid_coordinate: "A point in that file has no valid position, so nothing was imported.",
  no_points: "That file has no waypoints, routes or tracks.",
  too_many_points: `That file has more than ${MAX_STOP_COUNT} waypoints. Split it and try again.`,
};

/** Parsing takes about a second a megabyte on a phone, and blocks rendering meanwhile. */
const LARGE_FILE_BYTES = 1_000_000;
const TOAST_ENTRANCE_MS = 300;

/** `importGpx` picks a GPX file and opens it as a new trip, within the free limit. */
export function useGpxImport() {
  const { services, catalog } = useRuntime();
  const { getVehicle } = useAccount().vehicle;
  const { requireTripQuota, createTrip } = useTripCreation();
  const { showToast } = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function importFile(file: PickedFile) {
    if (file.sizeBytes > MAX_GPX_BYTES) return showToast({ message: ERROR_MESSAGES.too_large });
    setIsImporting(true);
    if (file.sizeBytes > LARGE_FILE_BYTES) {
      showToast({
        message: `Reading ${formatBytes(file.sizeBytes)}. This can take a little while.`,
      });
      await yieldToUi(TOAST_ENTRANCE_MS);
    }
    const [xml, placeIndex] = await Promise.all([file.readText(), catalog.getPlaceIndex()]);
    const { title, stops } = parseGpx(xml, {
      defaultTitle: file.name.replace(/\.\w+$/, "").trim() || undefined,
      describePoint: (point) => placeIndex && describePosition(placeIndex, point),
    });
    await createTrip({ title, stops, vehicleClass: getVehicle()?.vehicleClass ?? "4wd" });
  }

  async function pickAndImport() {
    try {
      const file = await services.pickFile();
      if (file) await importFile(file);
    } catch (error) {
      if (error instanceof GpxError) return showToast({ message: ERROR_MESSAGES[error.reason] });
      services.reportError(error);
      showToast({ message: "Couldn't open that file. Save it to this phone and try again." });
    } finally {
      setIsImporting(false);
    }
  }

  return { importGpx: () => requireTripQuota(() => void pickAndImport()), isImporting };
}

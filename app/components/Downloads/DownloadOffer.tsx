import type { ReactNode } from "react";
import type { DownloadStatus } from "../../../domain/download/downloadStatus";
import { formatBytes } from "../../../domain/format/quantities";
import { LOW_STORAGE_BYTES } from "../../../domain/limits";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { DOWNLOAD_FAILURE_MESSAGES } from "../../constants/downloads";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useDownloadEstimate } from "../../hooks/Downloads/useDownloadEstimate";
import { useFreeBytes } from "../../hooks/Downloads/useFreeBytes";
import { GradientCard } from "../Common/GradientCard";
import { Notice } from "../Common/Notice";
import { DownloadContents } from "./DownloadContents";

interface DownloadOfferProps {
  /** Has at least two stops. */
  trip: Itinerary;
  status: DownloadStatus;
  /** Rendered below the size and its warning. */
  children?: ReactNode;
}

function describeSize(sizeBytes: number): string {
  const size = formatBytes(sizeBytes);
  return sizeBytes < 1_000_000 ? size : `About ${size}`;
}

/** The sheet's content before a first download, an update or a retry. */
export function DownloadOffer({ trip, status, children }: DownloadOfferProps) {
  const { state, failure, region } = status;
  const { sizeBytes, coverage } = useDownloadEstimate(trip);
  const freeBytes = useFreeBytes();
  const isOnline = useIsOnline();
  const hasEarlierMaps = region !== null && failure !== "missing_data";
  const isLowOnStorage = freeBytes !== null && freeBytes - sizeBytes < LOW_STORAGE_BYTES;

  return (
    <>
      {failure && (
        <Notice
          tone="danger"
          title="The download didn't finish"
          message={
            DOWNLOAD_FAILURE_MESSAGES[failure] +
            (hasEarlierMaps ? " Your earlier maps still work." : "")
          }
        />
      )}
      {state === "stale" && (
        <Notice
          tone="warning"
          title="The route has changed"
          message="New roads may have no map. Your earlier maps keep working until this finishes."
        />
      )}
      <GradientCard
        icon="cloud-download"
        overline={region ? "Estimated extra space" : "Estimated size"}
        title={describeSize(sizeBytes)}
        message={isOnline ? "Best on Wi-Fi" : "Starts when you have signal"}
      />
      {isLowOnStorage && (
        <Notice
          tone="warning"
          title="This phone is low on space"
          message={`${formatBytes(freeBytes)} is free. ${
            sizeBytes > freeBytes
              ? "This download may not fit."
              : `This download would leave less than ${formatBytes(LOW_STORAGE_BYTES)}.`
          }`}
        />
      )}
      {children}
      <DownloadContents coverage={coverage} />
    </>
  );
}

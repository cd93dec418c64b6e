import { formatDate } from "../../../domain/format/dates";
import { formatBytes } from "../../../domain/format/quantities";
import { getDeviceDate } from "../../../domain/schedule/calendar";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useCanDownload, useDownloadStatus } from "../../hooks/Downloads/useDownloadState";
import { GradientCard } from "../Common/GradientCard";
import { Notice } from "../Common/Notice";
import { Sheet } from "../Common/Sheet";
import { DownloadActions } from "./DownloadActions";
import { DownloadActivity } from "./DownloadActivity";
import { DownloadContents } from "./DownloadContents";
import { DownloadOffer } from "./DownloadOffer";
import { FreeLimitActions } from "./FreeLimitActions";

interface DownloadSheetProps {
  trip: Itinerary;
  onClose(): void;
}

/** Mount it to open it. */
export function DownloadSheet({ trip, onClose }: DownloadSheetProps) {
  const status = useDownloadStatus(trip.id);
  const isAllowed = useCanDownload(trip.id);
  const { state, region } = status;
  const hasRoute = trip.stops.length > 1;

  function renderContent() {
    if (state === "queued" || state === "downloading") return <DownloadActivity status={status} />;
    if (state === "ready" && region) {
      const date = formatDate(getDeviceDate(region.downloadedAt));
      return (
        <>
          <GradientCard
            tone="success"
            icon="cloud-done"
            title="Ready offline"
            message={`${formatBytes(region.sizeBytes)} · Downloaded ${date}`}
          />
          <DownloadContents coverage={region.coverage} />
        </>
      );
    }
    if (!hasRoute) return <Notice message="Add at least two stops to download this trip." />;
    return (
      <DownloadOffer trip={trip} status={status}>
        {!isAllowed && <FreeLimitActions tripId={trip.id} onLeave={onClose} />}
      </DownloadOffer>
    );
  }

  return (
    <Sheet
      visible
      testID="download-sheet"
      title="Download offline"
      subtitle={trip.title}
      onClose={onClose}
      footer={
        isAllowed && (
          <DownloadActions tripId={trip.id} status={status} hasRoute={hasRoute} onClose={onClose} />
        )
      }
    >
      {renderContent()}
    </Sheet>
  );
}

import { useState } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { useDownloadState } from "../../hooks/Downloads/useDownloadState";
import { Notice } from "../Common/Notice";
import { DownloadSheet } from "./DownloadSheet";

const TITLES = {
  stale: "Trip changed. Download it again",
  failed: "The download didn't finish. Try again",
};

interface DownloadNoticeProps {
  trip: Itinerary;
}

/** Offers a new download when the last one is stale or failed. */
export function DownloadNotice({ trip }: DownloadNoticeProps) {
  const state = useDownloadState(trip.id);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, tone } = DOWNLOAD_STATES[state];
  return (
    <>
      {(state === "stale" || state === "failed") && (
        <Notice tone={tone} icon={icon} title={TITLES[state]} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <DownloadSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}

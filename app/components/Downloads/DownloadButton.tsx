import { useState } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { useTheme } from "../../contexts/ThemeContext";
import { useDownloadState } from "../../hooks/Downloads/useDownloadState";
import { IconButton } from "../Common/IconButton";
import { DownloadSheet } from "./DownloadSheet";

interface DownloadButtonProps {
  trip: Itinerary;
}

/** Shows the download's state and opens its sheet. */
export function DownloadButton({ trip }: DownloadButtonProps) {
  const { colors } = useTheme();
  const state = useDownloadState(trip.id);
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon, tone } = DOWNLOAD_STATES[state];
  const { foreground, background } = colors.tones[state === "none" ? "primary" : tone];
  return (
    <>
      <IconButton
        icon={icon}
        label={state === "none" ? "Download offline" : `Download offline, ${label}`}
        color={foreground}
        style={{ backgroundColor: background }}
        disabled={state === "none" && trip.stops.length < 2}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DownloadSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}

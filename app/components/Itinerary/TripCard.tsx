import type { ReactNode } from "react";
import { formatDate } from "../../../domain/format/dates";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import { hasEstimatedLeg } from "../../../domain/itinerary/legs";
import type { LandscapeKind } from "../../../domain/schemas/curatedRoute";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { DOWNLOAD_STATES } from "../../constants/downloads";
import { useDownloadState } from "../../hooks/Downloads/useDownloadState";
import { PictureCard, type PicturePill } from "../Common/PictureCard";

interface TripCardProps {
  trip: Itinerary;
  extraPill?: PicturePill;
  accessory?: ReactNode;
  onPress(): void;
}

const TROPICS_LAT = -20;
const SOUTHERN_COAST_LAT = -34;

function listLandscapes(lat: number): LandscapeKind[] {
  if (lat > TROPICS_LAT) return ["savannah", "gorge"];
  return lat > SOUTHERN_COAST_LAT ? ["ranges", "dunes", "plain"] : ["coast", "forest"];
}

/** Suits the latitude of the middle stop. The id picks among those, so that trips differ. */
function selectLandscape({ id, stops }: Itinerary): LandscapeKind {
  const landscapes = listLandscapes(stops[stops.length >> 1]?.lat ?? TROPICS_LAT);
  return landscapes[id.charCodeAt(0) % landscapes.length];
}

function describeEnds({ stops }: Itinerary): string {
  if (stops.length === 0) return "No stops yet";
  const first = stops[0].label;
  const last = stops[stops.length - 1].label;
  if (stops.length === 1) return `From ${first}`;
  return first === last ? `A loop from ${first}` : `${first} to ${last}`;
}

function listPills(trip: Itinerary): PicturePill[] {
  const { stops, totalKm, startDate } = trip;
  const pills: PicturePill[] = [];
  if (stops.length > 1) {
    const prefix = hasEstimatedLeg(trip) ? "About " : "";
    pills.push({ label: prefix + formatKm(totalKm) }, { label: formatCount(stops.length, "stop") });
  }
  if (startDate) pills.push({ label: formatDate(startDate), icon: "calendar-outline" });
  return pills;
}

export function TripCard({ trip, extraPill, accessory, onPress }: TripCardProps) {
  const downloadState = useDownloadState(trip.id);
  const badge = DOWNLOAD_STATES[downloadState];
  return (
    <PictureCard
      landscape={selectLandscape(trip)}
      title={trip.title}
      subtitle={describeEnds(trip)}
      pills={listPills(trip).concat(extraPill ?? [])}
      badge={downloadState === "none" ? { ...badge, tone: undefined } : badge}
      line={trip.geometry}
      accessory={accessory}
      onPress={onPress}
    />
  );
}

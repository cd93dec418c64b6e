import type { ReactNode } from "react";
import { formatDate } from "../../../domain/format/dates";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import { landscapeSchema, type LandscapeKind } from "../../../domain/schemas/curatedRoute";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { PictureCard, type PicturePill } from "../Common/PictureCard";

interface TripCardProps {
  trip: Itinerary;
  extraPill?: PicturePill;
  accessory?: ReactNode;
  onPress(): void;
}

/** Depends on the id alone, so that a trip keeps its picture. */
function selectLandscape(tripId: string): LandscapeKind {
  const checksum = [...tripId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return landscapeSchema.options[checksum % landscapeSchema.options.length];
}

function describeEnds({ stops }: Itinerary): string {
  if (stops.length === 0) return "No stops yet";
  const first = stops[0].label;
  const last = stops[stops.length - 1].label;
  if (stops.length === 1) return `From ${first}`;
  return first === last ? `A loop from ${first}` : `${first} to ${last}`;
}

function listPills({ stops, totalKm, startDate }: Itinerary): PicturePill[] {
  const pills: PicturePill[] = [];
  if (stops.length > 1) {
    const prefix = stops.some((stop) => stop.leg?.isEstimate) ? "About " : "";
    pills.push({ label: prefix + formatKm(totalKm) }, { label: formatCount(stops.length, "stop") });
  }
  if (startDate) pills.push({ label: formatDate(startDate), icon: "calendar-outline" });
  return pills;
}

export function TripCard({ trip, extraPill, accessory, onPress }: TripCardProps) {
  return (
    <PictureCard
      landscape={selectLandscape(trip.id)}
      title={trip.title}
      subtitle={describeEnds(trip)}
      pills={listPills(trip).concat(extraPill ?? [])}
      line={trip.geometry}
      accessory={accessory}
      onPress={onPress}
    />
  );
}

import { memo } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useBackupStatus } from "../../hooks/Itinerary/useBackupStatus";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { PicturePill } from "../Common/PictureCard";
import { TripCard } from "./TripCard";
import { TripMenu } from "./TripMenu";

const NOT_BACKED_UP_PILL: PicturePill = {
  label: "Not backed up",
  icon: "cloud-offline",
  tone: "warning",
};

interface OwnTripCardProps {
  trip: Itinerary;
}

export const OwnTripCard = memo(function OwnTripCard({ trip }: OwnTripCardProps) {
  const navigation = useAppNavigation();
  const backupStatus = useBackupStatus(trip.id);
  const isRefused = backupStatus === "over_limit" || backupStatus === "rejected";
  return (
    <TripCard
      trip={trip}
      extraPill={isRefused ? NOT_BACKED_UP_PILL : undefined}
      accessory={<TripMenu trip={trip} variant="floating" />}
      onPress={() => navigation.navigate("ItineraryEditor", { tripId: trip.id })}
    />
  );
});

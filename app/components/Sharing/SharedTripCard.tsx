import { formatCount } from "../../../domain/format/quantities";
import type { KeptTrip } from "../../hooks/Sharing/useKeptTrips";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { PicturePill } from "../Common/PictureCard";
import { TripCard } from "../Itinerary/TripCard";
import { SharedTripMenu } from "./SharedTripMenu";

interface SharedTripCardProps {
  keptTrip: KeptTrip;
}

function selectPill({ subscription, changes }: KeptTrip): PicturePill | undefined {
  if (subscription.isRevoked) return { label: "No longer shared", icon: "unlink", tone: "warning" };
  if (changes.length === 0) return undefined;
  return { label: formatCount(changes.length, "change"), icon: "sync", tone: "info" };
}

export function SharedTripCard({ keptTrip }: SharedTripCardProps) {
  const navigation = useAppNavigation();
  return (
    <TripCard
      trip={keptTrip.trip}
      extraPill={selectPill(keptTrip)}
      accessory={<SharedTripMenu keptTrip={keptTrip} variant="floating" />}
      onPress={() => navigation.navigate("SharedTrip", { token: keptTrip.subscription.token })}
    />
  );
}

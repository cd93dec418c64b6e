import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useAccount } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { runRequest } from "../../services/runRequest";
import { EmptyState } from "../Common/EmptyState";
import { Notice } from "../Common/Notice";
import { PictureCardSkeletons } from "../Common/PictureCardSkeletons";

/** The pull continues after this; only the skeleton ends. */
const SKELETON_TIMEOUT_MS = 8_000;

interface TripsEmptyStateProps {
  onNewTrip(): void;
  onImport(): void;
}

/** On a new phone, "no trips" is not known until the server has answered once. */
export function TripsEmptyState({ onNewTrip, onImport }: TripsEmptyStateProps) {
  const { accountId, itineraries } = useAccount();
  const hasPulled = useStore(itineraries.store, (state) => state.hasPulled);
  const isOnline = useIsOnline();
  const isUnconfirmed = accountId !== null && !hasPulled;
  const firstPull = useQuery({
    queryKey: ["firstItineraryPull"],
    queryFn: () => runRequest(itineraries.pull, SKELETON_TIMEOUT_MS),
    enabled: isUnconfirmed && isOnline,
    retry: false,
  });

  if (isUnconfirmed && firstPull.isFetching) {
    return <PictureCardSkeletons label="Loading your trips" />;
  }
  return (
    <>
      {isUnconfirmed && (
        <Notice
          icon="cloud-offline"
          message="Trips saved on another phone will appear once we can reach your account."
          action={isOnline ? { label: "Try again", onPress: firstPull.refetch } : undefined}
        />
      )}
      <EmptyState
        title="No trips yet – start one"
        message="Drop a few pins on the map, or copy a track from Explore."
        action={{ label: "New trip", icon: "add", onPress: onNewTrip }}
        secondaryAction={{ label: "Import GPX", onPress: onImport }}
      />
    </>
  );
}

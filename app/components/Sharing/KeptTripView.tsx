import type { KeptTrip } from "../../hooks/Sharing/useKeptTrips";
import { useTripCheck } from "../../hooks/TripCheck/useTripCheck";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Screen } from "../Common/Screen";
import { DownloadButton } from "../Downloads/DownloadButton";
import { DownloadNotice } from "../Downloads/DownloadNotice";
import { CarNavigationButton } from "../Follow/CarNavigationButton";
import { EditorFooter } from "../Itinerary/EditorFooter";
import { TripCheckRow } from "../TripCheck/TripCheckRow";
import { ChangesNotice } from "./ChangesNotice";
import { SharedPlan } from "./SharedPlan";
import { SharedTripHeader } from "./SharedTripHeader";
import { SharedTripMenu } from "./SharedTripMenu";
import { StaleCopyNotice } from "./StaleCopyNotice";

interface KeptTripViewProps {
  keptTrip: KeptTrip;
  isReachable: boolean;
  onRetry(): void;
}

export function KeptTripView({ keptTrip, isReachable, onRetry }: KeptTripViewProps) {
  const navigation = useAppNavigation();
  const { trip, subscription } = keptTrip;
  const checkState = useTripCheck(trip);
  return (
    <Screen
      testID="shared-trip"
      header={
        <SharedTripHeader
          trip={trip}
          right={<SharedTripMenu keptTrip={keptTrip} onLeft={navigation.goBack} />}
        />
      }
      footer={
        <EditorFooter trip={trip}>
          <DownloadButton trip={trip} />
        </EditorFooter>
      }
    >
      <SharedPlan trip={trip} check={checkState.check}>
        <StaleCopyNotice subscription={subscription} isReachable={isReachable} onRetry={onRetry} />
        <ChangesNotice keptTrip={keptTrip} />
        {trip.stops.length > 1 && <CarNavigationButton trip={trip} />}
        <DownloadNotice trip={trip} />
        <TripCheckRow trip={trip} state={checkState} />
      </SharedPlan>
    </Screen>
  );
}

import { formatDate } from "../../../domain/format/dates";
import { formatCount } from "../../../domain/format/quantities";
import { reverseItinerary } from "../../../domain/itinerary/reverseItinerary";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useGpxExportAction } from "../../hooks/Gpx/useGpxExportAction";
import { useTripEditor } from "../../hooks/Itinerary/useTripEditor";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { SheetAction } from "../Common/ActionSheet";
import { Header } from "../Common/Header";
import { DownloadSubtitle } from "../Downloads/DownloadSubtitle";
import { ShareButton } from "../Sharing/ShareButton";
import { TripMenu } from "./TripMenu";

interface EditorHeaderProps {
  trip: Itinerary;
}

export function EditorHeader({ trip }: EditorHeaderProps) {
  const navigation = useAppNavigation();
  const editTrip = useTripEditor();
  const exportAction = useGpxExportAction(trip);

  const routeActions: SheetAction[] = [
    {
      label: "Reverse the trip",
      icon: "swap-vertical",
      onPress: () => editTrip(trip.id, reverseItinerary),
    },
    exportAction,
  ];

  return (
    <Header
      title={trip.title}
      subtitle={
        <DownloadSubtitle
          tripId={trip.id}
          prefix={
            trip.startDate ? formatDate(trip.startDate) : formatCount(trip.stops.length, "stop")
          }
        />
      }
      onBack={navigation.goBack}
      right={
        <>
          <ShareButton trip={trip} />
          <TripMenu
            trip={trip}
            extraActions={trip.stops.length > 1 ? routeActions : []}
            onDeleted={navigation.popToTop}
          />
        </>
      }
    />
  );
}

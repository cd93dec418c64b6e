import { useMemo, useRef, useState } from "react";
import { describeStops, type StopDescription } from "../../../domain/itinerary/describeSchedule";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useSchedule } from "../../hooks/Itinerary/useSchedule";
import { useStopActions } from "../../hooks/Itinerary/useStopActions";
import { useAlongTheWay } from "../../hooks/Search/useAlongTheWay";
import { useTripCheck } from "../../hooks/TripCheck/useTripCheck";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { IconButton } from "../Common/IconButton";
import { Screen } from "../Common/Screen";
import { DownloadButton } from "../Downloads/DownloadButton";
import { AddStopPrompt } from "./AddStopPrompt";
import { EditorFooter } from "./EditorFooter";
import { EditorHeader } from "./EditorHeader";
import { EditorLeg } from "./EditorLeg";
import { EditorMap } from "./EditorMap";
import { EditorTools } from "./EditorTools";
import { PlanDaysButton } from "./PlanDaysButton";
import { PlanDaysSheet } from "./PlanDaysSheet";
import { StopList, type StopListHandle } from "./StopList";
import { StopRow } from "./StopRow";
import { StopSheet } from "./StopSheet";

interface ItineraryEditorProps {
  trip: Itinerary;
}

export function ItineraryEditor({ trip }: ItineraryEditorProps) {
  const navigation = useAppNavigation();
  const schedule = useSchedule(trip);
  const actions = useStopActions(trip.id);
  const alongTheWay = useAlongTheWay(trip);
  const checkState = useTripCheck(trip);
  const rows = useMemo(() => describeStops(trip.stops, schedule), [trip.stops, schedule]);
  const stopList = useRef<StopListHandle>(null);
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const [isPlanningDays, setIsPlanningDays] = useState(false);
  const openStop = trip.stops.find((stop) => stop.id === openStopId);
  const openSearch = () => navigation.navigate("StopSearch", { tripId: trip.id });

  function renderRow(row: StopDescription) {
    const legIndex = row.stop.order - 1;
    return (
      <StopRow
        {...row}
        actions={actions}
        dayAction={
          row.stop.order === 0 && <PlanDaysButton onPress={() => setIsPlanningDays(true)} />
        }
        legRow={
          row.stop.leg && (
            <EditorLeg
              leg={row.stop.leg}
              guide={row.stop.guide}
              vehicleClass={trip.vehicleClass}
              tags={checkState.check?.tagsByStopId.get(row.stop.id)}
              tripId={trip.id}
              fromStopId={trip.stops[legIndex]?.id}
              toStopId={row.stop.id}
              counts={alongTheWay.legCounts[legIndex]}
            />
          )
        }
        onPress={setOpenStopId}
      />
    );
  }

  return (
    <Screen
      testID="itinerary-editor"
      header={<EditorHeader trip={trip} />}
      footer={
        <EditorFooter trip={trip}>
          <IconButton icon="add" label="Add a stop" variant="tinted" onPress={openSearch} />
          <DownloadButton trip={trip} />
        </EditorFooter>
      }
    >
      <EditorMap
        trip={trip}
        places={alongTheWay.places}
        onPlacePress={alongTheWay.openPlace}
        onStopPress={setOpenStopId}
      />
      <StopList
        ref={stopList}
        rows={rows}
        actions={actions}
        renderRow={renderRow}
        header={<EditorTools trip={trip} checkState={checkState} />}
        footer={<AddStopPrompt stopCount={trip.stops.length} onPress={openSearch} />}
      />
      <PlanDaysSheet
        visible={isPlanningDays}
        trip={trip}
        schedule={schedule}
        onJumpToStop={(stopIndex) => stopList.current?.scrollToStop(stopIndex)}
        onClose={() => setIsPlanningDays(false)}
      />
      {openStop && (
        <StopSheet
          stop={openStop}
          stopCount={trip.stops.length}
          actions={actions}
          onClose={() => setOpenStopId(null)}
        />
      )}
    </Screen>
  );
}

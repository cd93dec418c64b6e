import { useMemo } from "react";
import { findInsertionIndex, findMatchingStop } from "../../domain/itinerary/findInsertionIndex";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { AddToTripFooter } from "../components/PlaceDetail/AddToTripFooter";
import { NearbyServices } from "../components/PlaceDetail/NearbyServices";
import { PlaceCautions } from "../components/PlaceDetail/PlaceCautions";
import { PlaceFacilities } from "../components/PlaceDetail/PlaceFacilities";
import { PlaceFacts } from "../components/PlaceDetail/PlaceFacts";
import { PlaceMap } from "../components/PlaceDetail/PlaceMap";
import { PlaceNotes } from "../components/PlaceDetail/PlaceNotes";
import { PlaceSource } from "../components/PlaceDetail/PlaceSource";
import { describeResult } from "../components/Search/describeResult";
import { createStopDraft } from "../hooks/Search/useStopAddition";
import { useTargetTrip } from "../hooks/Search/useTargetTrip";
import type { RootScreenProps } from "../navigation/routes";

export function PlaceDetailScreen({ navigation, route }: RootScreenProps<"PlaceDetail">) {
  const { result, tripId, range } = route.params;
  const trip = useTargetTrip(tripId);
  const draft = useMemo(() => createStopDraft(result), [result]);
  const stopIndex = trip && findMatchingStop(trip, draft, range)?.order;
  const insertionIndex = useMemo(
    () => (trip ? findInsertionIndex(trip, draft, range) : 0),
    [trip, draft, range],
  );

  return (
    <Screen
      scroll
      testID="place-detail"
      header={
        <Header title={result.name} subtitle={describeResult(result)} onBack={navigation.goBack} />
      }
      footer={
        <AddToTripFooter
          result={result}
          trip={trip}
          range={range}
          insertionIndex={insertionIndex}
          isInTrip={stopIndex !== undefined}
        />
      }
    >
      <PlaceMap result={result} trip={trip} stopNumber={(stopIndex ?? insertionIndex) + 1} />
      <PlaceCautions result={result} />
      <PlaceFacts result={result} trip={trip} range={range} />
      {result.type === "place" && <PlaceFacilities place={result} />}
      <PlaceNotes result={result} />
      <NearbyServices result={result} tripId={tripId} />
      <PlaceSource result={result} />
    </Screen>
  );
}

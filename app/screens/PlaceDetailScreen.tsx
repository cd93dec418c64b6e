import { useMemo } from "react";
import { findInsertionIndex, findStopIndexesAt } from "../../domain/itinerary/findInsertionIndex";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { AddToTripFooter } from "../components/PlaceDetail/AddToTripFooter";
import { PlaceCautions } from "../components/PlaceDetail/PlaceCautions";
import { PlaceFacilities } from "../components/PlaceDetail/PlaceFacilities";
import { PlaceFacts } from "../components/PlaceDetail/PlaceFacts";
import { PlaceMap } from "../components/PlaceDetail/PlaceMap";
import { PlaceNotes } from "../components/PlaceDetail/PlaceNotes";
import { PlaceSource } from "../components/PlaceDetail/PlaceSource";
import { describeResult } from "../components/Search/describeResult";
import { useTargetTrip } from "../hooks/Search/useTargetTrip";
import type { RootScreenProps } from "../navigation/routes";

export function PlaceDetailScreen({ navigation, route }: RootScreenProps<"PlaceDetail">) {
  const { result, tripId } = route.params;
  const trip = useTargetTrip(tripId);
  const stopIndex = trip && findStopIndexesAt(trip, result).at(0);
  const legIndex = stopIndex === undefined ? route.params.legIndex : undefined;
  const insertionIndex = useMemo(
    () => (trip ? findInsertionIndex(trip, result, legIndex) : 0),
    [trip, result, legIndex],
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
          legIndex={legIndex}
          insertionIndex={insertionIndex}
          isInTrip={stopIndex !== undefined}
        />
      }
    >
      <PlaceMap result={result} trip={trip} stopNumber={(stopIndex ?? insertionIndex) + 1} />
      <PlaceCautions result={result} />
      <PlaceFacts result={result} trip={trip} legIndex={route.params.legIndex} />
      {result.type === "place" && <PlaceFacilities place={result} />}
      <PlaceNotes result={result} />
      <PlaceSource result={result} />
    </Screen>
  );
}

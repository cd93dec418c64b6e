import { useState } from "react";

import type { Itinerary } from "../../../domain/schemas/itinerary";
import { describeVehicle } from "../../../domain/vehicle/describeVehicle";
import { useFixes } from "../../hooks/TripCheck/useFixes";
import { useTripCheck } from "../../hooks/TripCheck/useTripCheck";
import { useVehicle } from "../../hooks/Vehicle/useVehicle";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Button } from "../Common/Button";
import { ErrorState } from "../Common/ErrorState";
import { Header } from "../Common/Header";
import { IconButton } from "../Common/IconButton";
import { runAfterModalDismissal } from "../Common/runAfterModalDismissal";
import { Screen } from "../Common/Screen";
import { DownloadSheet } from "../Downloads/DownloadSheet";
import { CheckResults } from "./CheckResults";
import { PlanSheet } from "./PlanSheet";
import { RowSkeletons } from "./RowSkeletons";
import { TripDatesSheet } from "./TripDatesSheet";

interface TripCheckContentProps {
  /** Has at least two stops. */
  trip: Itinerary;
}

export function TripCheckContent({ trip }: TripCheckContentProps) {
  const navigation = useAppNavigation();
  const vehicle = useVehicle();
  const { check, hasFailed, retryCheck } = useTripCheck(trip);
  const [overlay, setOverlay] = useState<"plan" | "dates" | "download" | null>(null);
  const applyFix = useFixes(trip, setOverlay);

  function replacePlanWithDates() {
    setOverlay(null);
    runAfterModalDismissal(() => setOverlay("dates"));
  }

  return (
    <Screen
      scroll
      header={
        <Header
          title="Trip check"
          subtitle={vehicle ? `${trip.title} · ${describeVehicle(vehicle)}` : trip.title}
          onBack={navigation.goBack}
          right={
            <IconButton
              icon="car-outline"
              label="Your vehicle"
              onPress={() => navigation.navigate("Vehicle")}
            />
          }
        />
      }
      footer={
        <Button
          label="Tell someone your plan"
          icon="paper-plane-outline"
          onPress={() => setOverlay("plan")}
        />
      }
    >
      {check && <CheckResults trip={trip} check={check} onFix={applyFix} />}
      {!check && !hasFailed && <RowSkeletons label="Checking the trip" />}
      {hasFailed && (
        <ErrorState
          title="Couldn't check this trip"
          message="Until it runs, work out your fuel and water yourself."
          onRetry={retryCheck}
        />
      )}
      <PlanSheet
        trip={trip}
        visible={overlay === "plan"}
        onEditDates={replacePlanWithDates}
        onClose={() => setOverlay(null)}
      />
      {overlay === "dates" && <TripDatesSheet trip={trip} onClose={() => setOverlay(null)} />}
      {overlay === "download" && <DownloadSheet trip={trip} onClose={() => setOverlay(null)} />}
    </Screen>
  );
}

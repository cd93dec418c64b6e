import { useEffect } from "react";
import {
  describeQuantity,
  type QuantityCategory,
} from "../../../domain/checklist/describeQuantity";
import { hasItemCapacity, setQuantity } from "../../../domain/checklist/editChecklist";
import type { Checklist } from "../../../domain/schemas/checklist";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useChecklistEditor } from "../../hooks/Checklist/useChecklistEditor";
import { useTripCheck } from "../../hooks/TripCheck/useTripCheck";
import { useVehicle } from "../../hooks/Vehicle/useVehicle";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

interface QuantityNoticeProps {
  checklist: Checklist;
  category: QuantityCategory;
  trip: Itinerary;
}

/** Adds the trip check's quantity to a new checklist, and reports when it is missing or changed. */
export function QuantityNotice({ checklist, category, trip }: QuantityNoticeProps) {
  const navigation = useAppNavigation();
  const editChecklist = useChecklistEditor(checklist.id);
  const vehicle = useVehicle();
  const { check, hasFailed } = useTripCheck(trip);
  const quantityText = check && describeQuantity(category, { trip, check, vehicle });
  const isFirstQuantity = checklist.quantityText === null && hasItemCapacity(checklist);

  useEffect(() => {
    if (!quantityText || !isFirstQuantity) return;
    void editChecklist((current) => setQuantity(current, quantityText));
  }, [quantityText, isFirstQuantity, editChecklist]);

  const isChecking = !check && !hasFailed && trip.stops.length > 1;
  if (isChecking) return null;
  if (!quantityText) {
    return (
      <Notice
        tone="warning"
        title={`The trip check can't work out your ${category} yet`}
        message="See what it needs."
        onPress={() => navigation.navigate("TripCheck", { tripId: trip.id })}
      />
    );
  }
  if (isFirstQuantity || quantityText === checklist.quantityText) return null;
  return (
    <Notice
      tone="warning"
      title="The trip check has a new figure"
      message={quantityText}
      action={{
        label: "Update checklist",
        icon: "refresh",
        onPress: () => editChecklist((current) => setQuantity(current, quantityText)),
      }}
    />
  );
}

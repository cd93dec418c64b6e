import { setVehicleClass } from "../../../domain/itinerary/editItinerary";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useTripEditor } from "../../hooks/Itinerary/useTripEditor";
import { TripDetailsSheet } from "./TripDetailsSheet";

interface EditTripSheetProps {
  trip: Itinerary;
  onClose(): void;
}

export function EditTripSheet({ trip, onClose }: EditTripSheetProps) {
  const editTrip = useTripEditor();
  return (
    <TripDetailsSheet
      title="Name and vehicle"
      submitLabel="Save"
      initialValues={{ title: trip.title, vehicleClass: trip.vehicleClass }}
      onSubmit={({ title, vehicleClass }) =>
        editTrip(trip.id, (current) => setVehicleClass({ ...current, title }, vehicleClass))
      }
      onClose={onClose}
    />
  );
}

import { insertStop, setVehicleClass } from "../../../domain/itinerary/editItinerary";
import { createPlaceStop } from "../../../domain/schedule/addNights";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { Place } from "../../../domain/schemas/place";
import type { Fix } from "../../../domain/tripCheck/findings";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useExternalLink } from "../Common/useExternalLink";
import { useSaveAttempt } from "../Common/useSaveAttempt";
import { useTripEditor } from "../Itinerary/useTripEditor";
import { useVehicle } from "../Vehicle/useVehicle";

/** Changes nothing when the stop is there already, as after a double tap. */
function insertPlace(trip: Itinerary, place: Place, beforeStopId: string): Itinerary {
  const index = trip.stops.findIndex((stop) => stop.id === beforeStopId);
  if (index < 1 || trip.stops[index - 1].placeId === place.id) return trip;
  return insertStop(trip, createPlaceStop(place), index);
}

/** Returns a function that carries out a fix that the trip check offers. */
export function useFixes(
  trip: Itinerary,
  openSheet: (sheet: "dates" | "download") => void,
): (fix: Fix) => void {
  const navigation = useAppNavigation();
  const { saveVehicle } = useAccount().vehicle;
  const vehicle = useVehicle();
  const editTrip = useTripEditor();
  const attemptSave = useSaveAttempt();
  const { openUrl, callPhone } = useExternalLink();
  const { showToast } = useToast();

  async function editAndConfirm(message: string, edit: (current: Itinerary) => Itinerary) {
    if (await editTrip(trip.id, edit)) showToast({ message });
  }

  async function setExtraFuel(extraLitres: number) {
    if (!vehicle) return;
    if (!(await attemptSave(saveVehicle({ ...vehicle, extraLitres })))) return;
    showToast({
      message: `Your vehicle now carries ${extraLitres} L extra.`,
      action: { label: "Undo", onPress: () => void attemptSave(saveVehicle(vehicle)) },
    });
  }

  return (fix) => {
    switch (fix.kind) {
      case "add_stop":
        return editAndConfirm(`Added ${fix.place.name}.`, (current) =>
          insertPlace(current, fix.place, fix.beforeStopId),
        );
      case "set_departure_time":
        return editAndConfirm("Departure time changed.", (current) => ({
          ...current,
          departureTime: fix.departureTime,
        }));
      case "set_vehicle_class":
        return editAndConfirm("Finding sealed roads where there are any.", (current) =>
          setVehicleClass(current, fix.vehicleClass),
        );
      case "set_extra_fuel":
        return setExtraFuel(fix.extraLitres);
      case "edit_vehicle":
        return navigation.navigate("Vehicle");
      case "edit_dates":
        return openSheet("dates");
      case "split_days":
        return navigation.navigate("SplitDays", { tripId: trip.id });
      case "download":
        return openSheet("download");
      case "open_link":
        return openUrl(fix.url);
      case "call":
        return callPhone(fix.phone);
    }
  };
}

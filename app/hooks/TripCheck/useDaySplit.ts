import { useMutation } from "@tanstack/react-query";
import { useDeferredValue, useMemo, useState } from "react";

import { formatCount } from "../../../domain/format/quantities";
import { addNights } from "../../../domain/schedule/addNights";
import { splitIntoDays, type SplitOptions } from "../../../domain/schedule/splitIntoDays";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useToast } from "../../contexts/ToastContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useRoadGraph } from "../Catalog/useRoadGraph";
import { useTripEditor } from "../Itinerary/useTripEditor";

export function useDaySplit(trip: Itinerary, initialOptions: SplitOptions) {
  const navigation = useAppNavigation();
  const editTrip = useTripEditor();
  const { showToast } = useToast();
  const placeIndex = usePlaceIndex();
  const roadGraph = useRoadGraph();
  const [options, setOptions] = useState(initialOptions);
  // Null at first, so that the screen appears before a long trip is split.
  const appliedOptions = useDeferredValue<SplitOptions | null>(options, null);
  const days = useMemo(
    () =>
      placeIndex && appliedOptions && splitIntoDays(trip, placeIndex, roadGraph, appliedOptions),
    [trip, placeIndex, roadGraph, appliedOptions],
  );
  const nights = days?.flatMap((day) => day.night ?? []) ?? [];

  const acceptance = useMutation({
    async mutationFn() {
      let isCurrent = false;
      const isSaved = await editTrip(trip.id, (current) => {
        // The proposal's leg indexes hold only for the line that it was made from.
        isCurrent = current.geometryVersion === trip.geometryVersion;
        return isCurrent ? addNights(current, nights) : current;
      });
      if (!isSaved) return;
      if (!isCurrent)
        return showToast({ message: "The trip just changed. Look over the new days." });
      showToast({ message: `Added ${formatCount(nights.length, "night")}.` });
      navigation.goBack();
    },
  });

  return {
    options,
    setOptions,
    /** Null while the places are missing or the first proposal is being made. */
    days,
    nightCount: nights.length,
    isBusy: acceptance.isPending || appliedOptions !== options,
    acceptNights: () => acceptance.mutate(),
  };
}

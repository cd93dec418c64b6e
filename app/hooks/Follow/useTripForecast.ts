import { useEffect } from "react";
import { useStore } from "zustand";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import type { TripForecast } from "../../controllers/weather/createWeatherController";
import { useIsOnline } from "../Common/useIsOnline";

const LOADING: TripForecast = { status: "loading", forecast: null };

/** Refreshes the forecast on mount, after an edit, and when the connection changes. */
export function useTripForecast(trip: Itinerary, firstStopIndex: number) {
  const { weather } = useAccount();
  const isOnline = useIsOnline();
  useEffect(
    () => void weather.refreshForecast(trip, firstStopIndex),
    [weather, trip, firstStopIndex, isOnline],
  );
  return {
    ...useStore(weather.store, (state) => state[trip.id] ?? LOADING),
    retryForecast: () => void weather.refreshForecast(trip, firstStopIndex),
  };
}

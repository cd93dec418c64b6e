import { createStore } from "zustand/vanilla";
import { MS_PER_DAY, MS_PER_HOUR } from "../../../domain/schedule/calendar";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { cachedForecastSchema, type CachedForecast } from "../../../domain/schemas/weather";
import {
  findDailyWeather,
  listForecastPoints,
  listTripDays,
  type TripDay,
} from "../../../domain/weather/tripForecast";
import { BackendError } from "../../services/runRequest";
import type { WeatherProvider } from "../../services/WeatherProvider";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";

const FRESH_DURATION_MS = MS_PER_HOUR;
/** A forecast of this age covers no remaining day. */
const EXPIRY_DURATION_MS = 10 * MS_PER_DAY;

/** The outcome of the latest refresh. A cached forecast can accompany any of them. */
export type ForecastStatus =
  "loading" | "ready" | "offline" | "failed" | "sign_in_required" | "not_configured";

export interface TripForecast {
  status: ForecastStatus;
  forecast: CachedForecast | null;
}

interface WeatherDependencies {
  weather: WeatherProvider;
  storage: Storage;
  isOnline(): boolean;
  reportError(error: unknown): void;
}

function isFresh(forecast: CachedForecast, tripDays: readonly TripDay[], now: number): boolean {
  const ageMs = now - forecast.fetchedAt;
  const coversTrip = tripDays.every((day) => findDailyWeather(forecast, day));
  return ageMs >= 0 && ageMs < FRESH_DURATION_MS && coversTrip;
}

/** The forecast of each trip, kept on the phone for use offline. */
export function createWeatherController(dependencies: WeatherDependencies) {
  const { weather, storage, isOnline, reportError } = dependencies;
  const records = storage.openRecords("forecasts", cachedForecastSchema);
  const store = createStore<Record<string, TripForecast | undefined>>(() => ({}));
  const runExclusive = createMutex();

  /** Also removes every expired forecast, including those of deleted trips. */
  async function loadForecast(tripId: string, now: number): Promise<CachedForecast | null> {
    const { records: forecastByTripId } = await records.loadAll();
    for (const [id, { fetchedAt }] of forecastByTripId) {
      if (now - fetchedAt < EXPIRY_DURATION_MS) continue;
      await records.remove(id);
      forecastByTripId.delete(id);
    }
    return forecastByTripId.get(tripId) ?? null;
  }

  async function updateForecast(trip: Itinerary, firstStopIndex: number) {
    const now = Date.now();
    let forecast = store.getState()[trip.id]?.forecast ?? null;
    const setStatus = (status: ForecastStatus) =>
      store.setState({ [trip.id]: { status, forecast } });
    try {
      const tripDays = listTripDays(trip, firstStopIndex, now);
      forecast ??= await loadForecast(trip.id, now);
      if (forecast && isFresh(forecast, tripDays, now)) return setStatus("ready");
      if (!isOnline()) return setStatus("offline");

      setStatus("loading");
      const fetched = await weather.getForecast(listForecastPoints(tripDays));
      if (!fetched) return setStatus("not_configured");
      forecast = { ...fetched, fetchedAt: now };
      await records.save(trip.id, forecast);
      setStatus("ready");
    } catch (error) {
      const isBackendError = error instanceof BackendError;
      if (!isBackendError) reportError(error);
      setStatus(isBackendError && error.code === "unauthenticated" ? "sign_in_required" : "failed");
    }
  }

  return {
    store,
    /** Reads the cache, then fetches unless it is fresh. `trip` needs a stop. Never rejects. */
    refreshForecast: (trip: Itinerary, firstStopIndex = 0) =>
      runExclusive(() => updateForecast(trip, firstStopIndex)),
  };
}

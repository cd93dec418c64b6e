import type { LatLng } from "../../domain/schemas/common";
import { getForecastContract, type Forecast } from "../../domain/schemas/weather";
import type { Backend } from "./Backend";

export interface WeatherProvider {
  /** Resolves to null when no forecast source is configured. Rejects when the request fails. */
  getForecast(points: LatLng[]): Promise<Forecast | null>;
}

export function createBackendWeatherProvider(backend: Backend): WeatherProvider {
  return {
    async getForecast(points) {
      const { forecast } = await backend.call(getForecastContract, { points });
      return forecast;
    },
  };
}

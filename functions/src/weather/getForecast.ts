import { getForecastContract } from "../../../domain/schemas/weather";
import { defineCallable } from "../common/defineCallable";
import { findSetting } from "../common/readSetting";
import { fetchForecast } from "./fetchForecast";

/** `FORECAST_URL` is the full address of the endpoint, with any API key. It has no default. */
export const getForecast = defineCallable(getForecastContract, async ({ points }) => {
  const forecastUrl = findSetting("FORECAST_URL");
  return { forecast: forecastUrl ? await fetchForecast(forecastUrl, points) : null };
});

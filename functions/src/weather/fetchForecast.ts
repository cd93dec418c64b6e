import { HttpsError } from "firebase-functions/https";
import { z } from "zod";
import { calendarDateSchema, type LatLng } from "../../../domain/schemas/common";
import type { DailyWeather, Forecast, WeatherCondition } from "../../../domain/schemas/weather";

const DEFAULT_TIMEOUT_MS = 8_000;
const FORECAST_DAY_COUNT = 10;
/** About 1 km, which is finer than a forecast grid and does not disclose a camp. */
const COORDINATE_DECIMAL_COUNT = 2;
const ATTRIBUTION = { text: "Weather data by Open-Meteo.com", url: "https://open-meteo.com/" };

/** WMO weather interpretation codes. */
const CODES_BY_CONDITION: [WeatherCondition, number[]][] = [
  ["clear", [0, 1]],
  ["partly_cloudy", [2]],
  ["cloudy", [3]],
  ["fog", [45, 48]],
  ["showers", [51, 53, 55, 56, 57, 80, 81]],
  ["rain", [61, 63, 65, 66, 67, 82]],
  ["snow", [71, 73, 75, 77, 85, 86]],
  ["storm", [95, 96, 99]],
];

/** A missing series or element becomes null, never zero. */
const seriesSchema = z.array(z.number().nullable().catch(null)).catch([]);
const dailySchema = z.object({
  time: z.array(calendarDateSchema),
  weather_code: seriesSchema,
  temperature_2m_min: seriesSchema,
  temperature_2m_max: seriesSchema,
  precipitation_sum: seriesSchema,
  wind_speed_10m_max: seriesSchema,
});
const DAILY_VARIABLES = Object.keys(dailySchema.shape).filter((name) => name !== "time");

function toDailyWeather(daily: z.infer<typeof dailySchema>): DailyWeather[] {
  return daily.time.map((date, index) => {
    const code = daily.weather_code[index] ?? NaN;
    return {
      date,
      condition: CODES_BY_CONDITION.find(([, codes]) => codes.includes(code))?.[0] ?? null,
      minTemperatureC: daily.temperature_2m_min[index] ?? null,
      maxTemperatureC: daily.temperature_2m_max[index] ?? null,
      rainMm: daily.precipitation_sum[index] ?? null,
      maxWindKmh: daily.wind_speed_10m_max[index] ?? null,
    };
  });
}

function buildRequestUrl(forecastUrl: string, points: readonly LatLng[]): URL {
  const joinCoordinates = (key: keyof LatLng) =>
    points.map((point) => point[key].toFixed(COORDINATE_DECIMAL_COUNT)).join(",");
  const url = new URL(forecastUrl);
  url.searchParams.set("latitude", joinCoordinates("lat"));
  url.searchParams.set("longitude", joinCoordinates("lng"));
  url.searchParams.set("daily", DAILY_VARIABLES.join(","));
  url.searchParams.set("timezone", "auto");
  url.searchParams.set("forecast_days", String(FORECAST_DAY_COUNT));
  return url;
}

/** The error messages omit `url`, which can contain an API key. */
async function fetchJson(url: URL, timeoutMs: number): Promise<unknown> {
  const signal = AbortSignal.timeout(timeoutMs);
  let response: Response;
  try {
    response = await fetch(url, { signal });
    if (response.ok) return await response.json();
  } catch {
    throw signal.aborted
      ? new HttpsError("deadline-exceeded", `The forecast source exceeded timeoutMs=${timeoutMs}.`)
      : new HttpsError("unavailable", "The forecast source is unreachable or returned no JSON.");
  }
  throw new HttpsError("unavailable", `The forecast source returned status=${response.status}.`);
}

/** Reads the daily forecast of `points` from `forecastUrl`, in the Open-Meteo response format. */
export async function fetchForecast(
  forecastUrl: string,
  points: readonly LatLng[],
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Forecast> {
  const body = await fetchJson(buildRequestUrl(forecastUrl, points), timeoutMs);
  // The body is an object for one point and an array for several.
  const { data: locations } = z
    .array(z.object({ daily: dailySchema }))
    .length(points.length)
    .safeParse([body].flat());
  if (!locations) {
    const message = `The forecast source did not return daily.time for ${points.length} points.`;
    throw new HttpsError("unavailable", message);
  }
  return {
    locations: points.map(({ lat, lng }, index) => ({
      lat,
      lng,
      days: toDailyWeather(locations[index].daily),
    })),
    attribution: ATTRIBUTION,
  };
}

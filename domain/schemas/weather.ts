import { z } from "zod";
import { MAX_FORECAST_POINT_COUNT } from "../limits";
import { calendarDateSchema, latLngSchema, timestampSchema } from "./common";
import { defineContract } from "./contract";

export const weatherConditionSchema = z.enum([
  "clear",
  "partly_cloudy",
  "cloudy",
  "fog",
  "showers",
  "rain",
  "snow",
  "storm",
]);
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

/** One local calendar day. A null field is missing from the source. */
export const dailyWeatherSchema = z.object({
  date: calendarDateSchema,
  condition: weatherConditionSchema.nullable(),
  minTemperatureC: z.number().nullable(),
  maxTemperatureC: z.number().nullable(),
  rainMm: z.number().nullable(),
  maxWindKmh: z.number().nullable(),
});
export type DailyWeather = z.infer<typeof dailyWeatherSchema>;

export const forecastSchema = z.object({
  /** One entry for each requested point, in order. */
  locations: z.array(latLngSchema.extend({ days: z.array(dailyWeatherSchema) })),
  attribution: z.object({ text: z.string(), url: z.url().nullable() }),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** `fetchedAt` is read from the clock of the phone, which also computes the age. */
export const cachedForecastSchema = forecastSchema.extend({ fetchedAt: timestampSchema });
export type CachedForecast = z.infer<typeof cachedForecastSchema>;

export const getForecastContract = defineContract(
  "getForecast",
  z.object({ points: z.array(latLngSchema).min(1).max(MAX_FORECAST_POINT_COUNT) }),
  // Null when the operator has set no forecast address.
  z.object({ forecast: forecastSchema.nullable() }),
);

import { addDays, format } from "date-fns";
import { BackendError } from "../../app/services/runRequest";
import type { WeatherProvider } from "../../app/services/WeatherProvider";
import type { DailyWeather, WeatherCondition } from "../../domain/schemas/weather";

type FakeWeatherMode = "available" | "not_configured" | "failing";

interface FakeWeather extends WeatherProvider {
  setMode(mode: FakeWeatherMode): void;
}

const DAY_COUNT = 12;
const DAY_PATTERNS: { condition: WeatherCondition; rainMm: number; temperatureOffsetC: number }[] =
  [
    { condition: "clear", rainMm: 0, temperatureOffsetC: 0 },
    { condition: "clear", rainMm: 0, temperatureOffsetC: 1 },
    { condition: "partly_cloudy", rainMm: 0, temperatureOffsetC: 3 },
    { condition: "storm", rainMm: 14, temperatureOffsetC: -2 },
    { condition: "showers", rainMm: 2, temperatureOffsetC: -4 },
  ];

/** Starts yesterday, so that the days include the current date in every time zone. */
function createDays(lat: number): DailyWeather[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const { condition, rainMm, temperatureOffsetC } = DAY_PATTERNS[index % DAY_PATTERNS.length];
    const maxTemperatureC = Math.round(42 + lat * 0.7) + temperatureOffsetC;
    return {
      date: format(addDays(Date.now(), index - 1), "yyyy-MM-dd"),
      condition,
      minTemperatureC: maxTemperatureC - 15,
      maxTemperatureC,
      rainMm,
      maxWindKmh: 15 + rainMm * 2,
    };
  });
}

export function createFakeWeather(): FakeWeather {
  let mode: FakeWeatherMode = "available";
  return {
    async getForecast(points) {
      if (mode === "failing") throw new BackendError("unavailable");
      if (mode === "not_configured") return null;
      return {
        locations: points.map(({ lat, lng }) => ({ lat, lng, days: createDays(lat) })),
        attribution: { text: "Sample weather, not a real forecast", url: null },
      };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}

import type { WeatherCondition } from "../../../domain/schemas/weather";
import type { TextTone } from "../Common/AppText";
import type { IconName } from "../Common/Icon";

interface ConditionStyle {
  label: string;
  icon: IconName;
  tone: TextTone;
}

export const WEATHER_CONDITIONS: Record<WeatherCondition | "unknown", ConditionStyle> = {
  clear: { label: "Sunny", icon: "sunny", tone: "primary" },
  partly_cloudy: { label: "Partly cloudy", icon: "partly-sunny", tone: "primary" },
  cloudy: { label: "Cloudy", icon: "cloudy", tone: "muted" },
  fog: { label: "Fog", icon: "weather-fog", tone: "muted" },
  showers: { label: "Showers", icon: "rainy-outline", tone: "info" },
  rain: { label: "Rain", icon: "rainy", tone: "info" },
  snow: { label: "Snow", icon: "snow", tone: "info" },
  storm: { label: "Storms", icon: "thunderstorm", tone: "info" },
  unknown: { label: "No forecast", icon: "help-circle-outline", tone: "muted" },
};

/** "24°", or a dash when the temperature is unknown. */
export function formatTemperature(temperatureC: number | null | undefined): string {
  return typeof temperatureC === "number" ? `${Math.round(temperatureC)}°` : "–";
}

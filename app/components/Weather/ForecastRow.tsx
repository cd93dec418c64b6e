import { StyleSheet, View } from "react-native";
import { formatDate } from "../../../domain/format/dates";
import type { DailyWeather } from "../../../domain/schemas/weather";
import type { TripDay } from "../../../domain/weather/tripForecast";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { formatTemperature, WEATHER_CONDITIONS } from "./weatherConditions";

const MIN_LISTED_RAIN_MM = 1;
const MIN_LISTED_WIND_KMH = 40;

function describeWeather(weather: DailyWeather | null): string {
  if (!weather) return WEATHER_CONDITIONS.unknown.label;
  const { condition, rainMm, maxWindKmh } = weather;
  return [
    condition && WEATHER_CONDITIONS[condition].label,
    rainMm !== null && rainMm >= MIN_LISTED_RAIN_MM && `${Math.round(rainMm)} mm`,
    maxWindKmh !== null &&
      maxWindKmh >= MIN_LISTED_WIND_KMH &&
      `wind ${Math.round(maxWindKmh)} km/h`,
  ]
    .filter(Boolean)
    .join(", ");
}

interface ForecastRowProps {
  day: TripDay;
  isToday: boolean;
  weather: DailyWeather | null;
}

export function ForecastRow({ day, isToday, weather }: ForecastRowProps) {
  const { icon, tone } = WEATHER_CONDITIONS[weather?.condition ?? "unknown"];
  const [weekday] = formatDate(day.date).split(" ");
  const details = [isToday ? "Today" : weekday, describeWeather(weather)];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={24} tone={tone} />
      <View style={styles.text}>
        <AppText variant="labelStrong">{day.stop.label}</AppText>
        <AppText variant="caption" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <AppText tone="muted" tabular>
        {formatTemperature(weather?.minTemperatureC)}
      </AppText>
      <AppText variant="bodyStrong" tabular align="right" style={styles.maximum}>
        {formatTemperature(weather?.maxTemperatureC)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  maximum: { minWidth: 28 },
});

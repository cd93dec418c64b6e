import { StyleSheet, View } from "react-native";
import { computeSunTimesAt } from "../../../domain/follow/summary";
import { formatTime } from "../../../domain/format/dates";
import { findDailyWeather, type TripDay } from "../../../domain/weather/tripForecast";
import { SPACING } from "../../constants/layout";
import type {
  ForecastStatus,
  TripForecast,
} from "../../controllers/weather/createWeatherController";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Skeleton } from "../Common/Skeleton";
import { StatRow } from "../Common/StatRow";
import { ForecastRow } from "./ForecastRow";

const STATUS_MESSAGES: Partial<Record<ForecastStatus, string>> = {
  offline: "No signal. The forecast will update when you are back in range.",
  failed: "Couldn't get the latest forecast.",
  sign_in_required: "Sign in to get the forecast along your trip.",
  not_configured: "No forecast is available.",
};

interface ForecastDetailsProps extends TripForecast {
  /** The first is today at the stop that the traveller leaves from. */
  days: TripDay[];
  now: number;
  onRetry: () => void;
}

export function ForecastDetails({ status, forecast, days, now, onRetry }: ForecastDetailsProps) {
  const { openUrl } = useExternalLink();
  const [{ stop, date: today }] = days;
  const sun = computeSunTimesAt(stop, now);
  const attributionUrl = forecast?.attribution.url;
  return (
    <View style={styles.details}>
      {STATUS_MESSAGES[status] && (
        <AppText variant="label" tone="muted">
          {STATUS_MESSAGES[status]}
        </AppText>
      )}
      {status === "failed" && (
        <Button label="Try again" variant="tinted" size="large" onPress={onRetry} />
      )}
      {status === "loading" && !forecast && <Skeleton height={96} />}
      {forecast &&
        days.map((day) => (
          <ForecastRow
            key={`${day.date}/${day.stop.id}`}
            day={day}
            isToday={day.date === today}
            weather={findDailyWeather(forecast, day)}
          />
        ))}
      {sun && (
        <StatRow
          stats={[
            { label: `Sunrise, ${stop.label}`, value: formatTime(sun.sunriseAt, stop.timeZone) },
            { label: "Sunset", value: formatTime(sun.sunsetAt, stop.timeZone) },
          ]}
        />
      )}
      {forecast && (
        <AppText
          variant="caption"
          tone="muted"
          accessibilityRole={attributionUrl ? "link" : undefined}
          onPress={attributionUrl ? () => openUrl(attributionUrl) : undefined}
          style={attributionUrl ? styles.link : undefined}
        >
          {forecast.attribution.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  link: { textDecorationLine: "underline", paddingVertical: 14, marginVertical: -SPACING.md },
});

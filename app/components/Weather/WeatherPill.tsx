import { useMemo, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, LinearTransition } from "react-native-reanimated";
import { formatAge } from "../../../domain/format/dates";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { findDailyWeather, listTripDays } from "../../../domain/weather/tripForecast";
import {
  DURATION_MS,
  PRESSED_OPACITY,
  SHADOWS,
  SPACING,
  TOUCH_TARGET,
} from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useNow } from "../../hooks/Common/useNow";
import { useTripForecast } from "../../hooks/Follow/useTripForecast";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { ForecastDetails } from "./ForecastDetails";
import { formatTemperature, WEATHER_CONDITIONS } from "./weatherConditions";

const MAX_EXPANDED_WIDTH = 400;

interface WeatherPillProps {
  trip: Itinerary;
  /** The stop that the traveller leaves from. */
  firstStopIndex: number;
}

/** Today's maximum temperature. It expands, within its parent, to the days ahead along the trip. */
export function WeatherPill({ trip, firstStopIndex }: WeatherPillProps) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { status, forecast, retryForecast } = useTripForecast(trip, firstStopIndex);
  const now = useNow();
  const days = useMemo(() => listTripDays(trip, firstStopIndex, now), [trip, firstStopIndex, now]);
  const today = forecast && findDailyWeather(forecast, days[0]);
  const condition = today?.condition && WEATHER_CONDITIONS[today.condition];
  const summary = today ? formatTemperature(today.maxTemperatureC) : "Weather";

  return (
    <Animated.View
      testID="weather-pill"
      layout={LinearTransition.duration(DURATION_MS.transition)}
      style={[
        styles.pill,
        { backgroundColor: colors.raised, borderColor: colors.border },
        isExpanded && styles.expanded,
      ]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={today ? `Weather, ${summary} today` : "Weather"}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        {isExpanded ? (
          <View style={styles.titles}>
            <AppText variant="heading">Weather along the trip</AppText>
            {forecast && (
              <AppText variant="caption" tone="muted">
                Updated {formatAge(now - forecast.fetchedAt)}
              </AppText>
            )}
          </View>
        ) : (
          <>
            <Icon
              name={condition?.icon ?? "weather-sunset"}
              size={24}
              tone={condition?.tone ?? "primary"}
            />
            <AppText variant="bodyStrong">{summary}</AppText>
          </>
        )}
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} tone="muted" />
      </Pressable>
      {isExpanded && (
        <Animated.View entering={FadeIn} style={styles.body}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <ForecastDetails
              status={status}
              forecast={forecast}
              days={days}
              now={now}
              onRetry={retryForecast}
            />
          </ScrollView>
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-end",
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: TOUCH_TARGET.driving / 2,
    ...SHADOWS.floating,
  },
  expanded: { width: "100%", maxWidth: MAX_EXPANDED_WIDTH, paddingVertical: SPACING.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.driving,
    paddingHorizontal: SPACING.xl,
  },
  pressed: { opacity: PRESSED_OPACITY },
  titles: { flex: 1 },
  body: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

import { computeDistanceKm } from "../geo/sphere";
import { buildSchedule } from "../schedule/buildSchedule";
import { addCalendarDays } from "../schedule/calendar";
import { getZonedDate } from "../schedule/zonedTime";
import type { LatLng } from "../schemas/common";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import type { DailyWeather, Forecast } from "../schemas/weather";

const MAX_DAY_COUNT = 7;
/** A shorter trip also lists the days after it, at its last stop. */
const MIN_DAY_COUNT = 3;
/** The forecast for a point further than this from a stop does not apply to that stop. */
const MAX_FORECAST_OFFSET_KM = 30;

export interface TripDay {
  date: string;
  stop: ItineraryStop;
}

/**
 * The stop `firstStopIndex` today, then the stop at which each of the coming days ends. The trip
 * leaves on its start date if that is among those days, and otherwise today.
 */
export function listTripDays(trip: Itinerary, firstStopIndex: number, now: number): TripDay[] {
  const [firstStop, ...laterStops] = trip.stops.slice(firstStopIndex);
  const today = getZonedDate(now, firstStop.timeZone);
  const dates = Array.from({ length: MAX_DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  const leavesAsPlanned = firstStopIndex === 0 && dates.some((date) => date === trip.startDate);
  const stops = [leavesAsPlanned ? firstStop : { ...firstStop, nights: 0 }, ...laterStops];
  const startDate = leavesAsPlanned ? trip.startDate : null;
  const { days, endDate } = buildSchedule({ ...trip, stops, startDate }, today);

  const tripDays: TripDay[] = [{ date: today, stop: firstStop }];
  dates.forEach((date, index) => {
    const stopIndex = days.filter((day) => day.date <= date).pop()?.toStopIndex ?? 0;
    const isRepeatOfToday = index === 0 && stopIndex === 0;
    const isListed = date <= endDate || index < MIN_DAY_COUNT;
    if (isListed && !isRepeatOfToday) tripDays.push({ date, stop: stops[stopIndex] });
  });
  return tripDays;
}

export function listForecastPoints(tripDays: readonly TripDay[]): LatLng[] {
  const pointByStopId = new Map(
    tripDays.map(({ stop }) => [stop.id, { lat: stop.lat, lng: stop.lng }]),
  );
  return [...pointByStopId.values()];
}

/** Null when `forecast` does not cover the stop or the date, as after an edit or days offline. */
export function findDailyWeather(forecast: Forecast, { date, stop }: TripDay): DailyWeather | null {
  const [nearest] = forecast.locations
    .filter((location) => computeDistanceKm(location, stop) <= MAX_FORECAST_OFFSET_KM)
    .sort((first, second) => computeDistanceKm(first, stop) - computeDistanceKm(second, stop));
  return nearest?.days.find((day) => day.date === date) ?? null;
}

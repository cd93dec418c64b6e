import { MONTH_NAMES } from "../format/dates";
import { getRoadKm } from "../itinerary/describeLeg";
import { sumBy } from "../numbers";
import { surfaceSchema, type Surface } from "../schemas/common";
import type { CuratedRoute } from "../schemas/curatedRoute";

const MONTH_COUNT = 12;

/** "April to October", "March to May, September", "all year". In `months`, 1 is January. */
export function formatMonthRanges(months: readonly number[]): string {
  const monthIndexes = new Set(months.map((month) => month - 1));
  if (monthIndexes.size === MONTH_COUNT) return "all year";
  const hasMonth = (index: number) => monthIndexes.has((index + MONTH_COUNT) % MONTH_COUNT);
  return MONTH_NAMES.flatMap((name, startIndex) => {
    if (!hasMonth(startIndex) || hasMonth(startIndex - 1)) return [];
    let endIndex = startIndex;
    while (hasMonth(endIndex + 1)) endIndex++;
    return endIndex === startIndex ? name : `${name} to ${MONTH_NAMES[endIndex % MONTH_COUNT]}`;
  }).join(", ");
}

/** "Marree to Marla", or "Loop from Hobart". */
export function formatRouteEnds({ startLabel, endLabel }: CuratedRoute): string {
  return startLabel === endLabel ? `Loop from ${startLabel}` : `${startLabel} to ${endLabel}`;
}

/** The road surfaces with at least 1 km, longest first. Off-road distance is not a road. */
export function sumSurfaceKms({ segments }: CuratedRoute): { surface: Surface; km: number }[] {
  return surfaceSchema.options
    .map((surface) => ({
      surface,
      km: sumBy(segments, ({ leg }) => getRoadKm(leg, surface)),
    }))
    .filter(({ km }) => km >= 1)
    .sort((first, second) => second.km - first.km);
}

/** The widest interval between the route's fuel stops and ends. */
export function locateLongestFuelGap({ fuelStopKms, distanceKm, longestFuelGapKm }: CuratedRoute) {
  const intervals = [...fuelStopKms, distanceKm].map((endKm, index) => ({
    startKm: fuelStopKms[index - 1] ?? 0,
    endKm,
  }));
  const widestInterval = intervals.reduce((widest, interval) =>
    interval.endKm - interval.startKm > widest.endKm - widest.startKm ? interval : widest,
  );
  return { ...widestInterval, distanceKm: longestFuelGapKm };
}

import { formatAge, formatDateWithYear } from "../format/dates";
import { formatKm } from "../format/quantities";
import { computeSafeRangeKm, SURFACE_FACTORS } from "../fuel/consumption";
import type { FuelGap } from "../fuel/fuelGaps";
import type { FuelStop } from "../fuel/fuelStops";
import { getOutletName } from "../fuel/outlets";
import { MAX_FUEL_LITRES } from "../limits";
import { countCalendarDays, getDeviceDate, MS_PER_DAY } from "../schedule/calendar";
import type { CatalogManifest } from "../schemas/catalog";
import type { Itinerary } from "../schemas/itinerary";
import type { Vehicle } from "../schemas/vehicle";
import type { Fix } from "./findings";

/** "Yuendumu to Billiluna is 585 km." */
export function describeGap({ stops }: Itinerary, { from, to, distanceKm }: FuelGap): string {
  const fromName = from ? getOutletName(from.place) : stops[0].label;
  const toName = to ? getOutletName(to.place) : stops[stops.length - 1].label;
  const ends = fromName === toName ? `${fromName} and back` : `${fromName} to ${toName}`;
  return `${ends} is ${formatKm(distanceKm)}.`;
}

/** "Your safe range on that road is 490 km." */
export function describeRange(vehicle: Vehicle, gap: FuelGap): string {
  const surfaceFactor =
    gap.distanceKm > 0 ? gap.sealedEquivalentKm / gap.distanceKm : SURFACE_FACTORS.sealed;
  const rangeKm = formatKm(computeSafeRangeKm(vehicle, surfaceFactor));
  return `Your safe range ${vehicle.isTowing ? "towing " : ""}on that road is ${rangeKm}.`;
}

/** Empty when the profile cannot hold that much. */
export function createAddFuelFixes(vehicle: Vehicle, litres: number): Fix[] {
  const extraLitres = vehicle.extraLitres + litres;
  if (litres === 0 || extraLitres > MAX_FUEL_LITRES) return [];
  return [{ kind: "set_extra_fuel", label: `I'll carry ${litres} L more`, extraLitres }];
}

export function createAddStopFix({ stops }: Itinerary, { place, legIndex }: FuelStop): Fix {
  const label = `Add a stop at ${getOutletName(place)}`;
  return { kind: "add_stop", label, place, beforeStopId: stops[legIndex + 1].id };
}

/** The gaps on real roads, the one that uses the most fuel first. */
export function rankGaps(gaps: readonly FuelGap[]): FuelGap[] {
  return gaps
    .filter((gap) => !gap.isEstimate)
    .sort((a, b) => b.sealedEquivalentKm - a.sealedEquivalentKm);
}

/** Without a `dataDate`, the time of publication gives only the least that the age can be. */
export function describeFuelDataAge(
  { dataDate, publishedAt }: Pick<CatalogManifest, "dataDate" | "publishedAt">,
  today: string,
): string {
  const date = dataDate ?? getDeviceDate(publishedAt);
  const dayCount = countCalendarDays(date, today);
  const age = dayCount > 0 ? `, ${formatAge(dayCount * MS_PER_DAY)}` : "";
  const origin = dataDate
    ? `is from ${formatDateWithYear(date)}${age}`
    : `was published on ${formatDateWithYear(date)}${age}, and may be years older`;
  return `Fuel data ${origin}. Outlets close, so ring ahead.`;
}

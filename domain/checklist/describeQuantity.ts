import { formatInteger } from "../format/quantities";
import { computeRequiredLitres, computeShortfallLitres } from "../fuel/consumption";
import { hasEstimatedLeg } from "../itinerary/legs";
import type { Itinerary } from "../schemas/itinerary";
import type { Vehicle } from "../schemas/vehicle";
import type { TripCheck } from "../tripCheck/checkTrip";
import { describeGap } from "../tripCheck/describeFuel";

export type QuantityCategory = "water" | "fuel";

interface CheckedTrip {
  trip: Itinerary;
  check: TripCheck;
  vehicle: Vehicle | null;
}

function describeWater({ check }: CheckedTrip): string | null {
  const finding = check.findings.find(({ topic }) => topic === "water");
  if (!finding || finding.severity === "unknown") return null;
  return `${finding.title} (${finding.message})`;
}

function describeFuel({ trip, check: { worstGap }, vehicle }: CheckedTrip): string | null {
  if (!vehicle || !worstGap || hasEstimatedLeg(trip)) return null;
  const litres = Math.ceil(computeRequiredLitres(vehicle, worstGap.sealedEquivalentKm));
  const shortfallLitres = computeShortfallLitres(vehicle, worstGap.sealedEquivalentKm);
  const shortfall =
    shortfallLitres > 0 ? `, ${formatInteger(shortfallLitres)} L more than you carry` : "";
  return `Fuel: ${formatInteger(litres)} L with a reserve${shortfall}. ${describeGap(trip, worstGap)}`;
}

/** The checklist item for the trip check's quantity. Null when the check lacks the data. */
export function describeQuantity(category: QuantityCategory, checkedTrip: CheckedTrip) {
  return category === "water" ? describeWater(checkedTrip) : describeFuel(checkedTrip);
}

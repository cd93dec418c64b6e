import { formatDirection } from "../format/compass";
import { formatKm } from "../format/quantities";
import { computeBearing, computeDistanceKm } from "../geo/sphere";
import type { Progress, WarningKind } from "../schemas/followSession";
import type { ItineraryStop } from "../schemas/itinerary";
import { getNextStopIndex, isHeadingWrongWay } from "./progress";
import type { CrossingWarning, FuelWarning, RouteWarning } from "./routeWarnings";

/** Within this distance of a pump, the traveller is at it. */
const AT_FUEL_KM = 0.5;
const AT_CROSSING_KM = 0.1;

export interface FollowAlert {
  kind: WarningKind | "off_route" | "wrong_way" | "arrived";
  title: string;
  message: string;
}

function describeGap({ gap, name }: FuelWarning): string {
  if (!gap) return `The distance to the next fuel${name ? ` after ${name}` : ""} is unknown.`;
  const lead = name ? `After ${name} it is` : "It is";
  if (name && name === gap.nextFuelName) {
    return `${lead} ${formatKm(gap.distanceKm)} until you're back there.`;
  }
  const destination = gap.nextFuelName ?? "the end of the trip, with no fuel";
  return `${lead} ${formatKm(gap.distanceKm)} to ${destination}.`;
}

function describeFuelWarning(warning: FuelWarning, aheadKm: number): FollowAlert {
  const { kind } = warning;
  const gapText = describeGap(warning);
  if (warning.name === null) {
    return { kind, title: "No known fuel at the start", message: `${gapText} Check your range.` };
  }
  if (aheadKm < -AT_FUEL_KM) {
    return { kind, title: `Last fuel was ${formatKm(-aheadKm)} back`, message: gapText };
  }
  const title = aheadKm > AT_FUEL_KM ? `Last fuel in ${formatKm(aheadKm)}` : "Last fuel here";
  return { kind, title, message: `${gapText} Fill everything.` };
}

function describeCrossingWarning(warning: CrossingWarning, aheadKm: number): FollowAlert {
  const { kind, segmentEndLabel, fordCount, km, endKm } = warning;
  if (segmentEndLabel !== null) {
    const message = `On the way to ${segmentEndLabel}. Check the depth before you drive in.`;
    return { kind, title: "River crossing ahead", message };
  }
  const subject = fordCount > 1 ? "River crossings" : "River crossing";
  const extent =
    fordCount > 1 && endKm - km >= 1 ? `${fordCount} over ${formatKm(endKm - km)}. ` : "";
  return {
    kind,
    title: aheadKm > AT_CROSSING_KM ? `${subject} in ${formatKm(aheadKm)}` : `${subject} here`,
    message: `${extent}Slow down, and check the depth before you drive in.`,
  };
}

/** `currentKm` is the position of the traveller on the line. */
export function describeWarning(warning: RouteWarning, currentKm: number): FollowAlert {
  return warning.kind === "last_fuel"
    ? describeFuelWarning(warning, warning.km - currentKm)
    : describeCrossingWarning(warning, warning.km - currentKm);
}

/** Null while the traveller drives along the route. */
export function describeDeviation(
  stops: readonly ItineraryStop[],
  progress: Progress,
): FollowAlert | null {
  const { fix, rejoinPoint } = progress;
  if (fix && rejoinPoint) {
    const distance = formatKm(computeDistanceKm(fix, rejoinPoint));
    const direction = formatDirection(computeBearing(fix, rejoinPoint));
    const message = `The route is ${distance} ${direction} of you, in a straight line.`;
    return { kind: "off_route", title: "Off the route", message };
  }
  if (!isHeadingWrongWay(progress)) return null;
  return {
    kind: "wrong_way",
    title: `Heading away from ${stops[getNextStopIndex(progress)].label}`,
    message: "No fuel or river warnings until you turn around or skip the stop.",
  };
}

export function describeArrival(stops: readonly ItineraryStop[]): FollowAlert {
  const message = `${stops[stops.length - 1].label} is the end of this trip.`;
  return { kind: "arrived", title: "You have arrived", message };
}

/** Speech engines differ on whether they expand "km". */
export function toSpeech({ title, message }: FollowAlert): string {
  return `${title}. ${message}`
    .replace(/(^1|\s1) km\b/g, "$1 kilometre")
    .replace(/(\d) km\b/g, "$1 kilometres");
}

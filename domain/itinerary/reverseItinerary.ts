import { decodePolyline, encodePolyline } from "../geo/polyline";
import type { Itinerary } from "../schemas/itinerary";
import type { LegPath } from "../schemas/leg";
import { reverseGuide } from "./guides";
import { assembleLegs, indexKnownLegs, rebuildIfNeeded } from "./legs";

function reversePath({ polyline, spans }: LegPath): LegPath {
  const points = decodePolyline(polyline).reverse();
  const reversedSpans = spans.map((span, index) => ({
    ...span,
    endIndex: points.length - 1 - (spans[index - 1]?.endIndex ?? 0),
  }));
  return { polyline: encodePolyline(points), spans: reversedSpans.reverse() };
}

/** The road graph is undirected, so the reversed legs are exact and need no signal. */
export function reverseItinerary(itinerary: Itinerary): Itinerary {
  const source = rebuildIfNeeded(itinerary);
  const stops = source.stops.map((stop, index) => {
    const departingGuide = source.stops[index + 1]?.guide;
    return { ...stop, guide: departingGuide ? reverseGuide(departingGuide) : null };
  });
  const routedLegs = (source.geometry ?? []).flatMap((path, index) => {
    const leg = source.stops[index + 1]?.leg;
    return leg ? [{ leg, path: reversePath(path) }] : [];
  });
  stops.reverse();
  return assembleLegs(source, stops, indexKnownLegs(stops, routedLegs.reverse()));
}

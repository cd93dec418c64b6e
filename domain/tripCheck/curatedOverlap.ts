import { areBoundsOverlapping } from "../geo/bounds";
import { getLegLine, type LegLine } from "../geo/legLine";
import { findLegPasses } from "../geo/lineIndex";
import { isEstimatedLeg } from "../geo/lineScale";
import { memoizeByLeg } from "../geo/memoizeByLeg";
import { buildTripLine, getPointAtKm, type TripLine } from "../geo/tripLine";
import type { Grading, LatLng } from "../schemas/common";
import type { CuratedRoute, RouteSegment } from "../schemas/curatedRoute";

/** A curated segment that a trip drives on. */
export interface SegmentUse {
  route: CuratedRoute;
  segment: RouteSegment;
  legIndexes: number[];
}

const SAMPLE_SPACING_KM = 5;
const SAME_ROAD_KM = 0.3;
/** Two samples are 5 km of shared road, which a crossroads cannot produce. */
const MIN_SAMPLE_COUNT = 2;

/** An unsealed segment is sampled off the bitumen, which it shares with trips that bypass it. */
const sampleSegment = memoizeByLeg((segmentLine: LegLine, grading: Grading): LatLng[] => {
  const line = buildTripLine([segmentLine.path]);
  const unsealedSpans = line.spans.filter(({ kind }) => kind !== "sealed" && kind !== "off_road");
  const count = Math.max(MIN_SAMPLE_COUNT, Math.round(line.lengthKm / SAMPLE_SPACING_KM));
  const kms = Array.from({ length: count }, (_, index) => ((index + 0.5) / count) * line.lengthKm);
  const unsealedKms = kms.filter((km) =>
    unsealedSpans.some((span) => km >= span.startKm && km <= span.endKm),
  );
  const isUnsealed = grading !== "sealed" && unsealedKms.length >= MIN_SAMPLE_COUNT;
  return (isUnsealed ? unsealedKms : kms).map((km) => getPointAtKm(line, km));
});

export const findLegOverlaps = memoizeByLeg((leg: LegLine, routes: readonly CuratedRoute[]) => {
  if (isEstimatedLeg(leg)) return [];
  return routes.flatMap((route) =>
    route.segments.flatMap((segment) => {
      const segmentLine = getLegLine(segment.path);
      if (!areBoundsOverlapping(leg.bounds, segmentLine.bounds)) return [];
      const sharedSamples = sampleSegment(segmentLine, segment.grading).filter(
        (sample) => findLegPasses(leg, sample, SAME_ROAD_KM).length > 0,
      );
      return sharedSamples.length > 0 ? [{ route, segment, sharedSamples }] : [];
    }),
  );
});

/** The segments of `routes` that `line` follows in either direction, copied from them or not. */
export function findSegmentUses(line: TripLine, routes: readonly CuratedRoute[]): SegmentUse[] {
  const useBySegment = new Map<RouteSegment, SegmentUse & { samples: Set<LatLng> }>();
  line.legs.forEach((leg, legIndex) => {
    for (const { route, segment, sharedSamples } of findLegOverlaps(leg, routes)) {
      const use = useBySegment.get(segment) ?? {
        route,
        segment,
        legIndexes: [],
        samples: new Set(),
      };
      use.legIndexes.push(legIndex);
      sharedSamples.forEach((sample) => use.samples.add(sample));
      useBySegment.set(segment, use);
    }
  });
  return [...useBySegment.values()].filter((use) => use.samples.size >= MIN_SAMPLE_COUNT);
}

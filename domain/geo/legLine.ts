import { memoizeByIdentity } from "../memoizeByIdentity";
import type { LegPath, Span } from "../schemas/leg";
import { computeBounds, type Bounds } from "./bounds";
import { decodePolyline } from "./polyline";
import { computeHaversineKm } from "./sphere";

/** A decoded leg. `kms` is the driving distance from its start; it is constant on a ferry. */
export interface LegLine {
  path: LegPath;
  lats: Float64Array;
  lngs: Float64Array;
  kms: Float64Array;
  lengthKm: number;
  bounds: Bounds;
}

/** An edit keeps the `LegPath` objects of unchanged legs, so only changed legs are decoded. */
export const getLegLine = memoizeByIdentity(decodeLegLine);

/** The km that `span` adds to the line. A ferry is not driven. */
export function getDrivingKm({ kind, km }: Span): number {
  return kind === "ferry" ? 0 : km;
}

function decodeLegLine(path: LegPath): LegLine {
  const points = decodePolyline(path.polyline);
  const bounds = computeBounds(points);
  if (!bounds) throw new RangeError("path.polyline must contain at least one point");
  const lats = Float64Array.from(points, (point) => point.lat);
  const lngs = Float64Array.from(points, (point) => point.lng);
  const kms = new Float64Array(points.length);

  let startIndex = 0;
  for (const span of path.spans) {
    const endIndex = Math.min(span.endIndex, points.length - 1);
    let polylineKm = 0;
    for (let index = startIndex + 1; index <= endIndex; index++) {
      polylineKm += computeHaversineKm(lats[index - 1], lngs[index - 1], lats[index], lngs[index]);
      kms[index] = polylineKm;
    }
    const drivingKm = getDrivingKm(span);
    for (let index = startIndex + 1; index <= endIndex; index++) {
      kms[index] = kms[startIndex] + drivingKm * (polylineKm > 0 ? kms[index] / polylineKm : 1);
    }
    startIndex = endIndex;
  }
  return { path, lats, lngs, kms, lengthKm: kms[kms.length - 1], bounds };
}

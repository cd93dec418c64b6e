import type { LatLng } from "../schemas/common";
import type { Bounds } from "./bounds";
import type { LegLine } from "./legLine";
import { getSegmentTree, type SegmentNode } from "./segmentTree";
import { computeDistanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from "./sphere";
import type { TripLine } from "./tripLine";

/** A point of a leg. `offsetKm` is its great-circle distance from the queried point. */
export interface LegPass {
  km: number;
  offsetKm: number;
  point: LatLng;
}

/** A point of a trip's line. `km` is measured from the first stop. */
export interface LinePass extends LegPass {
  legIndex: number;
}

interface KmRange {
  fromKm?: number;
  toKm?: number;
}

/** A road may wind this many times the straight distance and still count as one pass. */
export const SAME_PASS_WINDING_FACTOR = 3;
export const SAME_PASS_MARGIN_KM = 0.1;
/** Covers the error of the planar distance against the great-circle distance, up to 100 km. */
const PLANAR_RADIUS_MARGIN = 1.01;

/** A branch-and-bound search of one leg, on the plane that is tangent at `lat`, `lng`. */
interface NearestQuery extends LatLng {
  kmPerLngDegree: number;
  /** The range of the leg to search, in km from its start. */
  fromKm: number;
  toKm: number;
  /** Points that belong to one of these passes are skipped. */
  excludedPasses: LegPass[];
  /** The planar distance of `best`, and the search radius until there is one. */
  boundKm: number;
  best: { km: number; point: LatLng } | null;
}

function createQuery({ lat, lng }: LatLng, boundKm: number): NearestQuery {
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const excludedPasses: LegPass[] = [];
  return {
    lat,
    lng,
    kmPerLngDegree,
    fromKm: 0,
    toKm: Infinity,
    excludedPasses,
    boundKm,
    best: null,
  };
}

function computeBoxDistanceKm(box: Bounds, { lat, lng, kmPerLngDegree }: NearestQuery): number {
  const lngGap = lng < box.west ? box.west - lng : lng > box.east ? lng - box.east : 0;
  const latGap = lat < box.south ? box.south - lat : lat > box.north ? lat - box.north : 0;
  const x = lngGap * kmPerLngDegree;
  const y = latGap * KM_PER_DEGREE;
  return (x * x + y * y) ** 0.5;
}

/** Whether every point from `startKm` to `endKm`, at least `offsetKm` away, is in one pass. */
function isWithinPass(passes: LegPass[], startKm: number, endKm: number, offsetKm: number) {
  for (let index = 0; index < passes.length; index++) {
    const pass = passes[index];
    const reachKm = SAME_PASS_WINDING_FACTOR * (pass.offsetKm + offsetKm) + SAME_PASS_MARGIN_KM;
    if (startKm >= pass.km - reachKm && endKm <= pass.km + reachKm) return true;
  }
  return false;
}

function searchLeaf({ lats, lngs, kms }: LegLine, leaf: SegmentNode, query: NearestQuery): void {
  const { lat, lng, kmPerLngDegree, fromKm, toKm } = query;
  // A leg with one point has one segment of zero length.
  const step = leaf.endIndex > leaf.startIndex ? 1 : 0;
  for (let start = leaf.startIndex; start + step <= leaf.endIndex; start++) {
    const end = start + step;
    const startKm = kms[start];
    const endKm = kms[end];
    if (endKm < fromKm || startKm > toKm) continue;
    const startX = (lngs[start] - lng) * kmPerLngDegree;
    const startY = (lats[start] - lat) * KM_PER_DEGREE;
    const deltaX = (lngs[end] - lng) * kmPerLngDegree - startX;
    const deltaY = (lats[end] - lat) * KM_PER_DEGREE - startY;
    const minFraction = startKm < fromKm ? (fromKm - startKm) / (endKm - startKm) : 0;
    const maxFraction = endKm > toKm ? (toKm - startKm) / (endKm - startKm) : 1;
    let fraction = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    if (fraction < minFraction) fraction = minFraction;
    else if (fraction > maxFraction) fraction = maxFraction;
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const offsetKm = (x * x + y * y) ** 0.5;
    if (offsetKm >= query.boundKm) continue;
    const km = startKm + (endKm - startKm) * fraction;
    if (isWithinPass(query.excludedPasses, km, km, offsetKm)) continue;
    query.boundKm = offsetKm;
    query.best = { km, point: { lat: lat + y / KM_PER_DEGREE, lng: lng + x / kmPerLngDegree } };
  }
}

function searchNode(leg: LegLine, node: SegmentNode, distanceKm: number, query: NearestQuery) {
  if (distanceKm >= query.boundKm) return;
  const startKm = leg.kms[node.startIndex];
  const endKm = leg.kms[node.endIndex];
  if (endKm < query.fromKm || startKm > query.toKm) return;
  if (isWithinPass(query.excludedPasses, startKm, endKm, distanceKm)) return;
  const { left, right } = node;
  if (!left || !right) return searchLeaf(leg, node, query);
  const leftKm = computeBoxDistanceKm(left, query);
  const rightKm = computeBoxDistanceKm(right, query);
  if (leftKm <= rightKm) {
    searchNode(leg, left, leftKm, query);
    searchNode(leg, right, rightKm, query);
  } else {
    searchNode(leg, right, rightKm, query);
    searchNode(leg, left, leftKm, query);
  }
}

/** The nearest point of `leg` that is nearer than `query.boundKm`, which it then lowers. */
function searchLeg(leg: LegLine, query: NearestQuery): LegPass | null {
  const distanceKm = computeBoxDistanceKm(leg.bounds, query);
  if (distanceKm >= query.boundKm) return null;
  searchNode(leg, getSegmentTree(leg), distanceKm, query);
  const { best } = query;
  if (!best) return null;
  query.best = null;
  return { km: best.km, offsetKm: computeDistanceKm(query, best.point), point: best.point };
}

/** The passes of one leg within `radiusKm` of `point`, nearest first. */
export function findLegPasses(leg: LegLine, point: LatLng, radiusKm: number): LegPass[] {
  const query = createQuery(point, 0);
  for (;;) {
    query.boundKm = radiusKm * PLANAR_RADIUS_MARGIN;
    const pass = searchLeg(leg, query);
    if (!pass || pass.offsetKm > radiusKm) return query.excludedPasses;
    query.excludedPasses.push(pass);
  }
}

export function toLinePass(line: TripLine, legIndex: number, pass: LegPass): LinePass {
  const { km, offsetKm, point } = pass;
  return { km: line.stopKms[legIndex] + km, offsetKm, point, legIndex };
}

/** Merges the passes that adjacent legs report for one point. The result is in driving order. */
export function selectSeparatePasses(passes: LinePass[]): LinePass[] {
  if (passes.length < 2) return passes;
  const separatePasses: LinePass[] = [];
  for (const pass of [...passes].sort((a, b) => a.offsetKm - b.offsetKm || a.km - b.km)) {
    if (!isWithinPass(separatePasses, pass.km, pass.km, pass.offsetKm)) separatePasses.push(pass);
  }
  return separatePasses.sort((a, b) => a.km - b.km);
}

/**
 * The nearest point of every separate pass of `line` within `radiusKm` of `point`, in driving
 * order. Two points are separate passes when the drive between them is much longer than the
 * straight path through `point`, as on a loop or on a road that is driven out and back.
 */
export function findLinePasses(line: TripLine, point: LatLng, radiusKm: number): LinePass[] {
  const query = createQuery(point, radiusKm * PLANAR_RADIUS_MARGIN);
  const passes: LinePass[] = [];
  line.legs.forEach((leg, legIndex) => {
    if (computeBoxDistanceKm(leg.bounds, query) >= query.boundKm) return;
    for (const pass of findLegPasses(leg, point, radiusKm)) {
      passes.push(toLinePass(line, legIndex, pass));
    }
  });
  return selectSeparatePasses(passes);
}

/** The nearest point of `line` within the range. Null when the range holds no part of it. */
export function findNearestOnLine(
  line: TripLine,
  point: LatLng,
  { fromKm = 0, toKm = Infinity }: KmRange = {},
): LinePass | null {
  if (line.legs.length === 0 || fromKm > toKm) return null;
  const { legs, stopKms } = line;
  const query = createQuery(point, Infinity);
  const legIndexes: number[] = [];
  let nearestBoxKm = Infinity;
  legs.forEach((leg, legIndex) => {
    if (stopKms[legIndex + 1] < fromKm || stopKms[legIndex] > toKm) return;
    // The nearest box is searched first, so that its result prunes the other legs.
    const boxKm = computeBoxDistanceKm(leg.bounds, query);
    if (boxKm < nearestBoxKm) legIndexes.unshift(legIndex);
    else legIndexes.push(legIndex);
    if (boxKm < nearestBoxKm) nearestBoxKm = boxKm;
  });

  let nearest: LinePass | null = null;
  for (const legIndex of legIndexes) {
    const leg = legs[legIndex];
    query.fromKm = Math.min(fromKm - stopKms[legIndex], leg.lengthKm);
    query.toKm = toKm - stopKms[legIndex];
    const pass = searchLeg(leg, query);
    if (pass) nearest = toLinePass(line, legIndex, pass);
  }
  return nearest;
}

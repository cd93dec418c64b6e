import { memoizeByIdentity } from "../memoizeByIdentity";
import type { Bounds } from "./bounds";
import type { LegLine } from "./legLine";

const MAX_LEAF_SEGMENT_COUNT = 6;

/**
 * The bounding box of a leg's points from `startIndex` to `endIndex`, inclusive. Consecutive
 * segments are adjacent, so halving the range gives tight boxes without sorting, and each node
 * also covers one interval of driving km.
 */
export interface SegmentNode extends Bounds {
  startIndex: number;
  endIndex: number;
  /** Both are null in a leaf. */
  left: SegmentNode | null;
  right: SegmentNode | null;
}

export const getSegmentTree = memoizeByIdentity((leg: LegLine) =>
  buildNode(leg, 0, leg.lats.length - 1),
);

function buildNode(leg: LegLine, startIndex: number, endIndex: number): SegmentNode {
  if (endIndex - startIndex <= MAX_LEAF_SEGMENT_COUNT) return buildLeaf(leg, startIndex, endIndex);
  const middleIndex = (startIndex + endIndex) >> 1;
  const left = buildNode(leg, startIndex, middleIndex);
  const right = buildNode(leg, middleIndex, endIndex);
  return {
    west: Math.min(left.west, right.west),
    south: Math.min(left.south, right.south),
    east: Math.max(left.east, right.east),
    north: Math.max(left.north, right.north),
    startIndex,
    endIndex,
    left,
    right,
  };
}

function buildLeaf({ lats, lngs }: LegLine, startIndex: number, endIndex: number): SegmentNode {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = startIndex; index <= endIndex; index++) {
    const lat = lats[index];
    const lng = lngs[index];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { west, south, east, north, startIndex, endIndex, left: null, right: null };
}

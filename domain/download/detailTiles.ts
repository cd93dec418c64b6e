import { AUSTRALIA_BOUNDS, computeBoundsAround, isInsideBounds } from "../geo/bounds";
import { getLegLine } from "../geo/legLine";
import type { Point } from "../geo/mercator";
import { memoizeByIdentity } from "../memoizeByIdentity";
import type { LatLng } from "../schemas/common";
import type { LegPath } from "../schemas/leg";
import { findEnclosingBox, getBoxBounds, listTiles, projectToGrid } from "./tileBoxes";

/** Every tile that can be downloaded lies in this box. */
export const NATIONAL_OVERVIEW = findEnclosingBox(AUSTRALIA_BOUNDS, "overview");
export const NATIONAL_BOUNDS = getBoxBounds(NATIONAL_OVERVIEW);

interface LineTile extends Point {
  isSealed: boolean;
}

export function isDownloadable(point: LatLng): boolean {
  return isInsideBounds(point, NATIONAL_BOUNDS);
}

/** The detail tiles within `radiusKm` of `point`. */
export function listTilesAround(point: LatLng, radiusKm: number): Point[] {
  if (!isDownloadable(point)) return [];
  return listTiles(findEnclosingBox(computeBoundsAround(point, radiusKm), "detail"));
}

/** The tiles that the segment enters after the tile of `from`, in order. */
function listEnteredTiles(from: Point, to: Point): Point[] {
  const tiles: Point[] = [];
  const stepX = Math.sign(to.x - from.x);
  const stepY = Math.sign(to.y - from.y);
  const endX = Math.floor(to.x);
  const endY = Math.floor(to.y);
  let x = Math.floor(from.x);
  let y = Math.floor(from.y);
  while (x !== endX || y !== endY) {
    // The share of the segment at which it reaches the next column, and the next row.
    const columnShare = x === endX ? Infinity : (x + Math.max(0, stepX) - from.x) / (to.x - from.x);
    const rowShare = y === endY ? Infinity : (y + Math.max(0, stepY) - from.y) / (to.y - from.y);
    if (columnShare < rowShare) x += stepX;
    else y += stepY;
    tiles.push({ x, y });
  }
  return tiles;
}

function tracePath(path: LegPath): LineTile[] {
  const { lats, lngs } = getLegLine(path);
  const tiles: LineTile[] = [];
  let startIndex = 0;
  for (const { kind, endIndex } of path.spans) {
    const isSealed = kind === "sealed";
    let previous: Point | null = null;
    for (let index = startIndex; kind !== "ferry" && index <= endIndex; index++) {
      const point = { lat: lats[index], lng: lngs[index] };
      if (!isDownloadable(point)) continue;
      const current = projectToGrid(point, "detail");
      const entered = previous ? listEnteredTiles(previous, current) : listTilesAround(point, 0);
      for (const tile of entered) tiles.push({ ...tile, isSealed });
      previous = current;
    }
    startIndex = endIndex;
  }
  return tiles;
}

/** The detail tiles that a leg drives through, in order, with repeats. A ferry has none. */
export const listLineTiles = memoizeByIdentity(tracePath);

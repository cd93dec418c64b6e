import type { Bounds } from "../geo/bounds";
import { projectMercator, unprojectMercator, type Point } from "../geo/mercator";
import type { LatLng } from "../schemas/common";
import type { TileBox } from "../schemas/download";

type TileLevel = TileBox["level"];

/** Mapbox stores zooms 0-5, 6-10 and 11-14 in packs, one for each tile at `packZoom`. */
export const TILE_LEVELS = {
  overview: { packZoom: 6, minZoom: 0, maxZoom: 10 },
  detail: { packZoom: 11, minZoom: 11, maxZoom: 14 },
} as const;

/** The single pack of zooms 0-5, which every overview includes. */
export const WORLD_PACK_KEY = "world";

/** In tiles. Keeps a region off its neighbours' edges, which would download them too. */
const REGION_INSET = 0.001;

/** The position of `point` in the pack grid of `level`. The integer part is the tile index. */
export function projectToGrid(point: LatLng, level: TileLevel): Point {
  const { x, y } = projectMercator(point);
  const tileCount = 2 ** TILE_LEVELS[level].packZoom;
  return { x: x * tileCount, y: y * tileCount };
}

export function findEnclosingBox({ west, south, east, north }: Bounds, level: TileLevel): TileBox {
  const min = projectToGrid({ lat: north, lng: west }, level);
  const max = projectToGrid({ lat: south, lng: east }, level);
  return {
    level,
    minX: Math.floor(min.x),
    minY: Math.floor(min.y),
    maxX: Math.floor(max.x),
    maxY: Math.floor(max.y),
  };
}

export function getBoxBounds({ level, minX, minY, maxX, maxY }: TileBox): Bounds {
  const tileCount = 2 ** TILE_LEVELS[level].packZoom;
  const unprojectCorner = (x: number, y: number) =>
    unprojectMercator({ x: x / tileCount, y: y / tileCount });
  const northWest = unprojectCorner(minX + REGION_INSET, minY + REGION_INSET);
  const southEast = unprojectCorner(maxX + 1 - REGION_INSET, maxY + 1 - REGION_INSET);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Equal boxes have equal names, so downloads share a region instead of repeating it. */
export function getRegionName({ level, minX, minY, maxX, maxY }: TileBox): string {
  return `${level}-${minX}-${minY}-${maxX}-${maxY}`;
}

export function getPackKey(level: TileLevel, { x, y }: Point): string {
  return `${level}/${x}/${y}`;
}

export function listTiles({ minX, minY, maxX, maxY }: TileBox): Point[] {
  const tiles: Point[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ x, y });
  }
  return tiles;
}

/** The unique tile packs of `boxes`, as Mapbox counts them against its limit. */
export function collectPackKeys(boxes: readonly TileBox[]): Set<string> {
  const keys = new Set<string>();
  for (const box of boxes) {
    if (box.level === "overview") keys.add(WORLD_PACK_KEY);
    for (const tile of listTiles(box)) keys.add(getPackKey(box.level, tile));
  }
  return keys;
}

/** Covers exactly the detail `tiles` with boxes that do not overlap. */
export function mergeDetailTiles(tiles: readonly Point[]): TileBox[] {
  const remainingKeys = new Set(tiles.map((tile) => getPackKey("detail", tile)));
  const isAvailable = (box: TileBox) =>
    listTiles(box).every((tile) => remainingKeys.has(getPackKey("detail", tile)));
  const boxes: TileBox[] = [];

  for (const { x, y } of [...tiles].sort((a, b) => a.y - b.y || a.x - b.x)) {
    const box: TileBox = { level: "detail", minX: x, minY: y, maxX: x, maxY: y };
    if (!isAvailable(box)) continue;
    while (isAvailable({ ...box, maxX: box.maxX + 1 })) box.maxX++;
    while (isAvailable({ ...box, maxY: box.maxY + 1 })) box.maxY++;
    for (const key of collectPackKeys([box])) remainingKeys.delete(key);
    boxes.push(box);
  }
  return boxes;
}

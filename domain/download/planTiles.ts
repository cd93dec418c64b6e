import { computeBounds, expandBounds } from "../geo/bounds";
import { getLegLine } from "../geo/legLine";
import type { Point } from "../geo/mercator";
import { MAX_TILE_PACKS_PER_DEVICE, MAX_TILE_PACKS_PER_TRIP } from "../limits";
import { clampNumber } from "../numbers";
import type { LatLng } from "../schemas/common";
import type { Coverage, TileBox } from "../schemas/download";
import type { LegPath } from "../schemas/leg";
import {
  isDownloadable,
  listLineTiles,
  listTilesAround,
  NATIONAL_BOUNDS,
  NATIONAL_OVERVIEW,
} from "./detailTiles";
import { collectPackKeys, findEnclosingBox, getPackKey, mergeDetailTiles } from "./tileBoxes";

const OVERVIEW_MARGIN_KM = 50;
const STOP_RADIUS_KM = 3;

/** The overview of the whole country is reserved, so the overview of any trip always fits. */
const MAX_DETAIL_PACKS_PER_DEVICE =
  MAX_TILE_PACKS_PER_DEVICE - collectPackKeys([NATIONAL_OVERVIEW]).size;

interface TripShape {
  stops: readonly LatLng[];
  geometry: readonly LegPath[] | null;
}

function clampToNation({ lat, lng }: LatLng): LatLng {
  const { west, south, east, north } = NATIONAL_BOUNDS;
  return { lat: clampNumber(lat, south, north), lng: clampNumber(lng, west, east) };
}

function planOverview({ stops, geometry }: TripShape): TileBox {
  const legCorners = (geometry ?? []).flatMap((path) => {
    const { west, south, east, north } = getLegLine(path).bounds;
    return [
      { lat: north, lng: west },
      { lat: south, lng: east },
    ];
  });
  const bounds = computeBounds([...stops, ...legCorners].map(clampToNation));
  if (!bounds) throw new RangeError("trip.stops must contain at least one stop");
  const box = findEnclosingBox(expandBounds(bounds, OVERVIEW_MARGIN_KM), "overview");
  return {
    level: "overview",
    minX: Math.max(box.minX, NATIONAL_OVERVIEW.minX),
    minY: Math.max(box.minY, NATIONAL_OVERVIEW.minY),
    maxX: Math.min(box.maxX, NATIONAL_OVERVIEW.maxX),
    maxY: Math.min(box.maxY, NATIONAL_OVERVIEW.maxY),
  };
}

/**
 * The boxes to download, most important first: the overview, detail around the stops, then detail
 * along the line, where unsealed roads have priority. `deviceBoxes` are those of every download on
 * the phone, including the one that this plan replaces; a pack that they hold costs nothing.
 */
export function planTiles(trip: TripShape, deviceBoxes: readonly TileBox[]): TileBox[] {
  const overview = planOverview(trip);
  const deviceKeys = collectPackKeys(deviceBoxes.filter((box) => box.level === "detail"));
  const tripKeys = collectPackKeys([overview]);
  let freePackCount = Math.max(0, MAX_DETAIL_PACKS_PER_DEVICE - deviceKeys.size);

  function allocateTiles(candidates: readonly Point[]): TileBox[] {
    const tiles: Point[] = [];
    for (const tile of candidates) {
      if (tripKeys.size >= MAX_TILE_PACKS_PER_TRIP) break;
      const key = getPackKey("detail", tile);
      const cost = deviceKeys.has(key) ? 0 : 1;
      if (tripKeys.has(key) || cost > freePackCount) continue;
      freePackCount -= cost;
      tripKeys.add(key);
      tiles.push(tile);
    }
    return mergeDetailTiles(tiles);
  }

  const lineTiles = (trip.geometry ?? []).flatMap(listLineTiles);
  const stopBoxes = allocateTiles([
    ...trip.stops.flatMap((stop) => listTilesAround(stop, 0)),
    ...trip.stops.flatMap((stop) => listTilesAround(stop, STOP_RADIUS_KM)),
  ]);
  const lineBoxes = allocateTiles([
    ...lineTiles.filter((tile) => !tile.isSealed),
    ...lineTiles.filter((tile) => tile.isSealed),
  ]);
  return [overview, ...stopBoxes, ...lineBoxes];
}

export function measureCoverage(trip: TripShape, boxes: readonly TileBox[]): Coverage {
  const packKeys = collectPackKeys(boxes);
  const hasDetail = (tile: Point) => packKeys.has(getPackKey("detail", tile));
  const lineTiles = (trip.geometry ?? []).flatMap(listLineTiles);
  return {
    stopCount: trip.stops.length,
    detailedStopCount: trip.stops.filter((stop) => listTilesAround(stop, 0).some(hasDetail)).length,
    detailedLineShare:
      lineTiles.length === 0 ? 1 : lineTiles.filter(hasDetail).length / lineTiles.length,
    isClipped: !trip.stops.every(isDownloadable),
  };
}

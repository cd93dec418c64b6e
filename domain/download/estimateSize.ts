import { sumBy } from "../numbers";
import type { TileBox } from "../schemas/download";
import { collectPackKeys, WORLD_PACK_KEY } from "./tileBoxes";

// Mapbox has no size query. These figures are assumptions, not measurements.
const WORLD_PACK_BYTES = 20_000_000;
const OVERVIEW_PACK_BYTES = 8_000_000;
const DETAIL_PACK_BYTES = 400_000;

function estimatePackBytes(packKey: string): number {
  if (packKey === WORLD_PACK_KEY) return WORLD_PACK_BYTES;
  return packKey.startsWith("overview") ? OVERVIEW_PACK_BYTES : DETAIL_PACK_BYTES;
}

/** The estimated size of the packs in `boxes` that `storedBoxes` do not hold already. */
export function estimateTileBytes(
  boxes: readonly TileBox[],
  storedBoxes: readonly TileBox[] = [],
): number {
  const storedKeys = collectPackKeys(storedBoxes);
  const missingKeys = [...collectPackKeys(boxes)].filter((key) => !storedKeys.has(key));
  return sumBy(missingKeys, estimatePackBytes);
}

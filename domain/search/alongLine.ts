import { expandBounds } from "../geo/bounds";
import type { LegLine } from "../geo/legLine";
import {
  findLegPasses,
  selectSeparatePasses,
  toLinePass,
  type LegPass,
  type LinePass,
} from "../geo/lineIndex";
import { getSegmentTree, type SegmentNode } from "../geo/segmentTree";
import type { TripLine } from "../geo/tripLine";
import type { Ford, Locality, Place } from "../schemas/place";
import { createEntryFilter, type EntryPredicate, type ReadonlyPlaceFilter } from "./placeFilter";
import type { PlaceIndex, PointLayer } from "./placeIndex";

export interface PlacePass extends LinePass {
  place: Place;
}

export interface FordPass extends LinePass {
  ford: Ford;
}

interface SettlementPass extends LinePass {
  settlement: Locality;
}

interface ItemPass {
  item: number;
  pass: LinePass;
}

/** The items of a layer around one leg. An item's passes are computed when first needed. */
interface Corridor {
  items: number[];
  passLists: (LegPass[] | undefined)[];
}

/** A smaller box fits the leg more closely, and costs more queries of the layer. */
const MAX_QUERY_BOX_DEGREES = 0.5;

/** Keyed by layer, leg and radius, so that an edit recomputes only the legs that it changed. */
const corridorCache = new WeakMap<PointLayer, WeakMap<LegLine, Map<number, Corridor>>>();

function collectItems(layer: PointLayer, node: SegmentNode, radiusKm: number, items: Set<number>) {
  const sizeDegrees = Math.max(node.east - node.west, node.north - node.south);
  if (node.left && node.right && sizeDegrees > MAX_QUERY_BOX_DEGREES) {
    collectItems(layer, node.left, radiusKm, items);
    collectItems(layer, node.right, radiusKm, items);
  } else {
    layer.findItems(expandBounds(node, radiusKm)).forEach((item) => items.add(item));
  }
}

function getCorridor(layer: PointLayer, leg: LegLine, radiusKm: number): Corridor {
  const corridorsByLeg = corridorCache.get(layer) ?? new WeakMap<LegLine, Map<number, Corridor>>();
  corridorCache.set(layer, corridorsByLeg);
  const corridorByRadius = corridorsByLeg.get(leg) ?? new Map<number, Corridor>();
  corridorsByLeg.set(leg, corridorByRadius);
  let corridor = corridorByRadius.get(radiusKm);
  if (!corridor) {
    const items = new Set<number>();
    collectItems(layer, getSegmentTree(leg), radiusKm, items);
    corridor = { items: Array.from(items), passLists: new Array(items.size) };
    corridorByRadius.set(radiusKm, corridor);
  }
  return corridor;
}

/** Every separate pass of `line` within `radiusKm` of an item of `layer`, in driving order. */
export function findItemsAlongLine(
  layer: PointLayer,
  line: TripLine,
  radiusKm: number,
  isIncluded: EntryPredicate = () => true,
): ItemPass[] {
  const passesByItem = new Map<number, LinePass[]>();
  line.legs.forEach((leg, legIndex) => {
    const { items, passLists } = getCorridor(layer, leg, radiusKm);
    for (let index = 0; index < items.length; index++) {
      const item = items[index];
      if (passLists[index]?.length === 0 || !isIncluded(item)) continue;
      const legPasses = (passLists[index] ??= findLegPasses(leg, layer.getPoint(item), radiusKm));
      const passes = legPasses.map((pass) => toLinePass(line, legIndex, pass));
      passesByItem.set(item, passesByItem.get(item)?.concat(passes) ?? passes);
    }
  });
  const itemPasses: ItemPass[] = [];
  passesByItem.forEach((passes, item) => {
    selectSeparatePasses(passes).forEach((pass) => itemPasses.push({ item, pass }));
  });
  return itemPasses.sort(
    (a, b) => a.pass.km - b.pass.km || a.pass.offsetKm - b.pass.offsetKm || a.item - b.item,
  );
}

/** A place appears once for each separate pass, in driving order. */
export function findPlacesAlongLine(
  index: PlaceIndex,
  line: TripLine,
  { radiusKm, ...filter }: ReadonlyPlaceFilter & { radiusKm: number },
): PlacePass[] {
  return findItemsAlongLine(index.placeLayer, line, radiusKm, createEntryFilter(index, filter)).map(
    ({ item, pass }) => ({ ...pass, place: index.getPlace(item) }),
  );
}

/** The default radius allows for the simplification of the line. */
export function findFordsAlongLine(
  index: PlaceIndex,
  line: TripLine,
  { radiusKm = 0.1 } = {},
): FordPass[] {
  return findItemsAlongLine(index.fordLayer, line, radiusKm).map(({ item, pass }) => ({
    ...pass,
    ford: index.listFords()[item],
  }));
}

/** Cities, towns, villages and hamlets. */
export function findSettlementsAlongLine(
  index: PlaceIndex,
  line: TripLine,
  { radiusKm = 3 } = {},
): SettlementPass[] {
  return findItemsAlongLine(index.settlementLayer, line, radiusKm).map(({ item, pass }) => ({
    ...pass,
    settlement: index.getLocality(item),
  }));
}

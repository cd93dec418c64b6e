import { strFromU8 } from "fflate";
import KDBush from "kdbush";
import type { Bounds } from "../geo/bounds";
import type { LatLng } from "../schemas/common";
import { facilitySchema, type Ford, type Locality, type Place } from "../schemas/place";
import { openSections, SnapshotError, type Sections } from "../snapshot/container";
import { UNITS_PER_DEGREE } from "../snapshot/encoding";
import * as layout from "./placeSnapshotLayout";

/** A spatial index. An item is an entry number, or for fords an index into `listFords`. */
export interface PointLayer {
  findItems(bounds: Bounds): number[];
  getPoint(item: number): LatLng;
}

/** Views of a places snapshot. A record is decoded when it is first read. */
export interface PlaceIndex {
  sections: Sections<typeof layout.PLACE_SNAPSHOT_LAYOUT>;
  entryCount: number;
  placeLayer: PointLayer;
  /** Cities, towns, villages and hamlets. */
  settlementLayer: PointLayer;
  fordLayer: PointLayer;
  getVocabulary(): string[];
  isPlace(entry: number): boolean;
  /** Returns the same object for the same `entry`. */
  getPlace(entry: number): Place;
  getLocality(entry: number): Locality;
  listFords(): Ford[];
}

const FACILITY_FLAGS = facilitySchema.options.map(layout.getFacilityFlag);

function openTree(bytes: Uint8Array): KDBush {
  try {
    // KDBush reads from the start of a buffer, so it needs a copy.
    return KDBush.from(new Uint8Array(bytes).buffer);
  } catch (error) {
    throw new SnapshotError("Snapshot has an invalid spatial index.", error);
  }
}

function findTreeItems(tree: KDBush, { west, south, east, north }: Bounds): number[] {
  return tree.range(
    Math.floor(west * UNITS_PER_DEGREE),
    Math.floor(south * UNITS_PER_DEGREE),
    Math.ceil(east * UNITS_PER_DEGREE),
    Math.ceil(north * UNITS_PER_DEGREE),
  );
}

function decodeTriState(flags: number, trueFlag: number, falseFlag: number): boolean | null {
  return flags & (trueFlag | falseFlag) ? (flags & trueFlag) !== 0 : null;
}

type PlaceSections = PlaceIndex["sections"];

function readPoint({ lats, lngs }: PlaceSections, entry: number): LatLng {
  return { lat: lats[entry] / UNITS_PER_DEGREE, lng: lngs[entry] / UNITS_PER_DEGREE };
}

function readRow<Row>({ rows, rowOffsets }: PlaceSections, entry: number): Row {
  return JSON.parse(strFromU8(rows.subarray(rowOffsets[entry], rowOffsets[entry + 1]))) as Row;
}

function readPlace(sections: PlaceSections, entry: number): Place {
  const [name, locality, phone, notes, source, id] = readRow<layout.PlaceRow>(sections, entry);
  const { lat, lng } = readPoint(sections, entry);
  const flags = sections.flags[entry];
  return {
    id,
    category: layout.CATEGORIES[sections.categoryCodes[entry]],
    name,
    lat,
    lng,
    state: layout.STATES[sections.stateCodes[entry]] ?? null,
    locality,
    free: decodeTriState(flags, layout.FLAG_FREE, layout.FLAG_NOT_FREE),
    facilities: facilitySchema.options.filter((_, index) => flags & FACILITY_FLAGS[index]),
    phone,
    emergencyDepartment: decodeTriState(
      flags,
      layout.FLAG_EMERGENCY_DEPARTMENT,
      layout.FLAG_NO_EMERGENCY_DEPARTMENT,
    ),
    notes,
    source,
  };
}

function readLocality(sections: PlaceSections, entry: number): Locality {
  const [name, kind, population] = readRow<layout.LocalityRow>(sections, entry);
  const { lat, lng } = readPoint(sections, entry);
  const state = layout.STATES[sections.stateCodes[entry]] ?? null;
  return { name, lat, lng, state, kind, population };
}

function openEntryLayer(sections: PlaceSections, treeBytes: Uint8Array, entries: Uint32Array) {
  const tree = openTree(treeBytes);
  return {
    findItems: (bounds: Bounds) => findTreeItems(tree, bounds).map((item) => entries[item]),
    getPoint: (entry: number) => readPoint(sections, entry),
  };
}

/** Throws a `SnapshotError` when `bytes` is not a places snapshot. */
export function openPlaceIndex(bytes: Uint8Array): PlaceIndex {
  const sections = openSections(bytes, layout.PLACE_SNAPSHOT_LAYOUT);
  const fordTree = openTree(sections.fordTree);
  const placeByEntry = new Map<number, Place>();
  let vocabulary: string[] | undefined;
  let fords: Ford[] | undefined;
  const listFords = () => (fords ??= JSON.parse(strFromU8(sections.fords)) as Ford[]);

  return {
    sections,
    entryCount: sections.lats.length,
    placeLayer: openEntryLayer(sections, sections.placeTree, sections.placeTreeEntries),
    settlementLayer: openEntryLayer(
      sections,
      sections.settlementTree,
      sections.settlementTreeEntries,
    ),
    fordLayer: {
      findItems: (bounds) => findTreeItems(fordTree, bounds),
      getPoint: (item) => listFords()[item],
    },
    getVocabulary: () => (vocabulary ??= strFromU8(sections.vocabulary).split(" ").filter(Boolean)),
    isPlace: (entry) => sections.categoryCodes[entry] !== layout.LOCALITY_CATEGORY_CODE,
    getPlace(entry) {
      const place = placeByEntry.get(entry) ?? readPlace(sections, entry);
      placeByEntry.set(entry, place);
      return place;
    },
    getLocality: (entry) => readLocality(sections, entry),
    listFords,
  };
}

/** Decodes every record, so that a snapshot can be rebuilt with edits. */
export function listPlaceRecords(index: PlaceIndex) {
  const places: Place[] = [];
  const localities: Locality[] = [];
  for (let entry = 0; entry < index.entryCount; entry++) {
    if (index.isPlace(entry)) places.push(readPlace(index.sections, entry));
    else localities.push(index.getLocality(entry));
  }
  return { places, localities, fords: index.listFords() };
}

import { strToU8 } from "fflate";
import KDBush from "kdbush";
import type { AustralianState, LatLng } from "../schemas/common";
import type { Ford, Locality, Place } from "../schemas/place";
import { packSections, type Sections } from "../snapshot/container";
import { computeOffsets, toUnits } from "../snapshot/encoding";
import { computeLocalityImportances, computePlaceImportance } from "./importance";
import { findAccessRestriction, type AccessRestriction } from "./placeAccess";
import * as layout from "./placeSnapshotLayout";
import { CATEGORY_WORDS, splitWords } from "./words";

export interface PlaceRecords {
  places: readonly Place[];
  localities: readonly Locality[];
  fords: readonly Ford[];
}

interface Entry extends LatLng {
  importance: number;
  population: number;
  categoryCode: number;
  state: AustralianState | null;
  flags: number;
  isSettlement: boolean;
  nameWords: string[];
  contextWords: string[];
  row: string;
}

const SETTLEMENT_KINDS = ["city", "town", "village", "hamlet"];
const TREE_NODE_SIZE = 16;
const FLAG_BY_RESTRICTION: Record<AccessRestriction, number> = {
  no_vehicle: layout.FLAG_NO_VEHICLE_ACCESS,
  "4wd_only": layout.FLAG_4WD_ONLY,
  no_caravans: layout.FLAG_NO_CARAVANS,
};

function encodeFlags(place: Place): number {
  const restriction = findAccessRestriction(place);
  return (
    (place.free === true ? layout.FLAG_FREE : 0) |
    (place.free === false ? layout.FLAG_NOT_FREE : 0) |
    (place.emergencyDepartment === true ? layout.FLAG_EMERGENCY_DEPARTMENT : 0) |
    (place.emergencyDepartment === false ? layout.FLAG_NO_EMERGENCY_DEPARTMENT : 0) |
    (restriction ? FLAG_BY_RESTRICTION[restriction] : 0) |
    layout.combineFacilityFlags(place.facilities)
  );
}

function createPlaceEntry(place: Place): Entry {
  const { name, locality, phone, notes, source, id } = place;
  const nameWords = splitWords(name);
  const contextWords = [...splitWords(locality ?? ""), ...CATEGORY_WORDS[place.category]];
  return {
    lat: place.lat,
    lng: place.lng,
    importance: computePlaceImportance(place),
    population: 0,
    categoryCode: layout.CATEGORIES.indexOf(place.category),
    state: place.state,
    flags: encodeFlags(place),
    isSettlement: false,
    nameWords,
    contextWords: contextWords.filter((word) => !nameWords.includes(word)),
    row: JSON.stringify([name, locality, phone, notes, source, id] satisfies layout.PlaceRow),
  };
}

function createLocalityEntry(locality: Locality, importance: number): Entry {
  const { name, kind, population } = locality;
  return {
    lat: locality.lat,
    lng: locality.lng,
    importance,
    population: population ?? 0,
    categoryCode: layout.LOCALITY_CATEGORY_CODE,
    state: locality.state,
    flags: 0,
    isSettlement: SETTLEMENT_KINDS.includes(kind),
    nameWords: splitWords(name),
    contextWords: [],
    row: JSON.stringify([name, kind, population] satisfies layout.LocalityRow),
  };
}

/** The order is total, so the same records in any order give the same bytes. */
function compareEntries(a: Entry, b: Entry): number {
  if (a.importance !== b.importance) return b.importance - a.importance;
  if (a.population !== b.population) return b.population - a.population;
  if (a.row !== b.row) return a.row < b.row ? -1 : 1;
  return a.lat - b.lat || a.lng - b.lng;
}

/** `lists[index]` becomes `values` from `offsets[index]` to `offsets[index + 1]`. */
function flattenLists<Values extends Uint8Array | Uint32Array>(
  lists: readonly ArrayLike<number>[],
  ArrayType: new (length: number) => Values,
) {
  const offsets = computeOffsets(lists);
  const values = new ArrayType(offsets[lists.length]);
  lists.forEach((list, index) => values.set(list, offsets[index]));
  return { values, offsets };
}

function buildTextSections(entries: readonly Entry[]) {
  const wordLists = entries.map((entry) => [...entry.nameWords, ...entry.contextWords]);
  const vocabulary = [...new Set(wordLists.flat())].sort();
  const wordIds = new Map(vocabulary.map((word, wordId) => [word, wordId]));
  const wordIdLists = wordLists.map((words) => words.map((word) => wordIds.get(word) ?? 0));
  const postingLists = vocabulary.map((): number[] => []);
  wordIdLists.forEach((ids, entry) => new Set(ids).forEach((id) => postingLists[id].push(entry)));
  const entryWords = flattenLists(wordIdLists, Uint32Array);
  const postings = flattenLists(postingLists, Uint32Array);
  return {
    vocabulary: strToU8(vocabulary.join(" ")),
    entryWords: entryWords.values,
    entryWordOffsets: entryWords.offsets,
    postings: postings.values,
    postingOffsets: postings.offsets,
  };
}

function buildTree(points: readonly LatLng[]): Uint8Array {
  const tree = new KDBush(points.length, TREE_NODE_SIZE, Int32Array);
  for (const { lat, lng } of points) tree.add(toUnits(lng), toUnits(lat));
  return new Uint8Array(tree.finish().data);
}

function buildSpatialSections(entries: readonly Entry[]) {
  const selectEntries = (predicate: (entry: Entry) => boolean) =>
    [...entries.keys()].filter((entry) => predicate(entries[entry]));
  const places = selectEntries((entry) => entry.categoryCode !== layout.LOCALITY_CATEGORY_CODE);
  const settlements = selectEntries((entry) => entry.isSettlement);
  return {
    placeTree: buildTree(places.map((entry) => entries[entry])),
    placeTreeEntries: Uint32Array.from(places),
    settlementTree: buildTree(settlements.map((entry) => entries[entry])),
    settlementTreeEntries: Uint32Array.from(settlements),
  };
}

/** The bytes that `openPlaceIndex` opens. Coordinates are rounded to five decimals. */
export function buildPlaceSnapshot({ places, localities, fords }: PlaceRecords) {
  const importances = computeLocalityImportances(localities, places);
  const entries = [
    ...places.map(createPlaceEntry),
    ...localities.map((locality, index) => createLocalityEntry(locality, importances[index])),
  ].sort(compareEntries);
  const rows = flattenLists(
    entries.map((entry) => strToU8(entry.row)),
    Uint8Array,
  );
  const sections: Sections<typeof layout.PLACE_SNAPSHOT_LAYOUT> = {
    lats: Int32Array.from(entries, (entry) => toUnits(entry.lat)),
    lngs: Int32Array.from(entries, (entry) => toUnits(entry.lng)),
    importances: Uint8Array.from(entries, (entry) => entry.importance),
    categoryCodes: Uint8Array.from(entries, (entry) => entry.categoryCode),
    stateCodes: Uint8Array.from(entries, ({ state }) =>
      state ? layout.STATES.indexOf(state) : layout.NO_STATE_CODE,
    ),
    flags: Uint16Array.from(entries, (entry) => entry.flags),
    nameWordCounts: Uint8Array.from(entries, (entry) => entry.nameWords.length),
    rows: rows.values,
    rowOffsets: rows.offsets,
    ...buildTextSections(entries),
    ...buildSpatialSections(entries),
    fordTree: buildTree(fords),
    fords: strToU8(JSON.stringify(fords)),
  };
  return packSections(sections);
}

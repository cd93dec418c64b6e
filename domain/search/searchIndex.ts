import { computeDistanceKm } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import type { SearchQuery, SearchResponse, SearchResult } from "../schemas/search";
import { describePosition } from "./describePosition";
import { findNearestEntries } from "./nearestPlaces";
import { parseCoordinates } from "./parseCoordinates";
import { createEntryFilter, requiresPlace, type EntryPredicate } from "./placeFilter";
import type { PlaceIndex } from "./placeIndex";
import { createQueryTerms, hasVocabularyWord } from "./queryTerms";
import { listRespacedWords, removeOptionalWords, splitQueryWords } from "./queryWords";
import { NO_MATCH, rankEntries, type RankedEntry, type RankOptions } from "./rankEntries";

export const DEFAULT_RESULT_COUNT = 25;

/** Sources often list one town or landmark twice, a little apart. */
const DUPLICATE_LOCALITY_KM = 15;
const DUPLICATE_SAME_KIND_KM = 100;
const DUPLICATE_ALLOWANCE = 3;
/** A best score below this suggests that the query was meant another way. */
const CONFIDENT_SCORE = 25;
/** A best score from this one up is a well-known name, so no other spacing is tried. */
const CERTAIN_SCORE = 60;
const ALTERNATIVE_PENALTY = 10;
/** How far a locality must outscore the filtered places to become the origin of the search. */
const ORIGIN_SCORE_MARGIN = 10;
const MIN_ORIGIN_TEXT_LENGTH = 3;

type SearchOrigin = NonNullable<SearchResponse["origin"]>;

function readResult(index: PlaceIndex, entry: number): SearchResult {
  return index.isPlace(entry)
    ? { type: "place", ...index.getPlace(entry) }
    : { type: "locality", ...index.getLocality(entry) };
}

function isDuplicateLocality(result: SearchResult, other: SearchResult): boolean {
  if (result.type !== "locality" || other.type !== "locality") return false;
  if (result.name !== other.name || result.state !== other.state) return false;
  const limitKm = result.kind === other.kind ? DUPLICATE_SAME_KIND_KM : DUPLICATE_LOCALITY_KM;
  return computeDistanceKm(result, other) < limitKm;
}

function readResults(index: PlaceIndex, entries: readonly { entry: number }[]): SearchResult[] {
  const results: SearchResult[] = [];
  for (const { entry } of entries) {
    const result = readResult(index, entry);
    if (!results.some((other) => isDuplicateLocality(result, other))) results.push(result);
  }
  return results;
}

function getBestScore(ranking: readonly RankedEntry[]): number {
  return ranking[0]?.score ?? NO_MATCH;
}

/** Ranks the words as typed and, unless they match well, other readings of them too. */
function rankWords(index: PlaceIndex, words: string[], options: RankOptions): RankedEntry[] {
  let ranking = rankEntries(index, createQueryTerms(index, words), options);

  function mergeAlternative(alternativeWords: string[]) {
    const candidates = rankEntries(index, createQueryTerms(index, alternativeWords), options).map(
      ({ entry, score }) => ({ entry, score: score - ALTERNATIVE_PENALTY }),
    );
    ranking = [...ranking, ...candidates]
      .sort((a, b) => b.score - a.score)
      .filter(({ entry }, rank, all) => all.findIndex((other) => other.entry === entry) === rank);
  }

  if (getBestScore(ranking) >= CERTAIN_SCORE) return ranking;
  listRespacedWords(words, (word) => hasVocabularyWord(index, word)).forEach(mergeAlternative);
  const requiredWords = removeOptionalWords(words);
  const hasOptionalWords = requiredWords.length > 0 && requiredWords.length < words.length;
  if (hasOptionalWords && getBestScore(ranking) < CONFIDENT_SCORE) mergeAlternative(requiredWords);
  return ranking;
}

/** A query joins "C.A." into one word, as it does "S.A.", but a name holds initials separately. */
function rankText(index: PlaceIndex, text: string, options: RankOptions): RankedEntry[] {
  const words = splitQueryWords(text);
  const ranking = rankWords(index, words, options);
  const separateWords = splitQueryWords(text.replace(/\./g, " "));
  if (separateWords.length <= words.length) return ranking;
  const alternative = rankWords(index, separateWords, options);
  return getBestScore(alternative) > getBestScore(ranking) ? alternative : ranking;
}

/** The town or landmark that `words` name, if it is a better match than `bestPlace`. */
function findOrigin(
  index: PlaceIndex,
  words: string[],
  near: LatLng | null,
  bestPlace: RankedEntry | undefined,
): SearchOrigin | null {
  if (words.join("").length < MIN_ORIGIN_TEXT_LENGTH) return null;
  const isIncluded = (entry: number) => !index.isPlace(entry);
  const [best] = rankWords(index, words, { near, limit: 1, isIncluded });
  if (!best || (bestPlace && best.score < bestPlace.score + ORIGIN_SCORE_MARGIN)) return null;
  const { name, lat, lng, state } = index.getLocality(best.entry);
  return { name: state ? `${name}, ${state}` : name, lat, lng };
}

function listImportantEntries(index: PlaceIndex, isIncluded: EntryPredicate, limit: number) {
  const entries: { entry: number }[] = [];
  for (let entry = 0; entry < index.entryCount && entries.length < limit; entry++) {
    if (isIncluded(entry)) entries.push({ entry });
  }
  return entries;
}

/**
 * Finds places, localities and typed coordinates, best first. With no text, lists the places
 * nearest to `query.near`. With a filter, a town's name or coordinates list the places around it.
 */
export function searchIndex(index: PlaceIndex, query: SearchQuery): SearchResponse {
  const { text, near = null, limit = DEFAULT_RESULT_COUNT, ...filter } = query;
  const isIncluded = createEntryFilter(index, filter);
  const listAround = (point: LatLng) =>
    readResults(index, findNearestEntries(index, point, { ...filter, limit }));

  const point = parseCoordinates(text);
  if (point) {
    const origin = { ...point, name: describePosition(index, point) };
    if (requiresPlace(filter)) return { results: listAround(point), origin };
    return { results: [{ type: "coordinates", ...origin }], origin: null };
  }

  const words = splitQueryWords(text);
  if (words.length === 0) {
    if (text.trim() !== "") return { results: [], origin: null };
    if (near) return { results: listAround(near), origin: null };
    const entries = listImportantEntries(index, isIncluded, limit);
    return { results: readResults(index, entries), origin: null };
  }

  const ranking = rankText(index, text, { near, limit: limit + DUPLICATE_ALLOWANCE, isIncluded });
  const origin = requiresPlace(filter) ? findOrigin(index, words, near, ranking[0]) : null;
  const results = origin ? listAround(origin) : readResults(index, ranking).slice(0, limit);
  return { results, origin };
}

import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import { UNITS_PER_DEGREE } from "../snapshot/encoding";
import type { EntryPredicate } from "./placeFilter";
import type { PlaceIndex } from "./placeIndex";
import { EXACT_PENALTY, type QueryTerm } from "./queryTerms";

/** An entry's score is its importance, plus its nearness bonus, plus its text score. */
export interface RankedEntry {
  entry: number;
  score: number;
}

export interface RankOptions {
  near: LatLng | null;
  limit: number;
  isIncluded: EntryPredicate;
}

export const NO_MATCH = -Infinity;

const WHOLE_NAME_BONUS = 14;
const CONTEXT_WORD_PENALTY = 8;
const UNMATCHED_FIRST_WORD_PENALTY = 12;
const UNMATCHED_WORD_PENALTY = 3;
const MAX_NEARNESS_BONUS = 24;
/** The distance at which the nearness bonus is halved. */
const NEARNESS_HALF_KM = 150;

/** Returns an entry's text score, which is below `WHOLE_NAME_BONUS`, or `NO_MATCH`. */
export function createTextScorer(index: PlaceIndex, terms: readonly QueryTerm[]) {
  const { entryWords, entryWordOffsets, nameWordCounts, stateCodes } = index.sections;
  return (entry: number): number => {
    const start = entryWordOffsets[entry];
    const end = entryWordOffsets[entry + 1];
    const nameEnd = start + nameWordCounts[entry];
    let matchedWordMask = 0;
    let unmatchedWordCount = nameEnd - start;
    let isExact = true;
    let score = 0;
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      const { wordPenalties, statePenalties } = terms[termIndex];
      let bestPenalty = 0;
      let bestOffset = end;
      for (let offset = start; offset < end; offset++) {
        let penalty = wordPenalties[entryWords[offset]];
        if (penalty === 0 || matchedWordMask & (1 << (offset - start))) continue;
        if (offset >= nameEnd) penalty += CONTEXT_WORD_PENALTY;
        if (bestPenalty === 0 || penalty < bestPenalty) {
          bestPenalty = penalty;
          bestOffset = offset;
        }
      }
      const statePenalty = statePenalties?.[stateCodes[entry]];
      if (statePenalty && (bestPenalty === 0 || statePenalty < bestPenalty)) {
        score -= statePenalty;
        continue;
      }
      if (bestPenalty === 0) return NO_MATCH;
      score -= bestPenalty;
      if (bestOffset >= nameEnd) continue;
      matchedWordMask |= 1 << (bestOffset - start);
      unmatchedWordCount--;
      if (bestPenalty !== EXACT_PENALTY) isExact = false;
    }
    if ((matchedWordMask & 1) === 0) score -= UNMATCHED_FIRST_WORD_PENALTY;
    if (unmatchedWordCount === 0 && isExact) return score + WHOLE_NAME_BONUS;
    return score - UNMATCHED_WORD_PENALTY * unmatchedWordCount;
  };
}

function createNearnessScorer({ sections: { lats, lngs } }: PlaceIndex, near: LatLng) {
  const kmPerLatUnit = KM_PER_DEGREE / UNITS_PER_DEGREE;
  const kmPerLngUnit = kmPerLatUnit * Math.cos(near.lat * RADIANS_PER_DEGREE);
  const nearLat = near.lat * UNITS_PER_DEGREE;
  const nearLng = near.lng * UNITS_PER_DEGREE;
  return (entry: number): number => {
    const x = (lngs[entry] - nearLng) * kmPerLngUnit;
    const y = (lats[entry] - nearLat) * kmPerLatUnit;
    return MAX_NEARNESS_BONUS / (1 + (x * x + y * y) ** 0.5 / NEARNESS_HALF_KM);
  };
}

function insertRanked(ranking: RankedEntry[], entry: number, score: number, limit: number) {
  let index = ranking.length;
  while (index > 0 && ranking[index - 1].score < score) index--;
  ranking.splice(index, 0, { entry, score });
  if (ranking.length > limit) ranking.pop();
}

/** The term with the fewest postings among those that only a word can match. */
function selectRarestTerm(terms: readonly QueryTerm[]): QueryTerm {
  return terms.reduce((rarest, term) =>
    !term.statePenalties && term.postingCount < rarest.postingCount ? term : rarest,
  );
}

/** The `limit` best entries that match every term, best first. `terms` must not be empty. */
export function rankEntries(
  index: PlaceIndex,
  terms: readonly QueryTerm[],
  { near, limit, isIncluded }: RankOptions,
): RankedEntry[] {
  const { postings, postingOffsets, importances } = index.sections;
  const scoreText = createTextScorer(index, terms);
  const scoreNearness = near && createNearnessScorer(index, near);
  const maxNearnessBonus = near ? MAX_NEARNESS_BONUS : 0;
  const { wordIds, wordPenalties } = selectRarestTerm(terms);
  const isVisited = new Uint8Array(index.entryCount);
  const ranking: RankedEntry[] = [];
  let minScore = NO_MATCH;

  for (let wordIndex = 0; wordIndex < wordIds.length; wordIndex++) {
    const wordId = wordIds[wordIndex];
    const penalty = wordPenalties[wordId];
    const maxTextScore = penalty === EXACT_PENALTY ? WHOLE_NAME_BONUS - penalty : -penalty;
    const end = postingOffsets[wordId + 1];
    for (let offset = postingOffsets[wordId]; offset < end; offset++) {
      const entry = postings[offset];
      // Postings descend in importance, so no later one can enter the ranking either.
      if (importances[entry] + maxNearnessBonus + maxTextScore <= minScore) break;
      if (isVisited[entry] || !isIncluded(entry)) continue;
      const baseScore = importances[entry] + (scoreNearness ? scoreNearness(entry) : 0);
      if (baseScore + maxTextScore <= minScore) continue;
      isVisited[entry] = 1;
      const score = baseScore + scoreText(entry);
      if (score <= minScore) continue;
      insertRanked(ranking, entry, score, limit);
      if (ranking.length === limit) minScore = ranking[limit - 1].score;
    }
  }
  return ranking;
}

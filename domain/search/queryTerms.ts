import type { PlaceIndex } from "./placeIndex";
import { STATES } from "./placeSnapshotLayout";
import { STATE_WORDS, SYNONYM_GROUPS } from "./words";

/** What a match costs an entry's score. `wordPenalties` holds 0 for no match, so none is 0. */
export const EXACT_PENALTY = 1;
const LAST_PREFIX_PENALTY = 7;
const INNER_PREFIX_PENALTY = 16;
const TYPO_PENALTY = 28;
const TYPO_PREFIX_PENALTY = 42;
const STATE_PREFIX_PENALTY = 12;

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_WORD_LENGTH = 24;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MIN_SYNONYM_PREFIX_LENGTH = 3;
const LETTERS = "abcdefghijklmnopqrstuvwxyz".split("");
/** Sorts after every character of a word. */
const PREFIX_END = "~";

/** One word of a query, resolved against the vocabulary. */
export interface QueryTerm {
  /** By word id. */
  wordPenalties: Uint8Array;
  /** The ids of the matching words. */
  wordIds: number[];
  postingCount: number;
  /** By state code. Null when the word cannot name a state. */
  statePenalties: number[] | null;
}

/** The index of the first word, from `low` on, that is not less than `word`. */
function findLowerBound(vocabulary: readonly string[], word: string, low = 0): number {
  let high = vocabulary.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (vocabulary[middle] < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function hasPrefix(vocabulary: readonly string[], prefix: string): boolean {
  return vocabulary[findLowerBound(vocabulary, prefix)]?.startsWith(prefix) ?? false;
}

/** The strings one deletion, transposition, substitution or insertion away from `word`. */
function listEdits(vocabulary: readonly string[], word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    if (!hasPrefix(vocabulary, head)) break;
    const rest = word.slice(index);
    const tail = word.slice(index + 1);
    if (rest) edits.push(head + tail);
    if (tail) edits.push(head + tail[0] + rest[0] + tail.slice(1));
    for (const letter of LETTERS) edits.push(head + letter + tail, head + letter + rest);
  }
  return edits;
}

function computeStatePenalties(word: string, isLast: boolean): number[] | null {
  const penalties = STATES.map((state) => {
    if (STATE_WORDS[state].includes(word)) return EXACT_PENALTY;
    const isPrefix = isLast && STATE_WORDS[state].some((stateWord) => stateWord.startsWith(word));
    return isPrefix ? STATE_PREFIX_PENALTY : 0;
  });
  return penalties.some((penalty) => penalty > 0) ? penalties : null;
}

function createTerm(index: PlaceIndex, word: string, isFirst: boolean, isLast: boolean): QueryTerm {
  const vocabulary = index.getVocabulary();
  const { postingOffsets } = index.sections;
  const wordPenalties = new Uint8Array(vocabulary.length);
  const wordIds: number[] = [];
  let postingCount = 0;

  function addRange(startId: number, endId: number, penalty: number) {
    for (let wordId = startId; wordId < endId; wordId++) {
      if (wordPenalties[wordId] === 0) {
        wordIds.push(wordId);
        wordPenalties[wordId] = penalty;
      } else if (penalty < wordPenalties[wordId]) {
        wordPenalties[wordId] = penalty;
      }
    }
    postingCount += postingOffsets[endId] - postingOffsets[startId];
  }

  function addWord(text: string, penalty: number, prefixPenalty: number | null) {
    const wordId = findLowerBound(vocabulary, text);
    if (!vocabulary[wordId]?.startsWith(text)) return;
    if (vocabulary[wordId] === text) addRange(wordId, wordId + 1, penalty);
    if (prefixPenalty === null) return;
    addRange(wordId, findLowerBound(vocabulary, text + PREFIX_END, wordId), prefixPenalty);
  }

  addWord(word, EXACT_PENALTY, isLast ? LAST_PREFIX_PENALTY : INNER_PREFIX_PENALTY);
  const matchesSynonymPrefix = isLast && word.length >= MIN_SYNONYM_PREFIX_LENGTH;
  for (const group of SYNONYM_GROUPS) {
    if (group.includes(word)) {
      group.forEach((synonym) => addWord(synonym, EXACT_PENALTY, null));
    } else if (matchesSynonymPrefix && group[0].startsWith(word)) {
      group.forEach((synonym) => addWord(synonym, LAST_PREFIX_PENALTY, null));
    }
  }
  if (word.length >= MIN_TYPO_WORD_LENGTH && word.length <= MAX_TYPO_WORD_LENGTH) {
    const matchesPrefix = isLast && word.length >= MIN_TYPO_PREFIX_LENGTH;
    for (const edit of listEdits(vocabulary, word)) {
      addWord(edit, TYPO_PENALTY, matchesPrefix ? TYPO_PREFIX_PENALTY : null);
    }
  }
  const statePenalties = isFirst ? null : computeStatePenalties(word, isLast);
  return { wordPenalties, wordIds, postingCount, statePenalties };
}

/** The last word may be half typed. Any word but the first may name a state. */
export function createQueryTerms(index: PlaceIndex, words: readonly string[]): QueryTerm[] {
  return words.map((word, wordIndex) =>
    createTerm(index, word, wordIndex === 0, wordIndex === words.length - 1),
  );
}

export function hasVocabularyWord(index: PlaceIndex, word: string): boolean {
  const vocabulary = index.getVocabulary();
  return vocabulary[findLowerBound(vocabulary, word)] === word;
}

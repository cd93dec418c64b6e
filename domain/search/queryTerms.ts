import type { PlaceIndex } from "./placeIndex";
import { STATES } from "./placeSnapshotLayout";
import { STATE_WORDS, SYNONYM_GROUPS } from "./words";

/** What a match costs an entry's score. `wordPenalties` holds 0 for no match, so none is 0. */
export const EXACT_PENALTY = 1;
const LAST_PREFIX_PENALTY = 7;
const INNER_PREFIX_PENALTY = 16;
/** A doubled letter or a final "s", added or left out. */
const COMMON_TYPO_PENALTY = 12;
const TYPO_PENALTY = 34;
const FIRST_LETTER_TYPO_PENALTY = 46;
/** Added to a typo's penalty when the word is also half typed. */
const TYPO_PREFIX_PENALTY = 16;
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

/** Visits the strings one deletion, transposition, substitution or insertion away from `word`. */
function visitEdits(
  vocabulary: readonly string[],
  word: string,
  visitEdit: (edit: string, penalty: number) => void,
): void {
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    if (!hasPrefix(vocabulary, head)) return;
    const rest = word.slice(index);
    const tail = word.slice(index + 1);
    const penalty = index === 0 ? FIRST_LETTER_TYPO_PENALTY : TYPO_PENALTY;
    const isCommonDeletion = rest[0] === word[index - 1] || rest === "s";
    if (rest) visitEdit(head + tail, isCommonDeletion ? COMMON_TYPO_PENALTY : penalty);
    if (tail) visitEdit(head + tail[0] + rest[0] + tail.slice(1), penalty);
    for (const letter of LETTERS) {
      const isCommonInsertion = letter === word[index - 1] || letter + rest === "s";
      visitEdit(head + letter + rest, isCommonInsertion ? COMMON_TYPO_PENALTY : penalty);
      if (rest) visitEdit(head + letter + tail, penalty);
    }
  }
}

function computeStatePenalties(word: string, isLast: boolean): number[] | null {
  const penalties = STATES.map((state) => {
    if (STATE_WORDS[state].includes(word)) return EXACT_PENALTY;
    const isPrefix = isLast && STATE_WORDS[state].some((stateWord) => stateWord.startsWith(word));
    return isPrefix ? STATE_PREFIX_PENALTY : 0;
  });
  return penalties.some((penalty) => penalty > 0) ? penalties : null;
}

function createTerm(
  index: PlaceIndex,
  word: string,
  { isFirst, isLast, allowsTypos }: { isFirst: boolean; isLast: boolean; allowsTypos: boolean },
): QueryTerm {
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
  if (allowsTypos && word.length >= MIN_TYPO_WORD_LENGTH && word.length <= MAX_TYPO_WORD_LENGTH) {
    const matchesPrefix = isLast && word.length >= MIN_TYPO_PREFIX_LENGTH;
    visitEdits(vocabulary, word, (edit, penalty) =>
      addWord(edit, penalty, matchesPrefix ? penalty + TYPO_PREFIX_PENALTY : null),
    );
  }
  const statePenalties = isFirst ? null : computeStatePenalties(word, isLast);
  return { wordPenalties, wordIds, postingCount, statePenalties };
}

/** The last word may be half typed. Any word but the first may name a state. */
export function createQueryTerms(
  index: PlaceIndex,
  words: readonly string[],
  { allowsTypos = true } = {},
): QueryTerm[] {
  return words.map((word, wordIndex) => {
    const isLast = wordIndex === words.length - 1;
    return createTerm(index, word, { isFirst: wordIndex === 0, isLast, allowsTypos });
  });
}

export function hasVocabularyWord(index: PlaceIndex, word: string): boolean {
  const vocabulary = index.getVocabulary();
  return vocabulary[findLowerBound(vocabulary, word)] === word;
}

import { MAX_SEARCH_WORD_COUNT } from "../limits";
import { OPTIONAL_WORDS, PHRASE_ABBREVIATIONS, splitWords } from "./words";

const MIN_SPLIT_WORD_LENGTH = 2;
const POSTCODE_PATTERN = /^\d{4}$/;

export function splitQueryWords(text: string): string[] {
  // "N.S.W." is one word.
  const plainText = text.replace(/\b(?:[a-z]\.)+[a-z]\b/gi, (word) => word.replace(/\./g, ""));
  return splitWords(plainText)
    .flatMap((word, index) => (index > 0 && PHRASE_ABBREVIATIONS.get(word)) || word)
    .slice(0, MAX_SEARCH_WORD_COUNT);
}

function replaceWords(words: string[], index: number, count: number, replacements: string[]) {
  return [...words.slice(0, index), ...replacements, ...words.slice(index + count)];
}

/**
 * Other readings of a query, most likely first: without an extra space, with a missing space, and
 * without words such as "hotel" or a postcode.
 */
export function listAlternativeWords(
  words: string[],
  hasWord: (word: string) => boolean,
): string[][] {
  const alternatives: string[][] = [];
  words.forEach((word, index) => {
    const joinedWord = word + (words[index + 1] ?? "");
    if (joinedWord !== word) alternatives.push(replaceWords(words, index, 2, [joinedWord]));
    if (hasWord(word)) return;
    for (let end = word.length - MIN_SPLIT_WORD_LENGTH; end >= MIN_SPLIT_WORD_LENGTH; end--) {
      const parts = [word.slice(0, end), word.slice(end)];
      if (parts.every(hasWord)) alternatives.push(replaceWords(words, index, 1, parts));
    }
  });
  const requiredWords = words.filter(
    (word) => !OPTIONAL_WORDS.has(word) && !POSTCODE_PATTERN.test(word),
  );
  const hasOptionalWords = requiredWords.length > 0 && requiredWords.length < words.length;
  const limitedAlternatives = alternatives.slice(0, MAX_SEARCH_WORD_COUNT);
  return hasOptionalWords ? [...limitedAlternatives, requiredWords] : limitedAlternatives;
}

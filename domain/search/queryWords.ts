import { MAX_SEARCH_WORD_COUNT } from "../limits";
import { OPTIONAL_WORDS, PHRASE_ABBREVIATIONS, splitWords } from "./words";

const MIN_SPLIT_WORD_LENGTH = 2;
const MAX_RESPACED_QUERY_COUNT = 3;
const POSTCODE_PATTERN = /^\d{4}$/;

export function splitQueryWords(text: string): string[] {
  const plainText = text
    // "N.S.W." is one word.
    .replace(/\b(?:[a-z]\.)+[a-z]\b/gi, (word) => word.replace(/\./g, ""))
    // Word by word, this state's name would also match New South Wales.
    .replace(/[ ,]south australia\b/i, " sa");
  return splitWords(plainText)
    .flatMap((word, index) => (index > 0 && PHRASE_ABBREVIATIONS.get(word)) || word)
    .slice(0, MAX_SEARCH_WORD_COUNT);
}

function replaceWords(words: string[], index: number, count: number, replacements: string[]) {
  return [...words.slice(0, index), ...replacements, ...words.slice(index + count)];
}

/** The query with one space removed or added, where that gives words of the vocabulary. */
export function listRespacedWords(words: string[], hasWord: (word: string) => boolean): string[][] {
  const alternatives: string[][] = [];
  words.forEach((word, index) => {
    const joinedWord = word + (words[index + 1] ?? "");
    if (joinedWord !== word && hasWord(joinedWord)) {
      alternatives.push(replaceWords(words, index, 2, [joinedWord]));
    }
    if (hasWord(word)) return;
    for (let end = word.length - MIN_SPLIT_WORD_LENGTH; end >= MIN_SPLIT_WORD_LENGTH; end--) {
      const parts = [word.slice(0, end), word.slice(end)];
      if (parts.every(hasWord)) alternatives.push(replaceWords(words, index, 1, parts));
    }
  });
  return alternatives.slice(0, MAX_RESPACED_QUERY_COUNT);
}

/** Removes a postcode, and words such as "hotel" that the dataset's name may lack. */
export function removeOptionalWords(words: string[]): string[] {
  return words.filter((word) => !OPTIONAL_WORDS.has(word) && !POSTCODE_PATTERN.test(word));
}

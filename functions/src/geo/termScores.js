import { distance as getEditDistance } from 'fastest-levenshtein';

// One point weighs as much as a tenfold population.
export const EXACT_SCORE = 2.5;
const LEADING_WORDS_SCORE = 1.7;
const PREFIX_SCORE = 0.8;
const INNER_WORDS_SCORE = 0.5;
const INNER_PREFIX_SCORE = -0.5;
const SCORE_PER_TYPO = -1.5;

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

/** Returns true if each of `words` matches a different word of `term`, in any order. */
function hasAllWords(term, words, isMatch) {
  if (!words.every((word) => term.includes(word))) {
    return false;
  }
  const unmatchedWords = term.split(' ');
  for (const word of words) {
    const index = unmatchedWords.findIndex((termWord) => isMatch(termWord, word));
    if (index === -1) {
      return false;
    }
    unmatchedWords.splice(index, 1);
  }
  return true;
}

/** Scores `term` against a query's `text` and its `words`, or returns null. `isComplete` rules out prefixes. */
export function scoreLiteralMatch(term, { text, words, isComplete }) {
  if (term === text) {
    return EXACT_SCORE;
  }
  if (term.startsWith(text)) {
    const prefixScore = isComplete ? null : PREFIX_SCORE;
    return term[text.length] === ' ' ? LEADING_WORDS_SCORE : prefixScore;
  }
  if (!hasAllWords(term, words, (termWord, word) => termWord.startsWith(word))) {
    return null;
  }
  if (hasAllWords(term, words, (termWord, word) => termWord === word)) {
    return INNER_WORDS_SCORE;
  }
  return isComplete ? null : INNER_PREFIX_SCORE;
}

export function getMaxTypoCount(text) {
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO) {
    return 0;
  }
  return text.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

function sortLetters(text) {
  return [...text].sort().join('');
}

/** Scores `term` as the intended spelling of `text`, or returns null if they differ too much. */
export function scoreTypoMatch(term, { text }) {
  const maxTypoCount = getMaxTypoCount(text);
  if (maxTypoCount === 0 || Math.abs(term.length - text.length) > maxTypoCount) {
    return null;
  }
  const editCount = getEditDistance(term, text);
  const isTransposition = editCount === 2 && sortLetters(term) === sortLetters(text);
  const typoCount = isTransposition ? 1 : editCount;
  return typoCount <= maxTypoCount ? typoCount * SCORE_PER_TYPO : null;
}

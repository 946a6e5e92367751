import { listCountryAliases } from './countries.js';
import { buildSearchTerm } from './searchTerms.js';
import { scoreTypoMatch } from './termScores.js';

const MAX_QUALIFIER_WORD_COUNT = 8;
const MIN_PREFIX_LENGTH = 2;

function listAreaWords({ names, aliases, countryCode }) {
  const text = [...names, ...aliases, ...listCountryAliases(countryCode)].join(' ');
  return [...new Set(buildSearchTerm(text).split(' '))];
}

function hasMatchingWord(areaWords, text) {
  if (text.length < MIN_PREFIX_LENGTH) {
    return areaWords.includes(text);
  }
  return areaWords.some((word) => word.startsWith(text) || scoreTypoMatch(word, { text }) !== null);
}

/**
 * Returns a function that lists the interpretations of a query. "paris france" is either a name, or the
 * complete name "paris" with a qualifier that restricts it to the `areas` of France.
 */
export function createQueryParser(locations) {
  const allAreas = [...new Set(locations.map(({ area }) => area))];
  const wordsByArea = new Map(allAreas.map((area) => [area, listAreaWords(area)]));

  return function listInterpretations(queryWords) {
    const interpretations = [
      { text: queryWords.join(' '), words: queryWords, isComplete: false, areas: null },
    ];
    let words = queryWords;
    let areas = allAreas;
    while (words.length > 1 && interpretations.length <= MAX_QUALIFIER_WORD_COUNT) {
      const qualifier = words.at(-1);
      words = words.slice(0, -1);
      areas = areas.filter((area) => hasMatchingWord(wordsByArea.get(area), qualifier));
      if (areas.length === 0) {
        break;
      }
      interpretations.push({ text: words.join(' '), words, isComplete: true, areas: new Set(areas) });
    }
    return interpretations;
  };
}

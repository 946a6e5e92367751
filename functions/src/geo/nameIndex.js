import { createQueryParser } from './queryParser.js';
import { EXACT_SCORE, getMaxTypoCount, scoreLiteralMatch, scoreTypoMatch } from './termScores.js';
import { createTermTable } from './termTable.js';

const ALTERNATE_NAME_PENALTY = 1.5;
const QUALIFIER_PENALTY = 1;

function* matchEntries(entries, interpretations, scoreTerm) {
  for (const { term, location, isAlternate } of entries) {
    for (const interpretation of interpretations) {
      const { areas } = interpretation;
      const termScore = !areas || areas.has(location.area) ? scoreTerm(term, interpretation) : null;
      if (termScore !== null) {
        const penalty = (isAlternate ? ALTERNATE_NAME_PENALTY : 0) + (areas ? QUALIFIER_PENALTY : 0);
        yield { location, textScore: termScore - penalty, isExact: termScore === EXACT_SCORE };
      }
    }
  }
}

export function createNameIndex(locations) {
  const termTable = createTermTable(locations);
  const listInterpretations = createQueryParser(locations);

  return {
    /** Yields `{ location, textScore }` for each name that matches `words`; with typos only if none is exact. */
    *findMatches(words) {
      const interpretations = listInterpretations(words);
      let hasExactMatch = false;
      for (const match of matchEntries(
        termTable.scanByWordPrefix(words[0]),
        interpretations,
        scoreLiteralMatch,
      )) {
        hasExactMatch ||= match.isExact;
        yield match;
      }
      for (const interpretation of interpretations) {
        const maxTypoCount = getMaxTypoCount(interpretation.text);
        if (!hasExactMatch && maxTypoCount > 0) {
          const entries = termTable.scanBySimilarity(interpretation.text, maxTypoCount);
          yield* matchEntries(entries, [interpretation], scoreTypoMatch);
        }
      }
    },
  };
}

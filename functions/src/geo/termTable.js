import { listAlternateTerms, listPrimaryTerms } from './searchTerms.js';

// Each term follows a space, so that every word does. An object for each of the 300,000 terms would
// scan several times slower than this one string, and exceed the function's memory budget.
function concatenateTerms(locations) {
  const offsets = [0];
  const locationIndexes = [];
  const alternateFlags = [];
  const locationTexts = locations.map((location, locationIndex) => {
    const primaryTerms = listPrimaryTerms(location);
    const terms = [...new Set([...primaryTerms, ...listAlternateTerms(location)])];
    for (const term of terms) {
      offsets.push(offsets.at(-1) + 1 + term.length);
      locationIndexes.push(locationIndex);
      alternateFlags.push(!primaryTerms.includes(term));
    }
    return terms.join(' ');
  });
  return { corpus: ['', ...locationTexts].join(' '), offsets, locationIndexes, alternateFlags };
}

/** Stores the search terms of `locations`. Its scans yield candidates as `{ term, location, isAlternate }`. */
export function createTermTable(locations) {
  const { corpus, offsets, locationIndexes, alternateFlags } = concatenateTerms(locations);

  function getEntry(index) {
    const term = corpus.slice(offsets[index] + 1, offsets[index + 1]);
    return { term, location: locations[locationIndexes[index]], isAlternate: alternateFlags[index] };
  }

  return {
    /** Yields the terms that have a word starting with `prefix`. */
    *scanByWordPrefix(prefix) {
      const pattern = ` ${prefix}`;
      let index = 0;
      let offset = corpus.indexOf(pattern);
      while (offset !== -1) {
        while (offsets[index + 1] <= offset) {
          index += 1;
        }
        yield getEntry(index);
        offset = corpus.indexOf(pattern, offsets[index + 1]);
      }
    },

    /** Yields the terms of similar length that start or end as `text` does; one typo cannot change both ends. */
    *scanBySimilarity(text, maxLengthDifference) {
      const firstCode = text.charCodeAt(0);
      const lastCode = text.charCodeAt(text.length - 1);
      for (let index = 0; index < locationIndexes.length; index += 1) {
        const start = offsets[index] + 1;
        const end = offsets[index + 1];
        const hasSimilarLength = Math.abs(end - start - text.length) <= maxLengthDifference;
        if (
          hasSimilarLength &&
          (corpus.charCodeAt(start) === firstCode || corpus.charCodeAt(end - 1) === lastCode)
        ) {
          yield getEntry(index);
        }
      }
    },
  };
}

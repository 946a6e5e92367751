// About half a block. The data lacks many doors, so the closest known number stands in for a missing one.
const MAX_NUMBER_GAP = 50;
const OPPOSITE_SIDE_GAP = 10;
const PENALTY_PER_NUMBER = 0.02;

function getNumberGap(knownNumber, houseNumber) {
  if (knownNumber === null) {
    return Infinity;
  }
  const difference = Math.abs(knownNumber - houseNumber);
  return difference % 2 === 0 ? difference : difference + OPPOSITE_SIDE_GAP;
}

function locateHouse({ location: section, textScore }, houseNumber) {
  const gaps = section.houseNumbers.map((knownNumber) => getNumberGap(knownNumber, houseNumber));
  const gap = Math.min(...gaps);
  if (gap > MAX_NUMBER_GAP) {
    // The street itself remains a result, below any house on it.
    return { location: section, textScore: textScore - 2 * MAX_NUMBER_GAP * PENALTY_PER_NUMBER };
  }
  const index = gaps.indexOf(gap);
  const name = `${section.name} ${houseNumber}`;
  return {
    location: { ...section, name, lat: section.lats[index], lng: section.lngs[index] },
    textScore: textScore - gap * PENALTY_PER_NUMBER,
  };
}

/** Yields the matches of `words` as an address, whose last number is the house number. */
export function* findHouseMatches(streetNameIndex, words) {
  const numberIndex = words.findLastIndex((word) => /^[1-9]\d*$/.test(word));
  const streetWords = words.filter((word, index) => index !== numberIndex && word !== 'bis');
  if (numberIndex === -1 || streetWords.length === 0) {
    return;
  }
  for (const match of streetNameIndex.findMatches(streetWords)) {
    yield locateHouse(match, Number(words[numberIndex]));
  }
}

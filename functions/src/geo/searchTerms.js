import { normalizeSearchText } from '@rambla/domain';

const ABBREVIATIONS = {
  av: 'avenida',
  avda: 'avenida',
  bv: 'bulevar',
  bvar: 'bulevar',
  cno: 'camino',
  dr: 'doctor',
  ft: 'fort',
  gral: 'general',
  mt: 'mount',
  st: 'saint',
};
// A last word is not expanded: it may be the start of another word that is still being typed.
const ABBREVIATION_PATTERN = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})(?= )`, 'g');
const STREET_TYPE_PATTERN = /^(avenida|bulevar|calle|camino) /;

/** Returns the form in which names and queries are compared. */
export function buildSearchTerm(text) {
  return normalizeSearchText(text).replace(ABBREVIATION_PATTERN, (word) => ABBREVIATIONS[word]);
}

/** Returns the terms of a location's own name. People name "Avenida Italia" as just "Italia". */
export function listPrimaryTerms({ name, streetId }) {
  const term = buildSearchTerm(name);
  return streetId && STREET_TYPE_PATTERN.test(term) ? [term, term.replace(STREET_TYPE_PATTERN, '')] : [term];
}

export function listAlternateTerms({ alternateNames }) {
  return alternateNames ? alternateNames.split(',').map(buildSearchTerm) : [];
}

import { INTEREST_LABELS, sliceGraphemes } from '@rambla/domain';

export const SEPARATOR = ' · ';

/** Returns `count` with its noun: "1 place", "3 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / 5) * 5;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  const maximumFractionDigits = roundedMeters < 10_000 ? 1 : 0;
  return `${(roundedMeters / 1000).toLocaleString('en', { maximumFractionDigits })} km`;
}

export function formatInterests(interests) {
  return interests.map((interest) => INTEREST_LABELS[interest]).join(SEPARATOR);
}

/** Splits "Canelones 820, Barrio Sur, Montevideo" into its first part and the rest. */
export function splitAddress(address) {
  const [title, ...areaParts] = address.split(', ');
  return { title, area: areaParts.join(', ') };
}

export function formatShortAddress(address) {
  return address.split(', ').slice(0, 2).join(SEPARATOR);
}

export function getInitial(text) {
  return sliceGraphemes(text, 1).toUpperCase();
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

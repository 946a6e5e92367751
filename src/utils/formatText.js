import { formatMoney, INTEREST_LABELS, sliceGraphemes } from '@rambla/domain';

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `count` with its noun: "1 place", "3 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function formatPrice(amountCents, currency) {
  return amountCents === 0 ? 'Free' : formatMoney(amountCents, currency);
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
  return joinDetails(...interests.map((interest) => INTEREST_LABELS[interest]));
}

/** Splits "Canelones 820, Barrio Sur, Montevideo" into its first part and the rest. */
export function splitAddress(address) {
  const [title, ...areaParts] = address.split(', ');
  return { title, area: areaParts.join(', ') };
}

/** Returns the second part of an address: the neighbourhood of a street, or the region of a town. */
export function getAreaName(address) {
  return address.split(', ')[1];
}

export function formatShortAddress(address) {
  return joinDetails(...address.split(', ').slice(0, 2));
}

/** A sentence that starts with a Hebrew or Arabic name would otherwise be laid out from right to left. */
export function forceLeftToRight(text) {
  return /^[\u0590-\u08ff]/.test(text) ? `\u200e${text}` : text;
}

export function getInitial(text) {
  return sliceGraphemes(text, 1).toUpperCase();
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

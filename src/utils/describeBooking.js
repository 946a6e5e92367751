import { formatLocalDate } from '@rambla/domain';
import { formatCount, formatPrice, joinDetails } from './formatText.js';
import { formatPlacePeriod } from './formatTime.js';

export function describeCalendarPrice({ kind, slotMinutes, priceCents, currency }) {
  const price = formatPrice(priceCents, currency);
  return kind === 'hourly' ? joinDetails(`${slotMinutes} min`, price) : `${price} a night`;
}

/** Returns "11 Apr – 13 Apr · 2 nights". Nights are local dates, so no time zone is involved. */
export function describeStay(arrivalDate, departureDate, nightCount) {
  return joinDetails(
    `${formatLocalDate(arrivalDate, 'D MMM')} – ${formatLocalDate(departureDate, 'D MMM')}`,
    formatCount(nightCount, 'night'),
  );
}

export function describeBookingTime({ kind, dates, unitCount, start, end, timeZone }) {
  return kind === 'hourly'
    ? formatPlacePeriod(start, end, timeZone)
    : describeStay(dates[0], dates.at(-1), unitCount);
}

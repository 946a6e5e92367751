import {
  DAY_MS,
  DomainError,
  findSlot,
  getLocalDate,
  getStayInterval,
  getZonedTime,
  isDateOffered,
  isSlotOffered,
  listLocalDates,
  MAX_NIGHT_COUNT,
} from '@rambla/domain';

function assertOffered(isOffered) {
  if (!isOffered) {
    throw new DomainError('time_not_offered');
  }
}

function resolveSlot(calendar, { start }, now) {
  const slot = start && findSlot(calendar, start);
  assertOffered(slot && isSlotOffered(calendar, slot, now));
  const date = getLocalDate(start, calendar.timeZone);
  assertOffered(isDateOffered(calendar, date, getLocalDate(now, calendar.timeZone)));

  return {
    interval: { start, end: slot.end },
    start: new Date(start),
    end: new Date(slot.end),
    dates: [date],
    unitCount: 1,
  };
}

function resolveStay(calendar, { arrivalDate, departureDate }, now) {
  const { timeZone, minNights, arrivalTime, departureTime } = calendar;
  const interval = getStayInterval(arrivalDate, departureDate);
  const nightCount = (interval.end - interval.start) / DAY_MS;
  assertOffered(Number.isInteger(nightCount));
  if (nightCount < minNights || nightCount > MAX_NIGHT_COUNT) {
    throw new DomainError('night_count_invalid', { minNights, maxNights: MAX_NIGHT_COUNT });
  }
  const nights = listLocalDates(arrivalDate, departureDate);
  const today = getLocalDate(now, timeZone);
  assertOffered(nights.every((date) => isDateOffered(calendar, date, today)));

  return {
    interval,
    start: new Date(getZonedTime(arrivalDate, arrivalTime, timeZone)),
    end: new Date(getZonedTime(departureDate, departureTime, timeZone)),
    dates: [...nights, departureDate],
    unitCount: nightCount,
  };
}

/**
 * Checks a customer's `selection` against what `calendar` offers. Returns the booking's `start` and `end`, the
 * `interval` that it holds, the local `dates` that it touches, and its `unitCount` of slots or nights.
 */
export function resolveSelection(calendar, selection, now) {
  return calendar.kind === 'hourly'
    ? resolveSlot(calendar, selection, now)
    : resolveStay(calendar, selection, now);
}

import { getMonthKey, listTakenIntervals } from '@rambla/domain';
import { uniq } from 'es-toolkit/array/uniq';
import {
  saveCalendar,
  setDateBlocked,
  setSlotBlocked,
  watchAvailability,
  watchCalendar,
  watchOwnCalendars,
  watchPlaceCalendars,
} from '../../services/calendars.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function useCalendar(calendarId) {
  return useLiveQuery('calendar', watchCalendar, { calendarId });
}

export function usePlaceCalendars(placeId) {
  return useLiveList('placeCalendars', watchPlaceCalendars, { placeId });
}

export function useOwnCalendars() {
  return useLiveList('ownCalendars', watchOwnCalendars, { userId: useUserId() });
}

/** A live query of the intervals that are taken in the months of the local `dates`: one read a month. */
export function useTakenIntervals(calendarId, dates) {
  const query = useLiveQuery('availability', watchAvailability, {
    calendarId,
    monthKeys: uniq(dates.map(getMonthKey)).sort(),
  });
  return { ...query, data: query.data && listTakenIntervals(query.data) };
}

export function useSaveCalendar() {
  return useServiceMutation(saveCalendar, { hasInlineError: true, successMessage: 'Calendar saved.' });
}

export function useSetDateBlocked() {
  return useServiceMutation(setDateBlocked);
}

export function useSetSlotBlocked() {
  return useServiceMutation(setSlotBlocked);
}

import { sortBy } from 'es-toolkit/array/sortBy';
import {
  cancelEvent,
  publishEvent,
  saveEvent,
  setDoorStaff,
  watchEvent,
  watchOwnEvents,
  watchTicketTypes,
  watchUpcomingEvents,
} from '../../services/events.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** A live query of an event with its `ticketTypes`. */
export function useEvent(eventId) {
  const eventQuery = useLiveQuery('event', watchEvent, { eventId });
  const { data: ticketTypes } = useLiveQuery('ticketTypes', watchTicketTypes, { eventId });
  return { ...eventQuery, data: ticketTypes && eventQuery.data && { ...eventQuery.data, ticketTypes } };
}

export function useUpcomingEvents(scopeField, scopeValue) {
  const query = useLiveList('upcomingEvents', watchUpcomingEvents, { scopeField, scopeValue });
  return { ...query, data: query.data && sortBy(query.data, ['startsAt']) };
}

export function useOwnEvents() {
  return useLiveList('ownEvents', watchOwnEvents, { userId: useUserId() });
}

export function useSaveEvent() {
  return useServiceMutation(saveEvent, { hasInlineError: true, successMessage: 'Event saved.' });
}

export function usePublishEvent() {
  return useServiceMutation(publishEvent, { successMessage: 'The event is published.' });
}

export function useCancelEvent() {
  return useServiceMutation(cancelEvent, { successMessage: 'Cancelled. Refunds start within a minute.' });
}

export function useSetDoorStaff() {
  return useServiceMutation(setDoorStaff);
}

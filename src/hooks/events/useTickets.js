import { getSearchPrefix, SECOND_MS } from '@rambla/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  buyTickets,
  getAdmissions,
  listAttendees,
  refundTicket,
  watchEventTickets,
  watchPastTickets,
} from '../../services/tickets.service.js';
import { useWalletStore } from '../../store/walletStore.js';
import { useUserId } from '../auth/useSession.js';
import { useCheckout } from '../payments/useCheckout.js';
import { useLiveList } from '../useLiveQuery.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const ADMISSIONS_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** The user's tickets from the offline copy, which useWalletSync keeps current. */
export function useStoredTickets() {
  return useWalletStore(({ tickets }) => tickets);
}

/** A query of the user's tickets for `eventId`: the stored ones, or those on the server if none is stored. */
export function useEventTickets(eventId) {
  const storedTickets = useStoredTickets()?.filter((ticket) => ticket.eventId === eventId) ?? [];
  const isStored = storedTickets.length > 0;
  const query = useLiveList(
    'eventTickets',
    watchEventTickets,
    { userId: useUserId(), eventId },
    { isEnabled: !isStored },
  );
  return isStored ? { data: storedTickets } : query;
}

/** A paged query of the tickets of events that have ended, which the offline copy drops after a day. */
export function useTicketHistory() {
  return useLiveList('ticketHistory', watchPastTickets, { userId: useUserId() });
}

export function useTicketCheckout(eventId) {
  const navigation = useNavigation();
  return useCheckout({
    checkoutKey: `event:${eventId}`,
    createPurchase: buyTickets,
    onSuccess: () => navigation.replace('Tickets', { eventId }),
  });
}

/** Returns `{ admittedCount, ticketCount, salesCents }`, polled while the screen has focus. */
export function useAdmissions(eventId) {
  return useServiceQuery(
    'admissions',
    getAdmissions,
    { eventId },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: ADMISSIONS_POLL_INTERVAL_MS },
  ).data;
}

/** A paged query of the tickets whose holder's name matches `text`. If `requiresName`, it is empty without one. */
export function useAttendees(eventId, text, requiresName) {
  const { backend } = usePlatform();
  const isEnabled = !requiresName || getSearchPrefix(text) !== '';
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching, isFetchingNextPage } =
    useInfiniteQuery({
      queryKey: ['attendees', eventId, text],
      queryFn: ({ pageParam: afterTicketId }) => listAttendees(backend, { eventId, text, afterTicketId }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      enabled: isEnabled,
      staleTime: 0,
    });

  return {
    data: isEnabled ? data?.pages.flatMap(({ tickets }) => tickets) : [],
    error,
    refetch,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
    isLoadingMore: isFetchingNextPage,
  };
}

export function useRefundTicket() {
  return useServiceMutation(refundTicket, {
    invalidates: ['attendees', 'admissions'],
    successMessage: 'Ticket refunded.',
  });
}

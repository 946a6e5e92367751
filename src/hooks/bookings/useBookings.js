import { useNavigation } from '@react-navigation/native';
import {
  cancelBooking,
  confirmBooking,
  createBooking,
  declineBooking,
  watchBooking,
  watchCalendarBookings,
  watchCustomerBookings,
  watchProviderRequests,
} from '../../services/bookings.service.js';
import { useWalletStore } from '../../store/walletStore.js';
import { useUserId } from '../auth/useSession.js';
import { useCheckout } from '../payments/useCheckout.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** Falls back to the offline copy until the live booking arrives. */
export function useBooking(bookingId) {
  const storedBooking = useWalletStore(({ bookings }) => bookings?.find(({ id }) => id === bookingId));
  const query = useLiveQuery('booking', watchBooking, { bookingId });
  return { ...query, data: query.data ?? storedBooking };
}

export function useStoredBookings() {
  return { data: useWalletStore(({ bookings }) => bookings) };
}

export function useBookingHistory() {
  return useLiveList('customerBookings', watchCustomerBookings, { userId: useUserId() });
}

export function useBookingRequests(calendarId) {
  return useLiveList('calendarBookings', watchCalendarBookings, {
    userId: useUserId(),
    calendarId,
    statuses: ['requested'],
  });
}

/** The requests that wait on any of the user's calendars. */
export function useProviderRequests(options) {
  return useLiveList('providerRequests', watchProviderRequests, { userId: useUserId() }, options);
}

export function useDayBookings(calendarId, date) {
  return useLiveList('calendarBookings', watchCalendarBookings, {
    userId: useUserId(),
    calendarId,
    date,
    statuses: ['confirmed', 'completed'],
  });
}

export function useBookingCheckout(calendarId) {
  const navigation = useNavigation();
  return useCheckout({
    checkoutKey: `calendar:${calendarId}`,
    createPurchase: createBooking,
    onSuccess: (bookingId) => navigation.replace('Booking', { bookingId }),
  });
}

export function useConfirmBooking() {
  return useServiceMutation(confirmBooking, { successMessage: 'Booking confirmed.' });
}

export function useDeclineBooking() {
  return useServiceMutation(declineBooking, { successMessage: 'Request declined.' });
}

export function useCancelBooking() {
  return useServiceMutation(cancelBooking, { successMessage: 'Booking cancelled.' });
}

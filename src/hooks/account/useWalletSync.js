import { DAY_MS } from '@rambla/domain';
import { useEffect } from 'react';
import { watchBookingsEndingAfter } from '../../services/bookings.service.js';
import { watchTicketsEndingAfter } from '../../services/tickets.service.js';
import { useWalletStore } from '../../store/walletStore.js';
import { subscribeWithRetry } from '../../utils/subscribeWithRetry.js';
import { useUserId } from '../auth/useSession.js';
import { usePlatform } from '../usePlatform.js';

const WATCHERS = { bookings: watchBookingsEndingAfter, tickets: watchTicketsEndingAfter };

/** Stores bookings and tickets as soon as they exist, whichever screen is open. Mounted once for a member. */
export function useWalletSync() {
  const { backend } = usePlatform();
  const userId = useUserId();

  useEffect(() => {
    const params = { userId, time: Date.now() - DAY_MS, rowLimit: 500 };
    const unsubscribers = Object.entries(WATCHERS).map(([fieldName, watchRecords]) =>
      subscribeWithRetry((observer) => watchRecords(backend, params, observer), {
        onData: (records) => useWalletStore.setState({ [fieldName]: records }),
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [backend, userId]);
}

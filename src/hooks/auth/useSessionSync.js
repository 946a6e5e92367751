import { SECOND_MS } from '@rambla/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchAccount, watchUser } from '../../services/account.service.js';
import { watchAuthUser } from '../../services/auth.service.js';
import { setConnectionFault } from '../../store/connectionStore.js';
import { useSessionStore } from '../../store/sessionStore.js';
import { resetUserStores } from '../../store/stores.js';
import { subscribeWithRetry } from '../../utils/subscribeWithRetry.js';
import { usePlatform } from '../usePlatform.js';
import { useUserId } from './useSession.js';

// A listener is also stale for a moment while it reconnects.
const STALE_TOLERANCE_MS = 2 * SECOND_MS;

/** The account listener is always attached, so its state tells whether the database is reachable. */
function syncAccount(backend, userId) {
  let staleTimer;
  function clearDatabaseFault() {
    clearTimeout(staleTimer);
    setConnectionFault('database', false);
  }

  const unsubscribe = subscribeWithRetry((observer) => watchAccount(backend, { userId }, observer), {
    onData(account) {
      clearDatabaseFault();
      useSessionStore.setState({ account });
    },
    onStale() {
      clearTimeout(staleTimer);
      staleTimer = setTimeout(() => setConnectionFault('database', true), STALE_TOLERANCE_MS);
    },
  });
  return () => {
    unsubscribe();
    clearDatabaseFault();
  };
}

function syncProfile(backend, userId) {
  return subscribeWithRetry((observer) => watchUser(backend, { userId }, observer), {
    onData: (profile) => useSessionStore.setState({ profile }),
  });
}

/** Keeps the session store equal to Firebase Auth and the user's own documents. Mounted once. */
export function useSessionSync() {
  const { backend, reminders } = usePlatform();
  const queryClient = useQueryClient();
  const userId = useUserId();

  useEffect(
    () =>
      watchAuthUser(backend, (authUser) => {
        if (authUser.userId !== useSessionStore.getState().userId) {
          resetUserStores();
          queryClient.clear();
          reminders.replaceAll([]);
          useSessionStore.setState(authUser);
        }
      }),
    [backend, queryClient, reminders],
  );
  useEffect(() => (userId ? syncProfile(backend, userId) : undefined), [backend, userId]);
  useEffect(() => (userId ? syncAccount(backend, userId) : undefined), [backend, userId]);
}

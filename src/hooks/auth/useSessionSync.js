import { DISPLAY_ID_PREFIX, SECOND_MS } from '@rambla/domain';
import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { watchAccount, watchUser } from '../../services/account.service.js';
import { watchAuthUser } from '../../services/auth.service.js';
import { watchDisplay } from '../../services/displays.service.js';
import { setConnectionFault } from '../../store/connectionStore.js';
import { useSessionStore } from '../../store/sessionStore.js';
import { resetUserStores } from '../../store/stores.js';
import { subscribeWithRetry } from '../../utils/subscribeWithRetry.js';
import { usePlatform } from '../usePlatform.js';
import { useUserId } from './useSession.js';

// A listener is also stale for a moment while it reconnects.
const STALE_TOLERANCE_MS = 2 * SECOND_MS;

/**
 * Keeps the session's `fieldName` equal to a document of the signed-in user while `isEnabled`.
 * Such a listener is always attached, so its state tells whether the database is reachable.
 */
function useSessionDocument(fieldName, watchRecord, isEnabled) {
  const { backend } = usePlatform();
  const userId = useUserId();

  useEffect(() => {
    if (!userId || !isEnabled) {
      return undefined;
    }
    let staleTimer;
    function clearFault() {
      clearTimeout(staleTimer);
      setConnectionFault(fieldName, false);
    }

    const unsubscribe = subscribeWithRetry((observer) => watchRecord(backend, { userId }, observer), {
      onData(record) {
        clearFault();
        useSessionStore.setState({ [fieldName]: record });
      },
      onStale() {
        clearTimeout(staleTimer);
        staleTimer = setTimeout(() => setConnectionFault(fieldName, true), STALE_TOLERANCE_MS);
      },
    });
    return () => {
      unsubscribe();
      clearFault();
    };
  }, [backend, fieldName, isEnabled, userId, watchRecord]);
}

/** Keeps the session store equal to Firebase Auth and the user's own documents. Mounted once. */
export function useSessionSync() {
  const { backend, reminders } = usePlatform();
  const queryClient = useQueryClient();
  const isDisplay = useUserId()?.startsWith(DISPLAY_ID_PREFIX);

  useEffect(
    () =>
      watchAuthUser(backend, (authUser) => {
        if (authUser.userId !== useSessionStore.getState().userId) {
          resetUserStores();
          queryClient.clear();
          reminders.clearAll();
          Image.clearDiskCache();
          useSessionStore.setState(authUser);
        }
      }),
    [backend, queryClient, reminders],
  );
  useSessionDocument('profile', watchUser, !isDisplay);
  useSessionDocument('account', watchAccount, !isDisplay);
  useSessionDocument('display', watchDisplay, isDisplay);
}

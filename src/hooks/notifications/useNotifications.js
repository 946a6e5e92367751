import { DEFAULT_NOTIFICATION_SETTINGS } from '@rambla/domain';
import {
  updateNotificationSettings,
  watchNotifications,
  watchNotificationSettings,
} from '../../services/notifications.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** Returns the switches and `lastReadAt`, or undefined while they load. */
export function useNotificationSettings() {
  const { data } = useLiveQuery('notificationSettings', watchNotificationSettings, { userId: useUserId() });
  return data === undefined ? undefined : { ...DEFAULT_NOTIFICATION_SETTINGS, lastReadAt: 0, ...data };
}

/** The mutation takes the changed fields. */
export function useUpdateNotificationSettings() {
  const userId = useUserId();
  return useServiceMutation((backend, changes) => updateNotificationSettings(backend, { userId, changes }));
}

/** The notifications of the categories that are switched on, newest first, each with `isUnread`. */
export function useNotifications({ isUnreadOnly } = {}) {
  const settings = useNotificationSettings();
  const afterTime = isUnreadOnly ? settings?.lastReadAt : 0;
  const query = useLiveList(
    'notifications',
    watchNotifications,
    { userId: useUserId(), afterTime },
    { isEnabled: afterTime !== undefined },
  );

  const data =
    settings &&
    query.data
      ?.filter(({ category }) => settings[category] !== false)
      .map((notification) => ({ ...notification, isUnread: notification.createdAt > settings.lastReadAt }));
  return { ...query, data };
}

export function useUnreadNotificationCount() {
  return useNotifications({ isUnreadOnly: true }).data?.length ?? 0;
}

import { MINUTE_MS } from '@rambla/domain';
import { useEffect } from 'react';
import { NotificationRow } from '../../components/notifications/NotificationRow.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import {
  useNotifications,
  useUpdateNotificationSettings,
} from '../../hooks/notifications/useNotifications.js';
import { useNow } from '../../hooks/useNow.js';

export function NotificationsScreen({ navigation }) {
  const notificationsQuery = useNotifications();
  const { mutate: updateSettings } = useUpdateNotificationSettings();
  const now = useNow(MINUTE_MS);
  const latestUnreadAt = notificationsQuery.data?.find(({ isUnread }) => isUnread)?.createdAt;

  // They are marked as read on leaving, so that the new ones stay recognisable until then.
  useEffect(() => {
    if (!latestUnreadAt) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () => updateSettings({ lastReadAt: latestUnreadAt }));
  }, [latestUnreadAt, navigation, updateSettings]);

  return (
    <ScreenLayout title="Notifications">
      <QueryList
        query={notificationsQuery}
        skeleton={<ListSkeleton />}
        empty={
          <EmptyView
            icon="notifications-outline"
            title="Nothing new"
            message="Join requests, matches, orders and prizes show up here."
          />
        }
        renderItem={({ item: notification }) => <NotificationRow notification={notification} now={now} />}
      />
    </ScreenLayout>
  );
}

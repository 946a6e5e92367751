import { ConversationList } from '../../components/chat/ConversationList.js';
import { GameBanner } from '../../components/matching/GameBanner.js';
import { CountBadge } from '../../components/ui/Badge.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { IconDisc } from '../../components/ui/IconDisc.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { TabHeader } from '../../components/ui/ScreenHeader.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useChatRequests, useConversations } from '../../hooks/chat/useConversations.js';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { formatCount } from '../../utils/formatText.js';

export function ChatsScreen({ navigation }) {
  const findPlaceAction = useFindPlaceAction();
  const conversationsQuery = useConversations();
  const requestCount = useChatRequests().data?.length ?? 0;
  const notificationCount = useUnreadNotificationCount();

  const notificationsButton = (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={notificationCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  const requestsRow = requestCount > 0 && (
    <ListRow
      leading={<IconDisc icon="mail-unread-outline" />}
      title="Requests"
      caption={`${formatCount(requestCount, 'person wants', 'people want')} to chat`}
      trailing={<CountBadge count={requestCount} isNeutral />}
      onPress={() => navigation.navigate('ChatRequests')}
    />
  );

  return (
    <ScreenLayout header={<TabHeader text="Your chats" accentWord="chats" action={notificationsButton} />}>
      <ConversationList
        query={conversationsQuery}
        ListHeaderComponent={
          <>
            <GameBanner />
            {requestsRow}
          </>
        }
        empty={
          <EmptyView
            icon="chatbubbles-outline"
            title="No chats yet"
            message="Check in, then join a group or message someone in People."
            action={findPlaceAction}
          />
        }
      />
    </ScreenLayout>
  );
}

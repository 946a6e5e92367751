import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatFooter } from './ChatFooter.js';
import { DirectChatHeader, GroupChatHeader } from './ChatHeader.js';
import { MessageList } from './MessageList.js';
import { MessagesSkeleton } from './MessagesSkeleton.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useMarkAsRead } from '../../hooks/chat/useChatState.js';
import { useGroup } from '../../hooks/groups/useGroups.js';
import { Divider } from '../ui/Divider.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryView } from '../ui/QueryView.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { ScreenLayout } from '../ui/ScreenLayout.js';
import { Column } from '../ui/Stack.js';

/** The chat of a group or of two users. */
export function ChatPage({ conversation, messagesQuery }) {
  const { bottom } = useSafeAreaInsets();
  const isGroup = conversation.kind === 'group';
  const { data: group } = useGroup(isGroup ? conversation.id : null);
  const isHost = group?.hostId === useUserId();

  useMarkAsRead(conversation);

  function renderMessages(messages) {
    if (messages.length === 0) {
      return (
        <EmptyView icon="chatbubbles-outline" title="Say hello" message="There are no messages here yet." />
      );
    }
    return <MessageList messages={messages} isHost={isHost} onLoadOlder={messagesQuery.loadMore} />;
  }

  return (
    <ScreenLayout
      header={
        isGroup ? (
          <GroupChatHeader conversation={conversation} group={group} />
        ) : (
          <DirectChatHeader conversation={conversation} />
        )
      }
    >
      <Divider />
      {/* The keyboard covers the bottom inset, so the footer's padding for it is subtracted. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-bottom}
        style={styles.body}
      >
        <Column style={styles.body}>
          <QueryView query={messagesQuery} skeleton={<MessagesSkeleton />}>
            {renderMessages}
          </QueryView>
        </Column>
        <ScreenFooter>
          <ChatFooter conversation={conversation} messages={messagesQuery.data ?? []} />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});

import { useUserId } from '../../hooks/auth/useSession.js';
import { useOpenChat } from '../../hooks/chat/useConversations.js';
import { UserRow } from '../account/UserRow.js';
import { IconButton } from '../ui/IconButton.js';

/** The other party of an order or booking, in the role `roleName`, with the button that messages them. */
export function ContactRow({ userId, roleName }) {
  const { openChat, isPending } = useOpenChat();
  const isOtherUser = userId !== useUserId();
  const messageButton = (
    <IconButton
      icon="chatbubble-outline"
      label={`Message the ${roleName.toLowerCase()}`}
      isDisabled={isPending}
      onPress={() => openChat(userId)}
    />
  );

  return <UserRow userId={userId} caption={roleName} actions={isOtherUser && messageButton} />;
}

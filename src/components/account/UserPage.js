import { hasBlockBetween } from '@rambla/domain';
import { UserDetails } from './UserDetails.js';
import { useAccount, useOwnProfile } from '../../hooks/auth/useSession.js';
import { useOpenChat } from '../../hooks/chat/useConversations.js';
import { useBlockAction } from '../../hooks/moderation/useBlocks.js';
import { useReportAction, useSetSuspension } from '../../hooks/moderation/useReports.js';
import { showMenu } from '../../store/overlayStore.js';
import { Button } from '../ui/Button.js';
import { ErrorText } from '../ui/ErrorText.js';
import { IconButton } from '../ui/IconButton.js';
import { FooterNote } from '../ui/ScreenFooter.js';
import { ScreenLayout } from '../ui/ScreenLayout.js';
import { ScrollContent } from '../ui/ScrollContent.js';

export function UserPage({ user }) {
  const isOtherUser = user.id !== useOwnProfile().id;

  return (
    <ScreenLayout glowTone="accent" action={isOtherUser && <UserMenuButton user={user} />}>
      <ScrollContent footer={isOtherUser && <MessageButton user={user} />}>
        <UserDetails user={user} />
      </ScrollContent>
    </ScreenLayout>
  );
}

function MessageButton({ user }) {
  const isBlocked = hasBlockBetween(useAccount(), user.id);
  const { openChat, isPending, error } = useOpenChat({ hasInlineError: true });

  if (isBlocked || user.status !== 'active') {
    return <FooterNote text="You cannot message this person." />;
  }
  return (
    <>
      <ErrorText error={error} />
      <Button
        label="Message"
        icon="chatbubble-outline"
        isBusy={isPending}
        needsConnection
        onPress={() => openChat(user.id)}
      />
    </>
  );
}

function UserMenuButton({ user }) {
  const canReinstate = useOwnProfile().roles.includes('admin') && user.status === 'suspended';
  const setSuspension = useSetSuspension();
  const actions = [
    canReinstate && {
      icon: 'shield-checkmark-outline',
      label: 'Lift suspension',
      onPress: () => setSuspension.mutate({ otherUserId: user.id, isSuspended: false }),
    },
    useReportAction('user', user.id),
    useBlockAction(user.id),
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Profile options"
      onPress={() => showMenu({ title: user.displayName, actions })}
    />
  );
}

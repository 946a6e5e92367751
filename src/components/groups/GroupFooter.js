import { useNavigation } from '@react-navigation/native';
import { useJoinGroup, useLeaveGroup } from '../../hooks/groups/useGroups.js';
import { Button } from '../ui/Button.js';
import { FooterNote, ScreenFooter } from '../ui/ScreenFooter.js';

/** The next step for a user whose membership of `group` is in `state`, which is undefined without one. */
export function GroupFooter({ group: { id: groupId, privacy }, state }) {
  const navigation = useNavigation();
  const joinGroup = useJoinGroup();
  const leaveGroup = useLeaveGroup();

  return (
    <ScreenFooter>
      {!state && (
        <Button
          label={privacy === 'private' ? 'Ask to join' : 'Join group'}
          isBusy={joinGroup.isPending}
          needsConnection
          onPress={() => joinGroup.mutate({ groupId })}
        />
      )}
      {state === 'requested' && (
        <>
          <FooterNote text="Requested. You get a notification when the host approves." />
          <Button
            label="Withdraw request"
            variant="outline"
            isBusy={leaveGroup.isPending}
            needsConnection
            onPress={() => leaveGroup.mutate({ groupId })}
          />
        </>
      )}
      {state === 'member' && (
        <Button
          label="Open chat"
          icon="chatbubbles-outline"
          onPress={() => navigation.navigate('Chat', { conversationId: groupId }, { pop: true })}
        />
      )}
      {state === 'removed' && (
        <FooterNote text="The host removed you. You can join again only if they allow it." />
      )}
    </ScreenFooter>
  );
}

import { JoinRequestCard } from './JoinRequestCard.js';
import { useUser } from '../../hooks/account/useProfile.js';
import { useHostTools } from '../../hooks/groups/useHostTools.js';
import { showMenu } from '../../store/overlayStore.js';
import { UserRow } from '../account/UserRow.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';

/** A member, requester or removed member of a group, with the host's tools if the user `isHost`. */
export function MemberRow({ membership, isHost }) {
  const { userId, role, state } = membership;

  if (state === 'requested') {
    return <JoinRequestCard key={userId} membership={membership} />;
  }

  if (role === 'host') {
    return <UserRow userId={userId} trailing={<Badge tone="accent" label="Host" />} />;
  }
  return <UserRow userId={userId} actions={isHost && <HostActions key={userId} membership={membership} />} />;
}

function HostActions({ membership: { groupId, userId, state } }) {
  const { removeMember, liftRemoval, handOverGroup } = useHostTools();
  const displayName = useUser(userId).data?.displayName;
  const input = { groupId, memberId: userId };

  if (state === 'removed') {
    return (
      <Button
        label="Allow back"
        variant="outline"
        isSmall
        isBusy={liftRemoval.isPending}
        needsConnection
        onPress={() => liftRemoval.mutate(input)}
      />
    );
  }

  const handOverQuestion = {
    title: `Make ${displayName} the host?`,
    message: 'You stay a member and lose the host’s tools.',
    confirmLabel: 'Hand over',
  };
  const removeQuestion = {
    title: `Remove ${displayName}?`,
    message: 'They cannot read the chat or rejoin until you allow it.',
    confirmLabel: 'Remove',
  };
  const actions = [
    {
      icon: 'key-outline',
      label: 'Make host',
      onPress: () => handOverGroup.confirmAndMutate(handOverQuestion, input),
    },
    {
      icon: 'person-remove-outline',
      label: 'Remove from group',
      isDestructive: true,
      onPress: () => removeMember.confirmAndMutate(removeQuestion, input),
    },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for ${displayName}`}
      variant="plain"
      onPress={() => showMenu({ title: displayName, actions })}
    />
  );
}

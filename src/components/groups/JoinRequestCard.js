import { useUser } from '../../hooks/account/useProfile.js';
import { useHostTools } from '../../hooks/groups/useHostTools.js';
import { formatInterests } from '../../utils/formatText.js';
import { UserCard } from '../account/UserCard.js';
import { AnswerButtons } from '../ui/AnswerButtons.js';

export function JoinRequestCard({ membership: { groupId, userId } }) {
  const { approveMember, declineMember } = useHostTools();
  const { displayName, interests = [] } = useUser(userId).data ?? {};
  const input = { groupId, memberId: userId };

  return (
    <UserCard userId={userId} caption={formatInterests(interests)}>
      <AnswerButtons
        decline={{
          accessibilityLabel: `Decline ${displayName}`,
          isBusy: declineMember.isPending,
          onPress: () => declineMember.mutate(input),
        }}
        accept={{
          label: 'Approve',
          accessibilityLabel: `Approve ${displayName}`,
          isBusy: approveMember.isPending,
          onPress: () => approveMember.mutate(input),
        }}
      />
    </UserCard>
  );
}

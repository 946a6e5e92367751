import { UserRow } from '../../components/account/UserRow.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useSetBlock } from '../../hooks/moderation/useBlocks.js';

export function BlockedUsersScreen() {
  const { blockedUserIds } = useAccount();
  const setBlock = useSetBlock();

  return (
    <ScreenLayout title="Blocked people">
      <QueryList
        query={{ data: blockedUserIds.map((id) => ({ id })) }}
        empty={
          <EmptyView
            icon="ban-outline"
            tone="neutral"
            title="Nobody is blocked"
            message="You can block someone from the menu on their profile."
          />
        }
        renderItem={({ item: { id: otherUserId } }) => (
          <UserRow
            userId={otherUserId}
            actions={
              <Button
                label="Unblock"
                variant="outline"
                isSmall
                needsConnection
                onPress={() => setBlock.mutate({ otherUserId, isBlocked: false })}
              />
            }
          />
        )}
      />
    </ScreenLayout>
  );
}

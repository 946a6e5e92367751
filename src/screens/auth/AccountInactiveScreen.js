import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { ScreenFooter } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useSignOut } from '../../hooks/auth/useSignIn.js';
import { usePlatform } from '../../hooks/usePlatform.js';

export function AccountInactiveScreen({ navigation }) {
  const { contactEmail } = usePlatform().legal;
  const isDeleted = useOwnProfile().status === 'deleted';
  const signOut = useSignOut();

  return (
    <ScreenLayout header={null}>
      <EmptyView
        icon={isDeleted ? 'trash-outline' : 'ban-outline'}
        tone={isDeleted ? 'neutral' : 'danger'}
        title={isDeleted ? 'Account deleted' : 'Account suspended'}
        message={
          isDeleted
            ? 'Its data is being removed. You can sign up again in a few minutes.'
            : `A moderator suspended it for breaking the community rules. To appeal, write to ${contactEmail}.`
        }
        action={{ label: 'Sign out', variant: 'neutral', onPress: signOut.mutate }}
      />
      {!isDeleted && (
        <ScreenFooter>
          <Button
            label="Delete account"
            variant="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ScreenFooter>
      )}
    </ScreenLayout>
  );
}

import { EmptyView } from '../../components/ui/EmptyView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useSignOut } from '../../hooks/auth/useSignIn.js';

export function AccountInactiveScreen() {
  const signOut = useSignOut();

  return (
    <ScreenLayout header={null}>
      <EmptyView
        icon="ban-outline"
        tone="danger"
        title="Account suspended"
        message="A moderator suspended this account for breaking the community rules."
        action={{ label: 'Sign out', variant: 'neutral', onPress: signOut.mutate }}
      />
    </ScreenLayout>
  );
}

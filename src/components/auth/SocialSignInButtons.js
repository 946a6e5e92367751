import { SignInStatus } from './SignInStatus.js';
import { useSocialSignIn } from '../../hooks/auth/useSignIn.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { Button } from '../ui/Button.js';
import { Divider } from '../ui/Divider.js';
import { Column } from '../ui/Stack.js';

const PROVIDER_BUTTONS = {
  'google.com': { label: 'Continue with Google', icon: 'logo-google' },
  'apple.com': { label: 'Continue with Apple', icon: 'logo-apple' },
};

export function SocialSignInButtons() {
  const { providerIds } = usePlatform().socialSignIn;
  const signIn = useSocialSignIn();

  if (providerIds.length === 0) {
    return null;
  }
  return (
    <Column gap="lg">
      <Divider label="or" />
      <Column gap="sm">
        {providerIds.map((providerId) => (
          <Button
            key={providerId}
            {...PROVIDER_BUTTONS[providerId]}
            variant="outline"
            isBusy={signIn.isPending && signIn.variables === providerId}
            needsConnection
            onPress={() => signIn.mutate(providerId)}
          />
        ))}
        <SignInStatus mutation={signIn} onRetry={() => signIn.mutate(signIn.variables)} />
      </Column>
    </Column>
  );
}

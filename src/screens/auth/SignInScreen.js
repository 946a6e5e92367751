import { requestSignInCodeSchema } from '@rambla/domain';
import { SignInArtwork } from '../../components/auth/SignInArtwork.js';
import { SignInStatus } from '../../components/auth/SignInStatus.js';
import { SocialSignInButtons } from '../../components/auth/SocialSignInButtons.js';
import { Button } from '../../components/ui/Button.js';
import { Heading } from '../../components/ui/Heading.js';
import { Logo } from '../../components/ui/Logo.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { Column } from '../../components/ui/Stack.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { TextField } from '../../components/ui/TextField.js';
import { useRequestSignInCode, useSignInAsDisplay } from '../../hooks/auth/useSignIn.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function SignInScreen({ navigation }) {
  const form = useSchemaForm(requestSignInCodeSchema, { email: '' });
  const requestCode = useRequestSignInCode();
  const signInAsDisplay = useSignInAsDisplay();

  const submitEmail = form.handleSubmit(({ email }) =>
    requestCode.mutate({ email }, { onSuccess: () => navigation.navigate('SignInCode', { email }) }),
  );

  return (
    <ScrollContent>
      <SignInArtwork />
      <Column gap="lg" paddingTop="lg" hasGutter>
        <Logo />
        <Column gap="gutter">
          <Heading text={'Meet the people\nof every place.'} accentWord="place" />
          <TextField
            control={form.control}
            name="email"
            label="E-mail"
            placeholder="name@example.com"
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitEmail}
          />
        </Column>
        <SignInStatus mutation={requestCode} onRetry={submitEmail} />
        <Button label="Send me a code" isBusy={requestCode.isPending} needsConnection onPress={submitEmail} />
        <SocialSignInButtons />
        <TextButton
          label="Use this device as a venue display"
          isDisabled={signInAsDisplay.isPending}
          onPress={signInAsDisplay.mutate}
        />
      </Column>
    </ScrollContent>
  );
}

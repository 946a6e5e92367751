import { SIGN_IN_CODE_LENGTH, verifySignInCodeSchema } from '@rambla/domain';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton.js';
import { SignInStatus } from '../../components/auth/SignInStatus.js';
import { Button } from '../../components/ui/Button.js';
import { CodeField } from '../../components/ui/CodeField.js';
import { Heading } from '../../components/ui/Heading.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { Column, Row } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useSignInWithCode } from '../../hooks/auth/useSignIn.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const form = useSchemaForm(verifySignInCodeSchema, { email, code: '' });
  const signIn = useSignInWithCode();
  const clearIncorrectCode = (error) => error.code === 'sign_in_code_incorrect' && form.resetField('code');
  const submitCode = form.handleSubmit((values) => signIn.mutate(values, { onError: clearIncorrectCode }));

  function resetCode() {
    form.reset();
    signIn.reset();
  }

  return (
    <ScreenLayout>
      <ScrollContent
        footer={<Button label="Continue" isBusy={signIn.isPending} needsConnection onPress={submitCode} />}
      >
        <Column gap="xl" hasGutter paddingTop="lg">
          <Column gap="md">
            <Heading text="Check your inbox" accentWord="inbox" />
            <Column>
              <Text color="textSecondary">Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to</Text>
              <Text variant="button">{email}</Text>
            </Column>
          </Column>
          <Column gap="md">
            <CodeField
              control={form.control}
              name="code"
              label="Sign-in code"
              digitCount={SIGN_IN_CODE_LENGTH}
              onComplete={submitCode}
            />
            <SignInStatus mutation={signIn} onRetry={submitCode} />
            <Row gap="md" justify="space-between">
              <ResendCodeButton email={email} onResent={resetCode} />
              <TextButton label="Change e-mail" onPress={navigation.goBack} />
            </Row>
          </Column>
        </Column>
      </ScrollContent>
    </ScreenLayout>
  );
}

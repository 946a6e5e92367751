import { createProfileSchema } from '@rambla/domain';
import { BirthYearFields } from '../../components/account/BirthYearFields.js';
import { ProfileFields } from '../../components/account/ProfileFields.js';
import { TermsField } from '../../components/account/TermsField.js';
import { Form } from '../../components/ui/Form.js';
import { Heading } from '../../components/ui/Heading.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { Column } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useDeleteAccount } from '../../hooks/account/useAccountDeletion.js';
import { useCreateProfile } from '../../hooks/account/useProfile.js';
import { useSignOut } from '../../hooks/auth/useSignIn.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const EMPTY_PROFILE = {
  displayName: '',
  photoUrl: null,
  birthYear: '',
  hasConfirmedAge: false,
  interests: [],
  hasAcceptedTerms: false,
};

export function ProfileSetupScreen() {
  const form = useSchemaForm(createProfileSchema, EMPTY_PROFILE);
  const createProfile = useCreateProfile();
  const signOut = useSignOut();
  const { confirmDeletion } = useDeleteAccount();

  return (
    <ScreenLayout header={null}>
      <Form
        form={form}
        mutation={createProfile}
        submitLabel="Save and continue"
        footer={<TermsField control={form.control} />}
      >
        <Column gap="sm">
          <Heading text="Introduce yourself" accentWord="yourself" />
          <Text color="textSecondary">This is how people see you at a place.</Text>
        </Column>
        <ProfileFields control={form.control}>
          <BirthYearFields control={form.control} />
        </ProfileFields>
        <TextButton label="Use another account" color="textSecondary" onPress={signOut.mutate} />
        <TextButton label="Delete this account" color="textSecondary" onPress={confirmDeletion} />
      </Form>
    </ScreenLayout>
  );
}

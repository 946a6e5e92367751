import { updateProfileSchema } from '@rambla/domain';
import { ProfileFields } from '../../components/account/ProfileFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { useUpdateProfile } from '../../hooks/account/useProfile.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function EditProfileScreen() {
  const { displayName, photoUrl, interests } = useOwnProfile();
  const form = useSchemaForm(updateProfileSchema, { displayName, photoUrl, interests });
  const updateProfile = useUpdateProfile();

  return (
    <FormLayout title="Edit profile" form={form} mutation={updateProfile} submitLabel="Save">
      <ProfileFields control={form.control} />
    </FormLayout>
  );
}

import { applyForRoleSchema } from '@rambla/domain';
import { FormIntro } from '../../components/ui/FormIntro.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { TextField } from '../../components/ui/TextField.js';
import { useApplyForRole } from '../../hooks/account/useApplications.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const TEXTS_BY_ROLE = {
  courier: {
    title: 'Become a courier',
    placeholder: 'Where and when can you deliver, and on what? How can we reach you?',
  },
  operator: {
    title: 'Run this place',
    placeholder: 'What is your role at the place, and how can we confirm it?',
  },
};

export function ApplyScreen({ route }) {
  const { role, placeId } = route.params;
  const form = useSchemaForm(applyForRoleSchema, { role, placeId, message: '' });
  const applyForRole = useApplyForRole();
  const { title, placeholder } = TEXTS_BY_ROLE[role];

  return (
    <FormLayout title={title} form={form} mutation={applyForRole} submitLabel="Send application">
      <FormIntro
        icon="briefcase-outline"
        text="An admin reads each application. You get a notification with the answer."
      />
      <TextField
        control={form.control}
        name="message"
        label="About you"
        placeholder={placeholder}
        hint="Other members never see this."
        multiline
        autoFocus
      />
    </FormLayout>
  );
}

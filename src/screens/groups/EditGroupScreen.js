import { updateGroupSchema } from '@rambla/domain';
import { GroupFields } from '../../components/groups/GroupFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { useUpdateGroup } from '../../hooks/groups/useGroups.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function EditGroupScreen({ route }) {
  const { id: groupId, name, description } = route.params.group;
  const form = useSchemaForm(updateGroupSchema, { groupId, name, description });
  const updateGroup = useUpdateGroup();

  return (
    <FormLayout title="Edit group" form={form} mutation={updateGroup} submitLabel="Save">
      <GroupFields control={form.control} />
    </FormLayout>
  );
}

import { createGroupSchema, MAX_GROUP_DEPTH } from '@rambla/domain';
import { GroupFields } from '../../components/groups/GroupFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { OptionCardsField } from '../../components/ui/OptionCardsField.js';
import { SelectField } from '../../components/ui/SelectField.js';
import { useCreateGroup, useJoinedGroups } from '../../hooks/groups/useGroups.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const PRIVACY_OPTIONS = [
  { value: 'public', icon: 'earth-outline', label: 'Public', caption: 'Anyone can join' },
  { value: 'private', icon: 'lock-closed-outline', label: 'Private', caption: 'You approve each member' },
];

export function CreateGroupScreen({ navigation, route }) {
  const { placeId, parentId } = route.params;
  const form = useSchemaForm(createGroupSchema, {
    groupId: useRandomId(),
    placeId,
    parentId,
    name: '',
    description: '',
    privacy: 'public',
  });
  const createGroup = useCreateGroup();
  const parentOptions = useJoinedGroups(placeId, parentId)
    .filter(({ depth }) => depth < MAX_GROUP_DEPTH)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormLayout
      title="New group"
      form={form}
      mutation={createGroup}
      submitLabel="Create"
      onSuccess={({ groupId }) => navigation.replace('Chat', { conversationId: groupId })}
    >
      <GroupFields control={form.control} />
      <OptionCardsField
        control={form.control}
        name="privacy"
        label="Privacy"
        hint="This cannot be changed later. Everyone sees the name, description and host."
        options={PRIVACY_OPTIONS}
      />
      {parentOptions.length > 0 && (
        <SelectField
          control={form.control}
          name="parentId"
          label="Subgroup of"
          options={[{ value: null, label: 'No other group' }, ...parentOptions]}
        />
      )}
    </FormLayout>
  );
}

import { PAIR_CODE_LENGTH, pairDisplaySchema } from '@rambla/domain';
import { CodeField } from '../../components/ui/CodeField.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { Text } from '../../components/ui/Text.js';
import { TextField } from '../../components/ui/TextField.js';
import { usePairDisplay } from '../../hooks/displays/useOperatorTools.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function PairDisplayScreen({ route }) {
  const form = useSchemaForm(pairDisplaySchema, {
    placeId: route.params.placeId,
    pairCode: '',
    name: 'Main screen',
  });
  const pairDisplay = usePairDisplay();

  return (
    <FormLayout title="Pair a display" form={form} mutation={pairDisplay} submitLabel="Pair">
      <Text color="textSecondary">
        Open Rambla on the TV’s device, choose “Use this device as a venue display”, and enter the code that
        it shows.
      </Text>
      <CodeField control={form.control} name="pairCode" label="Pair code" digitCount={PAIR_CODE_LENGTH} />
      <TextField control={form.control} name="name" label="Name" returnKeyType="done" />
    </FormLayout>
  );
}

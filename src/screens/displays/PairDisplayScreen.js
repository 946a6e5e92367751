import { PAIR_CODE_LENGTH, pairDisplaySchema } from '@rambla/domain';
import { CodeField } from '../../components/ui/CodeField.js';
import { FormIntro } from '../../components/ui/FormIntro.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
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
      <FormIntro
        icon="tv-outline"
        text="Open Rambla on the TV’s device, choose “Use this device as a venue display”, and enter its code."
      />
      <CodeField control={form.control} name="pairCode" label="Pair code" digitCount={PAIR_CODE_LENGTH} />
      <TextField control={form.control} name="name" label="Name" returnKeyType="done" />
    </FormLayout>
  );
}

import { createChestSchema } from '@rambla/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateTimeField } from '../../components/ui/DateTimeFields.js';
import { FormIntro } from '../../components/ui/FormIntro.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { NumberField } from '../../components/ui/NumberField.js';
import { Column } from '../../components/ui/Stack.js';
import { SwitchField } from '../../components/ui/SwitchField.js';
import { TextField } from '../../components/ui/TextField.js';
import { useCreateChest } from '../../hooks/sweepstakes/useChests.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getEveningInDays } from '../../utils/getEveningInDays.js';

const formSchema = createChestSchema.extend({ isScheduled: z.boolean() });

export function CreateChestScreen({ route }) {
  const { displayId, timeZone } = route.params;
  const form = useSchemaForm(formSchema, {
    chestId: useRandomId(),
    displayId,
    prize: '',
    durationMinutes: 3,
    isInPersonOnly: false,
    isScheduled: false,
    opensAt: getEveningInDays(0, timeZone),
  });
  const { control } = form;
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  const createChest = useCreateChest();

  return (
    <FormLayout
      title="New chest"
      form={form}
      mutation={createChest}
      submitLabel={isScheduled ? 'Schedule chest' : 'Open it now'}
    >
      <FormIntro
        icon="key-outline"
        text="Guests tap the chest on their phone while it is open. Your display shows the winner."
      />
      <TextField
        control={control}
        name="prize"
        label="Prize"
        placeholder="Brunch for two"
        returnKeyType="done"
      />
      <NumberField control={control} name="durationMinutes" label="Open for (minutes)" />
      <Column>
        <SwitchField
          control={control}
          name="isInPersonOnly"
          icon="location-outline"
          title="In person only"
          caption="Virtual check-ins cannot tap"
        />
        <SwitchField control={control} name="isScheduled" icon="time-outline" title="Open later" />
      </Column>
      {isScheduled && <DateTimeField control={control} name="opensAt" label="Opens" timeZone={timeZone} />}
    </FormLayout>
  );
}

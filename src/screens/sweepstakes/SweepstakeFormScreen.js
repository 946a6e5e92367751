import { saveSweepstakeSchema } from '@rambla/domain';
import { PosterField } from '../../components/photos/PosterField.js';
import { DateTimeField } from '../../components/ui/DateTimeFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSaveSweepstake } from '../../hooks/sweepstakes/useGiveaways.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getDeviceTimeZone } from '../../utils/formatTime.js';
import { getEveningInDays } from '../../utils/getEveningInDays.js';

/** `route.params` are the initial values: `placeId` and `sponsor` for a new sweepstake, or all of an existing one. */
export function SweepstakeFormScreen({ route }) {
  const timeZone = route.params.timeZone ?? getDeviceTimeZone();
  const form = useSchemaForm(saveSweepstakeSchema, {
    sweepstakeId: useRandomId(),
    prize: '',
    rules: '',
    photoUrl: null,
    entryDeadline: getEveningInDays(7, timeZone),
    drawAt: getEveningInDays(8, timeZone),
    ...route.params,
  });
  const { control } = form;
  const saveSweepstake = useSaveSweepstake();

  return (
    <FormLayout
      title={route.params.sweepstakeId ? 'Edit sweepstake' : 'New sweepstake'}
      form={form}
      mutation={saveSweepstake}
      submitLabel="Save sweepstake"
    >
      <TextField
        control={control}
        name="prize"
        label="Prize"
        placeholder="Two nights by the river"
        returnKeyType="done"
      />
      <TextField control={control} name="sponsor" label="Sponsor" returnKeyType="done" />
      <TextField
        control={control}
        name="rules"
        label="Rules"
        placeholder="Who can take part, and how is the prize claimed?"
        hint="Nothing can be changed once someone has entered."
        multiline
      />
      <DateTimeField control={control} name="entryDeadline" label="Entry deadline" timeZone={timeZone} />
      <DateTimeField control={control} name="drawAt" label="Draw" timeZone={timeZone} />
      <PosterField control={control} label="Photo" />
    </FormLayout>
  );
}

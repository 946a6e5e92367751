import { saveAdSchema } from '@rambla/domain';
import { useState } from 'react';
import { PosterField } from '../../components/photos/PosterField.js';
import { DateTimeField } from '../../components/ui/DateTimeFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { TextField } from '../../components/ui/TextField.js';
import { useSaveAd } from '../../hooks/displays/useOperatorTools.js';
import { useRandomId } from '../../hooks/useRandomId.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { getEveningInDays } from '../../utils/getEveningInDays.js';

export function AdFormScreen({ route }) {
  const { display, ad } = route.params;
  const { id: displayId, timeZone } = display;
  const [startsAt] = useState(Date.now);
  const newAdValues = {
    adId: useRandomId(),
    displayId,
    photoUrl: null,
    caption: '',
    startsAt,
    endsAt: getEveningInDays(30, timeZone),
  };
  const form = useSchemaForm(saveAdSchema, ad ? { ...ad, adId: ad.id, photoUrl: ad.imageUrl } : newAdValues);
  const { control } = form;
  const saveAd = useSaveAd();

  return (
    <FormLayout title={ad ? 'Edit ad' : 'New ad'} form={form} mutation={saveAd} submitLabel="Save ad">
      <PosterField control={control} label="Picture" detail="Shown at 16:9" />
      <TextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Optional"
        returnKeyType="done"
      />
      <DateTimeField control={control} name="startsAt" label="Shown from" timeZone={timeZone} />
      <DateTimeField control={control} name="endsAt" label="Shown until" timeZone={timeZone} />
    </FormLayout>
  );
}

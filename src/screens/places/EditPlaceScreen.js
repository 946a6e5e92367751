import { updatePlaceSchema } from '@rambla/domain';
import { PlaceFields } from '../../components/places/PlaceFields.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { useUpdatePlace } from '../../hooks/places/usePlaces.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function EditPlaceScreen({ route }) {
  const { id: placeId, name, category, photoUrl } = route.params.place;
  const form = useSchemaForm(updatePlaceSchema, { placeId, name, category, photoUrl });
  const updatePlace = useUpdatePlace();

  return (
    <FormLayout title="Edit place" form={form} mutation={updatePlace} submitLabel="Save">
      <PlaceFields control={form.control} />
    </FormLayout>
  );
}

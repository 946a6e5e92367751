import { createPlaceSchema } from '@rambla/domain';
import { PlaceFields } from '../../components/places/PlaceFields.js';
import { PointAddress } from '../../components/places/PointAddress.js';
import { Card } from '../../components/ui/Card.js';
import { FormLayout } from '../../components/ui/FormLayout.js';
import { IconDisc } from '../../components/ui/IconDisc.js';
import { Row } from '../../components/ui/Stack.js';
import { useCreatePlace } from '../../hooks/places/usePlaces.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectCheckInPlace } from '../../store/homeMapStore.js';
import { showToast } from '../../store/overlayStore.js';

export function CreatePlaceScreen({ navigation, route }) {
  const point = route.params;
  const form = useSchemaForm(createPlaceSchema, { ...point, name: '', category: null, photoUrl: null });
  const createPlace = useCreatePlace();

  function offerCheckIn({ placeId, isExisting }) {
    if (isExisting) {
      showToast('That place is already on Rambla. Here it is.', 'neutral');
    }
    selectCheckInPlace(placeId);
    navigation.goBack();
  }

  return (
    <FormLayout
      title="New place"
      form={form}
      mutation={createPlace}
      submitLabel="Save place"
      onSuccess={offerCheckIn}
    >
      <Card>
        <Row gap="md">
          <IconDisc icon="location-outline" tone="accent" />
          <PointAddress point={point} titleVariant="subtitle" />
        </Row>
      </Card>
      <PlaceFields control={form.control} />
    </FormLayout>
  );
}

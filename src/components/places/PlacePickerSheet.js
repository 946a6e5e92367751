import { PLACE_RADIUS_METERS } from '@rambla/domain';
import { PlaceRow } from './PlaceRow.js';
import { PointAddress } from './PointAddress.js';
import { usePlacesAtPoint } from '../../hooks/places/usePlaces.js';
import { formatCount, formatDistance } from '../../utils/formatText.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { QueryView } from '../ui/QueryView.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Sheet } from '../ui/Sheet.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** Offers the places at a picked `point`, or creating one there. The map behind it stays usable. */
export function PlacePickerSheet({ point, onSelectPlace, onCreatePlace, onClose }) {
  const placesQuery = usePlacesAtPoint(point);

  return (
    <Sheet isModal={false} onClose={onClose}>
      <Row gap="md" align="flex-start" hasGutter>
        <PointAddress point={point} titleVariant="heading" />
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <QueryView
        query={placesQuery}
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={2} />}
        isCompact
      >
        {(places) => (
          <PlaceOptions places={places} onSelectPlace={onSelectPlace} onCreatePlace={onCreatePlace} />
        )}
      </QueryView>
    </Sheet>
  );
}

function PlaceOptions({ places, onSelectPlace, onCreatePlace }) {
  const isEmpty = places.length === 0;

  return (
    <>
      <SectionHeader
        title={`${isEmpty ? 'No places' : formatCount(places.length, 'place')} within ${PLACE_RADIUS_METERS} m`}
      />
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          caption={`${formatDistance(place.distanceMeters)} from the pin`}
          onPress={() => onSelectPlace(place.id)}
        />
      ))}
      <Column gap="lg" hasGutter paddingTop={isEmpty ? 'xs' : 'lg'}>
        {isEmpty ? (
          <Text color="textSecondary">Be the first: give this place a name and check in.</Text>
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            Not on the list? Add it at this point.
          </Text>
        )}
        <Button
          label="Create place"
          icon="add"
          variant={isEmpty ? 'accent' : 'outline'}
          needsConnection
          onPress={onCreatePlace}
        />
      </Column>
    </>
  );
}

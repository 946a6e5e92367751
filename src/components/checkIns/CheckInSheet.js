import { CheckInConfirmation } from './CheckInConfirmation.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { MissingPlaceView, PlaceSkeleton } from '../places/PlaceStates.js';
import { QueryView } from '../ui/QueryView.js';
import { Sheet } from '../ui/Sheet.js';

export function CheckInSheet({ placeId, onCheckedIn, onClose }) {
  const placeQuery = usePlace(placeId);

  return (
    <Sheet onClose={onClose}>
      <QueryView
        query={placeQuery}
        skeleton={<PlaceSkeleton />}
        missing={<MissingPlaceView isCompact />}
        isCompact
      >
        {(place) => <CheckInConfirmation place={place} onCheckedIn={onCheckedIn} />}
      </QueryView>
    </Sheet>
  );
}

import { PlaceRow } from '../../components/places/PlaceRow.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useOperatedPlaces } from '../../hooks/displays/useOperatorTools.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { formatShortAddress } from '../../utils/formatText.js';

export function OperatedPlacesScreen({ navigation }) {
  const findPlaceAction = useFindPlaceAction();
  const placesQuery = useOperatedPlaces();

  return (
    <ScreenLayout title="Your venues">
      <QueryList
        query={placesQuery}
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={1} />}
        empty={
          <EmptyView
            icon="tv-outline"
            title="Put Rambla on your TV"
            message="Open your place, and choose “I run this place” from its menu."
            action={findPlaceAction}
          />
        }
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            caption={formatShortAddress(place.address)}
            onPress={() => navigation.navigate('OperatorConsole', { placeId: place.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}

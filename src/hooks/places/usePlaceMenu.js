import { canEditPlace } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { showMenu } from '../../store/overlayStore.js';
import { useUserId } from '../auth/useSession.js';
import { useActiveCheckIn, useEndCheckIn } from '../checkIns/useCheckIns.js';
import { useShareLink } from '../useShareLink.js';

/** Returns the function that opens the menu of a place page. */
export function usePlaceMenu(place) {
  const navigation = useNavigation();
  const isEditable = canEditPlace(place, useUserId());
  const isPresent = useActiveCheckIn()?.placeId === place.id;
  const endCheckIn = useEndCheckIn();
  const shareLink = useShareLink();

  return () =>
    showMenu({
      title: place.name,
      actions: [
        { icon: 'share-outline', label: 'Share place', onPress: () => shareLink('places', place) },
        isEditable && {
          icon: 'create-outline',
          label: 'Edit place',
          onPress: () => navigation.navigate('EditPlace', { place }),
        },
        isPresent && { icon: 'exit-outline', label: 'Check out', onPress: endCheckIn.mutate },
      ],
    });
}

import { canEditPlace } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { showMenu } from '../../store/overlayStore.js';
import { useOwnProfile } from '../auth/useSession.js';
import { useActiveCheckIn, useEndCheckIn } from '../checkIns/useCheckIns.js';
import { useShareLink } from '../useShareLink.js';

const MODERATOR_ROLES = ['host', 'operator', 'admin'];

/** Returns the function that opens the menu of a place page. */
export function usePlaceMenu(place) {
  const navigation = useNavigation();
  const { id: userId, roles } = useOwnProfile();
  const isEditable = canEditPlace(place, userId);
  const isModerator = roles.some((role) => MODERATOR_ROLES.includes(role));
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
        isModerator && {
          icon: 'flag-outline',
          label: 'Review hidden posts',
          onPress: () => navigation.navigate('PostReview', { placeId: place.id }),
        },
        {
          icon: 'tv-outline',
          label: place.operatorIds.includes(userId) ? 'Venue console' : 'I run this place',
          onPress: () => navigation.navigate('OperatorConsole', { placeId: place.id }),
        },
        isPresent && { icon: 'exit-outline', label: 'Check out', onPress: endCheckIn.mutate },
      ],
    });
}

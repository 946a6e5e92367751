import {
  ADULT_AGE_YEARS,
  getDistanceMeters,
  hasReachedAge,
  isVirtualCheckIn,
  PRESENCE_DURATION_HOURS,
} from '@rambla/domain';
import { useState } from 'react';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn, useCreateCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useLatestPresences, usePresentCount } from '../../hooks/places/usePeople.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { usePosition } from '../../hooks/places/usePosition.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { formatDistance } from '../../utils/formatText.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { PlaceBanner } from '../places/PlacePhoto.js';
import { PresenceSummary } from '../places/PresentCount.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Divider } from '../ui/Divider.js';
import { ErrorText } from '../ui/ErrorText.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { Column, Row } from '../ui/Stack.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { Text } from '../ui/Text.js';

const APPROXIMATE_ACCURACY_METERS = 1000;
const VIRTUAL_BADGE = { tone: 'warning', icon: 'globe-outline', label: 'Virtual' };
const IN_PERSON_BADGE = { tone: 'success', icon: 'location-outline', label: 'In person' };

function describeCheckIn({ place, position, isVirtual, isPrivate }) {
  const distanceText =
    isVirtual && position ? `You are ${formatDistance(getDistanceMeters(place, position))} away. ` : '';
  const duration = `For ${PRESENCE_DURATION_HOURS} hours`;
  if (isPrivate) {
    return `${distanceText}${duration} you can take part here, without being listed now or later.`;
  }
  return `${distanceText}${duration}, anyone on Rambla can see you here${isVirtual ? ' as “virtual”' : ''}, and later as a past visitor.`;
}

export function CheckInConfirmation({ place, onCheckedIn }) {
  const { location } = usePlatform();
  const { birthYear } = useAccount();
  const [isPrivate, setIsPrivate] = useState(
    () => !hasReachedAge({ birthYear }, ADULT_AGE_YEARS, Date.now()),
  );
  const { position, permissionStatus, isLocating, requestPosition } = usePosition();
  const { data: currentPlace } = usePlace(useActiveCheckIn()?.placeId);
  const latestPresences = useLatestPresences(place.id);
  const presentCount = usePresentCount(place.id);
  const createCheckIn = useCreateCheckIn();
  const isVirtual = isVirtualCheckIn(place, position);

  function handleCheckedIn() {
    playSuccessHaptic();
    onCheckedIn();
  }

  return (
    <>
      <Column gap="md" hasGutter>
        <PlaceBanner place={place} />
        <Column gap="xs">
          <Row gap="md" justify="space-between">
            <Text role="heading" variant="heading">
              {place.name}
            </Text>
            <Badge {...(isVirtual ? VIRTUAL_BADGE : IN_PERSON_BADGE)} />
          </Row>
          <Text color="textSecondary">{describeCheckIn({ place, position, isVirtual, isPrivate })}</Text>
        </Column>
        <PresenceSummary presences={latestPresences} count={presentCount} />
        <Divider />
      </Column>
      {permissionStatus === 'undetermined' && (
        <ListRow
          icon="navigate-outline"
          title="I am here in person"
          caption="Confirm it with your location"
          onPress={requestPosition}
        />
      )}
      {isVirtual && position?.accuracyMeters > APPROXIMATE_ACCURACY_METERS && (
        <ListRow
          icon="navigate-outline"
          title="Turn on precise location"
          caption="An approximate one cannot confirm that you are here"
          onPress={location.openSettings}
        />
      )}
      <SwitchRow
        icon="eye-off-outline"
        title="Private check-in"
        caption="Hidden from People, game and displays"
        isOn={isPrivate}
        onChange={setIsPrivate}
      />
      <Column gap="lg" hasGutter paddingTop="lg">
        {currentPlace && currentPlace.id !== place.id && (
          <Row gap="md">
            <Icon name="swap-horizontal-outline" color="textSecondary" />
            <Text color="textSecondary">
              This ends your check-in at <Text variant="button">{currentPlace.name}</Text>.
            </Text>
          </Row>
        )}
        <ErrorText error={createCheckIn.error} />
        <Button
          label={isVirtual ? 'Check in virtually' : 'Check in here'}
          icon="location-outline"
          isBusy={isLocating || createCheckIn.isPending}
          needsConnection
          onPress={() =>
            createCheckIn.mutate({ placeId: place.id, isPrivate, position }, { onSuccess: handleCheckedIn })
          }
        />
      </Column>
    </>
  );
}

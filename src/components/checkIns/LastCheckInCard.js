import { HOUR_MS, PRESENCE_DURATION_HOURS, SECOND_MS } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useOpenedPlace } from '../../hooks/places/usePlaces.js';
import { useNow } from '../../hooks/useNow.js';
import { DATE_TIME_FORMAT, formatDuration, formatPlaceTime, TIME_FORMAT } from '../../utils/formatTime.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { IconDisc } from '../ui/IconDisc.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const PRESENCE_DURATION_MS = PRESENCE_DURATION_HOURS * HOUR_MS;
const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export function LastCheckInCard({ isLocating, onCheckIn }) {
  const { lastCheckIn } = useAccount();

  return (
    <Card isFloating>
      {lastCheckIn ? <CheckInSummary checkIn={lastCheckIn} /> : <FirstCheckInPrompt />}
      <Button
        label="Check in"
        icon="location-outline"
        isBusy={isLocating}
        needsConnection
        onPress={onCheckIn}
      />
    </Card>
  );
}

function FirstCheckInPrompt() {
  return (
    <Row gap="md">
      <IconDisc icon="earth-outline" tone="accent" />
      <Column gap="xxs" isFlexible>
        <Text variant="subtitle">No check-ins yet</Text>
        <Text variant="caption" color="textSecondary">
          Start where you are, or tap anywhere on the map.
        </Text>
      </Column>
    </Row>
  );
}

function CheckInSummary({ checkIn }) {
  const navigation = useNavigation();
  const { data: place } = useOpenedPlace(checkIn.placeId);
  const Details = useActiveCheckIn() ? ActiveCheckInDetails : PastCheckInDetails;

  return (
    <Touchable
      label={`Your last check-in: ${place?.name ?? 'loading'}`}
      onPress={() => navigation.navigate('Place', { placeId: checkIn.placeId })}
    >
      <Row gap="md">
        <PlaceThumbnail place={place} />
        <Column gap="xs" isFlexible>
          {place && <Details checkIn={checkIn} place={place} />}
        </Column>
        <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />
      </Row>
    </Touchable>
  );
}

function ActiveCheckInDetails({ checkIn, place }) {
  const remainingMs = Math.min(checkIn.expiresAt - useNow(REFRESH_INTERVAL_MS), PRESENCE_DURATION_MS);

  return (
    <>
      <Text variant="label" color="successText">
        {checkIn.virtual ? 'Virtual since' : 'Checked in at'}{' '}
        {formatPlaceTime(checkIn.createdAt, place.timeZone, TIME_FORMAT)}
      </Text>
      <Text variant="title" numberOfLines={1}>
        {place.name}
      </Text>
      <Row gap="sm">
        <Column isFlexible>
          <ProgressBar color="successText" fraction={remainingMs / PRESENCE_DURATION_MS} />
        </Column>
        <Text variant="caption" color="textSecondary">
          {formatDuration(remainingMs)} left
        </Text>
      </Row>
    </>
  );
}

function PastCheckInDetails({ checkIn, place }) {
  return (
    <Column>
      <Text variant="label" color="textTertiary">
        Last check-in
      </Text>
      <Text variant="title" numberOfLines={1}>
        {place.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatPlaceTime(checkIn.createdAt, place.timeZone, DATE_TIME_FORMAT)}
      </Text>
    </Column>
  );
}

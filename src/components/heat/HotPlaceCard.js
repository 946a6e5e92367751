import { getDistanceMeters } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { HeatScore } from './HeatScore.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useLatestPresences, usePresentCount } from '../../hooks/places/usePeople.js';
import { formatDistance } from '../../utils/formatText.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { PresenceSummary } from '../places/PresentCount.js';
import { Caption } from '../ui/Caption.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function HotPlaceCard({ place }) {
  const navigation = useNavigation();
  const { lastCheckIn } = useAccount();
  const presences = useLatestPresences(place.id);
  const presentCount = usePresentCount(place.id);
  const hasDistance = lastCheckIn && lastCheckIn.placeId !== place.id;

  return (
    <Touchable onPress={() => navigation.navigate('Place', { placeId: place.id })}>
      <Card isFloating>
        <Row gap="md">
          <PlaceThumbnail place={place} />
          <Column gap="xxs" isFlexible>
            <Text variant="label" color="accentText" numberOfLines={1}>
              No. {place.rank} in {place.regionName}
            </Text>
            <Text variant="title" numberOfLines={1}>
              {place.name}
            </Text>
          </Column>
          <HeatScore score={place.score} />
        </Row>
        <Row gap="sm" justify="space-between">
          <PresenceSummary presences={presences} count={presentCount} />
          <Row gap="sm">
            <Caption
              content={hasDistance && `${formatDistance(getDistanceMeters(lastCheckIn, place))} away`}
            />
            <Icon name="chevron-forward" size="iconSmall" color="textTertiary" />
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}

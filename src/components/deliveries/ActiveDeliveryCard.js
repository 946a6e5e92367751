import { DELIVERY_FAILURE_LABELS, formatMoney } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { TripMap } from './TripMap.js';
import {
  useFailDelivery,
  usePickUpDelivery,
  useReleaseDelivery,
} from '../../hooks/deliveries/useDeliveries.js';
import { useDestination } from '../../hooks/market/useOrders.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { showMenu } from '../../store/overlayStore.js';
import { formatCount, formatDistance, joinDetails } from '../../utils/formatText.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Caption } from '../ui/Caption.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { UnitProgress } from '../ui/UnitProgress.js';

const RELEASE_QUESTION = {
  title: 'Release this job?',
  message: 'Other couriers can then accept it.',
  confirmLabel: 'Release job',
};

export function ActiveDeliveryCard({ delivery }) {
  const { orderId, orderNumber, unitCount, tripMeters, feeCents, currency, status } = delivery;
  const { externalApps } = usePlatform();
  const { data: place } = usePlace(delivery.placeId);
  const destination = useDestination(orderId);
  const isPickedUp = status === 'picked_up';

  return (
    <Column paddingTop="sm" hasGutter>
      <Card>
        {destination && <TripMap origin={delivery} destination={destination.point} />}
        <Row justify="space-between">
          <Text variant="title">{formatMoney(feeCents, currency)}</Text>
          <Badge tone="accent" label={isPickedUp ? 'Picked up' : 'Accepted'} />
        </Row>
        <Column gap="sm">
          <UnitProgress doneCount={isPickedUp ? 2 : 1} totalCount={3} />
          <Text variant="label" color="textTertiary">
            {isPickedUp ? 'Next: hand it to the buyer' : 'Next: pick it up'}
          </Text>
        </Column>
        {place && (
          <TripStop
            title={place.name}
            caption={joinDetails(`Order ${orderNumber}`, formatCount(unitCount, 'item'))}
            point={place}
          />
        )}
        {destination && (
          <TripStop
            title={destination.address}
            caption={`${formatDistance(tripMeters)} trip`}
            point={destination.point}
          >
            <IconButton
              icon="call-outline"
              label="Call the buyer"
              onPress={() => externalApps.callNumber(destination.phone)}
            />
          </TripStop>
        )}
        {isPickedUp ? <DropOffButtons orderId={orderId} /> : <PickupButtons orderId={orderId} />}
      </Card>
    </Column>
  );
}

function TripStop({ title, caption, point, children }) {
  const { externalApps } = usePlatform();

  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="subtitle">{title}</Text>
        <Caption content={caption} />
      </Column>
      {children}
      <IconButton
        icon="navigate-outline"
        label={`Open ${title} in maps`}
        onPress={() => externalApps.openMaps(point)}
      />
    </Row>
  );
}

function PickupButtons({ orderId }) {
  const releaseDelivery = useReleaseDelivery();
  const pickUpDelivery = usePickUpDelivery();

  return (
    <Row gap="sm">
      <Button
        label="Release"
        isSmall
        variant="outline"
        isBusy={releaseDelivery.isPending}
        needsConnection
        onPress={() => releaseDelivery.confirmAndMutate(RELEASE_QUESTION, { orderId })}
      />
      <Button
        label="Mark picked up"
        isSmall
        isFlexible
        isBusy={pickUpDelivery.isPending}
        needsConnection
        onPress={() => pickUpDelivery.mutate({ orderId })}
      />
    </Row>
  );
}

function DropOffButtons({ orderId }) {
  const navigation = useNavigation();
  const failDelivery = useFailDelivery();
  const actions = Object.entries(DELIVERY_FAILURE_LABELS).map(([reason, label]) => ({
    label,
    onPress: () => failDelivery.mutate({ orderId, reason }),
  }));

  return (
    <Row gap="sm">
      <Button
        label="Failed"
        isSmall
        variant="outline"
        isBusy={failDelivery.isPending}
        needsConnection
        onPress={() => showMenu({ title: 'Why could you not deliver?', actions })}
      />
      <Button
        label="Mark delivered"
        isSmall
        isFlexible
        needsConnection
        onPress={() => navigation.navigate('Handover', { orderId })}
      />
    </Row>
  );
}

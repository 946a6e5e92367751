import { formatDeviceTime, formatMoney } from '@rambla/domain';
import { useAcceptDelivery } from '../../hooks/deliveries/useDeliveries.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { formatDistance, joinDetails } from '../../utils/formatText.js';
import { DATE_FORMAT } from '../../utils/formatTime.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';

const BADGES_BY_STATUS = {
  delivered: { tone: 'success', label: 'Delivered' },
  failed: { tone: 'danger', label: 'Not delivered' },
};

/** An open job, which can be accepted, or a finished one. */
export function DeliveryRow({ delivery }) {
  const { orderId, placeId, feeCents, currency, tripMeters, status, updatedAt } = delivery;
  const { data: place } = usePlace(placeId);
  const acceptDelivery = useAcceptDelivery();

  return (
    <ListRow
      leading={<PlaceThumbnail place={place} />}
      title={formatMoney(feeCents, currency)}
      caption={joinDetails(
        status === 'open' ? `${formatDistance(tripMeters)} trip` : formatDeviceTime(updatedAt, DATE_FORMAT),
        place?.name,
      )}
      actions={
        status === 'open' ? (
          <Button
            label="Accept"
            variant="outline"
            isSmall
            isBusy={acceptDelivery.isPending}
            needsConnection
            onPress={() => acceptDelivery.mutate({ orderId })}
          />
        ) : (
          <Badge {...BADGES_BY_STATUS[status]} />
        )
      }
    />
  );
}

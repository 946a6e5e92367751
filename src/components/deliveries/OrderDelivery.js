import { DELIVERY_FAILURE_LABELS } from '@rambla/domain';
import { useDestination, useHandoverCode } from '../../hooks/market/useOrders.js';
import { UserRow } from '../account/UserRow.js';
import { CodeCard } from '../ui/CodeCard.js';
import { ListRow } from '../ui/ListRow.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column } from '../ui/Stack.js';

const COURIER_CAPTIONS = { accepted: 'Courier · going to pick it up', picked_up: 'Courier · on the way' };

/** The courier, destination and, for the buyer, handover code of an open courier order. */
export function OrderDelivery({ order, isBuyer }) {
  const { id: orderId, deliveryStatus, courierId, failureReason } = order;
  const destination = useDestination(orderId);

  return (
    <>
      {isBuyer && <HandoverCode orderId={orderId} />}
      <SectionHeader title="Delivery" />
      {COURIER_CAPTIONS[deliveryStatus] && (
        <UserRow userId={courierId} caption={COURIER_CAPTIONS[deliveryStatus]} />
      )}
      {deliveryStatus === null && (
        <ListRow
          icon="bicycle-outline"
          title="No courier yet"
          caption="The job opens when the seller starts preparing"
        />
      )}
      {deliveryStatus === 'open' && <ListRow icon="bicycle-outline" title="Looking for a courier" />}
      {deliveryStatus === 'failed' && (
        <ListRow
          icon="alert-circle-outline"
          title="The delivery failed"
          caption={DELIVERY_FAILURE_LABELS[failureReason]}
          isDestructive
        />
      )}
      {destination && <ListRow icon="flag-outline" title={destination.address} caption={destination.phone} />}
    </>
  );
}

function HandoverCode({ orderId }) {
  const code = useHandoverCode(orderId) ?? '····';

  return (
    <Column paddingTop="gutter" hasGutter>
      <CodeCard
        label="Handover code"
        code={code}
        caption="Give it to the courier once you have everything."
      />
    </Column>
  );
}

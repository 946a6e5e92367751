import { countOrderUnits } from '@rambla/domain';
import { OrderBadge } from './OrderBadge.js';
import { Heading } from '../ui/Heading.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { UnitProgress } from '../ui/UnitProgress.js';

export function OrderProgress({ order }) {
  const { receivedQty, totalQty } = countOrderUnits(order.items);
  const fraction = `${receivedQty}/${totalQty}`;

  return (
    <Column gap="sm" paddingTop="sm" hasGutter>
      <Row gap="md" justify="space-between">
        <Text variant="label" color="textTertiary">
          {order.delivery === 'courier' ? 'By courier' : 'For pickup'}
        </Text>
        <OrderBadge order={order} />
      </Row>
      <Heading text={`${fraction} received`} accentWord={fraction} />
      <UnitProgress doneCount={receivedQty} totalCount={totalQty} />
    </Column>
  );
}

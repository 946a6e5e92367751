import { useReopenDelivery } from '../../hooks/deliveries/useDeliveries.js';
import {
  useCancelOrder,
  useMarkAllReceived,
  useRefundOrder,
  useStartPreparing,
} from '../../hooks/market/useOrders.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Stack.js';

const CANCEL_QUESTION = {
  title: 'Cancel this order?',
  message: 'You get back whatever you paid.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep order',
};
const REFUND_QUESTION = {
  title: 'Refund what is not received?',
  message: 'This finishes the order. The refunded units go back into your stock.',
  confirmLabel: 'Refund the buyer',
};

const SKIP_COURIER_QUESTION = {
  title: 'Finish without the courier?',
  message: 'Do this only if the buyer has everything. The delivery ends and its fee is refunded.',
  confirmLabel: 'Finish the order',
};

export function BuyerOrderControls({ order }) {
  const cancelOrder = useCancelOrder();
  return (
    <Button
      label="Cancel order"
      variant="danger"
      isBusy={cancelOrder.isPending}
      needsConnection
      onPress={() => cancelOrder.confirmAndMutate(CANCEL_QUESTION, { orderId: order.id })}
    />
  );
}

export function SellerOrderControls({ order }) {
  const input = { orderId: order.id };
  const startPreparing = useStartPreparing();
  const reopenDelivery = useReopenDelivery();
  const markAllReceived = useMarkAllReceived(order);
  const refundOrder = useRefundOrder();
  const hasFailed = order.deliveryStatus === 'failed';
  const isCourierOrder = order.delivery === 'courier';
  const canStart = !order.preparingAt && (order.status === 'paid' || isCourierOrder);
  const hasEarlierStep = canStart || isCourierOrder;

  return (
    <>
      {canStart && (
        <Button
          label="Start preparing"
          isBusy={startPreparing.isPending}
          needsConnection
          onPress={() => startPreparing.mutate(input)}
        />
      )}
      {hasFailed && (
        <Button
          label="Find another courier"
          isBusy={reopenDelivery.isPending}
          needsConnection
          onPress={() => reopenDelivery.mutate(input)}
        />
      )}
      <Row gap="sm">
        <Button
          label="Refund"
          variant="outline"
          isBusy={refundOrder.isPending}
          needsConnection
          onPress={() => refundOrder.confirmAndMutate(REFUND_QUESTION, input)}
        />
        <Button
          label="Mark all received"
          icon="checkmark-done"
          variant={hasEarlierStep ? 'outline' : 'accent'}
          isFlexible
          isBusy={markAllReceived.isPending}
          needsConnection
          onPress={() =>
            isCourierOrder
              ? markAllReceived.confirmAndMutate(SKIP_COURIER_QUESTION)
              : markAllReceived.mutate()
          }
        />
      </Row>
    </>
  );
}

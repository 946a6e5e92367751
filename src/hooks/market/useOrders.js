import { MINUTE_MS } from '@rambla/domain';
import { keepPreviousData } from '@tanstack/react-query';
import {
  cancelOrder,
  getDestination,
  getHandover,
  getSalesTotal,
  refundOrder,
  setReceivedQty,
  startPreparing,
  watchBuyerOrders,
  watchOrder,
  watchSellerOrders,
} from '../../services/orders.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { useOptimisticValue } from '../useOptimisticValue.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

// Open orders are worked through oldest first.
const SELLER_QUEUES = {
  new: { statuses: ['paid'], direction: 'asc' },
  preparing: { statuses: ['preparing', 'partly_received'], direction: 'asc' },
  finished: { statuses: ['received', 'cancelled', 'refunded'], direction: 'desc' },
};

export function useOrder(orderId) {
  return useLiveQuery('order', watchOrder, { orderId });
}

export function useBuyerOrders() {
  return useLiveList('buyerOrders', watchBuyerOrders, { userId: useUserId() });
}

export function useSellerOrders(queueName, options) {
  return useLiveList(
    'sellerOrders',
    watchSellerOrders,
    { userId: useUserId(), ...SELLER_QUEUES[queueName] },
    options,
  );
}

/** Returns the seller's `{ orderCount, totalCents }` since midnight. It is read again whenever `revision` changes. */
export function useTodaySales(currency, revision) {
  const startTime = new Date(useNow(MINUTE_MS)).setHours(0, 0, 0, 0);
  const params = { userId: useUserId(), currency, startTime, revision };
  return useServiceQuery('todaySales', getSalesTotal, params, {
    staleTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}

export function useDestination(orderId) {
  return useServiceQuery('destination', getDestination, { orderId }).data;
}

export function useHandoverCode(orderId) {
  return useServiceQuery('handover', getHandover, { orderId }).data?.code;
}

export function useCancelOrder() {
  return useServiceMutation(cancelOrder, { successMessage: 'Order cancelled.' });
}

export function useStartPreparing() {
  return useServiceMutation(startPreparing);
}

export function useRefundOrder() {
  return useServiceMutation(refundOrder, {
    invalidates: ['todaySales'],
    successMessage: 'The refund is on its way.',
  });
}

export function useMarkAllReceived({ id: orderId, items }) {
  const lines = items.map(({ productId, qty }) => ({ productId, receivedQty: qty }));
  return useServiceMutation((backend) => setReceivedQty(backend, { orderId, lines }));
}

export function useReceivedQty(orderId, item) {
  return useOptimisticValue(item.receivedQty, (backend, receivedQty) =>
    setReceivedQty(backend, { orderId, lines: [{ productId: item.productId, receivedQty }] }),
  );
}

import { DomainError, getPaymentId } from '@rambla/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchPayment } from '../../services/payments.service.js';
import { clearRequestId, getOrCreateRequestId, useCheckoutStore } from '../../store/checkoutStore.js';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics.js';
import { subscribeWithRetry } from '../../utils/subscribeWithRetry.js';
import { useUserId } from '../auth/useSession.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';

/**
 * The checkout of orders, bookings and tickets. `pay({ input, totalCents, currency, isPaidInPerson? })` opens the
 * payment sheet and calls the service function `createPurchase`, once: nothing is retried. The outcome comes from
 * watching the payment, so `onSuccess(purchaseId)` is also called after a lost reply or a restart.
 *
 * `checkoutKey` names what is being bought. `status` is idle, processing or confirming.
 */
export function useCheckout({ checkoutKey, createPurchase, onSuccess }) {
  const { backend, paymentSheet } = usePlatform();
  const userId = useUserId();
  const requestId = useCheckoutStore((state) => state.requestIds[checkoutKey]);
  const [paymentStatus, setPaymentStatus] = useState(null);

  const handlePayment = useEffectEvent(({ status, purchaseId }) => {
    setPaymentStatus(status);
    if (status === 'pending') {
      return;
    }
    clearRequestId(checkoutKey);
    if (status === 'succeeded') {
      playSuccessHaptic();
      onSuccess(purchaseId);
    } else {
      playErrorHaptic();
    }
  });

  useEffect(() => {
    if (!requestId) {
      return undefined;
    }
    const subscribe = (observer) =>
      watchPayment(backend, { paymentId: getPaymentId(userId, requestId) }, observer);
    return subscribeWithRetry(subscribe, { onData: (payment) => payment && handlePayment(payment) });
  }, [backend, requestId, userId]);

  async function submitPurchase(_backend, { input, totalCents, currency, isPaidInPerson }) {
    setPaymentStatus(null);
    const isCharged = totalCents > 0 && !isPaidInPerson;
    const paymentToken = isCharged
      ? await paymentSheet.requestPaymentToken({ amountCents: totalCents, currency })
      : null;
    if (!isCharged || paymentToken) {
      await createPurchase(backend, {
        ...input,
        paymentToken,
        expectedTotalCents: totalCents,
        requestId: await getOrCreateRequestId(checkoutKey),
      });
    }
  }
  const { mutate, isPending, error } = useServiceMutation(submitPurchase, { hasInlineError: true });

  const settledStatus = paymentStatus === 'pending' ? 'confirming' : 'idle';
  return {
    pay: mutate,
    status: isPending ? 'processing' : settledStatus,
    error: paymentStatus === 'declined' ? new DomainError('payment_declined') : error,
    canCharge: paymentSheet !== null,
  };
}

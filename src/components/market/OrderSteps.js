import { countOrderUnits } from '@rambla/domain';
import { formatCount } from '../../utils/formatText.js';
import { formatPlaceTime, TIME_FORMAT } from '../../utils/formatTime.js';
import { Column } from '../ui/Stack.js';
import { TimelineStep } from '../ui/TimelineStep.js';

const DONE_STEP = { icon: 'checkmark-circle', iconColor: 'successText' };
const FUTURE_STEP = { icon: 'ellipse-outline', iconColor: 'textTertiary', titleColor: 'textTertiary' };

/** Returns the `{ title, time, caption? }` of each step. A step without a `time` has not happened. */
function listSteps(order) {
  const { status, paidAt, preparingAt, itemsChangedAt, createdAt } = order;
  const paidStep = {
    title: 'Paid',
    time: paidAt,
    caption: status === 'pending_payment' && 'Confirming your payment',
  };

  if (status === 'cancelled' || status === 'refunded') {
    const refundSteps =
      order.totalCents > 0 ? [{ title: 'Refunded', time: status === 'refunded' && itemsChangedAt }] : [];
    return [paidStep, { title: 'Cancelled', time: itemsChangedAt ?? createdAt }, ...refundSteps];
  }
  const { outstandingQty, receivedQty } = countOrderUnits(order.items);
  return [
    paidStep,
    { title: 'Preparing', time: preparingAt ?? (receivedQty > 0 && itemsChangedAt) },
    {
      title: 'Received',
      time: status === 'received' && itemsChangedAt,
      caption: status === 'partly_received' && `${formatCount(outstandingQty, 'item')} still to come`,
    },
  ];
}

export function OrderSteps({ order, timeZone }) {
  const steps = listSteps(order);

  return (
    <Column paddingTop="gutter">
      {steps.map(({ title, time, caption }, index) => (
        <TimelineStep
          key={title}
          {...(time ? DONE_STEP : FUTURE_STEP)}
          title={title}
          caption={caption}
          value={time && timeZone && formatPlaceTime(time, timeZone, TIME_FORMAT)}
          isLast={index === steps.length - 1}
        />
      ))}
    </Column>
  );
}

import { Badge } from '../ui/Badge.js';

const BADGES_BY_STATUS = {
  pending_payment: { label: 'Confirming', tone: 'warning' },
  paid: { label: 'Paid', tone: 'accent' },
  preparing: { label: 'Preparing', tone: 'accent' },
  partly_received: { label: 'Partly received', tone: 'warning' },
  received: { label: 'Received', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export function OrderBadge({ order }) {
  return <Badge {...BADGES_BY_STATUS[order.status]} />;
}

import { Badge } from '../ui/Badge.js';

const BADGES_BY_STATUS = {
  pending_payment: { label: 'Confirming', tone: 'warning' },
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  completed: { label: 'Completed', tone: 'neutral' },
};

export function BookingBadge({ booking }) {
  return <Badge {...BADGES_BY_STATUS[booking.status]} />;
}

import { Badge } from '../ui/Badge.js';

const BADGES_BY_STATUS = {
  valid: { label: 'Valid', tone: 'success' },
  used: { label: 'Used', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'danger' },
};

export function TicketBadge({ ticket }) {
  return <Badge {...BADGES_BY_STATUS[ticket.status]} />;
}

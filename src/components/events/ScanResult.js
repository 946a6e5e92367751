import { TicketBadge } from './TicketBadge.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatPlaceTime, TIME_FORMAT } from '../../utils/formatTime.js';
import { UserCard } from '../account/UserCard.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { Column } from '../ui/Stack.js';
import { StatusIcon } from '../ui/StatusIcon.js';
import { Text } from '../ui/Text.js';

const APPEARANCES = {
  checking: { tone: 'neutral', icon: 'ellipsis-horizontal', title: 'Checking', message: 'One moment.' },
  admit: { tone: 'success', icon: 'checkmark', title: 'Admit', message: 'Valid ticket for one guest.' },
  already_used: {
    tone: 'danger',
    icon: 'close',
    title: 'Already used',
    message: 'Do not admit. A ticket works only once.',
  },
  refunded: {
    tone: 'danger',
    icon: 'cash-outline',
    title: 'Refunded',
    message: 'Do not admit. This ticket is no longer valid.',
  },
  wrong_event: {
    tone: 'danger',
    icon: 'swap-horizontal',
    title: 'Wrong event',
    message: 'Do not admit. This ticket is for another event.',
  },
  unknown: {
    tone: 'danger',
    icon: 'help',
    title: 'Unknown code',
    message: 'Do not admit. This is not a Rambla ticket.',
  },
  not_checked: { tone: 'warning', icon: 'cloud-offline-outline', title: 'Not checked' },
};

export function getScanTone(scan) {
  return APPEARANCES[scan.result].tone;
}

export function ScanResult({ scan: { result, ticket, error }, timeZone }) {
  const { tone, icon, title, message } = APPEARANCES[result];
  const heading =
    result === 'already_used'
      ? `${title} at ${formatPlaceTime(ticket.usedAt, timeZone, TIME_FORMAT)}`
      : title;

  useAnnouncement(heading);

  return (
    <ScrollContent>
      <Column
        gap="md"
        align="center"
        paddingTop="gutter"
        hasGutter
        style={{ flexGrow: 1, justifyContent: 'center' }}
      >
        <StatusIcon icon={icon} tone={tone} isFilled={result !== 'checking'} />
        <Text role="heading" variant="headingLarge" align="center">
          {heading}
        </Text>
        <Text color="textSecondary" align="center">
          {error ? getErrorMessage(error) : message}
        </Text>
      </Column>
      {ticket && (
        <UserCard
          userId={ticket.holderId}
          caption={`${ticket.ticketTypeName} ticket`}
          badge={result === 'already_used' && <TicketBadge ticket={ticket} />}
          onPress={null}
        />
      )}
    </ScrollContent>
  );
}

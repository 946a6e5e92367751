import { useState } from 'react';
import { TicketBadge } from './TicketBadge.js';
import { useAttendees } from '../../hooks/events/useTickets.js';
import { SPACING } from '../../theme/themes.js';
import { UserRow } from '../account/UserRow.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryList } from '../ui/QueryList.js';
import { SearchField } from '../ui/SearchField.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';

/** An event's tickets, searchable by name. Each valid one has the button `actionLabel`, which calls `onAction(ticketId)`. */
export function AttendeeList({ eventId, requiresName, actionLabel, onAction }) {
  const [text, setText] = useState('');
  const attendeesQuery = useAttendees(eventId, text, requiresName);
  const blankMessage = requiresName
    ? 'Type the start of the guest’s first or last name.'
    : 'Whoever gets a ticket shows up here.';

  const renderTicket = ({ item: ticket }) => (
    <UserRow
      userId={ticket.holderId}
      caption={ticket.ticketTypeName}
      actions={
        ticket.status === 'valid' ? (
          <Button
            label={actionLabel}
            variant="outline"
            isSmall
            needsConnection
            onPress={() => onAction(ticket.id)}
          />
        ) : (
          <TicketBadge ticket={ticket} />
        )
      }
    />
  );

  return (
    <>
      <Column paddingTop="sm" hasGutter>
        <SearchField label="Search by name" placeholder="Guest’s name" onSearch={setText} />
      </Column>
      <QueryList
        query={attendeesQuery}
        contentContainerStyle={{ paddingTop: SPACING.xs }}
        keyboardDismissMode="on-drag"
        skeleton={<ListSkeleton />}
        empty={
          <EmptyView
            icon="people-outline"
            title={text ? 'Nobody by that name' : 'Guest list'}
            message={text ? 'Try the other name, or fewer letters.' : blankMessage}
          />
        }
        renderItem={renderTicket}
      />
    </>
  );
}

import { useState } from 'react';
import { TicketCard } from './TicketCard.js';
import { Caption } from '../ui/Caption.js';
import { IconButton } from '../ui/IconButton.js';
import { ScrollContent } from '../ui/ScrollContent.js';
import { Column, Row } from '../ui/Stack.js';

/** Shows one of `tickets` at a time, so that the door cannot scan the wrong one. It starts at the first valid one. */
export function TicketPager({ tickets }) {
  const [ticketId, setTicketId] = useState(tickets.find(({ status }) => status === 'valid')?.id);
  const index = Math.max(
    0,
    tickets.findIndex(({ id }) => id === ticketId),
  );
  const hasSeveral = tickets.length > 1;

  return (
    <ScrollContent>
      <Column gap="lg" hasGutter>
        <TicketCard ticket={tickets[index]} />
        <Row gap="md" justify="center">
          {hasSeveral && (
            <IconButton
              icon="chevron-back"
              label="Previous ticket"
              isDisabled={index === 0}
              onPress={() => setTicketId(tickets[index - 1].id)}
            />
          )}
          <Caption
            content={hasSeveral ? `Ticket ${index + 1} of ${tickets.length}` : 'Show this code at the door'}
          />
          {hasSeveral && (
            <IconButton
              icon="chevron-forward"
              label="Next ticket"
              isDisabled={index === tickets.length - 1}
              onPress={() => setTicketId(tickets[index + 1].id)}
            />
          )}
        </Row>
      </Column>
    </ScrollContent>
  );
}

import { AttendeeList } from '../../components/events/AttendeeList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useRefundTicket } from '../../hooks/events/useTickets.js';

const REFUND_QUESTION = {
  title: 'Refund this ticket?',
  message: 'Its code stops working, and the seat goes back on sale.',
  confirmLabel: 'Refund ticket',
};

export function AttendeesScreen({ route }) {
  const refundTicket = useRefundTicket();

  return (
    <ScreenLayout title="Attendees">
      <AttendeeList
        eventId={route.params.eventId}
        actionLabel="Refund"
        onAction={(ticketId) => refundTicket.confirmAndMutate(REFUND_QUESTION, { ticketId })}
      />
    </ScreenLayout>
  );
}

import { formatMoney } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { AdmissionsCard } from '../../components/events/AdmissionsCard.js';
import { DoorStaffList } from '../../components/events/DoorStaffList.js';
import { EventStatusBadge } from '../../components/events/EventDetails.js';
import { EventRow } from '../../components/events/EventPoster.js';
import { EventQueryScreen } from '../../components/events/EventQueryScreen.js';
import { Button } from '../../components/ui/Button.js';
import { FigureCard } from '../../components/ui/FigureCard.js';
import { IconText } from '../../components/ui/IconText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { Column } from '../../components/ui/Stack.js';
import { SummaryRow } from '../../components/ui/SummaryRow.js';
import { useCancelEvent, usePublishEvent } from '../../hooks/events/useEvents.js';
import { useAdmissions } from '../../hooks/events/useTickets.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';

const CANCEL_QUESTION = {
  title: 'Cancel this event?',
  message: 'Every ticket is refunded and its holder is told. This cannot be undone.',
  confirmLabel: 'Cancel and refund all',
  cancelLabel: 'Keep event',
};

export function ManageEventScreen({ route }) {
  return (
    <EventQueryScreen eventId={route.params.eventId} title="Manage event">
      {(event) => <ManageEventPage event={event} />}
    </EventQueryScreen>
  );
}

function ManageEventPage({ event }) {
  const { id: eventId, placeId, currency, timeZone, published, isCancelled } = event;
  const navigation = useNavigation();
  const admissions = useAdmissions(eventId);
  const publishEvent = usePublishEvent();
  const cancelEvent = useCancelEvent();
  const hasEnded = event.endsAt <= useNowAtDeadlines([event.endsAt]);

  const footer = published ? (
    <Button
      label="Open the door scan"
      icon="scan-outline"
      onPress={() => navigation.navigate('Door', { eventId })}
    />
  ) : (
    <Button
      label="Publish"
      isBusy={publishEvent.isPending}
      needsConnection
      onPress={() => publishEvent.mutate({ eventId })}
    />
  );

  return (
    <ScreenLayout title="Manage event">
      <ScrollContent footer={!isCancelled && footer}>
        <EventRow
          event={event}
          badge={<EventStatusBadge event={event} />}
          hasDivider={false}
          onPress={() => navigation.navigate('Event', { eventId }, { pop: true })}
        />
        <Column gap="md" hasGutter>
          <FigureCard
            label="Ticket sales"
            value={admissions ? formatMoney(admissions.salesCents, currency) : '…'}
          >
            {event.ticketTypes.map((type) => (
              <SummaryRow key={type.id} label={type.name} value={`${type.sold} of ${type.quantity} sold`} />
            ))}
          </FigureCard>
          {published ? (
            <AdmissionsCard admissions={admissions} />
          ) : (
            <IconText icon="eye-off-outline" text="Only you can see this event until you publish it." />
          )}
        </Column>
        <ListRow
          icon="people-outline"
          title="Attendees"
          caption="Search and refund"
          onPress={() => navigation.navigate('Attendees', { eventId })}
        />
        {!isCancelled && (
          <>
            <ListRow
              icon="create-outline"
              title="Edit event"
              onPress={() => navigation.navigate('EventForm', { event, currency, timeZone })}
            />
            <ListRow
              icon="pricetag-outline"
              title="Add a product"
              caption="Sold on the event’s page"
              onPress={() => navigation.navigate('ProductForm', { placeId, eventId, currency })}
            />
            {published && <DoorStaffList event={event} />}
            {!hasEnded && (
              <ListRow
                icon="close-circle-outline"
                title="Cancel event"
                isDestructive
                hasDivider={false}
                onPress={() => cancelEvent.confirmAndMutate(CANCEL_QUESTION, { eventId })}
              />
            )}
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

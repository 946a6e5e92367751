import { EventPage } from '../../components/events/EventPage.js';
import { EventQueryScreen } from '../../components/events/EventQueryScreen.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useShareLink } from '../../hooks/useShareLink.js';
import { showMenu } from '../../store/overlayStore.js';

export function EventScreen({ navigation, route }) {
  const { eventId } = route.params;
  const userId = useUserId();
  const shareLink = useShareLink();

  function showEventMenu({ title, organiserId, staffIds }) {
    const actions = [
      {
        icon: 'share-outline',
        label: 'Share event',
        onPress: () => shareLink('events', { id: eventId, name: title }),
      },
      organiserId === userId && {
        icon: 'settings-outline',
        label: 'Manage event',
        onPress: () => navigation.navigate('ManageEvent', { eventId }, { pop: true }),
      },
      staffIds.includes(userId) && {
        icon: 'scan-outline',
        label: 'Door scan',
        onPress: () => navigation.navigate('Door', { eventId }),
      },
    ];
    showMenu({ title, actions });
  }

  return (
    <EventQueryScreen eventId={eventId} title="Event">
      {(event) => (
        <ScreenLayout
          title="Event"
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label="Event options"
              onPress={() => showEventMenu(event)}
            />
          }
        >
          <EventPage event={event} />
        </ScreenLayout>
      )}
    </EventQueryScreen>
  );
}

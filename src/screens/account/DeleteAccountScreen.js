import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { IconText } from '../../components/ui/IconText.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { Column } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { useDeleteAccount, useDeletionBlockers } from '../../hooks/account/useAccountDeletion.js';

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
};

const BLOCKER_KINDS = {
  order: {
    icon: 'receipt-outline',
    caption: 'Finish, cancel or refund it',
    getRoute: (orderId) => ['Order', { orderId }],
  },
  purchase: {
    icon: 'receipt-outline',
    caption: 'Collect it, or ask the seller for a refund',
    getRoute: (orderId) => ['Order', { orderId }],
  },
  chest: {
    icon: 'key-outline',
    caption: 'Withdraw it, or wait for its draw',
    getRoute: (chestId) => ['Chest', { chestId }],
  },
  sweepstake: {
    icon: 'gift-outline',
    caption: 'Withdraw it, or wait for its draw',
    getRoute: (sweepstakeId) => ['Sweepstake', { sweepstakeId }],
  },
  delivery: { icon: 'bicycle-outline', caption: 'Deliver or release it', getRoute: () => ['CourierJobs'] },
  booking: {
    icon: 'calendar-outline',
    caption: 'Cancel or decline this booking',
    getRoute: (bookingId) => ['Booking', { bookingId }],
  },
  event: {
    icon: 'ticket-outline',
    caption: 'Cancel it, or wait until it ends',
    getRoute: (eventId) => ['ManageEvent', { eventId }],
  },
};

export function DeleteAccountScreen({ navigation }) {
  const blockersQuery = useDeletionBlockers();
  const deleteAccount = useDeleteAccount();

  function renderBlocker(blocker) {
    const { icon, caption, getRoute } = BLOCKER_KINDS[blocker.kind];
    return (
      <ListRow
        key={blocker.kind + blocker.id}
        icon={icon}
        title={blocker.name}
        caption={caption}
        onPress={() => navigation.navigate(...getRoute(blocker.id))}
      />
    );
  }

  const deleteButton = (
    <Button
      label="Delete my account"
      variant="danger"
      isDisabled={blockersQuery.data?.length !== 0}
      isBusy={deleteAccount.isPending}
      needsConnection
      onPress={() => deleteAccount.confirmAndMutate(DELETE_QUESTION)}
    />
  );
  return (
    <ScreenLayout title="Delete account">
      <ScrollContent footer={deleteButton}>
        <Column gap="lg" paddingTop="md" hasGutter>
          <Text role="heading" variant="heading">
            What happens
          </Text>
          <Card>
            <IconText
              icon="trash-outline"
              text="Your profile, check-ins, posts, photos, memberships, matches and prizes are removed."
            />
            <IconText
              icon="ticket-outline"
              text="You lose your tickets. Bookings that can still be cancelled are cancelled and refunded."
            />
            <IconText
              icon="storefront-outline"
              text="Your products, calendars and displays are withdrawn, and your groups get a new host."
            />
            <IconText
              icon="document-text-outline"
              text="Messages, orders and bookings stay, under “Deleted user”."
            />
          </Card>
        </Column>
        <QueryView query={blockersQuery} skeleton={<ListSkeleton rowCount={1} />} isCompact>
          {(blockers) =>
            blockers.length > 0 && [
              <SectionHeader key="header" title="Settle these first" />,
              ...blockers.map(renderBlocker),
            ]
          }
        </QueryView>
      </ScrollContent>
    </ScreenLayout>
  );
}

import { DeletionSummary } from '../../components/account/DeletionSummary.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QuerySectionList } from '../../components/ui/QuerySectionList.js';
import { FooterNote, ScreenFooter } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useDeleteAccount, useDeletionBlockers } from '../../hooks/account/useAccountDeletion.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { formatCount } from '../../utils/formatText.js';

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
  const isSuspended = useOwnProfile().status === 'suspended';
  const blockersQuery = useDeletionBlockers();
  const blockerCount = blockersQuery.data?.length;
  const { confirmDeletion, isDeleting } = useDeleteAccount();

  function renderBlocker(blocker) {
    const { icon, caption, getRoute } = BLOCKER_KINDS[blocker.kind];
    if (isSuspended) {
      return <ListRow icon={icon} title={blocker.name} caption="Wait until it is finished or refunded" />;
    }
    return (
      <ListRow
        icon={icon}
        title={blocker.name}
        caption={caption}
        onPress={() => navigation.navigate(...getRoute(blocker.id))}
      />
    );
  }

  return (
    <ScreenLayout title="Delete account">
      <QuerySectionList
        queries={[blockersQuery]}
        sections={[{ title: 'Settle these first', items: blockersQuery.data, renderItem: renderBlocker }]}
        ListHeaderComponent={<DeletionSummary />}
        skeleton={<ListSkeleton rowCount={1} />}
        isCompact
      />
      <ScreenFooter>
        {blockerCount > 0 && (
          <FooterNote text={`First settle the ${formatCount(blockerCount, 'open item')} above.`} />
        )}
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={blockerCount !== 0}
          isBusy={isDeleting}
          needsConnection
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}

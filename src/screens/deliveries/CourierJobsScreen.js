import { ApplicationStatus } from '../../components/account/ApplicationStatus.js';
import { ActiveDeliveryCard } from '../../components/deliveries/ActiveDeliveryCard.js';
import { DeliveryRow } from '../../components/deliveries/DeliveryRow.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QuerySectionList } from '../../components/ui/QuerySectionList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useAccount, useOwnProfile } from '../../hooks/auth/useSession.js';
import { useActiveDeliveries, useOpenDeliveries } from '../../hooks/deliveries/useDeliveries.js';
import { usePosition } from '../../hooks/places/usePosition.js';
import { usePlatform } from '../../hooks/usePlatform.js';

export function CourierJobsScreen({ navigation }) {
  const isCourier = useOwnProfile().roles.includes('courier');
  const historyButton = (
    <IconButton
      icon="time-outline"
      label="Past deliveries"
      onPress={() => navigation.navigate('DeliveryHistory')}
    />
  );

  return (
    <ScreenLayout title="Courier jobs" action={isCourier && historyButton}>
      {isCourier ? (
        <JobList />
      ) : (
        <ApplicationStatus
          role="courier"
          icon="bicycle-outline"
          title="Deliver with Rambla"
          message="Take orders from places to people nearby, and earn each order’s fee."
        />
      )}
    </ScreenLayout>
  );
}

function JobList() {
  const { position, permissionStatus, requestPosition } = usePosition();
  const { location } = usePlatform();
  const { lastCheckIn } = useAccount();
  const activeQuery = useActiveDeliveries();
  const origin = position ?? lastCheckIn;
  const openQuery = useOpenDeliveries(origin);
  const originName = position ? 'you' : 'your last check-in';

  return (
    <QuerySectionList
      queries={[activeQuery, openQuery]}
      sections={[
        {
          title: 'Your delivery',
          items: activeQuery.data,
          renderItem: (delivery) => <ActiveDeliveryCard key={delivery.id} delivery={delivery} />,
        },
        {
          title: `Open near ${originName}`,
          detail: openQuery.data?.length,
          items: openQuery.data,
          renderItem: (delivery) => <DeliveryRow key={delivery.id} delivery={delivery} />,
        },
      ]}
      skeleton={<ListSkeleton leadingSize="thumbnail" />}
      empty={
        <EmptyView
          icon="bicycle-outline"
          title={origin ? 'No open jobs' : 'Where are you?'}
          message={
            origin
              ? `Jobs within 10 km of ${originName} appear here as they open.`
              : 'Turn on your location, or check in at a place, to see the jobs around you.'
          }
          action={
            !position && {
              label: 'Use my location',
              onPress: permissionStatus === 'denied' ? location.openSettings : requestPosition,
            }
          }
        />
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useOwnApplication } from '../../hooks/account/useApplications.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryView } from '../ui/QueryView.js';
import { ListSkeleton } from '../ui/Skeleton.js';

/** Stands in for the tools of a `role` that the user lacks: an invitation to apply, or the state of their application. */
export function ApplicationStatus({ role, placeId = null, icon, title, message }) {
  const navigation = useNavigation();
  const applicationQuery = useOwnApplication(placeId);
  const action = {
    label: 'Apply',
    needsConnection: true,
    onPress: () => navigation.navigate('Apply', { role, placeId }),
  };

  function renderStatus([application]) {
    if (application?.status === 'pending') {
      return (
        <EmptyView
          icon="hourglass-outline"
          tone="warning"
          title="Under review"
          message="You get a notification when an admin has decided on your application."
        />
      );
    }
    if (application?.status === 'declined') {
      return (
        <EmptyView
          icon={icon}
          tone="neutral"
          title="Not approved"
          message="You can apply again with more details."
          action={action}
        />
      );
    }
    return <EmptyView icon={icon} title={title} message={message} action={action} />;
  }

  return (
    <QueryView query={applicationQuery} skeleton={<ListSkeleton />}>
      {renderStatus}
    </QueryView>
  );
}

import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';
import { GRID_COLUMN_COUNT, PresenceGridRow } from './PresenceGridRow.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useNearbyPresences, usePastVisitors } from '../../hooks/places/usePeople.js';
import { UserRow } from '../account/UserRow.js';
import { VirtualBadge } from '../checkIns/VirtualBadge.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

/** Splits `presences` into the rows of the grid, with the user's own first. */
function buildGridRows(presences, ownUserId) {
  const [ownPresences, otherPresences] = partition(presences, ({ userId }) => userId === ownUserId);
  return chunk([...ownPresences, ...otherPresences], GRID_COLUMN_COUNT).map((rowPresences, index) => ({
    id: index,
    presences: rowPresences,
  }));
}

const renderGridRow = ({ presences }) => <PresenceGridRow presences={presences} />;
const renderUserRow = ({ userId, virtual }) => (
  <UserRow userId={userId} titleAccessory={virtual && <VirtualBadge />} />
);

export function PeopleTab({ place, presenceQuery, listProps }) {
  const ownUserId = useUserId();
  const isPresent = useActiveCheckIn()?.placeId === place.id;
  const nearbyQuery = useNearbyPresences(place);
  const visitorsQuery = usePastVisitors(place.id, presenceQuery);

  const sections = [
    {
      title: 'Here now',
      detail: presenceQuery.totalCount,
      items: buildGridRows(presenceQuery.data ?? [], ownUserId),
      renderItem: renderGridRow,
      onShowMore: presenceQuery.hasMore && presenceQuery.loadMore,
    },
    {
      title: 'Nearby',
      detail: nearbyQuery.totalCount,
      items: nearbyQuery.data,
      renderItem: renderUserRow,
      onShowMore: nearbyQuery.hasMore && nearbyQuery.loadMore,
    },
    {
      title: 'Been here',
      detail: visitorsQuery.totalCount,
      items: visitorsQuery.data,
      renderItem: renderUserRow,
    },
  ];

  return (
    <QuerySectionList
      queries={[presenceQuery, nearbyQuery, visitorsQuery]}
      sections={sections}
      skeleton={<ListSkeleton />}
      empty={
        <EmptyView
          icon="people-outline"
          title="Nobody here yet"
          message={
            isPresent
              ? 'Your check-in is private, so you are not listed.'
              : 'Check in, and the next person who comes by will find you here.'
          }
        />
      }
      {...listProps}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { DisplayRow } from './DisplayRow.js';
import { usePlaceDisplays } from '../../hooks/displays/useOperatorTools.js';
import { usePlaceChests } from '../../hooks/sweepstakes/useChests.js';
import { useSweepstakes } from '../../hooks/sweepstakes/useGiveaways.js';
import { formatPlacePeriod } from '../../utils/formatTime.js';
import { SweepstakeRow } from '../sweepstakes/SweepstakeRow.js';
import { ListRow } from '../ui/ListRow.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

export function OperatorTools({ place }) {
  const { id: placeId, timeZone } = place;
  const navigation = useNavigation();
  const displaysQuery = usePlaceDisplays(placeId);
  const chestsQuery = usePlaceChests(placeId);
  const sweepstakesQuery = useSweepstakes('placeId', [placeId]);
  const displayId = displaysQuery.data?.[0]?.id;

  const tools = [
    { id: 'PairDisplay', icon: 'link-outline', title: 'Pair a display', params: { placeId } },
    {
      id: 'CreateChest',
      icon: 'key-outline',
      title: 'New treasure chest',
      caption: !displayId && 'Pair a display first',
      params: displayId && { displayId, timeZone },
    },
    {
      id: 'SweepstakeForm',
      icon: 'gift-outline',
      title: 'New sweepstake',
      params: { placeId, timeZone, sponsor: place.name },
    },
    { id: 'RedeemPrize', icon: 'checkmark-done-outline', title: 'Redeem a claim code', params: { placeId } },
    { id: 'PostReview', icon: 'flag-outline', title: 'Review hidden posts', params: { placeId } },
    { id: 'EditPlace', icon: 'create-outline', title: 'Edit place', params: { place } },
  ];
  const renderTool = ({ id: routeName, params, ...rowProps }) => (
    <ListRow {...rowProps} onPress={params && (() => navigation.navigate(routeName, params))} />
  );
  const renderDisplay = (display) => (
    <DisplayRow display={display} onPress={() => navigation.navigate('ManageDisplay', { display })} />
  );
  const renderChest = ({ id, prize, opensAt, closesAt }) => (
    <ListRow
      icon="key-outline"
      title={prize}
      caption={formatPlacePeriod(opensAt, closesAt, timeZone)}
      onPress={() => navigation.navigate('Chest', { chestId: id })}
    />
  );

  return (
    <QuerySectionList
      queries={[displaysQuery, chestsQuery, sweepstakesQuery]}
      sections={[
        { title: 'Displays and ads', items: displaysQuery.data, renderItem: renderDisplay },
        { title: 'Treasure chests', items: chestsQuery.data, renderItem: renderChest },
        {
          title: 'Sweepstakes',
          items: sweepstakesQuery.data,
          renderItem: (sweepstake) => <SweepstakeRow sweepstake={sweepstake} />,
        },
        { title: 'Tools', items: tools, renderItem: renderTool },
      ]}
      skeleton={<ListSkeleton />}
    />
  );
}

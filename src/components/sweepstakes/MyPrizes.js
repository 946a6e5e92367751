import { formatDeviceTime } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/auth/useSession.js';
import { usePrizes } from '../../hooks/sweepstakes/useGiveaways.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { joinDetails } from '../../utils/formatText.js';
import { DATE_FORMAT } from '../../utils/formatTime.js';
import { DEFAULT_CAMERA } from '../../utils/mapCamera.js';
import { Badge } from '../ui/Badge.js';
import { CodeCard } from '../ui/CodeCard.js';
import { EmptyView } from '../ui/EmptyView.js';
import { IconDisc } from '../ui/IconDisc.js';
import { ListRow } from '../ui/ListRow.js';
import { QueryList } from '../ui/QueryList.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';

function PrizeRow({ kind, giveawayId, placeId, prize, sponsor, claimCode, wonAt, redeemedAt }) {
  const navigation = useNavigation();
  const { legal } = usePlatform();
  const route = kind === 'chest' ? ['Place', { placeId }] : ['Sweepstake', { sweepstakeId: giveawayId }];
  const instruction = placeId ? `Show it to ${sponsor}` : `Send it to ${legal.contactEmail}`;

  return (
    <Column paddingTop="sm">
      <ListRow
        leading={<IconDisc icon="gift-outline" tone={redeemedAt ? 'neutral' : 'accent'} />}
        title={prize}
        caption={joinDetails(sponsor, formatDeviceTime(wonAt, DATE_FORMAT))}
        trailing={redeemedAt && <Badge label="Redeemed" />}
        hasDivider={Boolean(redeemedAt)}
        onPress={() => navigation.navigate(...route)}
      />
      {!redeemedAt && (
        <Column hasGutter>
          <CodeCard label="Claim code" code={claimCode} caption={`${instruction}. It works once.`} />
        </Column>
      )}
    </Column>
  );
}

export function MyPrizes() {
  const navigation = useNavigation();
  const { lat, lng } = useAccount().lastCheckIn ?? DEFAULT_CAMERA;
  const action = {
    label: 'See sweepstakes',
    onPress: () => navigation.navigate('Sweepstakes', { point: { lat, lng } }),
  };

  return (
    <QueryList
      query={usePrizes()}
      skeleton={<ListSkeleton />}
      empty={
        <EmptyView
          icon="gift-outline"
          title="No prizes yet"
          message="Enter a sweepstake or open a treasure chest at a place. What you win lands here."
          action={action}
        />
      }
      renderItem={({ item }) => <PrizeRow {...item} />}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { joinDetails } from '../../utils/formatText.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { Thumbnail } from '../ui/Thumbnail.js';

export function SweepstakeBadge({ sweepstake: { status, entryDeadline } }) {
  const now = useNowAtDeadlines([entryDeadline]);

  if (status === 'drawn') {
    return <Badge label="Drawn" />;
  }
  return now < entryDeadline ? (
    <Badge tone="success" label="Open" />
  ) : (
    <Badge tone="warning" label="Closed" />
  );
}

export function SweepstakeRow({ sweepstake }) {
  const { id, prize, sponsor, photoUrl, placeId } = sweepstake;
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Thumbnail photoUrl={photoUrl} recordId={id} icon="gift-outline" />}
      title={prize}
      caption={joinDetails(sponsor, !placeId && 'Worldwide')}
      trailing={<SweepstakeBadge sweepstake={sweepstake} />}
      onPress={() => navigation.navigate('Sweepstake', { sweepstakeId: id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { joinDetails } from '../../utils/formatText.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/ListRow.js';
import { PosterLink } from '../ui/PosterLink.js';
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

/** A sweepstake in a list: a row, or with `hasPoster` a large picture. */
export function SweepstakeRow({ sweepstake, hasPoster }) {
  const { id, prize, sponsor, photoUrl, placeId } = sweepstake;
  const navigation = useNavigation();
  const photoProps = { photoUrl, recordId: id, icon: 'gift-outline' };
  const badge = <SweepstakeBadge sweepstake={sweepstake} />;
  const linkProps = {
    title: prize,
    caption: joinDetails(sponsor, !placeId && 'Worldwide'),
    onPress: () => navigation.navigate('Sweepstake', { sweepstakeId: id }),
  };

  return hasPoster ? (
    <PosterLink {...photoProps} {...linkProps} badge={badge} />
  ) : (
    <ListRow {...linkProps} leading={<Thumbnail {...photoProps} />} trailing={badge} hasChevron={false} />
  );
}

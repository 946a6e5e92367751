import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { formatInterests } from '../../utils/formatText.js';
import { Avatar } from '../ui/Avatar.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/Skeleton.js';

const SHOWN_INTEREST_COUNT = 3;

/** A person in a list, which opens their profile. `rowProps` override those of its ListRow. */
export function UserRow({ userId, ...rowProps }) {
  const navigation = useNavigation();
  const { data: user, error } = useUser(userId);
  const isOffline = useIsOffline();

  if (!user && !error && !isOffline) {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user?.displayName ?? 'Name not loaded'}
      caption={user && formatInterests(user.interests.slice(0, SHOWN_INTEREST_COUNT))}
      onPress={() => navigation.navigate('UserProfile', { userId })}
      {...rowProps}
    />
  );
}

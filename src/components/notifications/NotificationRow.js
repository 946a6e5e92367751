import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { forceLeftToRight, joinDetails } from '../../utils/formatText.js';
import { formatRecentTime } from '../../utils/formatTime.js';
import { NOTIFICATION_TYPES } from '../../utils/notificationTypes.js';
import { Caption } from '../ui/Caption.js';
import { IconDisc } from '../ui/IconDisc.js';
import { ListRow } from '../ui/ListRow.js';

export function NotificationRow({ notification, now }) {
  const { type, actorId, values, createdAt, isUnread } = notification;
  const navigation = useNavigation();
  const { data: actor } = useUser(actorId);
  // A newer server can send a type that this version of the app does not know.
  const details = NOTIFICATION_TYPES[type]?.({ ...values, actorName: actor?.displayName ?? 'Someone' });

  if (!details) {
    return null;
  }
  return (
    <ListRow
      leading={<IconDisc icon={details.icon} tone={isUnread ? 'accent' : 'neutral'} />}
      title={forceLeftToRight(details.text)}
      isSentence
      caption={
        <Caption
          content={joinDetails(isUnread && 'New', formatRecentTime(createdAt, now))}
          color={isUnread ? 'accentText' : 'textTertiary'}
        />
      }
      onPress={() => navigation.navigate(...details.route)}
    />
  );
}

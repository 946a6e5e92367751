import { formatDeviceTime } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { MessageBubble } from './MessageBubble.js';
import { useUser } from '../../hooks/account/useProfile.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useDeliverMessage } from '../../hooks/chat/useOutbox.js';
import { SPACING } from '../../theme/themes.js';
import { getFirstName } from '../../utils/formatText.js';
import { TIME_FORMAT } from '../../utils/formatTime.js';
import { pickByHash } from '../../utils/pickByHash.js';
import { Avatar } from '../ui/Avatar.js';
import { Divider } from '../ui/Divider.js';
import { IconText } from '../ui/IconText.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const NAME_COLORS = ['accentText', 'successText', 'dangerText', 'warningText'];

/** Memoized, so that a new message renders only its own row. `dayLabel` is set on the first message of a day. */
export const MessageRow = memo(function MessageRow({ dayLabel, ...bubbleProps }) {
  const isOwn = bubbleProps.message.senderId === useUserId();

  return (
    <Column gap="md" hasGutter paddingTop="xs" style={{ paddingBottom: SPACING.sm }}>
      {dayLabel && <Divider label={dayLabel} />}
      {isOwn ? (
        <Column gap="xs" align="flex-end">
          <MessageBubble {...bubbleProps} isOwn />
          <DeliveryStatus message={bubbleProps.message} />
        </Column>
      ) : (
        <ReceivedMessage {...bubbleProps} />
      )}
    </Column>
  );
});

function ReceivedMessage(bubbleProps) {
  const { senderId, sentAt } = bubbleProps.message;
  const navigation = useNavigation();
  const { data: sender } = useUser(senderId);

  const header = (
    <Row gap="lg" justify="space-between">
      <Text variant="captionStrong" color={pickByHash(NAME_COLORS, senderId)} numberOfLines={1}>
        {getFirstName(sender?.displayName ?? '…')}
      </Text>
      <Text variant="label" color="textTertiary">
        {formatDeviceTime(sentAt, TIME_FORMAT)}
      </Text>
    </Row>
  );
  return (
    <Row align="flex-end">
      <Touchable
        label={`Profile of ${sender?.displayName ?? 'the sender'}`}
        onPress={() => navigation.navigate('UserProfile', { userId: senderId })}
      >
        <Avatar user={sender} size="avatarSmall" />
      </Touchable>
      <MessageBubble {...bubbleProps} header={header} />
    </Row>
  );
}

function DeliveryStatus({ message }) {
  const deliverMessage = useDeliverMessage();

  if (message.hasFailed) {
    return (
      <Touchable onPress={() => deliverMessage(message)}>
        <IconText icon="alert-circle-outline" color="dangerText" text="Not sent · Retry" />
      </Touchable>
    );
  }
  if (!message.sentAt) {
    return <IconText icon="time-outline" color="textTertiary" text="Sending" />;
  }
  return (
    <IconText icon="checkmark" color="textTertiary" text={formatDeviceTime(message.sentAt, TIME_FORMAT)} />
  );
}

import { useNavigation } from '@react-navigation/native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useUser } from '../../hooks/account/useProfile.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { DURATIONS_MS } from '../../theme/themes.js';
import { getFirstName } from '../../utils/formatText.js';
import { Avatar } from '../ui/Avatar.js';
import { Button } from '../ui/Button.js';
import { Heading } from '../ui/Heading.js';
import { IconDisc } from '../ui/IconDisc.js';
import { Sheet } from '../ui/Sheet.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export function MatchSheet({ match: { userId, conversationId }, onClose }) {
  const navigation = useNavigation();
  const ownProfile = useOwnProfile();
  const { data: user } = useUser(userId);

  useAnnouncement('It’s a match');

  function openChat() {
    onClose();
    navigation.navigate('Chat', { conversationId });
  }

  return (
    <Sheet onClose={onClose}>
      <Column gap="gutter" hasGutter paddingTop="md">
        <Row gap="md" justify="center">
          <Avatar user={ownProfile} size="avatarLarge" />
          <Animated.View entering={ZoomIn.duration(DURATIONS_MS.medium).delay(DURATIONS_MS.medium)}>
            <IconDisc icon="heart" tone="accent" />
          </Animated.View>
          <Avatar user={user} size="avatarLarge" />
        </Row>
        <Column gap="sm">
          <Heading text="It’s a match" accentWord="match" align="center" />
          <Text color="textSecondary" align="center">
            You and {getFirstName(user?.displayName ?? 'they')} like each other. Your chat is open.
          </Text>
        </Column>
        <Column gap="sm">
          <Button label="Say hello" icon="chatbubble-outline" onPress={openChat} />
          <Button label="Keep playing" variant="outline" onPress={onClose} />
        </Column>
      </Column>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { PhotoGrid } from '../photos/PhotoGrid.js';
import { Avatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** The `content` to decide on, `{ authorId, text, photoUrls }`, above the moderator's buttons in `children`. */
export function ReviewCard({ content: { authorId, text, photoUrls }, caption, badge, children }) {
  const navigation = useNavigation();
  const { data: author } = useUser(authorId);

  return (
    <Column hasGutter paddingTop="md">
      <Card>
        <Touchable onPress={() => navigation.navigate('UserProfile', { userId: authorId })}>
          <Row gap="md">
            <Avatar user={author} />
            <Column gap="xxs" isFlexible>
              <Text variant="subtitle">{author?.displayName}</Text>
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            </Column>
            {badge}
          </Row>
        </Touchable>
        {text !== '' && <Text>{text}</Text>}
        <PhotoGrid photoUrls={photoUrls} />
        <Row gap="sm">{children}</Row>
      </Card>
    </Column>
  );
}

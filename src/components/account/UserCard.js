import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { SIZES } from '../../theme/themes.js';
import { Avatar } from '../ui/Avatar.js';
import { Caption } from '../ui/Caption.js';
import { Card } from '../ui/Card.js';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * A card about `userId`: their name over a `caption` and beside a `badge`, then `children`.
 * The name opens their profile, unless `onPress` replaces that or is null.
 */
export function UserCard({ userId, caption, badge, onPress, children }) {
  const navigation = useNavigation();
  const { data: user } = useUser(userId);
  const openProfile = () => navigation.navigate('UserProfile', { userId });

  const header = (
    <Row gap="md">
      <Avatar user={user} />
      <Column gap="xxs" isFlexible>
        <Text variant="subtitle" align="left" numberOfLines={1}>
          {user?.displayName}
        </Text>
        <Caption content={caption} />
      </Column>
      {badge}
    </Row>
  );

  return (
    <Column hasGutter paddingTop="md">
      <Card>
        {onPress === null ? header : <Touchable onPress={onPress ?? openProfile}>{header}</Touchable>}
        {children}
      </Card>
    </Column>
  );
}

export function UserCardSkeleton() {
  return (
    <SkeletonGroup gap="md" hasGutter paddingTop="md">
      <Skeleton height={SIZES.avatarHuge} radius="card" />
      <Skeleton height={SIZES.avatarHuge} radius="card" />
    </SkeletonGroup>
  );
}

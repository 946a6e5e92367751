import { useUser } from '../../hooks/account/useProfile.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Avatar } from '../ui/Avatar.js';
import { Row } from '../ui/Stack.js';

const MAX_STACKED_COUNT = 4;

export function UserAvatar({ userId, ...avatarProps }) {
  return <Avatar user={useUser(userId).data} {...avatarProps} />;
}

/** The first few of `userIds` as overlapping avatars. */
export function UserAvatarStack({ userIds }) {
  const styles = useStyles(createStyles);

  if (userIds.length === 0) {
    return null;
  }
  return (
    <Row style={styles.stack}>
      {userIds.slice(0, MAX_STACKED_COUNT).map((userId) => (
        <UserAvatar key={userId} userId={userId} size="avatarSmall" style={styles.avatar} />
      ))}
    </Row>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  stack: { paddingLeft: spacing.sm },
  avatar: { marginLeft: -spacing.sm, borderWidth: sizes.stroke, borderColor: colors.background },
});

import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useReportAction } from '../../hooks/moderation/useReports.js';
import { useDeletePost, usePostLike } from '../../hooks/timeline/usePosts.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { showMenu } from '../../store/overlayStore.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { formatCount } from '../../utils/formatText.js';
import { formatAge } from '../../utils/formatTime.js';
import { PhotoGrid } from '../photos/PhotoGrid.js';
import { Avatar } from '../ui/Avatar.js';
import { Badge } from '../ui/Badge.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const DELETE_QUESTION = {
  title: 'Delete this post?',
  message: 'Its text, photos and likes are removed.',
  confirmLabel: 'Delete',
};

export function PostRow({ post, now }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: author } = useUser(post.authorId);

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Touchable
        label={`Profile of ${author?.displayName ?? 'the author'}`}
        onPress={() => navigation.navigate('UserProfile', { userId: post.authorId })}
      >
        <Avatar user={author} />
      </Touchable>
      <Column isFlexible>
        <Column gap="sm">
          <Column gap="xxs">
            <Row gap="sm" align="baseline">
              <Text variant="subtitle" numberOfLines={1}>
                {author?.displayName ?? ' '}
              </Text>
              <Text variant="caption" color="textTertiary" style={styles.age}>
                {formatAge(post.createdAt, now)}
              </Text>
            </Row>
            {post.text !== '' && <Text selectable>{post.text}</Text>}
          </Column>
          <PhotoGrid photoUrls={post.photoUrls} />
        </Column>
        <Row justify="space-between">
          {post.hidden ? (
            <Badge tone="warning" icon="eye-off-outline" label="Under review" />
          ) : (
            <LikeButton key={post.id} post={post} />
          )}
          <PostMenuButton post={post} />
        </Row>
      </Column>
    </Row>
  );
}

function LikeButton({ post }) {
  const { isLiked, setIsLiked, likeCount } = usePostLike(post);
  const color = isLiked ? 'accentText' : 'textTertiary';

  return (
    <Touchable
      label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      isDisabled={useIsOffline()}
      onPress={() => setIsLiked(!isLiked)}
    >
      <Row gap="xs">
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={color} />
        <Text variant="captionStrong" color={color} isTabular>
          {likeCount > 0 && likeCount}
        </Text>
      </Row>
    </Touchable>
  );
}

function PostMenuButton({ post: { id: postId, authorId } }) {
  const deletePost = useDeletePost();
  const reportAction = useReportAction('post', postId);
  const deleteAction = {
    icon: 'trash-outline',
    label: 'Delete post',
    isDestructive: true,
    onPress: () => deletePost.confirmAndMutate(DELETE_QUESTION, { postId }),
  };
  const actions = [authorId === useUserId() ? deleteAction : reportAction];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Post options"
      variant="plain"
      onPress={() => showMenu({ title: 'Post', actions })}
    />
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: {
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  age: { flexShrink: 0 },
});
